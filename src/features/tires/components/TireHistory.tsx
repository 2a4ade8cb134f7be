import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DeleteButton } from '@/components/ui/Confirm';
import { Line } from '@/components/ui/Figures';
import { Grid } from '@/components/ui/Layout';
import { showToast } from '@/components/ui/Toasts';
import { undoLastAction } from '@/domain/changes/tire-changes';
import type { Tire } from '@/domain/records';
import { tireSteps } from '@/domain/tires/figures';
import { dotted } from '@/i18n/format';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation } from '@/navigation/routes';
import type { TireOverview } from '@/storage/queries/tires';

import { useChangeTires } from '../hooks/use-change-tires';
import { refusalText, stepDetails } from '../tire-labels';

export function TireHistory({ tire, overview }: { tire: Tire; overview: TireOverview }) {
  const locale = useLocale();
  const { t, format } = locale;
  const changeTires = useChangeTires();
  const navigation = useAppNavigation();
  const steps = tireSteps({ ...overview.book, tires: [tire] }).reverse();

  async function undo() {
    const refusal = await changeTires((book) => undoLastAction(book, tire.id));
    if (refusal) showToast({ kind: 'error', text: refusalText(refusal, locale) });
  }

  return (
    <Card title={t('tire.history')} testID="card.history">
      {steps.map((step, index) => (
        <Line
          key={steps.length - index}
          label={t(`tire.step.${step.type}`)}
          value={step.cost === undefined ? '' : format.money(step.cost)}
          hint={dotted(format.day(step.date), stepDetails(step, overview.vehicles, locale))}
        />
      ))}
      {steps.length > 1 && (
        <Grid>
          <Button
            variant="quiet"
            label={t('tire.correct')}
            onPress={() => navigation.navigate('TireAction', { tireId: tire.id, action: 'correct' })}
            testID="action.correctEvent"
          />
          {tire.status !== 'discarded' && (
            <DeleteButton
              label={t('tire.undo')}
              text={t('tire.undoText')}
              onDelete={undo}
              testID="action.undoEvent"
            />
          )}
        </Grid>
      )}
    </Card>
  );
}

import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useTypedForm, type Values } from '@/components/form/use-typed-form';
import { showToast } from '@/components/ui/Toasts';
import { latest } from '@/domain/calendar';
import { tripRef, type Trip } from '@/domain/records';
import { useTripChanges } from '@/features/trips/hooks/use-trip-changes';
import { advanceWarning, minimumWarning } from '@/features/trips/trip-labels';
import { useLocale } from '@/i18n/locale';
import { useToday } from '@/providers/today';

import { ENDING_RULES, endingOf, valuesOfTrip } from '../trip-rules';
import { ArrivalFields, BalanceFields, refuseEnding } from './EndingFields';

export function FinishSheet({ trip, onFinished }: { trip: Trip; onFinished: () => void }) {
  const locale = useLocale();
  const { t } = locale;
  const { update } = useTripChanges();
  const today = useToday();
  const form = useTypedForm(
    ENDING_RULES,
    valuesOfTrip({ ...trip, endDate: trip.endDate ?? latest(today, [trip.startDate]) }),
  );
  const ending = { form, start: trip };
  const { freightAmount } = form.values;

  async function save(values: Values<typeof ENDING_RULES>) {
    const refusal = await update(tripRef(trip), endingOf(values));
    if (refusal) return refuseEnding(ending, refusal, locale);
    form.close();
    onFinished();
    showToast({ kind: 'done', text: t('trip.finished') });
  }

  return (
    <FormScreen sheet title={t('trip.finish')} saveLabel={t('trip.finish')} form={form} onSave={save}>
      <ArrivalFields {...ending} autoFocus />
      <TextField
        field={form.fields.freightAmount}
        label={t('trip.finalFreight')}
        warning={
          advanceWarning(freightAmount, trip.advanceAmount, locale) ??
          minimumWarning(freightAmount, trip.minFreightRef, locale)
        }
      />
      <BalanceFields {...ending} />
    </FormScreen>
  );
}

import { useState } from 'react';

import { ChoiceField } from '@/components/form/ChoiceFields';
import { aboveZero, money, number, option, required } from '@/components/form/rules';
import { TextField } from '@/components/form/TextField';
import { useTypedForm, type Values } from '@/components/form/use-typed-form';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/components/ui/Toasts';
import { CommissionFields } from '@/features/trip-form/components/CommissionFields';
import { COMMISSION_RULES } from '@/features/trip-form/trip-rules';
import { vehicleOptions } from '@/features/vehicles/vehicle-labels';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation } from '@/navigation/routes';
import { useRuntime } from '@/providers/runtime';

import { readPrefill, type OfferOpening } from '../hooks/use-offer-opening';

const RULES = {
  vehicleId: option(),
  freightAmount: required(money),
  loadedKm: aboveZero('km'),
  emptyKm: number('km'),
  days: aboveZero('count'),
  kmPerLitre: aboveZero('kmPerLitre'),
  pricePerLitre: aboveZero('pricePerLitre'),
  otherPerKm: number('perKm'),
  ...COMMISSION_RULES,
};

export function OfferForm({ vehicles, vehicleId, prefill }: OfferOpening) {
  const { t } = useLocale();
  const { store } = useRuntime();
  const navigation = useAppNavigation();
  const attempt = useAttempt();
  const form = useTypedForm(RULES, { vehicleId, ...prefill });
  const { fields } = form;
  const [hasHistory, setHasHistory] = useState(prefill.kmPerLitre !== undefined);

  async function followVehicle(chosenId: string) {
    const chosen = await readPrefill(await store.read(), chosenId);
    form.set(chosen);
    setHasHistory(chosen.kmPerLitre !== undefined);
  }

  const weigh = ({ vehicleId: chosenId, ...offer }: Values<typeof RULES>) =>
    navigation.navigate('OfferVerdict', { vehicleId: chosenId, offer });

  return (
    <Screen
      title={t('offer.title')}
      footer={
        <Button
          variant="primary"
          label={t('offer.check')}
          onPress={() => form.submit(weigh)}
          testID="action.checkOffer"
        />
      }
    >
      <Card>
        {vehicleId && (
          <ChoiceField
            field={fields.vehicleId}
            label={t('vehicle.label')}
            options={vehicleOptions(vehicles, vehicleId)}
            onEdit={(id) => attempt(followVehicle(id))}
          />
        )}
        <TextField field={fields.freightAmount} label={t('offer.freight')} autoFocus large />
        <Columns>
          <TextField field={fields.loadedKm} label={t('offer.loadedKm')} />
          <TextField field={fields.emptyKm} label={t('offer.emptyKm')} />
        </Columns>
        <TextField field={fields.days} label={t('offer.days')} />
      </Card>
      <Card title={t('offer.runningCosts')}>
        <Text variant="hint">{t(hasHistory ? 'offer.fromHistory' : 'offer.noHistory')}</Text>
        <Columns>
          <TextField field={fields.kmPerLitre} label={t('figure.kmPerLitre')} />
          <TextField field={fields.pricePerLitre} label={t('offer.dieselPrice')} />
        </Columns>
        <TextField field={fields.otherPerKm} label={t('offer.otherPerKm')} hint={t('offer.otherPerKmHint')} />
        <CommissionFields fields={fields} typed={form.typed} />
      </Card>
    </Screen>
  );
}

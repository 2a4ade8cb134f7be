import { MoreFields } from '@/components/form/MoreFields';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Layout';
import { emptyRun } from '@/domain/odometer';
import type { Trip } from '@/domain/records';
import { freightByWeight } from '@/domain/trip-figures';
import { advanceWarning } from '@/features/trips/trip-labels';
import { useOdometerAdvice } from '@/features/vehicles/hooks/use-odometer-advice';
import { useLocale } from '@/i18n/locale';

import type { TripFormState, TripValues } from '../trip-rules';
import { CommissionFields } from './CommissionFields';
import { EmptyRunNotice } from './EmptyRunNotice';
import { NameField } from './NameField';

interface OptionalTripFieldsProps {
  form: TripFormState;
  tripId: string | undefined;
  last: Trip | undefined;
}

function weighedFreight({ cargoWeightKg, pricePerTonne }: Partial<TripValues>) {
  return cargoWeightKg && pricePerTonne ? freightByWeight(cargoWeightKg, pricePerTonne) : undefined;
}

export function OptionalTripFields({ form, tripId, last }: OptionalTripFieldsProps) {
  const locale = useLocale();
  const { t, format } = locale;
  const { fields, values, typed } = form;
  const odometer = useOdometerAdvice({
    vehicleId: values.vehicleId,
    day: values.startDate,
    km: values.startOdometer,
    recordId: tripId,
  });
  const byWeight = weighedFreight(values);

  function priceByWeight() {
    const freightAmount = weighedFreight(form.valuesNow());
    if (freightAmount !== undefined) form.set({ freightAmount });
  }

  return (
    <>
      <Card title={t('trip.optionalFields')}>
        <Columns>
          <TextField field={fields.plannedKm} label={t('trip.plannedKm')} />
          <TextField field={fields.cargoWeightKg} label={t('trip.weight')} onEdit={priceByWeight} />
        </Columns>
        <TextField field={fields.startOdometer} label={t('trip.startOdometer')} {...odometer} />
        <EmptyRunNotice
          run={emptyRun(last, values.startOdometer)}
          onCount={(startOdometer) => form.set({ startOdometer })}
        />
        <TextField
          field={fields.advanceAmount}
          label={t('trip.advance')}
          warning={advanceWarning(values.freightAmount, values.advanceAmount, locale)}
        />
        <NameField form={form} of="client" />
        <TextField field={fields.cargoDescription} label={t('trip.cargo')} />
      </Card>
      <MoreFields
        label={t('trip.moreFields')}
        inUse={Boolean(typed.driverName || typed.commissionPercent || typed.pricePerTonne)}
      >
        <Card>
          <NameField form={form} of="driver" />
          <CommissionFields fields={fields} typed={typed} />
          <TextField
            field={fields.pricePerTonne}
            label={t('trip.pricePerTonne')}
            hint={
              byWeight
                ? t('trip.freightByWeight', { amount: format.money(byWeight) })
                : t('trip.pricePerTonneHint')
            }
            onEdit={priceByWeight}
          />
        </Card>
      </MoreFields>
    </>
  );
}

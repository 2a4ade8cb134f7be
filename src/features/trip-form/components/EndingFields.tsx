import { ToggleField } from '@/components/form/ChoiceFields';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import type { TypedForm } from '@/components/form/use-typed-form';
import type { TripRefusal } from '@/domain/changes/trip-changes';
import type { Trip } from '@/domain/records';
import { tripBalance } from '@/domain/trip-figures';
import { useOdometerAdvice } from '@/features/vehicles/hooks/use-odometer-advice';
import { useLocale, type Locale } from '@/i18n/locale';

import type { ENDING_RULES } from '../trip-rules';

interface Ending {
  form: Pick<TypedForm<typeof ENDING_RULES>, 'fields' | 'values' | 'set' | 'refuse'>;
  start: Partial<Pick<Trip, 'id' | 'vehicleId' | 'startDate' | 'startOdometer' | 'advanceAmount'>>;
}

export function ArrivalFields({ form, start, autoFocus }: Ending & { autoFocus?: boolean }) {
  const { t } = useLocale();
  const { endDate, endOdometer, balanceReceivedOn } = form.values;
  const advice = useOdometerAdvice({
    vehicleId: start.vehicleId,
    day: endDate,
    km: endOdometer,
    recordId: start.id,
    since: { day: start.startDate, km: start.startOdometer },
  });
  return (
    <>
      <TextField
        field={form.fields.endOdometer}
        label={t('trip.endOdometer')}
        autoFocus={autoFocus}
        {...advice}
      />
      <DateField
        field={form.fields.endDate}
        label={t('trip.endDate')}
        onEdit={(day) => balanceReceivedOn === endDate && form.set({ balanceReceivedOn: day })}
      />
    </>
  );
}

export function BalanceFields({ form, start }: Ending) {
  const { t, format } = useLocale();
  const { freightAmount = 0, balanceReceived } = form.values;
  const balance = tripBalance({ freightAmount, advanceAmount: start.advanceAmount ?? 0 });
  if (balance <= 0) return null;
  return (
    <>
      <ToggleField
        field={form.fields.balanceReceived}
        label={t('balance.received')}
        hint={t('balance.amount', { amount: format.money(balance) })}
      />
      {balanceReceived && <DateField field={form.fields.balanceReceivedOn} label={t('balance.date')} />}
    </>
  );
}

export function refuseEnding({ form, start }: Ending, { refused }: TripRefusal, { t, format }: Locale): void {
  if (refused === 'endOdometerBelowStart') {
    form.refuse('endOdometer', t('trip.endOdometerBelowStart', { km: format.km(start.startOdometer) }));
  } else if (refused === 'endDateBeforeStart') {
    form.refuse('endDate', t('trip.endDateBeforeStart'));
  }
}

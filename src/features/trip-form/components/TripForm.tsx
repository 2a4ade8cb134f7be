import { useState } from 'react';

import { ChoiceField, ToggleField } from '@/components/form/ChoiceFields';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useTypedForm } from '@/components/form/use-typed-form';
import { Card } from '@/components/ui/Card';
import { showToast } from '@/components/ui/Toasts';
import { monthOf, type Day } from '@/domain/calendar';
import { createTrip } from '@/domain/changes/trip-changes';
import type { RecordRef, Trip } from '@/domain/records';
import { useTripChanges } from '@/features/trips/hooks/use-trip-changes';
import { minimumWarning } from '@/features/trips/trip-labels';
import { vehicleOptions } from '@/features/vehicles/vehicle-labels';
import { useLocale } from '@/i18n/locale';
import { useRuntime } from '@/providers/runtime';
import { useStamp } from '@/providers/use-stamp';
import { openTrips } from '@/storage/queries/trips';

import { useCarryOver } from '../hooks/use-carry-over';
import type { TripOpening } from '../hooks/use-trip-opening';
import { inputOf, TRIP_RULES, valuesOfTrip, type TripValues } from '../trip-rules';
import { ArrivalFields, BalanceFields, refuseEnding } from './EndingFields';
import { OpenTripNotice } from './OpenTripNotice';
import { OptionalTripFields } from './OptionalTripFields';
import { PlaceField } from './PlaceField';

interface TripFormProps {
  opening: TripOpening;
  /** The trip being edited. */
  stored: RecordRef | undefined;
  onSaved: (trip: RecordRef) => void;
}

export function TripForm({ opening, stored, onSaved }: TripFormProps) {
  const locale = useLocale();
  const { t } = locale;
  const { store } = useRuntime();
  const { update } = useTripChanges();
  const stamp = useStamp(stored?.id);
  const { base, vehicles } = opening;
  const form = useTypedForm(TRIP_RULES, valuesOfTrip(base));
  const { fields, values } = form;
  const carryOver = useCarryOver(form, opening);
  const [openTrip, setOpenTrip] = useState<Trip>();
  const ending = { form, start: { ...values, id: stored?.id } };
  const belowMinimum = minimumWarning(values.freightAmount, base.minFreightRef, locale);

  function followStartDate(day: Day) {
    carryOver.followDate();
    if (values.endDate === values.startDate) form.set({ endDate: day, balanceReceivedOn: day });
  }

  async function save(typed: TripValues) {
    const input = inputOf(typed, base);
    const refusal = await (stored
      ? update(stored, input)
      : store.commit(async (records) =>
          createTrip(input, await openTrips(records, input.vehicleId), stamp()),
        ));
    if (refusal?.refused === 'vehicleHasOpenTrip') return setOpenTrip(refusal.openTrip);
    if (refusal) return refuseEnding(ending, refusal, locale);
    form.close();
    onSaved({ id: stamp().id, vehicleId: input.vehicleId, month: monthOf(input.startDate) });
    if (belowMinimum) showToast({ kind: 'warning', text: belowMinimum });
  }

  const isBlocked = openTrip && openTrip.vehicleId === values.vehicleId && !values.finished;
  // A reopened trip keeps its arrival, so that stays in view too.
  const hasArrival = values.finished || base.endDate !== undefined;
  return (
    <FormScreen
      title={t(stored ? 'trip.edit' : 'trip.new')}
      form={form}
      onSave={save}
      notice={isBlocked && <OpenTripNotice openTrip={openTrip} onLeave={() => setOpenTrip(undefined)} />}
    >
      <Card>
        <ChoiceField
          field={fields.vehicleId}
          label={t('vehicle.label')}
          options={vehicleOptions(vehicles, base.vehicleId)}
          onEdit={stored ? undefined : carryOver.followVehicle}
        />
        <PlaceField form={form} end="origin" />
        <PlaceField form={form} end="destination" />
        <TextField
          field={fields.freightAmount}
          label={t('trip.freightAmount')}
          warning={belowMinimum}
          large
        />
        <DateField
          field={fields.startDate}
          label={t('trip.startDate')}
          onEdit={stored ? undefined : followStartDate}
        />
      </Card>
      <OptionalTripFields form={form} tripId={stored?.id} last={carryOver.last} />
      {(!stored || hasArrival) && (
        <Card>
          {!stored && (
            <ToggleField
              field={fields.finished}
              label={t('trip.alreadyFinished')}
              hint={t('trip.alreadyFinishedHint')}
            />
          )}
          {hasArrival && <ArrivalFields {...ending} />}
          {values.finished && <BalanceFields {...ending} />}
        </Card>
      )}
    </FormScreen>
  );
}

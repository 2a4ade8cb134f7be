import { useState } from 'react';

import type { Trip } from '@/domain/records';
import { useRuntime } from '@/providers/runtime';
import { unlessDamaged } from '@/storage/errors';
import { lastTrip } from '@/storage/queries/trips';

import { carriedOver, type TripFormState } from '../trip-rules';
import type { TripOpening } from './use-trip-opening';

// Each group is replaced whole or not at all, so that a typed city cannot get another city's state.
const GROUPS = [
  ['origin', 'originState'],
  ['startOdometer'],
  ['driverName'],
  ['commissionPercent', 'commissionBase'],
] as const;

/** Keeps a new trip's prefilled inputs true to its vehicle and date, and leaves edited ones alone. */
export function useCarryOver(form: TripFormState, opening: TripOpening) {
  const { store } = useRuntime();
  const [basis, setBasis] = useState({ last: opening.last, startDate: opening.base.startDate });

  function follow(last: Trip | undefined) {
    const typed = form.valuesNow();
    const startDate = typed.startDate ?? basis.startDate;
    const [before, after] = [carriedOver(basis.last, basis.startDate), carriedOver(last, startDate)];
    const untouched = GROUPS.filter((names) => names.every((name) => typed[name] === before[name])).flat();
    form.set(Object.fromEntries(untouched.map((name) => [name, after[name]])));
    setBasis({ last, startDate });
  }

  return {
    last: basis.last,
    followDate: () => follow(basis.last),
    followVehicle: async (vehicleId: string) =>
      follow(await unlessDamaged(lastTrip(await store.read(), vehicleId))),
  };
}

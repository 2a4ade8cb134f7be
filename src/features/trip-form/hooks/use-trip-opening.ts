import { currentDay } from '@/domain/calendar';
import type { TripInput } from '@/domain/changes/trip-changes';
import type { Trip, Vehicle } from '@/domain/records';
import type { Routes } from '@/navigation/routes';
import { useRecordsOnce } from '@/providers/use-records';
import { lastTrip, openTrips, requireTripLog } from '@/storage/queries/trips';
import type { Snapshot } from '@/storage/snapshot';

import { carriedOver } from '../trip-rules';

export interface TripOpening {
  vehicles: Vehicle[];
  /** The stored trip, or what a new one starts with. */
  base: Partial<TripInput> & Pick<TripInput, 'startDate'>;
  /** For a new trip: its vehicle's last one. */
  last?: Trip;
}

/** The vehicle last used, unless it is on the road and another is free. */
async function likelyVehicleId(records: Snapshot): Promise<string | undefined> {
  const [last, open] = await Promise.all([lastTrip(records), openTrips(records)]);
  const inService = records.vehicles.filter(({ archived }) => !archived);
  const free = inService.filter(({ id }) => !open.some(({ vehicleId }) => vehicleId === id));
  return (free.find(({ id }) => id === last?.vehicleId) ?? free[0] ?? inService[0])?.id;
}

export function useTripOpening({ trip, prefill }: Routes['TripForm']) {
  return useRecordsOnce<TripOpening>(async (records) => {
    const { vehicles } = records;
    if (trip) return { vehicles, base: (await requireTripLog(records, trip)).trip };

    const startDate = prefill?.startDate ?? currentDay();
    const vehicleId = prefill?.vehicleId ?? (await likelyVehicleId(records));
    const last = await lastTrip(records, vehicleId);
    return { vehicles, last, base: { ...carriedOver(last, startDate), ...prefill, vehicleId, startDate } };
  });
}

import { useRecords } from '@/providers/use-records';
import { findTrips, totalToReceive } from '@/storage/queries/trips';

const LAST_TRIPS = 5;

export type HomeTrips = NonNullable<ReturnType<typeof useHomeTrips>>;

/** What Home shows whichever month is chosen. */
export function useHomeTrips(vehicleId: string | undefined) {
  return useRecords(['home', vehicleId], async (records) => {
    const [open, latest, toReceive] = await Promise.all([
      findTrips(records, { vehicleId, status: 'open' }),
      findTrips(records, { vehicleId }, { atLeast: LAST_TRIPS }),
      totalToReceive(records, vehicleId),
    ]);
    return {
      vehicleId,
      vehicles: records.vehicles,
      open: open.trips,
      last: latest.trips.slice(0, LAST_TRIPS),
      toReceive,
    };
  });
}

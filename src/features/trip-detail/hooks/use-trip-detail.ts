import type { RecordRef } from '@/domain/records';
import { summarizeTrip, tripFigures } from '@/domain/trip-figures';
import { useToday } from '@/providers/today';
import { useRecords } from '@/providers/use-records';
import { findTripLog } from '@/storage/queries/trips';

export type TripDetail = NonNullable<ReturnType<typeof useTripDetail>>;

/** Null once the trip is gone. */
export function useTripDetail(trip: RecordRef) {
  const today = useToday();
  return useRecords(['trip', trip, today], async (records) => {
    const log = await findTripLog(records, trip);
    if (!log) return null;
    const summary = summarizeTrip(log);
    return {
      ...log,
      spending: summary.spending,
      figures: tripFigures(summary, today),
      vehicle: records.vehicle(trip.vehicleId),
    };
  });
}

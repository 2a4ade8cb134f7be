import type { RecordRef } from '@/domain/records';
import { insightDays, tripInsights, type TripInsights } from '@/domain/trip-insights';
import { useToday } from '@/providers/today';
import { useRecords } from '@/providers/use-records';
import { findTripLog } from '@/storage/queries/trips';
import { vehicleHistory } from '@/storage/queries/vehicle-history';

/** Read apart from the trip, so that its profit does not wait for half a year of history. */
export function useTripInsights(trip: RecordRef): TripInsights | undefined {
  const today = useToday();
  const insights = useRecords(['trip-insights', trip, today], async (records) => {
    const log = await findTripLog(records, trip);
    if (!log || log.trip.status === 'cancelled') return null;
    const history = await vehicleHistory(records, trip.vehicleId, insightDays(log, today));
    return tripInsights(log, { history, costs: records.vehicle(trip.vehicleId)?.costs ?? [], today });
  });
  return insights ?? undefined;
}

import { cancelTrip, deleteTrip, updateTrip, type TripInput } from '@/domain/changes/trip-changes';
import type { RecordRef } from '@/domain/records';
import { useRuntime } from '@/providers/runtime';
import { openTrips, requireTripLog } from '@/storage/queries/trips';

const now = () => new Date().toISOString();

/** Each change starts from the trip as it is stored, not as a screen last saw it. */
export function useTripChanges() {
  const { store } = useRuntime();
  return {
    update: (trip: RecordRef, edits: Partial<TripInput>) =>
      store.commit(async (records) => {
        const open = await openTrips(records, edits.vehicleId ?? trip.vehicleId);
        return updateTrip(await requireTripLog(records, trip), edits, open, now());
      }),
    cancel: (trip: RecordRef, keepExpenses: boolean) =>
      store.commit(async (records) => cancelTrip(await requireTripLog(records, trip), keepExpenses, now())),
    remove: (trip: RecordRef) =>
      store.commit(async (records) => deleteTrip(await requireTripLog(records, trip))),
  };
}

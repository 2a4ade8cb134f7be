import { currentDay } from '@/domain/calendar';
import { offerPrefill, type OfferPrefill } from '@/domain/offer';
import { recentDays } from '@/domain/recent';
import { useRecordsOnce } from '@/providers/use-records';
import { vehicleHistory } from '@/storage/queries/vehicle-history';
import type { Snapshot } from '@/storage/snapshot';

export type OfferOpening = NonNullable<ReturnType<typeof useOfferOpening>>;

export async function readPrefill(records: Snapshot, vehicleId: string | undefined): Promise<OfferPrefill> {
  const today = currentDay();
  const history = vehicleId
    ? await vehicleHistory(records, vehicleId, recentDays(today))
    : { trips: [], expenses: [] };
  return offerPrefill(history, today);
}

export function useOfferOpening(chosenId: string | undefined) {
  return useRecordsOnce(async (records) => {
    const vehicleId = chosenId ?? records.vehicles.find(({ archived }) => !archived)?.id;
    return { vehicles: records.vehicles, vehicleId, prefill: await readPrefill(records, vehicleId) };
  });
}

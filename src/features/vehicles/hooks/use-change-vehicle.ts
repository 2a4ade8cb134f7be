import type { Change, Refusal } from '@/domain/changes/change';
import type { Vehicle } from '@/domain/records';
import { useRuntime } from '@/providers/runtime';
import type { Snapshot } from '@/storage/snapshot';

/** Commits a change to a vehicle as it is stored now, not as a screen last saw it. */
export function useChangeVehicle(vehicleId: string) {
  const { store } = useRuntime();
  return <Refused extends Refusal = never>(
    decide: (vehicle: Vehicle, records: Snapshot) => Promise<Change | Refused> | Change | Refused,
  ) =>
    store.commit<Refused>((records) => {
      const vehicle = records.vehicle(vehicleId);
      if (!vehicle) throw new Error(`Vehicle ${vehicleId} no longer exists`);
      return decide(vehicle, records);
    });
}

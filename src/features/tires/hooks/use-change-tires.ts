import type { Change, Refusal } from '@/domain/changes/change';
import type { FleetTires } from '@/domain/changes/tire-changes';
import { useRuntime } from '@/providers/runtime';

/** Commits a change worked out from the tires and vehicles as they are stored at that moment. */
export function useChangeTires() {
  const { store } = useRuntime();
  return <Refused extends Refusal = never>(change: (book: FleetTires) => Change | Refused) =>
    store.commit<Refused>(async (records) =>
      change({ ...(await records.tireBook()), vehicles: records.vehicles }),
    );
}

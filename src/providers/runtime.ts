import { QueryClient } from '@tanstack/react-query';
import { createContext, use, useSyncExternalStore } from 'react';

import { TEMPORARY } from '@/config/temporary-files';
import { NO_BACKUP_YET } from '@/domain/backup-policy';
import { defaultSettings } from '@/domain/settings';
import type { Services } from '@/services/services';
import { RecordStore } from '@/storage/record-store';
import { SavedValue } from '@/storage/saved-value';

export const RECORDS_KEY = 'records';

/** What lives as long as the app does. */
export type Runtime = Awaited<ReturnType<typeof createRuntime>>;

export async function createRuntime(services: Services) {
  const store = new RecordStore(services.documents, services.crypto.checksum);
  const [settings, backupState] = await Promise.all([
    SavedValue.load(services.keyValue, 'settings', defaultSettings(services.device.language())),
    SavedValue.load(services.keyValue, 'backup', NO_BACKUP_YET),
    // Opened early to save time. A failure comes again, and is shown, when a screen reads.
    store.read().catch(() => undefined),
    services.cache.remove(TEMPORARY).catch(() => undefined),
  ]);

  const queries = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 60_000 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  store.changes.subscribe(() => {
    // A read still under way began on the old state, and must not land as if it were fresh.
    const reads = { queryKey: [RECORDS_KEY] };
    void queries.cancelQueries(reads).then(() => queries.invalidateQueries(reads));
  });

  return { services, store, settings, backupState, queries };
}

export const RuntimeContext = createContext<Runtime | undefined>(undefined);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs a RuntimeContext above it');
  return runtime;
}

export function useSaved<Value extends object>(saved: SavedValue<Value>): Value {
  return useSyncExternalStore(saved.changes.subscribe, saved.get);
}

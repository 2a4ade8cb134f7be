import { useEffect } from 'react';

import { useRuntime } from './runtime';

// Long enough to stay out of the way of start-up, and of a run of expenses being typed in.
const QUIET_MS = 10_000;

/** Deletes old states and unused photos once the records have been left alone for a while. */
export function useHousekeeping(): void {
  const { store } = useRuntime();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function sweepLater() {
      clearTimeout(timer);
      // A failed sweep only leaves files for the next one.
      timer = setTimeout(() => store.sweep().catch(() => undefined), QUIET_MS);
    }
    sweepLater();
    const unsubscribe = store.changes.subscribe(sweepLater);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store]);
}

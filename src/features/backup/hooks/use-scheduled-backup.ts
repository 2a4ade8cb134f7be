import { useEffect } from 'react';
import { AppState } from 'react-native';

import { isBackupDue } from '@/domain/backup-policy';
import { currentDay } from '@/domain/calendar';
import { useRuntime, type Runtime } from '@/providers/runtime';

async function runIfDue(runtime: Runtime): Promise<void> {
  if (!isBackupDue(runtime.settings.get(), currentDay())) return;
  const { backUpIfDue, backupContext } = await import('../on-demand');
  const context = backupContext(runtime);
  // Coming back from the sign-in page or the share sheet is part of that work, and no new opening.
  if (!context.activity.get()) await backUpIfDue(context);
}

/** Backs up, when one is due or the last one failed, on opening the app and on returning to it. */
export function useScheduledBackup(): void {
  const runtime = useRuntime();
  useEffect(() => {
    // It rejects only when not even the failure could be stored. The backup is then still due.
    const run = () => void runIfDue(runtime).catch(() => undefined);
    run();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && run());
    return () => subscription.remove();
  }, [runtime]);
}

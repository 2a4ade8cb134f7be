import { BACKUP_FOLDER } from '@/config/temporary-files';
import type { Runtime } from '@/providers/runtime';

import { BackupActivity } from './backup-activity';
import type { BackupStore } from './backup-store';
import { DriveStore } from './drive/drive-store';
import { GoogleAccount } from './drive/google-account';

export interface BackupContext extends Pick<Runtime, 'services' | 'store' | 'settings' | 'backupState'> {
  account: GoogleAccount;
  remote: BackupStore;
  activity: BackupActivity;
}

// Kept beside the runtime and not in it, so that none of this loads at start-up.
const contexts = new WeakMap<Runtime, BackupContext>();

export function backupContext(runtime: Runtime): BackupContext {
  let context = contexts.get(runtime);
  if (!context) {
    const account = new GoogleAccount(runtime.services);
    context = {
      ...runtime,
      account,
      remote: new DriveStore(account, runtime.services.cache),
      activity: new BackupActivity(),
    };
    contexts.set(runtime, context);
  }
  return context;
}

/** Lends the path of a temporary backup file, which is gone afterwards. */
export async function withWorkFile<Result>(
  { services }: BackupContext,
  work: (path: string) => Promise<Result>,
): Promise<Result> {
  await services.cache.remove(BACKUP_FOLDER);
  // The next start removes what is left, so failing to do it now must not undo the news of a success.
  return work(`${BACKUP_FOLDER}/backup.json`).finally(() =>
    services.cache.remove(BACKUP_FOLDER).catch(() => undefined),
  );
}

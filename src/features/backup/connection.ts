import { NO_TROUBLE } from '@/domain/backup-policy';

import { pause } from './back-up';
import type { BackupContext } from './backup-context';

/** Signs in, and says at once if Drive already holds a backup that is not this phone's. */
export function connect(context: BackupContext): Promise<void> {
  const { account, remote, settings, backupState } = context;
  return context.activity.run(async () => {
    if (!(await account.signIn())) return;
    await backupState.update(NO_TROUBLE);
    await settings.update({ driveConnected: true });
    const found = await remote.find();
    if (found && !backupState.get().ownMd5s.includes(found.md5)) await pause(context, 'unseen', found);
    // Another account, or one whose backup was removed: the old date would hold the first backup off.
    if (!found) await settings.update({ lastBackupAt: undefined, lastBackupStatus: 'none' });
  });
}

export function disconnect({ account, settings, backupState, activity }: BackupContext): Promise<void> {
  return activity.run(async () => {
    await account.forget();
    await settings.update({ driveConnected: false });
    await backupState.update(NO_TROUBLE);
  });
}

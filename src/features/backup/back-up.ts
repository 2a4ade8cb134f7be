import { SHARED_BACKUP_FOLDER } from '@/config/temporary-files';
import { isBackupDue, reasonToPause, type PauseReason, type RemoteBackup } from '@/domain/backup-policy';
import { currentDay } from '@/domain/calendar';
import { DamagedRecordsError } from '@/storage/errors';
import type { Snapshot } from '@/storage/snapshot';

import { withWorkFile, type BackupContext } from './backup-context';
import { problemOf } from './backup-error';
import { writeBackup } from './file/write-backup';

// Uploads whose replies were lost, any of which may be the one that landed.
const UNCONFIRMED_UPLOADS = 5;

/** Records the outcome in the settings and the backup state. `replacing` is a file the user agreed to lose. */
export function backUp(context: BackupContext, replacing?: RemoteBackup): Promise<void> {
  return context.activity.run(() => attempt(context, replacing));
}

export function backUpIfDue(context: BackupContext): Promise<void> {
  return context.activity.run(async () => {
    if (isBackupDue(context.settings.get(), currentDay())) await attempt(context);
  });
}

/** The same file as Drive gets, through the share sheet. Returns how many photos it lacks. */
export function shareBackup({ store, services, activity }: BackupContext): Promise<number> {
  return activity.run(async () => {
    const path = `${SHARED_BACKUP_FOLDER}/rendefrete-backup-${currentDay()}.json`;
    await services.cache.remove(SHARED_BACKUP_FOLDER);
    const file = await store.hold((records) =>
      writeBackup(records, services.cache, path, activity.enter('writing')),
    );
    await services.sharing.share(path, 'json');
    return file.missingPhotos;
  });
}

export async function pause(
  { backupState, settings }: BackupContext,
  reason: PauseReason,
  remote: RemoteBackup,
): Promise<void> {
  await backupState.update({ paused: { reason, remote }, failuresInARow: 0, problem: undefined });
  await settings.update({ lastBackupStatus: 'none' });
}

async function attempt(context: BackupContext, replacing?: RemoteBackup): Promise<void> {
  const { store, settings, backupState } = context;
  let found: RemoteBackup | undefined;
  try {
    found = await context.remote.find();
    await store.hold((records) => sync(context, records, found, replacing));
  } catch (error) {
    if (found && error instanceof DamagedRecordsError) return pause(context, 'damaged', found);
    const problem = problemOf(error);
    await backupState.update({ problem, failuresInARow: backupState.get().failuresInARow + 1 });
    await settings.update({
      lastBackupStatus: 'failed',
      ...(problem === 'signIn' && { driveConnected: false }),
    });
  }
}

async function sync(
  context: BackupContext,
  records: Snapshot,
  found: RemoteBackup | undefined,
  replacing: RemoteBackup | undefined,
): Promise<void> {
  const { services, settings, backupState, activity } = context;
  const state = backupState.get();
  const {
    revision,
    manifest: { recoveredAt },
  } = records;
  const isAgreed = (remote: RemoteBackup) => remote.md5 === replacing?.md5;
  if (found && !isAgreed(found) && !state.ownMd5s.includes(found.md5)) return pause(context, 'unseen', found);

  const isUpToDate = found && state.synced?.md5 === found.md5 && state.synced.revision === revision;
  const isStored =
    isUpToDate ||
    (await withWorkFile(context, async (path) => {
      const file = await writeBackup(records, services.cache, path, activity.enter('writing'));
      // Asked again, since another phone may have uploaded while the file was being written.
      const over = await context.remote.find();
      const reason =
        over && !isAgreed(over) && reasonToPause(over, state, { counts: file.counts, recoveredAt });
      if (reason) return pause(context, reason, over).then(() => false);

      // Noted first, so that an upload whose reply is lost still counts as this phone's.
      const confirmed = state.ownMd5s.filter((md5) => md5 === over?.md5);
      await backupState.update({
        ownMd5s: [...new Set([...confirmed, ...state.ownMd5s.slice(-UNCONFIRMED_UPLOADS), file.md5])],
      });
      await context.remote.upload(file, over, activity.enter('uploading'));
      const { md5, bytes, missingPhotos } = file;
      await backupState.update({
        ownMd5s: [md5],
        synced: { revision, md5, recoveredAt },
        bytes,
        missingPhotos,
      });
      return true;
    }));
  if (!isStored) return;

  await backupState.update({ paused: undefined, failuresInARow: 0, problem: undefined });
  await settings.update({ lastBackupAt: new Date().toISOString(), lastBackupStatus: 'ok' });
}

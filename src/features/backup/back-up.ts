import { SHARED_BACKUP_FOLDER } from '@/config/temporary-files';
import {
  isBackupDue,
  NO_TROUBLE,
  reasonToPause,
  type BackupState,
  type PauseReason,
  type RemoteBackup,
} from '@/domain/backup-policy';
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
  await backupState.update({ ...NO_TROUBLE, paused: { reason, remote } });
  await settings.update({ lastBackupStatus: 'none' });
}

async function attempt(context: BackupContext, replacing?: RemoteBackup): Promise<void> {
  const { store, settings, backupState } = context;
  const { ownMd5s, synced, failuresInARow } = backupState.get();
  let found: RemoteBackup | undefined;
  try {
    found = await context.remote.find();
    if (found && ![...ownMd5s, replacing?.md5].includes(found.md5))
      return await pause(context, 'unseen', found);

    const isUpToDate =
      found && synced?.md5 === found.md5 && synced.revision === (await store.read()).revision;
    if (!isUpToDate) {
      const paused = await store.hold((records) =>
        withWorkFile(context, (path) => upload(context, records, path, replacing)),
      );
      if (paused) return await pause(context, paused.reason, paused.remote);
    }
    await backupState.update(NO_TROUBLE);
    await settings.update({ lastBackupAt: new Date().toISOString(), lastBackupStatus: 'ok' });
  } catch (error) {
    if (found && error instanceof DamagedRecordsError) return pause(context, 'damaged', found);
    const problem = problemOf(error);
    await backupState.update({ problem, failuresInARow: failuresInARow + 1 });
    await settings.update({
      lastBackupStatus: 'failed',
      ...(problem === 'signIn' && { driveConnected: false }),
    });
  }
}

/** Writes the records and sends them, or returns why that needs the user's word. */
async function upload(
  { services, remote, backupState, activity }: BackupContext,
  records: Snapshot,
  path: string,
  replacing: RemoteBackup | undefined,
): Promise<BackupState['paused']> {
  const state = backupState.get();
  const { recoveredAt } = records.manifest;
  const file = await writeBackup(records, services.cache, path, activity.enter('writing'));
  const { md5, bytes, counts, missingPhotos } = file;

  // Asked again, since another phone may have uploaded while the file was being written.
  const over = await remote.find();
  const reason = over && over.md5 !== replacing?.md5 && reasonToPause(over, state, { counts, recoveredAt });
  if (reason) return { reason, remote: over };

  // Noted first, so that an upload whose reply is lost still counts as this phone's.
  const confirmed = state.ownMd5s.filter((own) => own === over?.md5);
  await backupState.update({
    ownMd5s: [...new Set([...confirmed, ...state.ownMd5s.slice(-UNCONFIRMED_UPLOADS), md5])],
  });
  await remote.upload(file, over, activity.enter('uploading'));
  const synced = { revision: records.revision, md5, recoveredAt };
  await backupState.update({ ownMd5s: [md5], synced, bytes, missingPhotos });
  return undefined;
}

import { NO_TROUBLE } from '@/domain/backup-policy';
import type { PickedFile } from '@/services/sharing';

import { withWorkFile, type BackupContext } from './backup-context';
import { BackupError } from './backup-error';
import { checkSize } from './file/format';
import { restoreBackup, type Restored } from './file/restore-backup';

function restoreAfter(
  context: BackupContext,
  fetchTo: (path: string) => Promise<{ md5: string; bytes: number }>,
): Promise<Restored> {
  const { store, services, backupState, activity } = context;
  return withWorkFile(context, async (path) => {
    const { md5, bytes } = await fetchTo(path);
    const { ownMd5s } = backupState.get();

    // Forgotten first: if the app dies after the switch, older records must not overwrite Drive unasked.
    await backupState.update({ ownMd5s: [] });
    const restored = await restoreBackup(store, services.cache, path, activity.enter('restoring')).catch(
      async (error: unknown) => {
        await backupState.update({ ownMd5s });
        throw error;
      },
    );
    const synced = { revision: restored.revision, md5 };
    await backupState.update({
      ownMd5s: [md5],
      synced,
      bytes,
      missingPhotos: restored.missingPhotos,
      paused: undefined,
    });
    return restored;
  });
}

export function restoreFromDrive(context: BackupContext): Promise<Restored> {
  const { remote, settings, backupState, activity } = context;
  return activity.run(async () => {
    const found = await remote.find();
    if (!found) throw new BackupError('noBackup');
    checkSize(found.bytes);
    const restored = await restoreAfter(context, async (path) => {
      // The download is checked against this MD5, so the file needs no second hashing.
      await remote.download(found, path, activity.enter('downloading'));
      return found;
    });
    await backupState.update(NO_TROUBLE);
    await settings.update({ lastBackupAt: found.savedAt, lastBackupStatus: 'ok' });
    return restored;
  });
}

export function restoreFromFile(context: BackupContext, file: PickedFile): Promise<Restored> {
  return context.activity.run(async () => {
    checkSize(file.size);
    return restoreAfter(context, async (path) => {
      const { cache } = context.services;
      await file.copyTo(path);
      return { md5: await cache.md5(path), bytes: await cache.size(path) };
    });
  });
}

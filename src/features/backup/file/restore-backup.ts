import type { RecordCounts } from '@/domain/backup-policy';
import type { FileArea } from '@/services/files';
import type { OnProgress } from '@/storage/pace';
import type { RecordStore } from '@/storage/record-store';

import { BackupError } from '../backup-error';
import { BACKUP_APP, RECORD_LISTS, SCHEMA_VERSION } from './format';
import { readEntries, type Entry } from './read-entries';
import { StagedBackup } from './staged-backup';

export interface Restored {
  counts: RecordCounts;
  missingPhotos: number;
  revision: string;
}

/** Replaces all records with a backup file's, in one commit. A refused file changes nothing. */
export function restoreBackup(
  store: RecordStore,
  cache: FileArea,
  path: string,
  onProgress: OnProgress,
): Promise<Restored> {
  return store.replaceAll(async (next) => {
    const staged = new StagedBackup(next);
    const header: Record<string, unknown> = {};
    let refusal: unknown;

    function checkHeader() {
      const { app, schemaVersion } = header;
      if (app !== BACKUP_APP || typeof schemaVersion !== 'number' || schemaVersion < 1)
        throw new BackupError('foreignFile');
      if (schemaVersion > SCHEMA_VERSION) throw new BackupError('newerVersion');
      if (refusal) throw refusal;
    }

    async function take(entry: Entry) {
      if (['app', 'schemaVersion', 'counts'].includes(entry.section)) header[entry.section] = entry.value;
      try {
        if (!refusal) await staged.add(entry);
      } catch (error) {
        // Held until the header is read: in a newer or foreign file, a bad record is not the real cause.
        refusal = error;
      }
      if ('app' in header && 'schemaVersion' in header) checkHeader();
    }

    const isWhole = await readEntries(cache, path, take, onProgress);
    if (!isWhole && header.app === BACKUP_APP) throw new BackupError('cutShort');
    checkHeader();
    const missingPhotos = await staged.finish();
    const promised = (header.counts ?? {}) as Partial<RecordCounts>;
    if (RECORD_LISTS.some((list) => promised[list] !== staged.counts[list]))
      throw new BackupError('cutShort');
    return { counts: staged.counts, missingPhotos };
  });
}

import type { RecordCounts, RemoteBackup } from '@/domain/backup-policy';
import type { OnProgress } from '@/storage/pace';

/** A backup file in the cache area. */
export interface LocalBackup {
  path: string;
  bytes: number;
  md5: string;
  counts: RecordCounts;
  missingPhotos: number;
}

/** Where the one backup file lives. Each call fails with a `BackupError`. */
export interface BackupStore {
  find(): Promise<RemoteBackup | undefined>;
  /** The stored file changes only once all of the new one has arrived. */
  upload(file: LocalBackup, over: RemoteBackup | undefined, onProgress: OnProgress): Promise<void>;
  download(remote: RemoteBackup, path: string, onProgress: OnProgress): Promise<void>;
  remove(): Promise<void>;
}

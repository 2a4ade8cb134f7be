import type { RecordCounts, RemoteBackup } from '@/domain/backup-policy';
import type { FileArea } from '@/services/files';
import type { OnProgress } from '@/storage/pace';

import { BackupError, problemOf } from '../backup-error';
import type { BackupStore, LocalBackup } from '../backup-store';
import { callDrive, FILE_FIELDS, TRANSFER_BYTES, type DriveFile, type DriveRequest } from './drive-api';
import { uploadInParts, uploadWhole, type Upload } from './drive-upload';
import type { GoogleAccount } from './google-account';
import { isPassing, withRetries } from './http';
import { RECORD_LISTS } from '../file/format';

const FILE_NAME = 'backup.json';
const FILES = '/drive/v3/files';
const MULTIPART_BYTES = 5_000_000;

function describe({ id, size, md5Checksum = '', modifiedTime, appProperties = {} }: DriveFile): RemoteBackup {
  const counts = {} as RecordCounts;
  for (const list of RECORD_LISTS) counts[list] = Number(appProperties[list]);
  const isCounted = RECORD_LISTS.every((list) => Number.isInteger(counts[list]));
  return {
    id,
    md5: md5Checksum,
    bytes: Number(size ?? 0),
    savedAt: modifiedTime,
    counts: isCounted ? counts : undefined,
  };
}

/** `backup.json` in Google Drive's app data folder. */
export class DriveStore implements BackupStore {
  constructor(
    private account: GoogleAccount,
    private cache: FileArea,
  ) {}

  /** Drive allows several files of one name. The newest counts, and the others are left alone. */
  async find(): Promise<RemoteBackup | undefined> {
    const [newest] = await this.list();
    return newest && describe(newest);
  }

  async upload(file: LocalBackup, over: RemoteBackup | undefined, onProgress: OnProgress): Promise<void> {
    // With its id reserved, a create that Android silently sends twice still makes one file.
    const id =
      over?.id ??
      (
        await this.ask<{ ids?: string[] }>({
          url: `${FILES}/generateIds`,
          params: { count: 1, space: 'appDataFolder' },
        })
      ).ids?.[0];
    const appProperties = Object.fromEntries(RECORD_LISTS.map((list) => [list, String(file.counts[list])]));
    const upload: Upload = {
      account: this.account,
      cache: this.cache,
      file,
      onProgress,
      target: over
        ? { method: 'PATCH', url: `/upload${FILES}/${id}` }
        : { method: 'POST', url: `/upload${FILES}` },
      metadata: { name: FILE_NAME, appProperties, ...(!over && { id, parents: ['appDataFolder'] }) },
    };

    const sending =
      file.bytes > MULTIPART_BYTES
        ? uploadInParts(upload)
        : uploadWhole(upload).catch((error: unknown) => {
            // On a slow link even a small file can outlast the timeout of one request.
            if (isPassing(error)) return uploadInParts(upload);
            throw error;
          });
    const stored =
      (await sending) ??
      (await this.ask<DriveFile>({ url: `${FILES}/${id}`, params: { fields: FILE_FIELDS } }));
    if (stored.md5Checksum !== file.md5) throw new BackupError('tryLater');
  }

  async download(remote: RemoteBackup, path: string, onProgress: OnProgress): Promise<void> {
    for (let offset = 0; offset < remote.bytes;) {
      onProgress(offset / remote.bytes);
      const range = `bytes=${offset}-${Math.min(offset + TRANSFER_BYTES, remote.bytes) - 1}`;
      const request: DriveRequest = {
        url: `${FILES}/${remote.id}`,
        params: { alt: 'media' },
        headers: { Range: range },
        responseType: 'arraybuffer',
      };
      const part = new Uint8Array(
        (await withRetries(() => callDrive<ArrayBuffer>(this.account, request), this.account.patience)).data,
      );
      if (part.length === 0) throw new BackupError('tryLater');
      await this.cache.append(path, part);
      offset += part.length;
    }
    // Also catches a file that another phone replaced between two ranges.
    if (remote.bytes > 0 && (await this.cache.md5(path)) !== remote.md5) throw new BackupError('tryLater');
  }

  async remove(): Promise<void> {
    for (const { id } of await this.list())
      await this.ask({ method: 'DELETE', url: `${FILES}/${id}`, expected: [404] });
  }

  /** Newest first. */
  private async list(): Promise<DriveFile[]> {
    const query = {
      spaces: 'appDataFolder',
      q: `name = '${FILE_NAME}'`,
      orderBy: 'modifiedTime desc',
      fields: `nextPageToken,files(${FILE_FIELDS})`,
    };
    const files: DriveFile[] = [];
    let pageToken: string | undefined;
    do {
      const page = await this.ask<{ files?: DriveFile[]; nextPageToken?: string }>({
        url: FILES,
        params: { ...query, pageToken },
      });
      // A Wi-Fi login page also answers 200, and must not be read as "no backup".
      if (!Array.isArray(page.files)) throw new BackupError('offline');
      files.push(...page.files);
      pageToken = page.nextPageToken;
    } while (pageToken);
    return files;
  }

  /** A small request. A busy Drive is asked again; with no signal it fails at once. */
  private async ask<Body>(request: DriveRequest): Promise<Body> {
    const isBusy = (error: unknown) => problemOf(error) === 'tryLater';
    return (await withRetries(() => callDrive<Body>(this.account, request), this.account.patience, isBusy))
      .data;
  }
}

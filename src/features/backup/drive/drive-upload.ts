import type { AxiosResponse } from 'axios';

import type { FileArea } from '@/services/files';
import type { OnProgress } from '@/storage/pace';

import { BackupError } from '../backup-error';
import type { LocalBackup } from '../backup-store';
import { callDrive, FILE_FIELDS, TRANSFER_BYTES, type DriveFile } from './drive-api';
import type { GoogleAccount } from './google-account';
import { withRetries } from './http';

// An expired session starts over from the first byte, which must not go on for ever.
const MOST_SESSIONS = 3;

export interface Upload {
  account: GoogleAccount;
  cache: FileArea;
  file: LocalBackup;
  /** The request that creates the Drive file, or replaces its content. */
  target: { method: 'POST' | 'PATCH'; url: string };
  metadata: object;
  onProgress: OnProgress;
}

/** Undefined when the reserved id is taken, which means that an earlier try got through. */
export async function uploadWhole({
  account,
  cache,
  file,
  target,
  metadata,
}: Upload): Promise<DriveFile | undefined> {
  // A file cannot hold its own MD5, so no text of the user's can be taken for the boundary.
  const boundary = `rendefrete-${file.md5}`;
  const partHead = `--${boundary}\r\nContent-Type: application/json; charset=UTF-8\r\n\r\n`;
  const encoder = new TextEncoder();
  const head = encoder.encode(`${partHead}${JSON.stringify(metadata)}\r\n${partHead}`);
  const tail = encoder.encode(`\r\n--${boundary}--`);
  const body = new Uint8Array(head.length + file.bytes + tail.length);
  body.set(head);
  body.set(await cache.readBytes(file.path, 0, file.bytes), head.length);
  body.set(tail, head.length + file.bytes);

  const { status, data } = await callDrive<DriveFile>(account, {
    ...target,
    params: { uploadType: 'multipart', fields: FILE_FIELDS },
    headers: { 'Content-Type': `multipart/related; boundary=${boundary}` },
    data: body.buffer,
    expected: [409],
  });
  return status === 409 ? undefined : data;
}

/** Drive's resumable upload. After a drop it asks how much arrived, and goes on from there. */
export async function uploadInParts({
  account,
  cache,
  file,
  target,
  metadata,
  onProgress,
}: Upload): Promise<DriveFile | undefined> {
  let session: string | undefined;
  let sessions = 0;
  let held = 0;

  const put = (range: string, data?: ArrayBuffer) =>
    callDrive<DriveFile>(account, {
      method: 'PUT',
      url: session,
      headers: {
        'Content-Type': 'application/octet-stream',
        'Content-Range': `bytes ${range}/${file.bytes}`,
        'X-GUploader-No-308': 'yes',
      },
      data,
      expected: [308, 404, 410],
    });

  /** Notes how far Drive has come. Gives the file once it is whole. */
  function follow({ status, headers, data }: AxiosResponse<DriveFile>) {
    if (status >= 400) {
      [session, held] = [undefined, 0];
      throw new BackupError('tryLater');
    }
    if (status !== 308 && headers['x-http-status-code-override'] !== '308') return { stored: data };
    held = Number(/-(\d+)$/.exec(String(headers.range))?.[1] ?? -1) + 1;
    return undefined;
  }

  async function sendNextPart(isRetry: boolean) {
    if (!session) {
      const opened = await callDrive(account, {
        ...target,
        params: { uploadType: 'resumable', fields: FILE_FIELDS },
        headers: {
          'X-Upload-Content-Type': 'application/json',
          'X-Upload-Content-Length': String(file.bytes),
        },
        data: metadata,
        expected: [409],
      });
      if (opened.status === 409) return { stored: undefined };
      session = ++sessions > MOST_SESSIONS ? undefined : opened.headers.location;
      if (!session) throw new BackupError('tryLater');
    } else if (isRetry) {
      const done = follow(await put('*'));
      if (done) return done;
    }

    const from = held;
    // A copy, because axios sends a view's whole backing buffer.
    const part = (await cache.readBytes(file.path, from, TRANSFER_BYTES)).slice();
    const done = follow(await put(`${from}-${from + part.length - 1}`, part.buffer));
    if (!done && held <= from) throw new BackupError('tryLater');
    return done;
  }

  for (;;) {
    onProgress(held / file.bytes);
    const done = await withRetries(sendNextPart, account.patience);
    if (done) return done.stored;
  }
}

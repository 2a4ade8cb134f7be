import { JSONParser } from '@streamparser/json';

import type { FileArea } from '@/services/files';
import { pace, type OnProgress } from '@/storage/pace';

import { BackupError } from '../backup-error';
import { MAX_ENTRY_BYTES, RECORD_LISTS } from './format';

const CHUNK_BYTES = 64 * 1024;
const PATHS = [
  '$.app',
  '$.schemaVersion',
  '$.counts',
  '$.photos.*',
  ...RECORD_LISTS.map((list) => `$.${list}.*`),
];

/** A header value, or one item of a list. */
export interface Entry {
  section: string;
  value: unknown;
}

/** Hands over a JSON file's entries in order, holding only a chunk's worth. False if the JSON is not whole. */
export async function readEntries(
  cache: FileArea,
  path: string,
  onEntry: (entry: Entry) => Promise<void> | void,
  onProgress: OnProgress,
): Promise<boolean> {
  const size = await cache.size(path);
  const step = pace(onProgress);
  const parser = new JSONParser({ paths: PATHS, keepStack: false });
  const entries: Entry[] = [];
  let isBroken = false;
  parser.onValue = ({ value, key, stack }) =>
    void entries.push({ section: String(stack[1]?.key ?? key), value });
  parser.onError = () => void (isBroken = true);

  let lastEntryAt = 0;
  for (let offset = 0; offset < size && !isBroken; offset += CHUNK_BYTES) {
    await step(offset / size);
    parser.write(await cache.readBytes(path, offset, CHUNK_BYTES));
    if (entries.length > 0) lastEntryAt = offset;
    if (offset - lastEntryAt > MAX_ENTRY_BYTES) throw new BackupError('foreignFile');
    for (const entry of entries.splice(0)) await onEntry(entry);
  }
  return parser.isEnded && !isBroken;
}

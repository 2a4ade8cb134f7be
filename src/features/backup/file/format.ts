import { BackupError } from '../backup-error';

export const BACKUP_APP = 'rendefrete';
export const SCHEMA_VERSION = 1;

export const RECORD_LISTS = ['vehicles', 'tires', 'tireEvents', 'trips', 'expenses'] as const;
export type RecordList = (typeof RECORD_LISTS)[number];

/** About 9,700 photos. A restore needs nearly twice the file's size free on the phone. */
const MAX_BACKUP_BYTES = 2_000_000_000;
/** Forty times a compressed photo. It keeps a foreign file from filling the memory with one value. */
export const MAX_ENTRY_BYTES = 8_000_000;

export function checkSize(bytes: number): void {
  if (bytes > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');
}

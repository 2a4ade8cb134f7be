import { dayOf, daysBetween, type Day } from './calendar';
import type { Settings } from './settings';

export const FAILURES_BEFORE_NOTICE = 3;
const DAYS_BETWEEN_BACKUPS = { off: Infinity, daily: 1, weekly: 7 };

export interface RecordCounts {
  vehicles: number;
  trips: number;
  expenses: number;
  tires: number;
  tireEvents: number;
}

/** What Drive tells of a backup without a download. */
export interface RemoteBackup {
  id: string;
  md5: string;
  bytes: number;
  savedAt: string;
  counts?: RecordCounts;
}

export type PauseReason = 'unseen' | 'shrunk' | 'damaged';

export type BackupProblem =
  | 'offline'
  | 'driveFull'
  | 'signIn'
  | 'tryLater'
  | 'notSetUp'
  | 'phoneFull'
  | 'damaged'
  | 'noBackup'
  | 'newerVersion'
  | 'cutShort'
  | 'foreignFile'
  | 'badRecord'
  | 'missingRecord'
  | 'badPhotoName'
  | 'tooLarge';

/** What this phone remembers of its backups. */
export interface BackupState {
  /** The MD5 of the file this phone last wrote or restored, and of uploads that may have landed since. */
  ownMd5s: string[];
  /** The state of the records that Drive holds, and that file's MD5. */
  synced?: { revision: string; md5: string; recoveredAt?: string };
  bytes?: number;
  missingPhotos?: number;
  failuresInARow: number;
  problem?: BackupProblem;
  /** Uploads wait for the user to choose between restoring this file and replacing it. */
  paused?: { reason: PauseReason; remote: RemoteBackup };
}

export const NO_BACKUP_YET: BackupState = { ownMd5s: [], failuresInARow: 0 };

/** Ends a pause and a run of failures. */
export const NO_TROUBLE = { paused: undefined, problem: undefined, failuresInARow: 0 };

export function isBackupDue(settings: Settings, today: Day): boolean {
  if (!settings.driveConnected) return false;
  if (settings.lastBackupStatus === 'failed') return true;
  if (!settings.lastBackupAt) return settings.backupSchedule !== 'off';
  // A clock that was once set ahead must not hold backups off until that day comes.
  const days = Math.abs(daysBetween(dayOf(new Date(settings.lastBackupAt)), today));
  return days >= DAYS_BETWEEN_BACKUPS[settings.backupSchedule];
}

/** Why an upload over this file needs the user's word, if it does. */
export function reasonToPause(
  remote: RemoteBackup,
  state: BackupState,
  local: { counts: RecordCounts; recoveredAt?: string },
): PauseReason | undefined {
  if (!state.ownMd5s.includes(remote.md5)) return 'unseen';
  if (local.recoveredAt && local.recoveredAt !== state.synced?.recoveredAt) return 'damaged';
  if (!remote.counts) return undefined;
  const total = ({ vehicles, trips, expenses, tires }: RecordCounts) => vehicles + trips + expenses + tires;
  const hasShrunk =
    total(local.counts) * 2 < total(remote.counts) || local.counts.trips * 2 < remote.counts.trips;
  return hasShrunk ? 'shrunk' : undefined;
}

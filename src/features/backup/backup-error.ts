import type { BackupProblem } from '@/domain/backup-policy';
import { DamagedRecordsError, NewerRecordsError } from '@/storage/errors';

/** It carries no cause, because a failed request holds the access token. */
export class BackupError extends Error {
  constructor(
    readonly problem: BackupProblem,
    /** Where in a backup file the problem is. */
    readonly place = '',
  ) {
    super(`${problem} ${place}`.trim());
  }
}

export function problemOf(error: unknown): BackupProblem {
  if (error instanceof BackupError) return error.problem;
  if (error instanceof DamagedRecordsError) return 'damaged';
  // The network and the file's contents fail with a BackupError, which leaves this phone's storage.
  return error instanceof NewerRecordsError ? 'newerVersion' : 'phoneFull';
}

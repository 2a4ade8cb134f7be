/** A stored file is missing, cut or changed. It must never be taken for "no records". */
export class DamagedRecordsError extends Error {
  constructor(path: string, cause?: unknown) {
    super(`Unreadable record file: ${path}`, { cause });
  }
}

/** The records were stored by a later release, and this one must leave them alone. */
export class NewerRecordsError extends Error {
  constructor(format: number) {
    super(`The records have format ${format}, which is newer than this release`);
  }
}

/** Gives undefined for a damaged file, and lets any other failure through. */
export function unlessDamaged<Value>(reading: Promise<Value>): Promise<Value | undefined> {
  return reading.catch((error: unknown) => {
    if (error instanceof DamagedRecordsError) return undefined;
    throw error;
  });
}

import type { Records, TripLog } from '../records';

/**
 * What one commit writes: removals first, then records added or replaced by id.
 * An expense is filed with its trip, so a side that lists one lists its trip too.
 */
export interface Change {
  remove?: Partial<Records>;
  put?: Partial<Records>;
  /** New photos as base64, by file name. */
  photos?: Record<string, string>;
}

/** Why a change was not made. */
export interface Refusal<Reason extends string = string> {
  refused: Reason;
}

/** The id and time that a new record gets. Handed in, so that changes stay pure. */
export interface Stamp {
  id: string;
  now: string;
}

export function isRefusal<Refused extends Refusal>(outcome: Change | Refused): outcome is Refused {
  return 'refused' in outcome;
}

export function replaceTripLog(before: TripLog | undefined, after: TripLog | undefined): Change {
  const recordsOf = (log: TripLog | undefined) => log && { trips: [log.trip], expenses: log.expenses };
  return { remove: recordsOf(before), put: recordsOf(after) };
}

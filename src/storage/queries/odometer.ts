import { shiftDay, type Day } from '@/domain/calendar';
import { LIMITS } from '@/domain/limits';
import { latestReading, readingsOf, type Reading } from '@/domain/odometer';

import type { Snapshot } from '../snapshot';
import type { Tally } from '../tally';
import { vehicleHistory } from './vehicle-history';

// Further back than this, the one reading that the index keeps for each page will do.
const DAYS_READ_IN_FULL = 31;

/** The latest reading among the vehicle's trips and expenses. */
export async function latestOdometer(
  records: Snapshot,
  vehicleId: string,
  upTo: Day = LIMITS.lastDay,
): Promise<Reading | undefined> {
  let best: Reading | undefined;
  const mayBeLater = (tally: Tally) => !best || tally.lastDay >= best.day;
  for await (const { pages } of records.walkPages({ vehicleId, where: mayBeLater })) {
    const readings = [best, ...pages.map(({ reading }) => reading)];
    best = latestReading(readings.flatMap((reading) => (reading && reading.day <= upTo ? [reading] : [])));
  }
  return best;
}

/** The readings that one typed for a day is held against. */
export async function readingsBefore(
  records: Snapshot,
  vehicleId: string,
  day: Day,
  exceptId?: string,
): Promise<Reading[]> {
  const from = shiftDay(day, -DAYS_READ_IN_FULL);
  const older = await latestOdometer(records, vehicleId, from);
  const history = await vehicleHistory(records, vehicleId, { from, to: day });
  return [...readingsOf(history, exceptId), ...(older ? [older] : [])];
}

import { daysBetween, type Day } from './calendar';
import type { Ledger, Trip } from './records';
import { compareText } from './text';
import { compareTrips, latestTrip } from './trip-figures';

const MAX_KM_PER_DAY = 2000;
// After a week the truck has likely moved, and a stale start would spoil cost per km.
const PREFILL_DAYS = 7;

export interface Reading {
  day: Day;
  km: number;
}

export interface OdometerDoubt {
  kind: 'below' | 'tooFar';
  earlier: Reading;
}

/** Every reading in a vehicle's records, except those of the record being edited. */
export function readingsOf({ trips, expenses }: Ledger, exceptId?: string): Reading[] {
  const reading = (id: string, day: Day | undefined, km: number | undefined) =>
    id === exceptId || day === undefined || km === undefined ? [] : [{ day, km }];
  return [
    ...trips.flatMap((trip) => reading(trip.id, trip.startDate, trip.startOdometer)),
    ...trips.flatMap((trip) => reading(trip.id, trip.endDate, trip.endOdometer)),
    ...expenses.flatMap((expense) => reading(expense.id, expense.date, expense.odometer)),
  ];
}

export function latestReading(readings: readonly Reading[]): Reading | undefined {
  return readings.reduce<Reading | undefined>(
    (best, next) => (!best || (compareText(next.day, best.day) || next.km - best.km) > 0 ? next : best),
    undefined,
  );
}

export function doubtAbout(reading: Reading, others: readonly Reading[]): OdometerDoubt | undefined {
  const earlier = latestReading(others.filter(({ day }) => day < reading.day));
  if (earlier && reading.km < earlier.km) return { kind: 'below', earlier };
  // Readings of one day have no order, so they can only show that a number is too far off.
  const from = earlier ?? latestReading(others.filter(({ day }) => day === reading.day));
  if (!from) return undefined;
  const reach = Math.max(1, daysBetween(from.day, reading.day)) * MAX_KM_PER_DAY;
  return reading.km - from.km > reach ? { kind: 'tooFar', earlier: from } : undefined;
}

export function startOdometerAfter(lastTrip: Trip | undefined, startDate: Day): number | undefined {
  if (lastTrip?.status !== 'finished' || !lastTrip.endDate) return undefined;
  const daysSince = daysBetween(lastTrip.endDate, startDate);
  return daysSince >= 0 && daysSince <= PREFILL_DAYS ? lastTrip.endOdometer : undefined;
}

export function tripBefore(trip: Trip, trips: readonly Trip[]): Trip | undefined {
  return latestTrip(trips.filter((other) => compareTrips(other, trip) < 0));
}

export interface EmptyRun {
  km: number;
  /** Where the trip before ended: the start odometer that counts the run in this trip. */
  from: number;
}

export function emptyRun(before: Trip | undefined, startOdometer: number | undefined): EmptyRun | undefined {
  const from = before?.endOdometer;
  if (from === undefined || startOdometer === undefined || startOdometer <= from) return undefined;
  return { km: startOdometer - from, from };
}

import { earliest, latest, type Day, type DayRange } from '@/domain/calendar';
import { sumOf } from '@/domain/collections';
import { LIMITS } from '@/domain/limits';
import type { Cents } from '@/domain/money';
import type { Ledger } from '@/domain/records';
import { amountToReceive } from '@/domain/trip-figures';

/** What an index knows of a page or a year: enough to tell whether a question needs to open it. */
export interface Tally {
  trips: number;
  expenses: number;
  withoutTrip: number;
  photos: number;
  open: number;
  toReceive: Cents;
  /** The days its records touch, which can reach outside its month. */
  firstDay: Day;
  lastDay: Day;
}

export function tallyOf({ trips, expenses }: Ledger): Tally {
  const days = [
    ...trips.flatMap((trip) => [trip.startDate, trip.endDate ?? trip.startDate]),
    ...expenses.map((expense) => expense.date),
  ];
  return {
    trips: trips.length,
    expenses: expenses.length,
    withoutTrip: expenses.filter((expense) => !expense.tripId).length,
    photos: expenses.filter((expense) => expense.photoPath).length,
    open: trips.filter((trip) => trip.status === 'open').length,
    toReceive: sumOf(trips, amountToReceive),
    firstDay: earliest(LIMITS.lastDay, days),
    lastDay: latest(LIMITS.firstDay, days),
  };
}

export function mergeTallies(entries: readonly { tally: Tally }[]): Tally {
  const tallies = entries.map(({ tally }) => tally);
  return {
    trips: sumOf(tallies, (tally) => tally.trips),
    expenses: sumOf(tallies, (tally) => tally.expenses),
    withoutTrip: sumOf(tallies, (tally) => tally.withoutTrip),
    photos: sumOf(tallies, (tally) => tally.photos),
    open: sumOf(tallies, (tally) => tally.open),
    toReceive: sumOf(tallies, (tally) => tally.toReceive),
    firstDay: earliest(
      LIMITS.lastDay,
      tallies.map((tally) => tally.firstDay),
    ),
    lastDay: latest(
      LIMITS.firstDay,
      tallies.map((tally) => tally.lastDay),
    ),
  };
}

/** An open trip runs on past the last day that was recorded for it. */
export function touches(tally: Tally, { from, to }: DayRange): boolean {
  return tally.firstDay <= to && (tally.lastDay >= from || tally.open > 0);
}

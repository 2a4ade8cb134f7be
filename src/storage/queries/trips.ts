import type { Month } from '@/domain/calendar';
import { uniqueBy } from '@/domain/collections';
import { tripLogs } from '@/domain/ledger';
import type { Cents } from '@/domain/money';
import type { RecordRef, Trip, TripLog } from '@/domain/records';
import { foldText } from '@/domain/text';
import { amountToReceive, compareTrips, type TripSummary } from '@/domain/trip-figures';
import { tripMatcher, type TripFilter } from '@/domain/trip-filter';

import type { PageFilter, Snapshot } from '../snapshot';
import { mergeTallies } from '../tally';

export interface TripBatch {
  /** Newest first. */
  trips: TripSummary[];
  /** The last month read, when earlier ones may hold more. */
  stoppedAt?: Month;
}

interface BatchBounds {
  /** Reading stops at the end of the month in which this many were found. */
  atLeast?: number;
  before?: Month;
}

async function collectTrips(
  records: Snapshot,
  pages: PageFilter,
  matches: (trip: Trip) => boolean,
  { atLeast = Infinity, before }: BatchBounds = {},
): Promise<TripBatch> {
  const trips: TripSummary[] = [];
  for await (const { month } of records.walkPages(pages)) {
    if (before && month >= before) continue;
    const summaries = await records.summaries(month, pages.vehicleId);
    const found = summaries.flatMap((summary) => summary.trips).filter(({ trip }) => matches(trip));
    trips.push(...found.sort((a, b) => compareTrips(b.trip, a.trip)));
    if (trips.length >= atLeast) return { trips, stoppedAt: month };
  }
  return { trips };
}

export function findTrips(records: Snapshot, filter: TripFilter, bounds?: BatchBounds): Promise<TripBatch> {
  const { vehicleId, period, status } = filter;
  const pages: PageFilter = {
    vehicleId,
    period,
    where: (tally) => tally[status === 'open' ? 'open' : 'trips'] > 0,
  };
  return collectTrips(records, pages, tripMatcher(filter), bounds);
}

export async function openTrips(records: Snapshot, vehicleId?: string): Promise<Trip[]> {
  return (await findTrips(records, { vehicleId, status: 'open' })).trips.map(({ trip }) => trip);
}

/** The latest trip that was not cancelled. */
export async function lastTrip(records: Snapshot, vehicleId?: string): Promise<Trip | undefined> {
  const { trips } = await collectTrips(records, { vehicleId }, (trip) => trip.status !== 'cancelled', {
    atLeast: 1,
  });
  return trips[0]?.trip;
}

/** Oldest first. */
export async function tripsToReceive(records: Snapshot, vehicleId?: string): Promise<Trip[]> {
  const pages: PageFilter = { vehicleId, where: (tally) => tally.toReceive > 0 };
  const { trips } = await collectTrips(records, pages, (trip) => amountToReceive(trip) > 0);
  return trips.map(({ trip }) => trip).reverse();
}

export async function totalToReceive(records: Snapshot, vehicleId?: string): Promise<Cents> {
  if (!vehicleId) return records.tally.toReceive;
  return mergeTallies(await records.pageEntries({ vehicleId, where: (tally) => tally.toReceive > 0 }))
    .toReceive;
}

export async function findTripLog(records: Snapshot, ref: RecordRef): Promise<TripLog | undefined> {
  return tripLogs(await records.page(ref)).find(({ trip }) => trip.id === ref.id);
}

/** For changes, which cannot go on without their trip. */
export async function requireTripLog(records: Snapshot, ref: RecordRef): Promise<TripLog> {
  const log = await findTripLog(records, ref);
  if (!log) throw new Error(`Trip ${ref.id} is no longer in ${ref.month}`);
  return log;
}

/** Every client or driver ever typed, the most recent first. */
export async function knownNames(records: Snapshot, kind: 'clients' | 'drivers'): Promise<string[]> {
  const names = new Set<string>();
  for (const year of records.years) {
    const { months } = await records.yearIndex(year);
    for (const month of Object.keys(months).sort().reverse())
      months[month]?.[kind].forEach((name) => names.add(name));
  }
  return uniqueBy([...names], foldText);
}

/** Newest first. */
export async function monthsWithTrips(records: Snapshot): Promise<Month[]> {
  const months = [];
  for await (const { month } of records.walkPages({ where: (tally) => tally.trips > 0 })) months.push(month);
  return months;
}

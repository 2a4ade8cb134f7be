import { sumDecimals, sumOf } from './collections';
import type { LedgerSummary } from './ledger';
import { percentOf, ratio } from './money';
import { mergeSpending, totalSpending, type Spending } from './spending';
import { countedTrips, tripDistance, type TripSummary } from './trip-figures';

export type Totals = ReturnType<typeof totalsOfTrips>;

/** The finished trips of known distance, which alone can give a figure per km. */
export function measuredTrips(trips: readonly TripSummary[]) {
  const measured = trips.filter(({ trip }) => trip.status === 'finished' && tripDistance(trip));
  return {
    count: measured.length,
    km: sumDecimals(measured, ({ trip }) => tripDistance(trip)?.km ?? 0),
    spending: mergeSpending(measured.map((summary) => summary.spending)),
  };
}

/** The figures of any group of trips. Home, Reports, comparisons and PDFs all come here. */
export function totalsOfTrips(trips: readonly TripSummary[], withoutTrip: Spending = {}) {
  const counted = countedTrips(trips);
  const measured = measuredTrips(counted);
  const spending = mergeSpending([withoutTrip, ...counted.map((summary) => summary.spending)]);
  const revenue = sumOf(counted, ({ trip }) => trip.freightAmount);
  const expenses = totalSpending(spending);
  const expensesWithoutTrip = totalSpending(withoutTrip);
  return {
    trips: counted.length,
    openTrips: counted.filter(({ trip }) => trip.status === 'open').length,
    revenue,
    expenses,
    expensesWithoutTrip,
    spending,
    profit: revenue - expenses,
    margin: percentOf(revenue - expenses, revenue),
    km: measured.km || undefined,
    costPerKm: ratio(totalSpending(measured.spending) + expensesWithoutTrip, measured.km),
    /** Trips that `km` and `costPerKm` leave out. */
    unmeasuredTrips: counted.length - measured.count,
  };
}

export function totalsOf(summaries: readonly LedgerSummary[]): Totals {
  return totalsOfTrips(
    summaries.flatMap((summary) => summary.trips),
    mergeSpending(summaries.map((summary) => summary.withoutTrip)),
  );
}

export function isEmpty(totals: Totals): boolean {
  return totals.trips === 0 && Object.keys(totals.spending).length === 0;
}

import { isWithin, type DayRange } from './calendar';
import { groupBy } from './collections';
import type { Cents } from './money';
import type { Expense, Ledger, TripLog } from './records';
import { spendingOf, type Spending } from './spending';
import { summarizeTrip, type TripSummary } from './trip-figures';

/** A ledger without its single expenses. */
export interface LedgerSummary {
  trips: TripSummary[];
  withoutTrip: Spending;
  /** What expenses without a trip paid toward each listed truck cost, by its id. */
  costPayments: Record<string, Cents>;
}

export function tripLogs({ trips, expenses }: Ledger): TripLog[] {
  const byTrip = groupBy(expenses, (expense) => expense.tripId);
  return trips.map((trip) => ({ trip, expenses: byTrip.get(trip.id) ?? [] }));
}

export function expensesWithoutTrip(ledger: Ledger): Expense[] {
  return ledger.expenses.filter((expense) => !expense.tripId);
}

export function summarizeLedger(ledger: Ledger): LedgerSummary {
  const withoutTrip = expensesWithoutTrip(ledger);
  const costPayments = new Map<string, Cents>();
  for (const { paysCostId, amount } of withoutTrip) {
    if (paysCostId) costPayments.set(paysCostId, (costPayments.get(paysCostId) ?? 0) + amount);
  }
  return {
    trips: tripLogs(ledger).map(summarizeTrip),
    withoutTrip: spendingOf(withoutTrip),
    costPayments: Object.fromEntries(costPayments),
  };
}

export function mergeLedgers(ledgers: readonly Ledger[]): Ledger {
  return {
    trips: ledgers.flatMap((ledger) => ledger.trips),
    expenses: ledgers.flatMap((ledger) => ledger.expenses),
  };
}

/** A cancelled trip leaves every figure, and takes its expenses with it. */
export function withoutCancelled({ trips, expenses }: Ledger): Ledger {
  const cancelled = new Set(trips.filter((trip) => trip.status === 'cancelled').map((trip) => trip.id));
  return {
    trips: trips.filter((trip) => !cancelled.has(trip.id)),
    expenses: expenses.filter(({ tripId }) => !tripId || !cancelled.has(tripId)),
  };
}

/** The month rule over any days: trips that start in them, and expenses without a trip dated in them. */
export function ledgerWithin(ledger: Ledger, range: DayRange): Ledger {
  const trips = ledger.trips.filter((trip) => isWithin(trip.startDate, range));
  const tripIds = new Set(trips.map((trip) => trip.id));
  const expenses = ledger.expenses.filter(({ tripId, date }) =>
    tripId ? tripIds.has(tripId) : isWithin(date, range),
  );
  return { trips, expenses };
}

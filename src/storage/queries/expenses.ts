import { expensesWithoutTrip } from '@/domain/ledger';
import type { Expense, RecordRef, Trip } from '@/domain/records';
import { compareExpenses } from '@/domain/spending';

import type { Snapshot } from '../snapshot';

export async function requireExpense(
  records: Snapshot,
  ref: RecordRef,
): Promise<{ expense: Expense; trip?: Trip }> {
  const { trips, expenses } = await records.page(ref);
  const expense = expenses.find(({ id }) => id === ref.id);
  if (!expense) throw new Error(`Expense ${ref.id} is no longer in ${ref.month}`);
  return { expense, trip: trips.find(({ id }) => id === expense.tripId) };
}

/** A vehicle's latest expenses without a trip, newest first. */
export async function latestVehicleExpenses(records: Snapshot, vehicleId: string, count: number) {
  const expenses: Expense[] = [];
  for await (const { month } of records.walkPages({ vehicleId, where: (tally) => tally.withoutTrip > 0 })) {
    const page = await records.page({ month, vehicleId });
    expenses.push(...expensesWithoutTrip(page).sort(compareExpenses).reverse());
    if (expenses.length > count) break;
  }
  return { expenses: expenses.slice(0, count), hasMore: expenses.length > count };
}

import { sumOf } from './collections';
import type { Cents } from './money';
import { CATEGORIES, type Expense } from './records';
import { compareText } from './text';

export const SPENDING_KINDS = [...CATEGORIES, 'commission'] as const;
export type SpendingKind = (typeof SPENDING_KINDS)[number];

/** Money by category. A kind with nothing recorded is absent. */
export type Spending = Partial<Record<SpendingKind, Cents>>;

export function spendingOf(expenses: readonly Expense[]): Spending {
  const spending: Spending = {};
  for (const { category, amount } of expenses) spending[category] = (spending[category] ?? 0) + amount;
  return spending;
}

export function mergeSpending(parts: readonly Spending[]): Spending {
  const merged: Spending = {};
  for (const part of parts) {
    for (const kind of SPENDING_KINDS) {
      const amount = part[kind];
      if (amount !== undefined) merged[kind] = (merged[kind] ?? 0) + amount;
    }
  }
  return merged;
}

export function totalSpending(spending: Spending): Cents {
  return sumOf(SPENDING_KINDS, (kind) => spending[kind] ?? 0);
}

export function rankSpending(spending: Spending): { kind: SpendingKind; amount: Cents }[] {
  return SPENDING_KINDS.flatMap((kind) => {
    const amount = spending[kind];
    return amount === undefined ? [] : [{ kind, amount }];
  }).sort((a, b) => b.amount - a.amount);
}

/** By date, then odometer, with no odometer first. */
export function compareByRoad(a: Expense, b: Expense): number {
  return compareText(a.date, b.date) || (a.odometer ?? -1) - (b.odometer ?? -1);
}

/** The order of lists: oldest first. */
export function compareExpenses(a: Expense, b: Expense): number {
  return compareByRoad(a, b) || compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);
}

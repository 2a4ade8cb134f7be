import { sumOf } from '@/domain/collections';
import { percentOf } from '@/domain/money';
import type { Expense } from '@/domain/records';
import { compareExpenses, rankSpending, totalSpending, type Spending } from '@/domain/spending';
import type { Totals } from '@/domain/totals';
import { expenseDetails } from '@/features/expenses/expense-details';
import type { Locale } from '@/i18n/locale';

import type { Content } from './html';
import { signed, table, tiles } from './parts';

type Result = Pick<Totals, 'revenue' | 'expenses' | 'profit' | 'margin' | 'costPerKm'>;

export function resultTiles(
  result: Result,
  labels: { profit: string; distance: string },
  { t, format }: Locale,
): Content {
  return [
    tiles([
      [t('figure.revenue'), format.money(result.revenue)],
      [t('figure.expenses'), format.money(result.expenses)],
      [labels.profit, signed(result.profit, format.money(result.profit))],
    ]),
    tiles([
      [t('figure.km'), labels.distance],
      [t('figure.costPerKm'), format.money(result.costPerKm)],
      [t('figure.margin'), format.percent(result.margin)],
    ]),
  ];
}

export function categoryTable(spending: Spending, { t, format }: Locale): Content {
  const total = totalSpending(spending);
  return table(t('pdf.byCategory'), rankSpending(spending), [
    {
      head: t('expense.category'),
      kind: 'text',
      cell: ({ kind }) => t(`category.${kind}`),
      total: t('pdf.total'),
    },
    { head: '%', cell: ({ amount }) => format.percent(percentOf(amount, total)) },
    { head: t('expense.amount'), cell: ({ amount }) => format.money(amount), total: format.money(total) },
  ]);
}

export function expenseTable(
  title: string,
  expenses: readonly Expense[],
  locale: Locale,
  plateOf?: (vehicleId: string) => string | undefined,
): Content {
  const { t, format } = locale;
  return table(title, [...expenses].sort(compareExpenses), [
    { head: t('common.date'), kind: 'code', cell: ({ date }) => format.day(date), total: t('pdf.total') },
    plateOf !== undefined && {
      head: t('vehicle.plate'),
      kind: 'code',
      cell: ({ vehicleId }) => plateOf(vehicleId),
    },
    { head: t('expense.category'), kind: 'code', cell: ({ category }) => t(`category.${category}`) },
    { head: t('pdf.details'), kind: 'text', cell: (expense) => expenseDetails(expense, locale) },
    {
      head: t('expense.amount'),
      cell: ({ amount }) => format.money(amount),
      total: format.money(sumOf(expenses, ({ amount }) => amount)),
    },
  ]);
}

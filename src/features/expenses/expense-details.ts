import type { Expense } from '@/domain/records';
import { dotted } from '@/i18n/format';
import type { Locale } from '@/i18n/locale';

/** What there is to say of an expense besides its category, date and amount. */
export function expenseDetails(expense: Expense, { t, format }: Locale): string {
  const { litres, pricePerLitre, fullTank, odometer, note } = expense;
  return dotted(
    litres !== undefined && format.litres(litres),
    pricePerLitre !== undefined && `${format.rate(pricePerLitre)}/L`,
    fullTank === false && t('expense.partial'),
    odometer !== undefined && format.km(odometer),
    note,
  );
}

export function photoUri(base64: string): string {
  return `data:image/jpeg;base64,${base64}`;
}

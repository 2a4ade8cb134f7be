import { deriveFillValue } from '@/domain/fuel-fill';
import type { FuelValue } from '@/domain/records';

import type { ExpenseForm } from './expense-rules';

/** After an edit to amount, litres or price, fills in the third. What the user typed is never overwritten. */
export function followFill(form: ExpenseForm, edited?: FuelValue): void {
  const { derived } = form.valuesNow();
  const outdated = derived && derived !== edited ? derived : undefined;
  const next = deriveFillValue(form.valuesNow(outdated && { [outdated]: '' }));
  // An input that was just emptied is about to be retyped.
  const isFree = next && next.name !== edited && (next.name === outdated || !form.typed[next.name]);
  form.set({
    ...(outdated && { [outdated]: undefined }),
    ...(isFree ? { [next.name]: next.value, derived: next.name } : { derived: undefined }),
  });
}

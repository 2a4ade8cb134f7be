import type { Typed } from '@/components/form/use-typed-form';
import type { ExpenseTarget } from '@/navigation/routes';
import type { KeyValue } from '@/services/key-value';

const DRAFT_KEY = 'expense-draft';

/** A half-typed expense, kept while the camera is open, since Android may kill the app meanwhile. */
interface ExpenseDraft {
  target: ExpenseTarget;
  typed: Typed;
}

export function keepDraft(storage: KeyValue, draft: ExpenseDraft): Promise<void> {
  return storage.setItem(DRAFT_KEY, JSON.stringify(draft));
}

export function dropDraft(storage: KeyValue): Promise<void> {
  return storage.removeItem(DRAFT_KEY);
}

/** Gives a draft only once, so that one which cannot be opened does not come back at every start. */
export async function takeDraft(storage: KeyValue): Promise<ExpenseDraft | undefined> {
  const text = await storage.getItem(DRAFT_KEY);
  if (!text) return undefined;
  await dropDraft(storage);
  return JSON.parse(text) as ExpenseDraft;
}

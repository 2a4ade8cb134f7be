import { monthOf } from '@/domain/calendar';
import { deleteExpense, saveExpense, type ExpenseInput } from '@/domain/changes/expense-changes';
import type { RecordRef } from '@/domain/records';
import type { ExpenseTarget } from '@/navigation/routes';
import { useRuntime } from '@/providers/runtime';
import { useStamp } from '@/providers/use-stamp';
import { requireExpense } from '@/storage/queries/expenses';
import { requireTripLog } from '@/storage/queries/trips';

import type { NewPhoto } from './use-receipt';

export function useExpenseChanges({ vehicleId, ...target }: ExpenseTarget) {
  const { store } = useRuntime();
  const stamp = useStamp(target.expense?.id);

  async function save(input: ExpenseInput, photo: NewPhoto | undefined): Promise<RecordRef> {
    await store.commit(async (records) => {
      const trip = target.trip && (await requireTripLog(records, target.trip)).trip;
      const before = target.expense && (await requireExpense(records, target.expense)).expense;
      const change = saveExpense(
        { ...input, photoPath: photo?.name ?? input.photoPath },
        { vehicleId, trip },
        before,
        stamp(),
      );
      return { ...change, photos: photo && { [photo.name]: photo.base64 } };
    });
    return { id: stamp().id, vehicleId, month: target.trip?.month ?? monthOf(input.date) };
  }

  const remove = (stored: RecordRef) =>
    store.commit(async (records) => {
      const { expense, trip } = await requireExpense(records, stored);
      return deleteExpense(expense, trip);
    });

  return { save, remove };
}

import { currentDay } from '@/domain/calendar';
import { timeCostsOf, type TimeCost } from '@/domain/truck-costs';
import type { ExpenseTarget } from '@/navigation/routes';
import { useRecordsOnce } from '@/providers/use-records';
import { requireExpense } from '@/storage/queries/expenses';
import { requireTripLog } from '@/storage/queries/trips';

import type { ExpenseValues } from '../expense-rules';

export interface ExpenseOpening {
  initial: Partial<ExpenseValues>;
  storedPhoto: string | undefined;
  /** The listed truck costs that this expense could be paying. */
  payable: TimeCost[];
}

export function useExpenseOpening(target: ExpenseTarget) {
  return useRecordsOnce<ExpenseOpening>(async (records) => {
    const trip = target.trip && (await requireTripLog(records, target.trip)).trip;
    const expense = target.expense && (await requireExpense(records, target.expense)).expense;
    const payable = trip ? [] : timeCostsOf(records.vehicle(target.vehicleId)?.costs ?? []);
    return {
      payable,
      storedPhoto: expense?.photoPath && (await records.photo(expense.photoPath)),
      initial: {
        category: target.tile ?? (trip ? 'fuel' : 'maintenance'),
        // A receipt copied into a finished trip and dated today would put its odometer out of order.
        date: (trip?.status === 'finished' && trip.endDate) || currentDay(),
        ...expense,
        fullTank: expense?.fullTank ?? true,
        paysCostId: payable.find(({ id }) => id === expense?.paysCostId)?.id,
      },
    };
  });
}

import type { Expense, Trip } from '../records';
import type { Change, Stamp } from './change';

export type ExpenseInput = Omit<Expense, 'id' | 'tripId' | 'vehicleId' | 'createdAt'>;

/** Whose expense it is: a trip's, or the vehicle's own. */
export interface ExpenseOwner {
  vehicleId: string;
  trip?: Trip;
}

const NOT_A_FILL = { litres: undefined, pricePerLitre: undefined, derived: undefined, fullTank: undefined };

/** Adds an expense, or edits `before`. */
export function saveExpense(
  input: ExpenseInput,
  { vehicleId, trip }: ExpenseOwner,
  before: Expense | undefined,
  stamp: Stamp,
): Change {
  const expense: Expense = {
    ...input,
    ...(input.category !== 'fuel' && NOT_A_FILL),
    id: before?.id ?? stamp.id,
    tripId: trip?.id,
    vehicleId,
    paysCostId: trip ? undefined : input.paysCostId,
    createdAt: before?.createdAt ?? stamp.now,
  };
  const trips = trip ? [trip] : [];
  return { remove: before && { trips, expenses: [before] }, put: { trips, expenses: [expense] } };
}

export function deleteExpense(expense: Expense, trip: Trip | undefined): Change {
  const trips = trip ? [trip] : [];
  return { remove: { trips, expenses: [expense] }, put: { trips } };
}

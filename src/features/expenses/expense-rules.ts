import { day, flag, money, number, option, required, text } from '@/components/form/rules';
import type { TypedForm, Values } from '@/components/form/use-typed-form';
import { LIMITS } from '@/domain/limits';
import type { Category, FuelValue } from '@/domain/records';

export const EXPENSE_RULES = {
  category: required(option<Category>()),
  amount: required(money),
  litres: number('litres'),
  pricePerLitre: number('pricePerLitre'),
  derived: option<FuelValue>(),
  fullTank: flag,
  odometer: number('odometer'),
  date: day,
  note: text(LIMITS.noteLength),
  paysCostId: option(),
  photoPath: option(),
};

export type ExpenseForm = TypedForm<typeof EXPENSE_RULES>;
export type ExpenseValues = Values<typeof EXPENSE_RULES>;

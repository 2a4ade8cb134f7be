import { ExpenseSheet } from '@/features/expenses/components/ExpenseSheet';
import { useExpenseOpening } from '@/features/expenses/hooks/use-expense-opening';
import type { ScreenProps } from '@/navigation/routes';

export function ExpenseScreen({ route }: ScreenProps<'Expense'>) {
  const opening = useExpenseOpening(route.params);
  return opening && <ExpenseSheet {...opening} target={route.params} />;
}

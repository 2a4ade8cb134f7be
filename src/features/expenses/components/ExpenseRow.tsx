import { Icon } from '@/components/ui/Icon';
import { Inline, Spread, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { expenseRef, tripRef, type Expense, type Trip } from '@/domain/records';
import { dotted } from '@/i18n/format';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation } from '@/navigation/routes';

import { expenseDetails } from '../expense-details';

/** In a trip it stands under its category, so only an expense without one names it. */
export function ExpenseRow({ expense, trip }: { expense: Expense; trip?: Trip }) {
  const locale = useLocale();
  const { t, format } = locale;
  const navigation = useAppNavigation();
  const target = {
    vehicleId: expense.vehicleId,
    trip: trip && tripRef(trip),
    expense: expenseRef(expense, trip),
  };
  const details = dotted(
    !trip && t(`category.${expense.category}`),
    expenseDetails(expense, locale),
    expense.photoPath && t('receipt.attached'),
  );
  return (
    <Touchable onPress={() => navigation.navigate('Expense', target)} testID="row.expense">
      <Inline gap="tiny">
        <Stack gap="tiny" grow>
          <Spread>
            <Text>{format.day(expense.date)}</Text>
            <Text>{format.money(expense.amount)}</Text>
          </Spread>
          {details ? <Text variant="hint">{details}</Text> : null}
        </Stack>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Inline>
    </Touchable>
  );
}

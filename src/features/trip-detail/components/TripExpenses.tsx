import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { tripRef } from '@/domain/records';
import { compareExpenses, rankSpending, type SpendingKind } from '@/domain/spending';
import { ExpenseRow } from '@/features/expenses/components/ExpenseRow';
import { SpendingBars } from '@/features/expenses/components/SpendingBars';
import { commissionTerms } from '@/features/trips/trip-labels';
import { dotted } from '@/i18n/format';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation } from '@/navigation/routes';

import type { TripDetail } from '../hooks/use-trip-detail';

export function TripExpenses({ trip, expenses, spending }: TripDetail) {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useAppNavigation();

  const entriesOf = (kind: SpendingKind) =>
    kind === 'commission' ? (
      <Text variant="hint">{dotted(trip.driverName, commissionTerms(trip, locale))}</Text>
    ) : (
      expenses
        .filter(({ category }) => category === kind)
        .sort(compareExpenses)
        .map((expense) => <ExpenseRow key={expense.id} expense={expense} trip={trip} />)
    );

  return (
    <Card title={t('figure.expenses')}>
      {rankSpending(spending).length === 0 && <Text variant="hint">{t('trip.noExpenses')}</Text>}
      <SpendingBars spending={spending} renderBelow={entriesOf} />
      {trip.status !== 'cancelled' && (
        <Button
          icon="camera-outline"
          label={t('receipt.add')}
          onPress={() =>
            navigation.navigate('Expense', {
              vehicleId: trip.vehicleId,
              trip: tripRef(trip),
              startWithCamera: true,
            })
          }
          testID="action.addReceipt"
        />
      )}
    </Card>
  );
}

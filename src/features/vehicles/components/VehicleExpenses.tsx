import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { ExpenseRow } from '@/features/expenses/components/ExpenseRow';
import { useLocale } from '@/i18n/locale';
import { useRecords } from '@/providers/use-records';
import { latestVehicleExpenses } from '@/storage/queries/expenses';

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_TAP = 20;

export function VehicleExpenses({ vehicleId }: { vehicleId: string }) {
  const { t } = useLocale();
  const [count, setCount] = useState(SHOWN_AT_FIRST);
  const latest = useRecords(['vehicle-expenses', vehicleId, count], (records) =>
    latestVehicleExpenses(records, vehicleId, count),
  );
  return (
    <Card title={t('expense.withoutTrip')}>
      {latest?.expenses.length === 0 && <Text variant="hint">{t('vehicle.noExpenses')}</Text>}
      {latest?.expenses.map((expense) => (
        <ExpenseRow key={expense.id} expense={expense} />
      ))}
      {latest?.hasMore && (
        <Button
          variant="quiet"
          label={t('common.showEarlier')}
          onPress={() => setCount(count + SHOWN_PER_TAP)}
          testID="action.showEarlier"
        />
      )}
    </Card>
  );
}

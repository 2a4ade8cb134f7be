import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Layout';
import { tripRef, type Trip } from '@/domain/records';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation } from '@/navigation/routes';

export function TripFooter({ trip }: { trip: Trip }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const isOpen = trip.status === 'open';
  const route = { trip: tripRef(trip) };
  return (
    <Grid>
      <Button
        variant={isOpen ? 'outlined' : 'primary'}
        icon="add"
        label={t(isOpen ? 'expense.label' : 'expense.add')}
        onPress={() => navigation.navigate('Expense', { ...route, vehicleId: trip.vehicleId })}
        testID="action.addExpense"
      />
      {isOpen && (
        <Button
          variant="primary"
          label={t('tripMode.title')}
          onPress={() => navigation.navigate('TripMode', route)}
          testID="action.tripMode"
        />
      )}
    </Grid>
  );
}

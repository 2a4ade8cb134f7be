import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ProfitBars } from '@/features/fleet/components/ProfitBars';
import { TruckCosts } from '@/features/vehicles/components/TruckCosts';
import { DeleteVehicleButton, VehicleActions } from '@/features/vehicles/components/VehicleActions';
import { VehicleExpenses } from '@/features/vehicles/components/VehicleExpenses';
import { VehicleSummary } from '@/features/vehicles/components/VehicleSummary';
import { useVehiclePage } from '@/features/vehicles/hooks/use-vehicle-page';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/navigation/routes';

export function VehicleDetailScreen({ route, navigation }: ScreenProps<'VehicleDetail'>) {
  const { t, format } = useLocale();
  const { vehicleId } = route.params;
  const page = useVehiclePage(vehicleId);
  if (!page) return <Screen title={t('vehicle.label')} />;
  return (
    <Screen
      title={page.vehicle.plate}
      aside={
        <>
          <ProfitBars
            title={t('vehicle.profitByMonth')}
            bars={page.months.map(({ month, profit }) => ({ label: format.period(month), profit })).reverse()}
          />
          <DeleteVehicleButton vehicle={page.vehicle} />
        </>
      }
      footer={
        <Button
          variant="primary"
          icon="add"
          label={t('vehicle.addExpense')}
          onPress={() => navigation.navigate('Expense', { vehicleId })}
          testID="action.addExpense"
        />
      }
    >
      <VehicleSummary {...page} />
      <VehicleActions vehicle={page.vehicle} />
      <VehicleExpenses vehicleId={vehicleId} />
      <TruckCosts vehicle={page.vehicle} reservePerKm={page.reservePerKm} />
    </Screen>
  );
}

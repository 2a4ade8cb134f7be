import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { monthOf } from '@/domain/calendar';
import { CompareRow } from '@/features/fleet/components/CompareRow';
import { VehicleList } from '@/features/vehicles/components/VehicleList';
import { useVehicles } from '@/features/vehicles/hooks/use-vehicles';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/navigation/routes';
import { useToday } from '@/providers/today';

export function VehiclesScreen({ navigation }: ScreenProps<'Vehicles'>) {
  const { t } = useLocale();
  const vehicles = useVehicles();
  const month = monthOf(useToday());
  return (
    <Screen
      title={t('vehicle.title')}
      footer={
        <Button
          variant="primary"
          icon="add"
          label={t('vehicle.new')}
          onPress={() => navigation.navigate('VehicleForm', {})}
          testID="action.addVehicle"
        />
      }
    >
      {vehicles && vehicles.length > 0 && <CompareRow month={month} />}
      {vehicles && <VehicleList vehicles={vehicles} />}
    </Screen>
  );
}

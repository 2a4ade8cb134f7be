import { VehicleForm } from '@/features/vehicles/components/VehicleForm';
import type { ScreenProps } from '@/navigation/routes';
import { useRecordsOnce } from '@/providers/use-records';

export function VehicleFormScreen({ route, navigation }: ScreenProps<'VehicleForm'>) {
  const { vehicleId, thenTrip } = route.params;
  const opening = useRecordsOnce((records) => ({ vehicle: records.vehicle(vehicleId) }));
  const goOn = (savedId: string) =>
    thenTrip
      ? navigation.replace('TripForm', { prefill: { ...thenTrip, vehicleId: savedId } })
      : navigation.goBack();
  return opening && <VehicleForm vehicle={opening.vehicle} onSaved={goOn} />;
}

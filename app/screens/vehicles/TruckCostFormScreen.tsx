import { TruckCostForm } from '@/features/vehicles/components/TruckCostForm';
import type { ScreenProps } from '@/navigation/routes';
import { useRecordsOnce } from '@/providers/use-records';

export function TruckCostFormScreen({ route }: ScreenProps<'TruckCostForm'>) {
  const { vehicleId, costId, reservePerKm } = route.params;
  const opening = useRecordsOnce((records) => ({
    cost: records.vehicle(vehicleId)?.costs.find(({ id }) => id === costId),
  }));
  return opening && <TruckCostForm vehicleId={vehicleId} cost={opening.cost} reservePerKm={reservePerKm} />;
}

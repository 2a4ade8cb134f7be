import type { TripInput } from '@/domain/changes/trip-changes';
import { useVehicles } from '@/features/vehicles/hooks/use-vehicles';
import { useAppNavigation } from '@/navigation/routes';

/** Opens the form of a new trip, by way of the vehicle form when there is no truck to make it with. */
export function useStartTrip() {
  const navigation = useAppNavigation();
  const needsVehicle = useVehicles()?.every(({ archived }) => archived);
  return (prefill: Partial<TripInput>) =>
    needsVehicle
      ? navigation.navigate('VehicleForm', { thenTrip: prefill })
      : navigation.navigate('TripForm', { prefill });
}

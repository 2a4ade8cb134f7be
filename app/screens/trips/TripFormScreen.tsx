import type { RecordRef } from '@/domain/records';
import { TripForm } from '@/features/trip-form/components/TripForm';
import { useTripOpening } from '@/features/trip-form/hooks/use-trip-opening';
import type { ScreenProps } from '@/navigation/routes';

export function TripFormScreen({ route, navigation }: ScreenProps<'TripForm'>) {
  const opening = useTripOpening(route.params);
  const stored = route.params.trip;

  function showTrip(trip: RecordRef) {
    // A new trip leaves the calculator or the offer that led to it behind.
    if (!stored) navigation.popToTop();
    navigation.navigate('TripDetail', { trip }, { pop: true });
  }

  return opening && <TripForm opening={opening} stored={stored} onSaved={showTrip} />;
}

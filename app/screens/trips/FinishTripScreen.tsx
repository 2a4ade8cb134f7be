import { FinishSheet } from '@/features/trip-form/components/FinishSheet';
import type { ScreenProps } from '@/navigation/routes';
import { useRecordsOnce } from '@/providers/use-records';
import { requireTripLog } from '@/storage/queries/trips';

export function FinishTripScreen({ route, navigation }: ScreenProps<'FinishTrip'>) {
  const { trip } = route.params;
  const log = useRecordsOnce((records) => requireTripLog(records, trip));

  function showResult() {
    // Trip mode ends with its trip.
    if (navigation.getState().routes.at(-2)?.name === 'TripMode') navigation.pop(2);
    else navigation.goBack();
    navigation.navigate('TripDetail', { trip });
  }

  return log && <FinishSheet trip={log.trip} onFinished={showResult} />;
}

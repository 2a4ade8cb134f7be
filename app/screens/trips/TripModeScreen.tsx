import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useTripDetail } from '@/features/trip-detail/hooks/use-trip-detail';
import { CategoryTiles } from '@/features/trip-mode/components/CategoryTiles';
import { RunningTotal } from '@/features/trip-mode/components/RunningTotal';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/navigation/routes';

export function TripModeScreen({ route, navigation }: ScreenProps<'TripMode'>) {
  const { t } = useLocale();
  const { trip } = route.params;
  const detail = useTripDetail(trip);
  return (
    <Screen
      fixed
      title={t('tripMode.title')}
      footer={
        <Button
          icon="flag-outline"
          label={t('trip.finish')}
          onPress={() => navigation.navigate('FinishTrip', { trip })}
          testID="action.finishTrip"
        />
      }
    >
      {detail && (
        <>
          <RunningTotal {...detail} onPress={() => navigation.popTo('TripDetail', { trip })} />
          <CategoryTiles
            onChoose={(tile) => navigation.navigate('Expense', { vehicleId: trip.vehicleId, trip, tile })}
          />
        </>
      )}
    </Screen>
  );
}

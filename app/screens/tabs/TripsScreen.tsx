import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TripBrowser } from '@/features/trips/components/TripBrowser';
import { useStartTrip } from '@/features/trips/hooks/use-start-trip';
import { useLocale } from '@/i18n/locale';

export function TripsScreen() {
  const { t } = useLocale();
  const startTrip = useStartTrip();
  return (
    <Screen
      tab
      fixed
      title={t('tab.trips')}
      titleAction={
        <Button icon="add" label={t('trip.new')} onPress={() => startTrip({})} testID="action.newTrip" />
      }
    >
      <TripBrowser />
    </Screen>
  );
}

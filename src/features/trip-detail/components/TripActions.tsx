import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Layout';
import { useSheet } from '@/components/ui/Overlay';
import { useAttempt } from '@/components/ui/Toasts';
import { tripRef, type Trip } from '@/domain/records';
import { OpenTripNotice } from '@/features/trip-form/components/OpenTripNotice';
import { useTripChanges } from '@/features/trips/hooks/use-trip-changes';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation } from '@/navigation/routes';

export function TripActions({ trip }: { trip: Trip }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { update } = useTripChanges();
  const attempt = useAttempt();
  const showSheet = useSheet();
  const route = { trip: tripRef(trip) };

  async function reopen() {
    const refusal = await update(route.trip, { status: 'open' });
    if (refusal?.refused !== 'vehicleHasOpenTrip') return;
    showSheet(t('trip.reopen'), (close) => <OpenTripNotice openTrip={refusal.openTrip} onLeave={close} />);
  }

  return (
    <Grid>
      <Button
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('TripForm', route)}
        testID="action.edit"
      />
      {trip.status === 'open' ? (
        <Button
          icon="flag-outline"
          label={t('trip.finishShort')}
          onPress={() => navigation.navigate('FinishTrip', route)}
          testID="action.finishTrip"
        />
      ) : (
        <Button
          icon="refresh-outline"
          label={t('trip.reopen')}
          onPress={() => attempt(reopen())}
          testID="action.reopenTrip"
        />
      )}
    </Grid>
  );
}

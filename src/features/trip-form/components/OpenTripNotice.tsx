import { Notice } from '@/components/ui/Notice';
import { tripRef, type Trip } from '@/domain/records';
import { routeName } from '@/domain/trip-filter';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation } from '@/navigation/routes';

/** Says why a trip cannot be open, and leads to the one that is. */
export function OpenTripNotice({ openTrip, onLeave }: { openTrip: Trip; onLeave: () => void }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  function showOpenTrip() {
    onLeave();
    navigation.push('TripDetail', { trip: tripRef(openTrip) });
  }
  return (
    <Notice
      kind="error"
      text={t('trip.alreadyOpen', { route: routeName(openTrip) })}
      action={{ label: t('trip.seeOpen'), onPress: showOpenTrip, testID: 'action.seeOpenTrip' }}
      testID="notice.openTrip"
    />
  );
}

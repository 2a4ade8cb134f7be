import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { tripRef } from '@/domain/records';
import { routeName } from '@/domain/trip-filter';
import { dotted } from '@/i18n/format';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation } from '@/navigation/routes';
import { SPACE } from '@/theme/tokens';

import type { HomeTrips } from '../hooks/use-home-trips';

// A whole fleet on the road would push everything else off the screen.
const MOST_SHOWN = 3;

export function OpenTrips({ open, vehicles }: HomeTrips) {
  const { t, format } = useLocale();
  const navigation = useAppNavigation();
  return (
    <>
      {open.slice(0, MOST_SHOWN).map(({ trip }) => (
        <Card key={trip.id} look="open" style={styles.card} testID="card.openTrip">
          <Row
            title={routeName(trip)}
            hint={dotted(
              t('home.openSince', { day: format.shortDay(trip.startDate) }),
              vehicles.find(({ id }) => id === trip.vehicleId)?.plate,
            )}
            onPress={() => navigation.navigate('TripDetail', { trip: tripRef(trip) })}
            testID="action.openTrip"
          />
          <Button
            variant={open.length === 1 ? 'primary' : 'outlined'}
            main={open.length === 1}
            icon="navigate"
            label={t('tripMode.resume')}
            onPress={() => navigation.navigate('TripMode', { trip: tripRef(trip) })}
            testID="action.tripMode"
          />
        </Card>
      ))}
      {open.length > MOST_SHOWN && (
        <Button
          variant="quiet"
          label={t('home.allOpen', { trips: open.length })}
          onPress={() =>
            navigation.navigate('TripGroup', { title: t('home.openTrips'), filter: { status: 'open' } })
          }
          testID="action.allOpenTrips"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.small, padding: SPACE.medium } });

import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Figures';
import { Divider, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { placeName } from '@/domain/trip-filter';
import { tripFacts } from '@/features/trips/trip-labels';
import { dotted } from '@/i18n/format';
import { useLocale } from '@/i18n/locale';
import { themedStyles } from '@/theme/theme';
import { RADIUS, SPACE } from '@/theme/tokens';

import type { TripDetail } from '../hooks/use-trip-detail';

export function RouteCard({ trip, vehicle }: TripDetail) {
  const styles = useStyles();
  const locale = useLocale();
  const { t, format } = locale;
  const arrival = trip.status === 'finished' && trip.endDate && format.day(trip.endDate);
  return (
    <Card title={t('trip.details')}>
      <View style={styles.route}>
        <View style={styles.rail}>
          <View style={[styles.dot, styles.start]} />
          <View style={styles.line} />
          <View style={styles.dot} />
        </View>
        <Stack grow>
          <View>
            <Text variant="hint">{dotted(t('trip.origin'), format.day(trip.startDate))}</Text>
            <Text variant="strong">{placeName(trip.origin, trip.originState)}</Text>
          </View>
          <View>
            <Text variant="hint">{dotted(t('trip.destination'), arrival)}</Text>
            <Text variant="strong">{placeName(trip.destination, trip.destinationState)}</Text>
          </View>
        </Stack>
      </View>
      <Divider />
      <Facts facts={tripFacts(trip, vehicle, locale)} />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  route: { flexDirection: 'row', gap: SPACE.medium },
  rail: { alignItems: 'center', gap: SPACE.tiny, paddingVertical: SPACE.medium },
  dot: { width: 12, height: 12, borderRadius: RADIUS.round, backgroundColor: colors.action },
  start: { backgroundColor: colors.gain },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
}));

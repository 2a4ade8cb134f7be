import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider, Inline, Spread, Stack } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { tripRef, type RecordRef, type Vehicle } from '@/domain/records';
import { amountToReceive, tripProfit, type TripSummary } from '@/domain/trip-figures';
import { routeName } from '@/domain/trip-filter';
import { dotted } from '@/i18n/format';
import { useLocale } from '@/i18n/locale';
import { profitTone } from '@/theme/theme';
import { SPACE } from '@/theme/tokens';

import { profitLabel } from '../trip-labels';
import { StatusPill } from './StatusPill';

interface TripCardProps {
  summary: TripSummary;
  /** The plate shows only when there are several. */
  vehicles: readonly Vehicle[];
  onOpen: (trip: RecordRef) => void;
}

export function TripCard({ summary, vehicles, onOpen }: TripCardProps) {
  const { t, format } = useLocale();
  const { trip } = summary;
  const profit = tripProfit(summary);
  const plate = vehicles.length > 1 && vehicles.find(({ id }) => id === trip.vehicleId)?.plate;
  return (
    <Card onPress={() => onOpen(tripRef(trip))} style={styles.card} testID="row.trip">
      <Stack gap="tiny">
        <Text variant="strong">{routeName(trip)}</Text>
        <Inline>
          <Stack grow>
            <Text variant="hint">{dotted(format.day(trip.startDate), plate, trip.clientName)}</Text>
          </Stack>
          {trip.status !== 'finished' && <StatusPill status={trip.status} />}
          {amountToReceive(trip) > 0 && <Pill tone="warning" label={t('receivables.title')} />}
        </Inline>
      </Stack>
      <Divider />
      <Spread>
        <Text variant="hint">{`${t('trip.freight')} ${format.money(trip.freightAmount)}`}</Text>
        {trip.status !== 'cancelled' && (
          <Text variant="strong" tone={profitTone(profit)} testID="figure.tripProfit">
            {`${profitLabel(profit, { t })} ${format.money(Math.abs(profit))}`}
          </Text>
        )}
      </Spread>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.small, padding: SPACE.medium } });

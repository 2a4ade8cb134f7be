import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { HeroFigure, Line } from '@/components/ui/Figures';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { TripDetail } from '@/features/trip-detail/hooks/use-trip-detail';
import { StatusPill } from '@/features/trips/components/StatusPill';
import { useLocale } from '@/i18n/locale';
import { profitTone } from '@/theme/theme';
import { SPACE } from '@/theme/tokens';

export function RunningTotal({ trip, figures, onPress }: TripDetail & { onPress: () => void }) {
  const { t, format } = useLocale();
  return (
    <Card look="open" onPress={onPress} style={styles.card} testID="action.tripDetail">
      <Inline>
        <StatusPill status={trip.status} />
        <Text variant="label" numberOfLines={1} style={styles.destination}>{`→ ${trip.destination}`}</Text>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Inline>
      <HeroFigure
        label={t(figures.profit < 0 ? 'tripMode.loss' : 'tripMode.profit')}
        value={format.money(figures.profit)}
        tone={profitTone(figures.profit)}
        testID="figure.profit"
      />
      <Line
        total
        label={t('figure.expenses')}
        value={format.money(figures.expenses)}
        testID="figure.expenses"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.tiny, paddingVertical: SPACE.medium },
  destination: { flex: 1 },
});

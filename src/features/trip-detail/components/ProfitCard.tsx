import { Card } from '@/components/ui/Card';
import { HeroFigure } from '@/components/ui/Figures';
import { Spread, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Cents } from '@/domain/money';
import { routeName } from '@/domain/trip-filter';
import { StatusPill } from '@/features/trips/components/StatusPill';
import { distanceLabel, tripDates } from '@/features/trips/trip-labels';
import { dotted } from '@/i18n/format';
import { useLocale, type Locale } from '@/i18n/locale';
import { profitTone } from '@/theme/theme';

import type { ExplainedFigures } from '../explain-figures';
import { ExplainedGrid, useExplanation } from './ExplainedGrid';
import type { TripDetail } from '../hooks/use-trip-detail';

interface ProfitCardProps {
  detail: TripDetail;
  explained: ExplainedFigures;
  usualCostPerKm: Cents | undefined;
}

function againstUsual({ trip, figures }: TripDetail, usual: Cents | undefined, { t, format }: Locale) {
  if (figures.costPerKm === undefined || usual === undefined) return undefined;
  const gap = figures.costPerKm - usual;
  // An open trip has not had all its expenses, so being cheaper so far says nothing.
  const verdict = gap > 0 ? 'above' : trip.status === 'open' ? 'soFar' : gap < 0 ? 'below' : 'same';
  return t(`trip.usual.${verdict}`, { gap: format.money(Math.abs(gap)), usual: format.money(usual) });
}

export function ProfitCard({ detail, explained, usualCostPerKm }: ProfitCardProps) {
  const locale = useLocale();
  const explain = useExplanation();
  const { trip, figures } = detail;
  const comparison = againstUsual(detail, usualCostPerKm, locale);
  return (
    <Card look="hero">
      <Stack gap="tiny">
        <Text variant="strong">{routeName(trip)}</Text>
        <Spread>
          <Text variant="hint">
            {dotted(tripDates(trip, locale), figures.distance && distanceLabel(trip, locale))}
          </Text>
          <StatusPill status={trip.status} />
        </Spread>
      </Stack>
      <Touchable onPress={() => explain(explained.profit)}>
        <HeroFigure
          label={explained.profit.label}
          value={explained.profit.value}
          tone={trip.status === 'cancelled' ? 'muted' : profitTone(figures.profit)}
          testID="figure.profit"
        />
      </Touchable>
      <ExplainedGrid explained={explained} names={['margin', 'costPerKm', 'revenue', 'expenses']} />
      {comparison && (
        <Text variant="hint" testID="figure.usualCostPerKm">
          {comparison}
        </Text>
      )}
    </Card>
  );
}

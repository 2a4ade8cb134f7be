import { Bar } from '@/components/ui/Bar';
import { Card } from '@/components/ui/Card';
import { Figure, Line } from '@/components/ui/Figures';
import { Icon } from '@/components/ui/Icon';
import { Divider, Grid, Inline, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { RatioFigures } from '@/features/reports/components/RatioFigures';
import { profitLabel } from '@/features/trips/trip-labels';
import { useLocale } from '@/i18n/locale';
import type { VehicleRow } from '@/storage/queries/comparison';
import { profitTone } from '@/theme/theme';

import type { ComparedRow } from '../hooks/use-comparison';

interface ComparisonCardProps {
  row: ComparedRow;
  title: string;
  /** The largest profit or loss among the rows. */
  largest: number;
  showsCommission: boolean;
  onPress: () => void;
}

export function ComparisonCard({ row, title, largest, showsCommission, onPress }: ComparisonCardProps) {
  const { t, format } = useLocale();
  const { totals } = row;
  return (
    <Card onPress={onPress} testID="row.comparison">
      <Inline>
        <Stack gap="tiny" grow>
          <Text variant="heading">{title}</Text>
          <Text variant="hint">{t('trips.count', { count: totals.trips })}</Text>
        </Stack>
        <Icon name="chevron-forward" size={20} tone="muted" />
      </Inline>
      <Line
        total
        label={profitLabel(totals.profit, { t })}
        value={format.money(totals.profit)}
        tone={profitTone(totals.profit)}
        testID="figure.profit"
      />
      <Bar value={totals.profit} largest={largest} />
      <RatioFigures of={totals} />
      <Grid>
        <Figure label={t('figure.revenue')} value={format.money(totals.revenue)} testID="figure.revenue" />
        <Figure label={t('figure.expenses')} value={format.money(totals.expenses)} testID="figure.expenses" />
        <Figure label={t('figure.km')} value={format.km(totals.km)} testID="figure.km" />
        {'vehicle' in row && (
          <Figure
            label={t('figure.kmPerLitre')}
            value={format.kmPerLitre(row.kmPerLitre)}
            testID="figure.kmPerLitre"
          />
        )}
        {showsCommission && (
          <Figure
            label={t('category.commission')}
            value={format.money(totals.spending.commission ?? 0)}
            testID="figure.commission"
          />
        )}
      </Grid>
      {totals.unmeasuredTrips > 0 && (
        <Text variant="hint">{t('month.unmeasured', { count: totals.unmeasuredTrips })}</Text>
      )}
      {'vehicle' in row && <TruckCostLines {...row} />}
    </Card>
  );
}

function TruckCostLines({ estimate, mountedTires }: VehicleRow) {
  const { t, format } = useLocale();
  const perKm =
    mountedTires.costPerKm === undefined
      ? undefined
      : t('compare.mountedTires', { rate: format.fineRate(mountedTires.costPerKm) });
  return (
    <>
      <Divider />
      <Line
        label={t('compare.tireSpending')}
        value={format.money(-estimate.tireSpending)}
        hint={perKm}
        testID="figure.tireSpending"
      />
      {estimate.timeCosts > 0 && (
        <Line label={t('estimate.timeCosts')} value={format.money(-estimate.timeCosts)} />
      )}
      {estimate.payments > 0 && (
        <Line label={t('compare.payments')} value={`+${format.money(estimate.payments)}`} />
      )}
      <Line
        total
        label={t('estimate.title')}
        hint={t('estimate.label')}
        value={format.money(estimate.result)}
        tone={profitTone(estimate.result)}
        testID="figure.estimate"
      />
    </>
  );
}

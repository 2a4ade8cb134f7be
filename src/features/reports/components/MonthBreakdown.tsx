import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Figure } from '@/components/ui/Figures';
import { Grid } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { percentOf } from '@/domain/money';
import { isEmpty, type Totals } from '@/domain/totals';
import { SpendingBars } from '@/features/expenses/components/SpendingBars';
import { useLocale } from '@/i18n/locale';

import { RatioFigures } from './RatioFigures';

export function MonthBreakdown({ totals }: { totals: Totals }) {
  const { t, format } = useLocale();
  if (isEmpty(totals))
    return (
      <EmptyState icon="bar-chart-outline" title={t('reports.emptyTitle')} text={t('reports.emptyText')} />
    );
  return (
    <>
      <Card>
        <RatioFigures of={totals} />
        <Grid>
          <Figure label={t('tab.trips')} value={format.digits(totals.trips)} testID="figure.trips" />
          <Figure label={t('figure.km')} value={format.km(totals.km)} testID="figure.km" />
        </Grid>
        {totals.unmeasuredTrips > 0 && (
          <Text variant="hint">{t('month.unmeasured', { count: totals.unmeasuredTrips })}</Text>
        )}
      </Card>
      {totals.expenses > 0 && (
        <Card title={t('reports.spending')}>
          <SpendingBars
            spending={totals.spending}
            renderBelow={(_kind, amount) => (
              <Text variant="hint">
                {t('reports.share', { percent: format.percent(percentOf(amount, totals.expenses)) })}
              </Text>
            )}
          />
          {totals.expensesWithoutTrip > 0 && (
            <Text variant="hint">
              {t('reports.withoutTrip', { amount: format.money(totals.expensesWithoutTrip) })}
            </Text>
          )}
        </Card>
      )}
    </>
  );
}

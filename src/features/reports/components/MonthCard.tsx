import { Card } from '@/components/ui/Card';
import { Figure, HeroFigure } from '@/components/ui/Figures';
import { Icon } from '@/components/ui/Icon';
import { Divider, Grid, Inline, Stack } from '@/components/ui/Layout';
import { PeriodSwitcher } from '@/components/ui/PeriodSwitcher';
import { Text } from '@/components/ui/Text';
import type { Month } from '@/domain/calendar';
import { useLocale } from '@/i18n/locale';
import type { MonthFigures } from '@/storage/queries/month';
import { profitTone } from '@/theme/theme';

import { monthProfitLabel } from '../month-labels';

interface MonthCardProps {
  figures: MonthFigures;
  /** The chosen month. For a moment after a switch, the figures are still the last one's. */
  month: Month;
  onMonth: (month: Month) => void;
}

export function MonthCard({ figures: { totals, change, tireSpending }, month, onMonth }: MonthCardProps) {
  const { t, format } = useLocale();
  return (
    <Card look="hero" testID="card.month">
      <PeriodSwitcher month={month} onChange={onMonth} />
      <Stack gap="tiny">
        <HeroFigure
          label={monthProfitLabel(totals, { t })}
          value={format.money(totals.profit)}
          tone={profitTone(totals.profit)}
          testID="figure.profit"
        />
        {change && (
          <Inline gap="tiny">
            <Icon
              name={change.profit < 0 ? 'trending-down' : 'trending-up'}
              size={18}
              tone={profitTone(change.profit)}
            />
            <Text variant="hint" testID="figure.change">
              {t(change.profit > 0 ? 'month.more' : change.profit < 0 ? 'month.less' : 'month.same', {
                amount: format.money(Math.abs(change.profit)),
                month: format.monthName(change.since),
              })}
            </Text>
          </Inline>
        )}
      </Stack>
      <Divider />
      <Grid>
        <Figure label={t('figure.revenue')} value={format.money(totals.revenue)} testID="figure.revenue" />
        <Figure label={t('figure.expenses')} value={format.money(totals.expenses)} testID="figure.expenses" />
      </Grid>
      {tireSpending > 0 && (
        <Text variant="hint" testID="figure.tireSpending">
          {t('month.tires', { amount: format.money(tireSpending) })}
        </Text>
      )}
    </Card>
  );
}

import { Bar } from '@/components/ui/Bar';
import { Card } from '@/components/ui/Card';
import { Spread, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/locale';
import { profitTone } from '@/theme/theme';

import type { VehiclePage } from '../hooks/use-vehicle-page';

export function ProfitByMonth({ months }: Pick<VehiclePage, 'months'>) {
  const { t, format } = useLocale();
  const largest = Math.max(...months.map(({ profit }) => Math.abs(profit)));
  if (largest === 0) return null;
  return (
    <Card title={t('vehicle.profitByMonth')}>
      {[...months].reverse().map(({ month, profit }) => (
        <Stack key={month} gap="tiny" testID="row.month">
          <Spread>
            <Text variant="hint">{format.period(month)}</Text>
            <Text variant="label" tone={profitTone(profit)}>
              {format.money(profit)}
            </Text>
          </Spread>
          <Bar value={profit} largest={largest} />
        </Stack>
      ))}
    </Card>
  );
}

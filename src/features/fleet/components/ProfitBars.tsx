import { Bar } from '@/components/ui/Bar';
import { Card } from '@/components/ui/Card';
import { Spread, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Cents } from '@/domain/money';
import { useLocale } from '@/i18n/locale';
import { profitTone } from '@/theme/theme';

interface ProfitBarsProps {
  title: string;
  bars: { label: string; profit: Cents }[];
}

export function ProfitBars({ title, bars }: ProfitBarsProps) {
  const { format } = useLocale();
  const largest = Math.max(...bars.map(({ profit }) => Math.abs(profit)));
  if (largest === 0) return null;
  return (
    <Card title={title}>
      {bars.map(({ label, profit }) => (
        <Stack key={label} gap="tiny" testID="row.profit">
          <Spread>
            <Text variant="hint" tone="text">
              {label}
            </Text>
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

import type { ReactNode } from 'react';

import { Bar } from '@/components/ui/Bar';
import { Icon } from '@/components/ui/Icon';
import { Inline, Spread, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { rankSpending, totalSpending, type Spending, type SpendingKind } from '@/domain/spending';
import { useLocale } from '@/i18n/locale';

import { CATEGORY_ICONS } from '../category-icons';

interface SpendingBarsProps {
  spending: Spending;
  renderBelow: (kind: SpendingKind, amount: number) => ReactNode;
}

/** Categories from the dearest down, each with its share of the total. */
export function SpendingBars({ spending, renderBelow }: SpendingBarsProps) {
  const { t, format } = useLocale();
  const total = totalSpending(spending);
  return rankSpending(spending).map(({ kind, amount }) => (
    <Stack key={kind} gap="small" testID={`spending.${kind}`}>
      <Spread>
        <Inline>
          <Icon name={CATEGORY_ICONS[kind]} size={20} />
          <Text variant="strong">{t(`category.${kind}`)}</Text>
        </Inline>
        <Text variant="strong" testID={`figure.${kind}`}>
          {format.money(amount)}
        </Text>
      </Spread>
      <Bar value={amount} largest={total} />
      {renderBelow(kind, amount)}
    </Stack>
  ));
}

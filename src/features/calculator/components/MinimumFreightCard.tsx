import { Card } from '@/components/ui/Card';
import { HeroFigure, Line } from '@/components/ui/Figures';
import { Divider, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { FreightRateTable, MinimumFreight } from '@/domain/minimum-freight';
import { useLocale } from '@/i18n/locale';

interface MinimumFreightCardProps {
  /** Undefined until a distance is typed. The lines stay, so that the inputs under them do not move. */
  result: MinimumFreight | undefined;
  distanceKm: number | undefined;
  returnEmpty: boolean;
}

export function MinimumFreightCard({ result, distanceKm, returnEmpty }: MinimumFreightCardProps) {
  const { t, format } = useLocale();
  return (
    <Card look="hero">
      <HeroFigure
        label={t('calculator.total')}
        value={format.money(result?.total)}
        testID="figure.minimumFreight"
      />
      <Divider />
      <Stack gap="small">
        <Line
          label={
            result ? `${format.km(distanceKm)} × ${format.fineRate(result.perKm)}` : t('calculator.haul')
          }
          value={format.money(result?.haul)}
        />
        <Line label={t('calculator.loadUnload')} value={format.money(result?.loadUnload)} />
        {returnEmpty && (
          <Line label={t('calculator.returnEmpty')} value={format.money(result?.emptyReturn)} />
        )}
      </Stack>
    </Card>
  );
}

export function TableSource({ table }: { table: FreightRateTable }) {
  const { t, format } = useLocale();
  return (
    <Text variant="hint" testID="figure.table">
      {`${t('calculator.source', { act: table.legalAct, day: format.day(table.effectiveDate) })}. ${t('calculator.scope')}`}
    </Text>
  );
}

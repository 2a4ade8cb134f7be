import { Figure } from '@/components/ui/Figures';
import { Grid } from '@/components/ui/Layout';
import type { Totals } from '@/domain/totals';
import { useLocale } from '@/i18n/locale';

export function RatioFigures({ of }: { of: Pick<Totals, 'margin' | 'costPerKm'> }) {
  const { t, format } = useLocale();
  return (
    <Grid>
      <Figure label={t('figure.margin')} value={format.percent(of.margin)} testID="figure.margin" />
      <Figure label={t('figure.costPerKm')} value={format.money(of.costPerKm)} testID="figure.costPerKm" />
    </Grid>
  );
}

import { Card } from '@/components/ui/Card';
import { Figure, HeroFigure } from '@/components/ui/Figures';
import { Grid, Spread } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { RatioFigures } from '@/features/reports/components/RatioFigures';
import { dotted } from '@/i18n/format';
import { useLocale } from '@/i18n/locale';
import { profitTone } from '@/theme/theme';

import type { VehiclePage } from '../hooks/use-vehicle-page';

export function VehicleSummary({ vehicle, totals, consumption, odometer }: VehiclePage) {
  const { t, format } = useLocale();
  return (
    <Card look="hero">
      <Spread>
        <Text variant="strong">
          {dotted(vehicle.nickname, t('vehicle.axleCount', { axles: vehicle.axles }))}
        </Text>
        {vehicle.archived && <Pill label={t('vehicle.archived')} />}
      </Spread>
      <HeroFigure
        label={t('vehicle.yearProfit')}
        value={format.money(totals.profit)}
        tone={profitTone(totals.profit)}
        testID="figure.profit"
      />
      <RatioFigures of={totals} />
      <Grid>
        <Figure
          label={t('figure.kmPerLitre')}
          value={format.kmPerLitre(consumption.kmPerLitre)}
          testID="figure.kmPerLitre"
        />
        <Figure label={t('odometer.label')} value={format.km(odometer?.km)} testID="figure.odometer" />
      </Grid>
      <Text variant="hint">
        {consumption.intervals > 0
          ? t('vehicle.consumption', {
              price: format.rate(consumption.pricePerLitre),
              perKm: format.money(consumption.costPerKm),
            })
          : t('explain.needsFills')}
      </Text>
    </Card>
  );
}

import { Button } from '@/components/ui/Button';
import { Line } from '@/components/ui/Figures';
import { Fold } from '@/components/ui/Fold';
import { Divider, Spread } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { TripEstimate } from '@/domain/trip-insights';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation } from '@/navigation/routes';
import { profitTone } from '@/theme/theme';

interface EstimateCardProps {
  /** Undefined while it is being worked out. */
  estimate: TripEstimate | undefined;
  days: number;
  vehicleId: string;
}

export function EstimateCard({ estimate, days, vehicleId }: EstimateCardProps) {
  const { t, format } = useLocale();
  const navigation = useAppNavigation();
  const { profit, km, fuel, time, perKm, result } = estimate ?? {};
  const tone = profitTone(result ?? 0);
  const missing = [
    !km && t('explain.needsDistance'),
    km && !fuel && t('estimate.needsFills'),
    !time && t('estimate.needsTimeCosts'),
    km && !perKm && t('estimate.needsPerKm'),
  ];

  const summary = (
    <>
      <Text variant="strong">{t('estimate.title')}</Text>
      <Spread>
        <Text variant="hint">{t('estimate.label')}</Text>
        <Text variant="heading" tone={tone} testID="figure.estimate">
          {format.money(result)}
        </Text>
      </Spread>
    </>
  );
  return (
    <Fold summary={summary} testID="action.estimate">
      {result !== undefined && (
        <>
          <Line label={t('estimate.recorded')} value={format.money(profit)} />
          {fuel && <Line label={t('estimate.fuelBought')} value={`+${format.money(fuel.bought)}`} />}
          {fuel && (
            <Line
              label={t('estimate.fuelBurnt')}
              value={format.money(-fuel.burnt)}
              hint={t('estimate.fuelBurntHint', { km: format.km(km), rate: format.money(fuel.costPerKm) })}
              testID="figure.fuelBurnt"
            />
          )}
          {time !== undefined && (
            <Line
              label={t('estimate.timeCosts')}
              value={format.money(-time)}
              hint={t('trip.days', { count: days })}
              testID="figure.timeCosts"
            />
          )}
          {perKm && (
            <Line
              label={t('estimate.perKmCosts')}
              value={format.money(-perKm.amount)}
              hint={`${format.km(km)} × ${format.rate(perKm.rate)}`}
              testID="figure.perKmCosts"
            />
          )}
          <Divider />
          <Line total label={t('estimate.left')} value={format.money(result)} tone={tone} />
        </>
      )}
      {missing.map((advice) =>
        advice ? (
          <Text key={advice} variant="hint">
            {advice}
          </Text>
        ) : null,
      )}
      <Text variant="hint">{t('estimate.about')}</Text>
      <Button
        label={t('cost.title')}
        onPress={() => navigation.navigate('VehicleDetail', { vehicleId })}
        testID="action.truckCosts"
      />
    </Fold>
  );
}

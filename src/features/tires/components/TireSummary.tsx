import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Facts, HeroFigure, Line } from '@/components/ui/Figures';
import { Divider, Grid, Spread } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { Tire, Vehicle } from '@/domain/records';
import { TIRE_ACTIONS } from '@/domain/tires/actions';
import type { TireFigures } from '@/domain/tires/figures';
import { vehicleName } from '@/features/vehicles/vehicle-labels';
import { dotted } from '@/i18n/format';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation } from '@/navigation/routes';

import { positionName } from '../tire-labels';

const TONES = { in_use: 'gain', retreading: 'warning', stock: 'muted', discarded: 'muted' } as const;

export function TireSummary({ tire, km, cost, costPerKm, vehicles }: TireFigures & { vehicles: Vehicle[] }) {
  const locale = useLocale();
  const { t, format } = locale;
  return (
    <Card look="hero">
      <Spread>
        <Text variant="strong">{dotted(tire.brand, tire.size)}</Text>
        <Pill tone={TONES[tire.status]} label={t(`tire.status.${tire.status}`)} testID="figure.status" />
      </Spread>
      <HeroFigure
        label={t('figure.costPerKm')}
        value={format.fineRate(costPerKm)}
        testID="figure.costPerKm"
      />
      <Divider />
      <Line label={t('tire.totalCost')} value={format.money(cost)} testID="figure.totalCost" />
      <Line label={t('figure.km')} value={format.km(km)} testID="figure.km" />
      <Line
        label={t('tire.retreads')}
        value={format.digits(tire.retreadCount)}
        testID="figure.retreadCount"
      />
      <Facts
        facts={[
          [t('vehicle.label'), vehicleName(vehicles.find(({ id }) => id === tire.vehicleId))],
          [t('tire.position'), tire.position && positionName(tire.position, locale)],
        ]}
      />
    </Card>
  );
}

export function TireActions({ tire }: { tire: Tire }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  if (tire.status === 'discarded')
    return (
      <Text variant="hint" centered>
        {t('tire.refused.tireDiscarded')}
      </Text>
    );
  return (
    <Grid>
      {TIRE_ACTIONS[tire.status].map((action) => (
        <Button
          key={action}
          label={t(`tire.action.${action}`)}
          onPress={() => navigation.navigate('TireAction', { tireId: tire.id, action })}
          testID={`action.${action}Tire`}
        />
      ))}
    </Grid>
  );
}

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { dotted } from '@/i18n/format';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation } from '@/navigation/routes';

import type { VehiclePage } from '../hooks/use-vehicle-page';

export function TruckCosts({ vehicle, reservePerKm }: Pick<VehiclePage, 'vehicle' | 'reservePerKm'>) {
  const { t, format } = useLocale();
  const navigation = useAppNavigation();
  const { id: vehicleId, costs } = vehicle;
  const hasReserve = costs.some(({ period, lastMonth }) => period === 'km' && !lastMonth);
  const addReserve = () => navigation.navigate('TruckCostForm', { vehicleId, reservePerKm });
  return (
    <Card title={t('cost.title')}>
      <Text variant="hint">{t('cost.about')}</Text>
      {costs.map((cost) => (
        <Row
          key={cost.id}
          title={cost.label}
          value={cost.period === 'km' ? format.rate(cost.perKm) : format.money(cost.amount)}
          hint={dotted(
            t(`cost.period.${cost.period}`),
            t('cost.since', { month: format.shortMonth(cost.firstMonth) }),
            cost.lastMonth && t('cost.until', { month: format.shortMonth(cost.lastMonth) }),
          )}
          onPress={() => navigation.navigate('TruckCostForm', { vehicleId, costId: cost.id })}
          testID="row.cost"
        />
      ))}
      {reservePerKm !== undefined && (
        <Notice
          kind="info"
          text={t('cost.reserveSuggestion', { rate: format.rate(reservePerKm) })}
          testID="notice.reserve"
          action={
            hasReserve
              ? undefined
              : { label: t('cost.useReserve'), onPress: addReserve, testID: 'action.useReserve' }
          }
        />
      )}
      <Button
        icon="add"
        label={t('cost.add')}
        onPress={() => navigation.navigate('TruckCostForm', { vehicleId })}
        testID="action.addCost"
      />
    </Card>
  );
}

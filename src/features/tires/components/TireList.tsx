import { GroupLabel } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { RowCard } from '@/components/ui/Row';
import { groupTires, type TireFigures } from '@/domain/tires/figures';
import { VehicleFilter } from '@/features/vehicles/components/VehicleFilter';
import { useVehicleChoice } from '@/features/vehicles/hooks/use-vehicles';
import { dotted } from '@/i18n/format';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation } from '@/navigation/routes';

import { useTireOverview } from '../hooks/use-tire-overview';
import { groupTitle, positionName } from '../tire-labels';

export function TireList() {
  const locale = useLocale();
  const { t } = locale;
  const choice = useVehicleChoice();
  const overview = useTireOverview();
  const groups =
    overview &&
    groupTires(
      overview.figures,
      overview.vehicles.filter(({ id }) => !choice.vehicleId || id === choice.vehicleId),
    );
  return (
    <List
      items={groups?.flatMap(({ place, tires }) => [groupTitle(place, locale), ...tires])}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.tire.id)}
      getItemType={(item) => typeof item}
      render={(item) => (typeof item === 'string' ? <GroupLabel>{item}</GroupLabel> : <TireRow {...item} />)}
      header={choice.vehicles.length > 1 && <VehicleFilter {...choice} />}
      empty={<EmptyState icon="disc-outline" title={t('tire.emptyTitle')} text={t('tire.emptyText')} />}
    />
  );
}

function TireRow({ tire, km }: TireFigures) {
  const locale = useLocale();
  const { t, format } = locale;
  const navigation = useAppNavigation();
  const lines = [
    tire.position && positionName(tire.position, locale),
    dotted(t(`tire.status.${tire.status}`), format.km(km)),
  ];
  return (
    <RowCard
      icon="disc-outline"
      title={dotted(tire.fireNumber, tire.brand)}
      hint={lines.filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('TireDetail', { tireId: tire.id })}
      testID="row.tire"
    />
  );
}

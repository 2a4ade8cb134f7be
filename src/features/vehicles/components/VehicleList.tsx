import { GroupLabel } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowCard } from '@/components/ui/Row';
import type { Vehicle } from '@/domain/records';
import { dotted } from '@/i18n/format';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation } from '@/navigation/routes';

export function VehicleList({ vehicles }: { vehicles: Vehicle[] }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  if (vehicles.length === 0)
    return <EmptyState icon="truck" title={t('vehicle.emptyTitle')} text={t('vehicle.emptyText')} />;

  const archived = vehicles.filter((vehicle) => vehicle.archived);
  const row = ({ id, plate, nickname, axles }: Vehicle) => (
    <RowCard
      key={id}
      icon="truck"
      title={plate}
      hint={dotted(nickname, t('vehicle.axleCount', { axles }))}
      onPress={() => navigation.navigate('VehicleDetail', { vehicleId: id })}
      testID="row.vehicle"
    />
  );
  return (
    <>
      {vehicles.filter((vehicle) => !vehicle.archived).map(row)}
      {archived.length > 0 && <GroupLabel>{t('vehicle.archivedGroup')}</GroupLabel>}
      {archived.map(row)}
    </>
  );
}

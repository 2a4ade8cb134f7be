import { Select } from '@/components/ui/Select';
import { useLocale } from '@/i18n/locale';

import type { VehicleChoice } from '../hooks/use-vehicles';
import { vehicleName } from '../vehicle-labels';

/** Shows nothing to a driver with one truck. */
export function VehicleFilter({ vehicles, vehicleId = '', choose }: VehicleChoice) {
  const { t } = useLocale();
  if (vehicles.length < 2) return null;
  const options = [
    { value: '', label: t('vehicle.all'), short: t('vehicle.allShort') },
    ...vehicles.map((vehicle) => ({ value: vehicle.id, label: vehicleName(vehicle), short: vehicle.plate })),
  ];
  return (
    <Select
      filter
      label={t('vehicle.label')}
      value={vehicleId}
      options={options}
      onChange={choose}
      testID="filter.vehicle"
    />
  );
}

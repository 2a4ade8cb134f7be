import { useState } from 'react';

import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Grid } from '@/components/ui/Layout';
import { Select, type Option } from '@/components/ui/Select';
import { Input } from '@/components/ui/Well';
import { LIMITS } from '@/domain/limits';
import { TRIP_STATUSES, type TripStatus } from '@/domain/records';
import type { TripFilter } from '@/domain/trip-filter';
import { VehicleFilter } from '@/features/vehicles/components/VehicleFilter';
import { useVehicleChoice } from '@/features/vehicles/hooks/use-vehicles';
import { useLocale } from '@/i18n/locale';
import { useRecords } from '@/providers/use-records';
import { knownNames, monthsWithTrips } from '@/storage/queries/trips';

import { TripList } from './TripList';

type FilterName = 'month' | 'status' | 'driver';

/** All trips, with search and filters. */
export function TripBrowser() {
  const { t, format } = useLocale();
  const vehicleChoice = useVehicleChoice();
  const [search, setSearch] = useState('');
  const [picked, setPicked] = useState<Partial<Record<FilterName, string>>>({});
  const known = useRecords(['trip-filters'], async (records) => ({
    months: await monthsWithTrips(records),
    drivers: await knownNames(records, 'drivers'),
  }));

  const options: Record<FilterName, Option[]> = {
    month: known?.months.map((value) => ({ value, label: format.shortMonth(value) })) ?? [],
    status: TRIP_STATUSES.map((value) => ({ value, label: t(`status.${value}`) })),
    driver: known?.drivers.map((value) => ({ value, label: value })) ?? [],
  };
  // A search covers all months, and a pick whose last trip is gone no longer filters.
  const chosen = (name: FilterName) =>
    name === 'month' && search.trim()
      ? undefined
      : options[name].find(({ value }) => value === picked[name])?.value;

  const driver = chosen('driver');
  const filter: TripFilter = {
    search: search.trim(),
    period: chosen('month'),
    vehicleId: vehicleChoice.vehicleId,
    status: chosen('status') as TripStatus | undefined,
    group: driver ? { by: 'driver', name: driver } : undefined,
  };

  const chooser = (name: FilterName) => (
    <Select
      filter
      label={t(`trips.filter.${name}`)}
      value={chosen(name) ?? ''}
      options={[
        { value: '', label: t(`trips.any.${name}`), short: t(`trips.filter.${name}`) },
        ...options[name],
      ]}
      onChange={(value) => {
        setPicked({ ...picked, [name]: value });
        if (name === 'month') setSearch('');
      }}
      testID={`filter.${name}`}
    />
  );

  if (known?.months.length === 0) return <TripList filter={{}} />;
  const header = (
    <>
      <Input
        label={t('trips.search')}
        placeholder={t('trips.search')}
        value={search}
        onChangeText={setSearch}
        maxLength={LIMITS.nameLength}
        enterKeyHint="search"
        before={<Icon name="search-outline" size={20} tone="muted" />}
        after={
          search ? (
            <IconButton
              icon="close"
              tone="muted"
              label={t('trips.clearSearch')}
              onPress={() => setSearch('')}
            />
          ) : null
        }
        testID="field.search"
      />
      <Grid>
        {chooser('month')}
        {chooser('status')}
        {vehicleChoice.vehicles.length > 1 && <VehicleFilter {...vehicleChoice} />}
        {options.driver.length > 0 && chooser('driver')}
      </Grid>
    </>
  );
  return <TripList filter={filter} header={header} />;
}

import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import type { RecordRef } from '@/domain/records';
import type { TripFilter } from '@/domain/trip-filter';
import { useVehicles } from '@/features/vehicles/hooks/use-vehicles';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation } from '@/navigation/routes';

import { NoTripsYet } from './NoTripsYet';
import { TripCard } from './TripCard';
import { useTripList } from '../hooks/use-trip-list';

interface TripListProps {
  filter: TripFilter;
  header?: ReactNode;
  /** By default a row opens its trip. */
  onChoose?: (trip: RecordRef) => void;
}

export function TripList({ filter, header, onChoose }: TripListProps) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const vehicles = useVehicles() ?? [];
  const { trips, loadMore } = useTripList(filter);
  const open = onChoose ?? ((trip: RecordRef) => navigation.navigate('TripDetail', { trip }));
  const isFiltered = Object.values(filter).some(Boolean);
  return (
    <List
      items={trips}
      keyExtractor={({ trip }) => trip.id}
      render={(summary) => <TripCard summary={summary} vehicles={vehicles} onOpen={open} />}
      header={header}
      onEndReached={loadMore}
      empty={
        isFiltered ? (
          <EmptyState icon="search-outline" title={t('trips.noMatchTitle')} text={t('trips.noMatchText')} />
        ) : (
          <NoTripsYet />
        )
      }
    />
  );
}

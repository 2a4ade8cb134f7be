import { GroupLabel } from '@/components/ui/Card';
import { TripCard } from '@/features/trips/components/TripCard';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation } from '@/navigation/routes';

import type { HomeTrips } from '../hooks/use-home-trips';

export function LastTrips({ last, vehicles }: HomeTrips) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  return (
    <>
      <GroupLabel>{t('home.lastTrips')}</GroupLabel>
      {last.map((summary) => (
        <TripCard
          key={summary.trip.id}
          summary={summary}
          vehicles={vehicles}
          onOpen={(trip) => navigation.navigate('TripDetail', { trip })}
        />
      ))}
    </>
  );
}

import { RowCard } from '@/components/ui/Row';
import { useStartTrip } from '@/features/trips/hooks/use-start-trip';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation } from '@/navigation/routes';

import type { HomeTrips } from '../hooks/use-home-trips';

export function HomeActions({ vehicles, vehicleId, open, toReceive }: HomeTrips) {
  const { t, format } = useLocale();
  const navigation = useAppNavigation();
  const startTrip = useStartTrip();
  const newTrip = () => startTrip({ vehicleId });
  return (
    <>
      {vehicles.length === 0 ? (
        <RowCard
          main
          icon="truck"
          title={t('home.firstVehicle')}
          hint={t('home.firstVehicleHint')}
          onPress={newTrip}
          testID="action.addVehicle"
        />
      ) : (
        <RowCard
          main={open.length !== 1}
          icon="add"
          title={t('trip.new')}
          hint={t('home.newTripHint')}
          onPress={newTrip}
          testID="action.newTrip"
        />
      )}
      {toReceive > 0 && (
        <RowCard
          icon="wallet-outline"
          title={format.money(toReceive)}
          hint={t('receivables.hint')}
          onPress={() => navigation.navigate('Receivables', { vehicleId })}
          testID="action.toReceive"
        />
      )}
      <RowCard
        icon="analytics-outline"
        title={t('offer.title')}
        hint={t('offer.hint')}
        onPress={() => navigation.navigate('OfferCheck', { vehicleId })}
        testID="action.offerCheck"
      />
    </>
  );
}

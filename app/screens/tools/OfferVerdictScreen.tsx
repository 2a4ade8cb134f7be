import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { weighOffer } from '@/domain/offer';
import { OfferBreakdown, VerdictCard } from '@/features/offer/components/VerdictCard';
import { useStartTrip } from '@/features/trips/hooks/use-start-trip';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/navigation/routes';
import { useToday } from '@/providers/today';
import { useRecordsOnce } from '@/providers/use-records';

export function OfferVerdictScreen({ route, navigation }: ScreenProps<'OfferVerdict'>) {
  const { t } = useLocale();
  const today = useToday();
  const startTrip = useStartTrip();
  const { offer, vehicleId } = route.params;
  const result = useRecordsOnce((records) =>
    weighOffer(offer, records.vehicle(vehicleId)?.costs ?? [], today),
  );
  if (!result) return null;

  const { freightAmount, commissionPercent, commissionBase } = offer;
  const accept = () =>
    startTrip({ vehicleId, freightAmount, plannedKm: result.km, commissionPercent, commissionBase });
  return (
    <Screen
      title={t('offer.title')}
      aside={<OfferBreakdown offer={offer} result={result} />}
      footer={<Button variant="primary" label={t('offer.use')} onPress={accept} testID="action.useInTrip" />}
    >
      <VerdictCard result={result} />
      <Button
        icon="create-outline"
        label={t('offer.change')}
        onPress={navigation.goBack}
        testID="action.edit"
      />
    </Screen>
  );
}

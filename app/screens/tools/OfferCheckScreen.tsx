import { OfferForm } from '@/features/offer/components/OfferForm';
import { useOfferOpening } from '@/features/offer/hooks/use-offer-opening';
import type { ScreenProps } from '@/navigation/routes';

export function OfferCheckScreen({ route }: ScreenProps<'OfferCheck'>) {
  const opening = useOfferOpening(route.params.vehicleId);
  return opening && <OfferForm {...opening} />;
}

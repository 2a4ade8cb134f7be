import { Notice } from '@/components/ui/Notice';
import type { Trip } from '@/domain/records';
import { minimumWarning } from '@/features/trips/trip-labels';
import { useLocale } from '@/i18n/locale';

export function TripNotices({ trip }: { trip: Trip }) {
  const locale = useLocale();
  if (trip.status === 'cancelled') return <Notice kind="info" text={locale.t('trip.cancelledNotice')} />;
  const belowMinimum = minimumWarning(trip.freightAmount, trip.minFreightRef, locale);
  return belowMinimum ? <Notice kind="warning" text={belowMinimum} testID="notice.belowMinimum" /> : null;
}

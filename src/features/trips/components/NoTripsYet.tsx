import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/i18n/locale';

export function NoTripsYet() {
  const { t } = useLocale();
  return <EmptyState icon="trail-sign-outline" title={t('trips.emptyTitle')} text={t('trips.emptyText')} />;
}

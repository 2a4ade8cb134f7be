import { Pill } from '@/components/ui/Pill';
import type { TripStatus } from '@/domain/records';
import { useLocale } from '@/i18n/locale';

export function StatusPill({ status }: { status: TripStatus }) {
  const { t } = useLocale();
  return (
    <Pill tone={status === 'open' ? 'gain' : 'muted'} label={t(`status.${status}`)} testID="figure.status" />
  );
}

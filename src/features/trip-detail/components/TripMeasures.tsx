import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/components/ui/Toasts';
import type { EmptyRun } from '@/domain/odometer';
import type { RecordRef } from '@/domain/records';
import { EmptyRunNotice } from '@/features/trip-form/components/EmptyRunNotice';
import { useTripChanges } from '@/features/trips/hooks/use-trip-changes';
import { useLocale } from '@/i18n/locale';

import type { ExplainedFigures } from '../explain-figures';
import { ExplainedGrid } from './ExplainedGrid';

interface TripMeasuresProps {
  trip: RecordRef;
  explained: ExplainedFigures;
  emptyRun: EmptyRun | undefined;
}

export function TripMeasures({ trip, explained, emptyRun }: TripMeasuresProps) {
  const { t } = useLocale();
  const { update } = useTripChanges();
  const attempt = useAttempt();
  return (
    <Card title={t('trip.measures')}>
      <ExplainedGrid
        explained={explained}
        names={['revenuePerKm', 'profitPerKm', 'profitPerDay', 'kmPerLitre']}
      />
      <Text variant="hint">{t('explain.tap')}</Text>
      <EmptyRunNotice run={emptyRun} onCount={(startOdometer) => attempt(update(trip, { startOdometer }))} />
    </Card>
  );
}

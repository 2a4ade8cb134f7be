import { Card } from '@/components/ui/Card';
import { Line } from '@/components/ui/Figures';
import { Notice } from '@/components/ui/Notice';
import type { Trip } from '@/domain/records';
import { amountToReceive, tripBalance } from '@/domain/trip-figures';
import { MarkReceivedButton } from '@/features/receivables/components/MarkReceivedButton';
import { advanceWarning, balanceLabel } from '@/features/trips/trip-labels';
import { useLocale } from '@/i18n/locale';

export function BalanceCard({ trip }: { trip: Trip }) {
  const locale = useLocale();
  const { t, format } = locale;
  const warning = advanceWarning(trip.freightAmount, trip.advanceAmount, locale);
  return (
    <Card title={t('balance.title')} testID="card.balance">
      <Line label={t('trip.advance')} value={format.money(trip.advanceAmount)} />
      <Line
        total
        label={balanceLabel(trip, locale)}
        value={format.money(Math.abs(tripBalance(trip)))}
        testID="figure.balance"
      />
      {warning && <Notice kind="warning" text={warning} />}
      {amountToReceive(trip) > 0 && <MarkReceivedButton trip={trip} />}
    </Card>
  );
}

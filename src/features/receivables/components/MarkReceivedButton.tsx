import { Button } from '@/components/ui/Button';
import { showToast, useAttempt } from '@/components/ui/Toasts';
import { currentDay } from '@/domain/calendar';
import { tripRef, type Trip } from '@/domain/records';
import { amountToReceive } from '@/domain/trip-figures';
import { useTripChanges } from '@/features/trips/hooks/use-trip-changes';
import { useLocale } from '@/i18n/locale';

/** Marks the balance as received today. Another date is set by editing the trip. */
export function MarkReceivedButton({ trip }: { trip: Trip }) {
  const { t, format } = useLocale();
  const { update } = useTripChanges();
  const attempt = useAttempt();

  async function markReceived() {
    await update(tripRef(trip), { balanceReceivedOn: currentDay() });
    showToast({
      kind: 'done',
      text: t('balance.marked', { amount: format.money(amountToReceive(trip)) }),
      undo: () => update(tripRef(trip), { balanceReceivedOn: undefined }),
    });
  }

  return (
    <Button
      icon="checkmark"
      label={t('balance.mark')}
      onPress={() => attempt(markReceived())}
      testID="action.markReceived"
    />
  );
}

import { Button } from '@/components/ui/Button';
import { DeleteButton, useConfirm } from '@/components/ui/Confirm';
import { sumOf } from '@/domain/collections';
import { tripRef, type TripLog } from '@/domain/records';
import { useTripChanges } from '@/features/trips/hooks/use-trip-changes';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation } from '@/navigation/routes';

export function TripRemoval({ trip, expenses }: TripLog) {
  const { t, format } = useLocale();
  const navigation = useAppNavigation();
  const { cancel, remove } = useTripChanges();
  const confirm = useConfirm();
  const stored = tripRef(trip);

  function askToCancel() {
    const title = t('trip.cancel');
    const plain = { label: title, run: () => cancel(stored, false) };
    if (expenses.length === 0) return confirm({ title, text: t('trip.cancelText'), choices: [plain] });
    confirm({
      title,
      text: t('trip.cancelWithExpenses', { amount: format.money(sumOf(expenses, ({ amount }) => amount)) }),
      choices: [
        {
          label: t('trip.cancelAndKeep'),
          variant: 'outlined',
          testID: 'action.cancelAndKeep',
          run: () => cancel(stored, true),
        },
        { ...plain, label: t('trip.cancelAll') },
      ],
    });
  }

  return (
    <>
      {trip.status === 'open' && (
        <Button variant="danger" label={t('trip.cancel')} onPress={askToCancel} testID="action.cancelTrip" />
      )}
      <DeleteButton
        label={t('trip.delete')}
        text={t('trip.deleteText')}
        onDelete={() => remove(stored).then(navigation.goBack)}
      />
    </>
  );
}

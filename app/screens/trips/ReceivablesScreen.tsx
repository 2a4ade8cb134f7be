import { Screen } from '@/components/ui/Screen';
import { ReceivableList } from '@/features/receivables/components/ReceivableList';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/navigation/routes';

export function ReceivablesScreen({ route }: ScreenProps<'Receivables'>) {
  const { t } = useLocale();
  return (
    <Screen fixed title={t('receivables.title')}>
      <ReceivableList vehicleId={route.params.vehicleId} />
    </Screen>
  );
}

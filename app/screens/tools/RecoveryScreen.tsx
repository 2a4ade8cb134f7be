import { Screen } from '@/components/ui/Screen';
import { RecoveryOffer } from '@/features/recovery/components/RecoveryOffer';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/navigation/routes';

/** For damage met by a save or a backup, whose own screen must stay as it is. */
export function RecoveryScreen({ navigation }: ScreenProps<'Recovery'>) {
  const { t } = useLocale();
  return (
    <Screen title={t('recovery.open')}>
      <RecoveryOffer onRecovered={navigation.goBack} />
    </Screen>
  );
}

import { GroupLabel } from '@/components/ui/Card';
import { RowCard } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { FREIGHT_TABLES } from '@/config/freight-tables';
import { tableInForce } from '@/domain/minimum-freight';
import { Preferences } from '@/features/settings/components/Preferences';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation } from '@/navigation/routes';
import { useRuntime, useSaved } from '@/providers/runtime';
import { useToday } from '@/providers/today';

export function MoreScreen() {
  const { t, format } = useLocale();
  const navigation = useAppNavigation();
  const { settings, services } = useRuntime();
  const { lastBackupAt } = useSaved(settings);
  const table = tableInForce(FREIGHT_TABLES, useToday());
  const yourData = (
    <>
      <GroupLabel>{t('settings.yourData')}</GroupLabel>
      <RowCard
        icon="cloud-outline"
        title={t('backup.title')}
        hint={lastBackupAt ? `${t('backup.last')}: ${format.moment(lastBackupAt)}` : t('backup.hint')}
        onPress={() => navigation.navigate('Backup')}
        testID="action.backup"
      />
      <RowCard
        icon="trash-outline"
        tone="loss"
        title={t('erase.title')}
        onPress={() => navigation.navigate('EraseData')}
        testID="action.deleteAllData"
      />
      <Text variant="hint" centered>{`Rendefrete ${services.device.appVersion}`}</Text>
    </>
  );
  return (
    <Screen tab title={t('tab.more')} aside={yourData}>
      <RowCard
        icon="truck"
        title={t('vehicle.title')}
        hint={t('vehicle.hint')}
        onPress={() => navigation.navigate('Vehicles')}
        testID="action.vehicles"
      />
      <RowCard
        icon="calculator-outline"
        title={t('calculator.title')}
        hint={table?.legalAct}
        onPress={() => navigation.navigate('Calculator')}
        testID="action.calculator"
      />
      <GroupLabel>{t('settings.preferences')}</GroupLabel>
      <Preferences />
    </Screen>
  );
}

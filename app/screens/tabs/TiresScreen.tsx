import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TireList } from '@/features/tires/components/TireList';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation } from '@/navigation/routes';

export function TiresScreen() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  return (
    <Screen
      tab
      fixed
      title={t('tab.tires')}
      titleAction={
        <Button
          icon="add"
          label={t('tire.new')}
          onPress={() => navigation.navigate('TireForm', {})}
          testID="action.addTire"
        />
      }
    >
      <TireList />
    </Screen>
  );
}

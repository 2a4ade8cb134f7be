import { RowCard } from '@/components/ui/Row';
import type { Month } from '@/domain/calendar';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation } from '@/navigation/routes';

export function CompareRow({ month }: { month: Month }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  return (
    <RowCard
      icon="podium-outline"
      title={t('compare.title')}
      hint={t('compare.hint')}
      onPress={() => navigation.navigate('Comparison', { month })}
      testID="action.compare"
    />
  );
}

import { Screen } from '@/components/ui/Screen';
import { Comparison } from '@/features/fleet/components/Comparison';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/navigation/routes';

export function ComparisonScreen({ route }: ScreenProps<'Comparison'>) {
  const { t } = useLocale();
  return (
    <Screen fixed title={t('compare.title')}>
      <Comparison firstShown={route.params.month} />
    </Screen>
  );
}

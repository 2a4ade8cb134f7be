import { Button } from '@/components/ui/Button';
import { DeleteButton } from '@/components/ui/Confirm';
import { Screen } from '@/components/ui/Screen';
import { deleteTire } from '@/domain/changes/tire-changes';
import { TireHistory } from '@/features/tires/components/TireHistory';
import { TireActions, TireSummary } from '@/features/tires/components/TireSummary';
import { useChangeTires } from '@/features/tires/hooks/use-change-tires';
import { useTireOverview } from '@/features/tires/hooks/use-tire-overview';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/navigation/routes';

export function TireDetailScreen({ route, navigation }: ScreenProps<'TireDetail'>) {
  const { t } = useLocale();
  const changeTires = useChangeTires();
  const { tireId } = route.params;
  const overview = useTireOverview();
  const figures = overview?.figures.find(({ tire }) => tire.id === tireId);
  if (!overview || !figures) return <Screen title={t('tab.tires')} />;

  const { tire } = figures;
  const remove = () => changeTires((book) => deleteTire(book, tire)).then(navigation.goBack);
  const aside = (
    <>
      <TireHistory tire={tire} overview={overview} />
      <Button
        icon="create-outline"
        label={t('tire.edit')}
        onPress={() => navigation.navigate('TireForm', { tireId })}
        testID="action.edit"
      />
      <DeleteButton label={t('tire.delete')} text={t('tire.deleteText')} onDelete={remove} />
    </>
  );
  return (
    <Screen title={t('tire.title', { fireNumber: tire.fireNumber })} aside={aside}>
      <TireSummary {...figures} vehicles={overview.vehicles} />
      <TireActions tire={tire} />
    </Screen>
  );
}

import { GroupLabel } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { TripList } from '@/features/trips/components/TripList';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/navigation/routes';

export function TripGroupScreen({ route }: ScreenProps<'TripGroup'>) {
  const { format } = useLocale();
  const { title, filter } = route.params;
  return (
    <Screen fixed title={title}>
      <TripList
        filter={filter}
        header={filter.period && <GroupLabel>{format.period(filter.period)}</GroupLabel>}
      />
    </Screen>
  );
}

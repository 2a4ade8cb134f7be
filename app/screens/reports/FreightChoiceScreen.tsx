import { GroupLabel } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { TripList } from '@/features/trips/components/TripList';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/navigation/routes';

export function FreightChoiceScreen({ route, navigation }: ScreenProps<'FreightChoice'>) {
  const { t, format } = useLocale();
  const { month, vehicleId } = route.params;
  return (
    <Screen fixed title={t('pdf.chooseTrip')}>
      <TripList
        filter={{ period: month, vehicleId }}
        header={<GroupLabel>{format.period(month)}</GroupLabel>}
        onChoose={(trip) => navigation.navigate('Pdf', { kind: 'freight', trip })}
      />
    </Screen>
  );
}

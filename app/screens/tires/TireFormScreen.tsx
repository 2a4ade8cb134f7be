import { TireForm } from '@/features/tires/components/TireForm';
import type { ScreenProps } from '@/navigation/routes';
import { useRecordsOnce } from '@/providers/use-records';

export function TireFormScreen({ route }: ScreenProps<'TireForm'>) {
  const opening = useRecordsOnce(async (records) => ({
    vehicles: records.vehicles,
    tires: (await records.tireBook()).tires,
  }));
  return opening && <TireForm {...opening} tireId={route.params.tireId} />;
}

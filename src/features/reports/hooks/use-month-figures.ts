import type { MonthScope } from '@/navigation/routes';
import { useRecords } from '@/providers/use-records';
import { monthFigures } from '@/storage/queries/month';

export function useMonthFigures({ month, vehicleId }: MonthScope) {
  return useRecords(['month', month, vehicleId], (records) => monthFigures(records, month, vehicleId));
}

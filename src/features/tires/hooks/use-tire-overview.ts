import { useRecords } from '@/providers/use-records';
import { tireOverview } from '@/storage/queries/tires';

export function useTireOverview() {
  return useRecords(['tires'], tireOverview);
}

import { useState } from 'react';

import type { GroupRow, Period } from '@/domain/comparison';
import type { TripGrouping } from '@/domain/trip-filter';
import { useToday } from '@/providers/today';
import { useRecords } from '@/providers/use-records';
import { compareTripGroups, compareVehicles, type VehicleRow } from '@/storage/queries/comparison';

export type Grouping = 'vehicle' | TripGrouping;
export type ComparedRow = GroupRow | VehicleRow;

/** No rows while a period or grouping is still being worked out; `done` then says how far it has come. */
export function useComparison(period: Period, by: Grouping) {
  const today = useToday();
  const question = `${period} ${by}`;
  const [progress, setProgress] = useState({ question, done: 0 });
  const answer = useRecords(['comparison', question, today], async (records) => {
    const onProgress = (done: number) => setProgress({ question, done });
    const rows: ComparedRow[] = await (by === 'vehicle'
      ? compareVehicles(records, period, today, onProgress)
      : compareTripGroups(records, period, by, onProgress));
    return { question, rows };
  });
  return {
    rows: answer?.question === question ? answer.rows : undefined,
    done: progress.question === question ? progress.done : 0,
  };
}

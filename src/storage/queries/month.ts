import { shiftMonth, type Month } from '@/domain/calendar';
import { isEmpty, totalsOf } from '@/domain/totals';

import type { Snapshot } from '../snapshot';
import { monthTireSpending } from './vehicle-history';

export type MonthFigures = Awaited<ReturnType<typeof monthFigures>>;

/** A month's totals beside those of the month before. Home, Reports and the monthly PDF show these. */
export async function monthFigures(records: Snapshot, month: Month, vehicleId?: string) {
  const totalsIn = async (someMonth: Month) => totalsOf(await records.summaries(someMonth, vehicleId));
  const monthBefore = shiftMonth(month, -1);
  const [totals, before, tireSpending] = await Promise.all([
    totalsIn(month),
    totalsIn(monthBefore),
    monthTireSpending(records, month, vehicleId),
  ]);
  const change = isEmpty(before) ? undefined : { since: monthBefore, profit: totals.profit - before.profit };
  return { totals, tireSpending, change };
}

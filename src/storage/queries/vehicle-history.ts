import {
  monthOf,
  monthsFrom,
  shiftMonth,
  yearOf,
  type Day,
  type DayRange,
  type Month,
} from '@/domain/calendar';
import { sumOf } from '@/domain/collections';
import { mergeLedgers, withoutCancelled } from '@/domain/ledger';
import type { Cents } from '@/domain/money';
import type { Ledger } from '@/domain/records';
import type { VehiclePeriod } from '@/domain/truck-costs';

import type { Snapshot } from '../snapshot';
import { touches, type Tally } from '../tally';

const hasRecords = (tally: Tally) => tally.trips + tally.expenses > 0;

/** At least the vehicle's records that touch some days, without cancelled trips. */
export async function vehicleHistory(records: Snapshot, vehicleId: string, days: DayRange): Promise<Ledger> {
  const entries = await records.pageEntries({ vehicleId, where: (tally) => touches(tally, days) });
  return withoutCancelled(mergeLedgers(await Promise.all(entries.map((entry) => records.page(entry)))));
}

/** Without a vehicle, tires in stock count too. */
export async function monthTireSpending(records: Snapshot, month: Month, vehicleId?: string): Promise<Cents> {
  const byOwner = (await records.yearIndex(yearOf(month))).tireSpending[month] ?? {};
  return vehicleId ? (byOwner[vehicleId] ?? 0) : sumOf(Object.values(byOwner), (cost) => cost);
}

/** The first month with a trip, an expense or tire spending of the vehicle. */
export async function firstMonthOf(records: Snapshot, vehicleId: string): Promise<Month | undefined> {
  for (const year of records.years.reverse()) {
    const { months, tireSpending } = await records.yearIndex(year);
    const first = [...Object.keys(months), ...Object.keys(tireSpending)].sort().find((month) => {
      const page = months[month]?.pages[vehicleId];
      return (page && hasRecords(page.tally)) || tireSpending[month]?.[vehicleId];
    });
    if (first) return first;
  }
  return undefined;
}

export async function vehicleHasRecords(records: Snapshot, vehicleId: string): Promise<boolean> {
  if (await firstMonthOf(records, vehicleId)) return true;
  return (await records.tireBook()).tireEvents.some((event) => event.vehicleId === vehicleId);
}

/** With one summary for each month, in the same order. */
export async function vehiclePeriod(
  records: Snapshot,
  vehicleId: string,
  months: Month[],
): Promise<VehiclePeriod> {
  const summaries = await Promise.all(months.map((month) => records.summaries(month, vehicleId)));
  const tires = await Promise.all(months.map((month) => monthTireSpending(records, month, vehicleId)));
  return { months, summaries: summaries.flat(), tireSpending: sumOf(tires, (cost) => cost) };
}

export function lastTwelveMonths(records: Snapshot, vehicleId: string, today: Day): Promise<VehiclePeriod> {
  return vehiclePeriod(records, vehicleId, monthsFrom(shiftMonth(monthOf(today), -11), monthOf(today)));
}

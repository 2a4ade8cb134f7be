import { monthOf, monthsFrom, type Day, type Month } from './calendar';
import { groupBy } from './collections';
import { compareText, foldText } from './text';
import { totalsOfTrips, type Totals } from './totals';
import { countedTrips, type TripSummary } from './trip-figures';
import { groupName, type TripGrouping } from './trip-filter';

/** A month as `YYYY-MM`, or a year as `YYYY`. */
export type Period = string;

export interface GroupRow {
  /** Empty for the trips that have no driver or client. */
  name: string;
  totals: Totals;
}

export function isYear(period: Period): boolean {
  return period.length === 4;
}

export function boundsOf(period: Period): [first: Month, last: Month] {
  return isYear(period) ? [`${period}-01`, `${period}-12`] : [period, period];
}

/** The months of a period that bear a vehicle's truck costs: from its first record to the present. */
export function monthsInService(period: Period, firstMonth: Month | undefined, today: Day): Month[] {
  if (!firstMonth) return [];
  return monthsFrom(...boundsOf(period)).filter((month) => month >= firstMonth && month <= monthOf(today));
}

export function rankByProfit<Row extends GroupRow>(rows: readonly Row[]): Row[] {
  return [...rows].sort((a, b) => b.totals.profit - a.totals.profit || compareText(a.name, b.name));
}

/** "José" and "jose" are one group, shown in its most used spelling. */
export function compareGroups(trips: readonly TripSummary[], by: TripGrouping): GroupRow[] {
  const counted = countedTrips(trips);
  const spellings = [...groupBy(counted, ({ trip }) => groupName(trip, by))]
    .map(([name, members]) => ({ name, members }))
    .sort((a, b) => b.members.length - a.members.length || compareText(a.name, b.name));
  const groups = [...groupBy(spellings, ({ name }) => foldText(name)).values()];
  return rankByProfit(
    groups.map((group) => ({
      name: group[0]?.name ?? '',
      totals: totalsOfTrips(group.flatMap(({ members }) => members)),
    })),
  );
}

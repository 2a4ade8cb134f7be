import { daysOfMonths, isWithin, monthsFrom, shiftDay, type Day, type DayRange } from '@/domain/calendar';
import { boundsOf, compareGroups, monthsInService, rankByProfit } from '@/domain/comparison';
import type { GroupRow, Period } from '@/domain/comparison';
import { consumptionOf, fuelIntervals, isMeasuringFill } from '@/domain/consumption';
import { RECENT_DAYS } from '@/domain/recent';
import type { Vehicle } from '@/domain/records';
import { totalTireCost, type TireCost } from '@/domain/tires/figures';
import { isEmpty, totalsOf } from '@/domain/totals';
import type { TripSummary } from '@/domain/trip-figures';
import type { TripGrouping } from '@/domain/trip-filter';
import { periodEstimate, type PeriodEstimate } from '@/domain/truck-costs';

import { pace, type OnProgress } from '../pace';
import type { Snapshot } from '../snapshot';
import { tireOverview } from './tires';
import { firstMonthOf, vehicleHistory, vehiclePeriod } from './vehicle-history';

// A working truck fills up within this many days, which spares reading half a year for its last fill.
const USUAL_DAYS_BETWEEN_FILLS = 10;

export interface VehicleRow extends GroupRow {
  vehicle: Vehicle;
  kmPerLitre: number | undefined;
  estimate: PeriodEstimate;
  mountedTires: TireCost;
}

/** Over the intervals that close in some days. The first of them opens on an earlier day. */
async function kmPerLitreOver(
  records: Snapshot,
  vehicleId: string,
  days: DayRange,
  lookBack = USUAL_DAYS_BETWEEN_FILLS,
): Promise<number | undefined> {
  const widened = { from: shiftDay(days.from, -lookBack), to: days.to };
  const history = await vehicleHistory(records, vehicleId, widened);
  const expenses = history.expenses.filter(({ date }) => isWithin(date, widened));
  const hasOpeningFill = expenses.some((expense) => expense.date < days.from && isMeasuringFill(expense));
  if (!hasOpeningFill && lookBack < RECENT_DAYS) return kmPerLitreOver(records, vehicleId, days, RECENT_DAYS);
  return consumptionOf(fuelIntervals(expenses).filter(({ closedBy }) => closedBy.date >= days.from))
    .kmPerLitre;
}

export async function compareVehicles(
  records: Snapshot,
  period: Period,
  today: Day,
  onProgress: OnProgress,
): Promise<VehicleRow[]> {
  const step = pace(onProgress);
  const bounds = boundsOf(period);
  const { figures } = await tireOverview(records);
  const rows: VehicleRow[] = [];
  for (const [index, vehicle] of records.vehicles.entries()) {
    await step(index / records.vehicles.length);
    const recorded = await vehiclePeriod(records, vehicle.id, monthsFrom(...bounds));
    const totals = totalsOf(recorded.summaries);
    const months = monthsInService(period, await firstMonthOf(records, vehicle.id), today);
    const estimate = periodEstimate({ ...recorded, months }, vehicle.costs);
    const stoodAtACost = !vehicle.archived && estimate.timeCosts > 0;
    if (isEmpty(totals) && recorded.tireSpending === 0 && !stoodAtACost) continue;
    rows.push({
      name: vehicle.plate,
      vehicle,
      totals,
      estimate,
      kmPerLitre: await kmPerLitreOver(records, vehicle.id, daysOfMonths(...bounds)),
      mountedTires: totalTireCost(figures.filter(({ tire }) => tire.vehicleId === vehicle.id)),
    });
  }
  return rankByProfit(rows);
}

export async function compareTripGroups(
  records: Snapshot,
  period: Period,
  by: TripGrouping,
  onProgress: OnProgress,
): Promise<GroupRow[]> {
  const step = pace(onProgress);
  const months = monthsFrom(...boundsOf(period));
  const trips: TripSummary[] = [];
  for (const [index, month] of months.entries()) {
    await step(index / months.length);
    trips.push(...(await records.summaries(month)).flatMap((summary) => summary.trips));
  }
  return compareGroups(trips, by);
}

import { Big } from 'big.js';

import { isWithin, monthOf, shiftDay, type Day, type Month } from './calendar';
import { sumOf } from './collections';
import type { LedgerSummary } from './ledger';
import { ratio, roundTo, toReais, type Cents } from './money';
import type { Trip, TruckCost } from './records';
import { totalsOf } from './totals';
import { tripSpan } from './trip-figures';

const MONTHS_TO_SUGGEST_RESERVE = 6;

export type TimeCost = Exclude<TruckCost, { period: 'km' }>;

export function timeCostsOf(costs: readonly TruckCost[]): TimeCost[] {
  return costs.filter((cost) => cost.period !== 'km');
}

function inForce(costs: readonly TruckCost[], month: Month): TruckCost[] {
  return costs.filter(({ firstMonth, lastMonth }) => firstMonth <= month && month <= (lastMonth ?? month));
}

/** What a whole year would cost at a month's monthly and yearly costs. */
function yearlyRate(costs: readonly TruckCost[], month: Month): Cents {
  return sumOf(
    timeCostsOf(inForce(costs, month)),
    (cost) => cost.amount * (cost.period === 'month' ? 12 : 1),
  );
}

/** Exact cents for some days of a month. */
export function costOfDays(costs: readonly TruckCost[], month: Month, days: number): Big {
  return Big(yearlyRate(costs, month)).times(days).div(365);
}

/** In reais per km. */
export function perKmRate(costs: readonly TruckCost[], month: Month): Big {
  return inForce(costs, month).reduce((sum, cost) => sum.plus(cost.period === 'km' ? cost.perKm : 0), Big(0));
}

/** Exact cents. Each day's cost is split evenly among the vehicle's trips on that day. */
export function tripTimeCost(
  trip: Trip,
  trips: readonly Trip[],
  costs: readonly TruckCost[],
  today: Day,
): Big {
  const otherSpans = trips.filter(({ id }) => id !== trip.id).map((other) => tripSpan(other, today));
  const { from, to } = tripSpan(trip, today);
  let total = Big(0);
  for (let day = from; day <= to; day = shiftDay(day, 1)) {
    const sharers = 1 + otherSpans.filter((span) => isWithin(day, span)).length;
    total = total.plus(Big(yearlyRate(costs, monthOf(day))).div(sharers));
  }
  return total.div(365);
}

/** One vehicle's records over some months, idle ones included. */
export interface VehiclePeriod {
  months: readonly Month[];
  summaries: readonly LedgerSummary[];
  tireSpending: Cents;
}

export type PeriodEstimate = ReturnType<typeof periodEstimate>;

/** A vehicle's result after truck costs. A year is the sum of its months, so each is rounded by itself. */
export function periodEstimate(
  { months, summaries, tireSpending }: VehiclePeriod,
  costs: readonly TruckCost[],
) {
  const { profit } = totalsOf(summaries);
  const timeCosts = sumOf(months, (month) => roundTo(Big(yearlyRate(costs, month)).div(12)));
  const payments = sumOf(summaries, ({ costPayments }) =>
    sumOf(timeCostsOf(costs), ({ id }) => costPayments[id] ?? 0),
  );
  return { profit, tireSpending, timeCosts, payments, result: profit - tireSpending - timeCosts + payments };
}

/** Reais per km for tires and workshop, from up to twelve months of the vehicle's own records. */
export function suggestedReserve({ summaries, tireSpending }: VehiclePeriod): number | undefined {
  const monthsWithTrips = summaries.filter((summary) => totalsOf([summary]).trips > 0).length;
  if (monthsWithTrips < MONTHS_TO_SUGGEST_RESERVE) return undefined;
  const workshop = sumOf(summaries, ({ withoutTrip }) => withoutTrip.maintenance ?? 0);
  return ratio(toReais(workshop + tireSpending), totalsOf(summaries).km, 4) || undefined;
}

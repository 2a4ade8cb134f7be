import { sumDecimals, sumOf } from './collections';
import { ratio, toReais, type Cents } from './money';
import type { Expense } from './records';
import { compareByRoad } from './spending';

// Outside these, a fill is missing or a number was mistyped.
const BELIEVABLE_KM_PER_LITRE = { min: 0.5, max: 15 };

/** From one full tank to the next. */
export interface FuelInterval {
  km: number;
  litres: number;
  cost: Cents;
  closedBy: Expense;
}

export type Consumption = ReturnType<typeof consumptionOf>;

/** At one stop the partial fill comes before the one that topped the tank up. */
function compareFills(a: Expense, b: Expense): number {
  return (
    compareByRoad(a, b) ||
    Number(a.fullTank ?? false) - Number(b.fullTank ?? false) ||
    (b.litres ?? 0) - (a.litres ?? 0) ||
    b.amount - a.amount
  );
}

export function isMeasuringFill(expense: Expense): expense is Expense & { odometer: number } {
  return expense.category === 'fuel' && expense.fullTank === true && expense.odometer !== undefined;
}

/** The believable intervals among one vehicle's expenses. */
export function fuelIntervals(expenses: readonly Expense[]): FuelInterval[] {
  const intervals: FuelInterval[] = [];
  let openedAt: number | undefined;
  let fills: Expense[] = [];
  for (const fill of expenses.filter(({ category }) => category === 'fuel').sort(compareFills)) {
    fills.push(fill);
    if (!isMeasuringFill(fill)) continue;
    if (openedAt !== undefined && fills.every(({ litres }) => litres)) {
      intervals.push({
        km: fill.odometer - openedAt,
        litres: sumDecimals(fills, ({ litres }) => litres ?? 0),
        cost: sumOf(fills, ({ amount }) => amount),
        closedBy: fill,
      });
    }
    openedAt = fill.odometer;
    fills = [];
  }
  const { min, max } = BELIEVABLE_KM_PER_LITRE;
  return intervals.filter(({ km, litres }) => km / litres >= min && km / litres <= max);
}

export function consumptionOf(intervals: readonly FuelInterval[]) {
  const km = sumOf(intervals, (interval) => interval.km);
  const litres = sumDecimals(intervals, (interval) => interval.litres);
  const cost = sumOf(intervals, (interval) => interval.cost);
  return {
    intervals: intervals.length,
    km,
    litres,
    cost,
    kmPerLitre: ratio(km, litres, 2),
    pricePerLitre: ratio(toReais(cost), litres, 3),
    costPerKm: ratio(cost, km),
  };
}

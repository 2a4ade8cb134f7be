import { isWithin, shiftDay, type Day, type DayRange } from './calendar';
import { consumptionOf, fuelIntervals, type Consumption } from './consumption';
import { ledgerWithin, summarizeLedger } from './ledger';
import type { Ledger } from './records';
import type { TripSummary } from './trip-figures';

export const RECENT_DAYS = 180;
// One or two tanks swing too much with load and road to estimate from.
const INTERVALS_TO_ESTIMATE = 3;

export function recentDays(day: Day): DayRange {
  return { from: shiftDay(day, 1 - RECENT_DAYS), to: day };
}

export function recentConsumption(history: Ledger, day: Day): Consumption {
  const range = recentDays(day);
  return consumptionOf(fuelIntervals(history.expenses.filter(({ date }) => isWithin(date, range))));
}

/** Recent consumption, once there is enough of it for estimates and prefills. */
export function trustedConsumption(history: Ledger, day: Day): Consumption | undefined {
  const consumption = recentConsumption(history, day);
  return consumption.intervals >= INTERVALS_TO_ESTIMATE ? consumption : undefined;
}

export function recentTrips(history: Ledger, day: Day): TripSummary[] {
  return summarizeLedger(ledgerWithin(history, recentDays(day))).trips;
}

import { Big } from 'big.js';

import { earliest, latest, monthOf, type Day, type DayRange } from './calendar';
import { consumptionOf, fuelIntervals } from './consumption';
import { roundLines } from './money';
import { emptyRun, tripBefore } from './odometer';
import { recentDays, recentTrips, trustedConsumption } from './recent';
import type { Ledger, TripLog, TruckCost } from './records';
import { totalsOfTrips } from './totals';
import { summarizeTrip, tripDistance, tripProfit, tripSpan } from './trip-figures';
import { perKmRate, tripTimeCost } from './truck-costs';

export interface TripContext {
  /** The vehicle's records over `insightDays`, without cancelled trips. */
  history: Ledger;
  costs: readonly TruckCost[];
  today: Day;
}

export type TripEstimate = ReturnType<typeof tripEstimate>;
export type TripInsights = ReturnType<typeof tripInsights>;

/** The days of the vehicle's history that a trip's insights draw on. */
export function insightDays({ trip, expenses }: TripLog, today: Day): DayRange {
  const { from, to } = tripSpan(trip, today);
  const dates = expenses.map(({ date }) => date);
  return { from: recentDays(earliest(from, dates)).from, to: latest(to, dates) };
}

/** What the trip left after truck costs. A line without data is absent and changes nothing. */
export function tripEstimate(log: TripLog, { history, costs, today }: TripContext) {
  const { trip } = log;
  const summary = summarizeTrip(log);
  const km = tripDistance(trip)?.km;
  const consumption = trustedConsumption(history, tripSpan(trip, today).to);
  const rate = perKmRate(costs, monthOf(trip.startDate));
  const lines = roundLines({
    burnt: km && consumption ? Big(km).times(consumption.cost).div(consumption.km) : 0,
    perKm: rate.times(km ?? 0).times(100),
    time: tripTimeCost(trip, history.trips, costs, today),
  });

  const profit = tripProfit(summary);
  const fuel =
    km && consumption
      ? { bought: summary.spending.fuel ?? 0, burnt: lines.burnt, costPerKm: consumption.costPerKm }
      : undefined;
  const perKm = km && rate.gt(0) ? { rate: rate.toNumber(), amount: lines.perKm } : undefined;
  const time = lines.time || undefined;
  const result = profit + (fuel?.bought ?? 0) - lines.burnt - lines.time - lines.perKm;
  return { profit, km, fuel, time, perKm, result: fuel || time || perKm ? result : undefined };
}

/** The figures of a trip that need the rest of its vehicle's records. */
export function tripInsights(log: TripLog, context: TripContext) {
  const { trip } = log;
  const { history, today } = context;
  const otherTrips = recentTrips(history, tripSpan(trip, today).to).filter(
    (other) => other.trip.id !== trip.id,
  );
  const ownIntervals = fuelIntervals(history.expenses).filter(({ closedBy }) => closedBy.tripId === trip.id);
  return {
    consumption: consumptionOf(ownIntervals),
    usualCostPerKm: totalsOfTrips(otherTrips).costPerKm,
    emptyRun: emptyRun(tripBefore(trip, history.trips), trip.startOdometer),
    estimate: tripEstimate(log, context),
  };
}

import { Big } from 'big.js';

import { daysBetween, latest, type Day, type DayRange } from './calendar';
import { percentOf, ratio, roundTo, type Cents } from './money';
import type { Trip, TripLog } from './records';
import { spendingOf, totalSpending, type Spending } from './spending';
import { compareText } from './text';

/** A trip with what it spent, commission included: all that lists and totals need. */
export interface TripSummary {
  trip: Trip;
  spending: Spending;
}

export interface TripDistance {
  km: number;
  planned: boolean;
}

export type CommissionTerms = Pick<Trip, 'freightAmount' | 'commissionPercent' | 'commissionBase'>;

export function commissionOf(terms: CommissionTerms, fuel: Cents): Cents {
  if (!terms.commissionPercent) return 0;
  const base = terms.freightAmount - (terms.commissionBase === 'freightLessFuel' ? fuel : 0);
  return Math.max(0, roundTo(Big(base).times(terms.commissionPercent).times(0.01)));
}

export function summarizeTrip({ trip, expenses }: TripLog): TripSummary {
  const spending = spendingOf(expenses);
  const commission = commissionOf(trip, spending.fuel ?? 0);
  return { trip, spending: commission ? { ...spending, commission } : spending };
}

/** A cancelled trip is in no total, ranking or report. */
export function countedTrips(trips: readonly TripSummary[]): TripSummary[] {
  return trips.filter(({ trip }) => trip.status !== 'cancelled');
}

export function tripProfit({ trip, spending }: TripSummary): Cents {
  return trip.freightAmount - totalSpending(spending);
}

export function tripDistance({ startOdometer, endOdometer, plannedKm }: Trip): TripDistance | undefined {
  if (startOdometer !== undefined && endOdometer !== undefined && endOdometer > startOdometer) {
    return { km: endOdometer - startOdometer, planned: false };
  }
  return plannedKm ? { km: plannedKm, planned: true } : undefined;
}

/** Start to end, or to today while open. Never shorter than one day. */
export function tripSpan(trip: Trip, today: Day): DayRange {
  const end = trip.status === 'open' ? today : trip.endDate;
  return { from: trip.startDate, to: latest(trip.startDate, end ? [end] : []) };
}

/** Negative when the advance was more than the freight. */
export function tripBalance(trip: Pick<Trip, 'freightAmount' | 'advanceAmount'>): Cents {
  return trip.freightAmount - trip.advanceAmount;
}

export function amountToReceive(trip: Trip): Cents {
  return trip.status === 'finished' && !trip.balanceReceivedOn ? Math.max(0, tripBalance(trip)) : 0;
}

export function shortOfMinimum(trip: Pick<Trip, 'freightAmount' | 'minFreightRef'>): Cents {
  return Math.max(0, (trip.minFreightRef ?? 0) - trip.freightAmount);
}

export function freightByWeight(weightKg: number, pricePerTonne: Cents): Cents {
  return roundTo(Big(weightKg).times(pricePerTonne).times(0.001));
}

export type TripFigures = ReturnType<typeof tripFigures>;

export function tripFigures(summary: TripSummary, today: Day) {
  const { trip, spending } = summary;
  const revenue = trip.freightAmount;
  const expenses = totalSpending(spending);
  const profit = tripProfit(summary);
  const distance = tripDistance(trip);
  const span = tripSpan(trip, today);
  const days = daysBetween(span.from, span.to) + 1;
  return {
    revenue,
    expenses,
    profit,
    distance,
    days,
    margin: percentOf(profit, revenue),
    costPerKm: ratio(expenses, distance?.km),
    revenuePerKm: ratio(revenue, distance?.km),
    profitPerKm: ratio(profit, distance?.km),
    profitPerDay: ratio(profit, days),
  };
}

/** Oldest first. What happened on the road decides before the order of typing does. */
export function compareTrips(a: Trip, b: Trip): number {
  return (
    compareText(a.startDate, b.startDate) ||
    Number(a.status === 'open') - Number(b.status === 'open') ||
    compareText(a.endDate ?? a.startDate, b.endDate ?? b.startDate) ||
    (a.startOdometer ?? 0) - (b.startOdometer ?? 0) ||
    compareText(a.createdAt, b.createdAt) ||
    compareText(a.id, b.id)
  );
}

export function latestTrip(trips: readonly Trip[]): Trip | undefined {
  return [...trips].sort(compareTrips).at(-1);
}

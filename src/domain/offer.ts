import { Big } from 'big.js';

import { monthOf, type Day } from './calendar';
import { LIMITS } from './limits';
import { percentOf, ratio, roundLines, toReais, type Cents } from './money';
import { recentTrips, trustedConsumption } from './recent';
import type { Ledger, TruckCost } from './records';
import { totalSpending } from './spending';
import { measuredTrips } from './totals';
import { commissionOf, latestTrip, type CommissionTerms } from './trip-figures';
import { costOfDays, perKmRate } from './truck-costs';

export const THIN_MARGIN_PERCENT = 10;

export interface Offer extends CommissionTerms {
  loadedKm: number;
  emptyKm?: number;
  days: number;
  kmPerLitre: number;
  pricePerLitre: number;
  /** In reais per km. */
  otherPerKm?: number;
}

export type Verdict = 'loss' | 'thin' | 'pays';
export type OfferResult = ReturnType<typeof weighOffer>;
export type OfferPrefill = ReturnType<typeof offerPrefill>;

/** What the vehicle's recent records say of its running costs. */
export function offerPrefill(history: Ledger, today: Day) {
  const consumption = trustedConsumption(history, today);
  const trips = recentTrips(history, today);
  const { km, spending } = measuredTrips(trips);
  const lastTrip = latestTrip(trips.map(({ trip }) => trip));
  return {
    kmPerLitre: consumption?.kmPerLitre,
    pricePerLitre: consumption?.pricePerLitre,
    otherPerKm: ratio(toReais(totalSpending({ ...spending, fuel: 0, commission: 0 })), km, 4),
    commissionPercent: lastTrip?.commissionPercent,
    commissionBase: lastTrip?.commissionBase ?? 'freight',
  };
}

export function weighOffer(offer: Offer, costs: readonly TruckCost[], today: Day) {
  const km = Big(offer.loadedKm).plus(offer.emptyKm ?? 0);
  const month = monthOf(today);
  const lines = roundLines({
    fuel: km.times(offer.pricePerLitre).times(100).div(offer.kmPerLitre),
    road: km.times(offer.otherPerKm ?? 0).times(100),
    perKm: km.times(perKmRate(costs, month)).times(100),
    time: costOfDays(costs, month, offer.days),
  });
  const runningCost = lines.fuel + lines.road + lines.perKm + lines.time;
  const costAt = (freightAmount: Cents) =>
    runningCost + commissionOf({ ...offer, freightAmount }, lines.fuel);

  const cost = costAt(offer.freightAmount);
  const profit = offer.freightAmount - cost;
  return {
    km: km.toNumber(),
    lines: { ...lines, commission: cost - runningCost },
    cost,
    profit,
    margin: percentOf(profit, offer.freightAmount),
    costPerKm: ratio(cost, km.toNumber()),
    breakEven: smallestFreight((freight) => freight >= costAt(freight)),
    verdict: verdictOf(profit, offer.freightAmount),
  };
}

function verdictOf(profit: Cents, freight: Cents): Verdict {
  if (profit < 0) return 'loss';
  return profit === 0 || profit * 100 < freight * THIN_MARGIN_PERCENT ? 'thin' : 'pays';
}

/** Searched for, because the commission's rounding can put a formula a cent off. */
function smallestFreight(covers: (freight: Cents) => boolean): Cents | undefined {
  let [low, high]: [Cents, Cents] = [0, LIMITS.cents];
  if (!covers(high)) return undefined;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (covers(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

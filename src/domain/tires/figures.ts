import { monthOf, type Day, type Month } from '../calendar';
import { groupBy, sumOf } from '../collections';
import { ratio, toReais, type Cents } from '../money';
import type { Reading } from '../odometer';
import type { Tire, TireBook, TireEvent, Vehicle } from '../records';
import { compareText } from '../text';
import type { TireActionType } from './actions';
import { runKm } from './history';
import { positionsOf } from './positions';

/** Who bears the cost of a tire that was never mounted. No id is empty, so no vehicle can be taken for it. */
const STOCK = '';

export interface TireCost {
  km: number;
  cost: Cents;
  /** In reais, to four decimals. */
  costPerKm: number | undefined;
}

export interface TireFigures extends TireCost {
  tire: Tire;
}

export interface TireGroup {
  /** The vehicle they are mounted on, or the status of tires that are on none. */
  place: Vehicle | Exclude<Tire['status'], 'in_use'>;
  tires: TireFigures[];
}

/** Month, then vehicle id or stock. */
export type TireSpending = Record<Month, Record<string, Cents>>;

/** One dated line of a tire's life. A retread makes two: going and coming back. */
export interface TireStep {
  tire: Tire;
  type: TireActionType | 'purchase';
  date: Day;
  /** Who bears the cost: for a purchase the first vehicle, for anything later the last. */
  vehicleId: string | undefined;
  cost: Cents | undefined;
  event?: TireEvent;
}

/** Tire by tire, oldest first. A retread's cost counts once the tire is back. */
export function tireSteps({ tires, tireEvents }: TireBook): TireStep[] {
  const histories = groupBy(tireEvents, (event) => event.tireId);
  return tires.flatMap((tire): TireStep[] => {
    const events = (histories.get(tire.id) ?? []).sort((a, b) => a.sequence - b.sequence);
    const firstVehicleId = events.find(({ type }) => type === 'install')?.vehicleId;
    const later = events.flatMap((event): TireStep[] => {
      const { type, date, vehicleId, cost, returnedOn } = event;
      const step = { tire, type, date, vehicleId, cost: type === 'retread' ? undefined : cost, event };
      return returnedOn ? [step, { tire, type: 'return', date: returnedOn, vehicleId, cost }] : [step];
    });
    return [
      { tire, type: 'purchase', date: tire.purchaseDate, vehicleId: firstVehicleId, cost: tire.purchaseCost },
      ...later,
    ];
  });
}

export function totalTireCost(parts: readonly Pick<TireCost, 'km' | 'cost'>[]): TireCost {
  const km = sumOf(parts, (part) => part.km);
  const cost = sumOf(parts, (part) => part.cost);
  return { km, cost, costPerKm: ratio(toReais(cost), km, 4) };
}

/** `odometers` holds each vehicle's latest, which ends the current run of its mounted tires. */
export function tireFigures(
  book: TireBook,
  odometers: ReadonlyMap<string, Reading | undefined>,
): TireFigures[] {
  return [...groupBy(tireSteps(book), (step) => step.tire)].map(([tire, steps]) => {
    const cost = (tire.priorRetreadCost ?? 0) + sumOf(steps, (step) => step.cost ?? 0);
    const km = tire.totalKm + runKm(tire, odometers.get(tire.vehicleId ?? STOCK)?.km);
    return { tire, ...totalTireCost([{ km, cost }]) };
  });
}

/** By vehicle and position, then stock, at the retreader and discarded. Empty groups are left out. */
export function groupTires(figures: readonly TireFigures[], vehicles: readonly Vehicle[]): TireGroup[] {
  const byPlace = groupBy(figures, ({ tire }) => tire.vehicleId ?? tire.status);
  const mounted = vehicles.map((vehicle) => {
    const positions = positionsOf(vehicle);
    const order = ({ tire }: TireFigures) => positions.indexOf(tire.position ?? '');
    return { place: vehicle, tires: (byPlace.get(vehicle.id) ?? []).sort((a, b) => order(a) - order(b)) };
  });
  const loose = (['stock', 'retreading', 'discarded'] as const).map((place) => ({
    place,
    tires: (byPlace.get(place) ?? []).sort((a, b) => compareText(a.tire.fireNumber, b.tire.fireNumber)),
  }));
  return [...mounted, ...loose].filter((group) => group.tires.length > 0);
}

export function tireSpending(book: TireBook): TireSpending {
  const spending: TireSpending = {};
  for (const { date, cost, vehicleId = STOCK } of tireSteps(book)) {
    if (!cost) continue;
    const month = (spending[monthOf(date)] ??= {});
    month[vehicleId] = (month[vehicleId] ?? 0) + cost;
  }
  return spending;
}

/** The odometer readings that tire work left, each with its vehicle. */
export function tireReadings({ tireEvents }: TireBook): (Reading & { vehicleId: string })[] {
  const reading = (day: Day, vehicleId?: string, km?: number) =>
    vehicleId && km !== undefined ? [{ vehicleId, day, km }] : [];
  return tireEvents.flatMap((event) => [
    ...reading(event.date, event.vehicleId, event.odometer),
    ...reading(event.date, event.fromVehicleId, event.fromOdometer),
  ]);
}

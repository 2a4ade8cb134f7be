import type { Tire, TireBook, Trip, Vehicle } from '@/domain/records';
import { applyAction, type TireAction } from '@/domain/tires/actions';
import { positionsOf, SPARE } from '@/domain/tires/positions';

import type { Dice } from './dice';
import { TIRE_BRANDS } from './names';

const MOST_RETREADS = 2;

/** Wears a truck's tires out over its trips: each is retreaded twice, and then discarded. */
export function truckTires(
  vehicle: Vehicle,
  trips: readonly Trip[],
  firstFireNumber: number,
  dice: Dice,
): TireBook[] {
  // A book for each tire keeps the domain's actions quick over a whole fleet.
  const books: TireBook[] = [];
  const mounted = new Map<string, { book: TireBook; wornAt: number }>();
  const withStatus = (status: Tire['status']) => books.filter(({ tires }) => tires[0]?.status === status);

  function act(book: TireBook, action: TireAction) {
    const outcome = applyAction(book, book.tires[0]?.id ?? '', action, dice.id);
    if ('refused' in outcome) throw new Error(outcome.refused);
    Object.assign(book, outcome);
  }

  function buy(purchaseDate: string): TireBook {
    const details = {
      fireNumber: String(firstFireNumber + books.length),
      brand: dice.pick(TIRE_BRANDS),
      size: '295/80 R22.5',
    };
    const tire: Tire = {
      id: dice.id(),
      ...details,
      purchaseDate,
      purchaseCost: dice.whole(200, 310) * 1000,
      status: 'stock',
      retreadCount: 0,
      totalKm: 0,
    };
    const book = { tires: [tire], tireEvents: [] };
    books.push(book);
    return book;
  }

  for (const { startDate: date, startOdometer: odometer = 0 } of trips) {
    for (const book of withStatus('retreading'))
      act(book, { type: 'return', date, cost: dice.whole(60, 90) * 1000 });
    for (const position of positionsOf(vehicle)) {
      const current = mounted.get(position);
      if (current && (position === SPARE || current.wornAt > odometer)) continue;
      if (current)
        act(current.book, {
          type: current.book.tires[0]?.retreadCount === MOST_RETREADS ? 'discard' : 'retread',
          date,
          odometer,
        });
      const book = withStatus('stock')[0] ?? buy(date);
      act(book, { type: 'install', date, odometer, position, vehicleId: vehicle.id });
      mounted.set(position, { book, wornAt: odometer + dice.whole(85_000, 135_000) });
    }
  }
  return books;
}

import { monthOf, shiftMonth, type Day } from '@/domain/calendar';
import { mergeLedgers } from '@/domain/ledger';
import type { Records, Vehicle } from '@/domain/records';

import { Dice } from './dice';
import { FIRST_NAMES, SURNAMES, TRUCKS } from './names';
import { truckLedger } from './truck-ledger';
import { truckTires } from './truck-tires';

export interface DataSet {
  trucks: number;
  months: number;
  onTheRoad: number;
}

export const DATA_SETS = {
  empty: { trucks: 0, months: 0, onTheRoad: 0 },
  sample: { trucks: 3, months: 12, onTheRoad: 1 },
  driver: { trucks: 1, months: 60, onTheRoad: 1 },
  fleet: { trucks: 20, months: 60, onTheRoad: 12 },
} satisfies Record<string, DataSet>;

function makeVehicle(index: number, firstMonth: string, dice: Dice): Vehicle {
  const letter = () => String.fromCharCode(dice.whole(65, 90));
  return {
    id: dice.id(),
    plate: `R${letter()}${letter()}${dice.whole(0, 9)}${letter()}${index + 10}`,
    nickname: TRUCKS[index] ?? '',
    axles: dice.whole(5, 6),
    singleAxles: [1],
    costs: [
      { id: dice.id(), label: 'Parcela', period: 'month', amount: dice.whole(30, 55) * 10_000, firstMonth },
      {
        id: dice.id(),
        label: 'Seguro e IPVA',
        period: 'year',
        amount: dice.whole(12, 22) * 100_000,
        firstMonth,
      },
      { id: dice.id(), label: 'Pneus e oficina', period: 'km', perKm: 0.45, firstMonth },
    ],
    archived: false,
    createdAt: `${firstMonth}-01T12:00:00.000Z`,
  };
}

export function makeRecords({ trucks, months, onTheRoad }: DataSet, seed: number, today: Day): Records {
  const dice = new Dice(seed);
  const fleet = Array.from({ length: trucks }, (_, index) => {
    const vehicle = makeVehicle(index, shiftMonth(monthOf(today), -months), dice);
    const driverName =
      trucks > 1
        ? `${FIRST_NAMES[index % FIRST_NAMES.length]} ${SURNAMES[index % SURNAMES.length]}`
        : undefined;
    const ledger = truckLedger({ vehicle, months, driverName, isOnTheRoad: index < onTheRoad }, today, dice);
    return { vehicle, ledger, books: truckTires(vehicle, ledger.trips, (index + 1) * 100 + 1, dice) };
  });
  const books = fleet.flatMap((truck) => truck.books);
  return {
    vehicles: fleet.map((truck) => truck.vehicle),
    ...mergeLedgers(fleet.map((truck) => truck.ledger)),
    tires: books.flatMap((book) => book.tires),
    tireEvents: books.flatMap((book) => book.tireEvents),
  };
}

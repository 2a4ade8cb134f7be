import { shiftDay, type Day } from '@/domain/calendar';
import { fillAmount } from '@/domain/fuel-fill';
import type { Category, Expense, Ledger, Trip, Vehicle } from '@/domain/records';

import type { Dice } from './dice';
import { CARGOES, CLIENTS, PLACES, roadKm } from './names';

const TRIPS_PER_MONTH = 8;
const DAYS_PER_TRIP = 365 / 12 / TRIPS_PER_MONTH;

// With two fills and one more expense, each trip has fifteen.
const ROAD_COSTS: [Category, count: number, low: number, high: number][] = [
  ['toll', 7, 22, 78],
  ['food', 4, 24, 55],
  ['lodging', 1, 25, 90],
];

interface TruckPlan {
  vehicle: Vehicle;
  months: number;
  isOnTheRoad: boolean;
  driverName?: string;
}

/** One truck's trips and expenses, ending today. */
export function truckLedger(
  { vehicle, months, isOnTheRoad, driverName }: TruckPlan,
  today: Day,
  dice: Dice,
): Ledger {
  const ledger: Ledger = { trips: [], expenses: [] };
  const kmPerLitre = dice.between(2.15, 2.85);
  let odometer = dice.whole(120_000, 480_000);
  let fullAt = odometer;
  let from = dice.pick(PLACES);

  for (let left = months * TRIPS_PER_MONTH; left > 0; left--) {
    const isOpen = isOnTheRoad && left === 1;
    const to = dice.pick(PLACES.filter((place) => Math.abs(roadKm(from, place) - 1250) < 550));
    const km = roadKm(from, to);
    const days = [0, 1, 2, 3].map((day) =>
      shiftDay(today, Math.min(0, day + 1 - Math.round(left * DAYS_PER_TRIP))),
    );
    const [startDate = today, middle = today, , endDate = today] = days;
    const createdAt = `${startDate}T12:00:00.000Z`;
    const freightAmount =
      Math.round((km * (dice.chance(0.05) ? dice.between(2.4, 3.1) : dice.between(4.6, 6))) / 50) * 5000;
    odometer += dice.chance(0.15) ? dice.whole(20, 180) : 0;

    const trip: Trip = {
      id: dice.id(),
      vehicleId: vehicle.id,
      origin: from[0],
      originState: from[1],
      destination: to[0],
      destinationState: to[1],
      clientName: dice.pick(CLIENTS),
      cargoDescription: dice.pick(CARGOES),
      cargoWeightKg: dice.whole(2600, 3700) * 10,
      freightAmount,
      advanceAmount: (freightAmount * 7) / 10,
      plannedKm: km,
      startOdometer: odometer,
      startDate,
      status: isOpen ? 'open' : 'finished',
      ...(!isOpen && {
        endDate,
        endOdometer: odometer + km,
        balanceReceivedOn: left > 3 ? endDate : undefined,
      }),
      ...(driverName && { driverName, commissionPercent: 11, commissionBase: 'freight' }),
      createdAt,
      updatedAt: createdAt,
    };
    ledger.trips.push(trip);

    const spend = (category: Category, amount: number, date: Day, more?: Partial<Expense>) =>
      ledger.expenses.push({
        id: dice.id(),
        tripId: trip.id,
        vehicleId: vehicle.id,
        category,
        amount,
        date,
        createdAt,
        ...more,
      });
    const fill = (date: Day, at: number) => {
      const pump = {
        litres: Math.round(((at - fullAt) / kmPerLitre) * dice.between(95, 105)) / 100,
        pricePerLitre: dice.whole(689, 733) / 100,
      };
      spend('fuel', fillAmount(pump) ?? 0, date, {
        ...pump,
        odometer: at,
        fullTank: true,
        derived: 'amount',
      });
      fullAt = at;
    };

    fill(middle, odometer + Math.round(km * 0.45));
    fill(endDate, odometer + Math.round(km * 0.95));
    for (const [category, count, low, high] of ROAD_COSTS) {
      for (let made = 0; made < count; made++) spend(category, dice.cents(low, high), dice.pick(days));
    }
    if (left % TRIPS_PER_MONTH === 2)
      spend('maintenance', dice.cents(700, 3200), endDate, {
        tripId: undefined,
        note: dice.pick(['Troca de óleo', 'Freios', 'Revisão']),
      });
    else if (dice.chance(0.3)) spend('maintenance', dice.cents(60, 280), middle, { note: 'Borracharia' });
    else spend('other', dice.cents(70, 140), middle, { note: 'ARLA' });

    odometer += km;
    from = to;
  }
  return ledger;
}

import * as fc from 'fast-check';

import { monthsFrom, shiftDay } from '@/domain/calendar';
import { sumOf } from '@/domain/collections';
import { tripLogs } from '@/domain/ledger';
import { LIMITS } from '@/domain/limits';
import { offerPrefill } from '@/domain/offer';
import { CATEGORIES, TRIP_STATUSES } from '@/domain/records';
import { summarizeTrip, tripFigures, tripProfit } from '@/domain/trip-figures';
import { TRIP_GROUPINGS } from '@/domain/trip-filter';
import { insightDays, tripInsights } from '@/domain/trip-insights';

import { compareTripGroups, compareVehicles } from './comparison';
import { monthFigures } from './month';
import { findTrips } from './trips';
import { vehicleHistory } from './vehicle-history';
import { anExpense, aTrip, aVehicle } from '../../../test/fakes/records';
import { storeWith } from '../../../test/fakes/store';

const TODAY = '2026-12-31';
const MONTHS = monthsFrom('2026-01', '2026-12');
const costs = [{ id: 'tax', label: '', period: 'year', amount: 100_001, firstMonth: '2026-02' }];
const vehicles = ['a', 'b', 'c'].map((id) => aVehicle({ id, plate: id, costs }));
const ignore = () => {};

const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 3 });
const amount = fc.oneof(fc.constant(0), fc.nat(900_000), fc.nat(LIMITS.cents));
const day = fc.nat(110).map((days) => shiftDay('2026-01-01', days));
const vehicleId = fc.constantFrom('a', 'b', 'c');
const expenseFields = fc.record({
  amount,
  date: day,
  category: fc.constantFrom('fuel', ...CATEGORIES),
  litres: maybe(fc.nat(500_000).map((ml) => ml / 1000)),
  odometer: maybe(fc.nat(4000)),
  fullTank: fc.boolean(),
});
const tripFields = fc.record({
  vehicleId,
  startDate: day,
  freightAmount: amount,
  status: fc.constantFrom('finished', ...TRIP_STATUSES),
  plannedKm: maybe(fc.nat(300_000).map((hundredths) => hundredths / 100)),
  commissionPercent: maybe(fc.nat(100)),
  commissionBase: fc.constantFrom('freight', 'freightLessFuel'),
  driverName: maybe(fc.constantFrom('José', 'jose', 'Ana')),
});
const ledgers = fc
  .tuple(
    fc.array(fc.tuple(tripFields, fc.array(expenseFields))),
    fc.array(fc.tuple(vehicleId, expenseFields)),
  )
  .map(([logs, own]) => {
    const trips = logs.map(([fields]) => aTrip(fields));
    const ofTrips = logs.flatMap(([, spent], index) =>
      spent.map((fields) => anExpense(trips[index], '', 0, fields)),
    );
    return {
      trips,
      expenses: [
        ...ofTrips,
        ...own.map(([id, fields]) => anExpense(undefined, '', 0, { ...fields, vehicleId: id })),
      ],
    };
  });

const forAnyRecords = (check) =>
  fc.assert(
    fc.asyncProperty(ledgers, async (ledger) =>
      check((await storeWith({ vehicles, ...ledger })).records, ledger),
    ),
    { seed: 7, numRuns: 60 },
  );
const moneyOf = (...parts) =>
  ['revenue', 'expenses', 'profit'].map((name) => sumOf(parts, ({ totals }) => totals[name]));

test("trips and expenses without a trip add up to Home's month", () =>
  forAnyRecords(async (records, ledger) => {
    for (const month of MONTHS) {
      const logs = tripLogs(ledger).filter(
        ({ trip }) => trip.startDate.startsWith(month) && trip.status !== 'cancelled',
      );
      const own = ledger.expenses.filter(({ tripId, date }) => !tripId && date.startsWith(month));
      expect((await monthFigures(records, month)).totals.profit).toBe(
        sumOf(logs.map(summarizeTrip), tripProfit) - sumOf(own, (expense) => expense.amount),
      );
    }
  }));

test('vehicles add up to the fleet, and so do drivers, clients and routes', () =>
  forAnyRecords(async (records) => {
    for (const month of MONTHS.slice(0, 4)) {
      const fleet = await monthFigures(records, month);
      expect(moneyOf(...(await compareVehicles(records, month, TODAY, ignore)))).toEqual(moneyOf(fleet));
      for (const by of TRIP_GROUPINGS) {
        const [, , profit] = moneyOf(...(await compareTripGroups(records, month, by, ignore)));
        expect(profit - fleet.totals.expensesWithoutTrip).toBe(fleet.totals.profit);
      }
    }
  }));

test('months add up to the year, after truck costs too', () =>
  forAnyRecords(async (records) => {
    const [year, ...months] = await Promise.all(
      ['2026', ...MONTHS].map((period) => compareVehicles(records, period, TODAY, ignore)),
    );
    expect(moneyOf(...months.flat())).toEqual(moneyOf(...year));
    expect(sumOf(months.flat(), ({ estimate }) => estimate.result)).toBe(
      sumOf(year, ({ estimate }) => estimate.result),
    );
  }));

async function everyFigure(records, ledger) {
  const trips = tripLogs(ledger).map(async (log) => {
    const history = await vehicleHistory(records, log.trip.vehicleId, insightDays(log, TODAY));
    return [
      tripFigures(summarizeTrip(log), TODAY),
      tripInsights(log, { history, costs, today: TODAY }),
      offerPrefill(history, log.trip.startDate),
    ];
  });
  const lists = [
    compareVehicles(records, '2026', TODAY, ignore),
    compareTripGroups(records, '2026', 'driver', ignore),
    findTrips(records, {}),
  ];
  return Promise.all([...trips, ...lists, ...MONTHS.map((month) => monthFigures(records, month))]);
}

test('the order of entry changes nothing', () =>
  forAnyRecords(async (records, ledger) => {
    const { store } = await storeWith({ vehicles, trips: [...ledger.trips].reverse() });
    for (const expense of [...ledger.expenses].reverse()) {
      await store.commit(() => ({
        put: { trips: ledger.trips.filter(({ id }) => id === expense.tripId), expenses: [expense] },
      }));
    }
    expect(await everyFigure(await store.read(), ledger)).toEqual(await everyFigure(records, ledger));
  }));

test('no figure is NaN, Infinity or −0', () =>
  forAnyRecords(async (records, ledger) => {
    const numbersIn = (value) =>
      typeof value === 'object'
        ? Object.values(value).flatMap(numbersIn)
        : typeof value === 'number'
          ? [value]
          : [];
    expect(
      numbersIn(await everyFigure(records, ledger)).filter(
        (value) => !Number.isFinite(value) || Object.is(value, -0),
      ),
    ).toEqual([]);
  }));

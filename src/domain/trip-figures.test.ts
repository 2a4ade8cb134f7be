import {
  amountToReceive,
  commissionOf,
  freightByWeight,
  summarizeTrip,
  tripBalance,
  tripDistance,
  tripFigures,
} from './trip-figures';
import { anExpense, aTrip, cents } from '../../test/fakes/records';

const figuresOf = (trip, expenses = [], today = '2026-03-20') =>
  tripFigures(summarizeTrip({ trip, expenses }), today);

test('19,400 of freight over 8,150 km and 13 days leaves 7,986', () => {
  const trip = aTrip({
    freightAmount: cents(19_400),
    advanceAmount: cents(9000),
    commissionPercent: 20,
    plannedKm: 8150,
    startDate: '2025-12-01',
    endDate: '2025-12-13',
  });
  const expenses = [anExpense(trip, 'fuel', 7079), anExpense(trip, 'toll', 455)];
  expect(summarizeTrip({ trip, expenses }).spending.commission).toBe(cents(3880));
  expect(figuresOf(trip, expenses)).toMatchObject({
    revenue: cents(19_400),
    expenses: cents(11_414),
    profit: cents(7986),
    margin: 41.2,
    costPerKm: 140,
    revenuePerKm: 238,
    profitPerKm: 98,
    profitPerDay: cents(614.31),
  });
});

test('without freight there is no margin, and without distance no figure per km', () => {
  expect(figuresOf(aTrip({ freightAmount: 0 }))).toMatchObject({
    margin: undefined,
    costPerKm: undefined,
    profitPerKm: undefined,
  });
});

test.each([
  [
    { startOdometer: 0, endOdometer: 900, plannedKm: 800 },
    { km: 900, planned: false },
  ],
  [
    { startOdometer: 900, endOdometer: 900, plannedKm: 800 },
    { km: 800, planned: true },
  ],
  [{ endOdometer: 900, plannedKm: 0 }, undefined],
])('the distance of %j is %j', (fields, distance) => {
  expect(tripDistance(aTrip(fields))).toEqual(distance);
});

test('an open trip counts its days up to today, and at least one', () => {
  expect(figuresOf(aTrip({ status: 'open' }), [], '2026-03-12').days).toBe(3);
  expect(figuresOf(aTrip({ status: 'open' }), [], '2026-03-01').days).toBe(1);
});

test('commission on the freight less fuel is never below zero', () => {
  const terms = { freightAmount: cents(3000), commissionPercent: 12.5, commissionBase: 'freightLessFuel' };
  expect([commissionOf(terms, cents(999.96)), commissionOf(terms, cents(4200))]).toEqual([cents(250.01), 0]);
});

test('37,420 kg at 277.43 a tonne is 10,381.43', () => {
  expect(freightByWeight(37_420, cents(277.43))).toBe(cents(10_381.43));
});

test('only the unpaid balance of a finished trip is to receive', () => {
  const owed = (fields) => amountToReceive(aTrip({ advanceAmount: cents(3500), ...fields }));
  expect(owed({})).toBe(cents(1500));
  expect(
    [
      { status: 'open' },
      { status: 'cancelled' },
      { balanceReceivedOn: '2026-03-15' },
      { freightAmount: 1 },
    ].map(owed),
  ).toEqual([0, 0, 0, 0]);
  expect(tripBalance(aTrip({ advanceAmount: cents(5200) }))).toBe(cents(-200));
});

import { saveExpense } from '@/domain/changes/expense-changes';
import { cancelTrip, createTrip, updateTrip } from '@/domain/changes/trip-changes';
import { saveVehicle } from '@/domain/changes/vehicle-changes';

import { monthFigures } from './month';
import { latestOdometer } from './odometer';
import { findTrips } from './trips';
import { anExpense, aTrip, aVehicle, cents, NOW } from '../../../test/fakes/records';
import { storeWith } from '../../../test/fakes/store';

const stamp = { id: 'new', now: NOW };
const trip = aTrip({ startDate: '2026-03-30', status: 'open' });
const log = { trip, expenses: [anExpense(trip, 'fuel', 1800, { date: '2026-04-02', odometer: 4_873_200 })] };

let store;
beforeEach(
  async () =>
    ({ store } = await storeWith({
      vehicles: [aVehicle(), aVehicle({ id: 'other' })],
      trips: [trip],
      expenses: log.expenses,
    })),
);
const profit = async (month, vehicleId?) =>
  (await monthFigures(await store.read(), month, vehicleId)).totals.profit;

test('a trip takes its April diesel into March, and one of 1 April counts in April only', async () => {
  await store.commit(() => createTrip(aTrip({ startDate: '2026-04-01', freightAmount: 700 }), [trip], stamp));
  expect([await profit('2026-03'), await profit('2026-04')]).toEqual([cents(3200), 700]);
});

test('expenses follow their trip to another year and vehicle, and keep their dates', async () => {
  await store.commit(() => updateTrip(log, { startDate: '2025-12-31', vehicleId: 'other' }, [trip], NOW));
  expect([await profit('2026-03'), await profit('2025-12', 'other')]).toEqual([0, cents(3200)]);
  expect((await (await store.read()).page({ month: '2025-12', vehicleId: 'other' })).expenses).toMatchObject([
    { date: '2026-04-02', vehicleId: 'other' },
  ]);
});

test.each([
  [false, 0],
  [true, cents(-1800)],
])('cancelling, with keeping the expenses %s', async (keep, april) => {
  await store.commit(() => cancelTrip(log, keep, NOW));
  expect([await profit('2026-03'), await profit('2026-04')]).toEqual([0, april]);
});

test('one open trip per vehicle holds for creating, reopening and moving', () => {
  const update = (fields, edits) => updateTrip({ trip: aTrip(fields), expenses: [] }, edits, [trip], NOW);
  const outcomes = [
    createTrip(trip, [trip], stamp),
    update({}, { status: 'open' }),
    update({ status: 'open', vehicleId: 'other' }, { vehicleId: 'truck' }),
  ];
  expect(outcomes).toEqual(Array(3).fill({ refused: 'vehicleHasOpenTrip', openTrip: trip }));
});

test('a trip cannot end before it starts', () => {
  expect(updateTrip(log, { status: 'finished', endDate: '2026-03-29' }, [], NOW)).toEqual({
    refused: 'endDateBeforeStart',
  });
});

test('a corrected odometer is the latest reading', async () => {
  await store.commit(() =>
    saveExpense(
      { ...log.expenses[0], odometer: 487_320 },
      { vehicleId: 'truck', trip },
      log.expenses[0],
      stamp,
    ),
  );
  expect(await latestOdometer(await store.read(), 'truck')).toEqual({ day: '2026-04-02', km: 487_320 });
});

test.each([
  ['rondonopolis', ['Rondonópolis']],
  [' ÁGUA ', ['Água Boa']],
  ['graos & cia <sul>', ['Água Boa']],
  ['.*', []],
])('a search for "%s" finds %j', async (search, origins) => {
  await store.commit(() => ({
    put: { trips: [aTrip({ origin: 'Água Boa', clientName: 'Grãos & Cia <Sul>', startDate: '2022-01-01' })] },
  }));
  expect((await findTrips(await store.read(), { search })).trips.map((found) => found.trip.origin)).toEqual(
    origins,
  );
});

test('a plate is one vehicle however it is typed, and a foreign one is accepted', () => {
  const save = (plate) =>
    saveVehicle(aVehicle({ plate }), { vehicles: [aVehicle({ plate: 'ABC1234' })], tires: [] }, stamp);
  expect(save('abc-1234').refused).toBe('plateTaken');
  expect(save('AB 123 CD').put.vehicles[0].plate).toBe('AB123CD');
});

test('an axle cannot be taken away from under a tire', () => {
  const records = { vehicles: [aVehicle()], tires: [{ vehicleId: 'truck', position: '5RO' }] };
  expect(saveVehicle(aVehicle({ axles: 4 }), records, { id: 'truck', now: NOW }).refused).toBe(
    'positionInUse',
  );
});

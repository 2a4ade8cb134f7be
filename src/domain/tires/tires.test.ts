import { Dice } from '../../../dev/sample-data/dice';
import { aTire, aVehicle, cents, newId } from '../../../test/fakes/records';
import { actOnTire, correctLastAction, saveTire, undoLastAction } from '../changes/tire-changes';
import { putById, removeById } from '../collections';
import { tireFigures, tireSpending } from './figures';
import { historyOf } from './history';
import { positionsOf } from './positions';

let book;
beforeEach(() => (book = { tires: [], tireEvents: [], vehicles: ['a', 'b'].map((id) => aVehicle({ id })) }));

function apply(change) {
  for (const list of ['tires', 'tireEvents'])
    book = { ...book, [list]: putById(removeById(book[list], change.remove?.[list]), change.put?.[list]) };
  return change.refused;
}
const add = (id, fields?) => apply(saveTire(book, aTire({ id, ...fields }), newId));
const mount = (id, position, vehicleId = 'a', installOdometer = 1000) =>
  add(id, { vehicleId, position, installOdometer });
const act = (id, type, fields?, how = actOnTire) =>
  apply(how(book, id, { type, date: '2026-03-10', vehicleId: 'a', ...fields }, newId));
const tire = (id) => book.tires.find((candidate) => candidate.id === id);
const figures = (km?) => tireFigures(book, new Map([['a', { km }]]))[0];

test('650 and two retreads of 170 over three lives cost 0.0034 per km', () => {
  add('t', { purchaseCost: cents(650) });
  expect(figures().costPerKm).toBeUndefined();
  for (const [from, to] of [
    [0, 100_000],
    [100_000, 200_000],
    [200_000, 290_000],
  ]) {
    act('t', 'install', { position: '1L', odometer: from });
    act('t', to === 290_000 ? 'discard' : 'retread', { odometer: to });
    act('t', 'return', { cost: cents(170) });
  }
  expect(figures()).toMatchObject({
    tire: { retreadCount: 2, totalKm: 290_000 },
    cost: cents(990),
    costPerKm: 0.0034,
  });
});

test('positions follow the axles', () => {
  expect(positionsOf({ axles: 2, singleAxles: [1] })).toEqual([
    '1L',
    '1R',
    '2LO',
    '2LI',
    '2RI',
    '2RO',
    'SPARE',
  ]);
});

test('a mounted tire shows its current run, but stores it only on removal', () => {
  add('t', { vehicleId: 'a', position: '1L', installOdometer: 1000, priorKm: 50_000, priorRetreads: 1 });
  act('t', 'move', { position: '1R', odometer: 5000 });
  expect(figures(11_000)).toMatchObject({
    km: 60_000,
    costPerKm: 0.04,
    tire: { totalKm: 50_000, retreadCount: 1 },
  });
});

test('a spare gains no km', () => {
  mount('t', '1L');
  act('t', 'move', { position: 'SPARE', odometer: 3000 });
  expect(figures(9000).km).toBe(2000);
});

test("a swap between vehicles closes each run on its own vehicle's odometer, and is undone for both", () => {
  mount('t', '1L');
  mount('u', '2RI', 'b', 70_000);
  const move = { vehicleId: 'b', position: '2RI', fromOdometer: 4000, odometer: 75_000 };
  expect([act('t', 'move', move), act('t', 'move', { ...move, swap: true })]).toEqual([
    'positionTaken',
    undefined,
  ]);
  expect(book.tires).toMatchObject([
    { vehicleId: 'b', position: '2RI', installOdometer: 75_000, totalKm: 3000 },
    { vehicleId: 'a', position: '1L', installOdometer: 4000, totalKm: 5000 },
  ]);
  apply(undoLastAction(book, 'u'));
  expect(book.tires).toMatchObject([
    { vehicleId: 'a', totalKm: 0 },
    { vehicleId: 'b', totalKm: 0 },
  ]);
});

test('refuses, with the reason', () => {
  add('t', { fireNumber: 'A12', vehicleId: 'a', position: '1L', installOdometer: 1000 });
  expect(add('u', { fireNumber: ' a12' })).toBe('fireNumberTaken');
  expect(mount('u', '1L')).toBe('positionTaken');
  expect(act('t', 'remove', { odometer: 999 })).toBe('odometerBelowInstall');
  expect(act('t', 'remove', { odometer: 2000, date: '2025-01-01' })).toBe('dateBeforeLastEvent');
  act('t', 'discard', { odometer: 2000 });
  expect([act('t', 'retread'), apply(undoLastAction(book, 't'))]).toEqual(['tireDiscarded', 'tireDiscarded']);
});

test('a mistyped last event can be corrected, even once another tire has taken the position', () => {
  mount('t', '1L');
  act('t', 'remove', { odometer: 910_000 });
  mount('u', '1L');
  expect(apply(undoLastAction(book, 't'))).toBe('positionTaken');
  act('t', 'remove', { odometer: 91_000 }, correctLastAction);
  expect(tire('t').totalKm).toBe(90_000);
});

test('neither undoing nor correcting puts a tire on an axle that its vehicle has lost', () => {
  mount('t', '5LO');
  mount('u', '1L');
  act('t', 'move', { position: '2LO', odometer: 2000 });
  book.vehicles = [aVehicle({ id: 'a', axles: 3 })];

  expect(apply(undoLastAction(book, 't'))).toBe('positionGone');
  expect(act('t', 'move', { position: '1L', odometer: 2000, swap: true }, correctLastAction)).toBe(
    'positionGone',
  );
  expect(book.tires.map(({ position }) => position)).toEqual(['2LO', '1L']);
  act('t', 'move', { position: '3LO', odometer: 2000 }, correctLastAction);
  expect(tire('t').position).toBe('3LO');
});

test('a purchase belongs to the first vehicle, a retread to the last, and an unmounted tire to stock', () => {
  add('spare', { purchaseCost: 100 });
  mount('t', '1L');
  act('t', 'move', { vehicleId: 'b', position: '1L', fromOdometer: 2000, odometer: 10 });
  act('t', 'retread', { odometer: 20, cost: cents(900) });
  expect(tireSpending(book)).toEqual({ '2026-01': { '': 100, a: cents(2400) } });
  act('t', 'return', { date: '2026-04-02', cost: cents(900) });
  expect(tireSpending(book)['2026-04']).toEqual({ b: cents(900) });
});

/** Written apart from the app's own rule: sums the stretch from each event to the next. */
function kmByHistory(history, odometers) {
  return history.reduce((km, { toPosition, odometer, vehicleId }, index) => {
    const next = history[index + 1];
    const end = next ? (next.fromOdometer ?? next.odometer) : odometers.get(vehicleId)?.km;
    return toPosition && toPosition !== 'SPARE' ? km + end - odometer : km;
  }, 0);
}

test.each([1, 2, 3, 4])('random actions never double up a position or miscount km (seed %i)', (seed) => {
  const dice = new Dice(seed);
  const odometers = new Map([
    ['a', { km: 1000 }],
    ['b', { km: 500_000 }],
  ]);
  for (let step = 0; step < 600; step++) {
    for (const reading of odometers.values()) reading.km += dice.whole(0, 900);
    if (step % 25 === 0) add(newId());
    const { id, status, vehicleId: from } = dice.pick(book.tires.slice(-8));
    const usual = { in_use: 'move', stock: 'install', retreading: 'return' }[status];
    const type = dice.chance(0.8)
      ? usual
      : dice.pick(['install', 'move', 'remove', 'remove', 'retread', 'retread', 'discard']);
    const vehicleId = type === 'install' || type === 'move' ? dice.pick(['a', 'b']) : from;
    const action = {
      vehicleId,
      position: dice.pick(['1L', '1R', '2LO', 'SPARE']),
      odometer: odometers.get(vehicleId)?.km,
      fromOdometer: odometers.get(from)?.km,
      swap: dice.chance(0.7),
    };
    if (dice.chance(0.1)) apply(undoLastAction(book, id));
    else act(id, type, action);

    const places = book.tires
      .filter(({ status }) => status === 'in_use')
      .map((each) => each.vehicleId + each.position);
    expect(new Set(places).size).toBe(places.length);
    expect(tireFigures(book, odometers).map(({ km }) => km)).toEqual(
      book.tires.map((each) => kmByHistory(historyOf(book, each.id), odometers)),
    );
  }
  expect(book.tireEvents.filter(({ swapId }) => swapId).length).toBeGreaterThan(20);
});

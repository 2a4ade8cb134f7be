import { deleteExpense } from '@/domain/changes/expense-changes';

import { DamagedRecordsError, NewerRecordsError } from './errors';
import { monthFigures } from './queries/month';
import { findTrips, openTrips, totalToReceive } from './queries/trips';
import { KEPT_STATES } from './sweep';
import { makeRecords } from '../../dev/sample-data/data-sets';
import { PhoneFiles } from '../../test/fakes/phone-files';
import { anExpense, aTrip, aVehicle } from '../../test/fakes/records';
import { contentsOf, openStore, sha1, storeWith } from '../../test/fakes/store';

const [january, march] = [aTrip({ startDate: '2026-01-10' }), aTrip()];
const receipt = anExpense(march, 'toll', 45, { photoPath: 'toll.jpg' });
const addToll = (store, trip = march) =>
  store.commit(() => ({ put: { trips: [trip], expenses: [anExpense(trip, 'toll', 1)] } }));

let files, store;
beforeEach(
  async () =>
    ({ files, store } = await storeWith(
      { vehicles: [aVehicle()], trips: [january, march], expenses: [receipt] },
      { 'toll.jpg': 'AAEC' },
    )),
);

test('changes made at the same moment all land', async () => {
  await Promise.all([addToll(store), addToll(store), store.sweep(), addToll(store)]);
  expect((await contentsOf(openStore(files))).expenses).toHaveLength(4);
});

test('a first commit that is killed leaves an empty store, not a damaged one', async () => {
  const clean = new PhoneFiles();
  await addToll(openStore(clean));
  for (let operation = 0; operation < clean.operations; operation++) {
    const disk = new PhoneFiles();
    disk.failAt(operation, 'tear');
    await expect(addToll(openStore(disk))).rejects.toThrow();
    expect((await contentsOf(openStore(disk.restarted()))).trips).toEqual([]);
  }
});

test('what Home reads and a save writes do not grow with the years', async () => {
  async function bytesWith(months) {
    const generated = makeRecords({ trucks: 3, months, onTheRoad: 1 }, 1, '2026-11-25');
    const disk = (await storeWith(generated)).files.restarted();
    await addToll(openStore(disk), generated.trips.at(-1));
    const restarted = disk.restarted();
    const records = await openStore(restarted).read();
    await Promise.all([
      monthFigures(records, '2026-11'),
      openTrips(records),
      findTrips(records, {}, { atLeast: 5 }),
      totalToReceive(records),
    ]);
    return [restarted.bytesRead, disk.bytesWritten];
  }
  const [oneYear, fiveYears] = [await bytesWith(12), await bytesWith(60)];
  expect(fiveYears[0] / oneYear[0]).toBeLessThan(1.05);
  expect(fiveYears[1] / oneYear[1]).toBeLessThan(1.05);
});

describe('a damaged file', () => {
  test.each(['state.', 'year_', 'page_2026-03'])(
    '(%s) is reported and kept, and the last good copy is offered',
    async (label) => {
      const good = await contentsOf(store);
      await addToll(store);
      const cut = files.pathsWith(label).at(-1);
      files.cutShort(cut);

      const reopened = openStore(files);
      await expect(reopened.read()).rejects.toThrow(DamagedRecordsError);
      await expect(addToll(reopened)).rejects.toThrow(DamagedRecordsError);
      await expect(reopened.sweep()).rejects.toThrow(DamagedRecordsError);
      expect((await reopened.planRecovery()).kind).toBe('earlier');
      await reopened.recover();
      await reopened.sweep();
      expect(await contentsOf(openStore(files))).toEqual(good);
      expect(files.contents.has(`${cut}.kept`)).toBe(true);
    },
  );

  test('is noticed when one digit has changed', async () => {
    const [page] = files.pathsWith('page_2026-01');
    await files.write(page, (await files.readText(page)).replace('500000', '900000'));
    await expect(contentsOf(openStore(files))).rejects.toThrow(DamagedRecordsError);
  });

  test.each(['swept', 'unswept'])(
    'among %s later changes costs only its own page, which is named',
    async (earlierStates) => {
      for (let count = 0; count < KEPT_STATES; count++) await addToll(store);
      if (earlierStates === 'swept') await store.sweep();
      files.contents.delete(files.pathsWith('page_2026-01')[0]);
      expect(await store.planRecovery()).toMatchObject({
        kind: 'salvage',
        losses: [{ month: '2026-01', vehicleId: 'truck' }],
      });
      await store.recover();
      expect(await contentsOf(openStore(files))).toMatchObject({
        trips: [march],
        expenses: { length: 1 + KEPT_STATES },
        photos: { 'toll.jpg': 'AAEC' },
      });
    },
  );

  test('that only summarises is rebuilt from the pages', async () => {
    const before = await monthFigures(await store.read(), '2026-03');
    files.pathsWith('digest_').forEach((path) => files.cutShort(path));
    expect(await monthFigures(await openStore(files).read(), '2026-03')).toEqual(before);
  });

  test('never reads as "no trips", even with every manifest and index gone', async () => {
    const { trips, expenses } = await contentsOf(store);
    ['state.', 'year_', 'digest_']
      .flatMap((label) => files.pathsWith(label))
      .forEach((path) => files.contents.delete(path));
    const reopened = openStore(files);
    await expect(reopened.read()).rejects.toThrow(DamagedRecordsError);
    await reopened.recover();
    expect(await contentsOf(openStore(files))).toMatchObject({
      trips,
      expenses,
      vehicles: [{ id: 'truck' }],
    });
  });
});

test('a restore that cannot list the stored states stops before it touches any', async () => {
  const disk = files.restarted();
  disk.failAt(0, 'hiccup');
  await expect(openStore(disk).replaceAll(async () => ({}))).rejects.toThrow('hiccup');
  expect(disk.contents).toEqual(files.contents);
});

test('records of a newer format are left alone', async () => {
  const manifest = JSON.stringify({ format: 2 });
  await files.write(`data/states/state.99.${await sha1(manifest)}.json`, manifest);
  const before = new Map(files.contents);
  for (const call of ['read', 'sweep', 'recover'])
    await expect(openStore(files)[call]()).rejects.toThrow(NewerRecordsError);
  expect(files.contents).toEqual(before);
});

test('a photo goes once no kept state and no running backup names it', async () => {
  await store.hold(async (held) => {
    await store.commit(() => deleteExpense(receipt, march));
    for (let count = 2; count < KEPT_STATES; count++) await addToll(store);
    await store.sweep();
    expect(await held.photo('toll.jpg')).toBe('AAEC');
  });
  await store.sweep();
  expect(files.pathsWith('toll.jpg')).toHaveLength(1);
  await addToll(store);
  await store.sweep();
  expect(files.pathsWith('toll.jpg')).toEqual([]);
  expect(files.pathsWith('page_2026-03')).toHaveLength(KEPT_STATES);
});

test('erasing leaves no file, even on a full disk', async () => {
  files.failAt(0, 'full');
  await store.erase();
  expect([files.contents.size, (await store.read()).vehicles]).toEqual([0, []]);
});

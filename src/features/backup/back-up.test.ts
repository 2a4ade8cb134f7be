import { isBackupDue } from '@/domain/backup-policy';

import { backUp, backUpIfDue } from './back-up';
import { erasePhoneData } from './erase';
import { restoreFromDrive, restoreFromFile } from './restore';
import { MemoryBackupStore } from '../../../test/fakes/memory-backup-store';
import { aPhone } from '../../../test/fakes/phone';
import { anExpense, aTrip, aVehicle } from '../../../test/fakes/records';
import { contentsOf, openStore } from '../../../test/fakes/store';

const trips = Array.from({ length: 10 }, () => aTrip());
const addTrip = () => phone.store.commit(() => ({ put: { trips: [aTrip()] } }));

let phone;
beforeEach(async () => {
  phone = await aPhone('');
  phone.remote = new MemoryBackupStore(phone.services.cache);
  await phone.store.commit(() => ({ put: { vehicles: [aVehicle()], trips } }));
  await phone.settings.update({ driveConnected: true, backupSchedule: 'daily' });
  await backUpIfDue(phone);
});

test.each([
  ['daily', '2026-03-10', false],
  ['daily', '2026-03-11', true],
  ['weekly', '2026-03-16', false],
  ['weekly', '2026-03-17', true],
  ['off', '2027-01-01', false],
])('a %s backup made on 10 March, on %s: due is %s', (backupSchedule, today, isDue) => {
  expect(
    isBackupDue(
      { driveConnected: true, backupSchedule, lastBackupAt: new Date(2026, 2, 10, 22).toISOString() },
      today,
    ),
  ).toBe(isDue);
});

test('a scheduled run with nothing changed uploads nothing', async () => {
  await phone.settings.update({ lastBackupAt: '2026-01-01T12:00:00.000Z' });
  await backUpIfDue(phone);
  expect(phone.remote.uploads).toBe(1);
  expect(phone.settings.get().lastBackupAt > '2026-01-02').toBe(true);
});

test.each([
  ['fail', 'tryLater'],
  ['timeout', 'offline'],
])('a backup that meets a %s is tried again at each start', async (trouble, problem) => {
  await addTrip();
  phone.remote.trouble = trouble;
  for (const run of [backUp, backUpIfDue, backUpIfDue]) await run(phone);
  expect(phone.backupState.get()).toMatchObject({ problem, failuresInARow: 3 });

  phone.remote.trouble = undefined;
  await backUpIfDue(phone);
  expect([
    phone.settings.get().lastBackupStatus,
    phone.backupState.get().failuresInARow,
    phone.remote.uploads,
  ]).toEqual(['ok', 0, 2]);
});

test('a 401 asks for a new sign-in', async () => {
  phone.remote.trouble = 401;
  await backUp(phone);
  expect([phone.backupState.get().problem, phone.settings.get().driveConnected]).toEqual(['signIn', false]);
});

test("records shrunk to under half wait for the user's word", async () => {
  await phone.store.commit(() => ({ remove: { trips: trips.slice(4) } }));
  await backUp(phone);
  const { paused } = phone.backupState.get();
  expect([paused.reason, phone.remote.uploads]).toEqual(['shrunk', 1]);
  await backUp(phone, paused.remote);
  expect([phone.backupState.get().paused, phone.remote.stored.remote.counts.trips]).toEqual([undefined, 4]);
});

test('damaged records do too, even once they are recovered', async () => {
  await addTrip();
  const { documents } = phone.services;
  documents.cutShort(documents.pathsWith('page_').at(-1));
  phone.store = openStore(documents);
  await backUp(phone);
  expect(phone.backupState.get().paused.reason).toBe('damaged');
  await phone.store.recover();
  await backUp(phone);
  expect([phone.backupState.get().paused.reason, phone.remote.uploads]).toEqual(['damaged', 1]);
});

test('a restore replaces records too damaged to open', async () => {
  const { documents } = phone.services;
  documents.pathsWith('.json').forEach((path) => documents.cutShort(path));
  await restoreFromDrive({ ...phone, store: openStore(documents) });
  expect((await contentsOf(openStore(documents))).trips).toHaveLength(10);
});

test("an older file restored by hand does not overwrite Drive's newer backup", async () => {
  const { text } = phone.remote.stored;
  await addTrip();
  await backUp(phone);
  await restoreFromFile(phone, {
    size: text.length,
    copyTo: (path) => phone.services.cache.write(path, text),
  });
  await backUp(phone);
  expect(phone.backupState.get().paused).toMatchObject({
    reason: 'unseen',
    remote: { counts: { trips: 11 } },
  });
});

test('a file past the size limit is refused before it is copied', async () => {
  await expect(restoreFromFile(phone, { size: 2_000_000_001 })).rejects.toMatchObject({
    problem: 'tooLarge',
  });
});

test('a missing photo is reported, and blocks neither backup nor restore', async () => {
  await phone.store.commit(() => ({
    put: { expenses: [anExpense(undefined, 'toll', 45, { photoPath: 'gone.jpg' })] },
  }));
  await backUp(phone);
  expect(phone.backupState.get().missingPhotos).toBe(1);
  expect(await restoreFromDrive(phone)).toMatchObject({ missingPhotos: 1, counts: { expenses: 1 } });
});

test('a backup is one moment, while the app goes on saving', async () => {
  await addTrip();
  const before = await contentsOf(phone.store);
  const { append } = phone.services.cache;
  phone.services.cache.append = async (...args) => {
    await addTrip();
    await phone.store.sweep();
    return append(...args);
  };
  await backUp(phone);
  await restoreFromDrive(phone);
  expect(await contentsOf(phone.store)).toEqual(before);
});

test('deleting all data leaves no file, setting, draft or token, and spares Drive', async () => {
  const { documents, cache, keyValue, secrets } = phone.services;
  await Promise.all(['temporary/pdf/a.pdf', 'ImagePicker/a.jpg'].map((path) => cache.write(path, 'x')));
  await Promise.all([keyValue.setItem('expense-draft', '{}'), secrets.setItem('google-refresh-token', 'x')]);
  await erasePhoneData(phone);
  await backUpIfDue(phone);
  expect([documents.contents, cache.contents, keyValue.items, secrets.items].map(({ size }) => size)).toEqual(
    [0, 0, 0, 0],
  );
  expect(phone.remote.stored.remote.counts.trips).toBe(10);
});

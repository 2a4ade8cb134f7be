import { restoreBackup } from './restore-backup';
import { writeBackup } from './write-backup';
import { DATA_SETS, makeRecords } from '../../../../dev/sample-data/data-sets';
import { PhoneFiles } from '../../../../test/fakes/phone-files';
import { aVehicle } from '../../../../test/fakes/records';
import { byId, contentsOf, storeWith } from '../../../../test/fakes/store';

let text, original;
beforeAll(async () => {
  const generated = makeRecords({ ...DATA_SETS.sample, months: 2 }, 1, '2026-03-10');
  Object.assign(generated.expenses[0], { photoPath: 'a.jpg', note: 'Grãos & Cia <Sul> "🚚"' });
  const { store, records } = await storeWith(generated, { 'a.jpg': 'AAEC' });
  const cache = new PhoneFiles();
  await writeBackup(records, cache, 'backup.json', () => {});
  [text, original] = [await cache.readText('backup.json'), await contentsOf(store)];
});

async function restore(content) {
  const { store, files } = await storeWith({ vehicles: [aVehicle()] });
  const [cache, filesBefore] = [new PhoneFiles(), new Map(files.contents)];
  await cache.append('backup.json', Buffer.from(content));
  const error = await restoreBackup(store, cache, 'backup.json', () => {}).then(
    () => undefined,
    (refusal) => refusal,
  );
  return { store, error, filesBefore, filesAfter: files.contents };
}

const edited = (edit) => () => {
  const backup = JSON.parse(text);
  edit(backup);
  return JSON.stringify(backup);
};
const withSortedKeys = (json) => JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(json)).sort()));

test.each([
  ['as written', () => text],
  ['with a BOM and Windows line ends', () => `\ufeff${text.replaceAll('\n', '\r\n')}`],
  ['indented', () => JSON.stringify(JSON.parse(text), null, '\t')],
  ['with its times in another zone', () => text.replaceAll('T12:00:00.000Z', 'T09:00:00-03:00')],
  ['with its keys sorted', () => withSortedKeys(text)],
  ['with its expenses shuffled', edited((backup) => (backup.expenses = byId(backup.expenses)))],
])('a backup %s restores every record and photo', async (_name, content) => {
  const { store, error } = await restore(content());
  expect(error).toBeUndefined();
  expect(await contentsOf(store)).toEqual(original);
});

const fromNewerApp = edited((backup) =>
  Object.assign(backup, { schemaVersion: 2, expenses: [{ shape: 'new' }] }),
);

test.each([
  ['newerVersion', fromNewerApp],
  ['newerVersion', () => withSortedKeys(fromNewerApp())],
  ['cutShort', () => text.slice(0, text.length / 2)],
  ['cutShort', () => text.slice(0, -2)],
  ['cutShort', () => '{"app":"rendefrete","schemaVersion":1}'],
  ['cutShort', edited((backup) => backup.expenses.pop())],
  ['foreignFile', () => ''],
  ['foreignFile', () => '%PDF-1.7'],
  ['foreignFile', () => '{"trips":[{"id":1}]}'],
  ['foreignFile', () => Buffer.from(`\ufeff${text}`, 'utf16le')],
  ['foreignFile', () => `{"other":"${'x'.repeat(9_000_000)}"}`],
  ['missingRecord expenses[0].tripId', edited((backup) => (backup.expenses[0].tripId = 'gone'))],
  [
    'missingRecord expenses[0].vehicleId',
    edited((backup) => Object.assign(backup.expenses[0], { tripId: undefined, vehicleId: 'gone' })),
  ],
  ['missingRecord trips[0].vehicleId', edited((backup) => (backup.vehicles = []))],
  ['missingRecord tireEvents[0].tireId', edited((backup) => backup.tires.shift())],
  ['badPhotoName photos[0]', edited((backup) => (backup.photos[0].name = '../../states/a.jpg'))],
  ['badPhotoName expenses[0].photoPath', edited((backup) => (backup.expenses[0].photoPath = '/data/a.jpg'))],
  ['badRecord photos[0]', edited((backup) => (backup.photos[0].base64 = '"><b'))],
  ['badRecord vehicles[0].id', edited((backup) => (backup.vehicles[0].id = '../up'))],
  ['badRecord expenses[1].amount', edited((backup) => (backup.expenses[1].amount = 45.5))],
  ['badRecord expenses[1].id', edited((backup) => (backup.expenses[1].id = backup.expenses[0].id))],
  ['badRecord trips[0].startDate', edited((backup) => (backup.trips[0].startDate = '2026-02-30'))],
])('refuses with "%s", and touches no file (%#)', async (message, content) => {
  const { error, filesBefore, filesAfter } = await restore(content());
  expect(error?.message).toBe(message);
  expect(filesAfter).toEqual(filesBefore);
});

import { Directory, Paths } from 'expo-file-system';

import { expoFileArea } from './files';
import { anExpense, aVehicle } from '../../test/fakes/records';
import { openStore } from '../../test/fakes/store';

const area = expoFileArea(Paths.cache);

test('writes into missing folders, lists, renames and removes', async () => {
  await area.write('a/b/one.part', 'pedágio');
  await area.rename('a/b/one.part', 'one.json');
  expect([
    await area.list('a/b'),
    await area.readText('a/b/one.json'),
    await area.size('a/b/one.json'),
  ]).toEqual([['one.json'], 'pedágio', 8]);
  await area.rename('a', 'gone');
  await area.remove('gone');
  expect([await area.list('a'), await area.list('gone')]).toEqual([[], []]);
});

test('appends and reads ranges of bytes', async () => {
  await area.append('c/bytes', Uint8Array.of(0, 1));
  await area.append('c/bytes', Uint8Array.of(2));
  expect([...(await area.readBytes('c/bytes', 1, 10))]).toEqual([1, 2]);
  expect(await area.readBase64('c/bytes')).toBe('AAEC');
  expect(await area.md5('c/bytes')).toMatch(/^[0-9a-f]{32}$/);
});

test('a missing file has no size and fails to read', async () => {
  await area.remove('missing');
  expect(await area.size('missing')).toBe(0);
  for (const call of ['readText', 'md5', 'rename'])
    await expect(area[call]('missing', 'other')).rejects.toThrow();
});

test("every photo still opens when the app's folder gets a new path", async () => {
  const storeAt = (name) => openStore(expoFileArea(new Directory(Paths.cache, name)));
  const put = {
    vehicles: [aVehicle()],
    expenses: [anExpense(undefined, 'toll', 45, { photoPath: 'toll.jpg' })],
  };
  await storeAt('before-update').commit(() => ({ put, photos: { 'toll.jpg': 'AAEC' } }));
  await area.rename('before-update', 'after-update');
  expect(await (await storeAt('after-update').read()).photo('toll.jpg')).toBe('AAEC');
});

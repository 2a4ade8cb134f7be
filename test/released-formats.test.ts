import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { NO_BACKUP_YET } from '@/domain/backup-policy';
import { defaultSettings } from '@/domain/settings';
import { restoreBackup } from '@/features/backup/file/restore-backup';
import { monthFigures } from '@/storage/queries/month';
import { tireOverview } from '@/storage/queries/tires';
import { openTrips, totalToReceive } from '@/storage/queries/trips';
import { SavedValue } from '@/storage/saved-value';

import { PhoneFiles } from './fakes/phone-files';
import { byId, contentsOf, openStore } from './fakes/store';

// Written by the release that introduced the format. Never regenerate it: add a folder for each new one.
const FOLDER = path.join(__dirname, 'fixtures/version-1');

const files = new PhoneFiles();
for (const name of readdirSync(FOLDER, { recursive: true })) {
  const file = path.join(FOLDER, name);
  if (statSync(file).isFile()) files.contents.set(name.replaceAll(path.sep, '/'), readFileSync(file));
}

async function restoredStore() {
  const store = openStore(new PhoneFiles());
  await restoreBackup(store, files, 'backup.json', () => {});
  return store;
}

test.each([
  ['data folder', async () => openStore(files)],
  ['backup', restoredStore],
])('a version 1 %s opens whole, with the same figures', async (_name, open) => {
  const store = await open();
  const records = await store.read();
  const { photos, ...lists } = await contentsOf(store);
  const written = JSON.parse(await files.readText('backup.json'));
  for (const name in lists) expect(lists[name]).toEqual(byId(written[name]));
  expect(photos).toEqual({ 'receipt.jpg': written.photos[0].base64 });

  expect(await monthFigures(records, '2026-12')).toMatchObject({
    totals: { profit: 798_600, costPerKm: 140 },
    tireSpending: 90_000,
  });
  expect([await totalToReceive(records), await openTrips(records)]).toMatchObject([
    940_000,
    [{ destination: 'Asunción' }],
  ]);
  expect((await tireOverview(records)).figures).toMatchObject([
    { costPerKm: 0.033, tire: { retreadCount: 2 } },
  ]);
});

test('version 1 settings open whole', async () => {
  const items = JSON.parse(await files.readText('async-storage.json'));
  const load = async (key, defaults) =>
    (await SavedValue.load({ getItem: async () => items[key] }, key, defaults)).get();
  expect(await load('settings', defaultSettings('pt'))).toMatchObject({
    theme: 'dark',
    language: 'es',
    currency: 'BRL',
    driveConnected: true,
    backupSchedule: 'weekly',
    lastBackupStatus: 'ok',
  });
  expect((await load('backup', NO_BACKUP_YET)).ownMd5s).toEqual([await files.md5('backup.json')]);
});

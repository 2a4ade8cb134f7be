import type { RecordCounts } from '@/domain/backup-policy';
import type { FileArea } from '@/services/files';
import { pace, type OnProgress } from '@/storage/pace';
import { findTrips, monthsWithTrips } from '@/storage/queries/trips';
import type { Snapshot } from '@/storage/snapshot';

import type { LocalBackup } from '../backup-store';
import { BACKUP_APP, checkSize, SCHEMA_VERSION, type RecordList } from './format';

async function countRecords(records: Snapshot): Promise<RecordCounts> {
  const { tires, tireEvents } = await records.tireBook();
  const { trips, expenses } = records.tally;
  return {
    vehicles: records.vehicles.length,
    trips,
    expenses,
    tires: tires.length,
    tireEvents: tireEvents.length,
  };
}

/** Writes one state of the records to a new file, a page or a photo at a time. */
export async function writeBackup(
  records: Snapshot,
  cache: FileArea,
  path: string,
  onProgress: OnProgress,
): Promise<LocalBackup> {
  const encoder = new TextEncoder();
  const counts = await countRecords(records);
  const pages = await records.pageEntries();
  const months = await monthsWithTrips(records);
  const photoNames = new Set<string>();
  const step = pace(onProgress);
  const steps = 3 + months.length + pages.length + records.tally.photos;
  let stepsDone = 0;
  let bytes = 0;
  let missingPhotos = 0;

  async function write(text: string) {
    const encoded = encoder.encode(text);
    bytes += encoded.length;
    // A file that restore would refuse must never pass for a backup.
    checkSize(bytes);
    await cache.append(path, encoded);
  }

  async function writeList<Part>(
    name: RecordList | 'photos',
    parts: Iterable<Part>,
    read: (part: Part) => Promise<readonly object[]>,
  ) {
    let separator = '\n';
    await write(`,\n"${name}":[`);
    for (const part of parts) {
      await step(stepsDone++ / steps);
      const entries = await read(part);
      if (entries.length === 0) continue;
      await write(separator + entries.map((entry) => JSON.stringify(entry)).join(',\n'));
      separator = ',\n';
    }
    await write(']');
  }

  const header = {
    app: BACKUP_APP,
    schemaVersion: SCHEMA_VERSION,
    createdAt: new Date().toISOString(),
    counts,
  };
  await write(JSON.stringify(header).slice(0, -1));
  await writeList('vehicles', [records], async ({ vehicles }) => vehicles);
  for (const name of ['tires', 'tireEvents'] as const) {
    await writeList(name, [records], async () => (await records.tireBook())[name]);
  }
  await writeList('trips', months, async (period) =>
    (await findTrips(records, { period })).trips.map(({ trip }) => trip),
  );
  await writeList('expenses', pages, async (key) => {
    const { expenses } = await records.page(key);
    for (const { photoPath } of expenses) if (photoPath) photoNames.add(photoPath);
    return expenses;
  });
  await writeList('photos', photoNames, async (name) => {
    const base64 = await records.photo(name);
    if (!base64) missingPhotos += 1;
    return base64 ? [{ name, base64 }] : [];
  });
  await write('}\n');

  return { path, bytes, counts, missingPhotos, md5: await cache.md5(path) };
}

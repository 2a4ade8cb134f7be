import { mergeLedgers } from '@/domain/ledger';
import { compareText } from '@/domain/text';
import { RecordStore } from '@/storage/record-store';

import { PhoneFiles } from './phone-files';
import { nodeCrypto } from '../../dev/stand-ins/node-services';

export const sha1 = nodeCrypto.checksum;
export const openStore = (files) => new RecordStore(files, sha1);

export async function storeWith(put, photos?) {
  const files = new PhoneFiles();
  const store = openStore(files);
  await store.commit(() => ({ put, photos }));
  return { files, store, records: await store.read() };
}

export const byId = (records) => [...records].sort((a, b) => compareText(a.id, b.id));

/** Every record and photo, in a form that two stores can be compared by. */
export async function contentsOf(store) {
  const records = await store.read();
  const pages = await Promise.all((await records.pageEntries()).map((key) => records.page(key)));
  const lists = { vehicles: records.vehicles, ...mergeLedgers(pages), ...(await records.tireBook()) };
  const photos = {};
  for (const { photoPath } of lists.expenses)
    if (photoPath) photos[photoPath] = await records.photo(photoPath);
  const sorted = Object.fromEntries(Object.entries(lists).map(([name, list]) => [name, byId(list)]));
  return JSON.parse(JSON.stringify({ ...sorted, photos }));
}

import { currentDay } from '@/domain/calendar';
import type { Services } from '@/services/services';
import { RecordStore } from '@/storage/record-store';

import { DATA_SETS, makeRecords } from './data-sets';

export async function loadDataSet(
  { documents, crypto }: Services,
  name: string,
  seed: number,
): Promise<void> {
  const dataSet = new Map(Object.entries(DATA_SETS)).get(name);
  if (!dataSet)
    return alert(`There is no data set "${name}". Use one of: ${Object.keys(DATA_SETS).join(', ')}.`);
  const store = new RecordStore(documents, crypto.checksum);
  await store.erase();
  if (dataSet.trucks > 0) await store.commit(() => ({ put: makeRecords(dataSet, seed, currentDay()) }));
}

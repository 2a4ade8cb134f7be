import type { Ledger } from '@/domain/records';

import { unlessDamaged } from './errors';
import type { JsonFiles } from './json-files';
import { ERASED_FOLDER, photosFolder, recordsFolder, SETS_FOLDER, STATES_FOLDER } from './layout';
import { Snapshot } from './snapshot';

export const KEPT_STATES = 4;
export const SET_ASIDE_SUFFIX = '.kept';

/** Every file that a state names. */
export async function filesOf(state: Snapshot): Promise<{ needed: string[]; digests: string[] }> {
  const { years, tires } = state.manifest;
  const indexes = await Promise.all(state.years.map((year) => state.yearIndex(year)));
  const months = indexes.flatMap((index) => Object.values(index.months));
  const entries = [...Object.values(years), ...months.flatMap((month) => Object.values(month.pages))];
  return {
    needed: [...entries.map(({ file }) => file), ...(tires ? [tires] : [])],
    digests: months.map(({ digest }) => digest),
  };
}

/**
 * Deletes the states past the kept ones, and every record file that no kept state names. No commit may
 * run meanwhile. Finding unused photos can take many reads, so that is returned, to run beside commits.
 */
export async function sweepRecords(files: JsonFiles): Promise<() => Promise<void>> {
  const removeOthers = async (folder: string, live: readonly string[]) => {
    const keep = new Set(live);
    for (const name of await files.area.list(folder)) {
      if (!keep.has(name) && !name.endsWith(SET_ASIDE_SUFFIX)) await files.area.remove(`${folder}/${name}`);
    }
  };

  await files.area.remove(ERASED_FOLDER);
  const kept: Snapshot[] = [];
  const named: string[] = [];
  for (const { name } of (await files.list(STATES_FOLDER)).slice(0, KEPT_STATES)) {
    const reading = files.readManifest(name).then(async (manifest) => {
      const state = new Snapshot(files, manifest, name);
      const { needed, digests } = await filesOf(state);
      kept.push(state);
      named.push(...needed, ...digests);
    });
    // Damage to the current state stops the sweep. A damaged earlier one is of no use as a fallback.
    await (kept.length === 0 ? reading : unlessDamaged(reading));
  }
  const [current] = kept;
  if (!current) return async () => {};

  const { set } = current.manifest;
  await removeOthers(
    STATES_FOLDER,
    kept.map((state) => state.revision),
  );
  await removeOthers(
    SETS_FOLDER,
    kept.map((state) => String(state.manifest.set)),
  );
  await removeOthers(recordsFolder(set), named);

  const photos = new Set(await files.area.list(photosFolder(set)));
  return async () => {
    if (photos.size <= current.tally.photos) return;
    const seenPages = new Set<string>();
    for (const state of kept.filter(({ manifest }) => manifest.set === set)) {
      for (const { file } of await state.pageEntries({ where: (tally) => tally.photos > 0 })) {
        if (seenPages.has(file)) continue;
        seenPages.add(file);
        for (const { photoPath } of (await state.read<Ledger>(file)).expenses) photos.delete(photoPath ?? '');
      }
    }
    for (const unused of photos) await files.area.remove(`${photosFolder(set)}/${unused}`);
  };
}

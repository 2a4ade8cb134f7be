import { unlessDamaged } from './errors';
import type { JsonFiles } from './json-files';
import { emptyManifest, recordsFolder, SETS_FOLDER, STATES_FOLDER, type Manifest } from './layout';
import { planSalvage, type Salvage } from './salvage';
import { Snapshot } from './snapshot';
import { filesOf, SET_ASIDE_SUFFIX } from './sweep';

export type RecoveryPlan =
  /** Everything reads after all: the failure was a passing one. */
  | { kind: 'intact'; manifest: Manifest }
  /** The last good copy: the newest earlier state of which every file reads. */
  | { kind: 'earlier'; manifest: Manifest }
  /** A state rebuilt from the last good copy of each page, where no whole one holds as much. */
  | ({ kind: 'salvage'; manifest: Manifest } & Salvage);

export async function planRecovery(files: JsonFiles): Promise<RecoveryPlan> {
  files.forgetAll();
  const verdicts = new Map<string, boolean>();
  const reads = async (state: Snapshot, file: string) => {
    const verdict = verdicts.get(file) ?? Boolean(await unlessDamaged(state.read(file)));
    verdicts.set(file, verdict);
    return verdict;
  };
  const isWhole = async (state: Snapshot) => {
    const named = await unlessDamaged(filesOf(state));
    for (const file of named?.needed ?? []) if (!(await reads(state, file))) return false;
    return named !== undefined;
  };

  const states = await files.list(STATES_FOLDER);
  let newest: Manifest | undefined;
  let lastWhole: Snapshot | undefined;
  for (const [age, { name }] of states.entries()) {
    const manifest = await unlessDamaged(files.readManifest(name));
    newest ??= manifest;
    // What a restore replaced is no earlier copy of the restored records.
    if (!manifest || manifest.set !== newest?.set || !(await isWhole(new Snapshot(files, manifest))))
      continue;
    if (age <= 1) return { kind: age === 0 ? 'intact' : 'earlier', manifest };
    lastWhole = new Snapshot(files, manifest);
    break;
  }

  const manifest = newest ?? emptyManifest(Math.max(0, ...(await files.area.list(SETS_FOLDER)).map(Number)));
  const broken = new Snapshot(files, manifest);
  const lastCommitted = states[0]?.serial ?? Infinity;
  const stored = (await files.list(recordsFolder(manifest.set))).filter(
    ({ serial }) => serial <= lastCommitted,
  );
  const salvage = await planSalvage(broken, stored);

  // Going further back than one change would also throw away sound records on other pages.
  return lastWhole && lastWhole.tally.trips + lastWhole.tally.expenses >= salvage.records
    ? { kind: 'earlier', manifest: lastWhole.manifest }
    : { kind: 'salvage', manifest, ...salvage };
}

/** Renames the unreadable files of a folder, which keeps them from being swept. */
export async function setAsideUnreadable(
  files: JsonFiles,
  folder: string,
  live: readonly string[],
): Promise<void> {
  for (const { name } of await files.list(folder)) {
    if (live.includes(name) || (await unlessDamaged(files.read(folder, name)))) continue;
    await files.area.rename(`${folder}/${name}`, name + SET_ASIDE_SUFFIX);
  }
}

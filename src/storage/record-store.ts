import { isRefusal, type Change, type Refusal } from '@/domain/changes/change';
import type { FileArea } from '@/services/files';

import { applyChange } from './apply-change';
import { DamagedRecordsError, unlessDamaged } from './errors';
import { JsonFiles, type Checksum } from './json-files';
import {
  DATA_FOLDER,
  emptyManifest,
  ERASED_FOLDER,
  recordsFolder,
  SETS_FOLDER,
  STATES_FOLDER,
  type Manifest,
} from './layout';
import { Listeners } from './listeners';
import { NextState } from './next-state';
import { planRecovery, setAsideUnreadable, type RecoveryPlan } from './recovery';
import { rebuild } from './salvage';
import { Snapshot } from './snapshot';
import { filesOf, sweepRecords } from './sweep';
import { TurnQueue } from './turn-queue';

/** The records on disk. A change is stored whole or not at all, before its promise resolves. */
export class RecordStore {
  /** Told after each stored change. */
  readonly changes = new Listeners();
  private files: JsonFiles;
  private current?: Promise<Snapshot>;
  private lastSerial = 0;
  private writes = new TurnQueue();
  private sweeps = new TurnQueue();
  private holds = 0;

  constructor(area: FileArea, checksum: Checksum) {
    this.files = new JsonFiles(area, checksum);
  }

  /** The current state. Rejects with `DamagedRecordsError` when the newest stored one is not whole. */
  read(): Promise<Snapshot> {
    this.current ??= this.open().catch((error: unknown) => {
      this.current = undefined;
      throw error;
    });
    return this.current;
  }

  /** Decides and stores one change. No other change can come between the two. */
  commit<Refused extends Refusal = never>(
    decide: (records: Snapshot) => Promise<Change | Refused> | Change | Refused,
  ): Promise<Refused | undefined> {
    return this.writes.run(async () => {
      const base = await this.read();
      const outcome = await decide(base);
      if (isRefusal(outcome)) return outcome;
      if (!base.revision) await this.publishFirstState();
      const next = new NextState(this.files, base, ++this.lastSerial);
      await applyChange(next, base, outcome);
      await this.publish(await next.finish());
      return undefined;
    });
  }

  /** Keeps one state readable through long work, while changes go on. */
  hold<Result>(work: (records: Snapshot) => Promise<Result>): Promise<Result> {
    return this.withoutSweeps(async () => work(await this.read()));
  }

  /** Fills a new, empty state and then switches to it in one commit. Works on damaged records too. */
  replaceAll<Result>(fill: (next: NextState) => Promise<Result>): Promise<Result & { revision: string }> {
    return this.withoutSweeps(async () => {
      const set = await this.writes.run(async () => {
        const base = await unlessDamaged(this.read());
        if (base && !base.revision) await this.publishFirstState();
        return ++this.lastSerial;
      });
      const next = new NextState(this.files, new Snapshot(this.files, emptyManifest(set)), set);
      const discard = () => this.files.area.remove(`${SETS_FOLDER}/${set}`);
      // A restore that was killed may have left files under this same number.
      await discard();
      try {
        const result = await fill(next);
        const manifest = await next.finish();
        return { ...result, revision: await this.writes.run(() => this.publish(manifest)) };
      } catch (error) {
        await discard();
        throw error;
      }
    });
  }

  planRecovery(): Promise<RecoveryPlan> {
    return this.writes.run(() => planRecovery(this.files));
  }

  /** Plans anew, so that a change stored since the user saw the plan is not thrown away with it. */
  recover(): Promise<void> {
    return this.writes.run(async () => {
      const plan = await planRecovery(this.files);
      await this.noteLastSerial();
      if (plan.kind === 'intact') return void (await this.publish(plan.manifest));

      let { manifest } = plan;
      if (plan.kind === 'salvage') {
        const empty = new Snapshot(this.files, emptyManifest(manifest.set));
        const next = new NextState(this.files, empty, ++this.lastSerial);
        await rebuild(next, new Snapshot(this.files, manifest), plan);
        manifest = await next.finish();
      }
      const revision = await this.publish({ ...manifest, recoveredAt: new Date().toISOString() });
      await setAsideUnreadable(this.files, STATES_FOLDER, [revision]);
      await setAsideUnreadable(
        this.files,
        recordsFolder(manifest.set),
        (await filesOf(await this.read())).needed,
      );
    });
  }

  /** Deletes what no kept state names. Skipped while a state is held. */
  sweep(): Promise<void> {
    return this.sweeps.run(async () => {
      const sweepPhotos = await this.writes.run(async () => {
        await this.read();
        return this.holds > 0 ? undefined : sweepRecords(this.files);
      });
      await sweepPhotos?.();
    });
  }

  /** Deletes every record, earlier state and photo. */
  erase(): Promise<void> {
    const { area } = this.files;
    const eraseFolder = async () => {
      await area.remove(ERASED_FOLDER);
      if ((await area.list(DATA_FOLDER)).length > 0) await area.rename(DATA_FOLDER, ERASED_FOLDER);
      // Before Android 8, renaming a folder leaves its files behind.
      await area.remove(DATA_FOLDER);
      this.files.forgetAll();
      this.current = undefined;
      this.changes.notify();
      await area.remove(ERASED_FOLDER);
    };
    return this.sweeps.run(() => this.writes.run(eraseFolder));
  }

  private async open(): Promise<Snapshot> {
    const name = await this.noteLastSerial();
    if (!name) {
      if ((await this.files.area.list(SETS_FOLDER)).length > 0) throw new DamagedRecordsError(STATES_FOLDER);
      return new Snapshot(this.files, emptyManifest(0));
    }
    const state = new Snapshot(this.files, await this.files.readManifest(name), name);
    await Promise.all(state.manifest.fresh.map((file) => state.read(file)));
    return state;
  }

  /** Makes sure that what is written next sorts after all that is stored. Returns the newest manifest's name. */
  private async noteLastSerial(): Promise<string | undefined> {
    const [newest] = await this.files.list(STATES_FOLDER);
    const serials = [this.lastSerial, newest?.serial ?? 0];
    for (const set of newest ? [] : (await this.files.area.list(SETS_FOLDER)).map(Number)) {
      serials.push(set, (await this.files.list(recordsFolder(set)))[0]?.serial ?? 0);
    }
    this.lastSerial = Math.max(...serials);
    return newest?.name;
  }

  /** Stored before any record file, so that record files without a manifest always mean damage. */
  private publishFirstState(): Promise<string> {
    return this.publish(emptyManifest(0));
  }

  private async publish(contents: Manifest): Promise<string> {
    const manifest = { ...contents, savedAt: new Date().toISOString() };
    const name = await this.files.publishManifest(++this.lastSerial, manifest);
    this.current = Promise.resolve(new Snapshot(this.files, manifest, name));
    this.changes.notify();
    return name;
  }

  private async withoutSweeps<Result>(work: () => Promise<Result>): Promise<Result> {
    this.holds += 1;
    try {
      return await work();
    } finally {
      this.holds -= 1;
    }
  }
}

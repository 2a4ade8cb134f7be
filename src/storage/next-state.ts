import { yearOf, type Month } from '@/domain/calendar';
import { summarizeLedger, withoutCancelled } from '@/domain/ledger';
import { latestReading, readingsOf } from '@/domain/odometer';
import type { Ledger, PageKey, TireBook, Vehicle } from '@/domain/records';
import { tireSpending, type TireSpending } from '@/domain/tires/figures';

import type { JsonFiles } from './json-files';
import { pageLabel, photosFolder, recordsFolder } from './layout';
import type { Digest, Manifest, MonthEntry, PageEntry, YearIndex } from './layout';
import type { Snapshot } from './snapshot';
import { mergeTallies, tallyOf } from './tally';

// Covers every file of an ordinary commit, and keeps the start after a restore quick.
const FRESH_FILES = 8;

interface ChangedMonth {
  pages: Record<string, PageEntry>;
  digest: Digest;
}

/** A state being written beside its base. Nothing of it counts until its manifest is published. */
export class NextState {
  vehicles: Vehicle[];
  private tires?: { file: string; spending: TireSpending };
  private months = new Map<Month, ChangedMonth>();
  private written: string[] = [];

  constructor(
    private files: JsonFiles,
    private base: Snapshot,
    private serial: number,
  ) {
    this.vehicles = base.vehicles;
  }

  page(key: PageKey): Promise<Ledger> {
    const rewritten = this.months.get(key.month)?.pages[key.vehicleId];
    return rewritten ? this.base.read(rewritten.file) : this.base.page(key);
  }

  async putPage(key: PageKey, ledger: Ledger): Promise<void> {
    const file = await this.write(pageLabel(key), ledger);
    const changed = this.months.get(key.month) ?? { pages: {}, digest: {} };
    const reading = latestReading(readingsOf(withoutCancelled(ledger)));
    changed.pages[key.vehicleId] = { file, tally: tallyOf(ledger), reading };
    changed.digest[key.vehicleId] = summarizeLedger(ledger);
    this.months.set(key.month, changed);
  }

  async putTireBook(book: TireBook): Promise<void> {
    this.tires = { file: await this.write('tires', book), spending: tireSpending(book) };
  }

  putPhoto(name: string, base64: string): Promise<void> {
    return this.files.area.write(`${photosFolder(this.base.manifest.set)}/${name}`, base64, 'base64');
  }

  /** Writes the summaries of all that changed, and returns the manifest that names them. */
  async finish(): Promise<Manifest> {
    const years = { ...this.base.manifest.years };
    const tireYears = this.tires ? [...this.base.years, ...Object.keys(this.tires.spending)] : [];
    for (const year of new Set([...this.months.keys(), ...tireYears].map(yearOf))) {
      const index = await this.changedIndex(year);
      if (!index) continue;
      const pages = Object.values(index.months).flatMap((month) => Object.values(month.pages));
      years[year] = { file: await this.write(`year_${year}`, index), tally: mergeTallies(pages) };
    }
    return {
      ...this.base.manifest,
      vehicles: this.vehicles,
      tires: this.tires?.file ?? this.base.manifest.tires,
      years,
      fresh: this.written.slice(-FRESH_FILES),
    };
  }

  private async changedIndex(year: string): Promise<YearIndex | undefined> {
    const ofYear = ([month]: [Month, unknown]) => yearOf(month) === year;
    const before = await this.base.yearIndex(year);
    const changedMonths = [...this.months].filter(ofYear);
    const spending = Object.fromEntries(
      Object.entries(this.tires?.spending ?? before.tireSpending).filter(ofYear),
    );
    if (changedMonths.length === 0 && JSON.stringify(spending) === JSON.stringify(before.tireSpending)) {
      return undefined;
    }

    const months = { ...before.months };
    for (const [month, changed] of changedMonths)
      months[month] = await this.monthEntry(month, changed, months[month]);
    return { months, tireSpending: spending };
  }

  private async monthEntry(month: Month, changed: ChangedMonth, before?: MonthEntry): Promise<MonthEntry> {
    const digest = { ...(await this.base.digest(month)), ...changed.digest };
    const trips = Object.values(digest).flatMap((summary) => summary.trips);
    const names = (field: 'clientName' | 'driverName') =>
      [...new Set(trips.map(({ trip }) => trip[field]))].filter((name) => name !== undefined);
    return {
      digest: await this.files.write(
        recordsFolder(this.base.manifest.set),
        `digest_${month}`,
        this.serial,
        digest,
      ),
      pages: { ...before?.pages, ...changed.pages },
      clients: names('clientName'),
      drivers: names('driverName'),
    };
  }

  private async write(label: string, content: unknown): Promise<string> {
    const file = await this.files.write(recordsFolder(this.base.manifest.set), label, this.serial, content);
    this.written.push(file);
    return file;
  }
}

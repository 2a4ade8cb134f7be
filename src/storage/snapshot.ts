import { yearOf, type Month } from '@/domain/calendar';
import type { Period } from '@/domain/comparison';
import { summarizeLedger, type LedgerSummary } from '@/domain/ledger';
import type { Ledger, PageKey, TireBook, Vehicle } from '@/domain/records';

import { unlessDamaged } from './errors';
import type { JsonFiles } from './json-files';
import {
  photosFolder,
  recordsFolder,
  type Digest,
  type Manifest,
  type PageEntry,
  type YearIndex,
} from './layout';
import { mergeTallies, type Tally } from './tally';

export interface PageFilter {
  vehicleId?: string;
  period?: Period;
  /** Asked of each year before its pages, so it must hold for a year if it holds for any of them. */
  where?: (tally: Tally) => boolean;
}

/** One unchanging state of the records. Files load when a question needs them. */
export class Snapshot {
  constructor(
    private files: JsonFiles,
    readonly manifest: Manifest,
    /** Differs between any two stored states. */
    readonly revision = '',
  ) {}

  get vehicles(): Vehicle[] {
    return this.manifest.vehicles;
  }

  /** Newest first. */
  get years(): string[] {
    return Object.keys(this.manifest.years).sort().reverse();
  }

  get tally(): Tally {
    return mergeTallies(Object.values(this.manifest.years));
  }

  vehicle(id: string | undefined): Vehicle | undefined {
    return this.vehicles.find((vehicle) => vehicle.id === id);
  }

  async tireBook(): Promise<TireBook> {
    return this.manifest.tires ? this.read(this.manifest.tires) : { tires: [], tireEvents: [] };
  }

  async yearIndex(year: string): Promise<YearIndex> {
    const file = this.manifest.years[year]?.file;
    return file ? this.read(file) : { months: {}, tireSpending: {} };
  }

  /** Newest month first. A year's index is read only when the walk reaches it. */
  async *walkPages({ vehicleId, period = '', where = () => true }: PageFilter = {}) {
    for (const year of this.years) {
      const tally = this.manifest.years[year]?.tally;
      if (!year.startsWith(yearOf(period)) || !tally || !where(tally)) continue;
      const { months } = await this.yearIndex(year);
      for (const month of Object.keys(months).sort().reverse()) {
        const pages = Object.entries(month.startsWith(period) ? (months[month]?.pages ?? {}) : {})
          .filter(([id, entry]) => (!vehicleId || id === vehicleId) && where(entry.tally))
          .map(([id, entry]) => ({ ...entry, month, vehicleId: id }));
        if (pages.length > 0) yield { month, pages };
      }
    }
  }

  async pageEntries(filter?: PageFilter): Promise<(PageKey & PageEntry)[]> {
    const entries = [];
    for await (const { pages } of this.walkPages(filter)) entries.push(...pages);
    return entries;
  }

  async page({ month, vehicleId }: PageKey): Promise<Ledger> {
    const file = (await this.yearIndex(yearOf(month))).months[month]?.pages[vehicleId]?.file;
    return file ? this.read(file) : { trips: [], expenses: [] };
  }

  async digest(month: Month): Promise<Digest> {
    const entry = (await this.yearIndex(yearOf(month))).months[month];
    const stored = entry ? await unlessDamaged(this.read<Digest>(entry.digest)) : {};
    if (stored) return stored;

    // A digest only repeats what its pages hold, so losing one loses nothing.
    const rebuilt: Digest = {};
    for (const vehicleId in entry?.pages)
      rebuilt[vehicleId] = summarizeLedger(await this.page({ month, vehicleId }));
    return rebuilt;
  }

  /** One summary for each vehicle that has records in the month. */
  async summaries(month: Month, vehicleId?: string): Promise<LedgerSummary[]> {
    if (vehicleId) return [summarizeLedger(await this.page({ month, vehicleId }))];
    return Object.values(await this.digest(month));
  }

  /** Base64, or undefined when the file is gone. A missing photo blocks nothing. */
  async photo(name: string): Promise<string | undefined> {
    const path = `${photosFolder(this.manifest.set)}/${name}`;
    return (await this.files.area.size(path)) ? this.files.area.readBase64(path) : undefined;
  }

  read<Content>(file: string): Promise<Content> {
    return this.files.read(recordsFolder(this.manifest.set), file);
  }
}

import type { Month } from '@/domain/calendar';
import type { LedgerSummary } from '@/domain/ledger';
import type { Reading } from '@/domain/odometer';
import type { PageKey, Vehicle } from '@/domain/records';
import type { TireSpending } from '@/domain/tires/figures';

import type { Tally } from './tally';

export const FORMAT_VERSION = 1;

export const DATA_FOLDER = 'data';
/** What the data folder is renamed to, in one step, before it is deleted file by file. */
export const ERASED_FOLDER = 'erased';
export const STATES_FOLDER = `${DATA_FOLDER}/states`;
export const SETS_FOLDER = `${DATA_FOLDER}/sets`;

export const recordsFolder = (set: number) => `${SETS_FOLDER}/${set}/records`;
export const photosFolder = (set: number) => `${SETS_FOLDER}/${set}/photos`;

/** One whole state of the records. Publishing a manifest is what commits. */
export interface Manifest {
  format: number;
  savedAt: string;
  /** The folder of its files. A restore fills a new one, so it never touches live files. */
  set: number;
  /** Few and always needed. Held here, every kept state is also a spare copy of them. */
  vehicles: Vehicle[];
  tires?: string;
  years: Record<string, { file: string; tally: Tally }>;
  /** The files written just before it. A power cut may lose them, so opening checks them. */
  fresh: string[];
  /** When damage last cost these records some of their changes. */
  recoveredAt?: string;
}

export interface PageEntry {
  file: string;
  tally: Tally;
  reading?: Reading;
}

export interface MonthEntry {
  digest: string;
  pages: Record<string, PageEntry>;
  clients: string[];
  drivers: string[];
}

export interface YearIndex {
  months: Record<Month, MonthEntry>;
  tireSpending: TireSpending;
}

/** A month's pages summarised by vehicle id, so that a whole fleet's month is one read. */
export type Digest = Record<string, LedgerSummary>;

export function emptyManifest(set: number): Manifest {
  return { format: FORMAT_VERSION, savedAt: '', set, vehicles: [], years: {}, fresh: [] };
}

/** Every stored JSON file is named `<label>.<serial>.<checksum>.json`. */
export interface StoredName {
  name: string;
  label: string;
  serial: number;
  checksum: string;
}

export function storedName(label: string, serial: number, checksum: string): string {
  return `${label}.${serial}.${checksum}.json`;
}

/** Newest first. Other names, such as those of half-written and set-aside files, are passed over. */
export function parseNames(names: readonly string[]): StoredName[] {
  return names
    .filter((name) => /^[\w-]+\.\d+\.\w+\.json$/.test(name))
    .map((name) => {
      const [label = '', serial, checksum = ''] = name.split('.');
      return { name, label, serial: Number(serial), checksum };
    })
    .sort((a, b) => b.serial - a.serial);
}

export function pageLabel({ month, vehicleId }: PageKey): string {
  return `page_${month}_${vehicleId}`;
}

export function pageKeyOf(label: string): PageKey | undefined {
  const [kind, month, vehicleId] = label.split('_');
  return kind === 'page' && month && vehicleId ? { month, vehicleId } : undefined;
}

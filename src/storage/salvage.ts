import { groupBy } from '@/domain/collections';
import { LIMITS } from '@/domain/limits';
import type { Ledger, PageKey, TireBook, Vehicle } from '@/domain/records';

import { unlessDamaged } from './errors';
import { pageKeyOf, parseNames, type StoredName } from './layout';
import type { NextState } from './next-state';
import type { Snapshot } from './snapshot';

export interface Salvage {
  /** The newest readable copy of each page and of the tires, newest first. */
  copies: StoredName[];
  /** The parts that go back to an older copy, or have none. */
  losses: (PageKey | 'tires')[];
  /** How many trips and expenses the copies hold. */
  records: number;
}

export async function planSalvage(broken: Snapshot, stored: readonly StoredName[]): Promise<Salvage> {
  // The indexes that still read also know of files that have vanished from the folder.
  const indexed = broken.manifest.tires ? [broken.manifest.tires] : [];
  for (const period of broken.years) {
    const entries = await unlessDamaged(broken.pageEntries({ period }));
    indexed.push(...(entries ?? []).map(({ file }) => file));
  }

  const salvage: Salvage = { copies: [], losses: [], records: 0 };
  const known = parseNames([...new Set([...indexed, ...stored.map(({ name }) => name)])]);
  for (const [label, versions] of groupBy(known, (file) => file.label)) {
    const part = label === 'tires' ? label : pageKeyOf(label);
    if (!part) continue;
    for (const version of versions) {
      const content = await unlessDamaged(broken.read<Partial<Ledger>>(version.name));
      if (!content && version === versions[0]) salvage.losses.push(part);
      if (!content) continue;
      salvage.copies.push(version);
      salvage.records += (content.trips?.length ?? 0) + (content.expenses?.length ?? 0);
      break;
    }
  }
  salvage.copies.sort((a, b) => b.serial - a.serial);
  return salvage;
}

/** Fills an empty state from the salvaged copies. Every summary is made anew from the pages. */
export async function rebuild(next: NextState, broken: Snapshot, { copies }: Salvage): Promise<void> {
  const vehicleIds = new Set<string | undefined>();
  const seen = new Set<string>();
  // An older copy may still hold a record that has since moved to another page.
  const isFirstSight = ({ id }: { id: string }) => !seen.has(id) && Boolean(seen.add(id));

  for (const { name, label } of copies) {
    const key = pageKeyOf(label);
    if (key) {
      const page = await broken.read<Ledger>(name);
      const trips = page.trips.filter(isFirstSight);
      const expenses = page.expenses
        .filter(({ tripId }) => !tripId || trips.some(({ id }) => id === tripId))
        .filter(isFirstSight);
      await next.putPage(key, { trips, expenses });
      if (trips.length + expenses.length > 0) vehicleIds.add(key.vehicleId);
    } else {
      const book = await broken.read<TireBook>(name);
      await next.putTireBook(book);
      for (const event of book.tireEvents) vehicleIds.add(event.vehicleId);
    }
  }

  const unknownIds = [...vehicleIds].flatMap((id) => (id && !broken.vehicle(id) ? [id] : []));
  next.vehicles = [...broken.vehicles, ...unknownIds.map(vehicleToRename)];
}

/** Keeps records reachable when every copy of their vehicle is lost. The user types the plate again. */
function vehicleToRename(id: string, index: number): Vehicle {
  const createdAt = new Date().toISOString();
  const layout = { axles: LIMITS.maxAxles, singleAxles: [1] };
  return { id, plate: String(index + 1), nickname: '', ...layout, costs: [], archived: false, createdAt };
}

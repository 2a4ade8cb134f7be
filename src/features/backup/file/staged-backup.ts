import { z } from 'zod/v3';

import type { RecordCounts } from '@/domain/backup-policy';
import { groupBy } from '@/domain/collections';
import { expenseRef, tripRef, type Expense, type Records, type Trip } from '@/domain/records';
import { photoName } from '@/domain/schema-fields';
import { expenseSchema, tripSchema, vehicleSchema } from '@/domain/schemas';
import { tireEventSchema, tireSchema } from '@/domain/tires/schemas';
import { applyToPages } from '@/storage/apply-change';
import { pageLabel } from '@/storage/layout';
import type { NextState } from '@/storage/next-state';

import { BackupError } from '../backup-error';
import { checkRecords } from './check-records';
import type { RecordList } from './format';
import type { Entry } from './read-entries';

const photoSchema = z.object({
  name: photoName,
  base64: z.string().refine((text) => text.length % 4 === 0 && !/[^A-Za-z0-9+/=]|=[^=]/.test(text)),
});

/** Validates a backup's records one by one and writes them into a state that is not yet in use. */
export class StagedBackup {
  readonly counts: RecordCounts = { vehicles: 0, trips: 0, expenses: 0, tires: 0, tireEvents: 0 };
  private held: Omit<Records, 'expenses'> = { vehicles: [], trips: [], tires: [], tireEvents: [] };
  private tripsById = new Map<string, Trip>();
  private unfiledTrips?: Map<string, Trip[]>;
  private ids = new Set<string>();
  private photos = { wanted: new Set<string>(), found: new Set<string>() };
  private expenseVehicles = new Map<string, string>();
  /** The run of expenses that belong to one page. Ours are written in such runs, so each page is written once. */
  private run = { label: '', expenses: [] as Expense[] };
  /** Expenses read before their trips, as in a file whose keys some tool has sorted. */
  private early: { expense: Expense; place: string }[] = [];

  constructor(private next: NextState) {}

  add({ section, value }: Entry): Promise<void> | void {
    switch (section) {
      case 'vehicles':
        return void this.held.vehicles.push(this.parse(section, vehicleSchema, value));
      case 'tires':
        return void this.held.tires.push(this.parse(section, tireSchema, value));
      case 'tireEvents':
        return void this.held.tireEvents.push(this.parse(section, tireEventSchema, value));
      case 'trips': {
        const trip = this.parse(section, tripSchema, value);
        this.tripsById.set(trip.id, trip);
        return void this.held.trips.push(trip);
      }
      case 'expenses': {
        const place = `expenses[${this.counts.expenses}]`;
        const expense = this.parse(section, expenseSchema, value);
        return this.counts.trips === 0 ? void this.early.push({ expense, place }) : this.file(expense, place);
      }
      case 'photos':
        return this.addPhoto(value);
    }
  }

  /** Checks what only the whole can show, and writes the rest. Returns how many photos the file lacks. */
  async finish(): Promise<number> {
    checkRecords(this.held);
    for (const { expense, place } of this.early) await this.file(expense, place);
    await this.endRun();
    for (const [vehicleId, place] of this.expenseVehicles) {
      if (!this.held.vehicles.some(({ id }) => id === vehicleId))
        throw new BackupError('missingRecord', `${place}.vehicleId`);
    }
    await applyToPages(this.next, {}, { trips: [...this.tripsByPage().values()].flat() });
    await this.next.putTireBook({ tires: this.held.tires, tireEvents: this.held.tireEvents });
    this.next.vehicles = this.held.vehicles;
    return [...this.photos.wanted].filter((name) => !this.photos.found.has(name)).length;
  }

  private parse<Parsed extends { id: string }>(
    list: RecordList,
    schema: z.ZodType<Parsed>,
    value: unknown,
  ): Parsed {
    const place = `${list}[${this.counts[list]++}]`;
    const { data, error } = schema.safeParse(value);
    if (error) {
      const field = error.issues[0]?.path.join('.');
      throw new BackupError(field === 'photoPath' ? 'badPhotoName' : 'badRecord', `${place}.${field}`);
    }
    // A second list of trips would come after their pages were written.
    if (this.ids.has(data.id) || (list === 'trips' && this.unfiledTrips))
      throw new BackupError('badRecord', `${place}.id`);
    this.ids.add(data.id);
    return data;
  }

  private async file(expense: Expense, place: string): Promise<void> {
    const trip = this.tripsById.get(expense.tripId ?? '');
    if (expense.tripId && !trip) throw new BackupError('missingRecord', `${place}.tripId`);
    if (trip && trip.vehicleId !== expense.vehicleId)
      throw new BackupError('badRecord', `${place}.vehicleId`);
    this.expenseVehicles.set(expense.vehicleId, place);
    if (expense.photoPath) this.photos.wanted.add(expense.photoPath);

    const label = pageLabel(expenseRef(expense, trip));
    if (label !== this.run.label) await this.endRun(label);
    this.run.expenses.push(expense);
  }

  private async endRun(nextLabel = ''): Promise<void> {
    const { label, expenses } = this.run;
    const theirTrips = expenses.flatMap(({ tripId = '' }) => this.tripsById.get(tripId) ?? []);
    const trips = [...new Set([...(this.tripsByPage().get(label) ?? []), ...theirTrips])];
    this.tripsByPage().delete(label);
    this.run = { label: nextLabel, expenses: [] };
    await applyToPages(this.next, {}, { trips, expenses });
  }

  private tripsByPage(): Map<string, Trip[]> {
    return (this.unfiledTrips ??= groupBy(this.held.trips, (trip) => pageLabel(tripRef(trip))));
  }

  private async addPhoto(value: unknown): Promise<void> {
    const { data, error } = photoSchema.safeParse(value);
    if (error)
      throw new BackupError(
        error.issues[0]?.path[0] === 'name' ? 'badPhotoName' : 'badRecord',
        `photos[${this.photos.found.size}]`,
      );
    this.photos.found.add(data.name);
    await this.next.putPhoto(data.name, data.base64);
  }
}

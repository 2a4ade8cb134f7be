import { groupBy } from '@/domain/collections';
import { latestReading, type Reading } from '@/domain/odometer';
import { tireFigures, tireReadings } from '@/domain/tires/figures';

import type { Snapshot } from '../snapshot';
import { latestOdometer } from './odometer';

export type TireOverview = Awaited<ReturnType<typeof tireOverview>>;

/** Every tire with its km and cost, up to each vehicle's latest odometer. */
export async function tireOverview(records: Snapshot) {
  const book = await records.tireBook();
  const fromTireWork = groupBy(tireReadings(book), ({ vehicleId }) => vehicleId);
  const odometers = new Map<string, Reading | undefined>();
  for (const { id } of records.vehicles) {
    const fromTrips = await latestOdometer(records, id);
    odometers.set(id, latestReading([...(fromTireWork.get(id) ?? []), ...(fromTrips ? [fromTrips] : [])]));
  }
  return { book, vehicles: records.vehicles, figures: tireFigures(book, odometers) };
}

import type { Records } from '@/domain/records';

import { BackupError } from '../backup-error';

/** Refuses records that point at missing ones, or that break a rule which the screens rely on. */
export function checkRecords({ vehicles, trips, tires, tireEvents }: Omit<Records, 'expenses'>): void {
  const known = new Set([...vehicles, ...tires].map(({ id }) => id));
  const mustExist = (id: string | undefined, place: string) => {
    if (id !== undefined && !known.has(id)) throw new BackupError('missingRecord', place);
  };
  const taken = new Set<string>();
  const mustBeFree = (slot: string, place: string) => {
    if (taken.has(slot)) throw new BackupError('badRecord', place);
    taken.add(slot);
  };

  for (const [index, trip] of trips.entries()) {
    mustExist(trip.vehicleId, `trips[${index}].vehicleId`);
    if (trip.status === 'open') mustBeFree(`open trip of ${trip.vehicleId}`, `trips[${index}].status`);
  }
  for (const [index, tire] of tires.entries()) {
    mustExist(tire.vehicleId, `tires[${index}].vehicleId`);
    if (tire.status === 'in_use')
      mustBeFree(`${tire.position} of ${tire.vehicleId}`, `tires[${index}].position`);
  }
  for (const [index, event] of tireEvents.entries()) {
    for (const field of ['tireId', 'vehicleId', 'fromVehicleId'] as const)
      mustExist(event[field], `tireEvents[${index}].${field}`);
  }
}

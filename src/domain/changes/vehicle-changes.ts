import { putById, removeById } from '../collections';
import type { Records, Tire, TruckCost, Vehicle } from '../records';
import { normalizePlate } from '../text';
import type { Change, Refusal, Stamp } from './change';
import { strandedTire } from '../tires/positions';

export type VehicleInput = Pick<Vehicle, 'plate' | 'nickname' | 'axles' | 'singleAxles'>;
export type VehicleRefusal =
  (Refusal<'plateTaken'> & { vehicle: Vehicle }) | (Refusal<'positionInUse'> & { tire: Tire });

/** Adds the vehicle with the stamp's id, or edits the one that has it. */
export function saveVehicle(
  input: VehicleInput,
  { vehicles, tires }: Pick<Records, 'vehicles' | 'tires'>,
  stamp: Stamp,
): Change | VehicleRefusal {
  const plate = normalizePlate(input.plate);
  const twin = vehicles.find((other) => other.plate === plate && other.id !== stamp.id);
  if (twin) return { refused: 'plateTaken', vehicle: twin };

  const stranded = strandedTire(tires, { ...input, id: stamp.id });
  if (stranded) return { refused: 'positionInUse', tire: stranded };

  const before = vehicles.find(({ id }) => id === stamp.id);
  const base = before ?? { id: stamp.id, costs: [], archived: false, createdAt: stamp.now };
  const singleAxles = input.singleAxles.filter((axle) => axle <= input.axles);
  return { put: { vehicles: [{ ...base, ...input, plate, singleAxles }] } };
}

export function setArchived(vehicle: Vehicle, archived: boolean): Change {
  return { put: { vehicles: [{ ...vehicle, archived }] } };
}

export function deleteVehicle(vehicle: Vehicle, hasRecords: boolean): Change | Refusal<'vehicleHasRecords'> {
  return hasRecords ? { refused: 'vehicleHasRecords' } : { remove: { vehicles: [vehicle] } };
}

export function saveTruckCost(vehicle: Vehicle, cost: TruckCost): Change | Refusal<'endsBeforeStart'> {
  if (cost.lastMonth && cost.lastMonth < cost.firstMonth) return { refused: 'endsBeforeStart' };
  return { put: { vehicles: [{ ...vehicle, costs: putById(vehicle.costs, [cost]) }] } };
}

export function deleteTruckCost(vehicle: Vehicle, costId: string): Change {
  return { put: { vehicles: [{ ...vehicle, costs: removeById(vehicle.costs, [{ id: costId }]) }] } };
}

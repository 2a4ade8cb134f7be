import { z } from 'zod/v3';

import { cents, day, id, name, note, odometer } from '../schema-fields';

const position = z.string().regex(/^([1-9][LR][IO]?|SPARE)$/);
const count = z.number().int().gte(0);

export const tireSchema = z.object({
  id,
  vehicleId: id.optional(),
  fireNumber: name,
  brand: name,
  size: name,
  purchaseDate: day,
  purchaseCost: cents,
  position: position.optional(),
  installOdometer: odometer.optional(),
  status: z.enum(['in_use', 'stock', 'retreading', 'discarded']),
  retreadCount: count,
  totalKm: count,
  // What a tire already in service had behind it when it was entered.
  priorRetreads: count.optional(),
  priorRetreadCost: cents.optional(),
  priorKm: odometer.optional(),
});

export const tireEventSchema = z.object({
  id,
  tireId: id,
  /** Its place in the tire's history. Dates cannot tell, as a day may hold several events. */
  sequence: count,
  type: z.enum(['install', 'move', 'remove', 'retread', 'discard']),
  date: day,
  /** The vehicle the tire went onto, else the one it was last on. `odometer` is this vehicle's. */
  vehicleId: id.optional(),
  odometer: odometer.optional(),
  /** For a move between vehicles: the one left, and its odometer. */
  fromVehicleId: id.optional(),
  fromOdometer: odometer.optional(),
  fromPosition: position.optional(),
  toPosition: position.optional(),
  cost: cents.optional(),
  /** A retread and its cost count from this day. */
  returnedOn: day.optional(),
  /** Shared by the two moves of a swap. */
  swapId: id.optional(),
  note: note.optional(),
});

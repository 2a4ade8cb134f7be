import * as z from 'zod/mini';

import { cents, day, id, name, note, odometer } from '../schema-fields';

const position = z.string().check(z.regex(/^([1-9][LR][IO]?|SPARE)$/));
const count = z.int().check(z.gte(0));

export const tireSchema = z.object({
  id,
  vehicleId: z.optional(id),
  fireNumber: name,
  brand: name,
  size: name,
  purchaseDate: day,
  purchaseCost: cents,
  position: z.optional(position),
  installOdometer: z.optional(odometer),
  status: z.enum(['in_use', 'stock', 'retreading', 'discarded']),
  retreadCount: count,
  totalKm: count,
  // What a tire already in service had behind it when it was entered.
  priorRetreads: z.optional(count),
  priorRetreadCost: z.optional(cents),
  priorKm: z.optional(odometer),
});

export const tireEventSchema = z.object({
  id,
  tireId: id,
  /** Its place in the tire's history. Dates cannot tell, as a day may hold several events. */
  sequence: count,
  type: z.enum(['install', 'move', 'remove', 'retread', 'discard']),
  date: day,
  /** The vehicle the tire went onto, else the one it was last on. `odometer` is this vehicle's. */
  vehicleId: z.optional(id),
  odometer: z.optional(odometer),
  /** For a move between vehicles: the one left, and its odometer. */
  fromVehicleId: z.optional(id),
  fromOdometer: z.optional(odometer),
  fromPosition: z.optional(position),
  toPosition: z.optional(position),
  cost: z.optional(cents),
  /** A retread and its cost count from this day. */
  returnedOn: z.optional(day),
  /** Shared by the two moves of a swap. */
  swapId: z.optional(id),
  note: z.optional(note),
});

import * as z from 'zod/mini';

import { LIMITS } from './limits';
import { CATEGORIES, COMMISSION_BASES, FUEL_VALUES, TRIP_STATUSES } from './records';
import {
  cents,
  day,
  id,
  instant,
  month,
  name,
  note,
  odometer,
  photoName,
  upTo,
  wholeUpTo,
} from './schema-fields';

const listedCost = { id, label: name, firstMonth: month, lastMonth: z.optional(month) };

export const truckCostSchema = z.union([
  z.object({ ...listedCost, period: z.enum(['month', 'year']), amount: cents }),
  // In reais, since a rate keeps four decimals.
  z.object({ ...listedCost, period: z.enum(['km']), perKm: upTo(LIMITS.perKm) }),
]);

export const vehicleSchema = z.object({
  id,
  plate: z.string().check(z.minLength(1), z.maxLength(LIMITS.plateLength)),
  nickname: name,
  axles: z.int().check(z.gte(LIMITS.minAxles), z.lte(LIMITS.maxAxles)),
  /** The axles, counted from the front, with one tire a side. The others have two. */
  singleAxles: z.array(wholeUpTo(LIMITS.maxAxles)),
  costs: z.array(truckCostSchema),
  archived: z.boolean(),
  createdAt: instant,
});

// Empty for a place typed without a state.
const state = z.string().check(z.regex(/^([A-Z]{2})?$/));

export const tripSchema = z.object({
  id,
  vehicleId: id,
  origin: name,
  originState: state,
  destination: name,
  destinationState: state,
  clientName: z.optional(name),
  cargoDescription: z.optional(name),
  cargoWeightKg: z.optional(upTo(LIMITS.kg)),
  pricePerTonne: z.optional(cents),
  freightAmount: cents,
  advanceAmount: cents,
  balanceReceivedOn: z.optional(day),
  plannedKm: z.optional(upTo(LIMITS.km)),
  startOdometer: z.optional(odometer),
  endOdometer: z.optional(odometer),
  startDate: day,
  endDate: z.optional(day),
  status: z.enum(TRIP_STATUSES),
  minFreightRef: z.optional(cents),
  driverName: z.optional(name),
  commissionPercent: z.optional(upTo(LIMITS.percent)),
  commissionBase: z.optional(z.enum(COMMISSION_BASES)),
  createdAt: instant,
  updatedAt: instant,
});

export const expenseSchema = z.object({
  id,
  tripId: z.optional(id),
  vehicleId: id,
  category: z.enum(CATEGORIES),
  amount: cents,
  date: day,
  odometer: z.optional(odometer),
  litres: z.optional(upTo(LIMITS.litres)),
  /** In reais, since a pump price keeps three decimals. */
  pricePerLitre: z.optional(upTo(LIMITS.pricePerLitre)),
  /** Which of a fill's three values came from the other two. */
  derived: z.optional(z.enum(FUEL_VALUES)),
  fullTank: z.optional(z.boolean()),
  /** The listed truck cost that this pays. It has no effect once that cost is deleted. */
  paysCostId: z.optional(id),
  note: z.optional(note),
  photoPath: z.optional(photoName),
  createdAt: instant,
});

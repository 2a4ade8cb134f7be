import { z } from 'zod/v3';

import { LIMITS, STATE_PATTERN } from './limits';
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

const listedCost = { id, label: name, firstMonth: month, lastMonth: month.optional() };

export const truckCostSchema = z.union([
  z.object({ ...listedCost, period: z.enum(['month', 'year']), amount: cents }),
  // In reais, since a rate keeps four decimals.
  z.object({ ...listedCost, period: z.enum(['km']), perKm: upTo(LIMITS.perKm) }),
]);

export const vehicleSchema = z.object({
  id,
  plate: z.string().min(1).max(LIMITS.plateLength),
  nickname: name,
  axles: z.number().int().gte(LIMITS.minAxles).lte(LIMITS.maxAxles),
  /** The axles, counted from the front, with one tire a side. The others have two. */
  singleAxles: z.array(wholeUpTo(LIMITS.maxAxles)),
  costs: z.array(truckCostSchema),
  archived: z.boolean(),
  createdAt: instant,
});

const state = z.string().regex(STATE_PATTERN);

export const tripSchema = z.object({
  id,
  vehicleId: id,
  origin: name,
  originState: state,
  destination: name,
  destinationState: state,
  clientName: name.optional(),
  cargoDescription: name.optional(),
  cargoWeightKg: upTo(LIMITS.kg).optional(),
  pricePerTonne: cents.optional(),
  freightAmount: cents,
  advanceAmount: cents,
  balanceReceivedOn: day.optional(),
  plannedKm: upTo(LIMITS.km).optional(),
  startOdometer: odometer.optional(),
  endOdometer: odometer.optional(),
  startDate: day,
  endDate: day.optional(),
  status: z.enum(TRIP_STATUSES),
  minFreightRef: cents.optional(),
  driverName: name.optional(),
  commissionPercent: upTo(LIMITS.percent).optional(),
  commissionBase: z.enum(COMMISSION_BASES).optional(),
  createdAt: instant,
  updatedAt: instant,
});

export const expenseSchema = z.object({
  id,
  tripId: id.optional(),
  vehicleId: id,
  category: z.enum(CATEGORIES),
  amount: cents,
  date: day,
  odometer: odometer.optional(),
  litres: upTo(LIMITS.litres).optional(),
  /** In reais, since a pump price keeps three decimals. */
  pricePerLitre: upTo(LIMITS.pricePerLitre).optional(),
  /** Which of a fill's three values came from the other two. */
  derived: z.enum(FUEL_VALUES).optional(),
  fullTank: z.boolean().optional(),
  /** The listed truck cost that this pays. It has no effect once that cost is deleted. */
  paysCostId: id.optional(),
  note: note.optional(),
  photoPath: photoName.optional(),
  createdAt: instant,
});

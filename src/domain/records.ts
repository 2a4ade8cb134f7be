import type { infer as Infer } from 'zod/v3';

import { monthOf, type Month } from './calendar';
import type { expenseSchema, tripSchema, truckCostSchema, vehicleSchema } from './schemas';
import type { tireEventSchema, tireSchema } from './tires/schemas';

export const CATEGORIES = ['fuel', 'toll', 'maintenance', 'food', 'lodging', 'other'] as const;
export const TRIP_STATUSES = ['open', 'finished', 'cancelled'] as const;
export const COMMISSION_BASES = ['freight', 'freightLessFuel'] as const;
export const COST_PERIODS = ['month', 'year', 'km'] as const;
export const FUEL_VALUES = ['amount', 'litres', 'pricePerLitre'] as const;

export type Category = (typeof CATEGORIES)[number];
export type TripStatus = (typeof TRIP_STATUSES)[number];
export type CommissionBase = (typeof COMMISSION_BASES)[number];
export type CostPeriod = (typeof COST_PERIODS)[number];
export type FuelValue = (typeof FUEL_VALUES)[number];

export type Vehicle = Infer<typeof vehicleSchema>;
export type TruckCost = Infer<typeof truckCostSchema>;
export type Trip = Infer<typeof tripSchema>;
export type Expense = Infer<typeof expenseSchema>;
export type Tire = Infer<typeof tireSchema>;
export type TireEvent = Infer<typeof tireEventSchema>;

/** Trips with all their expenses, and expenses without a trip. */
export interface Ledger {
  trips: Trip[];
  expenses: Expense[];
}

export interface TireBook {
  tires: Tire[];
  tireEvents: TireEvent[];
}

export interface Records extends Ledger, TireBook {
  vehicles: Vehicle[];
}

export interface TripLog {
  trip: Trip;
  expenses: Expense[];
}

/** The vehicle and accounting month that a record counts in. */
export interface PageKey {
  vehicleId: string;
  month: Month;
}

/** Enough to find a trip or an expense without a search. */
export interface RecordRef extends PageKey {
  id: string;
}

export function tripRef(trip: Trip): RecordRef {
  return { id: trip.id, vehicleId: trip.vehicleId, month: monthOf(trip.startDate) };
}

/** An expense counts in its trip's month, whatever its own date. */
export function expenseRef(expense: Expense, trip: Trip | undefined): RecordRef {
  return { id: expense.id, vehicleId: expense.vehicleId, month: monthOf(trip?.startDate ?? expense.date) };
}

import type { Trip, TripLog } from '../records';
import { replaceTripLog, type Change, type Refusal, type Stamp } from './change';

export type TripInput = Omit<Trip, 'id' | 'createdAt' | 'updatedAt'>;

export type TripRefusal =
  | Refusal<'endOdometerBelowStart'>
  | Refusal<'endDateBeforeStart'>
  | (Refusal<'vehicleHasOpenTrip'> & { openTrip: Trip });

function refusalOf(trip: Trip, openTrips: readonly Trip[]): TripRefusal | undefined {
  if (trip.status === 'open') {
    const openTrip = openTrips.find(({ id, vehicleId }) => vehicleId === trip.vehicleId && id !== trip.id);
    if (openTrip) return { refused: 'vehicleHasOpenTrip', openTrip };
  }
  if (trip.endOdometer !== undefined && trip.endOdometer < (trip.startOdometer ?? 0)) {
    return { refused: 'endOdometerBelowStart' };
  }
  return trip.endDate && trip.endDate < trip.startDate ? { refused: 'endDateBeforeStart' } : undefined;
}

export function createTrip(input: TripInput, openTrips: readonly Trip[], stamp: Stamp): Change | TripRefusal {
  const trip = { ...input, id: stamp.id, createdAt: stamp.now, updatedAt: stamp.now };
  return refusalOf(trip, openTrips) ?? { put: { trips: [trip] } };
}

/**
 * Edits, finishes or reopens a trip. Its expenses follow it to another month or vehicle.
 * A reopened trip keeps its end, so that finishing it again needs no retyping.
 */
export function updateTrip(
  log: TripLog,
  edits: Partial<TripInput>,
  openTrips: readonly Trip[],
  now: string,
): Change | TripRefusal {
  const trip = { ...log.trip, ...edits, updatedAt: now };
  const expenses = log.expenses.map((expense) => ({ ...expense, vehicleId: trip.vehicleId }));
  return refusalOf(trip, openTrips) ?? replaceTripLog(log, { trip, expenses });
}

/** With `keepExpenses` they become the vehicle's, each in the month of its own date. */
export function cancelTrip(log: TripLog, keepExpenses: boolean, now: string): Change {
  return replaceTripLog(log, {
    trip: { ...log.trip, status: 'cancelled', updatedAt: now },
    expenses: keepExpenses
      ? log.expenses.map((expense) => ({ ...expense, tripId: undefined }))
      : log.expenses,
  });
}

export function deleteTrip(log: TripLog): Change {
  return replaceTripLog(log, undefined);
}

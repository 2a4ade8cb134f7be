import type { Period } from './comparison';
import type { Trip, TripStatus } from './records';
import { foldText } from './text';

export const TRIP_GROUPINGS = ['driver', 'client', 'route'] as const;
export type TripGrouping = (typeof TRIP_GROUPINGS)[number];

export interface TripFilter {
  period?: Period;
  vehicleId?: string;
  status?: TripStatus;
  /** `name` is one spelling of `groupName`; empty picks the trips that have none. */
  group?: { by: TripGrouping; name: string };
  /** Words to find in the cities or the client. */
  search?: string;
}

export function placeName(city: string, state: string): string {
  return state ? `${city}/${state}` : city;
}

export function routeName(trip: Trip): string {
  return `${placeName(trip.origin, trip.originState)} → ${placeName(trip.destination, trip.destinationState)}`;
}

/** Names that fold to the same text are one group. */
export function groupName(trip: Trip, by: TripGrouping): string {
  if (by === 'route') return routeName(trip);
  return (by === 'driver' ? trip.driverName : trip.clientName) ?? '';
}

export function tripMatcher({
  period,
  vehicleId,
  status,
  group,
  search,
}: TripFilter): (trip: Trip) => boolean {
  const words = foldText(search ?? '')
    .split(' ')
    .filter(Boolean);
  // The same few cities and clients recur over thousands of trips.
  const folded = new Map<string, string>();
  const fold = (text = '') => {
    const result = folded.get(text) ?? foldText(text);
    folded.set(text, result);
    return result;
  };
  return (trip) =>
    (!period || trip.startDate.startsWith(period)) &&
    (!vehicleId || trip.vehicleId === vehicleId) &&
    (!status || trip.status === status) &&
    (!group || fold(groupName(trip, group.by)) === fold(group.name)) &&
    words.every((word) =>
      [trip.origin, trip.destination, trip.clientName].some((text) => fold(text).includes(word)),
    );
}

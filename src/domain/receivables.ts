import { groupBy, sumOf } from './collections';
import type { Cents } from './money';
import type { Trip } from './records';
import { foldText } from './text';
import { amountToReceive } from './trip-figures';

export interface ClientDebt {
  client: string | undefined;
  total: Cents;
  trips: Trip[];
}

/** Given trips oldest first, the client who has owed the longest comes first. */
export function debtsByClient(trips: readonly Trip[]): ClientDebt[] {
  return [...groupBy(trips, (trip) => foldText(trip.clientName ?? '')).values()].map((owed) => ({
    client: owed[0]?.clientName,
    total: sumOf(owed, amountToReceive),
    trips: owed,
  }));
}

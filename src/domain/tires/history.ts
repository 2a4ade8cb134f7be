import type { Tire, TireBook, TireEvent } from '../records';
import { SPARE } from './positions';

const UNMOUNTED = { vehicleId: undefined, position: undefined, installOdometer: undefined };

/** Oldest first. */
export function historyOf(book: TireBook, tireId: string): TireEvent[] {
  return book.tireEvents.filter((event) => event.tireId === tireId).sort((a, b) => a.sequence - b.sequence);
}

/** The km of a mounted tire's current run, up to its vehicle's odometer. A spare gains none. */
export function runKm(tire: Tire, odometer: number | undefined): number {
  if (tire.position === SPARE || tire.installOdometer === undefined || odometer === undefined) return 0;
  return Math.max(0, odometer - tire.installOdometer);
}

/** A tire's stored state always comes from its events, so the two cannot disagree. */
export function replay(tire: Tire, history: readonly TireEvent[]): Tire {
  return history.reduce(afterEvent, {
    ...tire,
    ...UNMOUNTED,
    status: 'stock',
    retreadCount: tire.priorRetreads ?? 0,
    totalKm: tire.priorKm ?? 0,
  });
}

function afterEvent(tire: Tire, event: TireEvent): Tire {
  const off = {
    ...tire,
    ...UNMOUNTED,
    totalKm: tire.totalKm + runKm(tire, event.fromOdometer ?? event.odometer),
  };
  switch (event.type) {
    case 'install':
    case 'move': {
      const { vehicleId, toPosition: position, odometer } = event;
      const runGoesOn = tire.vehicleId === vehicleId && tire.position !== SPARE && position !== SPARE;
      return runGoesOn
        ? { ...tire, position }
        : { ...off, status: 'in_use', vehicleId, position, installOdometer: odometer };
    }
    case 'remove':
      return { ...off, status: 'stock' };
    case 'retread':
      return event.returnedOn
        ? { ...off, status: 'stock', retreadCount: tire.retreadCount + 1 }
        : { ...off, status: 'retreading' };
    case 'discard':
      return { ...off, status: 'discarded' };
  }
}

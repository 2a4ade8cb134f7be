import type { Day } from '../calendar';
import type { Refusal } from '../changes/change';
import { putById, removeById } from '../collections';
import type { Cents } from '../money';
import type { Tire, TireBook, TireEvent } from '../records';
import { historyOf, replay } from './history';
import { tireAt } from './positions';

export type TireActionType = TireEvent['type'] | 'return';

export interface TireAction {
  type: TireActionType;
  date: Day;
  /** Where an install or a move puts the tire. */
  vehicleId?: string;
  position?: string;
  /** Of the vehicle the tire goes onto, else of the one it comes off. */
  odometer?: number;
  /** Of the vehicle left, in a move between two. */
  fromOdometer?: number;
  cost?: Cents;
  note?: string;
  /** Agrees to trade places with the tire found at the position. */
  swap?: boolean;
}

export type OdometerName = 'odometer' | 'fromOdometer';

export type TireRefusal =
  | Refusal<'tireDiscarded' | 'notAvailable' | 'samePosition' | 'swapHasMovedOn'>
  | (Refusal<'positionTaken' | 'positionGone'> & { tire: Tire })
  | (Refusal<'dateBeforeLastEvent'> & { day: Day })
  | (Refusal<'odometerBelowInstall'> & { name: OdometerName; minimum: number });

export const TIRE_ACTIONS: Record<Tire['status'], readonly TireActionType[]> = {
  in_use: ['move', 'remove', 'retread', 'discard'],
  stock: ['install', 'retread', 'discard'],
  retreading: ['return', 'discard'],
  discarded: [],
};

function withEvents(book: TireBook, put: TireEvent[], removed: TireEvent[] = []): TireBook {
  const changed = { ...book, tireEvents: putById(removeById(book.tireEvents, removed), put) };
  const touched = new Set([...put, ...removed].map(({ tireId }) => tireId));
  const tires = book.tires.map((tire) =>
    touched.has(tire.id) ? replay(tire, historyOf(changed, tire.id)) : tire,
  );
  return { ...changed, tires };
}

function eventFor(book: TireBook, tire: Tire, action: TireAction, id: string): TireEvent | TireRefusal {
  const { type, date, odometer, cost, note } = action;
  if (tire.status === 'discarded') return { refused: 'tireDiscarded' };
  if (!TIRE_ACTIONS[tire.status].includes(type)) return { refused: 'notAvailable' };

  const last = historyOf(book, tire.id).at(-1);
  const lastDay = last?.returnedOn ?? last?.date;
  if (lastDay && date < lastDay) return { refused: 'dateBeforeLastEvent', day: lastDay };
  if (type === 'return')
    return last ? { ...last, returnedOn: date, cost, note } : { refused: 'notAvailable' };

  const mounts = type === 'install' || type === 'move';
  const changesVehicle = type === 'move' && action.vehicleId !== tire.vehicleId;
  if (tire.status === 'in_use') {
    const name = changesVehicle ? 'fromOdometer' : 'odometer';
    const minimum = tire.installOdometer ?? 0;
    if ((action[name] ?? -1) < minimum) return { refused: 'odometerBelowInstall', name, minimum };
  }
  return {
    id,
    tireId: tire.id,
    sequence: (last?.sequence ?? 0) + 1,
    type,
    date,
    vehicleId: mounts ? action.vehicleId : last?.vehicleId,
    odometer: mounts || tire.status === 'in_use' ? odometer : undefined,
    fromPosition: tire.position,
    toPosition: mounts ? action.position : undefined,
    cost,
    note,
    ...(changesVehicle && { fromVehicleId: tire.vehicleId, fromOdometer: action.fromOdometer }),
  };
}

export function applyAction(
  book: TireBook,
  tireId: string,
  action: TireAction,
  newId: () => string,
): TireBook | TireRefusal {
  const tire = book.tires.find(({ id }) => id === tireId);
  if (!tire) return { refused: 'notAvailable' };
  const event = eventFor(book, tire, action, newId());
  if ('refused' in event) return event;

  const occupant = event.toPosition && tireAt(book.tires, event.vehicleId, event.toPosition);
  if (!occupant) return withEvents(book, [event]);
  if (occupant.id === tire.id) return { refused: 'samePosition' };
  if (action.type !== 'move' || !action.swap) return { refused: 'positionTaken', tire: occupant };

  const odometers = event.fromVehicleId && { odometer: action.fromOdometer, fromOdometer: action.odometer };
  const wayBack = {
    ...action,
    ...odometers,
    vehicleId: tire.vehicleId,
    position: tire.position,
    cost: undefined,
  };
  const counterpart = eventFor(book, occupant, wayBack, newId());
  if ('refused' in counterpart) return counterpart;
  return withEvents(
    book,
    [event, counterpart].map((move) => ({ ...move, swapId: event.id })),
  );
}

/** The book as it stood before a tire's last action. A swap is taken back for both of its tires. */
export function withoutLastAction(book: TireBook, tireId: string): TireBook | TireRefusal {
  const last = historyOf(book, tireId).at(-1);
  if (!last) return { refused: 'notAvailable' };
  if (last.returnedOn) return withEvents(book, [{ ...last, returnedOn: undefined }]);

  const events = last.swapId ? book.tireEvents.filter(({ swapId }) => swapId === last.swapId) : [last];
  const allAreLast = events.every((event) => historyOf(book, event.tireId).at(-1) === event);
  return allAreLast ? withEvents(book, [], events) : { refused: 'swapHasMovedOn' };
}

/** The last step that an event records, as it would be typed again. */
export function actionOf(event: TireEvent): TireAction {
  const { vehicleId, toPosition, odometer, fromOdometer, cost, note, returnedOn } = event;
  const step = returnedOn
    ? { type: 'return' as const, date: returnedOn }
    : { type: event.type, date: event.date };
  return { ...step, vehicleId, position: toPosition, odometer, fromOdometer, cost, note };
}

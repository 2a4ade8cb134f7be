import { putById, removeById } from '../collections';
import type { Records, Tire, TireBook } from '../records';
import { foldText } from '../text';
import type { Change, Refusal } from './change';
import { applyAction, withoutLastAction, type TireAction, type TireRefusal } from '../tires/actions';
import { historyOf, replay } from '../tires/history';
import { strandedTire, tireAt } from '../tires/positions';

export type TireInput = Omit<Tire, 'status' | 'retreadCount' | 'totalKm'>;
export type FleetTires = TireBook & Pick<Records, 'vehicles'>;

/** Every tire change ends here, so none can leave a tire in a position that is taken or gone. */
function changeBetween(before: FleetTires, after: TireBook | TireRefusal): Change | TireRefusal {
  if ('refused' in after) return after;
  const unchanged = new Set<unknown>([...before.tires, ...before.tireEvents]);
  const tires = after.tires.filter((tire) => !unchanged.has(tire));
  for (const tire of tires) {
    const rival = tireAt(removeById(after.tires, [tire]), tire.vehicleId, tire.position);
    if (rival) return { refused: 'positionTaken', tire: rival };
  }
  const moved = tires.filter((tire) => tireAt(before.tires, tire.vehicleId, tire.position)?.id !== tire.id);
  for (const vehicle of before.vehicles) {
    const stranded = strandedTire(moved, vehicle);
    if (stranded) return { refused: 'positionGone', tire: stranded };
  }
  return {
    remove: { tireEvents: removeById(before.tireEvents, after.tireEvents) },
    put: { tires, tireEvents: after.tireEvents.filter((event) => !unchanged.has(event)) },
  };
}

/** Adds a tire, mounted if it has a position, or edits the details of one. */
export function saveTire(
  book: FleetTires,
  input: TireInput,
  newId: () => string,
): Change | TireRefusal | Refusal<'fireNumberTaken'> {
  const others = removeById(book.tires, [input]);
  const fireNumber = foldText(input.fireNumber);
  if (others.some((other) => foldText(other.fireNumber) === fireNumber))
    return { refused: 'fireNumberTaken' };

  const tire = replay({ ...input, status: 'stock', retreadCount: 0, totalKm: 0 }, historyOf(book, input.id));
  const saved = { ...book, tires: putById(book.tires, [tire]) };
  const isNew = others.length === book.tires.length;
  if (!isNew || !input.position) return changeBetween(book, saved);

  const { vehicleId, position, installOdometer: odometer, purchaseDate: date } = input;
  return changeBetween(
    book,
    applyAction(saved, tire.id, { type: 'install', date, vehicleId, position, odometer }, newId),
  );
}

export function actOnTire(book: FleetTires, tireId: string, action: TireAction, newId: () => string) {
  return changeBetween(book, applyAction(book, tireId, action, newId));
}

export function correctLastAction(book: FleetTires, tireId: string, action: TireAction, newId: () => string) {
  const earlier = withoutLastAction(book, tireId);
  return changeBetween(book, 'refused' in earlier ? earlier : applyAction(earlier, tireId, action, newId));
}

/** Discarding is final: it can be corrected, but not taken back. */
export function undoLastAction(book: FleetTires, tireId: string): Change | TireRefusal {
  if (historyOf(book, tireId).at(-1)?.type === 'discard') return { refused: 'tireDiscarded' };
  return changeBetween(book, withoutLastAction(book, tireId));
}

export function deleteTire(book: TireBook, tire: Tire): Change {
  return { remove: { tires: [tire], tireEvents: historyOf(book, tire.id) } };
}

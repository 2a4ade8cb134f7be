import { currentDay } from '@/domain/calendar';
import type { Tire, Vehicle } from '@/domain/records';
import { actionOf, type TireAction } from '@/domain/tires/actions';
import { historyOf, replay } from '@/domain/tires/history';
import type { Routes } from '@/navigation/routes';
import { useRecordsOnce } from '@/providers/use-records';

export interface TireActionOpening {
  /** As it stands before the action. */
  tire: Tire;
  tires: Tire[];
  vehicles: Vehicle[];
  initial: TireAction;
  isCorrection: boolean;
}

export function useActionOpening({ tireId, action }: Routes['TireAction']) {
  return useRecordsOnce<TireActionOpening>(async (records) => {
    const { vehicles } = records;
    const book = await records.tireBook();
    const tire = book.tires.find(({ id }) => id === tireId);
    const history = historyOf(book, tireId);
    const last = history.at(-1);
    if (!tire) throw new Error(`Tire ${tireId} no longer exists`);

    if (action === 'correct') {
      if (!last) throw new Error(`Tire ${tireId} has no event to correct`);
      return {
        tire: replay(tire, history.slice(0, -1)),
        tires: book.tires,
        vehicles,
        initial: actionOf(last),
        isCorrection: true,
      };
    }
    const vehicleId = last?.vehicleId ?? vehicles.find(({ archived }) => !archived)?.id;
    const quoted = action === 'return' && { cost: last?.cost, note: last?.note };
    return {
      tire,
      tires: book.tires,
      vehicles,
      initial: { type: action, date: currentDay(), vehicleId, ...quoted },
      isCorrection: false,
    };
  });
}

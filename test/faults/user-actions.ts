import { shiftDay } from '@/domain/calendar';
import { deleteExpense, saveExpense } from '@/domain/changes/expense-changes';
import { actOnTire, saveTire } from '@/domain/changes/tire-changes';
import { cancelTrip, createTrip, deleteTrip, updateTrip } from '@/domain/changes/trip-changes';
import { saveVehicle } from '@/domain/changes/vehicle-changes';
import { tripLogs } from '@/domain/ledger';
import { CATEGORIES } from '@/domain/records';
import { TIRE_ACTIONS } from '@/domain/tires/actions';
import { restoreBackup } from '@/features/backup/file/restore-backup';
import { writeBackup } from '@/features/backup/file/write-backup';

import { PhoneFiles } from '../fakes/phone-files';
import { aTire, aTrip, NOW } from '../fakes/records';
import { openStore } from '../fakes/store';

/** Something that a user could do to these records next, through the app's own domain functions. */
function randomChange(contents, dice) {
  const stamp = { id: dice.id(), now: NOW };
  const day = shiftDay('2026-11-20', dice.whole(0, 60));
  const vehicleId = dice.pick(contents.vehicles)?.id;
  const open = contents.trips.filter(({ status }) => status === 'open');
  const [log, expense, tire] = [tripLogs(contents), contents.expenses, contents.tires].map(dice.pick);
  const tripOf = ({ tripId }) => contents.trips.find(({ id }) => id === tripId);

  const addVehicle = () =>
    saveVehicle(
      { plate: `T${dice.whole(1, 999)}`, nickname: '', axles: 3, singleAxles: [1] },
      contents,
      stamp,
    );
  const addTrip = () =>
    createTrip(aTrip({ vehicleId, startDate: day, status: dice.pick(['open', 'finished']) }), open, stamp);
  function addExpense(owner, before?) {
    const photoPath = dice.chance(0.4) ? `${stamp.id}.jpg` : undefined;
    const input = { category: dice.pick(CATEGORIES), amount: dice.whole(1, 99_999), date: day, photoPath };
    return {
      ...saveExpense(input, owner, before, stamp),
      photos: photoPath && { [photoPath]: btoa(stamp.id) },
    };
  }
  if (!vehicleId) return addVehicle();
  if (!log) return addTrip();

  const choices = [
    addVehicle,
    addTrip,
    addTrip,
    ...Array(4).fill(() => addExpense({ vehicleId: log.trip.vehicleId, trip: log.trip })),
    () => addExpense({ vehicleId }),
    () => updateTrip(log, { vehicleId, startDate: day, endDate: undefined }, open, NOW),
    () => updateTrip(log, { status: log.trip.status === 'open' ? 'finished' : 'open' }, open, NOW),
    () => cancelTrip(log, dice.chance(0.5), NOW),
    () => deleteTrip(log),
    () => saveTire(contents, aTire({ id: stamp.id, purchaseDate: day }), dice.id),
    expense && (() => addExpense({ vehicleId: expense.vehicleId, trip: tripOf(expense) }, expense)),
    expense && (() => deleteExpense(expense, tripOf(expense))),
    tire &&
      (() =>
        actOnTire(
          contents,
          tire.id,
          {
            type: dice.pick(TIRE_ACTIONS[tire.status]),
            date: '2027-01-30',
            vehicleId,
            position: '1L',
            odometer: 5,
            cost: 900,
          },
          dice.id,
        )),
  ];
  return dice.pick(choices.filter(Boolean))();
}

/** `earlierDisks` are this phone's own earlier states, any of which a backup could have been made from. */
export async function randomAction(contents, earlierDisks, dice) {
  if (dice.chance(0.12)) return (store) => store.sweep();
  if (dice.chance(0.02)) return (store) => store.erase();
  if (dice.chance(0.05)) {
    const cache = new PhoneFiles();
    await writeBackup(await openStore(dice.pick(earlierDisks)).read(), cache, 'backup.json', () => {});
    return (store) => restoreBackup(store, cache, 'backup.json', () => {});
  }
  const change = randomChange(contents, dice);
  return (store) => store.commit(() => change);
}

import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import { summarizeLedger } from '@/domain/ledger';
import { DamagedRecordsError } from '@/storage/errors';

import { randomAction } from './user-actions';
import { Dice } from '../../dev/sample-data/dice';
import { PhoneFiles } from '../fakes/phone-files';
import { aVehicle } from '../fakes/records';
import { byId, contentsOf, openStore } from '../fakes/store';

const POWER_CUTS = ['drop', 'reorder'];
const SURVIVED = ['full', 'hiccup'];
const FAULTS = ['kill', 'tear', ...SURVIVED, ...POWER_CUTS];

/** After a power cut the newest state may be lost, but only with notice and only for a whole one. */
async function checkAfterPowerCut(store, wholeStates) {
  let toldOfLosses = false;
  const found = await contentsOf(store).then(
    (contents) => ({ contents, allowed: wholeStates.slice(-2) }),
    async (error) => {
      assert(error instanceof DamagedRecordsError, error);
      toldOfLosses = (await store.planRecovery()).losses?.length > 0;
      await store.recover();
      return { contents: await contentsOf(store), allowed: wholeStates };
    },
  );
  const matches = (state) => isDeepStrictEqual({ ...state, photos: {} }, { ...found.contents, photos: {} });
  assert(toldOfLosses || found.allowed.some(matches), 'the records are no whole state');
}

async function checkStillWorks(disk, store) {
  const records = await store.read();
  for (const key of await records.pageEntries()) {
    const stored = (await records.digest(key.month))[key.vehicleId];
    assert.equal(
      JSON.stringify(stored),
      JSON.stringify(summarizeLedger(await records.page(key))),
      'a summary disagrees with its page',
    );
  }
  const before = await contentsOf(store);
  await store.commit(() => ({ put: { vehicles: [aVehicle()] } }));
  await store.sweep();
  assert.deepEqual(await contentsOf(openStore(disk.restarted())), {
    ...before,
    vehicles: byId([...before.vehicles, aVehicle()]),
  });
}

async function tryFault({ disk, action, states }, operation, kind) {
  const failing = disk.restarted();
  failing.failAt(operation, kind);
  const running = openStore(failing);
  const isConfirmed = await action(running).then(
    () => true,
    () => false,
  );

  const reopened = failing.restarted();
  const store = openStore(reopened);
  if (POWER_CUTS.includes(kind)) {
    await checkAfterPowerCut(store, states);
  } else {
    const found = await contentsOf(store);
    assert(
      states.slice(isConfirmed ? -1 : -2).some((state) => isDeepStrictEqual(state, found)),
      'a confirmed change is lost, or half of one is there',
    );
    if (SURVIVED.includes(kind))
      assert.deepEqual(await contentsOf(running), found, 'the screen shows what is not on disk');
  }
  await checkStillWorks(reopened, store);
}

/** Runs seeded user actions, with every fault at every file operation of each. Returns how many it tried. */
export async function simulate(seed, steps) {
  const dice = new Dice(seed);
  const disks = [new PhoneFiles()];
  const states = [await contentsOf(openStore(disks[0]))];
  let faultPoints = 0;

  for (let step = 0; step < steps; step++) {
    const disk = disks.at(-1);
    const action = await randomAction(states.at(-1), disks, dice);
    const clean = disk.restarted();
    await action(openStore(clean));
    disks.push(clean.restarted());
    states.push(await contentsOf(openStore(clean.restarted())));

    for (let operation = 0; operation < clean.operations; operation++) {
      for (const kind of FAULTS) {
        faultPoints += 1;
        await tryFault({ disk, action, states }, operation, kind).catch((cause) => {
          throw new Error(`Seed ${seed}, step ${step}, ${kind} at operation ${operation}: ${cause.message}`, {
            cause,
          });
        });
      }
    }
  }
  return faultPoints;
}

import { consumptionOf, fuelIntervals } from '@/domain/consumption';
import { summarizeLedger } from '@/domain/ledger';
import { totalsOf } from '@/domain/totals';
import { tripProfit } from '@/domain/trip-figures';

import { DATA_SETS, makeRecords } from './data-sets';

test("a driver's five years are seeded and believable", () => {
  const records = makeRecords(DATA_SETS.driver, 3, '2027-03-19');
  const summary = summarizeLedger(records);
  const { km, revenue } = totalsOf([summary]);
  expect(records).toEqual(makeRecords(DATA_SETS.driver, 3, '2027-03-19'));
  expect([records.trips.length, records.expenses.length]).toEqual([480, 7200]);
  expect(Math.abs(km / 60 - 10_000)).toBeLessThan(1200);
  expect(revenue / 60).toBeGreaterThan(4_600_000);
  expect(Math.abs(consumptionOf(fuelIntervals(records.expenses)).kmPerLitre - 2.5)).toBeLessThan(0.5);
  expect(summary.trips.filter((trip) => tripProfit(trip) < 0).length).toBeGreaterThan(3);
});

import { FREIGHT_TABLES } from '@/config/freight-tables';

import { applicableAxles, CARGO_TYPES, isStale, minimumFreight, tableInForce } from './minimum-freight';
import cases from '../../test/cases/minimum-freight.json';
import { cents } from '../../test/fakes/records';

const latest = FREIGHT_TABLES.at(-1);

test.each(cases)('$axles axles over $distanceKm km on $date is $total', ({ date, total, ...question }) => {
  expect(minimumFreight(tableInForce(FREIGHT_TABLES, date), question).total).toBe(cents(Number(total)));
});

test('a version applies from its first day, and none before the first', () => {
  expect(
    ['2025-07-17', '2026-03-19', '2026-03-20'].map((day) => tableInForce(FREIGHT_TABLES, day)?.effectiveDate),
  ).toEqual([undefined, '2026-03-13', '2026-03-20']);
});

test('without a row, the next lower axle count applies, or else the next higher', () => {
  expect(minimumFreight(latest, { cargoType: 'general', axles: 8, distanceKm: 100 })).toBeUndefined();
  expect([applicableAxles(latest, 'general', 8), applicableAxles(latest, 'container', 2)]).toEqual([7, 3]);
});

test('a table is stale after six months', () => {
  expect(['2027-07-06', '2027-07-07'].map((day) => isStale({ effectiveDate: '2027-01-06' }, day))).toEqual([
    false,
    true,
  ]);
});

describe('the bundled file', () => {
  test('lists its versions oldest first, each once', () => {
    const dates = FREIGHT_TABLES.map(({ effectiveDate }) => effectiveDate);
    expect(dates).toEqual([...new Set(dates)].sort());
  });

  test.each(FREIGHT_TABLES)(
    '$version is complete and well formed',
    ({ legalAct, effectiveDate, returnShare, rows }) => {
      expect(`${legalAct} | ${effectiveDate} | ${returnShare}`).toMatch(
        /^\S.+ \| \d{4}-\d\d-\d\d \| 0\.\d+$/,
      );
      expect(new Set(rows.map(({ cargoType }) => cargoType))).toEqual(new Set(CARGO_TYPES));
      expect(new Set(rows.map(({ cargoType, axles }) => cargoType + axles)).size).toBe(rows.length);
      for (const { axles, perKm, loadUnload } of rows)
        expect(`${axles} ${perKm} ${loadUnload}`).toMatch(/^[2-9] \d{1,2}\.\d{4} \d{3,4}\.\d\d$/);
    },
  );
});

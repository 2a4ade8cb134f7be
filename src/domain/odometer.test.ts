import { doubtAbout, emptyRun, startOdometerAfter } from './odometer';
import { aTrip } from '../../test/fakes/records';

test.each([
  ['2026-03-12', 99_999, 'below'],
  ['2026-03-12', 104_000, undefined],
  ['2026-03-12', 104_001, 'tooFar'],
  ['2026-03-10', 99_500, undefined],
  ['2026-03-10', 1_000_000, 'tooFar'],
  ['2026-03-01', 90_000, undefined],
])('with 100,000 km on 10 March, %s at %i km is %s', (day, km, kind) => {
  expect(doubtAbout({ day, km }, [{ day: '2026-03-10', km: 100_000 }])?.kind).toBe(kind);
});

const last = aTrip({ endDate: '2026-03-12', endOdometer: 101_200 });

test('a start odometer is prefilled only from a trip that ended in the 7 days before', () => {
  expect(
    ['2026-03-11', '2026-03-12', '2026-03-19', '2026-03-20'].map((day) => startOdometerAfter(last, day)),
  ).toEqual([undefined, 101_200, 101_200, undefined]);
});

test('empty km lie between one end and a higher start', () => {
  expect([101_350, 101_200, undefined].map((km) => emptyRun(last, km))).toEqual([
    { km: 150, from: 101_200 },
    undefined,
    undefined,
  ]);
});

import * as fc from 'fast-check';

import { fillAmount } from './fuel-fill';
import { ratio, roundLines, roundTo } from './money';

test('rounds half away from zero, and never to −0', () => {
  expect([roundTo('2.5'), roundTo('-2.5'), roundTo('1.005', 2), roundTo('-0.4')]).toEqual([3, -3, 1.01, 0]);
});

test('a ratio over nothing is unknown', () => {
  expect([ratio(5, 0), ratio(5, undefined)]).toEqual([undefined, undefined]);
});

test('litres × price agrees with whole-number arithmetic', () => {
  const agrees = fc.property(fc.nat(9_999_000), fc.nat(99_000), (millilitres, thousandths) => {
    const exact = (BigInt(millilitres) * BigInt(thousandths) + 5000n) / 10_000n;
    expect(fillAmount({ litres: millilitres / 1000, pricePerLitre: thousandths / 1000 })).toBe(Number(exact));
  });
  fc.assert(agrees, { seed: 7, numRuns: 2000 });
});

test('rounded lines add up to the total rounded once', () => {
  const addsUp = fc.property(fc.nat(1e9), fc.nat(1e9), fc.nat(1e9), (a, b, c) => {
    const lines = roundLines({ a: a / 100, b: b / 100, c: c / 100 });
    expect(lines.a + lines.b + lines.c).toBe(Math.floor((a + b + c + 50) / 100));
    expect(Math.abs(lines.c - c / 100)).toBeLessThan(1);
  });
  fc.assert(addsUp, { seed: 7 });
});

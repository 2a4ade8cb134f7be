import * as fc from 'fast-check';

import { money, number } from '@/components/form/rules';
import { loadLocale } from '@/i18n/load-locale';

import { LIMITS } from './limits';
import { LANGUAGES } from './settings';
import { NUMBER_KINDS, readNumber } from './typed-number';
import cases from '../../test/cases/typed-numbers.json';

const PROBLEMS = { 'too large': 'tooLarge', 'not a number': 'notANumber' };

test.each(cases)('$field in $language: "$typed"', ({ field, language, typed, value, refused }) => {
  const expected = refused ? { problem: PROBLEMS[refused] ?? refused } : { value: Number(value) };
  expect(readNumber(typed, field, language === 'en' ? '.' : ',')).toEqual(expected);
});

test.each([
  ['money', 'R$\u00a01.250,00', { value: 1250 }],
  ['km', '1.200 km', { value: 1200 }],
  ['percent', '12,5%', { value: 12.5 }],
  ['odometer', '487.320.6', { value: 487320 }],
  ['money', '0.500', { problem: 'ambiguous' }],
  ['money', '1,2,3', { problem: 'ambiguous' }],
  ['money', '1.250,005', { problem: 'tooManyDecimals' }],
  ['money', ',', { problem: 'notANumber' }],
  ['money', '9'.repeat(400), { problem: 'tooLarge' }],
  ['count', '2,5', { problem: 'tooManyDecimals' }],
])('%s "%s"', (kind, typed, expected) => {
  expect(readNumber(typed, kind, ',')).toEqual(expected);
});

test.each(LANGUAGES)('whatever a field or a screen shows in %s reads back the same', async (language) => {
  const locale = await loadLocale(language, 'R$');
  const roundTrip = fc.property(
    fc.nat(LIMITS.cents),
    fc.constantFrom(...Object.keys(NUMBER_KINDS)),
    (units, kind) => {
      const { places, max } = NUMBER_KINDS[kind];
      const value = (units % Math.round(max * 10 ** places)) / 10 ** places;
      expect(number(kind).read(number(kind).show(value, locale), locale)).toEqual({ value });
      expect(money.read(locale.format.money(units), locale)).toEqual({ value: units });
    },
  );
  fc.assert(roundTrip, { seed: 7, numRuns: 1000 });
});

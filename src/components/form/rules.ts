import { isAcceptedDay, type Day } from '@/domain/calendar';
import { LIMITS } from '@/domain/limits';
import { toCents, toReais, type Cents } from '@/domain/money';
import { tidyText } from '@/domain/text';
import { NUMBER_KINDS, readNumber, type NumberKind } from '@/domain/typed-number';
import type { Locale } from '@/i18n/locale';

/** How one input's text becomes a value, and how a value is shown for editing. */
export interface Rule<Value> {
  read(typed: string, locale: Locale): { value: Value } | { problem: string };
  show(value: NonNullable<Value>, locale: Locale): string;
  numberKind?: NumberKind;
}

export function text(maxLength: number = LIMITS.nameLength): Rule<string | undefined> {
  return {
    read(typed, { t }) {
      const value = tidyText(typed);
      return value.length > maxLength
        ? { problem: t('problem.tooLong', { max: maxLength }) }
        : { value: value || undefined };
    },
    show: (value) => value,
  };
}

export function number(kind: NumberKind): Rule<number | undefined> {
  const { places, max, style } = NUMBER_KINDS[kind];
  const leastPlaces = kind === 'money' || kind === 'pricePerLitre' || kind === 'perKm' ? 2 : 0;
  return {
    numberKind: kind,
    read(typed, { t, format }) {
      if (!typed.trim()) return { value: undefined };
      const reading = readNumber(typed, kind, format.decimalMark);
      if ('value' in reading) return reading;
      const example = format.digits(places ? 45.5 : 4500, leastPlaces, places, false);
      const problem = reading.problem === 'tooManyDecimals' && !places ? 'notWhole' : reading.problem;
      return { problem: t(`problem.${problem}`, { example, places, max: format.digits(max) }) };
    },
    // "1.200" litres would be ambiguous when it is read back, so fine numbers go ungrouped.
    show: (value, { format }) => format.digits(value, leastPlaces, places, style !== 'fine'),
  };
}

const reais = number('money');

export const money: Rule<Cents | undefined> = {
  ...reais,
  read(typed, locale) {
    const reading = reais.read(typed, locale);
    return 'value' in reading && reading.value ? { value: toCents(reading.value) } : reading;
  },
  show: (cents, locale) => reais.show(toReais(cents), locale),
};

export const day: Rule<Day> = {
  read: (typed, { t }) => (isAcceptedDay(typed) ? { value: typed } : { problem: t('problem.badDate') }),
  show: (value) => value,
};

export const flag: Rule<boolean> = {
  read: (typed) => ({ value: typed !== '' }),
  show: (value) => (value ? 'on' : ''),
};

/** One of a chooser's options, or none for its empty one. */
export function option<Value extends string = string>(): Rule<Value | undefined> {
  return { read: (typed) => ({ value: (typed as Value) || undefined }), show: (value) => value };
}

/** Adds a check of the value that a rule has read. */
export function checked<Value>(
  rule: Rule<Value>,
  problemWith: (value: Value, locale: Locale) => string | false,
): Rule<Value> {
  return {
    ...rule,
    read(typed, locale) {
      const reading = rule.read(typed, locale);
      const problem = 'value' in reading && problemWith(reading.value, locale);
      return problem ? { problem } : reading;
    },
  };
}

export function required<Value>(rule: Rule<Value | undefined>): Rule<Value> {
  return checked(rule, (value, { t }) => value === undefined && t('problem.required')) as Rule<Value>;
}

export function aboveZero(kind: NumberKind): Rule<number> {
  return checked(required(number(kind)), (value, { t }) => value === 0 && t('problem.zero'));
}

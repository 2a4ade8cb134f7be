import { format as formatDate } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { ptBR } from 'date-fns/locale/pt-BR';

import { dateOf, type Day, type Month } from '@/domain/calendar';
import { isYear, type Period } from '@/domain/comparison';
import { toReais, type Cents } from '@/domain/money';
import type { CurrencyLabel, Language } from '@/domain/settings';

export const UNKNOWN = '—';
const NO_BREAK = '\u00a0';

const DAY_FIRST = {
  decimalMark: ',',
  day: 'dd/MM/yyyy',
  shortDay: 'dd/MM',
  month: "MMMM 'de' yyyy",
} as const;

const CONVENTIONS = {
  pt: { tag: 'pt-BR', locale: ptBR, ...DAY_FIRST },
  // The Spanish of Brazil's neighbours. That of Spain would leave 1800 without its thousands mark.
  es: { tag: 'es-AR', locale: es, ...DAY_FIRST },
  en: {
    tag: 'en-US',
    locale: enUS,
    decimalMark: '.',
    day: 'MMM d, yyyy',
    shortDay: 'MMM d',
    month: 'MMMM yyyy',
  },
} as const;

export type Format = ReturnType<typeof createFormat>;

export function createFormat(language: Language, currencyLabel: CurrencyLabel) {
  const conventions = CONVENTIONS[language];
  const currency = currencyLabel === 'none' ? '' : currencyLabel;

  // Making a formatter is slow on Android, so each is kept.
  const formatters = new Map<string, Intl.NumberFormat>();
  function digits(value: number, minimumFractionDigits = 0, maximumFractionDigits = 4, useGrouping = true) {
    const key = `${minimumFractionDigits} ${maximumFractionDigits} ${useGrouping}`;
    const options = { minimumFractionDigits, maximumFractionDigits, useGrouping };
    const formatter = formatters.get(key) ?? new Intl.NumberFormat(conventions.tag, options);
    formatters.set(key, formatter);
    return formatter.format(value);
  }

  /** Every figure passes here, so none can show as NaN, Infinity or −0. */
  const figure = (show: (size: number) => string) => (value: number | undefined) => {
    if (value === undefined || !Number.isFinite(value)) return UNKNOWN;
    const text = show(Math.abs(value));
    return value < 0 && /[1-9]/.test(text) ? `−${text}` : text;
  };
  const priced = (amount: string) => (currency ? currency + NO_BREAK + amount : amount);
  const measure = (unit: string, least: number, most: number) =>
    figure((size) => digits(size, least, most) + NO_BREAK + unit);
  const date = (value: Date, pattern: string) => formatDate(value, pattern, { locale: conventions.locale });
  const capitalized = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

  return {
    tag: conventions.tag,
    decimalMark: conventions.decimalMark,
    currency,
    digits,
    money: figure((cents: Cents) => priced(digits(toReais(cents), 2, 2))),
    /** A price in reais with up to four decimals. */
    rate: figure((reais) => priced(digits(reais, 2))),
    /** A price in reais with exactly four decimals. */
    fineRate: figure((reais) => priced(digits(reais, 4))),
    percent: figure((size) => `${digits(size)}%`),
    km: measure('km', 0, 2),
    kg: measure('kg', 0, 2),
    litres: measure('L', 0, 3),
    kmPerLitre: measure('km/l', 2, 3),
    fileSize: (bytes: number) =>
      bytes < 1e6 ? measure('kB', 0, 0)(Math.ceil(bytes / 1e3)) : measure('MB', 0, 1)(bytes / 1e6),
    day: (day: Day) => date(dateOf(day), conventions.day),
    shortDay: (day: Day) => date(dateOf(day), conventions.shortDay),
    monthName: (month: Month, width: 'MMMM' | 'MMM' = 'MMMM') => date(dateOf(month), width),
    shortMonth: (month: Month) => date(dateOf(month), 'MMM/yyyy'),
    period: (period: Period) =>
      isYear(period) ? period : capitalized(date(dateOf(period), conventions.month)),
    moment: (instant: string) => date(new Date(instant), `${conventions.day} p`),
  };
}

/** The parts of a caption that are present, in one line. */
export function dotted(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

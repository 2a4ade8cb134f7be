import { LIMITS } from './limits';

export type DecimalMark = ',' | '.';
export type NumberProblem = 'notANumber' | 'negative' | 'ambiguous' | 'tooManyDecimals' | 'tooLarge';

/** `fine` kinds keep more than two decimals, so a lone mark in them is never a thousands mark. */
export const NUMBER_KINDS = {
  money: { style: 'grouped', places: 2, max: LIMITS.cents / 100 },
  km: { style: 'grouped', places: 2, max: LIMITS.km },
  kg: { style: 'grouped', places: 2, max: LIMITS.kg },
  count: { style: 'grouped', places: 0, max: 999 },
  odometer: { style: 'dashboard', places: 0, max: LIMITS.odometer },
  litres: { style: 'fine', places: 3, max: LIMITS.litres },
  pricePerLitre: { style: 'fine', places: 3, max: LIMITS.pricePerLitre },
  perKm: { style: 'fine', places: 4, max: LIMITS.perKm },
  kmPerLitre: { style: 'fine', places: 3, max: 99 },
  percent: { style: 'fine', places: 3, max: LIMITS.percent },
} as const;

export type NumberKind = keyof typeof NUMBER_KINDS;

const GROUPED_BY_THREES = /^(\d*|[1-9]\d{0,2}((\.\d{3})+|(,\d{3})+))$/;

/** Reads a number as people type it. Both marks work in every language, and nothing is guessed. */
export function readNumber(
  typed: string,
  kind: NumberKind,
  decimalMark: DecimalMark,
): { value: number } | { problem: NumberProblem } {
  const text = typed.replace(/\s|R?\$|BRL/gi, '').replace(/[.,]?(km|kg|l|%)?$/i, '');
  if (/^[-−][\d.,]+$/.test(text)) return { problem: 'negative' };
  if (!/^[\d.,]*\d$/.test(text)) return { problem: 'notANumber' };

  const markAt = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const role = markAt < 0 ? 'grouping' : roleOfLastMark(text, markAt, kind, decimalMark);
  const whole = role === 'decimal' ? text.slice(0, markAt) : text;
  if (role === 'unclear' || !GROUPED_BY_THREES.test(whole)) return { problem: 'ambiguous' };

  const { style, places, max } = NUMBER_KINDS[kind];
  const keepsFraction = role === 'decimal' && style !== 'dashboard';
  const fraction = keepsFraction ? text.slice(markAt + 1) : '';
  if (/[1-9]/.test(fraction.slice(places))) return { problem: 'tooManyDecimals' };

  const value = Number(`0${whole.replace(/[.,]/g, '')}.${fraction}0`);
  return value > max ? { problem: 'tooLarge' } : { value };
}

function roleOfLastMark(
  text: string,
  markAt: number,
  kind: NumberKind,
  decimalMark: DecimalMark,
): 'decimal' | 'grouping' | 'unclear' {
  const digitsAfter = text.length - markAt - 1;
  const isAlone = !/[.,]/.test(text.slice(0, markAt));
  const hasBothMarks = text.includes('.') && text.includes(',');
  const isLanguageDecimal = text[markAt] === decimalMark;

  switch (NUMBER_KINDS[kind].style) {
    case 'dashboard':
      return digitsAfter === 1 || (hasBothMarks && digitsAfter === 2) ? 'decimal' : 'grouping';
    case 'grouped':
      if (hasBothMarks || digitsAfter <= 2) return 'decimal';
      return isAlone && isLanguageDecimal ? 'unclear' : 'grouping';
    case 'fine': {
      if (hasBothMarks || digitsAfter !== 3) return 'decimal';
      const mayBeThousands = !isAlone || (kind === 'litres' && markAt === 1 && !isLanguageDecimal);
      return mayBeThousands ? 'unclear' : 'decimal';
    }
  }
}

import { Big, type BigSource } from 'big.js';

/** Money as a whole number of cents. */
export type Cents = number;

/** Rounds half away from zero. Adding 0 turns −0 into 0. */
export function roundTo(value: BigSource, places = 0): number {
  return Big(value).round(places, Big.roundHalfUp).toNumber() + 0;
}

export function toCents(reais: BigSource): Cents {
  return roundTo(Big(reais).times(100));
}

export function toReais(cents: Cents): number {
  return cents / 100;
}

/** An exact quotient rounded once; unknown when there is nothing to divide by. */
export function ratio(top: BigSource, bottom: number | undefined, places = 0): number | undefined {
  return bottom ? roundTo(Big(top).div(bottom), places) : undefined;
}

export function percentOf(part: number, whole: number): number | undefined {
  return ratio(part * 100, whole, 1);
}

/** Rounds the lines of a sum so that they add up to the exact total rounded once. */
export function roundLines<Name extends string>(lines: Record<Name, BigSource>): Record<Name, Cents> {
  const rounded = {} as Record<Name, Cents>;
  let total = Big(0);
  for (const name in lines) {
    const before = roundTo(total);
    total = total.plus(lines[name]);
    rounded[name] = roundTo(total) - before;
  }
  return rounded;
}

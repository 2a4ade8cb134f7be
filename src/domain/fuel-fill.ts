import { Big } from 'big.js';

import { ratio, toCents, toReais, type Cents } from './money';
import { FUEL_VALUES, type FuelValue } from './records';

export type FillValues = Partial<Record<FuelValue, number>>;

export function fillAmount({ litres, pricePerLitre }: FillValues): Cents | undefined {
  if (litres === undefined || pricePerLitre === undefined) return undefined;
  return toCents(Big(litres).times(pricePerLitre));
}

/** The one value that two typed ones give. With one or three typed there is nothing to derive. */
export function deriveFillValue(typed: FillValues): { name: FuelValue; value: number } | undefined {
  const [name, ...alsoMissing] = FUEL_VALUES.filter((candidate) => typed[candidate] === undefined);
  if (!name || alsoMissing.length > 0) return undefined;
  const value =
    name === 'amount'
      ? fillAmount(typed)
      : ratio(toReais(typed.amount ?? 0), typed.litres ?? typed.pricePerLitre, 3);
  return value === undefined ? undefined : { name, value };
}

/** Litres × price, when the amount is more than 1% away from it. */
export function mismatchedFillAmount(values: FillValues): Cents | undefined {
  const expected = fillAmount(values);
  if (expected === undefined || values.amount === undefined) return undefined;
  return Math.abs(values.amount - expected) * 100 > expected ? expected : undefined;
}

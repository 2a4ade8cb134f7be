import { consumptionOf, fuelIntervals } from './consumption';
import { deriveFillValue, mismatchedFillAmount } from './fuel-fill';
import { recentConsumption, trustedConsumption } from './recent';
import { aFill, cents } from '../../test/fakes/records';

const kmPerLitre = (...fills) => consumptionOf(fuelIntervals(fills)).kmPerLitre;

test.each([
  [
    { litres: 300.95, pricePerLitre: 6.9 },
    { name: 'amount', value: cents(2076.56) },
  ],
  [
    { litres: 62.93, amount: cents(83) },
    { name: 'pricePerLitre', value: 1.319 },
  ],
  [
    { pricePerLitre: 6, amount: cents(1800) },
    { name: 'litres', value: 300 },
  ],
  [{ litres: 0, amount: cents(83) }, undefined],
  [{ litres: 300 }, undefined],
  [{ litres: 300, pricePerLitre: 6, amount: 1 }, undefined],
])('%j gives %j', (typed, third) => {
  expect(deriveFillValue(typed)).toEqual(third);
});

test('300 l at 6.00 warns only past 1%', () => {
  const warns = (reais) =>
    mismatchedFillAmount({ litres: 300, pricePerLitre: 6, amount: cents(reais) }) !== undefined;
  expect([1818, 1818.01, 1782, 1781.99].map(warns)).toEqual([false, true, false, true]);
});

describe('km/l', () => {
  const first = aFill('2026-05-01', 200_000, 400);
  const partial = (litres) => aFill('2026-05-02', undefined, litres, { fullTank: false });

  test('takes in the partial fills between two full tanks', () => {
    expect(kmPerLitre(first, partial(150), aFill('2026-05-02', 201_200, 350))).toBe(2.4);
  });

  test('is unknown until a second full tank', () => {
    expect(kmPerLitre(first, partial(50))).toBeUndefined();
  });

  test('follows the dates, not the order of typing', () => {
    expect(
      fuelIntervals([aFill('2026-05-12', 201_000, 320), aFill('2026-05-10', 200_200, 300)]),
    ).toMatchObject([{ km: 800, litres: 320 }]);
  });

  test('skips an interval that lacks litres or cannot be true, and keeps the next', () => {
    expect(
      kmPerLitre(
        first,
        partial(undefined),
        aFill('2026-05-03', 201_000, 300),
        aFill('2026-05-04', 201_500, 200),
      ),
    ).toBe(2.5);
    expect(kmPerLitre(first, aFill('2026-05-03', 2_010_000, 400))).toBeUndefined();
    expect(kmPerLitre(first, aFill('2026-05-03', 200_100, 400))).toBeUndefined();
  });

  test('is a ratio of sums', () => {
    expect(kmPerLitre(first, aFill('2026-05-02', 200_300, 100), aFill('2026-05-05', 202_100, 900))).toBe(2.1);
  });

  test('is trusted from three intervals in the last 180 days', () => {
    const history = {
      trips: [],
      expenses: [0, 1, 2, 3].map((index) => aFill(`2026-01-0${index + 1}`, index * 1000, 400)),
    };
    expect(trustedConsumption(history, '2026-06-29')).toMatchObject({
      kmPerLitre: 2.5,
      pricePerLitre: 7,
      costPerKm: 280,
    });
    expect(trustedConsumption(history, '2026-06-30')).toBeUndefined();
    expect(trustedConsumption(history, '2026-01-03')).toBeUndefined();
    expect(recentConsumption(history, '2026-01-03').kmPerLitre).toBe(2.5);
  });
});

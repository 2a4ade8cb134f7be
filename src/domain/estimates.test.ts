import * as fc from 'fast-check';

import { summarizeLedger } from './ledger';
import { offerPrefill, weighOffer } from './offer';
import { tripEstimate, tripInsights } from './trip-insights';
import { periodEstimate, suggestedReserve } from './truck-costs';
import { aFill, anExpense, aTrip, cents } from '../../test/fakes/records';

const TODAY = '2026-03-20';
const since = { label: '', firstMonth: '2026-01' };
const INSTALMENT = { ...since, id: 'instalment', period: 'month', amount: cents(3650) };
const INSURANCE = { ...since, id: 'insurance', period: 'year', amount: cents(7300) };
const RESERVE = { ...since, id: 'reserve', period: 'km', perKm: 0.45 };
const FILLS_AT_280_PER_KM = [0, 1, 2, 3].map((index) => aFill(`2026-02-0${index + 1}`, index * 1000, 400));

function estimate(trip, { expenses = [], others = [], fills = [], costs = [] }) {
  return tripEstimate(
    { trip, expenses },
    { history: { trips: [trip, ...others], expenses: [...fills, ...expenses] }, costs, today: TODAY },
  );
}

describe('a trip after truck costs', () => {
  test('counts the fuel burnt in place of one big fill-up', () => {
    const trip = aTrip({ freightAmount: cents(3000), plannedKm: 400 });
    const expenses = [anExpense(trip, 'fuel', 4200, { litres: 600 })];
    expect(estimate(trip, { expenses, fills: FILLS_AT_280_PER_KM })).toMatchObject({
      profit: cents(-1200),
      fuel: { burnt: cents(1120) },
      result: cents(1880),
    });
  });

  test('splits a day with the next trip', () => {
    const trip = aTrip({ startDate: '2026-03-01', endDate: '2026-03-04' });
    const others = [aTrip({ startDate: '2026-03-04', status: 'open' })];
    expect(estimate(trip, { others, costs: [INSTALMENT, INSURANCE] }).time).toBe(cents(490));
  });

  test('bears its per-km costs', () => {
    expect(estimate(aTrip({ plannedKm: 1200 }), { costs: [RESERVE] })).toMatchObject({
      perKm: { amount: cents(540) },
      result: cents(4460),
    });
  });

  test('bears an ended cost only up to its last month', () => {
    const trip = aTrip({ startDate: '2026-02-27', endDate: '2026-03-02' });
    expect(estimate(trip, { costs: [{ ...INSTALMENT, lastMonth: '2026-02' }] }).time).toBe(cents(240));
  });

  test('is unknown with no line to go on', () => {
    expect(estimate(aTrip(), { fills: FILLS_AT_280_PER_KM, costs: [RESERVE] })).toMatchObject({
      fuel: undefined,
      perKm: undefined,
      result: undefined,
    });
  });
});

test('a trip is compared with the other recent finished ones, and measures the fills it closes', () => {
  const trip = aTrip({ plannedKm: 1000 });
  const others = [
    aTrip({ plannedKm: 100 }),
    aTrip({ plannedKm: 900 }),
    aTrip({ plannedKm: 50, status: 'open' }),
    aTrip({ plannedKm: 50, startDate: '2025-01-01' }),
  ];
  const own = [aFill('2026-03-10', 3900, 300, { tripId: trip.id })];
  const history = {
    trips: [trip, ...others],
    expenses: [...FILLS_AT_280_PER_KM, ...own, ...others.map((other) => anExpense(other, 'toll', 1500))],
  };
  expect(tripInsights({ trip, expenses: own }, { history, costs: [], today: TODAY })).toMatchObject({
    usualCostPerKm: 300,
    consumption: { kmPerLitre: 3 },
  });
});

test("a month's estimate does not count a recorded instalment twice", () => {
  const ledger = {
    trips: [aTrip({ freightAmount: cents(12_650) })],
    expenses: [anExpense(undefined, 'other', 3650, { paysCostId: 'instalment' })],
  };
  const period = { months: ['2026-03'], summaries: [summarizeLedger(ledger)], tireSpending: cents(900) };
  expect(periodEstimate(period, [INSTALMENT, { ...INSURANCE, amount: cents(7200) }, RESERVE])).toMatchObject({
    profit: cents(9000),
    result: cents(7500),
  });
});

test('a reserve is suggested from six months of trips', () => {
  const month = summarizeLedger({
    trips: [aTrip({ plannedKm: 10_000 })],
    expenses: [anExpense(undefined, 'maintenance', 3000)],
  });
  const reserveAfter = (months) =>
    suggestedReserve({ months: [], summaries: Array(months).fill(month), tireSpending: cents(9000) });
  expect([reserveAfter(5), reserveAfter(6)]).toEqual([undefined, 0.45]);
});

describe('an offer', () => {
  const OFFER = {
    freightAmount: cents(8000),
    loadedKm: 900,
    emptyKm: 100,
    days: 3,
    kmPerLitre: 2.5,
    pricePerLitre: 7,
    otherPerKm: 0.6,
    commissionPercent: 10,
  };
  const weigh = (fields) => weighOffer({ ...OFFER, ...fields }, [INSTALMENT, INSURANCE, RESERVE], TODAY);

  test('of 8,000 costs 5,070 and breaks even at 4,744.44', () => {
    expect(weigh({})).toMatchObject({
      cost: cents(5070),
      profit: cents(2930),
      margin: 36.6,
      costPerKm: 507,
      breakEven: cents(4744.44),
      verdict: 'pays',
    });
  });

  test('is thin under a margin of 10%', () => {
    expect(
      [4744.43, 4744.44, 5337.49, 5337.5].map((reais) => weigh({ freightAmount: cents(reais) }).verdict),
    ).toEqual(['loss', 'thin', 'thin', 'pays']);
  });

  test('cannot break even when the commission takes it all', () => {
    expect(weigh({ commissionPercent: 100 }).breakEven).toBeUndefined();
  });

  test('loses money one cent below its break-even, and not at it', () => {
    const terms = fc.record({
      loadedKm: fc.integer({ min: 1, max: 9000 }),
      commissionPercent: fc.nat(60),
      commissionBase: fc.constantFrom('freight', 'freightLessFuel'),
    });
    const isSmallest = fc.property(terms, (fields) => {
      const { breakEven } = weigh(fields);
      expect(weigh({ ...fields, freightAmount: breakEven }).profit).toBeGreaterThanOrEqual(0);
      expect(weigh({ ...fields, freightAmount: breakEven - 1 }).profit).toBeLessThan(0);
    });
    fc.assert(isSmallest, { seed: 7 });
  });

  test("is prefilled from the truck's recent records", () => {
    const trip = aTrip({ plannedKm: 1000, commissionPercent: 10 });
    const expenses = [
      ...FILLS_AT_280_PER_KM,
      anExpense(trip, 'toll', 450),
      anExpense(trip, 'food', 150),
      anExpense(trip, 'fuel', 2000),
    ];
    expect(offerPrefill({ trips: [trip], expenses }, TODAY)).toEqual({
      kmPerLitre: 2.5,
      pricePerLitre: 7,
      otherPerKm: 0.6,
      commissionPercent: 10,
      commissionBase: 'freight',
    });
  });
});

import { expect, test, TRIP } from './app';

async function addTruckCosts(app) {
  await app.openVehicle();
  for (const [period, price] of Object.entries({
    month: { amount: '3650' },
    year: { amount: '7300' },
    km: { perKm: '0,45' },
  })) {
    await app.tap('action.addCost', `field.period.${period}`);
    await app.submit({ label: `Custo por ${period}`, ...price });
  }
}

async function addDrivenTrip(app, values) {
  await app.startTrip();
  await app.tap('action.moreFields');
  await app.submit({ ...TRIP, ...values });
}

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.addVehicle();
});

test('commission is a line of its own, and carries over to the next trip', async ({ app }) => {
  await addDrivenTrip(app, {
    freightAmount: '19400',
    plannedKm: '8150',
    driverName: 'José',
    commissionPercent: '20',
    startDate: '2027-03-01',
    finished: true,
    endDate: '2027-03-13',
  });
  await app.addExpense('fuel', '7079');
  await app.addExpense('toll', '455');
  await app.expectFigures({
    commission: 'R$ 3.880,00',
    expenses: 'R$ 11.414,00',
    profitPerDay: 'R$ 614,31',
    profitPerKm: 'R$ 0,98',
  });

  await app.startTrip();
  await app.expectFields({ driverName: 'José', commissionPercent: '20' });
  await app.tap('field.commissionBase.freightLessFuel');
  await app.submit({
    destination: 'Sorriso',
    plannedKm: '1000',
    cargoWeightKg: '37.420',
    pricePerTonne: '277,43',
  });
  await app.addExpense('fuel', '381,43');
  await app.expectFigures({
    revenue: 'R$ 10.381,43',
    commission: 'R$ 2.000,00',
    usualCostPerKm: /0,98 acima do normal.*1,40/,
  });
});

test('one big fill-up turns a trip red, and the estimate shows what it really left', async ({ app }) => {
  await app.openVehicle();
  for (const day of [4, 1, 3, 2])
    await app.addExpense('fuel', '2800', { litres: '400', odometer: `${day}000`, date: `2027-03-0${day}` });
  await app.expectFigures({ kmPerLitre: '2,50 km/l', odometer: '4.000 km' });
  await app.addTrip({ freightAmount: '3000', plannedKm: '400' });
  await app.addExpense('fuel', '4200', { litres: '600' });
  await app.expectFigures({ profit: '−R$ 1.200,00', estimate: 'R$ 1.880,00' });

  await addTruckCosts(app);
  await app.openTrip();
  await app.tap('action.estimate');
  await app.expectFigures({
    fuelBurnt: '−R$ 1.120,00',
    timeCosts: '−R$ 140,00',
    perKmCosts: '−R$ 180,00',
    estimate: 'R$ 1.560,00',
  });
});

test('an unpaid balance is to receive, by client and oldest first, until it is marked', async ({ app }) => {
  await app.addTrip({ clientName: 'Novo', advanceAmount: '3500' });
  await app.tap('action.finishTrip');
  await app.submit({ freightAmount: '4900' });
  await app.expectFigures({ balance: 'R$ 1.400,00' });
  await app.addTrip({ clientName: 'Velho', startDate: '2026-11-03', finished: true, balanceReceived: false });

  await app.goTo('home');
  await app.tapRow('action.toReceive', '6.400,00');
  await app.expectFigures({ clientDebt: ['R$ 5.000,00', 'R$ 1.400,00'] });
  await app.tap('action.markReceived');
  await app.expectFigures({ toReceive: 'R$ 1.400,00' });
});

test('an advance above the freight is to return', async ({ app }) => {
  await app.addTrip({ advanceAmount: '5200' });
  await expect(app.id('card.balance')).toContainText('Saldo a devolverR$ 200,00');
});

test('a doubtful odometer is warned of, and empty km can be counted in the next trip', async ({ app }) => {
  await app.addTrip({ startDate: '2027-03-17', finished: true, endOdometer: '100000' });
  await app.startTrip();
  await app.fill({ startOdometer: '99000' });
  await expect(app.id('warning.startOdometer')).toContainText('já marcava 100.000 km');
  await app.fill({ startOdometer: '1001500' });
  await expect(app.id('warning.startOdometer')).toContainText('muito acima');
  await app.submit({ ...TRIP, startOdometer: '100.150', finished: true, endOdometer: '101.000' });
  await expect(app.id('notice.emptyKm')).toContainText('150 km');
  await app.tap('action.countEmptyKm');
  await app.expectFigures({ revenuePerKm: 'R$ 5,00' });
});

test('an offer gets its verdict and break-even, and carries over to a new trip', async ({ app }) => {
  await addTruckCosts(app);
  await app.goTo('home');
  await app.tap('action.offerCheck');
  await app.fill({
    freightAmount: '8000',
    loadedKm: '900',
    emptyKm: '100',
    days: '3',
    kmPerLitre: '2,5',
    pricePerLitre: '7',
    otherPerKm: '0,60',
    commissionPercent: '10',
  });
  await app.tap('action.checkOffer');
  await app.expectFigures({
    verdict: 'Compensa',
    profit: 'R$ 2.930,00',
    margin: '36,6%',
    expenses: 'R$ 5.070,00',
    breakEven: 'R$ 4.744,44',
  });
  await app.tap('action.useInTrip');
  await app.expectFields({ freightAmount: '8.000,00', plannedKm: '1.000', commissionPercent: '10' });
});

test('an owner compares vehicles and drivers, and opens their trips', async ({ app }) => {
  await addTruckCosts(app);
  await app.addExpense('other', '3650', { paysCostId: 'Custo por month' });
  await addDrivenTrip(app, { freightAmount: '12650', driverName: 'Ana' });
  await app.addVehicle('XYZ9876');
  await addDrivenTrip(app, { freightAmount: '20000', driverName: 'José', commissionPercent: '10' });

  await app.goTo('home');
  await app.expectFigures({ profit: 'R$ 27.000,00' });
  await app.id('filter.vehicle').selectOption('ABC1D23');
  await app.expectFigures({ profit: 'R$ 9.000,00' });
  await app.goTo('reports');
  await app.expectFigures({ other: 'R$ 3.650,00', commission: 'R$ 2.000,00' });

  await app.tap('action.compare', 'filter.unit.year');
  await expect(app.id('row.profit')).toHaveText(['XYZ9876R$ 18.000,00', 'ABC1D23R$ 9.000,00']);
  await app.id('figure.estimate').first().scrollIntoViewIfNeeded();
  await app.expectFigures(
    { estimate: 'R$ 8.391,67' },
    app.id('row.comparison').filter({ hasText: 'ABC1D23' }),
  );
  await app.tap('filter.group.driver');
  await app.expectFigures(
    { commission: 'R$ 2.000,00' },
    app.id('row.comparison').filter({ hasText: 'José' }),
  );
  await app.tapRow('row.comparison', 'José');
  await app.expectFigures({ tripProfit: ['Lucro R$ 18.000,00'] });

  await app.openVehicle('ABC1D23');
  await expect(app.id('row.profit')).toHaveCount(12);
});

test("a trip's km/l takes in its partial fill", async ({ app }) => {
  await app.addTrip();
  await app.addExpense('fuel', '2450', { litres: '350', odometer: '201200' });
  await app.addExpense('fuel', '2800', { litres: '400', odometer: '200000' });
  await app.addExpense('fuel', '1050', { litres: '150', odometer: '200600', fullTank: false });
  await app.expectFigures({ kmPerLitre: '2,40 km/l' });
});

test('six months of trips suggest a reserve, which becomes a truck cost', async ({ app }) => {
  for (const month of [5, 6, 7, 8, 9, 10]) {
    await app.addTrip({
      startDate: `2026-${String(month).padStart(2, '0')}-10`,
      plannedKm: '1000',
      finished: true,
    });
  }
  await app.openVehicle();
  await app.addExpense('maintenance', '2700');
  await expect(app.id('notice.reserve')).toContainText('R$ 0,45 por km');
  await app.tap('action.useReserve');
  await app.submit();
  await expect(app.id('row.cost')).toContainText('Pneus e oficinaR$ 0,45');
});

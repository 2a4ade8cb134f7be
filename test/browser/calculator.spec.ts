import { expect, test } from './app';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.tap('tab.more', 'action.calculator');
});

test('acceptance 9: the minimum freight follows the table, and prefills a trip', async ({ app }) => {
  await app.fill({ cargoType: 'general', axles: '6', distanceKm: '500', date: '2026-09-30' });
  // 500 km × 7.5347 + 671.93
  await app.expectFigures({ minimumFreight: 'R$ 4.439,28', table: /SUROC.*30\/09\/2026/ });
  await app.tap('action.useInTrip');
  await app.submit({ plate: 'ABC1D23' });
  await app.expectFields({ freightAmount: '4.439,28', plannedKm: '500', startDate: '2026-09-30' });
  await app.submit({ origin: 'Sorriso', destination: 'Santos', freightAmount: '4000' });
  await expect(app.id('notice.belowMinimum')).toContainText('R$ 439,28 abaixo do mínimo');
  await app.tap('action.freightPdf');
  expect((await app.sharedPdf()).text).toContain('Frete mínimo R$ 4.439,28');
});

test('a combination without a row offers the axle count that applies', async ({ app }) => {
  await app.fill({ axles: '8', distanceKm: '500' });
  await expect(app.id('notice.noRate')).toContainText('Não há valor para esta combinação');
  await app.tap('action.useAxles');
  await app.expectFields({ axles: '7' });
  await app.fill({ date: '2025-07-17' });
  await expect(app.id('notice.noRate')).toContainText('Não há tabela para esta data');
});

test('an old table says so', async ({ app, page }) => {
  await page.clock.setSystemTime(new Date('2060-01-01'));
  await page.clock.fastForward('01:00');
  await app.fill({ date: '2060-01-01' });
  await expect(app.id('notice.staleTable')).toBeVisible();
});

import { expect, test } from './app';

async function backUp(app) {
  await app.connectDrive();
  await app.tap('action.backUpNow');
  await app.expectFigures({ backupStatus: 'Feito' });
}

async function erase(app, alsoDrive) {
  await app.goTo('more');
  await app.tap('action.deleteAllData');
  await app.fill({ alsoDrive });
  await app.tap('action.erase');
  await expect(app.id('action.confirm')).toBeDisabled();
  await app.confirmByTyping('apagar');
}

test('acceptance 10: an offline backup fails, changes nothing, and is retried at each start', async ({
  app,
  context,
}) => {
  await app.beginTrip();
  await app.connectDrive();
  await context.setOffline(true);
  await app.tap('action.backUpNow');
  await app.expectFigures({ backupStatus: 'Falhou' });
  await expect(app.id('notice.backupProblem')).toContainText('Sem internet');
  await app.tap('action.backUpNow', 'action.backUpNow');
  await app.goTo('home');
  await app.expectFigures({ profit: 'R$ 5.000,00' });
  await expect(app.id('notice.backup')).toContainText('O backup não está sendo feito');

  await context.setOffline(false);
  await app.open();
  await app.tap('tab.more', 'action.backup');
  await app.expectFigures({ backupStatus: 'Feito' });
});

test('acceptance 11: a new phone restores three trips and their photos, and overwrites nothing', async ({
  app,
  otherPhone,
}) => {
  test.slow();
  await app.open();
  await app.addVehicle();
  const cities = ['Santos', 'Itajaí', 'Vitória'];
  for (const destination of cities) {
    await app.addTrip({ destination, finished: true });
    await app.attachPhoto('action.addReceipt');
    await app.submit({ amount: '100' });
  }
  await backUp(app);

  await otherPhone.open();
  await otherPhone.connectDrive();
  await otherPhone.tap('field.backupSchedule.daily');
  await otherPhone.open();
  await otherPhone.tap('action.openBackup');
  await expect(otherPhone.id('card.paused')).toContainText('3 viagens, 3 despesas, 1 veículo');
  await otherPhone.tap('action.restore');
  await otherPhone.confirmByTyping('RESTAURAR');
  await expect(otherPhone.id('toast')).toContainText('Restaurado: 3 viagens');
  for (const city of cities) {
    await otherPhone.openTrip(city);
    await otherPhone.tap('row.expense', 'action.viewPhoto');
    await expect(otherPhone.id('photo').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  }
});

test('a shared file restores without Google, and a newer one is refused', async ({ app, otherPhone }) => {
  await app.beginTrip();
  await app.goTo('more');
  await app.tap('action.backup');
  const { name, buffer } = await app.download('action.shareBackup');
  expect(name).toBe('rendefrete-backup-2027-03-19.json');

  await otherPhone.open();
  await otherPhone.tap('tab.more', 'action.backup');
  async function restore(text) {
    await otherPhone.chooseFile('action.restoreFile', {
      name,
      mimeType: 'application/json',
      buffer: Buffer.from(text),
    });
    await otherPhone.confirmByTyping('restaurar');
  }
  await restore(String(buffer).replace('"schemaVersion":1', '"schemaVersion":2'));
  await expect(otherPhone.id('notice.failure')).toContainText('versão mais nova');
  await restore(buffer);
  await expect(otherPhone.id('toast')).toContainText('Restaurado');
  await otherPhone.goTo('home');
  await otherPhone.expectFigures({ profit: 'R$ 5.000,00' });
});

test('deleting all data says so when Drive fails, and otherwise wipes both', async ({
  app,
  page,
  context,
}) => {
  await app.beginTrip();
  await backUp(app);
  await context.setOffline(true);
  await erase(app, true);
  await expect(app.id('sheet')).toContainText('Nada foi apagado deste celular ainda');
  await app.goTo('home');
  await app.expectFigures({ profit: 'R$ 5.000,00' });

  await context.setOffline(false);
  await erase(app, true);
  await expect(app.text('Nenhuma viagem ainda')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  await app.connectDrive();
  await app.tap('action.restore');
  await expect(app.id('notice.failure')).toContainText('não tem nenhum backup');
});

test("a new phone replaces Drive's backup only after the typed word", async ({ app, otherPhone }) => {
  await app.beginTrip();
  await backUp(app);
  await otherPhone.open();
  await otherPhone.connectDrive();
  await otherPhone.tap('action.replaceBackup');
  await expect(otherPhone.id('action.confirm')).toBeDisabled();
  await otherPhone.confirmByTyping('substituir');
  await otherPhone.expectFigures({ backupStatus: 'Feito' });

  await app.tap('action.backUpNow');
  await expect(app.id('card.paused')).toContainText('nenhuma viagem');
});

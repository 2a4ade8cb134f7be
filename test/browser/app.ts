import { readFile, writeFile } from 'node:fs/promises';

import { test as base, expect } from '@playwright/test';
import { extractText } from 'unpdf';

export { expect };

/** A Friday noon in São Paulo. Every test starts here, so that none depends on the day it runs. */
const NOW = '2027-03-19T12:00:00-03:00';

export const TRIP = { origin: 'Rondonópolis', destination: 'Santos', freightAmount: '5.000' };

/** The app as its user works it, by test id. */
class App {
  constructor(readonly page) {}

  /** Only what is on the screen in front: covered tabs and screens stay in the page. */
  id(testId, within = this.page) {
    return within.locator(`[data-testid="${testId}"]:not([aria-hidden="true"] *):visible`);
  }

  text(text) {
    return this.page.getByText(text).and(this.page.locator(':not([aria-hidden="true"] *):visible')).first();
  }

  async open(data = '') {
    await this.page.goto(data ? `/?data=${data}` : '/');
    await this.id('figure.profit').waitFor({ timeout: 60_000 });
  }

  async tap(...testIds) {
    for (const testId of testIds) await this.id(testId).first().click();
  }

  async tapRow(testId, text) {
    await this.id(testId).filter({ hasText: text }).first().click();
  }

  /** Text is typed, an option is chosen by value or label, and true or false sets a switch. */
  async fill(values) {
    for (const [name, value] of Object.entries(values)) {
      const field = this.id(`field.${name}`);
      if (typeof value === 'boolean') await field.setChecked(value);
      else if ((await field.evaluate((element) => element.tagName)) === 'SELECT')
        await field.selectOption(value);
      else await field.fill(value);
    }
  }

  async submit(values = {}) {
    await this.fill(values);
    const button = await this.id('action.save').elementHandle();
    await button.click();
    await button.waitForElementState('hidden');
  }

  async expectFigures(figures, within = this.page) {
    for (const [name, text] of Object.entries(figures))
      await expect(this.id(`figure.${name}`, within), name).toHaveText(text);
  }

  async expectFields(values) {
    for (const [name, text] of Object.entries(values))
      await expect(this.id(`field.${name}`), name).toHaveValue(text);
  }

  /** Goes back to the tabs, and to one of them. */
  async goTo(tab) {
    const [back, target] = [this.id('action.back').or(this.id('action.close')), this.id(`tab.${tab}`)];
    for (await back.or(target).waitFor(); await back.isVisible(); await back.or(target).waitFor()) {
      const button = await back.elementHandle();
      await button.click();
      await button.waitForElementState('hidden');
    }
    await target.click();
  }

  async addVehicle(plate = 'ABC1D23', more = {}) {
    await this.goTo('more');
    await this.tap('action.vehicles', 'action.addVehicle');
    await this.submit({ plate, ...more });
  }

  async openVehicle(plate = '') {
    await this.goTo('more');
    await this.tap('action.vehicles');
    await this.tapRow('row.vehicle', plate);
  }

  async startTrip() {
    await this.goTo('home');
    await this.tap('action.newTrip');
  }

  /** Ends on the trip's detail. */
  async addTrip(values = {}) {
    await this.startTrip();
    await this.submit({ ...TRIP, ...values });
  }

  async openTrip(text = '') {
    await this.goTo('trips');
    await this.tapRow('row.trip', text);
  }

  async addExpense(category, amount, more = {}) {
    await this.tap('action.addExpense');
    await this.submit({ category, amount, ...more });
  }

  /** A new phone with one truck and one open trip. */
  async beginTrip(values = {}) {
    await this.open();
    await this.addVehicle();
    await this.addTrip(values);
  }

  async chooseFile(testId, file) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(testId)]);
    await chooser.setFiles(file);
  }

  /** A grainy 6-megapixel picture of a receipt, several times the size that is stored. */
  async attachPhoto(testId = 'action.gallery') {
    const base64 = await this.page.evaluate(() => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 2000, height: 3000 });
      const context = canvas.getContext('2d');
      const paper = context.createImageData(2000, 3000);
      paper.data.forEach(
        (_, index) => (paper.data[index] = index % 4 === 3 ? 255 : 205 + ((index * 7919) % 47)),
      );
      context.putImageData(paper, 0, 0);
      context.font = '110px monospace';
      for (let line = 1; line < 18; line++)
        context.fillText(`DIESEL S10  ${line * 37} L  6,90`, 160, line * 165);
      return canvas.toDataURL('image/jpeg', 0.95).split(',')[1];
    });
    await this.chooseFile(testId, {
      name: 'receipt.jpg',
      mimeType: 'image/jpeg',
      buffer: Buffer.from(base64, 'base64'),
    });
    await this.id('action.viewPhoto').waitFor();
  }

  async download(testId) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download', { timeout: 60_000 }),
      this.id(testId).click({ timeout: 60_000 }),
    ]);
    return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
  }

  async sharedPdf() {
    const { name, buffer } = await this.download('action.share');
    const pages = (await extractText(new Uint8Array(buffer))).text.map((page) => page.replace(/\s+/g, ' '));
    await writeFile(base.info().outputPath(name), buffer);
    return { name, buffer, pages, text: pages.join(' ') };
  }

  async confirmByTyping(word) {
    await this.fill({ confirmation: word });
    await this.tap('action.confirm');
  }

  /** Each test signs in to a Drive of its own. */
  async connectDrive() {
    await this.goTo('more');
    await this.tap('action.backup');
    const [signIn] = await Promise.all([this.page.waitForEvent('popup'), this.tap('action.connectDrive')]);
    await signIn.getByRole('textbox').fill(`${base.info().testId}.${process.pid}@example.test`);
    await signIn.getByRole('button', { name: 'Allow' }).click({ noWaitAfter: true });
    await expect(this.id('action.disconnectDrive')).toBeEnabled();
  }
}

async function withApp(page, run) {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  await page.clock.install({ time: new Date(NOW) });
  await run(new App(page));
  expect(errors).toEqual([]);
}

export const test = base.extend<{ app: App; otherPhone: App }>({
  app: ({ page }, run) => withApp(page, run),
  async otherPhone({ browser }, run) {
    const context = await browser.newContext();
    await withApp(await context.newPage(), run);
    await context.close();
  },
});

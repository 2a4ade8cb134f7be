import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './app';
import { auditScreen } from './audit';
import { enlargeText, reportFontScale } from './large-text';
import { stretchSample, tourEmpty, tourFull } from './tour';

const SIZES = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};

// Each language meets each size and both themes.
const LOOKS = [
  { locale: 'pt-BR', size: 'small', colorScheme: 'light', axe: true },
  { locale: 'pt-BR', size: 'phone', colorScheme: 'dark', axe: true },
  { locale: 'pt-BR', size: 'small', colorScheme: 'dark', stretched: true, textScale: 1.5 },
  { locale: 'pt-BR', size: 'tablet', colorScheme: 'light', stretched: true },
  { locale: 'en-US', size: 'small', colorScheme: 'dark', stretched: true },
  { locale: 'en-US', size: 'phone', colorScheme: 'light', stretched: true, textScale: 1.5 },
  { locale: 'en-US', size: 'tablet', colorScheme: 'dark' },
  { locale: 'es-AR', size: 'small', colorScheme: 'light', stretched: true, textScale: 1.5 },
  { locale: 'es-AR', size: 'phone', colorScheme: 'light' },
  { locale: 'es-AR', size: 'tablet', colorScheme: 'dark', stretched: true },
];

function inspector({ page }, name, { axe, textScale }) {
  return async (screen) => {
    // Settled once no work shows and the page has stopped changing.
    let before;
    const isSettled = async () => {
      const now = await page.locator('#root').innerHTML();
      return before === (before = now) && !now.includes('role="progressbar"');
    };
    await expect.poll(isSettled, { intervals: [150], timeout: 60_000 }).toBe(true);
    if (textScale) await page.evaluate(enlargeText, textScale);
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}/${screen}.png` });

    expect.soft(await page.evaluate(auditScreen), screen).toEqual([]);
    const { violations } = axe ? await new AxeBuilder({ page }).analyze() : { violations: [] };
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect
      .soft(
        serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)} ${nodes[0].any[0]?.message}`),
        screen,
      )
      .toEqual([]);
  };
}

for (const look of LOOKS) {
  const { locale, size, colorScheme, stretched, textScale } = look;
  const name = [locale, size, colorScheme, stretched && 'long', textScale && 'large-text']
    .filter(Boolean)
    .join('_');

  test.describe(name, () => {
    test.use({ locale, colorScheme, viewport: SIZES[size] });
    test.slow();
    if (textScale) test.beforeEach(({ page }) => reportFontScale(page, textScale));

    test('every empty screen is whole, legible and tappable', ({ app }) =>
      tourEmpty(app, inspector(app, `${name}/empty`, look)));

    test('every full screen is whole, legible and tappable', async ({ app }) => {
      await app.open('sample');
      if (stretched) await stretchSample(app);
      await tourFull(app, inspector(app, `${name}/full`, look));
    });
  });
}

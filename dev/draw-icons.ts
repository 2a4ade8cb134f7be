import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { chromiumOptions } from './server/chromium';
import { PALETTES } from '../src/theme/tokens';

const FOLDER = path.join(__dirname, '../assets/images');

// Android masks an adaptive icon, and a splash, to a circle of about two thirds of its width.
const IMAGES = [
  { name: 'icon', markWidth: '70%', background: PALETTES.dark.hero },
  { name: 'adaptive-icon', markWidth: '48%', background: 'transparent' },
  { name: 'splash', markWidth: '90%', background: 'transparent' },
  { name: 'truck', markWidth: '100%', background: 'transparent', size: 96 },
];

async function drawIcons() {
  const mark = await readFile(path.join(FOLDER, 'mark.svg'), 'utf8');
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  for (const { name, markWidth, background, size = 1024 } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    const style = `body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background} } svg { width: ${markWidth} }`;
    await page.setContent(`<style>${style}</style>${mark}`);
    await page.screenshot({
      path: path.join(FOLDER, `${name}.png`),
      omitBackground: background === 'transparent',
    });
  }
  await browser.close();
}

void drawIcons();

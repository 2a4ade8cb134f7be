import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './dev/server/chromium';

const PORT = process.env.PORT ?? '8091';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 360, height: 640 },
    locale: 'pt-BR',
    timezoneId: 'America/Sao_Paulo',
    actionTimeout: 15_000,
    launchOptions: chromiumOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npm run preview:build && npm run preview',
    url: `http://127.0.0.1:${PORT}`,
    env: { PORT },
    // Naming the port of a running preview skips the build.
    reuseExistingServer: process.env.PORT !== undefined,
    timeout: 600_000,
  },
});

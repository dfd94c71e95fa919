import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './dev/scripts/chromium';

const PORT = 8123;
const PHONE = { width: 390, height: 844 };

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  workers: '100%',
  use: {
    baseURL: `http://localhost:${PORT}`,
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    timezoneId: 'Europe/Paris',
    locale: 'en-GB',
    viewport: PHONE,
  },
  webServer: {
    command: `npm run preview:export && npm run expo -- serve dev/dist --port ${PORT}`,
    port: PORT,
    timeout: 300_000,
    reuseExistingServer: !process.env.CI,
  },
  projects: [
    { name: 'flows', testIgnore: 'screens.spec.ts' },
    ...[
      { name: 'english-light', use: {} },
      { name: 'french-dark', use: { locale: 'fr-FR', colorScheme: 'dark' as const } },
      { name: 'crowded', use: { locale: 'fr-FR', viewport: { width: 320, height: 568 } } },
      { name: 'tablet', use: { viewport: { width: 820, height: 1180 } } },
    ].map((project) => ({ ...project, testMatch: 'screens.spec.ts' })),
  ],
});

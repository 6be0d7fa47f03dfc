const { defineConfig } = require('@playwright/test');
const which = require('which');

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 693 };

const SCREENSHOT_VARIANTS = [
  { name: 'light', colorScheme: 'light', viewport: PHONE_VIEWPORT },
  { name: 'dark', colorScheme: 'dark', viewport: PHONE_VIEWPORT },
  { name: 'small', colorScheme: 'light', viewport: SMALL_PHONE_VIEWPORT },
];

module.exports = defineConfig({
  globalSetup: './e2e/support/globalSetup.mjs',
  outputDir: 'output/playwright',
  forbidOnly: true,
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--no-first-run',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--font-render-hinting=none',
      ],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'sync', testDir: 'e2e/sync', timeout: 600_000 },
    { name: 'bench', testDir: 'bench', timeout: 600_000 },
    ...SCREENSHOT_VARIANTS.map(({ name, ...options }) => ({
      name: `screenshots-${name}`,
      testDir: 'e2e/screenshots',
      use: {
        ...options,
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' },
      },
    })),
  ],
});

import {defineConfig} from '@playwright/test';
import {findChromium} from './e2e/support/chromium';
import {APP_URL, WEB_SERVERS} from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/test-results',
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  webServer: WEB_SERVERS,
  use: {
    baseURL: APP_URL,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: {reducedMotion: 'reduce'},
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
      ],
    },
  },
  projects: [
    {name: 'e2e', testMatch: '**/*.spec.ts'},
    {
      name: 'screenshots',
      testMatch: '**/*.screenshots.ts',
      timeout: 300_000,
      use: {deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1)},
    },
  ],
});

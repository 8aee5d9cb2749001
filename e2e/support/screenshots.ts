import path from 'node:path';
import {writeContactSheets} from './contactSheets';
import {test as baseTest} from './fixtures';
import {COLOR_SCHEMES, getScreenshotPath, PHONES, type Phone} from './screenshotVariants';

/** Covers the safe-area provider's 50 ms transition and the layout passes that follow a resize. */
const LAYOUT_DELAY_MS = 350;

interface ScreenshotFixtures {
  /** Captures the current state in each size and colour scheme, then restores the first of each. */
  captureScreen(name: string): Promise<void>;
}

export const test = baseTest.extend<ScreenshotFixtures, {capturedAreas: Set<string>}>({
  capturedAreas: [
    async ({browser}, use) => {
      const areas = new Set<string>();
      await use(areas);
      for (const area of areas) await writeContactSheets(browser, area);
    },
    {scope: 'worker', timeout: 300_000},
  ],

  captureScreen: async ({page, device, capturedAreas}, use, testInfo) => {
    const area = path.basename(testInfo.file, '.screenshots.ts');

    async function emulatePhone({viewport, insets}: Phone) {
      await device.setSafeAreaInsets(insets);
      await page.setViewportSize(viewport);
    }

    await emulatePhone(PHONES[0]);
    await use(async name => {
      capturedAreas.add(area);
      for (const phone of PHONES) {
        await emulatePhone(phone);
        for (const colorScheme of COLOR_SCHEMES) {
          await page.emulateMedia({colorScheme});
          await page.waitForTimeout(LAYOUT_DELAY_MS);
          await page.screenshot({path: getScreenshotPath(area, name, phone, colorScheme)});
        }
      }
      await page.emulateMedia({colorScheme: COLOR_SCHEMES[0]});
      await emulatePhone(PHONES[0]);
    });
  },
});

export {expect} from '@playwright/test';

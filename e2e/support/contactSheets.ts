import type {Browser} from '@playwright/test';
import {readdirSync, readFileSync, rmSync} from 'node:fs';
import path from 'node:path';
import {COLOR_SCHEMES, getScreenshotPath, PHONES, SCREENSHOTS_DIRECTORY} from './screenshotVariants';

const SCREENS_PER_SHEET = 3;
const STYLE = `
  body { display: inline-flex; gap: 28px; margin: 0; padding: 16px; background: #94a3b8; }
  section { display: grid; grid-template-columns: auto auto; gap: 8px; align-content: start; }
  h2 { grid-column: span 2; margin: 0; font: bold 24px sans-serif; }`;

function renderScreen(area: string, name: string): string {
  const images = PHONES.flatMap(phone =>
    COLOR_SCHEMES.map(colorScheme => {
      const base64 = readFileSync(getScreenshotPath(area, name, phone, colorScheme), 'base64');
      return `<img width="${phone.viewport.width}" src="data:image/png;base64,${base64}">`;
    }),
  );
  return `<section><h2>${name}</h2>${images.join('')}</section>`;
}

/** Combines the screenshots of `area` into build/screenshots/sheets/<area>/<sheet number>.png. */
export async function writeContactSheets(browser: Browser, area: string): Promise<void> {
  const outputDirectory = path.join(SCREENSHOTS_DIRECTORY, 'sheets', area);
  rmSync(outputDirectory, {recursive: true, force: true});
  // The last variant that captureScreen writes; its presence implies the other three.
  const suffix = '.320.dark.png';
  const names = readdirSync(path.join(SCREENSHOTS_DIRECTORY, area))
    .filter(fileName => fileName.endsWith(suffix))
    .map(fileName => fileName.slice(0, -suffix.length));

  const page = await browser.newPage({viewport: {width: 2500, height: 1600}, deviceScaleFactor: 1});
  for (let startIndex = 0; startIndex < names.length; startIndex += SCREENS_PER_SHEET) {
    const screens = names
      .slice(startIndex, startIndex + SCREENS_PER_SHEET)
      .map(name => renderScreen(area, name));
    await page.setContent(`<style>${STYLE}</style>${screens.join('')}`);
    const sheetNumber = startIndex / SCREENS_PER_SHEET + 1;
    await page.locator('body').screenshot({path: path.join(outputDirectory, `${sheetNumber}.png`)});
  }
  await page.close();
}

import path from 'node:path';

export const SCREENSHOTS_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');
export const COLOR_SCHEMES = ['light', 'dark'] as const;
export const PHONES = [
  {viewport: {width: 390, height: 844}, insets: {top: 47, bottom: 34}},
  {viewport: {width: 320, height: 640}, insets: {top: 24, bottom: 0}},
];

export type Phone = (typeof PHONES)[number];

export function getScreenshotPath(area: string, name: string, phone: Phone, colorScheme: string): string {
  return path.join(SCREENSHOTS_DIRECTORY, area, `${name}.${phone.viewport.width}.${colorScheme}.png`);
}

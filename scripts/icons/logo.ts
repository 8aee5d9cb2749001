import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

const LOGO_PATH = 'src/assets/logo.svg';
/** The side of the logo's square viewBox. */
export const LOGO_SIZE = 64;

export function readLogoPathData(): string {
  const pathData = readFileSync(LOGO_PATH, 'utf8').match(/ d="([^"]+)"/)?.[1];
  if (!pathData) throw new Error(`${LOGO_PATH} has no path element with a d attribute`);
  return pathData;
}

export interface IconOptions {
  sizePx: number;
  /** The logo's share of the icon's side. */
  logoRatio: number;
  foreground: string;
  background?: string;
  /** The corner radius as a share of the icon's side. */
  cornerRatio?: number;
}

export function createIconSvg({
  sizePx,
  logoRatio,
  foreground,
  background = 'none',
  cornerRatio = 0,
}: IconOptions): Buffer {
  const side = LOGO_SIZE / logoRatio;
  const offset = (side - LOGO_SIZE) / 2;
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 ${side} ${side}">
      <rect width="${side}" height="${side}" rx="${side * cornerRatio}" fill="${background}"/>
      <path transform="translate(${offset} ${offset})" fill="${foreground}" fill-rule="evenodd" d="${readLogoPathData()}"/>
    </svg>`);
}

export function writeOutputFile(filePath: string, contents: string | Buffer): void {
  mkdirSync(path.dirname(filePath), {recursive: true});
  writeFileSync(filePath, contents);
}

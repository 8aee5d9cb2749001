import sharp from 'sharp';
import {dark, light} from '../../src/theme/colors.json';
import {createIconSvg, writeOutputFile} from './logo';

const CATALOG_DIRECTORY = 'ios/Pricelark/Images.xcassets';
/** Matches the image view in LaunchScreen.storyboard. */
const LAUNCH_LOGO_SIZE_PT = 120;

const APP_ICON_VARIANTS = [
  {luminosity: null, foreground: light['on-fill'], background: light['primary-fill']},
  {luminosity: 'dark', foreground: dark.primary, background: dark.background},
  // iOS colours this greyscale variant with the user's tint.
  {luminosity: 'tinted', foreground: 'white', background: 'black'},
];

function getAppearances(luminosity: string | null): object {
  return luminosity ? {appearances: [{appearance: 'luminosity', value: luminosity}]} : {};
}

function writeContents(assetName: string, contents: object): void {
  const json = JSON.stringify({...contents, info: {author: 'xcode', version: 1}}, null, 2);
  writeOutputFile(`${CATALOG_DIRECTORY}/${assetName}/Contents.json`, `${json}\n`);
}

// Xcode derives every other size from the 1024 px image.
async function writeAppIcon(): Promise<void> {
  const images = [];
  for (const {luminosity, ...colors} of APP_ICON_VARIANTS) {
    const filename = `${luminosity ?? 'default'}.png`;
    // The App Store rejects an icon that has an alpha channel.
    const png = sharp(createIconSvg({sizePx: 1024, logoRatio: 0.72, ...colors})).removeAlpha();
    writeOutputFile(`${CATALOG_DIRECTORY}/AppIcon.appiconset/${filename}`, await png.png().toBuffer());
    images.push({
      ...getAppearances(luminosity),
      filename,
      idiom: 'universal',
      platform: 'ios',
      size: '1024x1024',
    });
  }
  writeContents('AppIcon.appiconset', {images});
}

async function writeLaunchLogo(): Promise<void> {
  const images = [];
  for (const scale of [2, 3]) {
    const filename = `logo@${scale}x.png`;
    const svg = createIconSvg({
      sizePx: LAUNCH_LOGO_SIZE_PT * scale,
      logoRatio: 1,
      foreground: light['on-fill'],
    });
    writeOutputFile(
      `${CATALOG_DIRECTORY}/LaunchLogo.imageset/${filename}`,
      await sharp(svg).png().toBuffer(),
    );
    images.push({filename, idiom: 'universal', scale: `${scale}x`});
  }
  writeContents('LaunchLogo.imageset', {images});
}

function createColorEntry(hexColor: string, luminosity: string | null): object {
  const [red, green, blue] = [1, 3, 5].map(index => `0x${hexColor.slice(index, index + 2)}`);
  const color = {'color-space': 'srgb', components: {red, green, blue, alpha: '1.000'}};
  return {...getAppearances(luminosity), color, idiom: 'universal'};
}

export async function generateIosIcons(): Promise<void> {
  await writeAppIcon();
  await writeLaunchLogo();
  writeContents('LaunchBackground.colorset', {
    colors: [createColorEntry(light.header, null), createColorEntry(dark.header, 'dark')],
  });
}

import sharp from 'sharp';
import {expect, it} from 'vitest';
import {decodeImage} from './decodeImage.ts';
import {MAX_PAGE_PIXELS} from './rasterImage.ts';

function createImage(width, height, background = 'grey') {
  return sharp({create: {width, height, channels: 4, background}});
}

it('applies the EXIF orientation', async () => {
  const jpeg = await createImage(60, 40).withMetadata({orientation: 6}).jpeg().toBuffer();

  expect(await decodeImage(jpeg, 'image/jpeg')).toMatchObject({width: 40, height: 60});
});

it('paints transparent pixels white', async () => {
  const {data} = await decodeImage(await createImage(1, 1, '#0000').png().toBuffer(), 'image/png');

  expect([...data]).toEqual([255, 255, 255]);
});

it.each([
  ['greyscale PNG', 'image/png', image => image.toColourspace('b-w').png()],
  ['16-bit PNG', 'image/png', image => image.toColourspace('rgb16').png()],
  ['CMYK JPEG', 'image/jpeg', image => image.removeAlpha().toColourspace('cmyk').jpeg()],
  ['WebP', 'image/webp', image => image.webp()],
])('converts a %s to three 8-bit channels', async (_description, mimeType, encode) => {
  const {data} = await decodeImage(await encode(createImage(4, 5)).toBuffer(), mimeType);

  expect(data).toHaveLength(4 * 5 * 3);
});

it('scales a large photo down to MAX_PAGE_PIXELS', async () => {
  const {width, height} = await decodeImage(await createImage(3000, 4000).jpeg().toBuffer(), 'image/jpeg');

  expect((width * height) / MAX_PAGE_PIXELS).toBeCloseTo(1);
});

it('keeps the width of a long receipt', async () => {
  const jpeg = await createImage(600, 8000).jpeg().toBuffer();

  expect(await decodeImage(jpeg, 'image/jpeg')).toMatchObject({width: 600});
});

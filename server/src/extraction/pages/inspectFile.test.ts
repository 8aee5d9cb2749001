import {readFile} from 'node:fs/promises';
import {crc32} from 'node:zlib';
import sharp from 'sharp';
import {expect, it} from 'vitest';
import {createBlankPdf} from '../../../test/support/documents.ts';
import {inspectFile} from './inspectFile.ts';

function createImage(format) {
  return sharp({create: {width: 40, height: 60, channels: 3, background: 'white'}})
    .toFormat(format)
    .toBuffer();
}

async function createPngWithDeclaredSide(side) {
  const png = await createImage('png');
  png.writeUInt32BE(side, 16);
  png.writeUInt32BE(side, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

it.each([
  ['image/jpeg', () => createImage('jpeg')],
  ['image/png', () => createImage('png')],
  ['image/webp', () => createImage('webp')],
  ['image/heic', () => readFile(new URL('../../../test/fixtures/invoice.heic', import.meta.url))],
])('accepts %s as one page', async (mimeType, createFile) => {
  expect(await inspectFile(await createFile())).toEqual({status: 'ok', mimeType, pageCount: 1});
});

it('counts the pages of a PDF', async () => {
  expect(await inspectFile(await createBlankPdf(7))).toEqual({
    status: 'ok',
    mimeType: 'application/pdf',
    pageCount: 7,
  });
});

it('accepts a PDF that has an owner password only', async () => {
  expect(await inspectFile(await createBlankPdf(1, {ownerPassword: 'secret'}))).toMatchObject({status: 'ok'});
});

it.each([
  ['unsupported_type', 'an empty file', () => Buffer.alloc(0)],
  ['unsupported_type', 'an SVG image', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
  ['unsupported_type', 'a GIF image', () => createImage('gif')],
  ['too_many_pixels', 'a PNG of 400 megapixels', () => createPngWithDeclaredSide(20_000)],
  ['unreadable_file', 'a truncated JPEG', async () => (await createImage('jpeg')).subarray(0, 30)],
  ['unreadable_file', 'a damaged PDF', () => Buffer.from('%PDF-1.7\nnothing else')],
  ['encrypted_pdf', 'a PDF with a password', () => createBlankPdf(1, {userPassword: 'secret'})],
])('gives %s for %s', async (reason, _description, createFile) => {
  expect(await inspectFile(await createFile())).toEqual({status: 'rejected', reason});
});

import {readFile} from 'node:fs/promises';
import sharp from 'sharp';
import {afterAll, describe, expect, it, vi} from 'vitest';
import {renderPhotos, renderScans} from '../../dev/documents/renderImages.ts';
import {createBlankPdf, drawPdf, INVOICE, INVOICE_PDF} from '../../test/support/documents.ts';
import {createExtractor} from './createExtractor.ts';

const HINTS = {today: '2026-03-10'};
const EXPECTED_LINES = [
  ['Tomatoes', 10, 21],
  ['Red onions', 5, 6],
  ['Iceberg lettuce', 12, 10.2],
];
const [SCAN] = await renderScans(INVOICE_PDF);
const reportError = vi.fn();
const extractor = createExtractor(reportError);
afterAll(extractor.close);

function extractFiles(...files) {
  return extractor.extractInvoice(files, HINTS);
}

async function extractLines(...files) {
  const {invoice} = await extractFiles(...files);
  return invoice?.lines.map(line => [line.rawDescription, Number(line.quantity), Number(line.lineTotal)]);
}

function createScannedPdf(overlayText = '') {
  return drawPdf(document => document.image(SCAN, 0, 0, {width: 595}).fontSize(7).text(overlayText, 40, 600));
}

describe('images', () => {
  it.each([0, 90, 180, 270, 20])('reads a photo that is rotated by %d degrees', async rotationDegrees => {
    expect(await extractLines(...(await renderPhotos(INVOICE_PDF, {rotationDegrees})))).toEqual(
      EXPECTED_LINES,
    );
  });

  it('reads a curved page in deep shadow', async () => {
    const photos = await renderPhotos(INVOICE_PDF, {curvature: 0.012, perspective: 0.08, shadowOpacity: 0.8});

    expect(await extractLines(...photos)).toEqual(EXPECTED_LINES);
  });

  it('reads a page that fills a small part of the photo', async () => {
    const photo = await sharp(SCAN)
      .extend({top: 900, bottom: 900, left: 700, right: 700, background: 'grey'})
      .toBuffer();

    expect(await extractLines(photo)).toEqual(EXPECTED_LINES);
  });

  it('returns an upright page image for a sideways photo', async () => {
    const {pageImages} = await extractFiles(await sharp(SCAN).rotate(90).toBuffer());

    const {width, height} = await sharp(SCAN).metadata();
    expect(pageImages).toMatchObject([{width, height}]);
  });

  it('reads a HEIC photo', async () => {
    const heic = await readFile(new URL('../../test/fixtures/invoice.heic', import.meta.url));

    expect(await extractLines(heic)).toEqual(EXPECTED_LINES);
  });
});

describe('PDFs', () => {
  it('reads a text layer', async () => {
    expect(await extractLines(INVOICE_PDF)).toEqual(EXPECTED_LINES);
  });

  it('reads a scanned page', async () => {
    expect(await extractLines(await createScannedPdf())).toEqual(EXPECTED_LINES);
  });

  it('reads a scanned page whose text layer is only a stamp', async () => {
    const pdf = await createScannedPdf('Scanned with a mobile scanner application and digitally signed');

    expect(await extractLines(pdf)).toEqual(EXPECTED_LINES);
  });

  it('reads the supplier from a letterhead that is a picture', async () => {
    const letterhead = await sharp(SCAN).extract({left: 0, top: 0, width: 520, height: 170}).toBuffer();
    const pdf = await drawPdf(document => {
      document.image(letterhead, 0, 0, {width: 346}).fontSize(10).text('Invoice no. 1042', 420, 130);
      const rows = [
        ['Description', 'Qty', 'Price', 'Amount'],
        ['Tomatoes', '10', '2.10', '21.00'],
        ['Total', '', '', '21.00'],
      ];
      rows.forEach((cells, row) =>
        cells.forEach((cell, column) => document.text(cell, 50 + 130 * column, 300 + 20 * row)),
      );
    });

    expect((await extractFiles(pdf)).invoice.supplierName).toBe(INVOICE.supplier.name);
  });
});

describe('failures', () => {
  it.each([
    ['no_invoice_found', 'a blank image', () => sharp(SCAN).linear(0, 255).toBuffer()],
    ['no_invoice_found', 'a one-pixel image', () => sharp(SCAN).resize(1, 1).toBuffer()],
    [
      'no_invoice_found',
      'a very long, thin image',
      () => sharp(SCAN).resize(2, 30_000, {fit: 'fill'}).toBuffer(),
    ],
    ['unreadable_file', 'a text file', () => Buffer.from('not an invoice')],
    ['unreadable_file', 'a truncated JPEG', () => SCAN.subarray(0, 100)],
    ['encrypted_pdf', 'a PDF with a password', () => createBlankPdf(1, {userPassword: 'secret'})],
    ['too_many_pages', 'a PDF of six pages', () => createBlankPdf(6)],
  ])('gives %s for %s', async (failureReason, _description, createFile) => {
    expect(await extractFiles(await createFile())).toMatchObject({status: 'failed', failureReason});
  });

  it('counts the pages of all files together', async () => {
    expect(await extractFiles(await createBlankPdf(4), SCAN, SCAN)).toMatchObject({
      failureReason: 'too_many_pages',
    });
  });

  it('gives timeout when the signal aborts', async () => {
    const result = await extractor.extractInvoice([SCAN], HINTS, AbortSignal.timeout(1));

    expect(result).toMatchObject({status: 'failed', failureReason: 'timeout'});
  });

  it('gives and reports internal_error when the process dies', async () => {
    await extractor.waitUntilReady();
    const result = extractFiles(SCAN);

    process.kill(extractor.getProcessId(), 'SIGKILL');

    expect(await result).toMatchObject({status: 'failed', failureReason: 'internal_error'});
    expect(reportError).toHaveBeenCalledOnce();
  });
});

import sharp from 'sharp';
import {describe, expect, it} from 'vitest';
import {createCase} from './corpus/createCase.ts';
import {renderPhotos, renderScans} from './renderImages.ts';
import {renderInvoicePdf} from './renderInvoice.ts';
import {createProduceInvoice} from './samples/sampleDocuments.ts';
import {computeTotals} from './totals.ts';

const invoice = createProduceInvoice('HF-1', '2026-03-16', '2.00');

describe('document generator', () => {
  it('adds tax to the lines', () => {
    expect(computeTotals({...invoice, taxRatePct: '20'}).total.toFixed(2)).toBe('43.44');
  });

  it('takes included tax out of the lines', () => {
    const {tax, total} = computeTotals({...invoice, taxRatePct: '20', pricesIncludeTax: true});

    expect([tax.toFixed(2), total.toFixed(2)]).toEqual(['6.03', '36.20']);
  });

  it('continues a long table on a second page', async () => {
    const lines = Array.from({length: 12}, () => invoice.lines).flat();

    expect(await renderScans(await renderInvoicePdf({...invoice, lines}))).toHaveLength(2);
  });

  it('photographs a page sideways', async () => {
    const [photo] = await renderPhotos(await renderInvoicePdf(invoice), {rotationDegrees: 90});

    const {format, width, height} = await sharp(photo).metadata();

    expect(format).toBe('jpeg');
    expect(width).toBeGreaterThan(height);
  });

  it('gives equal cases for equal seeds', async () => {
    expect(await createCase(7, 0)).toEqual(await createCase(7, 0));
  });
});

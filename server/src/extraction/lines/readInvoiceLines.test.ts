import fc from 'fast-check';
import {expect, it} from 'vitest';
import {createTextPage, readLines} from '../../../test/support/textPages.ts';

const CELLS = [
  'Leeks',
  'Total',
  'Qty',
  'Price',
  'Amount',
  'Disc',
  'kg',
  'CS',
  'x',
  '6x1kg',
  '0',
  '1',
  '3',
  '100',
  '10%',
  '0.00',
  '0.01',
  '2.10',
  '6.30',
  '-6.30',
  '1,250',
  '99999.99',
  '',
];
const pageArbitrary = fc
  .array(fc.array(fc.constantFrom(...CELLS), {maxLength: 7}), {maxLength: 8})
  .map(rows => rows.map(cells => cells.map(cell => cell.padStart(10)).join('')).join('\n'));

it('returns only valid lines for any arrangement of cells', async () => {
  await fc.assert(
    fc.asyncProperty(pageArbitrary, fc.constantFrom('ocr', 'textLayer'), async (text, source) => {
      const lines = await readLines(createTextPage(text, {source}));

      for (const line of lines) {
        expect(Number(line.quantity)).toBeGreaterThan(0);
        expect(line.unitPrice).toMatch(/^\d{1,9}\.\d{2,4}$/);
        expect(line.lineTotal).toMatch(line.kind === 'credit' ? /^-\d{1,9}\.\d+$/ : /^\d{1,9}\.\d+$/);
        expect(Number(line.discountPct)).toBeLessThanOrEqual(100);
        expect(Number(line.packQuantity ?? 1)).toBeGreaterThan(0);
      }
    }),
  );
});

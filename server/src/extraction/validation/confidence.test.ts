import {expect, it} from 'vitest';
import {createTextPage, readLines} from '../../../test/support/textPages.ts';
import {CONFIDENCE_THRESHOLD} from '../../domain/limits.ts';

async function readFlags(...parameters: Parameters<typeof createTextPage>) {
  const lines = await readLines(createTextPage(...parameters));
  return lines.map(line => line.confidence < CONFIDENCE_THRESHOLD);
}

it('flags only the line whose numbers do not multiply', async () => {
  const flags = await readFlags(`
    Description   Qty   Price   Amount
    Leeks           3    2.10     6.30
    Beef            7   12.50    64.10`);

  expect(flags).toEqual([false, true]);
});

it('flags lines without a price when they do not add up to the total', async () => {
  expect(await readFlags('FLOUR   4.00\nSUGAR   2.10\nTOTAL   9.10')).toEqual([true, true]);
});

it('does not flag lines without a price when they add up to the total', async () => {
  expect(await readFlags('FLOUR   4.00\nSUGAR   2.10\nTOTAL   6.10')).toEqual([false, false]);
});

it('flags a corrected digit that no sum confirms', async () => {
  const flags = await readFlags(
    `
    Description   Qty   Price   Amount
    Leeks           3    2.10     6.30
    Beef            7   12.50    81.50`,
    {source: 'ocr'},
  );

  expect(flags).toEqual([false, true]);
});

it('flags a description that the recogniser doubts', async () => {
  expect(await readFlags('Lcekz   3   2.10   6.30', {source: 'ocr', score: 0.3})).toEqual([true]);
});

it('flags a line whose unit cell was not read', async () => {
  const flags = await readFlags(
    `
    Description   Qty   Unit   Price   Amount
    Leeks           3   kg      2.10     6.30
    Lemons          8   each    0.30     2.40
    Carrots         5   kg      1.00     5.00
    Cream           2           4.00     8.00`,
    {source: 'ocr'},
  );

  expect(flags).toEqual([false, false, false, true]);
});

it('flags a quantity of 1 that stands in for one that OCR missed', async () => {
  const flags = await readFlags(
    `
    Description   Qty   Amount
    Leeks           3     6.30
    Lemons          8     2.40
    Cream                 8.00
    Total                16.70`,
    {source: 'ocr'},
  );

  expect(flags).toEqual([false, false, true]);
});

it('flags a description that is taken from another column', async () => {
  const flags = await readFlags(
    `
    Description        Brand     Qty   Price   Amount
    Trimmed leeks      FIELD       3    2.10     6.30
                       PACKER      8    0.30     2.40
    Double cream       DAIRY       2    4.00     8.00`,
    {source: 'ocr'},
  );

  expect(flags).toEqual([false, true, false]);
});

it('flags the descriptions of a table in faint print', async () => {
  const flags = await readFlags(
    `
    Description   Qty   Price   Amount
    Leeks           3    2.10     6.30
    Lemons          8    0.30     2.40`,
    {source: 'ocr', score: 0.93},
  );

  expect(flags).toEqual([true, true]);
});

it('flags a total that OCR read a few cents away from quantity x price', async () => {
  const flags = await readFlags(
    `
    Description   Qty   Price   Amount
    Leeks           3    2.10     6.30
    Rolls          20    0.72    14.43`,
    {source: 'ocr', score: 0.98},
  );

  expect(flags).toEqual([false, true]);
});

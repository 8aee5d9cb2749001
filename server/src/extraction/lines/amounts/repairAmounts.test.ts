import {expect, it} from 'vitest';
import {createTextPage, readLines, readLineSummaries} from '../../../../test/support/textPages.ts';

it('derives a quantity that the detector missed', async () => {
  const lines = await readLineSummaries(
    createTextPage(
      `
    Description   Qty   Price   Amount
    Leeks          12    2.10    25.20
    Parsnips             0.45     1.80`,
      {source: 'ocr'},
    ),
  );

  expect(lines).toEqual(['Leeks | 12 unit x 2.10 = 25.20', 'Parsnips | 4 unit x 0.45 = 1.80']);
});

it('derives quantities when the detector missed their whole column', async () => {
  const lines = await readLineSummaries(
    createTextPage(
      `
    Description   Qty   Price   Amount
    Leeks                2.10     6.30
    Parsnips             0.45     1.80`,
      {source: 'ocr'},
    ),
  );

  expect(lines).toEqual(['Leeks | 3 unit x 2.10 = 6.30', 'Parsnips | 4 unit x 0.45 = 1.80']);
});

it('reads numbers with a lost separator or a lookalike letter', async () => {
  const lines = await readLineSummaries(
    createTextPage(
      `
    Description   Qty   Price   Amount
    Leeks           3    2.10     6.30
    Beef            2   42:50    B5.00
    Lamb            3   17.25     5175
    Pork            2   f8.00   f16.0O`,
      {source: 'ocr'},
    ),
  );

  expect(lines).toEqual([
    'Leeks | 3 unit x 2.10 = 6.30',
    'Beef | 2 unit x 42.50 = 85.00',
    'Lamb | 3 unit x 17.25 = 51.75',
    'Pork | 2 unit x 8.00 = 16.00',
  ]);
});

it('corrects one misread digit from the other two numbers', async () => {
  const lines = await readLineSummaries(
    createTextPage(
      `
    Description   Qty   Price   Amount
    Leeks           3    2.10     6.30
    Beef            7   12.50    81.50`,
      {source: 'ocr'},
    ),
  );

  expect(lines).toEqual(['Leeks | 3 unit x 2.10 = 6.30', 'Beef | 7 unit x 12.50 = 87.50']);
});

it('keeps the printed numbers of a text layer that do not multiply', async () => {
  const lines = await readLineSummaries(`
    Description   Qty   Price   Amount
    Leeks           3    2.10     6.30
    Beef            7   12.50    81.50`);

  expect(lines).toEqual(['Leeks | 3 unit x 2.10 = 6.30', 'Beef | 7 unit x 12.50 = 81.50']);
});

it('restores a lost minus sign from the subtotal', async () => {
  const lines = await readLineSummaries(
    createTextPage(
      `
    Description    Qty   Price   Amount
    Lager            2   80.00   160.00
    Keg returned     1   30.00    30.00
                      Subtotal   130.00`,
      {source: 'ocr'},
    ),
  );

  expect(lines).toEqual(['Lager | 2 unit x 80.00 = 160.00', 'Keg returned | 1 unit x 30.00 = -30.00']);
});

it('flags a line whose price and total both lost their separator, when no sum confirms it', async () => {
  const lines = await readLines(
    createTextPage(
      `
    Description   Qty   Price   Amount
    Leeks           3    2.10     6.30
    Onions          4    1.10     4.40
    Gin             2    1020     2040
    Lemons          8    0.30     2.40`,
      {source: 'ocr'},
    ),
  );

  expect(lines.map(line => line.confidence < 0.7)).toEqual([false, false, true, false]);
});

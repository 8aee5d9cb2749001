import {expect, it, vi} from 'vitest';
import {createTextBox, createTextPage, readLineSummaries} from '../../../test/support/textPages.ts';
import type {PageRegion} from '../pages/types.ts';

const createPage = (beefTotal: string) =>
  createTextPage(
    [
      'Description   Qty   Price   Amount',
      'Leeks           3    2.10     6.30',
      `Beef            7   12.50    ${beefTotal}`,
    ].join('\n'),
    {source: 'ocr'},
  );

/** Returns `text` for a region in the amount column, and nothing elsewhere. */
const createStubReader = (text: string) =>
  vi.fn(async (regions: PageRegion[]) =>
    regions.map(({corners}) => (corners[1].x > 300 ? [createTextBox(text, corners)] : [])),
  );

it('takes a second reading that makes the row multiply', async () => {
  const lines = await readLineSummaries(createPage('31.20'), createStubReader('87.50'));

  expect(lines[1]).toBe('Beef | 7 unit x 12.50 = 87.50');
});

it('keeps the first reading when the second does not multiply either', async () => {
  const lines = await readLineSummaries(createPage('31.20'), createStubReader('44.10'));

  expect(lines[1]).toBe('Beef | 7 unit x 12.50 = 31.20');
});

it('reads nothing again when every row multiplies', async () => {
  const readRegions = createStubReader('');

  await readLineSummaries(createPage('87.50'), readRegions);

  expect(readRegions).not.toHaveBeenCalled();
});

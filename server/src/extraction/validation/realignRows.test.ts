import {expect, it} from 'vitest';
import {createTextPage} from '../../../test/support/textPages.ts';
import {buildRows} from '../layout/buildRows.ts';
import {parseInvoice} from '../parseInvoice.ts';
import {realignRows} from './realignRows.ts';

it('returns amounts that slipped by a row to the quantities with which they multiply', async () => {
  const page = createTextPage(
    `
    Invoice 1187
    Qty   Description
    400   Select oysters                           Rate   Amount
      3   Littleneck clams                         0.72   288.00
     16   Dry sea scallops                        38.00   114.00
      5   Rope mussels                            27.50   440.00
                                                   3.10    15.50

                                                  Total   857.50`,
    {source: 'ocr'},
  );

  const invoice = await parseInvoice([page], {today: '2026-10-20'});

  expect(invoice?.lines.map(line => `${line.rawDescription} ${line.lineTotal}`)).toEqual([
    'Select oysters 288.00',
    'Littleneck clams 114.00',
    'Dry sea scallops 440.00',
    'Rope mussels 15.50',
  ]);
});

it('leaves a page as it is when no shift makes its rows multiply', () => {
  const text = `
    Qty   Description                              Rate   Amount
      7   Select oysters                           0.72   288.10
      9   Littleneck clams                        38.00   114.30`;
  const page = buildRows(createTextPage(text, {source: 'ocr'}), 0);

  expect(realignRows(page, [])).toBe(page);
});

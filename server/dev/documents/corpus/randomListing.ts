import {sumDecimals} from '../../../src/domain/decimal.ts';
import {addDays} from '../dates.ts';
import {formatAmount, formatDate, formatUnit} from '../drawing/formats.ts';
import type {Listing} from '../renderListing.ts';
import type {InvoiceDocument, InvoiceLayout} from '../types.ts';
import {LISTING_TITLES, translate} from './catalog.ts';
import type {Random} from './Random.ts';

const MAX_ROW_COUNT = 12;

function createStatementRows(random: Random, date: string, layout: InvoiceLayout): string[][] {
  const {labels} = layout;
  const amounts = Array.from({length: random.nextInteger(3, 8)}, () => random.nextFloat(60, 700).toFixed(2));
  const rows = amounts.map((amount, index) => [
    `${formatDate(addDays(date, 4 * index), layout)}  ${labels.invoice} ${random.fillDigits('#####')}`,
    formatAmount(amount, layout),
    formatAmount(sumDecimals(amounts.slice(0, index + 1)), layout),
  ]);
  return [
    [labels.date, labels.lineTotal, ''],
    ...rows,
    [labels.total, formatAmount(sumDecimals(amounts), layout)],
  ];
}

/** Returns a menu, a price list or a statement of account with the parties and products of invoice. */
export function createRandomListing(
  random: Random,
  invoice: InvoiceDocument,
  layout: InvoiceLayout,
): Listing {
  const {labels} = layout;
  const kind = random.pickOne(['menu', 'priceList', 'statement']);
  const lines = invoice.lines
    .slice(0, MAX_ROW_COUNT)
    .map(line => ({...line, price: formatAmount(line.unitPrice, layout)}));
  const rowsByKind = {
    menu: lines.map(line => [line.description, line.price]),
    priceList: [
      [labels.description, labels.unit, labels.unitPrice],
      ...lines.map(line => [line.description, formatUnit(line.unit, layout), line.price]),
    ],
    statement: createStatementRows(random, invoice.date, layout),
  };
  return {
    issuerName: (kind === 'menu' ? invoice.customer : invoice.supplier).name,
    title: translate(LISTING_TITLES[kind], layout.language),
    sections: [
      {heading: kind === 'menu' ? undefined : formatDate(invoice.date, layout), rows: rowsByKind[kind]},
    ],
  };
}

import {Decimal} from '../../../src/domain/decimal.ts';
import {isCountUnit} from '../../../src/domain/units.ts';
import {getPrintedDescription} from '../drawing/table.ts';
import {renderPhotos} from '../renderImages.ts';
import {renderInvoicePdf} from '../renderInvoice.ts';
import {renderListingPdf} from '../renderListing.ts';
import {computeLineTotal, computeTotals} from '../totals.ts';
import type {InvoiceDocument, InvoiceLayout} from '../types.ts';
import {Random} from './Random.ts';
import {createRandomInvoice} from './randomInvoice.ts';
import {createRandomDistortion, createRandomLayout} from './randomLayout.ts';
import {createRandomListing} from './randomListing.ts';
import {REGIONS} from './regions.ts';

/** One directory of a labelled corpus. `expected` is the content of its expected.json. */
export interface CorpusCase {
  id: string;
  contentsByFileName: Record<string, Buffer>;
  expected: Record<string, unknown>;
}

const NON_INVOICE_PROBABILITY = 0.08;

function describeInvoice(invoice: InvoiceDocument, layout: InvoiceLayout): Record<string, unknown> {
  const {subtotal, tax, total} = computeTotals(invoice);
  return {
    supplierName: invoice.supplier.name,
    supplierTaxId: invoice.supplier.taxId ?? null,
    number: invoice.number,
    date: invoice.date,
    currency: invoice.currency,
    subtotal: invoice.pricesIncludeTax ? null : subtotal.toFixed(2),
    tax: tax.toFixed(2),
    total: total.toFixed(2),
    pricesIncludeTax: invoice.pricesIncludeTax && !tax.isZero(),
    lines: invoice.lines.map(line => ({
      description: getPrintedDescription(line, layout),
      quantity: new Decimal(line.quantity).abs().toString(),
      // A receipt prints no unit for counted goods.
      unit: layout.paper === 'receipt' && isCountUnit(line.unit) ? null : line.unit,
      unitPrice: line.unitPrice,
      discountPct: line.discountPct ?? null,
      lineTotal: computeLineTotal(line).toFixed(2),
    })),
  };
}

/** Returns the document of seed, which is photographed with photoProbability and otherwise a PDF. */
export async function createCase(seed: number, photoProbability: number): Promise<CorpusCase> {
  const random = new Random(seed);
  const region = random.pickOne(REGIONS);
  const layout = createRandomLayout(random, region);
  const invoice = createRandomInvoice(random, region, layout);
  const isInvoice = !random.nextBoolean(NON_INVOICE_PROBABILITY);
  const pdf = isInvoice
    ? await renderInvoicePdf(invoice, layout)
    : await renderListingPdf(createRandomListing(random, invoice, layout), {...layout, paper: 'a4'});
  const photos = random.nextBoolean(photoProbability)
    ? await renderPhotos(pdf, createRandomDistortion(random))
    : null;
  const contentsByFileName = photos
    ? Object.fromEntries(photos.map((photo, index) => [`page-${index + 1}.jpg`, photo]))
    : {'document.pdf': pdf};
  const photoKind = layout.paper === 'receipt' ? 'receipt' : 'photo';
  const kind = isInvoice ? (photos ? photoKind : 'pdf') : 'negative';
  return {
    id: `seed-${seed}-${region.language}-${kind}`,
    contentsByFileName,
    expected: {
      kind,
      language: region.language,
      files: Object.keys(contentsByFileName),
      labelSource: 'generated',
      ...(isInvoice ? describeInvoice(invoice, layout) : {lines: []}),
    },
  };
}

import {
  checkInvoiceTotal,
  CONFIDENCE_THRESHOLD,
  Decimal,
  getPackSize,
  LINE_FIELDS,
  proposeNewProduct,
} from '../../domain';
import type {Invoice, InvoiceLine} from '../../services/generatedApi';
import {HEADER_FIELDS, type DraftHeader, type DraftLine, type InvoiceDraft} from './invoiceDraft';

export function createBlankLine(id: string): DraftLine {
  return {
    id,
    rawDescription: '',
    kind: 'product',
    quantity: '',
    unit: 'unit',
    unitPrice: '',
    discountPct: '',
    lineTotal: '',
    computedAmount: null,
    product: null,
    newProduct: null,
    matchSource: 'local',
    suggestedProducts: [],
    previousPrice: null,
    pack: null,
    packText: null,
    proposedPack: null,
    lowConfidenceFields: [],
    location: null,
  };
}

export function createBlankDraft(id: string, currency: string): InvoiceDraft {
  const header: DraftHeader = {
    supplier: null,
    newSupplier: null,
    orderId: null,
    number: '',
    date: null,
    currency,
    printedCurrency: null,
    subtotal: null,
    tax: '',
    total: '',
    pricesIncludeTax: false,
    lowConfidenceFields: [],
  };
  return {id, baseStatus: 'new', version: 1, header, lines: [], duplicate: null};
}

/** The line was saved without a product, although its description gives a proposal. */
function isLineUntracked(line: InvoiceLine): boolean {
  return line.kind === 'product' && !line.product && !line.newProduct && proposeNewProduct(line) !== null;
}

function createDraftLine(line: InvoiceLine, isConfirmed: boolean): DraftLine {
  const {kind, pageNumber, boundingBox} = line;
  return {
    ...createBlankLine(line.id),
    rawDescription: line.rawDescription,
    kind,
    quantity: line.quantity,
    unit: line.unit,
    unitPrice: line.unitPrice,
    product: line.product,
    newProduct: line.newProduct,
    suggestedProducts: line.suggestedProducts,
    proposedPack: line.proposedPack,
    discountPct: line.discountPct ?? '',
    lineTotal: new Decimal(line.lineTotal).times(kind === 'credit' ? -1 : 1).toFixed(),
    matchSource: isConfirmed || isLineUntracked(line) ? 'user' : 'server',
    previousPrice: line.previousPrice?.normalizedPrice ?? null,
    pack: getPackSize(line),
    lowConfidenceFields: isConfirmed
      ? []
      : LINE_FIELDS.filter(field => line.fieldConfidence[field] < CONFIDENCE_THRESHOLD),
    location: pageNumber !== null && boundingBox !== null ? {pageNumber, boundingBox} : null,
  };
}

/** The total of a confirmed manual entry goes on following its lines, unless it differed from them. */
function getEditableTotal(invoice: Invoice): string {
  const isDerived =
    invoice.status === 'confirmed' &&
    invoice.files.length === 0 &&
    checkInvoiceTotal(invoice).difference.isZero();
  return isDerived ? '' : (invoice.total ?? '');
}

export function createDraft(invoice: Invoice): InvoiceDraft {
  const {id, status, version} = invoice;
  const isConfirmed = status === 'confirmed';
  const header: DraftHeader = {
    supplier: invoice.supplier,
    newSupplier: invoice.newSupplier,
    orderId: invoice.orderId,
    date: invoice.date,
    currency: invoice.currency,
    printedCurrency: invoice.printedCurrency,
    subtotal: invoice.subtotal,
    pricesIncludeTax: invoice.pricesIncludeTax,
    number: invoice.number ?? '',
    tax: invoice.tax ?? '',
    total: getEditableTotal(invoice),
    lowConfidenceFields: isConfirmed
      ? []
      : HEADER_FIELDS.filter(field => invoice.fieldConfidence[field] < CONFIDENCE_THRESHOLD),
  };
  const lines = invoice.lines.map(line => createDraftLine(line, isConfirmed));
  return {id, baseStatus: status, version, header, lines, duplicate: invoice.duplicate};
}

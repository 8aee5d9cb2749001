import {randomUUID} from 'node:crypto';
import {Decimal} from '../../domain/decimal.ts';
import {LINE_FIELDS, type LineField} from '../../domain/invoiceChecks.ts';
import {arePackSizesEqual, parsePackSize} from '../../domain/packSize.ts';
import type {LineInput} from './lineSchemas.ts';
import type {InvoiceChanges} from './schemas.ts';
import type {InvoiceKey, StoredInvoice, StoredLine} from './types.ts';

type ProductFields = Pick<StoredLine, 'productId' | 'newProduct' | 'isProductPending'>;
type PackFields = Pick<StoredLine, 'packQuantity' | 'packUnit' | 'isPackPending'>;

export function createEmptyInvoice({businessId, invoiceId}: InvoiceKey): StoredInvoice {
  return {
    id: invoiceId,
    businessId,
    status: 'review',
    failureReason: null,
    version: 1,
    supplierId: null,
    newSupplier: null,
    orderId: null,
    number: null,
    date: null,
    currency: null,
    subtotal: null,
    tax: null,
    total: null,
    isTotalDerived: false,
    pricesIncludeTax: false,
    fieldConfidence: null,
    extractionRaw: null,
    createdBy: null,
    createdAt: new Date().toISOString(),
    confirmedAt: null,
    lines: [],
  };
}

function areAmountsEqual(first: string | null, second: string | null): boolean {
  return first === null || second === null ? first === second : new Decimal(first).eq(second);
}

function isLineFieldChanged(field: LineField, stored: StoredLine, input: LineInput): boolean {
  return field === 'rawDescription' || field === 'unit'
    ? stored[field] !== input[field]
    : !areAmountsEqual(stored[field], input[field]);
}

/** A field that the user changed has confidence 1. */
function getLineConfidence(input: LineInput, stored?: StoredLine): StoredLine['fieldConfidence'] {
  if (!stored?.fieldConfidence || input.isChecked) return null;
  const confidence = {...stored.fieldConfidence};
  for (const field of LINE_FIELDS) {
    if (isLineFieldChanged(field, stored, input)) confidence[field] = 1;
  }
  return confidence;
}

function getProductFields(input: LineInput, stored?: StoredLine): ProductFields {
  const isOmitted = input.productId === undefined && input.newProduct === undefined;
  const {productId = null, newProduct = null} = isOmitted && stored ? stored : input;
  const isProductPending = isOmitted && (stored?.isProductPending ?? true);
  return {productId, newProduct: productId ? null : newProduct, isProductPending};
}

function isDescribedSizeUnchanged(input: LineInput, stored: StoredLine): boolean {
  return arePackSizesEqual(parsePackSize(stored.rawDescription), parsePackSize(input.rawDescription));
}

/** A stored pack size does not outlast a change of the unit, or of the size in the description. */
function getPackFields(input: LineInput, stored?: StoredLine): PackFields {
  const isOmitted = input.packQuantity === undefined;
  const retained =
    isOmitted && stored?.unit === input.unit && isDescribedSizeUnchanged(input, stored) ? stored : undefined;
  const {packQuantity = null, packUnit = null} = retained ?? input;
  return {packQuantity, packUnit, isPackPending: retained?.isPackPending ?? isOmitted};
}

function applyLineInput(input: LineInput, stored?: StoredLine): StoredLine {
  const {rawDescription, quantity, unit, unitPrice, lineTotal} = input;
  return {
    id: input.id ?? randomUUID(),
    rawDescription,
    kind: input.kind ?? 'product',
    quantity,
    unit,
    unitPrice,
    discountPct: input.discountPct ?? null,
    lineTotal,
    ...getProductFields(input, stored),
    ...getPackFields(input, stored),
    extractedPack: stored && isDescribedSizeUnchanged(input, stored) ? stored.extractedPack : null,
    fieldConfidence: getLineConfidence(input, stored),
    pageNumber: stored?.pageNumber ?? null,
    boundingBox: stored?.boundingBox ?? null,
  };
}

function getHeaderConfidence(
  stored: StoredInvoice,
  changed: StoredInvoice,
): StoredInvoice['fieldConfidence'] {
  const confidence = stored.fieldConfidence;
  if (!confidence) return null;
  const isSupplierChanged =
    stored.supplierId !== changed.supplierId || stored.newSupplier?.name !== changed.newSupplier?.name;
  return {
    supplier: isSupplierChanged ? 1 : confidence.supplier,
    number: stored.number === changed.number ? confidence.number : 1,
    date: stored.date === changed.date ? confidence.date : 1,
    currency: confidence.currency,
    total: areAmountsEqual(stored.total, changed.total) ? confidence.total : 1,
  };
}

/** Returns the invoice with the request's fields applied. An omitted field keeps its stored value. */
export function applyChanges(stored: StoredInvoice, changes: InvoiceChanges): StoredInvoice {
  const {
    supplierId = changes.newSupplier ? null : stored.supplierId,
    newSupplier = stored.newSupplier,
    orderId = stored.orderId,
    number = stored.number,
    date = stored.date,
    currency = stored.currency,
    subtotal = stored.subtotal,
    tax = stored.tax,
    total = stored.isTotalDerived ? null : stored.total,
    pricesIncludeTax = stored.pricesIncludeTax,
  } = changes;
  const storedLines = new Map(stored.lines.map(line => [line.id, line]));
  const changed = {
    ...stored,
    supplierId,
    newSupplier: supplierId ? null : newSupplier,
    orderId,
    number: number || null,
    date,
    currency,
    subtotal,
    tax,
    total,
    pricesIncludeTax,
    lines: changes.lines?.map(line => applyLineInput(line, storedLines.get(line.id ?? ''))) ?? stored.lines,
  };
  return {...changed, fieldConfidence: getHeaderConfidence(stored, changed)};
}

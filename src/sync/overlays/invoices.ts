import {AMOUNT_SCALE, checkInvoiceTotal, getAliasKey} from '../../domain';
import type {
  Invoice,
  InvoiceCreation,
  InvoiceLine,
  InvoiceLineInput,
  InvoiceSummary,
  Product,
  UnconfirmedInvoice,
} from '../../services/generatedApi';
import type {Write} from '../writeTypes';
import {findName, getQueuedTimestamp, type Overlay, type OverlayContext} from './overlay';

const CHECKED_LINE_CONFIDENCE = {rawDescription: 1, quantity: 1, unit: 1, unitPrice: 1, lineTotal: 1};

type InvoiceFields = Omit<InvoiceCreation, 'id'>;

function createEmptyInvoice(id: string, write: Write, {currency}: OverlayContext): Invoice {
  return {
    id,
    businessId: write.businessId,
    status: 'review',
    failureReason: null,
    version: 1,
    orderId: null,
    number: null,
    date: null,
    currency,
    printedCurrency: null,
    subtotal: null,
    tax: null,
    total: null,
    pricesIncludeTax: false,
    adjustments: [],
    fieldConfidence: {supplier: 1, number: 1, date: 1, currency: 1, total: 1},
    fieldLocations: {},
    imageKeys: [],
    files: [],
    pages: [],
    supplierId: null,
    supplier: null,
    newSupplier: null,
    duplicate: null,
    lines: [],
    alerts: [],
    createdBy: null,
    createdAt: getQueuedTimestamp(write),
    confirmedAt: null,
  };
}

/** The server matches a line that omits its product by alias. */
function findLineProduct(input: InvoiceLineInput, products: Product[]): Product | undefined {
  if (input.productId !== undefined || input.newProduct !== undefined) {
    return products.find(product => product.id === input.productId);
  }
  const aliasKey = getAliasKey(input.rawDescription);
  return products.find(product => product.aliases.some(alias => getAliasKey(alias) === aliasKey));
}

function toLine(
  input: InvoiceLineInput,
  index: number,
  invoice: Invoice,
  {products}: OverlayContext,
): InvoiceLine {
  const {isChecked, ...fields} = input;
  const previous = invoice.lines.find(line => line.id === input.id);
  const previousProduct = previous?.productId === input.productId ? previous?.product : null;
  const product = findLineProduct(input, products) ?? previousProduct ?? null;
  return {
    id: `${invoice.id}/${index}`,
    kind: 'product',
    discountPct: null,
    productId: null,
    newProduct: null,
    suggestedProducts: [],
    packQuantity: null,
    packUnit: null,
    proposedPack: null,
    pageNumber: null,
    boundingBox: null,
    ...previous,
    ...(previous && !isChecked
      ? {confidence: previous.confidence, fieldConfidence: previous.fieldConfidence}
      : {confidence: 1, fieldConfidence: CHECKED_LINE_CONFIDENCE}),
    ...fields,
    ...(product && {productId: product.id, newProduct: null}),
    product,
    previousPrice: (previousProduct && previous?.previousPrice) ?? null,
  };
}

function applyFields<Value extends Invoice>(
  invoice: Value,
  {lines, ...fields}: InvoiceFields,
  context: OverlayContext,
): Value {
  // `version` stays the server's, because the queue chains versions itself.
  const updated = {...invoice, ...fields, version: invoice.version, failureReason: null};
  const {supplierId} = updated;
  const name = findName(context.suppliers, supplierId) ?? invoice.supplier?.name ?? '';
  return {
    ...updated,
    status: invoice.status === 'confirmed' ? 'confirmed' : 'review',
    supplier: supplierId === null ? null : {id: supplierId, name},
    lines: lines?.map((line, index) => toLine(line, index, invoice, context)) ?? invoice.lines,
  };
}

/** For `getInvoice`. Price points, alerts and duplicates wait for the server. */
export function createInvoiceOverlay(context: OverlayContext): Overlay<Invoice> {
  return {
    create(write) {
      if (write.operation !== 'uploadInvoice' && write.operation !== 'createInvoice') return [];
      const {id} = write.args.body;
      if (id === undefined) return [];
      if (write.reply !== undefined) return [write.reply];
      const invoice = createEmptyInvoice(id, write, context);
      if (write.operation === 'createInvoice') return [applyFields(invoice, write.args.body, context)];
      const files = write.args.pages.map(({mimeType}, index) => ({
        fileNumber: index + 1,
        mimeType,
        pageCount: 1,
      }));
      return [{...invoice, status: 'processing', files}];
    },

    update(invoice, write) {
      if (!('id' in write.args) || write.args.id !== invoice.id) return invoice;
      switch (write.operation) {
        case 'deleteInvoice':
          return null;
        case 'retryExtraction':
          return {...invoice, status: 'processing', failureReason: null};
        case 'updateInvoice':
          return write.reply ? {...invoice, ...write.reply} : applyFields(invoice, write.args.body, context);
        case 'confirmInvoice': {
          if (write.reply) return {...invoice, ...write.reply.invoice};
          const saved = applyFields(invoice, write.args.body, context);
          return {
            ...saved,
            status: 'confirmed',
            total: saved.total ?? checkInvoiceTotal(saved).expectedTotal.toFixed(AMOUNT_SCALE),
          };
        }
        default:
          return invoice;
      }
    },
  };
}

function summarizeInvoice(invoice: Invoice): InvoiceSummary {
  const {id, status, failureReason, supplierId, number, date, currency, total, version, createdAt} = invoice;
  return {
    ...{id, status, failureReason, supplierId, number, date, currency, total, version, createdAt},
    supplierName: invoice.supplier?.name ?? invoice.newSupplier?.name ?? null,
    pageCount: invoice.files.reduce((sum, file) => sum + file.pageCount, 0),
    alertCount: invoice.alerts.length,
  };
}

/** For invoice lists, Home and a supplier's recent invoices. */
export function createInvoiceSummaryOverlay(context: OverlayContext): Overlay<InvoiceSummary> {
  const invoiceOverlay = createInvoiceOverlay(context);
  return {
    create: write => invoiceOverlay.create(write).map(summarizeInvoice),

    update(summary, write) {
      if (!('id' in write.args) || write.args.id !== summary.id) return summary;
      const {supplierId, supplierName: name, pageCount, alertCount} = summary;
      const invoice: Invoice = {
        ...createEmptyInvoice(summary.id, write, context),
        ...summary,
        supplier: supplierId !== null && name !== null ? {id: supplierId, name} : null,
        newSupplier: supplierId === null && name !== null ? {name} : null,
      };
      const updated = invoiceOverlay.update(invoice, write);
      if (updated === null) return null;
      const hasReply = write.reply !== undefined && write.operation !== 'retryExtraction';
      return {...summary, ...summarizeInvoice(updated), ...(!hasReply && {pageCount, alertCount})};
    },
  };
}

/** For the counts on Home. */
export const unconfirmedInvoiceOverlay: Overlay<UnconfirmedInvoice> = {
  create(write) {
    if (write.operation !== 'uploadInvoice' && write.operation !== 'createInvoice') return [];
    const {id} = write.args.body;
    return id === undefined
      ? []
      : [{id, status: write.operation === 'uploadInvoice' ? 'processing' : 'review'}];
  },

  update(invoice, write) {
    if (!('id' in write.args) || write.args.id !== invoice.id) return invoice;
    switch (write.operation) {
      case 'confirmInvoice':
      case 'deleteInvoice':
        return null;
      case 'retryExtraction':
        return {...invoice, status: 'processing'};
      case 'updateInvoice':
        return {...invoice, status: 'review'};
      default:
        return invoice;
    }
  },
};

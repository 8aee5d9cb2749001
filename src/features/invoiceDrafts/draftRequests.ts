import {getAliasKey, parseTypedDecimal} from '../../domain';
import type {InvoiceCreation, InvoiceLineInput, InvoiceUpdate, Product} from '../../services/generatedApi';
import {toPricedLine} from './draftAmounts';
import type {DraftHeader, DraftLine, InvoiceDraft} from './invoiceDraft';

function toHeaderFields(header: DraftHeader): Omit<InvoiceUpdate, 'version' | 'lines'> {
  const {newSupplier, orderId, date, currency, subtotal, pricesIncludeTax} = header;
  return {
    newSupplier,
    orderId,
    date,
    currency,
    subtotal,
    pricesIncludeTax,
    supplierId: header.supplier?.id ?? null,
    number: header.number.trim() || null,
    tax: parseTypedDecimal(header.tax),
    total: parseTypedDecimal(header.total),
  };
}

/** The server matches the product and the pack size that the input omits. */
function toLineInput(
  line: DraftLine,
  {hasProduct, hasPack}: {hasProduct: boolean; hasPack: boolean},
): InvoiceLineInput {
  const {kind, quantity, unit, unitPrice, discountPct, lineTotal, packQuantity, packUnit} =
    toPricedLine(line);
  return {
    id: line.id,
    rawDescription: line.rawDescription,
    kind,
    quantity,
    unit,
    unitPrice,
    discountPct,
    lineTotal,
    ...(hasProduct && {productId: line.product?.id ?? null, newProduct: line.newProduct}),
    ...((hasPack || line.packText !== null) && {packQuantity, packUnit}),
    isChecked: line.lowConfidenceFields.length === 0,
  };
}

/** Saves what the screen shows, except that a known alias overrides a proposal that the server has not seen. */
export function toInvoiceUpdate(
  {version, header, lines}: InvoiceDraft,
  products: Pick<Product, 'aliases'>[],
): InvoiceUpdate {
  const aliasKeys = new Set(products.flatMap(product => product.aliases.map(getAliasKey)));
  return {
    version,
    ...toHeaderFields(header),
    lines: lines.map(line => {
      const isSettled = line.matchSource !== 'local' || !aliasKeys.has(getAliasKey(line.rawDescription));
      return toLineInput(line, {hasProduct: isSettled, hasPack: isSettled});
    }),
  };
}

/** Asks the server to match again whatever the user has not chosen. */
export function toPreviewRequest({id, header, lines}: InvoiceDraft): InvoiceCreation {
  return {
    id,
    ...toHeaderFields(header),
    lines: lines.map(line => toLineInput(line, {hasProduct: line.matchSource === 'user', hasPack: false})),
  };
}

/** Changes when an edit can change the server's matches, previous prices or duplicate. */
export function getPreviewKey({header, lines}: InvoiceDraft): string {
  const lineKeys = lines.map(line => [
    line.id,
    line.rawDescription,
    line.kind,
    line.unit,
    line.packText,
    line.matchSource === 'user' && [line.product?.id, line.newProduct],
  ]);
  return JSON.stringify([header, lineKeys]);
}

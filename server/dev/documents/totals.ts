import {AMOUNT_SCALE, Decimal, sumDecimals} from '../../src/domain/decimal.ts';
import type {DocumentLine, InvoiceDocument} from './types.ts';

export interface DocumentTotals {
  /** The sum of the lines. */
  subtotal: Decimal;
  taxGroups: {ratePct: string; base: Decimal; tax: Decimal}[];
  tax: Decimal;
  total: Decimal;
}

export function computeLineTotal({quantity, unitPrice, discountPct = '0', lineTotal}: DocumentLine): Decimal {
  const netPrice = new Decimal(100).minus(discountPct).dividedBy(100).times(unitPrice);
  return new Decimal(lineTotal ?? netPrice.times(quantity)).toDecimalPlaces(AMOUNT_SCALE);
}

export function getTaxRatePct(invoice: InvoiceDocument, line: DocumentLine): string {
  return line.taxRatePct ?? invoice.taxRatePct ?? '0';
}

export function computeTotals(invoice: InvoiceDocument): DocumentTotals {
  const rates = new Set(invoice.lines.map(line => getTaxRatePct(invoice, line)));
  const taxGroups = [...rates].map(ratePct => {
    const lines = invoice.lines.filter(line => getTaxRatePct(invoice, line) === ratePct);
    const base = sumDecimals(lines.map(computeLineTotal));
    const divisor = new Decimal(100).plus(invoice.pricesIncludeTax ? ratePct : 0);
    return {ratePct, base, tax: base.times(ratePct).dividedBy(divisor).toDecimalPlaces(AMOUNT_SCALE)};
  });
  const subtotal = sumDecimals(taxGroups.map(group => group.base));
  const tax = sumDecimals(taxGroups.map(group => group.tax));
  const total = subtotal.plus(invoice.pricesIncludeTax ? 0 : tax).plus(invoice.deliveryFee ?? 0);
  return {subtotal, taxGroups, tax, total};
}

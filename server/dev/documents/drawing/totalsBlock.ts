import {computeTotals} from '../totals.ts';
import type {InvoiceDocument, InvoiceLayout} from '../types.ts';
import {formatAmount, formatPercentage} from './formats.ts';
import {drawFieldGrid, type Field} from './header.ts';
import type {PdfWriter} from './PdfWriter.ts';

export function getTotalsFields(invoice: InvoiceDocument, layout: InvoiceLayout): Field[] {
  const {labels} = layout;
  const {subtotal, taxGroups, total} = computeTotals(invoice);
  const taxLabel = invoice.pricesIncludeTax ? labels.includedTax : labels.tax;
  const taxFields = taxGroups.map((group): Field => {
    return [`${taxLabel} ${formatPercentage(group.ratePct, layout)}`, formatAmount(group.tax, layout)];
  });
  const feeFields: Field[] = invoice.deliveryFee
    ? [[labels.deliveryFee, formatAmount(invoice.deliveryFee, layout)]]
    : [];
  const totalField: Field = [labels.total, formatAmount(total, layout, invoice.currency)];
  if (invoice.pricesIncludeTax) return [...feeFields, totalField, ...taxFields];
  return [[labels.subtotal, formatAmount(subtotal, layout)], ...feeFields, ...taxFields, totalField];
}

function getBalanceFields(invoice: InvoiceDocument, layout: InvoiceLayout): Field[] {
  if (!invoice.previousBalance) return [];
  const accountBalance = computeTotals(invoice).total.plus(invoice.previousBalance);
  return [
    [layout.labels.previousBalance, formatAmount(invoice.previousBalance, layout)],
    [layout.labels.accountBalance, formatAmount(accountBalance, layout, invoice.currency)],
  ];
}

/** Draws one field per row, with the value at the right margin. Returns the y below the last row. */
export function drawAmountRows(writer: PdfWriter, fields: Field[], labelX: number, y: number): number {
  return fields.reduce((rowY, [label, value]) => {
    const isBold = label === writer.layout.labels.total;
    writer.drawText(label, labelX, rowY, {isBold});
    return writer.drawRows([value], writer.right - 5, rowY, {align: 'right', isBold}) + 3;
  }, y);
}

export function drawTotalsBlock(writer: PdfWriter, invoice: InvoiceDocument, y: number): void {
  const {layout} = writer;
  const fields = getTotalsFields(invoice, layout);
  const labelX = writer.right - 210;
  const balanceY =
    layout.totalsArrangement === 'grid'
      ? drawFieldGrid(writer, fields, y + 20)
      : drawAmountRows(writer, fields, labelX, y + 14);
  drawAmountRows(writer, getBalanceFields(invoice, layout), labelX, balanceY + 8);
}

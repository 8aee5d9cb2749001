import {computeLineTotal, computeTotals} from '../totals.ts';
import type {DocumentLine, InvoiceDocument, InvoiceLayout} from '../types.ts';
import {formatAmount, formatDate, formatQuantity} from './formats.ts';
import {getPartyDetails, type Field} from './header.ts';
import {PdfWriter} from './PdfWriter.ts';
import {getPrintedDescription} from './table.ts';
import {drawAmountRows, getTotalsFields} from './totalsBlock.ts';

const BANKNOTE_VALUE = 50;
const AMOUNT_COLUMN_WIDTH = 50;

/** A quantity other than one unit has its own row, below the description or above it. */
function getLineRows(writer: PdfWriter, line: DocumentLine): Field[] {
  const {layout} = writer;
  const maxWidth = writer.right - writer.left - AMOUNT_COLUMN_WIDTH;
  const descriptionRows = writer.wrapText(getPrintedDescription(line, layout), maxWidth);
  const unit = line.unit === 'unit' || line.unit === 'case' ? '' : ` ${line.unit}`;
  const factors = `  ${formatQuantity(line.quantity, layout)}${unit} x ${formatAmount(line.unitPrice, layout)}`;
  const factorRows = line.quantity === '1' && unit === '' ? [] : [factors];
  const rows =
    layout.numberAlignment === 'top'
      ? [...factorRows, ...descriptionRows]
      : [...descriptionRows, ...factorRows];
  const amountIndex = layout.numberAlignment === 'middle' ? descriptionRows.length - 1 : rows.length - 1;
  return rows.map((row, index) => [
    row,
    index === amountIndex ? formatAmount(computeLineTotal(line), layout) : '',
  ]);
}

function getPaymentFields(invoice: InvoiceDocument, layout: InvoiceLayout): Field[] {
  const {total} = computeTotals(invoice);
  const cash = total.dividedBy(BANKNOTE_VALUE).ceil().times(BANKNOTE_VALUE);
  return [
    [layout.labels.cash, formatAmount(cash, layout)],
    [layout.labels.change, formatAmount(cash.minus(total), layout)],
  ];
}

export function renderReceiptPdf(invoice: InvoiceDocument, layout: InvoiceLayout): Promise<Buffer> {
  const measuringWriter = new PdfWriter(layout);
  const lineRows = invoice.lines.flatMap(line => getLineRows(measuringWriter, line));
  const writer = new PdfWriter(layout, 290 + lineRows.length * (measuringWriter.lineHeight + 3));
  const nameStyle = {align: 'center', isBold: true} as const;
  let y = writer.drawRows([invoice.supplier.name], writer.center, 24, nameStyle);
  y = writer.drawRows(getPartyDetails(invoice.supplier, layout), writer.center, y + 2, {
    align: 'center',
    scale: 0.85,
  });
  y = drawAmountRows(writer, lineRows, writer.left, y + 16);
  writer.drawHorizontalRule(y + 2);
  const totalsFields = [...getTotalsFields(invoice, layout), ...getPaymentFields(invoice, layout)];
  y = drawAmountRows(writer, totalsFields, writer.left, y + 10);
  const references = [
    `${layout.labels.number} ${invoice.number}`,
    `${formatDate(invoice.date, layout)}  09:41`,
  ];
  writer.drawRows(references, writer.left, y + 12);
  return writer.finish();
}

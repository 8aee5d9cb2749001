import {sumDecimals} from '../../../src/domain/decimal.ts';
import {computeLineTotal, getTaxRatePct} from '../totals.ts';
import type {ColumnRole, DocumentLine, InvoiceDocument, InvoiceLayout} from '../types.ts';
import {formatAmount, formatPercentage, formatQuantity, formatUnit} from './formats.ts';
import {drawContinuationHeader, drawFooter} from './header.ts';
import type {PdfWriter, TextStyle} from './PdfWriter.ts';

const CELL_PADDING = 5;
const FOOTER_HEIGHT = 85;
const TOTALS_HEIGHT = 110;
const STRIPE_COLOR = '#f0f0f0';
const LEFT_ALIGNED_ROLES: ColumnRole[] = ['rowNumber', 'itemCode', 'description', 'packSize', 'unit'];

type Cells = Record<ColumnRole, string>;

interface Column {
  role: ColumnRole;
  left: number;
  width: number;
}

export function getPrintedDescription(line: DocumentLine, {columns}: InvoiceLayout): string {
  return line.packSize && !columns.includes('packSize')
    ? `${line.description} ${line.packSize}`
    : line.description;
}

function formatCells(
  invoice: InvoiceDocument,
  line: DocumentLine,
  index: number,
  layout: InvoiceLayout,
): Cells {
  const currency = layout.hasCurrencyInRows ? invoice.currency : undefined;
  const quantity = formatQuantity(line.quantity, layout);
  const unit = formatUnit(line.unit, layout);
  return {
    rowNumber: String(index + 1),
    itemCode: line.itemCode ?? '',
    description: getPrintedDescription(line, layout),
    packSize: line.packSize ?? '',
    orderedQuantity: formatQuantity(line.orderedQuantity ?? line.quantity, layout),
    quantity: layout.columns.includes('unit') ? quantity : `${quantity} ${unit}`,
    unit,
    unitPrice: formatAmount(line.unitPrice, layout, currency),
    discount: line.discountPct ? formatPercentage(line.discountPct, layout) : '',
    taxRate: formatPercentage(getTaxRatePct(invoice, line), layout),
    lineTotal: formatAmount(computeLineTotal(line), layout, currency),
  };
}

/** Each column is as wide as its widest text; the description takes the remaining width. */
function measureColumns(writer: PdfWriter, rows: Cells[]): Column[] {
  const {columns: roles, labels} = writer.layout;
  const widths = roles.map(role => {
    const textWidths = [labels, ...rows].map(cells => writer.measureText(cells[role], {isBold: true}));
    return role === 'description' ? 0 : Math.max(...textWidths) + 2.6 * CELL_PADDING;
  });
  const remainingWidth = writer.right - writer.left - widths.reduce((sum, width) => sum + width);
  let left = writer.left;
  return roles.map((role, index) => {
    const column = {role, left, width: widths[index] || remainingWidth};
    left += column.width;
    return column;
  });
}

function drawCell(writer: PdfWriter, column: Column, rows: string[], y: number, style: TextStyle = {}): void {
  const isLeftAligned = LEFT_ALIGNED_ROLES.includes(column.role);
  const x = column.left + (isLeftAligned ? CELL_PADDING : column.width - CELL_PADDING);
  writer.drawRows(rows, x, y, {...style, align: isLeftAligned ? 'left' : 'right'});
}

function drawColumnHeadings(writer: PdfWriter, columns: Column[], y: number): number {
  const {accentColor, labels, ruling} = writer.layout;
  const height = writer.lineHeight + 8;
  const color = ruling === 'stripes' ? 'white' : accentColor;
  if (ruling === 'stripes')
    writer.fillRectangle(writer.left, y, writer.right - writer.left, height, accentColor);
  for (const column of columns) drawCell(writer, column, [labels[column.role]], y + 5, {isBold: true, color});
  writer.drawHorizontalRule(y + height);
  return y + height + 1;
}

function drawRuling(writer: PdfWriter, columns: Column[], index: number, y: number, height: number): void {
  const {ruling} = writer.layout;
  if (ruling === 'stripes' && index % 2 === 1) {
    writer.fillRectangle(writer.left, y, writer.right - writer.left, height, STRIPE_COLOR);
  }
  if (ruling === 'rows' || ruling === 'grid') writer.drawHorizontalRule(y + height);
  if (ruling === 'grid') {
    for (const x of [...columns.map(column => column.left), writer.right])
      writer.drawVerticalRule(x, y, height);
  }
}

function drawCarriedForwardRow(writer: PdfWriter, lines: DocumentLine[], y: number): number {
  const {layout} = writer;
  if (!layout.hasCarriedForwardRows) return y;
  const amount = formatAmount(sumDecimals(lines.map(computeLineTotal)), layout);
  writer.drawText(layout.labels.carriedForward, writer.center, y + 5);
  return writer.drawRows([amount], writer.right - CELL_PADDING, y + 5, {align: 'right'}) + 3;
}

function drawLine(
  writer: PdfWriter,
  columns: Column[],
  cells: Cells,
  line: DocumentLine,
  index: number,
  y: number,
) {
  const {fontSize, numberAlignment, rowSpacing} = writer.layout;
  const descriptionWidth = columns.find(column => column.role === 'description')?.width ?? 0;
  const descriptionRows = writer.wrapText(cells.description, descriptionWidth - 2 * CELL_PADDING);
  const rows = [...descriptionRows, ...(line.note ? [line.note] : [])];
  const height = fontSize * rowSpacing + (rows.length - 1) * writer.lineHeight;
  const textY = y + (fontSize * (rowSpacing - 0.8)) / 2;
  const numberRowIndex = (descriptionRows.length - 1) * {top: 0, middle: 0.5, bottom: 1}[numberAlignment];
  drawRuling(writer, columns, index, y, height);
  for (const column of columns) {
    if (column.role === 'description') drawCell(writer, column, rows, textY);
    else drawCell(writer, column, [cells[column.role]], textY + numberRowIndex * writer.lineHeight);
  }
  return y + height;
}

/** Draws the lines from startY, adding pages as needed. Returns the y below the last line. */
export function drawTable(writer: PdfWriter, invoice: InvoiceDocument, startY: number): number {
  const rows = invoice.lines.map((line, index) => ({
    line,
    cells: formatCells(invoice, line, index, writer.layout),
  }));
  const columns = measureColumns(
    writer,
    rows.map(row => row.cells),
  );
  let pageNumber = 1;
  let y = drawColumnHeadings(writer, columns, startY);
  rows.forEach(({line, cells}, index) => {
    const reservedHeight =
      FOOTER_HEIGHT + (index === rows.length - 1 ? TOTALS_HEIGHT : 4 * writer.lineHeight);
    if (y > writer.pageHeight - reservedHeight) {
      const previousLines = invoice.lines.slice(0, index);
      drawCarriedForwardRow(writer, previousLines, y);
      drawFooter(writer, invoice);
      writer.addPage();
      pageNumber += 1;
      y = drawColumnHeadings(writer, columns, drawContinuationHeader(writer, invoice, pageNumber));
      y = drawCarriedForwardRow(writer, previousLines, y);
    }
    if (line.heading) y = writer.drawRows([line.heading], writer.left + CELL_PADDING, y + 5, {isBold: true});
    y = drawLine(writer, columns, cells, line, index, y);
  });
  return y;
}

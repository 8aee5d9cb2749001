import type {InvoiceDocument, InvoiceLayout, Party} from '../types.ts';
import {formatDate} from './formats.ts';
import type {PdfWriter, TextStyle} from './PdfWriter.ts';

export const TOP_MARGIN = 42;
const BLOCK_GAP = 20;
const LOGO_SIZE = 46;
const BAND_COLOR = '#ececec';

export type Field = [label: string, value: string];

export function getPartyDetails(
  {addressLines = [], contact, taxId}: Party,
  {labels}: InvoiceLayout,
): string[] {
  return [...addressLines, ...(contact ? [contact] : []), ...(taxId ? [`${labels.taxId} ${taxId}`] : [])];
}

function getTitle(invoice: InvoiceDocument, {labels, fieldArrangement}: InvoiceLayout): string {
  const title = labels[invoice.documentType ?? 'invoice'];
  return fieldArrangement === 'title' ? `${title} ${invoice.number}` : title;
}

function getFields(invoice: InvoiceDocument, layout: InvoiceLayout): Field[] {
  const extraFields = (invoice.extraFields ?? []).map(({label, value}): Field => {
    return [layout.labels[label], /^\d{4}-\d\d-\d\d$/.test(value) ? formatDate(value, layout) : value];
  });
  const numberFields: Field[] =
    layout.fieldArrangement === 'title' ? [] : [[layout.labels.number, invoice.number]];
  // Half of the extra fields come first, so that the position does not identify the number and the date.
  const splitIndex = Math.floor(extraFields.length / 2);
  return extraFields.toSpliced(splitIndex, 0, ...numberFields, [
    layout.labels.date,
    formatDate(invoice.date, layout),
  ]);
}

function drawSupplier(writer: PdfWriter, supplier: Party, x: number, y: number, style: TextStyle): number {
  const nameStyle = {scale: 1.7, ...style, isBold: true, color: writer.layout.accentColor};
  const detailsY = writer.drawRows([supplier.name], x, y, nameStyle);
  return writer.drawRows(getPartyDetails(supplier, writer.layout), x, detailsY, {align: style.align});
}

function drawLogo(writer: PdfWriter, {name}: Party): void {
  const initials =
    name
      .match(/\p{Lu}/gu)
      ?.slice(0, 2)
      .join('') ?? '';
  const style = {align: 'center', isBold: true, scale: 2.4, color: 'white'} as const;
  writer.fillRectangle(writer.left, TOP_MARGIN, LOGO_SIZE, LOGO_SIZE, writer.layout.accentColor);
  writer.drawText(initials, writer.left + LOGO_SIZE / 2, TOP_MARGIN + LOGO_SIZE / 3, style);
}

function drawLetterhead(writer: PdfWriter, supplier: Party): number {
  switch (writer.layout.supplierPosition) {
    case 'left':
      return drawSupplier(writer, supplier, writer.left, TOP_MARGIN, {});
    case 'right':
      return drawSupplier(writer, supplier, writer.right, TOP_MARGIN, {align: 'right'});
    case 'center':
      return drawSupplier(writer, supplier, writer.center, TOP_MARGIN, {align: 'center'});
    case 'besideLogo':
      drawLogo(writer, supplier);
      return drawSupplier(writer, supplier, writer.left + LOGO_SIZE + 12, TOP_MARGIN, {scale: 1.1});
    case 'footer':
      drawLogo(writer, supplier);
      return TOP_MARGIN + LOGO_SIZE;
    case 'belowCustomer':
      return TOP_MARGIN;
  }
}

/** Draws the labels in one row and the values below them. Returns the y below the values. */
export function drawFieldGrid(writer: PdfWriter, fields: Field[], y: number): number {
  const widths = fields.map(field =>
    Math.max(...field.map(text => writer.measureText(text, {isBold: true}))),
  );
  const padding = (writer.right - writer.left - widths.reduce((sum, width) => sum + width)) / fields.length;
  let left = writer.left;
  writer.fillRectangle(writer.left, y - 4, writer.right - writer.left, writer.lineHeight + 4, BAND_COLOR);
  fields.forEach(([label, value], index) => {
    const cellWidth = (widths[index] ?? 0) + padding;
    writer.drawText(label, left + cellWidth / 2, y, {align: 'center', isBold: true});
    writer.drawText(value, left + cellWidth / 2, y + writer.lineHeight + 5, {align: 'center'});
    left += cellWidth;
  });
  return y + 2 * writer.lineHeight + 5;
}

function drawFieldList(writer: PdfWriter, fields: Field[], y: number): number {
  const x = writer.center + 30;
  return fields.reduce((rowY, [label, value]) => {
    if (writer.layout.fieldArrangement === 'above') {
      return writer.drawRows([value], x, writer.drawRows([label], x, rowY, {isBold: true, scale: 0.85})) + 4;
    }
    writer.drawText(`${label}:`, x, rowY, {isBold: true});
    return writer.drawRows([value], writer.right, rowY, {align: 'right'}) + 2;
  }, y);
}

function drawCustomer(writer: PdfWriter, customer: Party, y: number): number {
  const {hasCustomerLabel, labels} = writer.layout;
  const nameY = writer.drawRows(hasCustomerLabel ? [labels.customer] : [], writer.left, y, {isBold: true});
  return writer.drawRows([customer.name, ...getPartyDetails(customer, writer.layout)], writer.left, nameY);
}

/** Draws the parties, the title and the header fields of the first page. Returns the y of the table. */
export function drawHeader(writer: PdfWriter, invoice: InvoiceDocument): number {
  const {layout} = writer;
  const fields = getFields(invoice, layout);
  const titleY = drawLetterhead(writer, invoice.supplier) + BLOCK_GAP;
  const blocksY =
    writer.drawRows([getTitle(invoice, layout)], writer.left, titleY, {isBold: true, scale: 1.9}) + 8;
  let y = drawCustomer(writer, invoice.customer, blocksY);
  if (layout.supplierPosition === 'belowCustomer') {
    y = drawSupplier(writer, invoice.supplier, writer.left, y + BLOCK_GAP, {scale: 1});
  }
  if (layout.fieldArrangement === 'grid') return drawFieldGrid(writer, fields, y + BLOCK_GAP) + BLOCK_GAP;
  return Math.max(y, drawFieldList(writer, fields, blocksY)) + BLOCK_GAP;
}

export function drawContinuationHeader(
  writer: PdfWriter,
  invoice: InvoiceDocument,
  pageNumber: number,
): number {
  const {labels} = writer.layout;
  writer.drawText(`${labels.page} ${pageNumber}`, writer.right, TOP_MARGIN, {align: 'right'});
  return writer.drawRows([`${labels.number} ${invoice.number}`], writer.left, TOP_MARGIN) + BLOCK_GAP;
}

export function drawFooter(writer: PdfWriter, {supplier}: InvoiceDocument): void {
  const {layout} = writer;
  const imprint = [supplier.name, ...getPartyDetails(supplier, layout)];
  const imprintRows = [imprint.slice(0, 3).join(' · '), imprint.slice(3).join(' · ')];
  const rows = [layout.labels.terms, ...(layout.supplierPosition === 'footer' ? imprintRows : [])];
  writer.drawRows(rows, writer.center, writer.pageHeight - 56, {align: 'center', scale: 0.85});
}

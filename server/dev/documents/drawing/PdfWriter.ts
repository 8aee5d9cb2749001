import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type {InvoiceLayout} from '../types.ts';

const FONT_NAMES = {
  sans: {regular: 'Helvetica', bold: 'Helvetica-Bold'},
  serif: {regular: 'Times-Roman', bold: 'Times-Bold'},
  mono: {regular: 'Courier', bold: 'Courier-Bold'},
};
const PAPER_SIZES = {a4: [595, 842], letter: [612, 792], landscape: [842, 595], receipt: [227, 600]} as const;
const TEXT_COLOR = '#1a1a1a';
const RULE_COLOR = '#8c8c8c';

export interface TextStyle {
  align?: 'left' | 'center' | 'right';
  isBold?: boolean;
  /** A multiple of the layout's fontSize. */
  scale?: number;
  color?: string;
}

/** Draws on the pages of a PDF. Coordinates are in points from the top-left corner. */
export class PdfWriter {
  readonly layout: InvoiceLayout;
  readonly left: number;
  readonly right: number;
  readonly center: number;
  readonly pageHeight: number;
  readonly lineHeight: number;
  private readonly document: PDFKit.PDFDocument;

  constructor(layout: InvoiceLayout, pageHeight: number = PAPER_SIZES[layout.paper][1]) {
    const [pageWidth] = PAPER_SIZES[layout.paper];
    this.layout = layout;
    this.left = layout.paper === 'receipt' ? 12 : 40;
    this.right = pageWidth - this.left;
    this.center = pageWidth / 2;
    this.pageHeight = pageHeight;
    this.lineHeight = layout.fontSize * 1.3;
    // A constant CreationDate makes the output reproducible.
    this.document = new PDFDocument({
      size: [pageWidth, pageHeight],
      margin: 0,
      info: {CreationDate: new Date(0)},
    });
  }

  measureText(text: string, {isBold, scale = 1}: TextStyle = {}): number {
    const fontName = FONT_NAMES[this.layout.fontFamily][isBold ? 'bold' : 'regular'];
    this.document.font(fontName).fontSize(this.layout.fontSize * scale);
    return this.document.widthOfString(this.applyCase(text));
  }

  /** x is the text's left edge, centre or right edge, according to style.align. */
  drawText(text: string, x: number, y: number, style: TextStyle = {}): void {
    const offset = this.measureText(text, style) * {left: 0, center: 0.5, right: 1}[style.align ?? 'left'];
    this.document
      .fillColor(style.color ?? TEXT_COLOR)
      .text(this.applyCase(text), x - offset, y, {lineBreak: false});
  }

  /** Returns the y below the last row. */
  drawRows(rows: string[], x: number, y: number, style: TextStyle = {}): number {
    const rowHeight = this.lineHeight * (style.scale ?? 1);
    rows.forEach((row, index) => this.drawText(row, x, y + index * rowHeight, style));
    return y + rows.length * rowHeight;
  }

  wrapText(text: string, maxWidth: number): string[] {
    const rows: string[] = [];
    for (const word of text.split(' ')) {
      const extendedRow = `${rows.at(-1)} ${word}`;
      if (rows.length > 0 && this.measureText(extendedRow) <= maxWidth) rows[rows.length - 1] = extendedRow;
      else rows.push(word);
    }
    return rows;
  }

  drawHorizontalRule(y: number, left = this.left): void {
    this.fillRectangle(left, y, this.right - left, 0.5, RULE_COLOR);
  }

  drawVerticalRule(x: number, y: number, height: number): void {
    this.fillRectangle(x, y, 0.5, height, RULE_COLOR);
  }

  fillRectangle(x: number, y: number, width: number, height: number, color: string): void {
    this.document.rect(x, y, width, height).fill(color);
  }

  addPage(): void {
    this.document.addPage();
  }

  finish(): Promise<Buffer> {
    this.document.end();
    return buffer(this.document);
  }

  private applyCase(text: string): string {
    return this.layout.isUpperCase ? text.toUpperCase() : text;
  }
}

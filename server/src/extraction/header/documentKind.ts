import {normalizeText} from '../layout/normalizeText.ts';
import type {PageLayout} from '../layout/types.ts';
import type {TableSummary} from './types.ts';
import type {ExtractedHeader} from '../types.ts';
import {NON_INVOICE_TITLE} from '../vocabulary/documentTitles.ts';
import type {Concept} from '../vocabulary/labelTerms.ts';
import {findLabelledCells, findTextCells} from './cells/findLabels.ts';
import {hasAny} from './cells/concepts.ts';
import type {TextCell} from './cells/types.ts';
import {getHeight} from '../layout/geometry.ts';
import {CONFIDENCE, getBodyTextHeight, getRelativeY, isReceipt, sumEvidence} from './fields.ts';

const MAX_TITLE_Y = 0.5;
const MAX_TITLE_WORD_COUNT = 5;
const LARGER_TEXT_RATIO = 1.2;
const MIN_EVIDENCE_SCORE = 3;
const MIN_LEDGER_ROW_COUNT = 3;
const MIN_RECEIPT_LINE_COUNT = 3;
const CREDIT_TITLE_CONCEPTS: Concept[] = [
  'creditNote',
  'invoice',
  'document',
  'number',
  'date',
  'tax',
  'customer',
  'on',
];
const PURCHASE_CONCEPTS: Concept[] = ['invoice', 'creditNote', 'receipt', 'deliveryNote'];

/** The short texts in the upper half of the first page. */
function listTitleCells([firstPage]: readonly PageLayout[]): TextCell[] {
  if (!firstPage) return [];
  return findTextCells([firstPage]).filter(
    cell => cell.words.length <= MAX_TITLE_WORD_COUNT && getRelativeY(firstPage, cell.top) < MAX_TITLE_Y,
  );
}

const getMaxHeight = (cells: TextCell[]): number => Math.max(0, ...cells.map(getHeight));

/** Excludes payment terms ("Abono en cuenta") and forms for both kinds ("Invoice / Credit note"). */
function isCreditTitle(cell: TextCell): boolean {
  const isDualForm = hasAny(cell, 'invoice') && cell.text.includes('/');
  return (
    hasAny(cell, 'creditNote') &&
    !isDualForm &&
    [...cell.concepts].every(concept => CREDIT_TITLE_CONCEPTS.includes(concept))
  );
}

/** True when a title calls the document a credit note, and no clearly larger one calls it an invoice. */
export function isCreditNote(pages: readonly PageLayout[]): boolean {
  const titles = listTitleCells(pages).filter(cell => cell.unknownCount <= 1);
  const creditTitles = titles.filter(isCreditTitle);
  // An invoice form may have a field "Credit no." beside "Invoice no.".
  const isFieldOnly = creditTitles.every(cell => hasAny(cell, 'number', 'date'));
  const invoiceTitles = titles.filter(
    cell =>
      hasAny(cell, 'invoice') &&
      !hasAny(cell, 'creditNote', 'original') &&
      (isFieldOnly || cell.concepts.size === 1),
  );
  const minRatio = isFieldOnly ? LARGER_TEXT_RATIO : 1 / LARGER_TEXT_RATIO;
  return creditTitles.length > 0 && getMaxHeight(creditTitles) >= minRatio * getMaxHeight(invoiceTitles);
}

/** True when the most prominent title calls the document a menu, a price list, a statement or a quotation. */
function hasNonInvoiceTitle(pages: readonly PageLayout[], isPurchaseLikely: boolean): boolean {
  const titles = listTitleCells(pages);
  // An invoice may have a field such as "Quote no." or "Price list:".
  const isField = (cell: TextCell): boolean =>
    cell.text.endsWith(':') || (hasAny(cell, 'order') && hasAny(cell, 'number', 'reference'));
  const otherTitles = titles.filter(
    cell => NON_INVOICE_TITLE.test(normalizeText(cell.text)) && !isField(cell),
  );
  const purchaseTitles = titles.filter(cell => hasAny(cell, ...PURCHASE_CONCEPTS) && cell.unknownCount <= 1);
  const [largestTitle] = otherTitles.toSorted((first, second) => getHeight(second) - getHeight(first));
  if (!largestTitle || !pages[0]) return false;
  // In ordinary type, "Purchase order" is the heading of a field.
  const isLarge = getHeight(largestTitle) >= LARGER_TEXT_RATIO * getBodyTextHeight(pages[0]);
  if (!isLarge && (isPurchaseLikely || hasAny(largestTitle, 'order'))) return false;
  // A statement lists invoices below its title, in the same or smaller type.
  return purchaseTitles.every(
    cell =>
      getHeight(cell) <
      getHeight(largestTitle) * (cell.top > largestTitle.bottom ? LARGER_TEXT_RATIO : 1 / LARGER_TEXT_RATIO),
  );
}

/** A statement of account lists dated amounts with a balance, and none of them is a quantity times a price. */
function isLedger(pages: readonly PageLayout[], table: TableSummary, labels: TextCell[]): boolean {
  const datedAmountRows = findLabelledCells(pages)
    .filter(({cell, cellsAfter}) => cell.kind === 'date' && cellsAfter.some(other => other.kind === 'amount'))
    .map(({cell}) => cell.row);
  const hasLabel = (concept: Concept): boolean => labels.some(cell => hasAny(cell, concept));
  return (
    new Set(datedAmountRows).size >= MIN_LEDGER_ROW_COUNT &&
    table.verifiedLineCount < 2 &&
    hasLabel('balance') &&
    !hasLabel('price')
  );
}

/** A till prints the time of the sale beside its date. That identifies a receipt whose total is torn off or unread. */
function hasTillTimestamp(page: PageLayout): boolean {
  return (
    isReceipt(page) &&
    findLabelledCells([page]).some(({cell}) => cell.kind === 'date' && /\d:[0-5]\d/.test(cell.row.text))
  );
}

/** Decides whether the pages record a purchase: an invoice, a credit note, a priced delivery note or a receipt. */
export function isInvoice(
  pages: readonly PageLayout[],
  table: TableSummary,
  header: ExtractedHeader,
): boolean {
  const labels = findTextCells(pages).filter(cell => cell.unknownCount <= 1);
  const hasLabel = (...concepts: Concept[]): boolean => labels.some(cell => hasAny(cell, ...concepts));
  const hasVerifiedTotal = header.fieldConfidence.total >= CONFIDENCE.verified;
  // A receipt may sell a "menu", and an invoice may quote a "purchase order"; both still add up to a total.
  const hasSaleArithmetic = hasVerifiedTotal && (header.tax !== null || table.verifiedLineCount > 0);
  // A quotation also states its payment terms.
  const isPaid = labels.some(cell => hasAny(cell, 'payment') && !hasAny(cell, 'due', 'heading'));
  const isSale = hasSaleArithmetic && (isPaid || hasLabel(...PURCHASE_CONCEPTS));
  const isPurchaseLikely = table.verifiedLineCount > 1 && hasLabel(...PURCHASE_CONCEPTS);
  if (!isSale && (hasNonInvoiceTitle(pages, isPurchaseLikely) || isLedger(pages, table, labels)))
    return false;

  const hasTableHeadings = hasLabel('quantity') && hasLabel('amount', 'total') && hasLabel('price');
  const hasSum = header.fieldConfidence.total > CONFIDENCE.guessed || header.subtotal !== null;
  if (!hasSum && table.lineCount === 0 && !hasTableHeadings) return false;
  const score = sumEvidence([
    [hasLabel(...PURCHASE_CONCEPTS), 1.5],
    [hasSum, 2],
    [header.subtotal !== null, 0.5],
    [hasVerifiedTotal, 1],
    [hasTableHeadings, 2],
    [table.lineCount >= MIN_RECEIPT_LINE_COUNT && pages.some(hasTillTimestamp), 2.5],
    [header.number !== null, 1],
    [header.date !== null, 0.5],
  ]);
  return score + table.verifiedLineCount >= MIN_EVIDENCE_SCORE;
}

import type {Row} from '../../layout/types.ts';
import type {ExtractionHints} from '../../types.ts';
import type {Concept} from '../../vocabulary/labelTerms.ts';
import {hasAny, type Meaning} from '../cells/concepts.ts';
import {getLabels, isLabel} from '../cells/findLabels.ts';
import type {LabelledCell} from '../cells/types.ts';
import {DATELINE} from '../../vocabulary/parties.ts';
import {
  CONFIDENCE,
  createReading,
  isReadReliably,
  scoreReadingOrder,
  selectBest,
  sumEvidence,
  type FieldReading,
} from '../fields.ts';
import {resolveDate} from './dateOrder.ts';
import {parseCompactDate, type PrintedDate} from './findDates.ts';

const UNLABELLED_SCORE = 2.6;
const DATELINE_SCORE = 4;
const MIN_CLEAR_SCORE = 2;
const MIN_CLEAR_MARGIN = 1;
const MIN_SCORE = 0.3;
const NEUTRAL_CONCEPTS: Concept[] = ['date', 'on', 'number', 'tax', 'heading'];
/** OCR drops digits, which turns 2026 into 02 or 06. */
const MAX_PLAUSIBLE_AGE_YEARS = 5;

/** How strongly label announces the date of issue; null when it says nothing about dates. */
function scoreLabel(label: Meaning): number | null {
  const isDocument = hasAny(label, 'invoice', 'creditNote', 'document', 'receipt');
  if (hasAny(label, 'original', 'previous')) return -1;
  if (hasAny(label, 'due', 'payable')) return -1;
  if (hasAny(label, 'otherDate', 'payment')) return 0.8;
  if (hasAny(label, 'delivery', 'deliveryNote')) return isDocument ? 4.5 : 2;
  if (hasAny(label, 'order')) return 1.4;
  if (hasAny(label, 'issue') || (isDocument && hasAny(label, 'date')))
    return 6 - Math.min(2, label.unknownCount / 2);
  if (isDocument) return 4;
  const qualifierCount =
    label.unknownCount + [...label.concepts].filter(concept => !NEUTRAL_CONCEPTS.includes(concept)).length;
  return hasAny(label, 'date') ? 4.6 - Math.min(2.4, 1.2 * qualifierCount) : null;
}

/** In "Invoice 204 of 3 May" and "Order 17, date 2 May", the date belongs to the document before it. */
function scoreOwner({cellsBefore}: LabelledCell): number | null {
  const [first, ...others] = cellsBefore;
  const isConnector =
    isLabel(first) && [...first.concepts].every(concept => concept === 'on' || concept === 'date');
  const [number, ...owners] = isConnector ? others : cellsBefore;
  const owner = owners.find(isLabel);
  if (number?.kind !== 'code' || !owner) return null;
  if (hasAny(owner, 'original', 'previous')) return -1;
  if (hasAny(owner, 'invoice', 'creditNote')) return 5.2;
  const isOwnField = isConnector && hasAny(first, 'date');
  return hasAny(owner, 'order', 'deliveryNote') ? (isOwnField ? 3.4 : scoreLabel(owner)) : null;
}

function scoreCell(labelled: LabelledCell): number {
  const labelScores = getLabels(labelled)
    .map(scoreLabel)
    .filter(score => score !== null);
  const labelScore = labelScores.length > 0 ? Math.max(...labelScores) : null;
  const isDateline = DATELINE.test(labelled.cellsBefore[0]?.text ?? '');
  const hasOwnLabel = labelled.upperLabel && !labelled.isInline && labelScore !== null;
  const score =
    (hasOwnLabel ? labelScore : (scoreOwner(labelled) ?? labelScore)) ??
    (isDateline ? DATELINE_SCORE : UNLABELLED_SCORE);
  return score + scoreReadingOrder(labelled.page, labelled.cell);
}

/** The date of issue is usually printed with the document's number. */
function scoreProximity(row: Row, numberRow: Row | undefined): number {
  if (row === numberRow) return 1.2;
  const isNear =
    row.pageIndex === numberRow?.pageIndex && Math.abs(row.top - numberRow.top) < 4 * row.textHeight;
  return isNear ? 0.5 : 0;
}

function hasDateLabel(labelled: LabelledCell): boolean {
  return getLabels(labelled).some(label => hasAny(label, 'date') && !hasAny(label, 'number'));
}

function getPrintedDate(labelled: LabelledCell): PrintedDate | null {
  const {cell} = labelled;
  if (cell.kind === 'date') return cell.date;
  return cell.kind === 'code' && hasDateLabel(labelled) ? parseCompactDate(cell.text) : null;
}

export function findInvoiceDate(
  cells: LabelledCell[],
  {tableRows, numberRow}: {tableRows: ReadonlySet<Row>; numberRow: Row | undefined},
  documentText: string,
  hints: ExtractionHints,
): FieldReading | null {
  const datedCells = cells.flatMap(labelled => {
    const printedDate = getPrintedDate(labelled);
    return printedDate ? [{labelled, printedDate}] : [];
  });
  const context = {dates: datedCells.map(({printedDate}) => printedDate), documentText, hints};
  const candidates = datedCells.flatMap(({labelled, printedDate}) => {
    const resolved = resolveDate(printedDate, context);
    if (!resolved) return [];
    const penalty = sumEvidence([
      [resolved.date > hints.today, 1.5],
      [tableRows.has(labelled.cell.row), 1.5],
      [printedDate.isRepaired && !hasDateLabel(labelled), 2],
    ]);
    return [
      {
        ...labelled,
        ...resolved,
        isRepaired: printedDate.isRepaired,
        score: scoreCell(labelled) + scoreProximity(labelled.cell.row, numberRow) - penalty,
      },
    ];
  });
  const best = selectBest(candidates, (first, second) => first.date === second.date);
  if (!best || best.score < MIN_SCORE) return null;
  const isRepeated = candidates.filter(candidate => candidate.date === best.date).length > 1;
  const isPlausible =
    best.page.source === 'textLayer' ||
    parseInt(hints.today) - parseInt(best.date) <= MAX_PLAUSIBLE_AGE_YEARS;
  const isReliable = isRepeated || (isPlausible && !best.isRepaired && isReadReliably(best.cell.words));
  const isIssueDate = scoreCell(best) >= MIN_CLEAR_SCORE;
  const isClear = isIssueDate && best.isCertain && isReliable && best.margin >= MIN_CLEAR_MARGIN;
  return createReading(
    best.date,
    isClear ? CONFIDENCE.clear : CONFIDENCE.uncertain,
    best.page,
    best.cell.words,
  );
}

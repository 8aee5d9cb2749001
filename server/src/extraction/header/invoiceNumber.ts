import {joinWords} from '../layout/buildRows.ts';
import {getCenterX, getHeight} from '../layout/geometry.ts';
import type {Row, Word} from '../layout/types.ts';
import {areAdjacent, splitRuns} from './cells/buildCells.ts';
import {hasAny, readMeaning, type Meaning} from './cells/concepts.ts';
import {getLabels} from './cells/findLabels.ts';
import type {Cell, LabelledCell} from './cells/types.ts';
import {
  CONFIDENCE,
  createReading,
  getBodyTextHeight,
  getRelativeY,
  isReadReliably,
  scoreReadingOrder,
  selectBest,
  sumEvidence,
  type FieldReading,
} from './fields.ts';

export interface NumberReading extends FieldReading {
  row: Row;
}

const MIN_CLEAR_SCORE = 3;
const MIN_CLEAR_MARGIN = 0.7;
const MIN_SCORE = 0.7;
const TITLE_SIZE_RATIO = 1.25;
const MAX_SERIAL_NUMBER_Y = 0.25;
const MAX_LENGTH = 32;
/** In text heights. */
const MAX_SERIES_GAP = 1.5;
const MAX_DATE_GAP = 8;
const INVOICE_SERIES_PATTERN = /^(INV|FAC|FA|RE|RG|FT|CN)[-/ ]?\d/;
const SERIES_PATTERN = /^[A-Z]{1,4}[-/]?$/;

/** How strongly label announces this document's number; negative when it announces another number. */
function scoreLabel(label: Meaning): number {
  const isInvoice = hasAny(label, 'invoice', 'creditNote');
  const numberScore = hasAny(label, 'number', 'reference') ? 1.5 : 0;
  const unknownPenalty = Math.min(3, 0.6 * label.unknownCount);
  // "Original invoice" is the credited invoice on a credit note, and the title of an invoice's first copy.
  if (isInvoice && hasAny(label, 'original') && !hasAny(label, 'date')) return 3;
  if (hasAny(label, 'taxId', 'due', 'total', 'amount', 'previous', 'original', 'quantity', 'item', 'price'))
    return -2;
  if (hasAny(label, 'date') && !hasAny(label, 'number')) return -2;
  if (hasAny(label, 'customer', 'account', 'otherNumber', 'tax', 'delivery'))
    return isInvoice && numberScore ? 3 : -2;
  if (hasAny(label, 'order')) return numberScore - 0.4 - unknownPenalty;
  if (isInvoice) return (hasAny(label, 'creditNote') ? 5 : 4.2) + numberScore - unknownPenalty;
  if (hasAny(label, 'receipt', 'document')) return 3 + numberScore - unknownPenalty;
  if (hasAny(label, 'deliveryNote')) return 2.2 + numberScore / 2 - unknownPenalty;
  if (hasAny(label, 'number')) return 3.6 - 3 * unknownPenalty;
  return hasAny(label, 'reference') ? 2.2 - 2 * unknownPenalty : 0;
}

/** The letters in front of a number, as in "FT 2026/14". */
function findSeries({cell, cellsBefore: [cellBefore]}: LabelledCell): Word[] {
  const word = cellBefore?.words.at(-1);
  if (!cellBefore || !word || !SERIES_PATTERN.test(word.text)) return [];
  const meaning = readMeaning(word.text);
  // After a complete label, a short form of "invoice" is the series: "Invoice no. INV 204".
  const isLabelWord =
    meaning.concepts.size > 0 && !(cellBefore.words.length > 2 && hasAny(meaning, 'invoice'));
  const isNear = cell.left - word.right < MAX_SERIES_GAP * getHeight(cell);
  return isNear && !isLabelWord && !cell.text.startsWith(word.text) ? [word] : [];
}

/** The rest of a number that is printed with spaces: "2026 / 14", "No. 26 00417". */
function findContinuation({cell, cellsAfter, isInline, leftLabel, upperLabel}: LabelledCell): Word[] {
  const wordsAfter = cell.row.words.filter(word => getCenterX(word) > cell.right);
  const [run = []] = splitRuns(
    [...cell.words, ...wordsAfter],
    (first, second) => !areAdjacent(first, second),
  );
  const followers = run.slice(cell.words.length);
  const dateCell = cellsAfter.find(other => other.kind === 'date');
  const endIndex = followers.findIndex(
    word => /^\p{L}{2}/u.test(word.text) || (dateCell && word.right > dateCell.left),
  );
  const words = followers.slice(0, endIndex < 0 ? undefined : endIndex);
  const text = joinWords([...cell.words, ...words]);
  const hasSeparators = /^\S+( ?[-/] ?\d\S*)+$/.test(text);
  const isGroupedDigits =
    (isInline || !upperLabel || hasAny(leftLabel, 'number')) && endIndex < 0 && /^\S+( \d{2,})+$/.test(text);
  return hasSeparators || isGroupedDigits ? words : [];
}

/** `26/01150` is a date only if OCR read a slash as 1. */
const isCodeLike = (cell: Cell): boolean =>
  cell.kind === 'code' || (cell.kind === 'date' && cell.date.isRepaired);

/** A number may have the form of a date or an amount, such as 26-01-14, if its label leaves no doubt. */
function canBeNumber(labelled: LabelledCell): boolean {
  const labels = getLabels(labelled);
  const isNumberLabel = (label: Meaning): boolean =>
    hasAny(label, 'invoice') && hasAny(label, 'number') && !hasAny(label, 'date');
  return isCodeLike(labelled.cell) || (labels.length > 0 && labels.every(isNumberLabel));
}

function cleanNumber(text: string, labels: Meaning[]): string {
  const [firstValue = ''] = text.split('//');
  const number = firstValue.replace(/^[nor]{1,2}\.(?=\d)|^[^\p{L}\d]+|[^\p{L}0-9]+$/gu, '');
  // The recogniser drops the degree sign of "N°4471".
  const lacksNumberSign = labels.length > 0 && !labels.some(label => hasAny(label, 'number'));
  return lacksNumberSign ? number.replace(/^[Nn][o°]?(?=\d)/, '') : number;
}

/** Penalises times, page counts, amounts, very short values and parts of an address. */
function scoreShape(value: string): number {
  if (value.length > MAX_LENGTH || /@|^\d\d?:\d\d|^\d\d?\/\d\d?$|^\d+[.,]\w{1,2}$/.test(value)) return -5;
  if (value.length <= 2 || /,|\p{L}{9}/u.test(value)) return -1.5;
  return /\p{Ll}{4}/u.test(value) ? -0.5 : 0;
}

/** The best label counts; a label that announces another number takes a little away. */
function scoreLabels(labels: Meaning[]): number {
  const scores = labels.map(scoreLabel);
  return scores.length > 0 ? Math.max(...scores) + Math.min(0, ...scores) / 4 : 0;
}

/** Without a label, a number is recognised by its series, or as the large serial number at the top of a printed form. */
function scoreUnlabelled(value: string, {cell, page}: LabelledCell, isLarge: boolean): number {
  if (INVOICE_SERIES_PATTERN.test(value)) return 2.5;
  const isAlone = cell.row.phrases.some(phrase => phrase.text === cell.text);
  const isSerialNumber =
    isLarge && isAlone && /^\d{4,8}$/.test(value) && getRelativeY(page, cell.top) < MAX_SERIAL_NUMBER_Y;
  return isSerialNumber ? 1.5 : -Infinity;
}

function createCandidate(labelled: LabelledCell, codes: LabelledCell[]) {
  const {cell, page, cellsAfter} = labelled;
  const labels = getLabels(labelled);
  const words = [...findSeries(labelled), ...cell.words, ...findContinuation(labelled)];
  const value = cleanNumber(joinWords(words), labels);
  const isLarge = getHeight(cell) > TITLE_SIZE_RATIO * getBodyTextHeight(page);
  const labelScore = Math.max(
    scoreLabels(labels),
    labelled.isInline ? -Infinity : scoreUnlabelled(value, labelled, isLarge),
  );
  const repeats = codes.filter(
    other => other !== labelled && other.cell.text === cell.text && value.length > 3,
  );
  const isAccountElsewhere = repeats
    .flatMap(getLabels)
    .some(label => hasAny(label, 'customer', 'account', 'delivery'));
  const isFollowedByDate = cellsAfter
    .slice(0, 2)
    .some(other => other.kind === 'date' && other.left - cell.right < MAX_DATE_GAP * getHeight(cell));

  const evidence = sumEvidence([
    [INVOICE_SERIES_PATTERN.test(value), 0.5],
    [labelScore > 2 && isLarge, 1],
    [isFollowedByDate, 0.5],
    [repeats.length > 0, 0.3],
    [isAccountElsewhere, -1.3],
    [!isCodeLike(cell), -1.5],
  ]);
  const score = labelScore + scoreShape(value) + evidence + scoreReadingOrder(page, cell);
  return {value, words, page, row: cell.row, score, isRepeated: repeats.length > 0};
}

export function findInvoiceNumber(cells: LabelledCell[], tableRows: ReadonlySet<Row>): NumberReading | null {
  const codes = cells.filter(labelled => canBeNumber(labelled) && !tableRows.has(labelled.cell.row));
  const candidates = codes.map(labelled => createCandidate(labelled, codes));
  const best = selectBest(candidates, (first, second) => first.value === second.value);
  if (!best || best.score < MIN_SCORE) return null;
  const isClear = best.score >= MIN_CLEAR_SCORE && best.margin >= MIN_CLEAR_MARGIN;
  const isReliable = best.isRepeated || isReadReliably(best.words);
  const confidence = isClear && isReliable ? CONFIDENCE.clear : CONFIDENCE.uncertain;
  return {...createReading(best.value, confidence, best.page, best.words), row: best.row};
}

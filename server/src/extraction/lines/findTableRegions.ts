import {findMaximum} from '../layout/collections.ts';
import {getCenterY, getHorizontalOverlap} from '../layout/geometry.ts';
import {findHeadingBlocks} from '../layout/headings.ts';
import type {PageLayout, Row} from '../layout/types.ts';
import {isCarriedForwardLabel, isSummaryLabel} from '../vocabulary/rowLabels.ts';
import {getEquationCost} from './equationCost.ts';
import {findEquations} from './equations.ts';
import {isAmountOperand, readOperands, type NumberFormat} from './operands.ts';
import {listPackMultipliers} from './packSize.ts';
import type {Equation, TableRow} from './types.ts';

export interface TableRegion {
  headingRows: Row[];
  rows: TableRow[];
  /** The rows that certainly are items, and from which the columns are measured. */
  itemRows: TableRow[];
  /** The count of aligned rows whose arithmetic holds. */
  equationCount: number;
}

interface CandidateRow extends TableRow {
  hasAmount: boolean;
  isSummary: boolean;
  equations: Equation[];
}

const MAX_SEED_COST = 3.5;
/** In text heights. A table without a heading starts after a larger gap between amounts. */
const MAX_ITEM_PITCH = 7;

/** True for a subtotal, tax, payment or carried-forward row, and for the heading of a totals block. */
export function isSummaryRow(row: Row): boolean {
  const labels = row.phrases.filter(phrase => /\p{L}{2}|\p{L}\W\p{L}/u.test(phrase.text));
  // A short word beside a description is a cell of the item, such as the tax code `VAT`.
  const longestLength = Math.max(...labels.map(label => label.text.length));
  return labels.some(
    ({text}, index) =>
      (index === 0 || text.length > 8 || text.length === longestLength || /total/i.test(text)) &&
      (isSummaryLabel(text) || isCarriedForwardLabel(text)),
  );
}

function readCandidateRow(row: Row, format: NumberFormat, hasHeading: boolean): CandidateRow {
  const operands = readOperands(row.words, row, format);
  const amounts = operands.filter(isAmountOperand);
  const lastOperand = findMaximum(operands, operand => operand.token.right);
  const totals =
    amounts.length === 0 && hasHeading && lastOperand && operands.length >= 3 ? [lastOperand] : amounts;
  const equations = findEquations(operands, totals, listPackMultipliers(row.text)).filter(
    equation =>
      equation.total.value > 0 && equation.divisor === 1 && getEquationCost(equation) <= MAX_SEED_COST,
  );
  const hasAmount = amounts.some(amount => amount.cost <= 1) || equations.length > 0;
  return {row, operands, isAfterEnd: false, hasAmount, isSummary: isSummaryRow(row), equations};
}

function areAligned(first: Equation, second: Equation): boolean {
  return (
    getHorizontalOverlap(first.total.token, second.total.token) > 0 &&
    getHorizontalOverlap(first.price.token, second.price.token) > 0
  );
}

/** The largest set of rows whose equations have their prices and totals under each other. */
function findSeedRows(rows: CandidateRow[]): CandidateRow[] {
  const selectAlignedRows = (equation: Equation): CandidateRow[] =>
    rows.filter(row => row.equations.some(other => areAligned(equation, other)));
  const candidates = rows
    .filter(row => !row.isSummary)
    .slice(0, 60)
    .flatMap(row => row.equations);
  const equation = findMaximum(candidates, candidate => selectAlignedRows(candidate).length);
  if (!equation) return [];
  // `1 x total = total` also occurs in a totals block, so a row with a summary label needs a real product.
  return selectAlignedRows(equation).filter(
    row =>
      !row.isSummary ||
      row.equations.some(other => other.quantity.value !== 1 && areAligned(equation, other)),
  );
}

/** Splits the rows that have amounts at summary rows and at large gaps. */
function splitAmountBlocks(rows: CandidateRow[], seedRows: CandidateRow[]): CandidateRow[][] {
  const blocks: CandidateRow[][] = [[]];
  for (const candidate of rows) {
    const previous = blocks.at(-1)?.at(-1);
    const isSummary = candidate.isSummary && !seedRows.includes(candidate);
    const pitch = previous
      ? (getCenterY(candidate.row) - getCenterY(previous.row)) / previous.row.textHeight
      : 0;
    if (isSummary || (candidate.hasAmount && pitch > MAX_ITEM_PITCH)) blocks.push([]);
    if (candidate.hasAmount && !isSummary) blocks.at(-1)?.push(candidate);
  }
  return blocks.filter(block => block.length > 0);
}

function findRegion(rows: CandidateRow[], headingRows: Row[]): TableRegion[] {
  const seedRows = findSeedRows(rows);
  const blocks = splitAmountBlocks(rows, seedRows);
  const firstBlock = headingRows.length > 0 ? blocks[0] : undefined;
  const seedBlocks = blocks.filter(block => block.some(row => seedRows.includes(row)));
  const startBlock = firstBlock ?? seedBlocks[0] ?? findMaximum(blocks, block => block.length);
  const [firstRow] = startBlock ?? [];
  if (!startBlock || !firstRow) return [];
  const lastSeedIndex = rows.indexOf(seedRows.at(-1) ?? firstRow);
  const summaryIndex = rows.findIndex((row, index) => index > lastSeedIndex && row.isSummary);
  const endIndex = summaryIndex < 0 ? rows.length : summaryIndex;
  // Without a heading, up to two rows above the first amount can hold its description and quantity.
  const startIndex = headingRows.length > 0 ? 0 : Math.max(0, rows.indexOf(firstRow) - 2);
  const tableRows = rows.map(({row, operands}, index) => ({row, operands, isAfterEnd: index >= endIndex}));
  const itemCandidates = (seedBlocks.length > 0 ? seedBlocks : [startBlock]).flat();
  const itemRows = tableRows.filter(({row}) => itemCandidates.some(candidate => candidate.row === row));
  return [{headingRows, rows: tableRows.slice(startIndex), itemRows, equationCount: seedRows.length}];
}

/** The candidate item tables of a page: one under each heading, and one above the first heading. */
export function findTableRegions(page: PageLayout, format: NumberFormat): TableRegion[] {
  const headingBlocks = [[], ...findHeadingBlocks(page.rows)];
  const getIndex = (row: Row | undefined, fallback: number): number =>
    row ? page.rows.indexOf(row) : fallback;
  return headingBlocks.flatMap((headingRows, index) => {
    const rows = page.rows.slice(
      getIndex(headingRows.at(-1), -1) + 1,
      getIndex(headingBlocks[index + 1]?.[0], page.rows.length),
    );
    return findRegion(
      rows.map(row => readCandidateRow(row, format, headingRows.length > 0)),
      headingRows,
    );
  });
}

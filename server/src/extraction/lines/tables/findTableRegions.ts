import {findMaximum, sumBy} from '../../layout/collections.ts';
import {getCenterY, getHorizontalOverlap} from '../../layout/geometry.ts';
import {findHeadingBlocks} from '../../layout/headings.ts';
import type {PageLayout, Row} from '../../layout/types.ts';
import {isCarriedForwardLabel} from '../../vocabulary/rowLabels.ts';
import {getEquationCost} from '../amounts/equationCost.ts';
import {findEquations} from '../amounts/equations.ts';
import {isAmountOperand, readOperands} from '../amounts/operands.ts';
import type {Equation, NumberFormat, TableRow} from '../types.ts';
import {listPackMultipliers} from '../units/packSize.ts';
import {isAfterGap, isFactorRow, isSummaryRow, MAX_ITEM_PITCH} from './summaryRows.ts';

export interface TableRegion {
  headingRows: Row[];
  rows: TableRow[];
  /** The rows that certainly are items, and from which the columns are measured. */
  itemRows: TableRow[];
  /** The count of aligned rows whose arithmetic holds. */
  equationCount: number;
}

interface CandidateRow extends Pick<TableRow, 'row' | 'operands'> {
  hasAmount: boolean;
  isSummary: boolean;
  equations: Equation[];
}

const MAX_SEED_COST = 4;
const MIN_ITEM_LIST_LENGTH = 3;
const MAX_SEED_EQUATION_COUNT = 8;
/** Bounds the search for the most common alignment, which is quadratic in the rows. */
const MAX_SAMPLE_COUNT = 100;

function readCandidateRow(row: Row, format: NumberFormat, hasHeading: boolean): CandidateRow {
  const operands = readOperands(row.words, row, format);
  const amounts = operands.filter(isAmountOperand);
  const lastOperand = findMaximum(operands, operand => operand.token.right);
  const totals =
    amounts.length === 0 && hasHeading && lastOperand && operands.length >= 3 ? [lastOperand] : amounts;
  const equations = findEquations(
    operands,
    totals,
    listPackMultipliers(row.phrases.map(phrase => phrase.text)),
  )
    .filter(equation => equation.total.value > 0 && equation.divisor === 1)
    .map(equation => ({equation, cost: getEquationCost(equation)}))
    .filter(({cost}) => cost <= MAX_SEED_COST)
    .sort((first, second) => first.cost - second.cost)
    .slice(0, MAX_SEED_EQUATION_COUNT)
    .map(({equation}) => equation);
  const hasAmount = amounts.some(amount => amount.cost <= 1) || equations.length > 0;
  return {row, operands, hasAmount, isSummary: isSummaryRow(row), equations};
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
    .flatMap(row => row.equations)
    .slice(0, MAX_SAMPLE_COUNT);
  const equation = findMaximum(candidates, candidate => selectAlignedRows(candidate).length);
  if (!equation) return [];
  // `1 x total = total` also occurs in a totals block, so under a summary label the 1 must be in the quantity column.
  return selectAlignedRows(equation).filter(
    row =>
      !row.isSummary ||
      row.equations.some(
        other =>
          areAligned(equation, other) &&
          (other.quantity.value !== 1 ||
            getHorizontalOverlap(equation.quantity.token, other.quantity.token) > 0),
      ),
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

/** True when the totals, or blank space and no equation, follow the heading: a last page that no item reached. */
function isTableEmpty(rows: CandidateRow[], headingRows: Row[], seedCount: number): boolean {
  const leadingRows = rows.slice(0, rows.findIndex(row => row.hasAmount && !row.isSummary) + 1);
  return leadingRows.some(({row, isSummary}, index) => {
    const isAfterBlank = isAfterGap(row, leadingRows[index - 1]?.row ?? headingRows.at(-1));
    return (
      (seedCount < 2 && isSummary && !isCarriedForwardLabel(row.text)) || (seedCount === 0 && isAfterBlank)
    );
  });
}

/** True when the last amounts of the block's rows add up to an amount in the next summary row. */
function isSummedBlock(block: CandidateRow[], rows: CandidateRow[]): boolean {
  const sum = sumBy(
    block.filter(({row}) => !isFactorRow(row)),
    ({operands}) => {
      const amount = findMaximum(
        operands.filter(isAmountOperand),
        operand => operand.token.right - operand.cost,
      );
      return (amount?.value ?? 0) * (amount?.token.isNegative ? -1 : 1);
    },
  );
  const summary = rows.find(
    row => row.isSummary && row.hasAmount && block.every(member => member.row.top < row.row.top),
  );
  return sum !== 0 && (summary?.operands.some(({value}) => Math.abs(value - sum) < 0.005) ?? false);
}

/** Without a heading, the items start at the first block that arithmetic proves, or else at the largest. */
function findStartBlock(
  blocks: CandidateRow[][],
  rows: CandidateRow[],
  seedRows: CandidateRow[],
): CandidateRow[] | undefined {
  const largestBlock = findMaximum(blocks, block => block.length);
  // A payment slip under the items also prints one amount and then repeats it in a summary row.
  const isOnlyItem = (index: number): boolean =>
    seedRows.length === 0 && !blocks.slice(0, index).some(block => block.length >= MIN_ITEM_LIST_LENGTH);
  const isProven = (block: CandidateRow[], index: number): boolean =>
    block.some(row => seedRows.includes(row)) ||
    ((block.length > 1 || isOnlyItem(index)) && isSummedBlock(block, rows));
  return blocks.find(isProven) ?? largestBlock;
}

function findRegion(rows: CandidateRow[], headingRows: Row[]): TableRegion[] {
  const seedRows = findSeedRows(rows);
  const blocks = splitAmountBlocks(rows, seedRows);
  if (headingRows.length > 0 && isTableEmpty(rows, headingRows, seedRows.length)) return [];
  const seedBlocks = blocks.filter(block => block.some(row => seedRows.includes(row)));
  const startBlock = headingRows.length > 0 ? blocks[0] : findStartBlock(blocks, rows, seedRows);
  const [firstRow] = startBlock ?? [];
  if (!startBlock || !firstRow) return [];
  const lastSeedIndex = rows.indexOf(seedRows.at(-1) ?? firstRow);
  const summaryIndex = rows.findIndex(
    (row, index) => index > lastSeedIndex && (row.isSummary || isAfterGap(row.row, rows[index - 1]?.row)),
  );
  const endIndex = summaryIndex < 0 ? rows.length : summaryIndex;
  // Without a heading, up to two rows above the first amount can hold its description and quantity.
  const startIndex = headingRows.length > 0 ? 0 : Math.max(0, rows.indexOf(firstRow) - 2);
  const tableRows = rows.map(({row, operands}, index) => ({
    row,
    // Above a receipt's first amount, `14:39` is a time and not a misread amount.
    operands:
      headingRows.length === 0 && index < rows.indexOf(firstRow)
        ? operands.filter(operand => operand.cost <= 1)
        : operands,
    isAfterEnd: index >= endIndex,
    rereadUnits: [],
  }));
  const itemCandidates = [
    ...seedBlocks,
    ...(seedBlocks.length === 0 || headingRows.length === 0 ? [startBlock] : []),
  ]
    .flat()
    .filter(({row}) => !isFactorRow(row));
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
    const regions = findRegion(
      rows.map(row => readCandidateRow(row, format, headingRows.length > 0)),
      headingRows,
    );
    const isAboveHeading = index === 0 && (headingBlocks[1] ?? []).some(row => row.phrases.length >= 4);
    return regions.filter(region => !isAboveHeading || region.equationCount > 0);
  });
}

import {findMinimum} from '../../layout/collections.ts';
import type {Column} from '../../layout/columns.ts';
import {classifyHeading} from '../../layout/headings.ts';
import type {ColumnRole} from '../../vocabulary/columnHeadings.ts';
import type {Row} from '../../layout/types.ts';
import type {Equation, Operand, TableRow} from '../types.ts';
import {listPackMultipliers} from '../units/packSize.ts';
import {findHeadingUnit, parseUnit} from '../units/units.ts';
import {getEquationCost} from './equationCost.ts';
import {areDistinct, findEquations} from './equations.ts';
import {isAmountOperand} from './operands.ts';

export interface RankedEquation {
  equation: Equation;
  cost: number;
  /** The row beside the total's that supplies a factor. */
  neighbor?: Row;
  packCount?: number;
}

/** The cost reduction when every other row uses the same columns. */
const SUPPORT_WEIGHT = 4;
const SPLIT_QUANTITY_COST = 2;
/** An equation with a higher cost is taken for a coincidence. */
export const MAX_EQUATION_COST = 4.5;

/** For a row that counts full cases and loose pieces in two columns, their sum in cases and in pieces. */
function listSplitQuantities(operands: Operand[], packMultipliers: number[]): Operand[] {
  const counts = operands.filter(
    ({column, value}) => column?.role === 'quantity' && Number.isInteger(value) && value > 0,
  );
  const pieces = counts.find(({column}) => findHeadingUnit(column?.heading ?? '') === 'unit');
  const cases = counts.find(({column}) => findHeadingUnit(column?.heading ?? '') === 'case');
  if (!pieces) return [];
  const packCounts = [
    ...packMultipliers,
    ...operands.filter(({column}) => column?.role === 'pack').map(({value}) => value),
  ];
  return packCounts
    .filter(packCount => Number.isInteger(packCount) && packCount > pieces.value)
    .flatMap(packCount =>
      cases
        ? [
            {...cases, value: cases.value + pieces.value / packCount, cost: SPLIT_QUANTITY_COST},
            {...pieces, value: cases.value * packCount + pieces.value, cost: SPLIT_QUANTITY_COST},
          ]
        : [{...pieces, value: pieces.value / packCount, column: null, cost: SPLIT_QUANTITY_COST}],
    );
}

export function findRowEquations(tableRows: TableRow[], totals: Operand[]): RankedEquation[] {
  if (totals.length === 0) return [];
  const operands = tableRows.flatMap(tableRow => tableRow.operands);
  const packMultipliers = listPackMultipliers(
    tableRows.flatMap(({row}) => row.phrases.map(phrase => phrase.text)),
  );
  return findEquations(
    [...operands, ...listSplitQuantities(operands, packMultipliers)],
    totals,
    packMultipliers,
  ).map(equation => ({
    equation,
    cost: getEquationCost(equation),
  }));
}

/**
 * Beside a case price, pack count × piece price gives the total of any row of one case. It says nothing about the
 * quantity that was billed.
 */
export function isPiecePriceEquation({equation: {quantity}}: RankedEquation, columns: Column[]): boolean {
  const countColumns = (role: ColumnRole): number => columns.filter(column => column.role === role).length;
  const isPackCount =
    quantity.column?.headingWords.some(word => classifyHeading(word.text) === 'pack') ?? false;
  return (
    isPackCount &&
    quantity.column?.role !== 'quantity' &&
    countColumns('price') > 1 &&
    countColumns('quantity') > 0
  );
}

function getColumnKeys({quantity, price, total, adjustment, multiplier, divisor}: Equation): string[] {
  const priceKey = `${price.column?.left}:${total.column?.left}`;
  const formulaKey = `${adjustment?.kind}:${adjustment?.operands[0]?.column?.left}:${multiplier !== null}:${divisor}`;
  return [
    priceKey,
    `${priceKey}:${quantity.column?.left}`,
    `${priceKey}:${quantity.column?.left}:${formulaKey}`,
  ];
}

/**
 * A cash-and-carry row prints price × content = pack price, and pack price × count = total. A weighed pack is billed by
 * its weight; for a counted pack, the content is kept as `packCount`.
 */
function expandPackPrice(ranked: RankedEquation, candidates: RankedEquation[]): RankedEquation {
  const {quantity, price, total} = ranked.equation;
  const expansions = candidates.filter(
    ({equation}) =>
      equation.quantity === quantity &&
      equation.total === total &&
      equation.multiplier?.operand &&
      isAmountOperand(equation.price) &&
      [equation.price, equation.multiplier.operand].every(
        operand =>
          areDistinct(operand, price) &&
          operand.token.left < total.token.left &&
          operand.column?.role !== 'tax',
      ) &&
      Math.abs(equation.multiplier.value * equation.price.value - price.value) <
        0.0101 * Math.max(1, equation.multiplier.value / 2),
  );
  const expansion = findMinimum(expansions, ({cost}) => cost)?.equation;
  if (!expansion?.multiplier || ranked.equation.multiplier) return ranked;
  const isWeighed = price.row.words.some(word => ['kg', 'lb'].includes(parseUnit(word.text) ?? ''));
  if (Number.isInteger(expansion.multiplier.value)) return {...ranked, packCount: expansion.multiplier.value};
  return isWeighed ? {...ranked, equation: expansion} : ranked;
}

/** Returns a function that picks a row's equation, preferring the columns and formulas that also fit other rows. */
export function createEquationSelector(
  equationsByRow: RankedEquation[][],
): (candidates: RankedEquation[]) => RankedEquation | undefined {
  const rowCountsByKey = new Map<string, number>();
  const keySets = equationsByRow
    .map(candidates =>
      candidates.filter(({equation, cost}) => equation.total.value > 0 && cost <= MAX_EQUATION_COST + 2),
    )
    .filter(candidates => candidates.length > 0)
    .map(candidates => new Set(candidates.flatMap(({equation}) => getColumnKeys(equation))));
  for (const key of keySets.flatMap(keys => [...keys]))
    rowCountsByKey.set(key, (rowCountsByKey.get(key) ?? 0) + 1);
  const getSupport = (equation: Equation): number => {
    const keys = getColumnKeys(equation);
    const otherRowCount = keys.reduce((sum, key) => sum + Math.max(0, (rowCountsByKey.get(key) ?? 0) - 1), 0);
    return otherRowCount / keys.length / Math.max(1, keySets.length - 1);
  };
  return candidates => {
    const supported = candidates.map(ranked => ({
      ...ranked,
      cost: ranked.cost - SUPPORT_WEIGHT * getSupport(ranked.equation),
    }));
    const best = findMinimum(supported, candidate => candidate.cost);
    return best && best.cost <= MAX_EQUATION_COST ? expandPackPrice(best, candidates) : undefined;
  };
}

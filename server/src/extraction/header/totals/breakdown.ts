import type {Amount, AmountRole} from './amountRoles.ts';

/** Amounts that add up to a total. Cents are unsigned, except those of adjustments. */
export interface Breakdown {
  baseCents: number;
  taxCents: number;
  adjustments: {amount: Amount; cents: number}[];
}

const MAX_TAX_RATE = 0.28;
const TOLERANCE_CENTS = 1;
const MAX_TAX_AMOUNT_COUNT = 6;
const MAX_ADJUSTMENT_COUNT = 4;

export const areEqualCents = (first: number, second: number): boolean =>
  Math.abs(first - second) <= TOLERANCE_CENTS;
export const sumCents = (items: readonly {cents: number}[]): number =>
  items.reduce((sum, {cents}) => sum + cents, 0);

/** The last maxCount non-zero amounts of the roles, without repeated values. */
export function listDistinctAmounts(amounts: Amount[], roles: AmountRole[], maxCount = Infinity): Amount[] {
  const matches = amounts.filter(amount => roles.includes(amount.role) && amount.cents > 0);
  return matches
    .filter((amount, index) => matches.findIndex(other => other.cents === amount.cents) === index)
    .slice(-maxCount);
}

/** Smallest first, starting with the empty subset. */
function listSubsets<Item>(items: Item[]): Item[][] {
  const subsets = items.reduce<Item[][]>(
    (result, item) => [...result, ...result.map(subset => [...subset, item])],
    [[]],
  );
  return subsets.sort((first, second) => first.length - second.length);
}

function listAdjustmentSets(amounts: Amount[]): Breakdown['adjustments'][] {
  const adjustments = listDistinctAmounts(
    amounts,
    ['fee', 'discount', 'rounding'],
    MAX_ADJUSTMENT_COUNT,
  ).flatMap(amount => {
    const isDeduction = amount.role === 'discount' || amount.cell.cents < 0;
    // Rounding is often printed without its sign.
    const signs = amount.role === 'rounding' ? [1, -1] : [isDeduction ? -1 : 1];
    return signs.map(sign => ({amount, cents: sign * amount.cents}));
  });
  return listSubsets(adjustments);
}

/**
 * Returns a function that finds the simplest sum base + tax + adjustments that gives a total, or null.
 * The base is the sum of the lines, a printed subtotal, or the sum of the subtotals per tax rate.
 */
export function createBreakdownFinder(
  amounts: Amount[],
  lineSumCents: number,
): (total: Amount) => Breakdown | null {
  const subtotals = listDistinctAmounts(amounts, ['subtotal'], MAX_TAX_AMOUNT_COUNT);
  const bases = [lineSumCents, ...subtotals.map(({cents}) => cents).sort((first, second) => second - first)];
  const taxAmounts = listDistinctAmounts(amounts, ['tax'], MAX_TAX_AMOUNT_COUNT);
  const taxSums = listSubsets(taxAmounts).map(sumCents);
  const adjustmentSets = listAdjustmentSets(amounts);
  const unlabelledCents = new Set(
    amounts.filter(({strength, role}) => strength < 3 || role === 'total').map(({cents}) => cents),
  );

  const printedTotals = listDistinctAmounts(amounts, ['total'], MAX_TAX_AMOUNT_COUNT).filter(
    ({strength}) => strength >= 3,
  );

  return total => {
    // Some invoices call both the net and the gross sum "Total".
    const earlierTotals = printedTotals
      .filter(other => other.cents !== total.cents && amounts.indexOf(other) < amounts.indexOf(total))
      .map(({cents}) => cents);
    const allBases = [...bases, sumCents(subtotals), ...earlierTotals].filter(cents => cents > 0);
    for (const adjustments of adjustmentSets) {
      for (const baseCents of allBases) {
        const remainder = total.cents - baseCents - sumCents(adjustments);
        const isOwnBase = total.role === 'subtotal' && remainder === 0 && baseCents !== lineSumCents;
        if (remainder < 0 || remainder > MAX_TAX_RATE * total.cents || isOwnBase) continue;
        // Without adjustments, coincidences are rare enough to accept a tax whose label was not read.
        const isUnlabelledTax =
          adjustments.length === 0 && bases.includes(baseCents) && unlabelledCents.has(remainder);
        const taxCents =
          isUnlabelledTax || taxSums.includes(remainder)
            ? remainder
            : taxSums.find(cents => cents > 0 && areEqualCents(cents, remainder));
        if (taxCents !== undefined) return {baseCents, taxCents, adjustments};
      }
    }
    return null;
  };
}

/** The tax that the labels give: a printed sum of the rates, or else their sum. Null when none is printed. */
export function getLabelledTaxCents(amounts: Amount[], totalCents: number): number | null {
  const taxAmounts = amounts.filter(
    ({role, strength, cents}) => role === 'tax' && strength >= 2 && cents <= MAX_TAX_RATE * totalCents,
  );
  if (taxAmounts.length === 0) return null;
  const distinctAmounts = listDistinctAmounts(taxAmounts, ['tax']);
  const sum = sumCents(distinctAmounts);
  const printedSum = distinctAmounts.find(
    ({cents, strength}) => strength === 5 || areEqualCents(2 * cents, sum),
  );
  return printedSum?.cents ?? sum;
}

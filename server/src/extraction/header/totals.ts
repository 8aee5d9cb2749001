import {Decimal} from '../../domain/decimal.ts';
import type {PageLayout} from '../layout/types.ts';
import type {TableSummary} from './types.ts';
import type {ExtractedHeader, TotalsAdjustment} from '../types.ts';
import {hasAny} from './cells/concepts.ts';
import {isCreditNote} from './documentKind.ts';
import {findLabelledCells} from './cells/findLabels.ts';
import {repairTotal} from './totals/repairTotal.ts';
import {CONFIDENCE, createReading, type FieldReading} from './fields.ts';
import {findAmounts, type Amount} from './totals/amountRoles.ts';
import {
  areEqualCents,
  getLabelledTaxCents,
  listDistinctAmounts,
  sumCents,
  type Breakdown,
} from './totals/breakdown.ts';
import {rankTotals, selectTotal} from './totals/selectTotal.ts';

/** Unsigned amounts, most likely first. */
export interface TotalsCandidates {
  subtotals: Decimal[];
  totals: Decimal[];
  isCreditNote: boolean;
}

export interface Totals extends Pick<
  ExtractedHeader,
  'subtotal' | 'tax' | 'pricesIncludeTax' | 'adjustments'
> {
  total: FieldReading | null;
}

const MIN_CANDIDATE_SCORE = 3;

const toDecimal = (cents: number): Decimal => new Decimal(cents).dividedBy(100);
const toDistinctDecimals = (cents: number[]): Decimal[] => [...new Set(cents)].map(toDecimal);

/** The amounts against which the lines can be checked, before the table is known. */
export function findTotalsCandidates(pages: readonly PageLayout[]): TotalsCandidates {
  const amounts = findAmounts(pages);
  const totals = rankTotals(amounts, 0)
    .filter(({score}) => score >= MIN_CANDIDATE_SCORE)
    .sort((first, second) => second.score - first.score);
  const subtotals = listDistinctAmounts(amounts, ['subtotal']).sort(
    (first, second) => second.cents - first.cents,
  );
  const breakdown = totals[0]?.breakdown;
  return {
    subtotals: toDistinctDecimals([
      ...(breakdown ? [breakdown.baseCents] : []),
      ...subtotals.map(({cents}) => cents),
    ]),
    totals: toDistinctDecimals(totals.map(({amount}) => amount.cents)),
    isCreditNote: isCreditNote(pages),
  };
}

function describeAdjustment(
  {amount, cents}: Breakdown['adjustments'][number],
  sign: number,
): TotalsAdjustment {
  const description = (amount.label?.text ?? '').replace(/[\s:-]+$/, '');
  return {description, amount: toDecimal(sign * cents).toFixed(2)};
}

function findSubtotalCents(
  amounts: Amount[],
  breakdown: Breakdown | null,
  totalCents: number,
): number | null {
  const subtotals = listDistinctAmounts(amounts, ['subtotal']).filter(({strength}) => strength >= 3);
  const isBasePrinted = amounts.some(({cents}) => cents === breakdown?.baseCents && cents !== totalCents);
  if (breakdown && (isBasePrinted || subtotals.some(({cents}) => cents === breakdown.baseCents)))
    return breakdown.baseCents;
  return subtotals.length > 0 ? Math.max(...subtotals.map(({cents}) => cents)) : null;
}

export function readTotals(pages: readonly PageLayout[], table: TableSummary): Totals {
  const amounts = findAmounts(pages).filter(({cell}) => !table.rows.has(cell.row));
  const lineSumCents = table.lineSum.abs().times(100).round().toNumber();
  const printedTotal = selectTotal(amounts, lineSumCents);
  const isVerified = printedTotal?.confidence === CONFIDENCE.verified;
  const best =
    (isVerified ? null : repairTotal(findLabelledCells(pages), amounts, lineSumCents)) ?? printedTotal;
  const breakdown = best?.breakdown ?? null;
  const totalCents = best?.cents ?? 0;
  const taxCents = breakdown?.taxCents || getLabelledTaxCents(amounts, totalCents || lineSumCents);
  const subtotalCents = findSubtotalCents(amounts, breakdown, totalCents);
  const adjustments = breakdown?.adjustments ?? [];

  const isCredit =
    isCreditNote(pages) ||
    (table.lineSum.isNegative() && (!best || best.isNegative || best.breakdown?.baseCents === lineSumCents));
  const sign = isCredit ? -1 : 1;
  const formatCents = (cents: number): string => toDecimal(sign * cents || 0).toFixed(2);
  const linesReachTotal = areEqualCents(lineSumCents + sumCents(adjustments), totalCents);
  const isTaxCalledIncluded = amounts.some(({role, label}) => role === 'tax' && hasAny(label, 'including'));
  return {
    total: best && createReading(formatCents(totalCents), best.confidence, best.page, best.cell.words),
    subtotal: subtotalCents === null ? null : formatCents(subtotalCents),
    tax: taxCents === null ? null : formatCents(taxCents),
    pricesIncludeTax:
      Boolean(taxCents) &&
      (linesReachTotal || (isTaxCalledIncluded && breakdown?.baseCents !== lineSumCents)),
    adjustments: adjustments.map(adjustment => describeAdjustment(adjustment, sign)),
  };
}

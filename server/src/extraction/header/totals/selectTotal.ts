import type {LabelledCell} from '../cells/types.ts';
import {isReadReliably, selectBest, sumEvidence, CONFIDENCE} from '../fields.ts';
import type {Amount, AmountRole} from './amountRoles.ts';
import {areEqualCents, createBreakdownFinder, listDistinctAmounts, type Breakdown} from './breakdown.ts';

export interface TotalCandidate {
  amount: Amount;
  breakdown: Breakdown | null;
  score: number;
}

export interface SelectedTotal extends Pick<LabelledCell, 'cell' | 'page'> {
  /** Unsigned. */
  cents: number;
  isNegative: boolean;
  breakdown: Breakdown | null;
  confidence: number;
}

const MIN_SCORE = 2.4;
const MIN_CLEAR_STRENGTH = 4;
const MIN_CLEAR_MARGIN = 1;
const MAX_GROSS_RATIO = 1.3;
const MIN_SHARE_OF_LINE_SUM = 0.6;

/** The score of an amount whose label does not call it the total. */
const OTHER_ROLE_SCORES: Partial<Record<AmountRole, number>> = {subtotal: 0.5, payment: 1, other: 0};

function scoreLabel({role, strength}: Amount): number {
  if (role === 'total' || role === 'payable') return strength;
  if (role === 'other' && strength >= 3) return -3;
  return OTHER_ROLE_SCORES[role] ?? -strength / 2;
}

const addsToBase = (breakdown: Breakdown | null): breakdown is Breakdown =>
  breakdown !== null && (breakdown.taxCents > 0 || breakdown.adjustments.length > 0);

/** The labelled totals that are another total plus an earlier balance, or less a payment. */
function findAccountBalances(amounts: Amount[]): Set<Amount> {
  const totals = amounts.filter(({role, strength}) => role === 'total' && strength >= 3);
  const balances = new Set(listDistinctAmounts(amounts, ['balance']).map(({cents}) => cents));
  const payments = new Set(listDistinctAmounts(amounts, ['payment']).map(({cents}) => cents));
  const isBalanceOf = (amount: Amount, total: Amount): boolean => {
    const difference = amount.cents - total.cents;
    if (difference < 0)
      return amount.role === 'payable' && (payments.has(-difference) || balances.has(-difference));
    return balances.has(difference);
  };
  return new Set(
    amounts.filter(amount => scoreLabel(amount) >= 2 && totals.some(total => isBalanceOf(amount, total))),
  );
}

function listClearTotals(amounts: Amount[], accountBalances: Set<Amount>): Amount[] {
  return amounts.filter(amount => scoreLabel(amount) >= MIN_CLEAR_STRENGTH && !accountBalances.has(amount));
}

/** True when other exceeds amount by no more than a tax could. */
const isSlightlyLarger = (other: Amount, amount: Amount): boolean =>
  other.cents > amount.cents && other.cents < MAX_GROSS_RATIO * amount.cents;

/** Ranks each amount as the invoice's total, by its label and by the sums that it takes part in. */
export function rankTotals(amounts: Amount[], lineSumCents: number): TotalCandidate[] {
  const findBreakdown = createBreakdownFinder(amounts, lineSumCents);
  const entries = amounts
    .filter(({cents}) => cents > 0)
    .map(amount => ({amount, breakdown: findBreakdown(amount)}));
  const sums = entries.filter(({amount, breakdown}) => addsToBase(breakdown) && scoreLabel(amount) >= 0);
  const labelledTotals = entries.filter(
    ({amount, breakdown}) => breakdown && scoreLabel(amount) >= MIN_CLEAR_STRENGTH,
  );
  const largestSumCents = Math.max(0, ...[...sums, ...labelledTotals].map(({amount}) => amount.cents));

  const accountBalances = findAccountBalances(amounts);
  const clearTotals = listClearTotals(amounts, accountBalances);
  const totalsAndPayments = amounts.filter(amount => scoreLabel(amount) >= 1);

  return entries.map(({amount, breakdown}, index) => {
    const isBaseOfTotal = sums.some(
      sum =>
        sum.breakdown?.baseCents === amount.cents &&
        (sum.breakdown.taxCents > 0 || scoreLabel(sum.amount) >= MIN_CLEAR_STRENGTH),
    );
    const isRepeated = totalsAndPayments.some(other => other !== amount && other.cents === amount.cents);
    const isSum = addsToBase(breakdown);
    const evidence = sumEvidence([
      [breakdown !== null, 2],
      [isSum && amount.cents === largestSumCents, 1.2],
      [isSum && breakdown.baseCents === lineSumCents, 1],
      [isRepeated, 0.5],
      [isBaseOfTotal, -3],
      [!isSum && clearTotals.some(other => isSlightlyLarger(other, amount)), -2.2],
      [!breakdown && accountBalances.has(amount), -3],
      [amount.cents < MIN_SHARE_OF_LINE_SUM * lineSumCents, -2],
    ]);
    // Between equals, the later amount wins.
    const score = scoreLabel(amount) + evidence + (0.4 * index) / entries.length;
    return {amount, breakdown, score};
  });
}

/** Without a label or a sum, the last amount is taken if nothing on the pages exceeds it. */
function guessTotal(amounts: Amount[], lineSumCents: number): SelectedTotal | null {
  const last = amounts.at(-1);
  if (!last || last.strength >= MIN_CLEAR_STRENGTH || last.cents === 0 || last.cents < lineSumCents)
    return null;
  const isLargest = amounts.every(({cents}) => cents <= last.cents);
  return isLargest
    ? {...last, isNegative: last.cell.cents < 0, breakdown: null, confidence: CONFIDENCE.guessed}
    : null;
}

export function selectTotal(amounts: Amount[], lineSumCents: number): SelectedTotal | null {
  const best = selectBest(
    rankTotals(amounts, lineSumCents),
    (first, second) => first.amount.cents === second.amount.cents,
  );
  if (!best || best.score < MIN_SCORE) return guessTotal(amounts, lineSumCents);
  const {amount, breakdown, margin} = best;
  const isLabelled = scoreLabel(amount) >= MIN_CLEAR_STRENGTH;
  const matchesLines = breakdown !== null && areEqualCents(breakdown.baseCents, lineSumCents);
  const isVerified = isLabelled ? breakdown !== null : matchesLines && addsToBase(breakdown);
  const isClear = isLabelled && amount.page.source === 'textLayer' && isReadReliably(amount.cell.words);
  const confidence = isVerified ? CONFIDENCE.verified : isClear ? CONFIDENCE.clear : CONFIDENCE.uncertain;
  const hasRival = listClearTotals(amounts, findAccountBalances(amounts)).some(
    other => other.cents !== breakdown?.baseCents && isSlightlyLarger(other, amount),
  );
  const isContested = margin < MIN_CLEAR_MARGIN || hasRival;
  return {
    ...amount,
    isNegative: amount.cell.cents < 0,
    breakdown,
    confidence: isContested ? CONFIDENCE.uncertain : confidence,
  };
}

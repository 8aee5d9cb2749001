import {
  computeProductPrice,
  type Decimal,
  getLineWarnings,
  getPriceChangePct,
  isAlertRequired,
  parseTypedDecimal,
  sumDecimals,
  type LineWarning,
  type PackSize,
} from '../../domain';
import type {TotalsAdjustment} from '../../services/generatedApi';
import {toPricedLine} from './draftAmounts';
import {hasLineErrors} from './draftErrors';
import type {DraftLine, InvoiceDraft} from './invoiceDraft';
import {getBaseUnit} from './lineEdits';

/** Lines are immutable, so a keystroke checks one line instead of all. */
const flagCache = new WeakMap<DraftLine, boolean>();

export function getDraftLineWarnings(line: DraftLine): LineWarning[] {
  const isIncomplete = [line.quantity, line.unitPrice, line.lineTotal].some(
    text => parseTypedDecimal(text) === null,
  );
  const warnings = getLineWarnings(toPricedLine(line), getBaseUnit(line));
  return [
    ...warnings.filter(warning => !(isIncomplete && warning.code === 'total_mismatch')),
    ...line.lowConfidenceFields.map(field => ({code: 'low_confidence' as const, field})),
  ];
}

/** The printed pack size, while the line needs one. */
export function getPackOffer(line: DraftLine): PackSize | null {
  if (line.proposedPack === null || !isLineFlagged(line)) return null;
  return (
    getDraftLineWarnings(line).find(warning => warning.code === 'pack_size_required')?.proposedPack ?? null
  );
}

export function isLineFlagged(line: DraftLine): boolean {
  const isFlagged = flagCache.get(line) ?? (hasLineErrors(line) || getDraftLineWarnings(line).length > 0);
  flagCache.set(line, isFlagged);
  return isFlagged;
}

/** The changePct of the alert that Confirm will raise for the line's product, or null. */
export function getPriceIncreasePct(
  line: DraftLine,
  lines: DraftLine[],
  thresholdPct: string,
): string | null {
  const {product, previousPrice} = line;
  if (product === null || previousPrice === null || line.kind !== 'product') return null;
  const productLines = lines.filter(other => other.product?.id === product.id).map(toPricedLine);
  const price = computeProductPrice(productLines, product.baseUnit);
  if (price === null) return null;
  const changePct = getPriceChangePct(previousPrice, price.normalizedPrice);
  return isAlertRequired(changePct, thresholdPct) ? changePct.toFixed() : null;
}

type DifferenceExplanation = {cause: 'adjustments'; adjustments: TotalsAdjustment[]} | {cause: 'taxIncluded'};

/** Finds what accounts exactly for `difference`, the total less the lines and tax. */
export function explainDifference(
  {header}: InvoiceDraft,
  difference: Decimal,
  adjustments: TotalsAdjustment[],
): DifferenceExplanation | undefined {
  if (difference.isZero()) return undefined;
  const candidates = [...adjustments.map(adjustment => [adjustment]), adjustments];
  const match = candidates.find(candidate => sumDecimals(candidate.map(({amount}) => amount)).eq(difference));
  if (match) return {cause: 'adjustments', adjustments: match};
  const isTaxCountedTwice =
    !header.pricesIncludeTax && difference.negated().eq(parseTypedDecimal(header.tax) ?? 0);
  return isTaxCountedTwice ? {cause: 'taxIncluded'} : undefined;
}

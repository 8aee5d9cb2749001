import {hasAny, readMeaning} from '../../header/cells/concepts.ts';
import type {Row} from '../../layout/types.ts';
import type {Concept} from '../../vocabulary/labelTerms.ts';
import {isCarriedForwardLabel, isSummaryLabel} from '../../vocabulary/rowLabels.ts';

const MIN_COMPOSED_LABEL_LENGTH = 7;
const SUMMARY_CONCEPTS: Concept[] = ['total', 'subtotal', 'tax', 'payable', 'change', 'rounding'];

/** True for a label whose words are all terms of a totals block: `Add GST`, `Gross amount`. */
function isComposedSummaryLabel(text: string): boolean {
  if (text.length < MIN_COMPOSED_LABEL_LENGTH) return false;
  const label = readMeaning(text);
  const isSum =
    hasAny(label, ...SUMMARY_CONCEPTS) || (hasAny(label, 'gross', 'net') && hasAny(label, 'amount'));
  return label.unknownCount === 0 && isSum && !hasAny(label, 'fee', 'discount', 'delivery', 'quantity');
}

/** True for a subtotal, tax, payment or carried-forward row, and for the heading of a totals block. */
export function isSummaryRow(row: Row): boolean {
  const labels = row.phrases.filter(phrase => /\p{L}{2}|\p{L}\W\p{L}/u.test(phrase.text));
  // A short word beside a description is a cell of the item, such as the tax code `VAT`.
  const longestLength = Math.max(...labels.map(label => label.text.length));
  return labels.some(
    ({text}, index) =>
      (index === 0 || text.length > 8 || text.length === longestLength || /total/i.test(text)) &&
      (isSummaryLabel(text) || isCarriedForwardLabel(text) || isComposedSummaryLabel(text)),
  );
}

/** True for a summary row whose other words could make it a product: `TOTAL GREEK YOGURT`, `BASE PIZZA`. */
export function isPossibleProductRow(row: Row): boolean {
  const {concepts, unknownCount} = readMeaning(row.text.match(/\p{L}{2,}/gu)?.join(' ') ?? '', true);
  return unknownCount > 0 && concepts.size <= 1 && !isCarriedForwardLabel(row.text);
}

/** In text heights. A larger gap separates two parts of a page. */
export const MAX_ITEM_PITCH = 7;

export function isAfterGap(row: Row, previousRow: Row | undefined): boolean {
  return previousRow !== undefined && row.top - previousRow.bottom > MAX_ITEM_PITCH * previousRow.textHeight;
}

const FACTORS = String.raw`@?[\d.,]+ ?\p{L}{0,3} ?[x×@] ?\D{0,2}\d+[.,]\d+\D{0,8}$`;
const FACTOR_ROW_PATTERN = new RegExp(`^${FACTORS}`, 'iu');
const TRAILING_FACTORS_PATTERN = new RegExp(`(?:^| )${FACTORS}`, 'iu');

/** True when the row ends with `2 x 1.49`: its last amount is a price, even where it lies under the totals. */
export function isFactorRow(row: Row): boolean {
  return FACTOR_ROW_PATTERN.test(row.text) || TRAILING_FACTORS_PATTERN.test(row.phrases.at(-1)?.text ?? '');
}

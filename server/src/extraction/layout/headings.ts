import {COLUMN_HEADINGS, type ColumnRole} from '../vocabulary/columnHeadings.ts';
import {createTermMatcher} from '../vocabulary/createTermMatcher.ts';
import {isInvoiceTitle} from '../vocabulary/rowLabels.ts';
import {getFraction} from './collections.ts';
import {getCenterY} from './geometry.ts';
import type {Row} from './types.ts';

const ROLE_MATCHERS = COLUMN_HEADINGS.map(({role, terms}) => ({role, isMatch: createTermMatcher(terms)}));
/** `€/kg`, also with the currency mark misread or lost, and `@`. */
const PRICE_PER_UNIT_PATTERN = /^(?:[€£$ef]|eur|chf|usd|gbp)? ?\/ ?\p{L}|^[@à]$/iu;
const ITEM_ROLES: ColumnRole[] = ['description', 'quantity', 'ordered', 'price'];
const AMOUNT_ROLES: ColumnRole[] = ['quantity', 'ordered', 'weight', 'price', 'total'];
const MIN_HEADING_WORD_FRACTION = 0.35;
/** In text heights. */
const MAX_STACKED_ROW_PITCH = 1.7;

export function classifyHeading(text: string): ColumnRole | null {
  if (PRICE_PER_UNIT_PATTERN.test(text)) return 'price';
  return ROLE_MATCHERS.find(matcher => matcher.isMatch(text))?.role ?? null;
}

/** The roles that `row` names; none when it has amounts or is mostly other words. */
function getHeadingRoles(row: Row): Set<ColumnRole> {
  const hasValue =
    /\d[.,]\d\d|\d{4}/.test(row.text.replace(/1[.,]?000/, '')) ||
    (row.phrases.length < 5 && row.phrases.some(({text}) => /^\d+$/.test(text)));
  const isNameWithSize = row.phrases.length === 1 && /\d/.test(row.text) && row.words.length < 4;
  const isTitle = row.phrases.length === 1 && row.words.length < 4 && isInvoiceTitle(row.text);
  if (hasValue || isNameWithSize || isTitle) return new Set();
  const wordRoles = row.words.filter(word => word.text.length > 2).map(word => classifyHeading(word.text));
  const phraseRoles = row.phrases
    .filter(
      phrase =>
        phrase.text.length <= 30 &&
        (row.phrases.length > 1 || phrase.words.length <= 2) &&
        !phrase.text.endsWith(':'),
    )
    .map(phrase => classifyHeading(phrase.text));
  const hasHeadingWords = getFraction(wordRoles, role => role !== null) >= MIN_HEADING_WORD_FRACTION;
  const hasHeadingPhrases = phraseRoles.filter(role => role !== null).length > row.phrases.length / 2;
  if (!hasHeadingWords && !hasHeadingPhrases) return new Set();
  return new Set([...wordRoles, ...phraseRoles].filter(role => role !== null));
}

function isItemHeading(roles: Set<ColumnRole>): boolean {
  const itemRoleCount = ITEM_ROLES.filter(role => roles.has(role)).length;
  const hasAmountRole = AMOUNT_ROLES.some(role => roles.has(role));
  const isMinimalHeading = roles.has('description') && roles.has('total');
  return (
    hasAmountRole && (itemRoleCount >= 2 || isMinimalHeading || (itemRoleCount === 1 && roles.size >= 4))
  );
}

/** The groups of consecutive rows that head an item table, top to bottom. */
export function findHeadingBlocks(rows: Row[]): Row[][] {
  const blocks: {rows: Row[]; roles: Set<ColumnRole>}[] = [];
  rows.forEach((row, index) => {
    const roles = getHeadingRoles(row);
    if (roles.size === 0) return;
    const block = blocks.at(-1);
    const previousRow = rows[index - 1];
    // `Service A` under a complete heading is the first item's name.
    const isName = row.phrases.length === 1 && roles.has('description') && block?.roles.has('description');
    const isStacked =
      !isName &&
      previousRow !== undefined &&
      block?.rows.at(-1) === previousRow &&
      getCenterY(row) - getCenterY(previousRow) < MAX_STACKED_ROW_PITCH * row.textHeight;
    if (isStacked) {
      block.rows.push(row);
      roles.forEach(role => block.roles.add(role));
    } else {
      blocks.push({rows: [row], roles});
    }
  });
  return blocks
    .filter(
      block =>
        isItemHeading(block.roles) &&
        block.rows.some(row => row.phrases.length > 1 || getHeadingRoles(row).size > 2),
    )
    .map(block => block.rows);
}

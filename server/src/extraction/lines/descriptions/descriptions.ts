import {joinWords} from '../../layout/buildRows.ts';
import {findMaximum, getFraction} from '../../layout/collections.ts';
import type {Word} from '../../layout/types.ts';
import type {AmountRow, Item, Table} from '../types.ts';
import {countNameLetters, findDescriptionZone} from './descriptionCells.ts';
import {
  collectFragmentGroups,
  getPitch,
  hasName,
  isName,
  isNote,
  type Fragment,
  type FragmentGroup,
} from './descriptionFragments.ts';
import {detectStyle, hasItemCode, isTight, isWrapped, type DescriptionStyle} from './descriptionStyle.ts';

const MAX_CONTINUATION_COUNT = 3;
/** A longer row that does not continue the name is a remark. */
const MAX_DETAIL_LENGTH = 40;
const MAX_PITCH_RATIO = 1.25;
const MIN_ONE_ROW_FRACTION = 0.6;

/** The rows above the amounts that an item code or the line's own factors mark as its start, or null. */
function findMarkedFragments(
  {amountRow, own, above}: FragmentGroup,
  style: DescriptionStyle,
): Fragment[] | null {
  const priceRow = amountRow.amounts.operands.price?.row;
  if (priceRow && priceRow.top < own.row.top && hasName(own))
    return above.filter(({row}) => row.top > priceRow.top);
  const codeIndex = above.findIndex(fragment => hasItemCode(fragment, style) && isName(fragment));
  if (codeIndex < 0 || hasItemCode(own, style)) return null;
  const fragments = above.slice(0, codeIndex + 1);
  return !hasName(own) || (amountRow.amounts.equation && !fragments.some(isNote)) ? fragments : null;
}

/** True when the previous item ends with its amounts, as on a receipt, so the rows after them are this item's. */
function ownsRowsAbove(
  {own}: FragmentGroup,
  previous: FragmentGroup | undefined,
  style: DescriptionStyle,
): boolean {
  const endsWithFactors = previous?.amountRow.rows.some(row => row.top > previous.own.row.top) ?? false;
  if (hasName(own)) return endsWithFactors && !style.hasHeading;
  if (!previous) return style.hasHeading;
  return (
    (!style.hasHeading || !hasName(previous.own)) &&
    previous.below.every(fragment => getPitch(fragment, previous.own) > own.row.textHeight)
  );
}

/** The fragments above the amounts that begin the description, top to bottom. */
function selectLeadingFragments(
  group: FragmentGroup,
  previous: FragmentGroup | undefined,
  style: DescriptionStyle,
): Fragment[] {
  const markedFragments = findMarkedFragments(group, style);
  if (markedFragments) return markedFragments.toReversed();
  const {own, above} = group;
  const leading: Fragment[] = [];
  const isAccepted = (fragment: Fragment): boolean => {
    const lower = leading[0] ?? own;
    // Amounts that are centred on two rows of text lie less than a row from each.
    const isCentered = getPitch(fragment, own) < Math.min(0.9 * own.row.textHeight, 0.8 * style.itemPitch);
    if (!hasName(own) && !leading.some(isName)) return isCentered || !style.isNameBelow;
    if (isNote(fragment)) return false;
    if (ownsRowsAbove(group, previous, style)) return isWrapped(fragment, lower, style);
    if (previous && getPitch(fragment, previous.own) < getPitch(fragment, lower)) return false;
    return isCentered || (isTight(fragment, lower, style) && isWrapped(fragment, lower, style));
  };
  for (const fragment of above) {
    if (!isAccepted(fragment)) break;
    leading.unshift(fragment);
  }
  return leading;
}

/** Extends `parts` with the fragments of `below` that continue the description. */
function appendTrailingFragments(parts: Fragment[], below: Fragment[], style: DescriptionStyle): Fragment[] {
  const selected = parts.filter(part => part.words.length > 0);
  for (const fragment of below.slice(0, MAX_CONTINUATION_COUNT)) {
    const upper = selected.at(-1);
    if (upper && selected.some(hasName)) {
      const isDetail =
        selected.length === 1 &&
        isTight(upper, fragment, style) &&
        joinWords(fragment.words).length <= MAX_DETAIL_LENGTH;
      const isContinuation =
        isWrapped(upper, fragment, style) && getPitch(upper, fragment) < MAX_PITCH_RATIO * style.itemPitch;
      if (isNote(fragment) || !(isDetail || isContinuation)) break;
    }
    if (!isNote(fragment) || (hasName(fragment) && !below.some(isName))) selected.push(fragment);
  }
  return selected;
}

/** A row of a second table that has no heading prints its name elsewhere than the first table does. */
function findNameOutsideZone({amounts, tableRow}: AmountRow, own: Fragment): Word[] {
  const names = tableRow.row.phrases.filter(({words}) => amounts.equation && hasName({...own, words}));
  return findMaximum(names, phrase => countNameLetters(phrase.words))?.words ?? own.words;
}

/** Gives each amount row its description, which can wrap above and below it. */
export function attachDescriptions(table: Table, amountRows: AmountRow[]): Item[] {
  const isInBody = ({tableRow}: AmountRow): boolean => !tableRow.isAfterEnd;
  const zone = findDescriptionZone(
    table,
    amountRows.filter(isInBody).map(({tableRow}) => tableRow.row),
  );
  const groups = collectFragmentGroups(table, amountRows, zone);
  const bodyGroups = groups.filter(group => isInBody(group.amountRow));
  const style = detectStyle(table, bodyGroups, zone);
  const leadingByGroup = groups.map((group, index) =>
    selectLeadingFragments(group, groups[index - 1], style),
  );
  const isOneRowPerItem =
    getFraction(
      bodyGroups,
      ({own, amountRow}) => hasName(own) && amountRow.amounts.operands.price?.row === own.row,
    ) >= MIN_ONE_ROW_FRACTION;
  return groups.map(({amountRow, own, below}, index) => {
    const nextRows = (leadingByGroup[index + 1] ?? []).map(fragment => fragment.row);
    const leading = (leadingByGroup[index] ?? []).filter(
      (fragment, _, all) => !isNote(fragment) || !all.some(isName),
    );
    const parts = appendTrailingFragments(
      [...leading, own],
      below.filter(({row}) => !nextRows.includes(row)),
      style,
    );
    // Beside a name on another row, what the amount row holds in the zone is a code or a stray mark.
    const nameParts = parts.filter(
      part => part !== own || hasName(own) || (leading.length > 0 && !isNote(own)) || parts.length === 1,
    );
    const rows = [...new Set([...amountRow.rows, ...parts.map(part => part.row)])];
    const descriptionWords = nameParts.some(hasName)
      ? nameParts.flatMap(part => part.words)
      : findNameOutsideZone(amountRow, own);
    const isDescriptionDisplaced =
      table.numberFormat.isOcr &&
      !hasName(own) &&
      nameParts.filter(hasName).length < (isOneRowPerItem ? 2 : 1);
    return {...amountRow, table, rows, descriptionWords, isDescriptionDisplaced};
  });
}

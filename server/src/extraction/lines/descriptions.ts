import {joinWords} from '../layout/buildRows.ts';

import {findMaximum} from '../layout/collections.ts';
import {selectWordsInSpan, type Column} from '../layout/columns.ts';
import {getCenterY, getHeight, getMedian, getWidth, mergeExtents} from '../layout/geometry.ts';
import type {Word} from '../layout/types.ts';
import {countNameLetters, findDescriptionZone, isCode, type DescriptionZone} from './descriptionCells.ts';
import {
  collectFragmentGroups,
  getPitch,
  hasName,
  isNote,
  type Fragment,
  type FragmentGroup,
} from './descriptionFragments.ts';
import type {AmountRow, Item, Table} from './types.ts';

/** How a table arranges its descriptions. */
interface DescriptionStyle {
  /** The width at which descriptions wrap. */
  columnWidth: number;
  /** The usual distance from the last row of one item to the first row of the next. */
  itemPitch: number;
  /** Where amounts have a row of their own, the name follows it. */
  isNameBelow: boolean;
  hasHeading: boolean;
  codeColumn: Column | undefined;
}

const MAX_CONTINUATION_COUNT = 3;
const MIN_WRAPPED_LENGTH = 10;
/** A longer row that does not continue the name is a remark. */
const MAX_DETAIL_LENGTH = 40;
/** Rows of one item are closer than this fraction of the item pitch, unless the table has a uniform pitch. */
const TIGHT_PITCH_RATIO = 0.87;
const MAX_PITCH_RATIO = 1.25;

const isName = (fragment: Fragment): boolean => hasName(fragment) && !isNote(fragment);

function measureItemPitch(table: Table, groups: FragmentGroup[]): number {
  const centers = table.rows.map(({row}) => getMedian(row.words.map(getCenterY)));
  const indices = groups.map(group => table.rows.indexOf(group.amountRow.tableRow));
  const pitches = indices.slice(1).map((endIndex, position) => {
    const chain = centers.slice(indices[position], endIndex + 1);
    return Math.max(...chain.slice(1).map((center, index) => center - (chain[index] ?? center)));
  });
  // The lower median, because a group heading widens some of the gaps.
  return -getMedian(pitches.map(pitch => -pitch)) || 2 * (groups[0]?.own.row.textHeight ?? 0);
}

function detectNameBelow(groups: FragmentGroup[]): boolean {
  const unnamedGroups = groups.filter(group => !hasName(group.own));
  const getSidePitches = (side: 'above' | 'below'): number[] =>
    unnamedGroups.flatMap(group =>
      group[side]
        .filter(isName)
        .slice(0, 1)
        .map(fragment => getPitch(fragment, group.own)),
    );
  const [abovePitches, belowPitches] = [getSidePitches('above'), getSidePitches('below')];
  if (abovePitches.length !== belowPitches.length) return belowPitches.length > abovePitches.length;
  const ratio = getMedian(belowPitches) / getMedian(abovePitches);
  return (
    ratio <
    (unnamedGroups.length > 1 && unnamedGroups.length === groups.length
      ? 1 / TIGHT_PITCH_RATIO
      : TIGHT_PITCH_RATIO)
  );
}

function detectStyle(table: Table, groups: FragmentGroup[], zone: DescriptionZone): DescriptionStyle {
  const names = groups
    .flatMap(group => [group.own, ...group.above.slice(0, 1), ...group.below])
    .filter(isName);
  const nextColumn = zone.otherColumns.find(column => column.left >= zone.span.right);
  const availableWidth = (nextColumn?.left ?? zone.span.right) - zone.span.left;
  const widestName = Math.max(0, ...names.map(name => getWidth(mergeExtents(name.words))));
  return {
    columnWidth: Math.min(availableWidth, Math.max(0.6 * availableWidth, widestName)),
    itemPitch: measureItemPitch(table, groups),
    isNameBelow: detectNameBelow(groups),
    hasHeading: table.hasHeading,
    codeColumn: table.columns.find(column => column.role === 'code' && column.right <= zone.span.left),
  };
}

/** True when the first word of `lower` would not have fitted at the end of `upper`. */
function isWrapped(upper: Fragment, lower: Fragment, style: DescriptionStyle): boolean {
  const [firstWord] = lower.words;
  if (!firstWord || joinWords(upper.words).length < MIN_WRAPPED_LENGTH) return false;
  return (
    getWidth(mergeExtents(upper.words)) + getWidth(firstWord) + getHeight(firstWord) > 0.8 * style.columnWidth
  );
}

function isTight(first: Fragment, second: Fragment, style: DescriptionStyle): boolean {
  return getPitch(first, second) < TIGHT_PITCH_RATIO * style.itemPitch;
}

function hasItemCode({row}: Fragment, {codeColumn}: DescriptionStyle): boolean {
  return (
    codeColumn !== undefined &&
    selectWordsInSpan(row, codeColumn).some(word => isCode(word.text) || /^\d+$/.test(word.text))
  );
}

/** The fragments above the amounts that begin the description, top to bottom. */
function selectLeadingFragments(
  {amountRow, own, above}: FragmentGroup,
  previous: FragmentGroup | undefined,
  style: DescriptionStyle,
): Fragment[] {
  const codeIndex = above.findIndex(fragment => hasItemCode(fragment, style) && isName(fragment));
  const factorRowAbove = amountRow.rows.find(
    row => row.top < own.row.top && amountRow.amounts.operands.price?.row === row,
  );
  if (factorRowAbove && hasName(own)) return above.filter(({row}) => row.top > factorRowAbove.top).reverse();
  if (codeIndex >= 0 && !hasItemCode(own, style)) return above.slice(0, codeIndex + 1).reverse();
  // When this item and the previous one both end with a row of amounts, the rows between them are this item's.
  const ownsRowsAbove =
    !hasName(own) &&
    (previous
      ? !hasName(previous.own) &&
        previous.below.every(fragment => getPitch(fragment, previous.own) > own.row.textHeight)
      : style.hasHeading);
  const leading: Fragment[] = [];
  for (const fragment of above) {
    const lower = leading[0] ?? own;
    const isNamed = [own, ...leading].some(isName);
    const isCentered = getPitch(fragment, own) < 0.9 * own.row.textHeight;
    const isCloserToPrevious =
      previous !== undefined && getPitch(fragment, previous.own) < getPitch(fragment, lower);
    const isContinued = isCentered || (isTight(fragment, lower, style) && isWrapped(fragment, lower, style));
    const isAccepted = isNamed
      ? !isNote(fragment) &&
        (ownsRowsAbove ? isWrapped(fragment, lower, style) : isContinued && !isCloserToPrevious)
      : isCentered || !style.isNameBelow;
    if (!isAccepted) break;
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
  const style = detectStyle(
    table,
    groups.filter(group => isInBody(group.amountRow)),
    zone,
  );
  const leadingByGroup = groups.map((group, index) =>
    selectLeadingFragments(group, groups[index - 1], style),
  );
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
    return {...amountRow, table, rows, descriptionWords};
  });
}

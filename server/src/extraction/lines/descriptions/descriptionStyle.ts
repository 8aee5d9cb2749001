import {joinWords} from '../../layout/buildRows.ts';
import {selectWordsInSpan, type Column} from '../../layout/columns.ts';
import {getCenterY, getHeight, getMedian, getWidth, mergeExtents} from '../../layout/geometry.ts';
import type {Table} from '../types.ts';
import {isCode, type DescriptionZone} from './descriptionCells.ts';
import {
  getPitch,
  hasName,
  isName,
  isNote,
  type Fragment,
  type FragmentGroup,
} from './descriptionFragments.ts';

/** How a table arranges its descriptions. */
export interface DescriptionStyle {
  /** The width at which descriptions wrap. */
  columnWidth: number;
  /** The usual distance from the last row of one item to the first row of the next. */
  itemPitch: number;
  /** Where amounts have a row of their own, the name follows it. */
  isNameBelow: boolean;
  hasHeading: boolean;
  codeColumn: Column | undefined;
}

const MIN_WRAPPED_LENGTH = 10;
/** Rows of one item are closer than this fraction of the item pitch, unless the table has a uniform pitch. */
const TIGHT_PITCH_RATIO = 0.87;
/** In text heights. */
const MAX_TIGHT_PITCH = 1.8;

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

/** Looser than isName, so that one unusual name does not shift the others to their neighbours' amounts. */
function isTextRow(fragment: Fragment): boolean {
  const hasAmount = fragment.row.words.some(
    word => !fragment.words.includes(word) && /\d[.,]\d\d/.test(word.text),
  );
  return !isNote(fragment) && !hasAmount && /\p{L}{2}/u.test(joinWords(fragment.words));
}

function detectNameBelow(groups: FragmentGroup[], hasHeading: boolean): boolean {
  const unnamedGroups = groups.filter(group => !hasName(group.own));
  const getSidePitches = (side: 'above' | 'below'): number[] =>
    unnamedGroups.flatMap(group =>
      group[side]
        .filter(isTextRow)
        .slice(0, 1)
        .map(fragment => getPitch(fragment, group.own)),
    );
  const [abovePitches, belowPitches] = [getSidePitches('above'), getSidePitches('below')];
  if (abovePitches.length !== belowPitches.length) return belowPitches.length > abovePitches.length;
  // At equal pitches, a stray row is likelier above the first item than under the last, unless a heading is there.
  const isUniform = !hasHeading && unnamedGroups.length > 1 && unnamedGroups.length === groups.length;
  return (
    getMedian(belowPitches) / getMedian(abovePitches) <
    (isUniform ? 1 / TIGHT_PITCH_RATIO : TIGHT_PITCH_RATIO)
  );
}

export function detectStyle(table: Table, groups: FragmentGroup[], zone: DescriptionZone): DescriptionStyle {
  const names = groups
    .flatMap(group => [group.own, ...group.above.slice(0, 1), ...group.below])
    .filter(isName);
  const nextColumn = zone.otherColumns.find(column => column.left >= zone.span.right);
  const availableWidth = (nextColumn?.left ?? zone.span.right) - zone.span.left;
  const widestName = Math.max(0, ...names.map(name => getWidth(mergeExtents(name.words))));
  return {
    columnWidth: Math.min(availableWidth, Math.max(0.6 * availableWidth, widestName)),
    itemPitch: measureItemPitch(table, groups),
    isNameBelow: detectNameBelow(groups, table.hasHeading),
    hasHeading: table.hasHeading,
    codeColumn: table.columns.find(
      column => (column.role === 'code' || column.role === 'other') && column.right <= zone.span.left,
    ),
  };
}

/** True when the first word of `lower` would not have fitted at the end of `upper`. */
export function isWrapped(upper: Fragment, lower: Fragment, style: DescriptionStyle): boolean {
  const [firstWord] = lower.words;
  if (!firstWord || joinWords(upper.words).length < MIN_WRAPPED_LENGTH) return false;
  return (
    getWidth(mergeExtents(upper.words)) + getWidth(firstWord) + getHeight(firstWord) > 0.8 * style.columnWidth
  );
}

export function isTight(first: Fragment, second: Fragment, style: DescriptionStyle): boolean {
  return (
    getPitch(first, second) <
    Math.min(TIGHT_PITCH_RATIO * style.itemPitch, MAX_TIGHT_PITCH * first.row.textHeight)
  );
}

export function hasItemCode({row}: Fragment, {codeColumn}: DescriptionStyle): boolean {
  return (
    codeColumn !== undefined &&
    selectWordsInSpan(row, codeColumn).some(word => isCode(word.text) || /^\d+$/.test(word.text))
  );
}

import {getLocalAngle} from './fitTextLines.ts';
import {containsPoint, fitRectangle, getCorners, getOffsets, getPoint, type Rectangle} from './rectangle.ts';
import {getMean, getMedian} from '../statistics.ts';

// Sizes in multiples of the line height.
const MAX_GLYPH_GAP = 0.7;
const MAX_GLYPH_OFFSET = 0.3;
const MIN_STACK_HEIGHT = 1.35;
const MAX_STACK_WIDTH = 10;
const MIN_ROW_PITCH = 0.5;
const MIN_LONE_CHARACTER_HEIGHT = 0.9;
const MIN_WORD_HEIGHT = 0.7;
const MAX_ROW_DISTANCE = 30;
const MAX_COLUMN_DISTANCE = 12;

/** The margin around a word's ink, in multiples of the ink's height. */
const WORD_MARGIN = 0.6;
const MAX_MISSED_WORD_COUNT = 80;

/** Returns undefined when `lines` has no horizontal text. */
export function getLineHeight(lines: Rectangle[]): number | undefined {
  const heights = lines.filter(({width, height}) => width > 1.5 * height).map(({height}) => height);
  return heights.length > 0 ? getMedian(heights) : undefined;
}

export function isTallLine(line: Rectangle, lineHeight: number): boolean {
  return line.height >= MIN_STACK_HEIGHT * lineHeight;
}

function addMargin(ink: Rectangle): Rectangle {
  return {...ink, width: ink.width + WORD_MARGIN * ink.height, height: ink.height * (1 + WORD_MARGIN)};
}

/** Appends each glyph, in order, to the latest group whose last glyph it continues. */
function groupGlyphs(
  glyphs: Rectangle[],
  isContinuation: (last: Rectangle, glyph: Rectangle) => boolean,
): Rectangle[][] {
  const groups: Rectangle[][] = [];
  for (const glyph of glyphs) {
    const group = groups.findLast(candidate => isContinuation(candidate.at(-1) ?? glyph, glyph));
    if (group) group.push(glyph);
    else groups.push([glyph]);
  }
  return groups;
}

/** The detector often marks only a part of a lone character. */
export function enlargeLoneCharacter(line: Rectangle, lineHeight: number): Rectangle {
  const height = MIN_LONE_CHARACTER_HEIGHT * lineHeight;
  return line.height < height && line.width < line.height * 1.5
    ? {...line, height, width: Math.max(line.width, 0.7 * height)}
    : line;
}

/**
 * The detector joins short values of close rows, such as a column of quantities, into one tall rectangle. Returns
 * its rows, or nothing when `line` does not look like such a stack.
 */
export function splitStack(line: Rectangle, glyphs: Rectangle[], lineHeight: number): Rectangle[] {
  if (!isTallLine(line, lineHeight) || line.width > MAX_STACK_WIDTH * lineHeight) return [];
  const getOffset = (glyph: Rectangle): number => getOffsets(line, glyph.center).v;
  const innerGlyphs = glyphs
    .filter(glyph => containsPoint(line, glyph.center))
    .sort((a, b) => getOffset(a) - getOffset(b));
  const rows = groupGlyphs(
    innerGlyphs,
    (last, glyph) => getOffset(glyph) - getOffset(last) < MIN_ROW_PITCH * lineHeight,
  );
  if (rows.length < 2) return [];
  // Every row gets the width of the whole stack, since a glyph that touches the next row is missing from `glyphs`.
  const bounds = fitRectangle(innerGlyphs.flatMap(getCorners), line.angle);
  return rows.map(row =>
    addMargin({
      ...bounds,
      center: getPoint(bounds, 0, getMean(row.map(glyph => getOffsets(bounds, glyph.center).v))),
      height: Math.max(...row.map(glyph => glyph.height)),
    }),
  );
}

/** A table cell has other text both in its row and in its column. A speck or the table top rarely has. */
function isInTable(word: Rectangle, lines: Rectangle[], lineHeight: number): boolean {
  const neighbors = lines.map(line => ({line, ...getOffsets(line, word.center)}));
  return (
    neighbors.some(
      ({u, v}) =>
        Math.abs(u) < MAX_ROW_DISTANCE * lineHeight &&
        Math.abs(v) < MAX_GLYPH_OFFSET * lineHeight + 0.02 * Math.abs(u),
    ) &&
    neighbors.some(
      ({line, u, v}) => Math.abs(v) < MAX_COLUMN_DISTANCE * lineHeight && Math.abs(u) < line.width / 2,
    )
  );
}

/** Returns rectangles around the glyphs that lie in none of `lines`. They may be stains or ticks as well as text. */
export function findMissedWords(lines: Rectangle[], glyphs: Rectangle[], lineHeight: number): Rectangle[] {
  const missedGlyphs = glyphs
    .filter(glyph => !lines.some(line => containsPoint(line, glyph.center)))
    .sort((a, b) => a.center.x - b.center.x);
  const words = groupGlyphs(missedGlyphs, (last, glyph) => {
    const gap = glyph.center.x - last.center.x - (glyph.width + last.width) / 2;
    return (
      gap < MAX_GLYPH_GAP * lineHeight &&
      Math.abs(glyph.center.y - last.center.y) < MAX_GLYPH_OFFSET * lineHeight
    );
  });
  return words
    .map(word => word.flatMap(getCorners))
    .filter(corners => isInTable(fitRectangle(corners, 0), lines, lineHeight))
    .map(corners => addMargin(fitRectangle(corners, getLocalAngle(lines, fitRectangle(corners, 0).center))))
    .filter(word => word.height > MIN_WORD_HEIGHT * lineHeight)
    .slice(0, MAX_MISSED_WORD_COUNT);
}

import {getQuantile} from '../../statistics.ts';
import {getOffsets, getPoint, type Frame} from '../../ocr/rectangle.ts';
import {getGlyphAngle, type PdfGlyph} from './pdfGlyphs.ts';
import type {TextBox} from '../types.ts';

interface RunGlyph {
  text: string;
  /** Offsets along the baseline. */
  start: number;
  end: number;
  followsSpace: boolean;
}

/** Glyphs on one baseline, in the coordinate system that is rotated by `angle`. */
interface Run {
  glyphs: RunGlyph[];
  start: number;
  end: number;
  baseline: number;
  angle: number;
  fontSize: number;
}

// Distances in multiples of the font size.
const ASCENT = 0.85;
const DESCENT = 0.2;
const MIN_SPACE_GAP = 0.15;
const MAX_LETTER_SPACING = 0.45;
const MAX_DRAWING_ORDER_GAP = 0.35;
const MAX_WORD_GAP = 0.7;
const MAX_OVERLAP = 0.3;
const MAX_BASELINE_OFFSET = 0.2;
const MAX_OVERPRINT_OFFSET = 0.1;

const MAX_ANGLE_DIFFERENCE = 0.02;
const MIN_USABLE_CHARACTER_COUNT = 30;
const MAX_UNMAPPED_SHARE = 0.15;

function getFrame(angle: number): Frame {
  return {center: {x: 0, y: 0}, angle};
}

function isOnSameBaseline(first: Run, second: Run): boolean {
  return (
    Math.abs(first.angle - second.angle) < MAX_ANGLE_DIFFERENCE &&
    Math.abs(first.baseline - second.baseline) <
      MAX_BASELINE_OFFSET * Math.min(first.fontSize, second.fontSize)
  );
}

function joinText(run: Run): string {
  return run.glyphs.map(glyph => glyph.text).join('');
}

/** Joins each run to the one before it when they are at most `maxGap` font sizes apart. */
function joinAdjacentRuns(runs: Run[], maxGap: number): Run[] {
  const joined: Run[] = [];
  for (const run of runs) {
    const last = joined.at(-1);
    const gap = last ? (run.start - last.end) / Math.min(run.fontSize, last.fontSize) : Infinity;
    if (last && isOnSameBaseline(last, run) && gap <= maxGap && gap >= -MAX_OVERLAP) {
      last.glyphs.push(...run.glyphs);
      last.end = Math.max(last.end, run.end);
      last.fontSize = Math.max(last.fontSize, run.fontSize);
    } else {
      joined.push({...run, glyphs: [...run.glyphs]});
    }
  }
  return joined;
}

function createSingleGlyphRuns(glyphs: PdfGlyph[]): Run[] {
  return glyphs.flatMap((glyph, index) => {
    const angle = getGlyphAngle(glyph);
    const {u: start, v: baseline} = getOffsets(getFrame(angle), glyph.start);
    const end = getOffsets(getFrame(angle), glyph.end).u;
    if (glyph.text.trim() === '' || end <= start || glyph.fontSize <= 0) return [];
    const followsSpace = glyphs[index - 1]?.text.trim() === '';
    return {
      glyphs: [{text: glyph.text, start, end, followsSpace}],
      start,
      end,
      baseline,
      angle,
      fontSize: glyph.fontSize,
    };
  });
}

/** Returns the runs of each baseline from left to right. */
function groupByBaseline(runs: Run[]): Run[][] {
  const groups: Run[][] = [];
  for (const run of runs.toSorted((a, b) => a.baseline - b.baseline)) {
    const group = groups.findLast(([first = run]) => isOnSameBaseline(first, run));
    if (group) group.push(run);
    else groups.push([run]);
  }
  return groups.map(group => group.sort((a, b) => a.start - b.start));
}

/** Some producers print bold text by drawing it twice with a small offset. */
function removeOverprints(runs: Run[]): Run[] {
  return runs.filter((run, index) => {
    const previous = runs[index - 1];
    return (
      !previous ||
      run.start - previous.start > MAX_OVERPRINT_OFFSET * run.fontSize ||
      joinText(run) !== joinText(previous)
    );
  });
}

/** A space is a drawn space glyph, or a gap that is clearly wider than the run's letter spacing. */
function listCharacters({glyphs, fontSize}: Run): {character: string; offset: number}[] {
  const gaps = glyphs.map(
    (glyph, index) => (glyph.start - (glyphs[index - 1]?.end ?? glyph.start)) / fontSize,
  );
  const letterGaps = gaps.filter(
    (gap, index) => index > 0 && !glyphs[index]?.followsSpace && gap < MAX_LETTER_SPACING,
  );
  const letterSpacing = letterGaps.length < 3 ? 0 : Math.max(0, getQuantile(letterGaps, 0.4));
  return glyphs.flatMap(({text, start, end, followsSpace}, index) => {
    const gap = gaps[index] ?? 0;
    const characters = text.split('').map(character => ({character, offset: (start + end) / 2}));
    const isWordStart = index > 0 && (followsSpace || gap > letterSpacing + MIN_SPACE_GAP);
    return isWordStart ? [{character: ' ', offset: start - (gap * fontSize) / 2}, ...characters] : characters;
  });
}

function convertToTextBox(run: Run): TextBox {
  const {start, end} = run;
  const frame = getFrame(run.angle);
  const top = run.baseline - ASCENT * run.fontSize;
  const bottom = run.baseline + DESCENT * run.fontSize;
  const characters = listCharacters(run);
  return {
    text: characters.map(({character}) => character).join(''),
    corners: [
      getPoint(frame, start, top),
      getPoint(frame, end, top),
      getPoint(frame, end, bottom),
      getPoint(frame, start, bottom),
    ],
    characterPositions: characters.map(({offset}) => (offset - start) / (end - start)),
    characterScores: characters.map(() => 1),
  };
}

/**
 * `glyphs` are in drawing order and in pixels. They are joined in that order first, so that two texts that are
 * drawn over each other do not interleave.
 */
export function buildTextBoxes(glyphs: PdfGlyph[]): TextBox[] {
  const runs = joinAdjacentRuns(createSingleGlyphRuns(glyphs), MAX_DRAWING_ORDER_GAP);
  return groupByBaseline(runs)
    .flatMap(group => joinAdjacentRuns(removeOverprints(group), MAX_WORD_GAP))
    .map(convertToTextBox);
}

/** Returns the clockwise rotation (0, 90, 180 or 270 degrees) that makes most of `glyphs`, in pixels, upright. */
export function findUprightRotation(glyphs: PdfGlyph[]): number {
  const countUpright = (degrees: number): number =>
    glyphs.filter(glyph => Math.cos(getGlyphAngle(glyph) + (degrees * Math.PI) / 180) > Math.SQRT1_2).length;
  return [0, 90, 180, 270].reduce((best, degrees) =>
    countUpright(degrees) > countUpright(best) ? degrees : best,
  );
}

/** False for a scan, a scan with a short stamp, and fonts whose glyphs have no Unicode mapping. */
export function isUsableTextLayer(glyphs: PdfGlyph[]): boolean {
  const text = glyphs
    .map(glyph => glyph.text)
    .join('')
    .replace(/\s/g, '');
  const unmappedCount = text.match(/[\p{Cc}\p{Co}\uFFFD]/gu)?.length ?? 0;
  return text.length >= MIN_USABLE_CHARACTER_COUNT && unmappedCount <= MAX_UNMAPPED_SHARE * text.length;
}

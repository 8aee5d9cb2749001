import type {Point, TextBox} from './types.ts';

/** One item of a PDF's text layer, in pixels of the rendered page. */
export interface TextRun {
  text: string;
  /** The start of the baseline. */
  origin: Point;
  /** The direction of the baseline, in radians clockwise from the x axis. */
  angle: number;
  length: number;
  fontSize: number;
}

interface Glyph {
  character: string;
  /** Offsets along the baseline. */
  start: number;
  end: number;
}

/** A run in the coordinate system that is rotated by its angle. */
interface AlignedRun {
  glyphs: Glyph[];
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
const MAX_WORD_GAP = 0.7;
const MAX_OVERLAP = 0.3;
const MAX_BASELINE_OFFSET = 0.2;

/** Three or more letters with a space after nearly each one. Kerning can close single gaps: "T O TA L". */
const LETTER_SPACED_PATTERN = /^\p{L}{1,2}(?: \p{L}{1,2}){2,} ?[.:#]?$/u;

function removeLetterSpacing(text: string): string {
  const tokens = text.split(' ');
  const singleCount = tokens.filter(token => token.length === 1).length;
  return LETTER_SPACED_PATTERN.test(text) && singleCount >= 0.7 * tokens.length ? tokens.join('') : text;
}

function alignRun({text, origin, angle, length, fontSize}: TextRun): AlignedRun {
  const start = origin.x * Math.cos(angle) + origin.y * Math.sin(angle);
  const baseline = origin.y * Math.cos(angle) - origin.x * Math.sin(angle);
  // The text layer has no glyph widths, so the characters of a run are spread evenly.
  const characters = removeLetterSpacing(text.trim()).split('');
  const advance = length / characters.length;
  const glyphs = characters.map((character, index) => ({
    character,
    start: start + index * advance,
    end: start + (index + 1) * advance,
  }));
  return {glyphs, start, end: start + length, baseline, angle, fontSize};
}

function isOnSameBaseline(first: AlignedRun, second: AlignedRun): boolean {
  const fontSize = Math.min(first.fontSize, second.fontSize);
  return (
    Math.abs(first.angle - second.angle) < 0.02 &&
    Math.abs(first.baseline - second.baseline) < MAX_BASELINE_OFFSET * fontSize
  );
}

function groupByBaseline(runs: AlignedRun[]): AlignedRun[][] {
  const groups: AlignedRun[][] = [];
  for (const run of runs.toSorted((a, b) => a.baseline - b.baseline)) {
    const group = groups.findLast(([first]) => first !== undefined && isOnSameBaseline(first, run));
    if (group) group.push(run);
    else groups.push([run]);
  }
  return groups;
}

function joinGlyphs(glyphs: Glyph[]): string {
  return glyphs.map(glyph => glyph.character).join('');
}

/** Some producers print bold text by drawing it twice with a small offset. */
function isOverprint(run: AlignedRun, previous: AlignedRun): boolean {
  return (
    run.start - previous.start < 0.1 * run.fontSize && joinGlyphs(run.glyphs) === joinGlyphs(previous.glyphs)
  );
}

function mergeAdjacentRuns(runs: AlignedRun[]): AlignedRun[] {
  const merged: AlignedRun[] = [];
  let previous: AlignedRun | undefined;
  for (const run of runs.toSorted((a, b) => a.start - b.start)) {
    if (previous && isOverprint(run, previous)) continue;
    previous = run;
    const last = merged.at(-1);
    const gap = last ? (run.start - last.end) / Math.min(run.fontSize, last.fontSize) : Infinity;
    if (!last || gap > MAX_WORD_GAP || gap < -MAX_OVERLAP) {
      merged.push({...run, glyphs: [...run.glyphs]});
      continue;
    }
    if (gap > MIN_SPACE_GAP) last.glyphs.push({character: ' ', start: last.end, end: run.start});
    last.glyphs.push(...run.glyphs);
    last.end = run.end;
    last.fontSize = Math.max(last.fontSize, run.fontSize);
  }
  return merged;
}

function convertToTextBox({glyphs, start, end, baseline, angle, fontSize}: AlignedRun): TextBox {
  const getPoint = (u: number, v: number): Point => ({
    x: u * Math.cos(angle) - v * Math.sin(angle),
    y: u * Math.sin(angle) + v * Math.cos(angle),
  });
  const top = baseline - ASCENT * fontSize;
  const bottom = baseline + DESCENT * fontSize;
  return {
    text: joinGlyphs(glyphs),
    corners: [getPoint(start, top), getPoint(end, top), getPoint(end, bottom), getPoint(start, bottom)],
    characterPositions: glyphs.map(glyph => ((glyph.start + glyph.end) / 2 - start) / (end - start)),
    characterScores: glyphs.map(() => 1),
  };
}

/** Joins runs that are at most a word space apart on one baseline. */
export function mergeTextRuns(runs: TextRun[]): TextBox[] {
  const visibleRuns = runs.filter(run => run.text.trim() !== '' && run.length > 0 && run.fontSize > 0);
  return groupByBaseline(visibleRuns.map(alignRun)).flatMap(mergeAdjacentRuns).map(convertToTextBox);
}

/** Returns the clockwise rotation (0, 90, 180 or 270 degrees) that makes most characters upright. */
export function findUprightRotation(runs: TextRun[]): number {
  const countCharacters = (degrees: number): number =>
    runs
      .filter(run => Math.cos(run.angle + (degrees * Math.PI) / 180) > Math.SQRT1_2)
      .reduce((sum, run) => sum + run.text.trim().length, 0);
  return [0, 90, 180, 270].reduce((best, degrees) =>
    countCharacters(degrees) > countCharacters(best) ? degrees : best,
  );
}

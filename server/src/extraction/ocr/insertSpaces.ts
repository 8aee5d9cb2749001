import {CHANNEL_COUNT, type RasterImage} from '../pages/rasterImage.ts';
import {SPACE} from './alphabet.ts';
import type {DecodedCharacter} from './decodeText.ts';
import {getMean, getQuantile} from '../statistics.ts';

// The recogniser is trained mostly on Chinese and drops many spaces, even the gap between two table columns. The
// width of the blank paper between two characters restores them.

/** `minGap` is the gap's excess over the line's median gap, in character advances. */
interface SpaceRule {
  minGap: number;
  minProbability: number;
}

interface BlankRun {
  center: number;
  width: number;
}

const CERTAIN_SPACE_PROBABILITY = 0.15;
const WIDE_CHARACTER_RULES: SpaceRule[] = [
  {minGap: 0.2, minProbability: 0.01},
  {minGap: 0.3, minProbability: 0.001},
  {minGap: 0.75, minProbability: 0},
];
/** A narrow character, above all in a monospaced font, has blank paper on both sides. */
const NARROW_CHARACTER_RULES: SpaceRule[] = [
  {minGap: 0.4, minProbability: 0.015},
  {minGap: 0.75, minProbability: 0},
];
const DECIMAL_SEPARATOR_RULES: SpaceRule[] = [{minGap: 1.2, minProbability: 0}];

/** The rows of a crop, as fractions of its height, that hold this line's ink and none of its neighbours'. */
const INK_BAND = {top: 0.25, bottom: 0.8};
const INK_THRESHOLD = 0.45;
const GREEN_CHANNEL = 1;

function measureColumnContrast({data, width, height}: RasterImage, x: number): number {
  let paper = 1;
  let ink = 255;
  for (let y = 0; y < height; y++) {
    const value = data[(y * width + x) * CHANNEL_COUNT + GREEN_CHANNEL] ?? 0;
    paper = Math.max(paper, value);
    if (y >= INK_BAND.top * height && y < INK_BAND.bottom * height) ink = Math.min(ink, value);
  }
  return 1 - ink / paper;
}

/** Returns the runs of blank columns that have ink on both sides, in fractions of the crop's width. */
function findBlankRuns(crop: RasterImage): BlankRun[] {
  const contrasts = Array.from({length: crop.width}, (_, x) => measureColumnContrast(crop, x));
  const paperContrast = getQuantile(contrasts, 0.03);
  const threshold = paperContrast + INK_THRESHOLD * (getQuantile(contrasts, 0.85) - paperContrast);
  const blankRuns: BlankRun[] = [];
  let start = Infinity;
  contrasts.forEach((contrast, x) => {
    if (contrast < threshold) return;
    if (x > start) blankRuns.push({center: (start + x) / 2 / crop.width, width: (x - start) / crop.width});
    start = x + 1;
  });
  return blankRuns;
}

function selectRules(before: string, after: string): SpaceRule[] {
  if (/\d[.,] \d|\d [.,]\d/.test(`${before} ${after}`)) return DECIMAL_SEPARATOR_RULES;
  return /\d \d|[^\p{L}\d] | [^\p{L}\d]|[1Iil] | [1Iil]/u.test(`${before} ${after}`)
    ? NARROW_CHARACTER_RULES
    : WIDE_CHARACTER_RULES;
}

export function insertSpaces(characters: DecodedCharacter[], crop: RasterImage): DecodedCharacter[] {
  const blankRuns = findBlankRuns(crop);
  const boundaries = characters.slice(1).map(({position, spaceProbability}, index) => {
    const previousPosition = characters[index]?.position ?? 0;
    const widths = blankRuns
      .filter(({center}) => center > previousPosition && center <= position)
      .map(({width}) => width);
    return {
      advance: position - previousPosition,
      gap: Math.max(0, ...widths),
      isCertainSpace: spaceProbability >= CERTAIN_SPACE_PROBABILITY,
    };
  });
  const gaps = boundaries.map(({gap}) => gap);
  // Of two gaps the narrower counts as the median, since the wider may be the space.
  const medianGap = getQuantile(gaps, 0.49);
  const meanAdvance = getMean(
    boundaries.filter(({isCertainSpace}) => !isCertainSpace).map(({advance}) => advance),
  );
  const text = characters.map(({character}) => character).join('');

  return characters.flatMap((decoded, index) => {
    const boundary = boundaries[index - 1];
    if (!boundary) return decoded;
    const rules = selectRules(text.slice(Math.max(0, index - 2), index), text.slice(index, index + 2));
    const matchesRule = ({minGap, minProbability}: SpaceRule): boolean =>
      boundary.gap - medianGap >= minGap * meanAdvance && decoded.spaceProbability >= minProbability;
    const isSpace = boundary.isCertainSpace || rules.some(matchesRule);
    return isSpace
      ? [{...decoded, character: SPACE, position: decoded.position - boundary.advance / 2, score: 1}, decoded]
      : decoded;
  });
}

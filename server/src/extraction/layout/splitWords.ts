import type {TextBox} from '../pages/types.ts';
import {sumBy} from './collections.ts';
import {getDistance, getMedian, interpolatePoint} from './geometry.ts';
import type {Rectifier, Word} from './types.ts';

/** A description that fills its field can touch the barcode in the next column. */
const NAME_BEFORE_BARCODE = String.raw`\S*\p{L}(?=\d{12,}(?:\s|$))(?<=\p{L}{2})(?<!(?:^|\s)\p{L}{2})`;
/** It can also touch the pack size: `RAW10/4 LB`. */
const NAME_BEFORE_PACK = String.raw`\S*\p{L}{3}(?=\d{1,3}/[\d.]+ ?(?:LB|OZ|GA|EA|CT))`;
/** A count or an item code can touch the description after it: `4TOMATOES`. `0NIONS` and `1itre` are misread words. */
const NUMBER_BEFORE_NAME = String.raw`(?<!\S)(?!0\D|1\p{Ll})(?:-?\d+(?=\p{L}{4})|\d{5,}(?=\p{L}{3}(?:\s|$)))`;
const WORD_PATTERN = new RegExp(
  String.raw`${NUMBER_BEFORE_NAME}|${NAME_BEFORE_BARCODE}|${NAME_BEFORE_PACK}|\S+`,
  'gu',
);

/** Dot leaders, stars that pad an amount, and a table's ruling, which OCR reads as underscores and bars. */
const RULING_PATTERN =
  /(?<![\p{L}\p{N}])_|_(?![\p{L}\p{N}])|[│┃]|\.{3,}|[*.·]{2,}(?=\d+[.,]\d)|(?<=\S)\||\|(?=\S)/gu;

/** Splits `box` at its spaces, and positions each word by its characters. */
export function splitWords(box: TextBox, rectify: Rectifier): Word[] {
  const {text, characterPositions: positions, characterScores} = box;
  const [topLeft, topRight, bottomRight, bottomLeft] = box.corners;
  const pitches = positions.slice(1).map((position, index) => position - (positions[index] ?? 0));
  const halfPitch = (pitches.length > 0 ? getMedian(pitches) : 1) / 2;
  const height = getDistance(topLeft, bottomLeft);
  return [...text.replace(RULING_PATTERN, ruling => ' '.repeat(ruling.length)).matchAll(WORD_PATTERN)].map(
    match => {
      const endIndex = match.index + match[0].length;
      const start = Math.max(0, (positions[match.index] ?? 0) - halfPitch);
      const end = Math.min(1, (positions[endIndex - 1] ?? 1) + halfPitch);
      const corners: Word['corners'] = [
        interpolatePoint(topLeft, topRight, start),
        interpolatePoint(topLeft, topRight, end),
        interpolatePoint(bottomLeft, bottomRight, end),
        interpolatePoint(bottomLeft, bottomRight, start),
      ];
      // A low score on a separator only means doubt between a point and a comma.
      const scores = characterScores
        .slice(match.index, endIndex)
        .filter((_, index) => !'.,'.includes(match[0].charAt(index)));
      const center = rectify(interpolatePoint(corners[0], corners[2], 0.5));
      const width = getDistance(corners[0], corners[1]);
      return {
        text: match[0],
        score: Math.min(1, ...scores),
        meanScore: scores.length > 0 ? sumBy(scores, score => score) / scores.length : 1,
        corners,
        left: center.x - width / 2,
        right: center.x + width / 2,
        top: center.y - height / 2,
        bottom: center.y + height / 2,
      };
    },
  );
}

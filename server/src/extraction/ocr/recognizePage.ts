import {
  enlargeLoneCharacter,
  findMissedWords,
  getLineHeight,
  isTallLine,
  splitStack,
} from './correctLines.ts';
import type {RecognizedText, Recognizer} from './createRecognizer.ts';
import {findGlyphs} from './findGlyphs.ts';
import type {DetectedPage} from './findUprightPage.ts';
import {containsPoint, type Rectangle} from './rectangle.ts';

const CONFIDENT_SCORE = 0.7;
/** A stack is split when its rows give this many times the confident characters of the whole. */
const MIN_SPLIT_GAIN = 1.4;

function countConfidentCharacters(texts: RecognizedText[]): number {
  return texts
    .flatMap(text => text.characters)
    .filter(({character, score}) => character !== ' ' && score > CONFIDENT_SCORE).length;
}

/** A lone letter is usually a misread tick or punch hole, and matters little when it is real. */
function isCredibleWord({characters}: RecognizedText): boolean {
  return (
    characters.every(({score}) => score > CONFIDENT_SCORE) &&
    /\d|[A-Za-z]{2}/.test(characters.map(({character}) => character).join(''))
  );
}

/** Reads the detected lines, and corrects the detector's two typical errors in tables: missed and stacked values. */
export async function recognizePage(
  {image, rectangles}: DetectedPage,
  recognizer: Recognizer,
): Promise<RecognizedText[]> {
  const lineHeight = getLineHeight(rectangles);
  if (lineHeight === undefined) return recognizer.recognizeText(image, rectangles);
  const lines = rectangles.map(line => enlargeLoneCharacter(line, lineHeight));
  const [detectedTexts, glyphs] = await Promise.all([
    recognizer.recognizeText(image, lines),
    findGlyphs(image, lines, lineHeight),
  ]);

  let texts = detectedTexts;
  for (const text of detectedTexts) {
    const rows = splitStack(text.rectangle, glyphs, lineHeight);
    const rowTexts = await recognizer.recognizeText(image, rows);
    if (countConfidentCharacters(rowTexts) <= MIN_SPLIT_GAIN * countConfidentCharacters([text])) continue;
    const otherTexts = texts.filter(other => other !== text);
    const isAlreadyRead = (row: Rectangle): boolean =>
      otherTexts.some(
        ({rectangle}) => !isTallLine(rectangle, lineHeight) && containsPoint(rectangle, row.center),
      );
    texts = [...otherTexts, ...rowTexts.filter(({rectangle}) => !isAlreadyRead(rectangle))];
  }

  const readLines = texts.filter(text => text.characters.length > 0).map(text => text.rectangle);
  const missedTexts = await recognizer.recognizeText(image, findMissedWords(readLines, glyphs, lineHeight));
  return [...texts, ...missedTexts.filter(isCredibleWord)];
}

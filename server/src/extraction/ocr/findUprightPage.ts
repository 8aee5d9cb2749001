import {rotateImage, type RasterImage} from '../pages/rasterImage.ts';
import type {Recognizer} from './createRecognizer.ts';
import type {Rectangle} from './rectangle.ts';
import {getMean, getMedian, sumValues} from '../statistics.ts';

export interface DetectedPage {
  image: RasterImage;
  rectangles: Rectangle[];
}

const SAMPLE_COUNT = 6;
const SAMPLED_SHARE = 0.7;
const SAMPLE_ASPECT_RATIO = 4;
const MIN_LINE_ASPECT_RATIO = 2.2;
const MIN_HORIZONTAL_SHARE = 0.8;
/** An orientation with this score is accepted without trying the others. */
const CONCLUSIVE_SCORE = 0.85;
/** The detector follows lines that slope by less, which spares a second detection. */
const MIN_DESKEW_DEGREES = 7;

function findHorizontalLines(rectangles: Rectangle[]): Rectangle[] {
  return rectangles.filter(({width, height}) => width > MIN_LINE_ASPECT_RATIO * height);
}

export function getSkewDegrees(rectangles: Rectangle[]): number {
  return (getMedian(findHorizontalLines(rectangles).map(({angle}) => angle)) * 180) / Math.PI;
}

/** Returns 0 to 1: how well a sample of the lines reads, reduced when much of the text runs vertically. */
async function scoreOrientation(
  {image, rectangles}: DetectedPage,
  angleOffset: number,
  recognizer: Recognizer,
): Promise<number> {
  const lines = findHorizontalLines(rectangles).sort((a, b) => b.width - a.width);
  if (lines.length === 0) return 0;
  // The shortest lines are left out: they are mostly numbers, which can read well upside down.
  const stride = Math.max(1, Math.floor((SAMPLED_SHARE * lines.length) / SAMPLE_COUNT));
  const samples = lines
    .filter((_, index) => index % stride === 0)
    .slice(0, SAMPLE_COUNT)
    .map(({center, width, height, angle}) => ({
      center,
      width: Math.min(width, SAMPLE_ASPECT_RATIO * height),
      height,
      angle: angle + angleOffset,
    }));
  const texts = await recognizer.recognizeText(image, samples);
  const meanScore = getMean(
    texts.map(({characters}) => (characters.length > 2 ? getMean(characters.map(({score}) => score)) : 0)),
  );
  const horizontalLength = sumValues(lines.map(({width}) => width));
  const verticalLength = sumValues(rectangles.map(({width, height}) => (height > 1.5 * width ? height : 0)));
  return (
    meanScore * Math.min(1, horizontalLength / (horizontalLength + verticalLength) / MIN_HORIZONTAL_SHARE)
  );
}

/** Turns the page by 180 degrees. The detector finds text that is upside down, so its lines are kept. */
async function invertPage({image, rectangles}: DetectedPage): Promise<DetectedPage> {
  return {
    image: await rotateImage(image, 180),
    rectangles: rectangles.map(({center, baselineOffsets, ...rectangle}) => ({
      ...rectangle,
      center: {x: image.width - center.x, y: image.height - center.y},
      baselineOffsets: baselineOffsets?.map(offset => -offset).reverse(),
    })),
  };
}

/**
 * Turns the page upright and detects its text. The shapes of the boxes alone misjudge a sideways table in a
 * monospaced font, whose columns look like lines, so orientations are ranked by the recogniser's scores.
 */
export async function findUprightPage(
  source: RasterImage,
  detectLines: (image: RasterImage) => Promise<Rectangle[]>,
  recognizer: Recognizer,
): Promise<DetectedPage> {
  async function detectRotated(degrees: number): Promise<DetectedPage> {
    const image = degrees === 0 ? source : await rotateImage(source, degrees);
    return {image, rectangles: await detectLines(image)};
  }

  let page = await detectRotated(0);
  let best = {page, degrees: 0, score: 0};
  for (const degrees of [0, 180, 90, 270]) {
    if (degrees === 90) page = await detectRotated(degrees);
    const score = await scoreOrientation(page, degrees < 180 ? 0 : Math.PI, recognizer);
    if (score > best.score) best = {page, degrees, score};
    if (score > CONCLUSIVE_SCORE) break;
  }
  const skewDegrees = getSkewDegrees(best.page.rectangles);
  if (Math.abs(skewDegrees) >= MIN_DESKEW_DEGREES) return detectRotated(best.degrees - skewDegrees);
  return best.degrees < 180 ? best.page : invertPage(best.page);
}

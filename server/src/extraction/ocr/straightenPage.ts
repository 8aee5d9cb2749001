import {rotateImage, type RasterImage} from '../pages/rasterImage.ts';
import type {RecognizedText} from './createRecognizer.ts';
import {getSkewDegrees} from './findUprightPage.ts';
import {getOffsets} from './rectangle.ts';

export interface RecognizedPage {
  image: RasterImage;
  texts: RecognizedText[];
}

/** Below this, a table row rises by less than its own height across the page. */
const MIN_SKEW_DEGREES = 1;

/**
 * Removes the remaining skew, because the upright bounding box of a sloping row would also cover its neighbours.
 * It runs after recognition, which reads best from pixels that were not resampled.
 */
export async function straightenPage(page: RecognizedPage): Promise<RecognizedPage> {
  const skewDegrees = getSkewDegrees(page.texts.map(({rectangle}) => rectangle));
  if (Math.abs(skewDegrees) < MIN_SKEW_DEGREES) return page;
  const image = await rotateImage(page.image, -skewDegrees);
  const frame = {
    center: {x: page.image.width / 2, y: page.image.height / 2},
    angle: (skewDegrees * Math.PI) / 180,
  };
  const texts = page.texts.map(({rectangle, characters}) => {
    const {u, v} = getOffsets(frame, rectangle.center);
    const center = {x: image.width / 2 + u, y: image.height / 2 + v};
    return {rectangle: {...rectangle, center, angle: rectangle.angle - frame.angle}, characters};
  });
  return {image, texts};
}

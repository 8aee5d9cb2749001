import type {Point} from '../pages/types.ts';

/** The detector's output: for each pixel, the probability that it lies in the core of a line of text. */
export interface ProbabilityMap {
  data: Float32Array;
  width: number;
  height: number;
}

export interface Component {
  pixels: Point[];
  meanProbability: number;
}

/** Returns the 4-connected sets of pixels whose probability exceeds `threshold`. */
export function findComponents({data, width, height}: ProbabilityMap, threshold: number): Component[] {
  const isVisited = new Uint8Array(data.length);
  const components: Component[] = [];
  let pixels: Point[] = [];
  let probabilitySum = 0;

  function visitPixel(x: number, y: number): void {
    if (x < 0 || y < 0 || x >= width || y >= height) return;
    const index = y * width + x;
    const probability = data[index] ?? 0;
    if (probability <= threshold || isVisited[index]) return;
    isVisited[index] = 1;
    probabilitySum += probability;
    pixels.push({x, y});
  }

  for (let startY = 0; startY < height; startY++) {
    for (let startX = 0; startX < width; startX++) {
      visitPixel(startX, startY);
      if (pixels.length === 0) continue;
      // The array grows during the iteration: it is the queue of a breadth-first search.
      for (const {x, y} of pixels) {
        visitPixel(x - 1, y);
        visitPixel(x + 1, y);
        visitPixel(x, y - 1);
        visitPixel(x, y + 1);
      }
      components.push({pixels, meanProbability: probabilitySum / pixels.length});
      pixels = [];
      probabilitySum = 0;
    }
  }
  return components;
}

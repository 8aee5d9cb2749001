import type {Point} from '../pages/types.ts';

/** One value for each pixel, row by row. */
export interface FloatMap {
  data: Float32Array;
  width: number;
  height: number;
}

export interface Component {
  pixels: Point[];
  meanValue: number;
}

/** Returns the 4-connected sets of pixels whose value exceeds `threshold`. */
export function findComponents({data, width, height}: FloatMap, threshold: number): Component[] {
  const isVisited = new Uint8Array(data.length);
  const components: Component[] = [];
  let pixels: Point[] = [];
  let valueSum = 0;

  function visitPixel(x: number, y: number): void {
    if (x < 0 || y < 0 || x >= width || y >= height) return;
    const index = y * width + x;
    const value = data[index] ?? 0;
    if (value <= threshold || isVisited[index]) return;
    isVisited[index] = 1;
    valueSum += value;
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
      components.push({pixels, meanValue: valueSum / pixels.length});
      pixels = [];
      valueSum = 0;
    }
  }
  return components;
}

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

/** Sets the values of the component to 0, which marks its pixels as visited. */
function extractComponent({data, width, height}: FloatMap, seed: Point, threshold: number): Component {
  const pixels: Point[] = [];
  let valueSum = 0;

  function visitPixel(x: number, y: number): void {
    if (x < 0 || y < 0 || x >= width || y >= height) return;
    const value = data[y * width + x] ?? 0;
    if (value <= threshold) return;
    data[y * width + x] = 0;
    valueSum += value;
    pixels.push({x, y});
  }

  visitPixel(seed.x, seed.y);
  // The array grows during the iteration: it is the queue of a breadth-first search.
  for (const {x, y} of pixels) {
    visitPixel(x - 1, y);
    visitPixel(x + 1, y);
    visitPixel(x, y - 1);
    visitPixel(x, y + 1);
  }
  return {pixels, meanValue: valueSum / pixels.length};
}

/** Returns the 4-connected sets of pixels whose value exceeds `threshold`, which is positive. */
export function findComponents(source: FloatMap, threshold: number): Component[] {
  const map = {...source, data: source.data.slice()};
  const {data, width} = map;
  const components: Component[] = [];
  for (let index = 0; index < data.length; index++) {
    if ((data[index] ?? 0) > threshold)
      components.push(extractComponent(map, {x: index % width, y: Math.floor(index / width)}, threshold));
  }
  return components;
}

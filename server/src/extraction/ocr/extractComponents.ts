/** One value for each pixel, row by row. */
export interface FloatMap {
  data: Float32Array;
  width: number;
  height: number;
}

/** The pixels of row `y` from column `left` up to, but not including, column `right`. */
export interface PixelRun {
  y: number;
  left: number;
  right: number;
}

/** `right` and `bottom` are exclusive. */
export interface Component {
  runs: PixelRun[];
  left: number;
  right: number;
  top: number;
  bottom: number;
  pixelCount: number;
  valueSum: number;
}

/** Adds the run around (x, y) to `component`, and sets its values to 0. Returns the column after the run. */
function extractRun(
  {data, width}: FloatMap,
  component: Component,
  x: number,
  y: number,
  threshold: number,
): number {
  const rowStart = y * width;
  let left = x;
  while (left > 0 && (data[rowStart + left - 1] ?? 0) > threshold) left--;
  let right = left;
  for (; right < width && (data[rowStart + right] ?? 0) > threshold; right++) {
    component.valueSum += data[rowStart + right] ?? 0;
    data[rowStart + right] = 0;
  }
  component.runs.push({y, left, right});
  component.left = Math.min(component.left, left);
  component.right = Math.max(component.right, right);
  component.top = Math.min(component.top, y);
  component.bottom = Math.max(component.bottom, y + 1);
  component.pixelCount += right - left;
  return right;
}

function extractComponent(map: FloatMap, seedX: number, seedY: number, threshold: number): Component {
  const {data, width, height} = map;
  const component: Component = {
    runs: [],
    left: seedX,
    right: seedX,
    top: seedY,
    bottom: seedY,
    pixelCount: 0,
    valueSum: 0,
  };
  extractRun(map, component, seedX, seedY, threshold);
  // The array grows during the iteration: it is the queue of a breadth-first search.
  for (const run of component.runs) {
    for (let y = Math.max(0, run.y - 1); y <= run.y + 1 && y < height; y++) {
      for (let x = run.left; x < run.right; x++) {
        if ((data[y * width + x] ?? 0) > threshold) x = extractRun(map, component, x, y, threshold);
      }
    }
  }
  return component;
}

/** Returns the 4-connected sets of pixels whose value exceeds `threshold`, which is positive, and sets them to 0. */
export function extractComponents(map: FloatMap, threshold: number): Component[] {
  const {data, width} = map;
  const components: Component[] = [];
  for (let index = 0; index < data.length; index++) {
    if ((data[index] ?? 0) > threshold)
      components.push(extractComponent(map, index % width, Math.floor(index / width), threshold));
  }
  return components;
}

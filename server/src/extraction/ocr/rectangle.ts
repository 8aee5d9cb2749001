import type {Point, TextBox} from '../pages/types.ts';

export interface RotatedRectangle {
  center: Point;
  width: number;
  height: number;
  /** The direction of the width axis, in radians clockwise from the x axis. */
  angle: number;
}

/** `u` and `v` are offsets from the centre, along the width and height axes. */
export function getPoint({center, angle}: RotatedRectangle, u: number, v: number): Point {
  return {
    x: center.x + u * Math.cos(angle) - v * Math.sin(angle),
    y: center.y + u * Math.sin(angle) + v * Math.cos(angle),
  };
}

export function getCorners(rectangle: RotatedRectangle): TextBox['corners'] {
  const u = rectangle.width / 2;
  const v = rectangle.height / 2;
  return [
    getPoint(rectangle, -u, -v),
    getPoint(rectangle, u, -v),
    getPoint(rectangle, u, v),
    getPoint(rectangle, -u, v),
  ];
}

/** Returns the smallest rectangle at `angle` that contains `points`. */
export function fitRectangle(points: Point[], angle: number): RotatedRectangle {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  let [minU, maxU, minV, maxV] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const {x, y} of points) {
    const u = x * cos + y * sin;
    const v = y * cos - x * sin;
    minU = Math.min(minU, u);
    maxU = Math.max(maxU, u);
    minV = Math.min(minV, v);
    maxV = Math.max(maxV, v);
  }
  const u = (minU + maxU) / 2;
  const v = (minV + maxV) / 2;
  return {
    center: {x: u * cos - v * sin, y: u * sin + v * cos},
    width: maxU - minU,
    height: maxV - minV,
    angle,
  };
}

function buildHullChain(points: Point[]): Point[] {
  const chain: Point[] = [];
  for (const point of points) {
    for (let a = chain.at(-2), b = chain.at(-1); a && b; a = chain.at(-2), b = chain.at(-1)) {
      if ((b.x - a.x) * (point.y - a.y) - (b.y - a.y) * (point.x - a.x) > 0) break;
      chain.pop();
    }
    chain.push(point);
  }
  return chain.slice(0, -1);
}

/** Andrew's monotone chain algorithm. */
export function computeConvexHull(points: Point[]): Point[] {
  const sortedPoints = points.toSorted((a, b) => a.x - b.x || a.y - b.y);
  return [...buildHullChain(sortedPoints), ...buildHullChain(sortedPoints.toReversed())];
}

/** Returns the minimum-area rectangle around a convex hull, with an angle between -45 and 45 degrees. */
export function fitMinAreaRectangle(hull: Point[]): RotatedRectangle {
  return hull
    .map((start, index) => {
      const end = hull[(index + 1) % hull.length] ?? start;
      const angle = Math.atan2(end.y - start.y, end.x - start.x);
      return fitRectangle(hull, angle - Math.round(angle / (Math.PI / 2)) * (Math.PI / 2));
    })
    .reduce((best, rectangle) =>
      rectangle.width * rectangle.height < best.width * best.height ? rectangle : best,
    );
}

import type {Point, TextBox} from '../pages/types.ts';

/** A rotated coordinate system. */
export interface Frame {
  center: Point;
  /** The direction of the width axis, in radians clockwise from the x axis. */
  angle: number;
}

/** A rotated rectangle around a line of text. */
export interface Rectangle extends Frame {
  width: number;
  height: number;
  /** On curved paper: how far the text lies below the width axis, in pixels, at even intervals from left to right. */
  baselineOffsets?: number[];
}

/** `u` and `v` are offsets from the centre, along the width and height axes. */
export function getPoint({center, angle}: Frame, u: number, v: number): Point {
  return {
    x: center.x + u * Math.cos(angle) - v * Math.sin(angle),
    y: center.y + u * Math.sin(angle) + v * Math.cos(angle),
  };
}

/** The inverse of getPoint. */
export function getOffsets({center, angle}: Frame, {x, y}: Point): {u: number; v: number} {
  const deltaX = x - center.x;
  const deltaY = y - center.y;
  return {
    u: deltaX * Math.cos(angle) + deltaY * Math.sin(angle),
    v: deltaY * Math.cos(angle) - deltaX * Math.sin(angle),
  };
}

export function containsPoint(rectangle: Rectangle, point: Point): boolean {
  const {u, v} = getOffsets(rectangle, point);
  return Math.abs(u) <= rectangle.width / 2 && Math.abs(v) <= rectangle.height / 2;
}

export function getCorners(rectangle: Rectangle): TextBox['corners'] {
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
export function fitRectangle(points: Point[], angle: number): Rectangle {
  const frame = {center: {x: 0, y: 0}, angle};
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  let [minU, maxU, minV, maxV] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const {x, y} of points) {
    const u = x * cos + y * sin;
    const v = y * cos - x * sin;
    minU = Math.min(minU, u);
    maxU = Math.max(maxU, u);
    minV = Math.min(minV, v);
    maxV = Math.max(maxV, v);
  }
  return {
    center: getPoint(frame, (minU + maxU) / 2, (minV + maxV) / 2),
    width: maxU - minU,
    height: maxV - minV,
    angle,
  };
}

/** Returns the smallest rectangle around a quadrilateral that is parallel to its top edge. */
export function fitQuadrilateral(corners: TextBox['corners']): Rectangle {
  const [topLeft, topRight] = corners;
  return fitRectangle(corners, Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x));
}

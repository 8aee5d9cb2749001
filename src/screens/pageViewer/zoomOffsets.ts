/** Limits an offset along one axis, so that the scaled content still covers a viewport of `length`. */
export function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const limit = (length * (scale - 1)) / 2;
  return Math.min(limit, Math.max(-limit, offset));
}

/** The offset at `nextScale` that keeps the content under `focalPosition` where it is. */
export function getZoomedOffset(
  offset: number,
  focalPosition: number,
  length: number,
  scale: number,
  nextScale: number,
): number {
  'worklet';
  const focalOffset = focalPosition - length / 2;
  return clampOffset(focalOffset - ((focalOffset - offset) * nextScale) / scale, length, nextScale);
}

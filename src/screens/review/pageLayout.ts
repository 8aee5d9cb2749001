import type {BoundingBox} from '../../services/generatedApi';

interface Size {
  width: number;
  height: number;
}

/** The share of the strip's width that the focused box fills. */
const FOCUS_WIDTH_RATIO = 0.92;
/** The page's width, in strip widths. The maximum keeps context around a small field. */
const MIN_ZOOM = 0.9;
const MAX_ZOOM = 2;

/** Centres `center` in the viewport, without pulling the page's edge inside it. */
function getOffset(center: number, pageLength: number, viewportLength: number): number {
  const overflow = pageLength - viewportLength;
  if (overflow <= 0) return -overflow / 2;
  return -Math.min(overflow, Math.max(0, center * pageLength - viewportLength / 2));
}

/** The page's frame inside the strip, in points, that shows `box` as large as fits. */
export function computePageFrame(
  strip: Size,
  page: Size,
  box: BoundingBox,
): Size & {left: number; top: number} {
  const width = strip.width * Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, FOCUS_WIDTH_RATIO / box.width));
  const height = (width * page.height) / page.width;
  return {
    width,
    height,
    left: getOffset(box.x + box.width / 2, width, strip.width),
    top: getOffset(box.y + box.height / 2, height, strip.height),
  };
}

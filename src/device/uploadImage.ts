export interface ImageSize {
  width: number;
  height: number;
}

/** On a scale of 0 to 100. */
export const JPEG_QUALITY = 80;
const MAX_LONG_SIDE_PX = 2400;
/** Keeps the text of a long, narrow receipt legible, at the cost of exceeding MAX_LONG_SIDE_PX. */
const MIN_SHORT_SIDE_PX = 1000;

/** Returns the size at which an image is uploaded. Preserves the aspect ratio and never enlarges. */
export function getUploadSize({width, height}: ImageSize): ImageSize {
  const longSideScale = MAX_LONG_SIDE_PX / Math.max(width, height);
  const shortSideScale = MIN_SHORT_SIDE_PX / Math.min(width, height);
  const scale = Math.min(1, Math.max(longSideScale, shortSideScale));
  return {width: Math.round(width * scale), height: Math.round(height * scale)};
}

export function toJpegFileName(fileName: string): string {
  return `${fileName.replace(/\.[^.]*$/, '')}.jpg`;
}

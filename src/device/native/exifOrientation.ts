import {read} from '@dr.pogodin/react-native-fs';
import {createReader} from 'exifreader/core';
import {jpeg} from 'exifreader/formats';
import {Orientation} from 'exifreader/tags/exif';

/** The EXIF segment is at most 64 KiB, and is one of the first segments of a JPEG. */
const HEADER_BYTE_COUNT = 128 * 1024;

/** Rotate clockwise first, then mirror horizontally. */
export interface OrientationTransform {
  degrees: number;
  isMirrored: boolean;
}

const IDENTITY: OrientationTransform = {degrees: 0, isMirrored: false};
const TRANSFORMS_BY_ORIENTATION: Record<number, OrientationTransform> = {
  2: {degrees: 0, isMirrored: true},
  3: {degrees: 180, isMirrored: false},
  4: {degrees: 180, isMirrored: true},
  5: {degrees: 90, isMirrored: true},
  6: {degrees: 90, isMirrored: false},
  7: {degrees: 270, isMirrored: true},
  8: {degrees: 270, isMirrored: false},
};

/** Returns the transform that makes the pixels of the JPEG at `path` upright. Other formats need none. */
export async function readOrientationTransform(path: string): Promise<OrientationTransform> {
  const header = await read(path, HEADER_BYTE_COUNT, 0, 'ascii');
  if (!header.startsWith('\xff\xd8')) return IDENTITY;
  const bytes = Uint8Array.from(header, character => character.charCodeAt(0));
  const {exif} = await createReader({formats: [jpeg], tags: [Orientation]}).load(bytes);
  return TRANSFORMS_BY_ORIENTATION[Number(exif?.Orientation?.value)] ?? IDENTITY;
}

import {Platform} from 'react-native';
import {Images, type Image} from 'react-native-nitro-image';
import type {ImageCompressor, TemporaryFile} from '../Device';
import {getUploadSize, JPEG_QUALITY, toJpegFileName} from '../uploadImage';
import {readOrientationTransform} from './exifOrientation';
import {describeTemporaryFile, toFilePath} from './filePaths';

type ImageStep = (image: Image) => Promise<Image>;

const WHITE = {r: 1, g: 1, b: 1, a: 1};

function resizeForUpload(image: Image): Promise<Image> {
  const {width, height} = getUploadSize(image);
  return image.resizeAsync(width, height);
}

// JPEG has no alpha channel, so transparent pixels would otherwise become black.
async function drawOnWhite(image: Image): Promise<Image> {
  const background = await Images.createBlankImageAsync(image.width, image.height, true, WHITE);
  try {
    return await background.renderIntoAsync(image, 0, 0, image.width, image.height);
  } finally {
    background.dispose();
  }
}

/** Resizes `source`, applies `steps` and saves a JPEG. Disposes `source` and every intermediate image. */
export async function saveForUpload(
  source: Image,
  name: string,
  steps: ImageStep[] = [],
): Promise<TemporaryFile> {
  // Disposed only at the end: on Android, resizing to the same size returns the same bitmap.
  const images = [source];
  try {
    let image = source;
    for (const applyStep of [resizeForUpload, ...steps]) {
      image = await applyStep(image);
      images.push(image);
    }
    const path = await image.saveToTemporaryFileAsync('jpg', JPEG_QUALITY);
    return await describeTemporaryFile(path, toJpegFileName(name), 'image/jpeg');
  } finally {
    images.forEach(image => image.dispose());
  }
}

export const imageCompressor: ImageCompressor = {
  async compressImage({uri, name, mimeType}) {
    const path = toFilePath(uri);
    const steps: ImageStep[] = mimeType === 'image/jpeg' ? [] : [drawOnWhite];
    // UIImage applies the EXIF orientation; Android's BitmapFactory does not.
    if (Platform.OS === 'android') {
      const {degrees, isMirrored} = await readOrientationTransform(path);
      if (degrees !== 0) steps.push(image => image.rotateAsync(degrees));
      if (isMirrored) steps.push(image => image.mirrorHorizontallyAsync());
    }
    return saveForUpload(await Images.loadFromFileAsync(path), name, steps);
  },
};

import {Platform} from 'react-native';
import {Images} from 'react-native-nitro-image';
import sharp from 'sharp';
import {files} from '../../../jest/stubNativeFileSystem';
import {imageCompressor} from './imageCompressor';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../jest/stubNativeFileSystem'));
jest.mock('react-native-nitro-image', () => ({
  Images: {loadFromFileAsync: jest.fn(), createBlankImageAsync: jest.fn()},
}));

const jpegFile = {uri: 'file:///caches/picked', name: 'picked.jpeg', mimeType: 'image/jpeg', byteCount: 1};
let images;
let savedOperations;

/** A stub native image that records the operations from which it resulted. */
function createImage(width, height, operations = []) {
  const deriveImage = (operation, newWidth = width, newHeight = height) =>
    createImage(newWidth, newHeight, [...operations, operation]);
  const image = {
    width,
    height,
    operations,
    dispose: jest.fn(),
    resizeAsync: async (newWidth, newHeight) =>
      deriveImage(`resize ${newWidth}x${newHeight}`, newWidth, newHeight),
    rotateAsync: async degrees => deriveImage(`rotate ${degrees}`),
    mirrorHorizontallyAsync: async () => deriveImage('mirror'),
    renderIntoAsync: async source => createImage(width, height, [...source.operations, 'flatten']),
    async saveToTemporaryFileAsync() {
      savedOperations = operations;
      files.set('/caches/output.jpg', Buffer.from('jpeg'));
      return '/caches/output.jpg';
    },
  };
  images.push(image);
  return image;
}

async function writePickedImage(format, orientation?) {
  const image = sharp({create: {width: 8, height: 6, channels: 3, background: 'white'}}).toFormat(format);
  files.set('/caches/picked', await (orientation ? image.withMetadata({orientation}) : image).toBuffer());
}

beforeEach(() => {
  images = [];
  jest.replaceProperty(Platform, 'OS', 'android');
  Images.loadFromFileAsync.mockImplementation(async () => createImage(4000, 3000));
  Images.createBlankImageAsync.mockImplementation(async (width, height) => createImage(width, height));
});

it('resolves with the saved JPEG', async () => {
  await writePickedImage('jpeg');

  expect(await imageCompressor.compressImage(jpegFile)).toEqual({
    uri: 'file:///caches/output.jpg',
    name: 'picked.jpg',
    mimeType: 'image/jpeg',
    byteCount: 4,
  });
});

it.each([
  [undefined, []],
  [1, []],
  [3, ['rotate 180']],
  [5, ['rotate 90', 'mirror']],
  [6, ['rotate 90']],
  [8, ['rotate 270']],
])('applies EXIF orientation %s on Android', async (orientation, expectedOperations) => {
  await writePickedImage('jpeg', orientation);

  await imageCompressor.compressImage(jpegFile);

  expect(savedOperations).toEqual(['resize 2400x1800', ...expectedOperations]);
});

it('leaves the EXIF orientation to UIImage on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await writePickedImage('jpeg', 6);

  await imageCompressor.compressImage(jpegFile);

  expect(savedOperations).toEqual(['resize 2400x1800']);
});

it('draws a PNG on an opaque background', async () => {
  await writePickedImage('png');

  await imageCompressor.compressImage({...jpegFile, mimeType: 'image/png'});

  expect(savedOperations).toEqual(['resize 2400x1800', 'flatten']);
});

it('disposes every native image', async () => {
  await writePickedImage('png');

  await imageCompressor.compressImage({...jpegFile, mimeType: 'image/png'});

  expect(images.map(image => image.dispose.mock.calls.length)).toEqual([1, 1, 1, 1]);
});

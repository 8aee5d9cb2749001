import {getUploadSize, toJpegFileName} from './uploadImage';

it('scales the long side of a photo to 2400 px', () => {
  expect(getUploadSize({width: 3000, height: 4000})).toEqual({width: 1800, height: 2400});
});

it('does not enlarge a small image', () => {
  expect(getUploadSize({width: 600, height: 800})).toEqual({width: 600, height: 800});
});

it('keeps the short side of a long receipt at 1000 px', () => {
  expect(getUploadSize({width: 1500, height: 9000})).toEqual({width: 1000, height: 6000});
});

it('replaces only the last extension of a file name', () => {
  expect(toJpegFileName('invoice.12.heic')).toBe('invoice.12.jpg');
});

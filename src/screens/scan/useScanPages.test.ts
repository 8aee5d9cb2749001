import {act} from '@testing-library/react-native';
import {renderBusinessHook} from '../../../jest/renderBusinessHook';
import {useScanPages} from './useScanPages';

const PHOTO = {uri: 'file:///tmp/1.jpg', name: '1.jpg', mimeType: 'image/jpeg', byteCount: 1000};
const CAMERA_REF = {current: {takePhoto: async () => PHOTO}};

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

it('keeps one copy of a page whose upload could not be queued', async () => {
  const {result, device, runtime} = await renderBusinessHook(() => useScanPages(undefined));
  jest.spyOn(runtime.writeQueue, 'enqueue').mockRejectedValue(new Error('disk full'));
  await act(() => result.current.takePhoto(CAMERA_REF));

  await act(() => result.current.queueUpload());

  expect(device.controls.getStoredPaths()).toEqual(['pages/1']);
});

it('reports a photo that could not be stored', async () => {
  const {result, device} = await renderBusinessHook(() => useScanPages(undefined));
  jest.spyOn(device.fileStore, 'storeFile').mockRejectedValue(new Error('disk full'));

  await act(() => result.current.takePhoto(CAMERA_REF));

  expect(result.current).toMatchObject({
    pages: [],
    problem: {message: expect.stringMatching(/space|storage/)},
  });
});

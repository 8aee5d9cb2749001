import {act} from '@testing-library/react-native';
import {renderBusinessHook} from '../../../jest/renderBusinessHook';
import {useScanPages} from './useScanPages';

const PAGE = {
  origin: 'temporary',
  key: 'page-1',
  mimeType: 'image/jpeg',
  file: {uri: 'file:///tmp/1.jpg', name: '1.jpg', mimeType: 'image/jpeg', byteCount: 1000},
};

afterEach(() => jest.restoreAllMocks());

it('leaves no copy of a page whose upload could not be queued', async () => {
  const {result, device, runtime} = await renderBusinessHook(() => useScanPages(undefined));
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(runtime.writeQueue, 'enqueue').mockRejectedValue(new Error('disk full'));

  await act(() => result.current.queueUpload([PAGE]));

  expect(device.controls.getStoredPaths()).toEqual([]);
});

import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {files} from '../../../jest/stubNativeFileSystem';
import {filePicker} from './filePicker';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../jest/stubNativeFileSystem'));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: {},
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
}));

beforeEach(() => {
  pick.mockResolvedValue([
    {uri: 'content://documents/1', name: 'May 1.pdf', type: 'application/pdf', size: null},
  ]);
});

it('resolves with a local copy of a content URI', async () => {
  files.set('/caches/1/May 1.pdf', Buffer.from('pdf'));
  keepLocalCopy.mockResolvedValue([{status: 'success', localUri: 'file:///caches/1/May%201.pdf'}]);

  expect(await filePicker.pickFiles()).toEqual([
    {uri: 'file:///caches/1/May%201.pdf', name: 'May 1.pdf', mimeType: 'application/pdf', byteCount: 3},
  ]);
});

it('resolves with no files when the user cancels', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await filePicker.pickFiles()).toEqual([]);
});

it('rejects when a picked file cannot be copied', async () => {
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'No space left'}]);

  await expect(filePicker.pickFiles()).rejects.toThrow('No space left');
});

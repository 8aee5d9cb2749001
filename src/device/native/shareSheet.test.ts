import Share from 'react-native-share';
import {files} from '../../../jest/stubNativeFileSystem';
import {shareSheet} from './shareSheet';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../jest/stubNativeFileSystem'));
jest.mock('react-native-share', () => ({open: jest.fn()}));

it('resolves with false when the user dismisses the sheet', async () => {
  Share.open.mockResolvedValue({success: false, dismissedAction: true});

  expect(await shareSheet.shareText('Order 12')).toBe(false);
});

it('shares a copy in the cache directory under the given name', async () => {
  files.set('/documents/pages/1.pdf', Buffer.from('pdf'));
  Share.open.mockResolvedValue({success: true});

  await shareSheet.shareFile({
    uri: 'file:///documents/pages/1.pdf',
    name: 'INV/12.pdf',
    mimeType: 'application/pdf',
  });

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///caches/downloads/shared/INV_12.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

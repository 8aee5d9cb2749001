import {copyFile, mkdir} from '@dr.pogodin/react-native-fs';
import Share, {type ShareOptions} from 'react-native-share';
import type {ShareSheet} from '../Device';
import {deleteIfExists, DOWNLOADS_DIRECTORY, sanitizeFileName, toFilePath, toFileUri} from './filePaths';

const SHARED_DIRECTORY = `${DOWNLOADS_DIRECTORY}/shared`;

async function openShareSheet(options: ShareOptions): Promise<boolean> {
  const {success} = await Share.open({...options, failOnCancel: false});
  return success;
}

export const shareSheet: ShareSheet = {
  shareText: message => openShareSheet({message}),

  async shareFile({uri, name, mimeType}) {
    // The receiving app shows the name on disk, and Android's file provider exposes only the cache directory.
    const path = `${SHARED_DIRECTORY}/${sanitizeFileName(name)}`;
    await mkdir(SHARED_DIRECTORY);
    await deleteIfExists(path);
    await copyFile(toFilePath(uri), path);
    return openShareSheet({url: toFileUri(path), type: mimeType});
  },
};

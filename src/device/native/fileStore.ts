import {
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import {v4 as createUuid} from 'uuid';
import type {FileStore, StoredFile} from '../Device';
import {deleteIfExists, DOWNLOADS_DIRECTORY, sanitizeFileName, toFilePath, toFileUri} from './filePaths';

const PAGES_DIRECTORY_NAME = 'pages';
const DOWNLOAD_TIMEOUT_MS = 30_000;

function getStoredPath({relativePath}: StoredFile): string {
  return `${DocumentDirectoryPath}/${relativePath}`;
}

function getDownloadPath(fileName: string): string {
  return `${DOWNLOADS_DIRECTORY}/${sanitizeFileName(fileName)}`;
}

export const fileStore: FileStore = {
  async storeFile({uri, name, mimeType}) {
    const extension = name.match(/\.\w{1,5}$/)?.[0] ?? '';
    const file = {relativePath: `${PAGES_DIRECTORY_NAME}/${createUuid()}${extension}`, name, mimeType};
    await mkdir(`${DocumentDirectoryPath}/${PAGES_DIRECTORY_NAME}`);
    await copyFile(toFilePath(uri), getStoredPath(file));
    return file;
  },

  deleteFile: file => deleteIfExists(getStoredPath(file)),

  getFileUri: async file => toFileUri(getStoredPath(file)),

  async appendToFormData(formData, fieldName, file) {
    const path = getStoredPath(file);
    // React Native reports a missing part as a network error, which the caller would retry indefinitely.
    if (!(await exists(path))) throw new Error(`No file is stored at ${file.relativePath}`);
    formData.append(fieldName, {uri: toFileUri(path), name: file.name, type: file.mimeType});
  },

  async downloadFile({url, headers, fileName}) {
    // The file gets its name only when complete, so findDownloadedFile never returns a truncated one.
    const partialPath = getDownloadPath(`${createUuid()}.partial`);
    const path = getDownloadPath(fileName);
    await mkdir(DOWNLOADS_DIRECTORY);
    try {
      const {statusCode} = await downloadFile({
        fromUrl: url,
        toFile: partialPath,
        headers,
        cacheable: false,
        connectionTimeout: DOWNLOAD_TIMEOUT_MS,
        readTimeout: DOWNLOAD_TIMEOUT_MS,
      }).promise;
      if (statusCode < 200 || statusCode > 299) throw new Error(`GET ${url} returned status ${statusCode}`);
      await deleteIfExists(path);
      await moveFile(partialPath, path);
    } finally {
      await deleteIfExists(partialPath);
    }
    return toFileUri(path);
  },

  async findDownloadedFile(fileName) {
    const path = getDownloadPath(fileName);
    return (await exists(path)) ? toFileUri(path) : null;
  },

  clearDownloads: () => deleteIfExists(DOWNLOADS_DIRECTORY),
};

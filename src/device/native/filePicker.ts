import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type {FilePicker, TemporaryFile} from '../Device';
import {describeTemporaryFile, sanitizeFileName, toFilePath} from './filePaths';

// Android returns content:// URIs, which the image and file libraries cannot read.
async function copyToCache({uri, name, type}: DocumentPickerResponse): Promise<TemporaryFile> {
  const fileName = sanitizeFileName(name ?? 'invoice');
  const [copy] = await keepLocalCopy({files: [{uri, fileName}], destination: 'cachesDirectory'});
  if (copy.status === 'error') throw new Error(`Copying picked file "${fileName}" failed: ${copy.copyError}`);
  return describeTemporaryFile(toFilePath(copy.localUri), fileName, type ?? 'application/octet-stream');
}

export const filePicker: FilePicker = {
  async pickFiles() {
    try {
      const pickedFiles = await pick({type: [types.images, types.pdf], allowMultiSelection: true});
      // One call per file: each call has its own directory, so files with equal names do not collide.
      return await Promise.all(pickedFiles.map(copyToCache));
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
      throw error;
    }
  },
};

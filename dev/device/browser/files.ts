import {clear, createStore, del, get, set} from 'idb-keyval';
import type {
  FilePicker,
  FileStore,
  ImageCompressor,
  StoredFile,
  TemporaryFile,
} from '../../../src/device/Device';
import {getUploadSize, JPEG_QUALITY, toJpegFileName} from '../../../src/device/uploadImage';

const documents = createStore('stub-documents', 'files');
const downloads = createStore('stub-downloads', 'files');

export function createTemporaryFile(blob: Blob, name: string): TemporaryFile {
  return {uri: URL.createObjectURL(blob), name, mimeType: blob.type, byteCount: blob.size};
}

export async function fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, {headers});
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return response.blob();
}

async function readStoredBlob({relativePath}: StoredFile): Promise<Blob> {
  const blob = await get<Blob>(relativePath, documents);
  if (!blob) throw new Error(`No file is stored at ${relativePath}`);
  return blob;
}

export const fileStore: FileStore = {
  async storeFile({uri, name, mimeType}) {
    const relativePath = `pages/${crypto.randomUUID()}`;
    // Copies the bytes: a Blob of a picked file becomes unreadable when the original changes on disk.
    const bytes = await (await fetchBlob(uri)).arrayBuffer();
    await set(relativePath, new Blob([bytes], {type: mimeType}), documents);
    return {relativePath, name, mimeType};
  },
  deleteFile: ({relativePath}) => del(relativePath, documents),
  getFileUri: async file => URL.createObjectURL(await readStoredBlob(file)),
  async appendToFormData(formData, fieldName, file) {
    formData.append(fieldName, await readStoredBlob(file), file.name);
  },
  async downloadFile({url, headers, fileName}) {
    const blob = await fetchBlob(url, headers);
    await set(fileName, blob, downloads);
    return URL.createObjectURL(blob);
  },
  async findDownloadedFile(fileName) {
    const blob = await get<Blob>(fileName, downloads);
    return blob ? URL.createObjectURL(blob) : null;
  },
  clearDownloads: () => clear(downloads),
};

export const filePicker: FilePicker = {
  pickFiles: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.multiple = true;
      input.accept = 'image/*,application/pdf';
      input.hidden = true;
      const resolveFiles = () => {
        resolve(Array.from(input.files ?? [], file => createTemporaryFile(file, file.name)));
        input.remove();
      };
      input.addEventListener('change', resolveFiles);
      input.addEventListener('cancel', resolveFiles);
      document.body.append(input);
      input.click();
    }),
};

export const imageCompressor: ImageCompressor = {
  async compressImage({uri, name}) {
    const bitmap = await createImageBitmap(await fetchBlob(uri));
    const {width, height} = getUploadSize(bitmap);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) throw new Error('OffscreenCanvas has no 2d context');
    // JPEG has no alpha channel, so transparent pixels would otherwise become black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    const blob = await canvas.convertToBlob({type: 'image/jpeg', quality: JPEG_QUALITY / 100});
    return createTemporaryFile(blob, toJpegFileName(name));
  },
};

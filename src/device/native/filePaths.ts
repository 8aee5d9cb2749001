import {CachesDirectoryPath, exists, stat, unlink} from '@dr.pogodin/react-native-fs';
import type {TemporaryFile} from '../Device';

export const DOWNLOADS_DIRECTORY = `${CachesDirectoryPath}/downloads`;

// react-native-fs takes plain paths and does not percent-decode; every other library takes URIs.
export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function toFilePath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** Replaces the characters that would make fileName a path, such as the slash of an invoice number. */
export function sanitizeFileName(fileName: string): string {
  return fileName.replace(/[/\\:]|^\./g, '_');
}

export async function deleteIfExists(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

export async function describeTemporaryFile(
  path: string,
  name: string,
  mimeType: string,
): Promise<TemporaryFile> {
  const {size} = await stat(path);
  return {uri: toFileUri(path), name, mimeType, byteCount: size};
}

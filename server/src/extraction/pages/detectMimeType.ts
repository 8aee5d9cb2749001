import {fileTypeFromBuffer} from 'file-type';

export const SUPPORTED_MIME_TYPES = [
  'application/pdf',
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/heic',
] as const;
export type SupportedMimeType = (typeof SUPPORTED_MIME_TYPES)[number];

/** Signatures are at the start of a file. The limit keeps file-type from walking through a large archive. */
const SIGNATURE_BYTE_COUNT = 4100;

const MIME_TYPE_ALIASES: Record<string, SupportedMimeType> = {
  'image/heif': 'image/heic',
  'image/apng': 'image/png',
};

/** Returns null when the content is of no supported type. */
export async function detectMimeType(content: Uint8Array): Promise<SupportedMimeType | null> {
  const fileType = await fileTypeFromBuffer(content.subarray(0, SIGNATURE_BYTE_COUNT));
  if (!fileType) return null;
  return (
    SUPPORTED_MIME_TYPES.find(mimeType => mimeType === fileType.mime) ??
    MIME_TYPE_ALIASES[fileType.mime] ??
    null
  );
}

import type {StoredFile} from '../../device/Device';
import type {Invoice} from '../../services/generatedApi';

export const PDF_MIME_TYPE = 'application/pdf';

/** One page, or one whole PDF. `key` identifies the content, and is the file name of a download. */
export type PageSource = {key: string; mimeType: string} & (
  | {origin: 'stored'; file: StoredFile}
  | {origin: 'server'; operation: 'getInvoiceFile' | 'getInvoicePageImage'; args: {id: string; n: number}}
);

export function createStoredSource(file: StoredFile): PageSource {
  return {origin: 'stored', key: file.relativePath, mimeType: file.mimeType, file};
}

/** The upright pages when extraction has made them, otherwise the files: on the phone until they are uploaded. */
export function getPageSources(
  {id, pages, files}: Pick<Invoice, 'id' | 'pages' | 'files'>,
  queuedFiles?: StoredFile[],
): PageSource[] {
  if (queuedFiles) return queuedFiles.map(createStoredSource);
  if (pages.length > 0) {
    return pages.map(({pageNumber}) => ({
      origin: 'server',
      key: `${id}-page-${pageNumber}.jpg`,
      mimeType: 'image/jpeg',
      operation: 'getInvoicePageImage',
      args: {id, n: pageNumber},
    }));
  }
  return files.map(({fileNumber, mimeType}) => ({
    origin: 'server',
    key: `${id}-file-${fileNumber}.${mimeType.replace(/.*\//, '')}`,
    mimeType,
    operation: 'getInvoiceFile',
    args: {id, n: fileNumber},
  }));
}

import {createRequire} from 'node:module';
import path from 'node:path';
import {getDocument, VerbosityLevel, type PDFDocumentProxy} from 'pdfjs-dist/legacy/build/pdf.mjs';
// PDF.js would otherwise load its parser during the first document, and within that document's timeout.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import {MAX_IMAGE_PIXELS} from '../../domain/limits.ts';
import {DocumentError} from '../DocumentError.ts';

const packageDirectory = path.dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

/** Images above `maxImagePixels` are left out. The caller releases the document with destroy(). */
export async function openPdf(
  content: Uint8Array,
  maxImagePixels = MAX_IMAGE_PIXELS,
): Promise<PDFDocumentProxy> {
  const loadingTask = getDocument({
    // PDF.js detaches the buffer that it is given.
    data: new Uint8Array(content),
    cMapUrl: `${packageDirectory}/cmaps/`,
    standardFontDataUrl: `${packageDirectory}/standard_fonts/`,
    iccUrl: `${packageDirectory}/iccs/`,
    useSystemFonts: false,
    wasmUrl: `${packageDirectory}/wasm/`,
    isEvalSupported: false,
    maxImageSize: maxImagePixels,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    return await loadingTask.promise;
  } catch (error) {
    await loadingTask.destroy();
    const isEncrypted = error instanceof Error && error.name === 'PasswordException';
    throw new DocumentError(isEncrypted ? 'encrypted_pdf' : 'unreadable_file', 'PDF.js cannot open content', {
      cause: error,
    });
  }
}

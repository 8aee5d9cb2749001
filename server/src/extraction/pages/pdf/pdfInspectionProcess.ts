import {DocumentError} from '../../DocumentError.ts';
import {serveRequests} from '../../isolation/serveRequests.ts';
import type {FileInspection} from '../inspectFile.ts';
import {openPdf} from './openPdf.ts';

const MAX_RESIDENT_BYTES = 600 * 2 ** 20;

async function countPdfPages(content: Uint8Array): Promise<FileInspection> {
  try {
    const {pageCount} = await openPdf(content);
    return {status: 'ok', mimeType: 'application/pdf', pageCount};
  } catch (error) {
    if (!(error instanceof DocumentError)) throw error;
    return {status: 'rejected', reason: error.reason === 'encrypted_pdf' ? error.reason : 'unreadable_file'};
  }
}

serveRequests(countPdfPages, MAX_RESIDENT_BYTES);

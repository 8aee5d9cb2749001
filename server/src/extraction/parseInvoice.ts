import {isInvoice} from './header/documentKind.ts';
import {extractHeader} from './header/extractHeader.ts';
import {findTotalsCandidates} from './header/totals.ts';
import {buildRows} from './layout/buildRows.ts';
import {readInvoiceLines} from './lines/readInvoiceLines.ts';
import type {PageText} from './pages/types.ts';
import type {ExtractedInvoice, ExtractionHints} from './types.ts';
import type {RegionReader} from './validation/rereadCells.ts';

/** Returns null when the pages are not an invoice. `readRegions` reads doubtful cells again from the page images. */
export async function parseInvoice(
  pageTexts: PageText[],
  hints: ExtractionHints,
  readRegions?: RegionReader,
): Promise<ExtractedInvoice | null> {
  const pages = pageTexts.map(buildRows);
  const {lines, summary} = await readInvoiceLines(pages, findTotalsCandidates(pages), readRegions);
  const header = extractHeader(pages, summary, hints);
  return isInvoice(pages, summary, header) ? {...header, lines} : null;
}

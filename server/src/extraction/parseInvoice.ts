import {isInvoice} from './header/documentKind.ts';
import {extractHeader} from './header/extractHeader.ts';
import {findTotalsCandidates} from './header/totals.ts';
import {buildRows} from './layout/buildRows.ts';
import type {PageLayout} from './layout/types.ts';
import {readInvoiceLines, type InvoiceLines} from './lines/readInvoiceLines.ts';
import type {PageText} from './pages/types.ts';
import type {ExtractedInvoice, ExtractionHints} from './types.ts';
import {realignRows} from './validation/realignRows.ts';
import type {RegionReader} from './validation/rereadCells.ts';

type LinesAndPages = InvoiceLines & {pages: PageLayout[]};

async function readLinesAndPages(pages: PageLayout[], readRegions?: RegionReader): Promise<LinesAndPages> {
  return {pages, ...(await readInvoiceLines(pages, findTotalsCandidates(pages), readRegions))};
}

/** Reads the lines, and again from realigned rows where the amounts had slipped. */
async function readAlignedLines(pages: PageLayout[], readRegions?: RegionReader): Promise<LinesAndPages> {
  const reading = await readLinesAndPages(pages, readRegions);
  const realignedPages = pages.map(page =>
    realignRows(
      page,
      reading.items.filter(item => item.table.page === page),
    ),
  );
  return realignedPages.every(page => pages.includes(page))
    ? reading
    : readLinesAndPages(realignedPages, readRegions);
}

/** Returns null when the pages are not an invoice. `readRegions` reads doubtful cells again from the page images. */
export async function parseInvoice(
  pageTexts: PageText[],
  hints: ExtractionHints,
  readRegions?: RegionReader,
): Promise<ExtractedInvoice | null> {
  const {pages, lines, summary} = await readAlignedLines(pageTexts.map(buildRows), readRegions);
  const header = extractHeader(pages, summary, hints);
  return isInvoice(pages, summary, header) ? {...header, lines} : null;
}

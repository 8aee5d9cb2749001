import {Decimal} from '../../src/domain/decimal.ts';
import {isInvoice} from '../../src/extraction/header/documentKind.ts';
import {extractHeader} from '../../src/extraction/header/extractHeader.ts';
import {buildRows} from '../../src/extraction/layout/buildRows.ts';
import type {PageText} from '../../src/extraction/pages/types.ts';
import type {ExtractedHeader, ExtractionHints} from '../../src/extraction/types.ts';
import {createTextPage} from './textPages.ts';

interface HeaderOptions extends Partial<ExtractionHints> {
  source?: PageText['source'];
  /** The recogniser's probability for every character. */
  score?: number;
  lineSum?: string;
  lineCount?: number;
  verifiedLineCount?: number;
}

/** Reads the header of one page of monospaced text, whose line table is described by options. */
export function readHeader(
  text: string,
  options: HeaderOptions = {},
): ExtractedHeader & {isInvoice: boolean} {
  const {source, score, lineSum = '0', lineCount: givenLineCount, verifiedLineCount = 0, ...hints} = options;
  const pages = [buildRows(createTextPage(text, {source, score}), 0)];
  const lineCount = givenLineCount ?? (lineSum === '0' ? 0 : Math.max(1, verifiedLineCount));
  const table = {lineSum: new Decimal(lineSum), lineCount, verifiedLineCount, rows: new Set([])};
  const header = extractHeader(pages, table, {today: '2026-10-20', ...hints});
  return {...header, isInvoice: isInvoice(pages, table, header)};
}

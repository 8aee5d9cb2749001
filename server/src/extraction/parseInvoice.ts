import {Decimal, sumDecimals} from '../domain/decimal.ts';
import {isInvoice} from './header/documentKind.ts';
import {extractHeader} from './header/extractHeader.ts';
import {findTotalsCandidates} from './header/totals.ts';
import {buildRows} from './layout/buildRows.ts';
import {createLine} from './lines/createLine.ts';
import {findTables} from './lines/findTables.ts';
import {readItems} from './lines/readItems.ts';
import type {PageRegion, PageText, TextBox} from './pages/types.ts';
import type {ExtractedInvoice, ExtractionHints} from './types.ts';
import {isVerified, reconcileItems, sumItems} from './validation/reconcileItems.ts';

export type RegionReader = (regions: PageRegion[]) => Promise<TextBox[][]>;

/** Returns null when the pages are not an invoice. `readRegions` reads doubtful cells again from the page images. */
export async function parseInvoice(
  pageTexts: PageText[],
  hints: ExtractionHints,
  _readRegions?: RegionReader,
): Promise<ExtractedInvoice | null> {
  const pages = pageTexts.map(buildRows);
  const candidates = findTotalsCandidates(pages);
  const subtotals = candidates.subtotals.map(Number);
  const totals = candidates.totals.map(Number);
  const tables = findTables(pages, subtotals);
  const candidateItems = tables.flatMap(readItems);
  const itemRows = new Set(
    candidateItems
      .filter(item => item.amounts.operands.price || item.descriptionWords.length)
      .map(item => item.tableRow.row),
  );
  const printedAmounts = tables.flatMap(table =>
    table.rows
      .filter(({row}) => !itemRows.has(row))
      .flatMap(row => row.operands.filter(operand => operand.scale === 2).map(operand => operand.value)),
  );
  const {items, isSumConfirmed} = reconcileItems(candidateItems, [subtotals, totals], printedAmounts);
  const sign = candidates.isCreditNote && sumItems(items) > 0 ? -1 : 1;
  const lines = items.map(item => createLine(item, sign, isSumConfirmed));
  const table = {
    lineSum: sumDecimals(lines.map(line => new Decimal(line.lineTotal))),
    lineCount: lines.length,
    verifiedLineCount: items.filter(isVerified).length,
    rows: new Set(items.flatMap(item => item.rows)),
  };
  const header = extractHeader(pages, table, hints);
  return isInvoice(pages, table, header) ? {...header, lines} : null;
}

import {sumDecimals} from '../../domain/decimal.ts';
import type {TotalsCandidates} from '../header/totals.ts';
import type {TableSummary} from '../header/types.ts';
import type {PageLayout} from '../layout/types.ts';
import type {ExtractedLine} from '../types.ts';
import {isPrintFaint} from '../validation/confidence.ts';
import {isVerified, sumItems} from '../validation/itemSums.ts';
import {reconcileItems, type Reconciliation} from '../validation/reconcileItems.ts';
import {rereadCells, type RegionReader} from '../validation/rereadCells.ts';
import {createLine} from './createLine.ts';
import {readItems} from './readItems.ts';
import {findTables} from './tables/findTables.ts';
import type {Item, Table} from './types.ts';

export interface InvoiceLines {
  lines: ExtractedLine[];
  items: Item[];
  summary: TableSummary;
}

export async function readInvoiceLines(
  pages: PageLayout[],
  {subtotals, totals, isCreditNote}: TotalsCandidates,
  readRegions?: RegionReader,
): Promise<InvoiceLines> {
  const targets = {subtotals: subtotals.map(Number), totals: totals.map(Number)};
  const reconcileTables = (tables: Table[]): Reconciliation =>
    reconcileItems(tables, tables.flatMap(readItems), targets);
  const tables = findTables(pages, targets);
  const firstReading = reconcileTables(tables);
  const rereadTables = readRegions && (await rereadCells(tables, firstReading, readRegions));
  const {items, confirmedItems} = rereadTables ? reconcileTables(rereadTables) : firstReading;
  const sign = isCreditNote && sumItems(items) > 0 ? -1 : 1;
  const isFaint = isPrintFaint(items);
  const lines = items.map(item =>
    createLine(item, sign, {isSumConfirmed: confirmedItems.has(item), isPrintFaint: isFaint}),
  );
  const summary = {
    lineSum: sumDecimals(lines.map(line => line.lineTotal)),
    lineCount: lines.length,
    verifiedLineCount: items.filter(isVerified).length,
    rows: new Set(items.flatMap(item => item.rows)),
  };
  return {lines, items, summary};
}

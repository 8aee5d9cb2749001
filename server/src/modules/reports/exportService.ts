import {AMOUNT_SCALE, Decimal} from '../../domain/decimal.ts';
import type {BusinessScope} from '../../http/access.ts';
import type {FileResult} from '../../http/responses.ts';
import {createCsvStream, type CsvColumn} from './csv.ts';
import {selectExportLines, selectInvoiceKeys, type ExportLine} from './exportQueries.ts';
import type {ReportFilter, ReportQuery, ReportRow} from './schemas.ts';
import {getSpendFigures, resolveCurrency} from './service.ts';

const CONTENT_TYPE = 'text/csv; charset=utf-8';
const GROUP_HEADERS = {supplier: 'Supplier', category: 'Category', month: 'Month', year: 'Year'};

const LINE_COLUMNS: CsvColumn<ExportLine>[] = [
  {header: 'Date', type: 'text', getValue: line => line.date},
  {header: 'Supplier', type: 'text', getValue: line => line.supplierName},
  {header: 'Invoice number', type: 'text', getValue: line => line.invoiceNumber},
  {header: 'Description', type: 'text', getValue: line => line.rawDescription},
  {header: 'Product', type: 'text', getValue: line => line.productName},
  {header: 'Category', type: 'text', getValue: line => line.categoryName ?? 'Uncategorised'},
  {header: 'Type', type: 'text', getValue: line => line.kind},
  {header: 'Quantity', type: 'decimal', getValue: line => line.quantity},
  {header: 'Unit', type: 'text', getValue: line => line.unit},
  {header: 'Unit price', type: 'decimal', getValue: line => line.unitPrice},
  {header: 'Discount %', type: 'decimal', getValue: line => line.discountPct},
  {header: 'Line total', type: 'decimal', getValue: line => line.lineTotal},
  {header: 'Currency', type: 'text', getValue: line => line.currency},
  {header: 'Includes tax', type: 'text', getValue: line => (line.pricesIncludeTax ? 'yes' : 'no')},
];

/** Holds no connection between batches, so a slow download does not take one from the pool. */
async function* readLineBatches(
  {pool, business}: BusinessScope,
  filter: ReportFilter,
): AsyncGenerator<ExportLine[]> {
  let invoices = await selectInvoiceKeys(pool, business.id, filter);
  while (invoices.length > 0) {
    const invoiceIds = invoices.map(invoice => invoice.id);
    yield await selectExportLines(pool, business.id, filter, invoiceIds);
    invoices = await selectInvoiceKeys(pool, business.id, filter, invoices.at(-1));
  }
}

export function exportInvoiceLines(scope: BusinessScope, filter: ReportFilter, locale?: string): FileResult {
  const content = createCsvStream(LINE_COLUMNS, readLineBatches(scope, filter), locale);
  return {contentType: CONTENT_TYPE, fileName: 'invoice-lines.csv', content};
}

function getTaxAndOther(row: ReportRow): string {
  return new Decimal(row.invoiceTotalSum).minus(row.lineTotalSum).toFixed(AMOUNT_SCALE);
}

export async function exportReport(
  scope: BusinessScope,
  query: ReportQuery,
  locale?: string,
): Promise<FileResult> {
  const {currency} = await resolveCurrency(scope, query);
  const {group, rows} = await getSpendFigures(scope, query, currency);
  const columns: CsvColumn<ReportRow>[] = [
    {header: GROUP_HEADERS[group], type: 'text', getValue: row => (group === 'month' ? row.key : row.label)},
    {header: 'Goods', type: 'decimal', getValue: row => row.lineTotalSum},
    {header: 'Tax and other', type: 'decimal', getValue: getTaxAndOther},
    {header: 'Total', type: 'decimal', getValue: row => row.invoiceTotalSum},
    {header: 'Currency', type: 'text', getValue: () => currency},
  ];
  return {
    contentType: CONTENT_TYPE,
    fileName: `spend-by-${group}.csv`,
    content: createCsvStream(columns, [rows], locale),
  };
}

import {queryRows, type Database} from '../../db/query.ts';
import type {LineKind} from '../../domain/lineKinds.ts';
import {CATEGORY_CONDITION, getFilterValues, getInvoiceValues, INVOICE_CONDITION} from './filterSql.ts';
import type {ReportFilter} from './schemas.ts';

const INVOICE_BATCH_SIZE = 100;

export interface InvoiceKey {
  date: string;
  id: string;
}

export interface ExportLine {
  date: string;
  supplierName: string;
  invoiceNumber: string | null;
  rawDescription: string;
  productName: string | null;
  categoryName: string | null;
  kind: LineKind;
  quantity: string;
  unit: string;
  unitPrice: string;
  discountPct: string | null;
  lineTotal: string;
  currency: string;
  pricesIncludeTax: boolean;
}

/** The next batch of the filter's invoices, oldest first. */
export function selectInvoiceKeys(
  db: Database,
  businessId: string,
  filter: ReportFilter,
  after?: InvoiceKey,
): Promise<InvoiceKey[]> {
  return queryRows(
    db,
    `SELECT date, id FROM invoices i
     WHERE ${INVOICE_CONDITION} AND ($6::date IS NULL OR (date, id) > ($6, $7))
     ORDER BY date, id LIMIT ${INVOICE_BATCH_SIZE}`,
    [...getInvoiceValues(businessId, filter), after?.date, after?.id],
  );
}

export function selectExportLines(
  db: Database,
  businessId: string,
  filter: ReportFilter,
  invoiceIds: string[],
): Promise<ExportLine[]> {
  return queryRows(
    db,
    `SELECT i.date, s.name AS supplier_name, i.number AS invoice_number, l.raw_description, p.name AS product_name,
       c.name AS category_name, l.kind, trim_scale(l.quantity) AS quantity, l.unit,
       trim_scale(l.unit_price) AS unit_price, trim_scale(l.discount_pct) AS discount_pct, l.line_total, i.currency,
       i.prices_include_tax
     FROM invoices i
     JOIN suppliers s ON s.business_id = $1 AND s.id = i.supplier_id
     JOIN invoice_lines l ON l.business_id = $1 AND l.invoice_id = i.id
     LEFT JOIN products p ON p.business_id = $1 AND p.id = l.product_id
     LEFT JOIN categories c ON c.business_id = $1 AND c.id = p.category_id
     WHERE ${INVOICE_CONDITION} AND ${CATEGORY_CONDITION} AND i.id = ANY ($8)
     ORDER BY i.date, i.id, l.line_index`,
    [...getFilterValues(businessId, filter), invoiceIds],
  );
}

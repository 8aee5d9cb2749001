import {queryRows, type Database} from '../../db/query.ts';
import {UNCATEGORIZED_KEY} from '../categories/schemas.ts';
import {CATEGORY_CONDITION, getFilterValues, getInvoiceValues, INVOICE_CONDITION} from './filterSql.ts';
import {TAX_AND_OTHER_KEY, type ReportFilter, type ReportGroup, type ReportRow} from './schemas.ts';

export interface CurrencyPeriod {
  currency: string;
  firstDate: string;
  lastDate: string;
}

const FILTERED_LINES = `FROM invoices i
  JOIN invoice_lines l ON l.business_id = $1 AND l.invoice_id = i.id
  LEFT JOIN products p ON p.business_id = $1 AND p.id = l.product_id
  WHERE ${INVOICE_CONDITION} AND ${CATEGORY_CONDITION}`;

/** `column` is the invoice's column to sum by first; the other fragments read it as `value`. */
const INVOICE_GROUPS = {
  supplier: {
    column: 'i.supplier_id',
    key: 'value',
    label: '(SELECT name FROM suppliers WHERE business_id = $1 AND id = value)',
    order: 'invoice_total_sum DESC, label, key',
  },
  month: {
    column: 'i.date',
    key: "to_char(value, 'YYYY-MM')",
    label: "to_char(value, 'Mon YYYY')",
    order: 'key',
  },
  year: {column: 'i.date', key: "to_char(value, 'YYYY')", label: "to_char(value, 'YYYY')", order: 'key'},
};

/** The currencies of the invoices in the filter, with the dates of the first and last invoice in each. */
export function selectCurrencyPeriods(
  db: Database,
  businessId: string,
  filter: ReportFilter,
): Promise<CurrencyPeriod[]> {
  return queryRows(
    db,
    `SELECT currency, min(date) AS first_date, max(date) AS last_date
     FROM invoices i WHERE ${INVOICE_CONDITION} GROUP BY currency ORDER BY currency`,
    getInvoiceValues(businessId, filter),
  );
}

function selectCategoryRows(db: Database, businessId: string, filter: ReportFilter): Promise<ReportRow[]> {
  return queryRows(
    db,
    `SELECT * FROM (
       SELECT coalesce(c.id::text, '${UNCATEGORIZED_KEY}') AS key, coalesce(c.name, 'Uncategorised') AS label,
         sums.amount AS line_total_sum, sums.amount AS invoice_total_sum
       FROM (SELECT p.category_id, sum(l.line_total) AS amount ${FILTERED_LINES} GROUP BY p.category_id) sums
       LEFT JOIN categories c ON c.business_id = $1 AND c.id = sums.category_id
       UNION ALL
       SELECT '${TAX_AND_OTHER_KEY}', 'Tax and other', 0.00, sum(total - line_total_sum)
       FROM invoices i WHERE ${INVOICE_CONDITION} AND $6 IS NULL AND NOT $7
       HAVING sum(total - line_total_sum) <> 0
     ) report_rows
     ORDER BY key = '${TAX_AND_OTHER_KEY}', invoice_total_sum DESC, label`,
    getFilterValues(businessId, filter),
  );
}

export function selectReportRows(
  db: Database,
  businessId: string,
  group: ReportGroup,
  filter: ReportFilter,
): Promise<ReportRow[]> {
  if (group === 'category') return selectCategoryRows(db, businessId, filter);
  const {column, key, label, order} = INVOICE_GROUPS[group];
  const [sums, values] = filter.categoryId
    ? [`sum(l.line_total), sum(l.line_total) ${FILTERED_LINES}`, getFilterValues(businessId, filter)]
    : [
        `sum(i.line_total_sum), sum(i.total) FROM invoices i WHERE ${INVOICE_CONDITION}`,
        getInvoiceValues(businessId, filter),
      ];
  return queryRows(
    db,
    `SELECT ${key} AS key, ${label} AS label, sum(line_amount) AS line_total_sum, sum(amount) AS invoice_total_sum
     FROM (SELECT ${column}, ${sums} GROUP BY ${column}) sums (value, line_amount, amount)
     GROUP BY key, label ORDER BY ${order}`,
    values,
  );
}

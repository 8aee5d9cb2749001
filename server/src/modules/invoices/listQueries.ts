import {queryRows, type Database} from '../../db/query.ts';
import type {InvoiceListQuery, InvoiceSummary} from './listSchemas.ts';
import type {SearchWord} from './searchText.ts';

/** An invoice matches when its search_text, its supplier or one of its products does. */
export interface SearchTerm {
  textPatterns: string[];
  supplierIds: string[];
  productIds: string[];
}

export interface InvoiceFilter extends Pick<
  InvoiceListQuery,
  'supplierId' | 'orderId' | 'from' | 'to' | 'status'
> {
  isConfirmed?: boolean;
  ids?: string[];
  searchTerms?: SearchTerm[];
}

/** sort_date, created_at and id. */
export type InvoiceSortKey = [string, string, string];

export interface MonthTotal {
  /** YYYY-MM. */
  month: string;
  currency: string;
  total: string;
}

const UNCONFIRMED_SORT_DATE = "'9999-12-31'";

/** The condition on invoices `i`, whose parameters follow `leadingValues`. `leadingValues[0]` is the business id. */
function createCondition(
  filter: InvoiceFilter,
  leadingValues: unknown[],
): {condition: string; values: unknown[]} {
  const values = [...leadingValues];
  const bind = (value: unknown): string => `$${values.push(value)}`;
  const {ids, supplierId, orderId, status, isConfirmed, from, to, searchTerms = []} = filter;
  const conditions = [
    'i.business_id = $1',
    ids && `i.id = ANY (${bind(ids)})`,
    supplierId && `i.supplier_id = ${bind(supplierId)}`,
    orderId && `i.order_id = ${bind(orderId)}`,
    status && `i.status = ${bind(status)}`,
    isConfirmed !== undefined && `i.sort_date ${isConfirmed ? '<' : '='} ${UNCONFIRMED_SORT_DATE}`,
    // The conditions on sort_date are implied by those on date; they bound the index scan.
    from && `i.date >= ${bind(from)} AND i.sort_date >= ${bind(from)}`,
    to && `i.date <= ${bind(to)}`,
    to && isConfirmed && `i.sort_date <= ${bind(to)}`,
    ...searchTerms.map(
      term =>
        `(i.search_text LIKE ANY (${bind(term.textPatterns)}) OR i.supplier_id = ANY (${bind(term.supplierIds)})
          OR i.product_ids && ${bind(term.productIds)})`,
    ),
  ];
  return {condition: conditions.filter(Boolean).join(' AND '), values};
}

export function selectInvoiceSummaries(
  db: Database,
  businessId: string,
  filter: InvoiceFilter,
  {after, limit}: {after: InvoiceSortKey | null; limit: number},
): Promise<(InvoiceSummary & {sortDate: string})[]> {
  const {condition, values} = createCondition(filter, [
    businessId,
    limit,
    after?.[0],
    after?.[1],
    after?.[2],
  ]);
  return queryRows(
    db,
    `SELECT i.id, i.status, i.failure_reason, i.supplier_id, i.number, i.date, i.total, i.version, i.created_at,
       i.sort_date, coalesce(i.currency, (SELECT currency FROM businesses WHERE id = $1)) AS currency,
       coalesce((SELECT name FROM suppliers WHERE business_id = $1 AND id = i.supplier_id),
                i.new_supplier ->> 'name') AS supplier_name,
       (SELECT coalesce(sum(page_count), 0)::integer FROM invoice_files
        WHERE business_id = $1 AND invoice_id = i.id) AS page_count,
       (SELECT count(*)::integer FROM price_alerts WHERE business_id = $1 AND invoice_id = i.id) AS alert_count
     FROM invoices i
     WHERE ${condition} AND ($3::date IS NULL OR (i.sort_date, i.created_at, i.id) < ($3, $4, $5))
     ORDER BY i.sort_date DESC, i.created_at DESC, i.id DESC LIMIT $2`,
    values,
  );
}

/** Sums the confirmed invoices that match `filter`, from the month of firstDate to the month of lastDate. */
export function selectMonthTotals(
  db: Database,
  businessId: string,
  filter: InvoiceFilter,
  {firstDate, lastDate}: {firstDate: string; lastDate: string},
): Promise<MonthTotal[]> {
  const {condition, values} = createCondition(filter, [businessId, firstDate, lastDate]);
  const isInMonths = `BETWEEN date_trunc('month', $2::timestamp)::date
    AND (date_trunc('month', $3::timestamp) + interval '1 month')::date - 1`;
  // The condition on date is implied by that on sort_date; it bounds the scan of a supplier's invoices.
  return queryRows(
    db,
    `SELECT to_char(i.date, 'YYYY-MM') AS month, i.currency, sum(i.total) AS total FROM invoices i
     WHERE ${condition} AND i.sort_date ${isInMonths} AND i.date ${isInMonths}
     GROUP BY month, i.currency ORDER BY i.currency`,
    values,
  );
}

export function selectInvoicesByNumber(
  db: Database,
  businessId: string,
  normalizedNumber: string | null,
): Promise<{id: string; number: string}[]> {
  return queryRows(db, 'SELECT id, number FROM invoices WHERE business_id = $1 AND normalized_number = $2', [
    businessId,
    normalizedNumber,
  ]);
}

/** Looks up the suppliers and products whose current name contains each word. */
export function selectSearchTerms(
  db: Database,
  businessId: string,
  words: SearchWord[],
): Promise<SearchTerm[]> {
  return queryRows(
    db,
    `SELECT "textPatterns",
       ARRAY(SELECT id FROM suppliers WHERE business_id = $1 AND normalized_name LIKE "namePattern") AS supplier_ids,
       ARRAY(SELECT id FROM products WHERE business_id = $1 AND normalized_name LIKE "namePattern") AS product_ids
     FROM jsonb_to_recordset($2) AS word("namePattern" text, "textPatterns" text[])`,
    [businessId, JSON.stringify(words)],
  );
}

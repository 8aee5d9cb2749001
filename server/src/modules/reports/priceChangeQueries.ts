import {queryRows, type Database} from '../../db/query.ts';
import {CATEGORY_CONDITION, getFilterValues, INVOICE_CONDITION} from './filterSql.ts';
import type {PriceIncrease, ReportFilter} from './schemas.ts';

const TOP_SERIES_COUNT = 5;

/** The period's start runs until startUntil, and its end runs from endFrom. */
export interface PeriodEnds {
  startUntil: string;
  endFrom: string;
}

/** overallChangePct and productCount cover all compared series, and are the same in each row. */
type SeriesChange = PriceIncrease & {overallChangePct: string; productCount: number};

/**
 * Compares the first and last price of each series that was bought at both ends of the period, and returns the
 * series with the greatest changePct. The overall change prices the quantities bought at both ends twice: at the
 * first prices and at the last. OFFSET 0 keeps the planner from scanning the points of all dates.
 */
export function selectTopSeriesChanges(
  db: Database,
  businessId: string,
  filter: ReportFilter,
  {startUntil, endFrom}: PeriodEnds,
): Promise<SeriesChange[]> {
  return queryRows(
    db,
    `WITH series AS (
       SELECT point.product_id, point.supplier_id, point.includes_tax, sum(point.base_quantity) AS quantity,
         array_agg(point.normalized_price ORDER BY point.date, point.confirmed_at, point.invoice_id) AS prices
       FROM invoices i, LATERAL (SELECT * FROM price_points WHERE business_id = $1 AND invoice_id = i.id OFFSET 0) point
       WHERE ${INVOICE_CONDITION} AND (i.date <= $8 OR i.date >= $9)
       GROUP BY point.product_id, point.supplier_id, point.includes_tax
       HAVING min(point.date) <= $8 AND max(point.date) >= $9
     ), changes AS (
       SELECT product_id, p.name AS product_name, p.base_unit, supplier_id, includes_tax, quantity,
         trim_scale(prices[1]) AS first_price, trim_scale(prices[cardinality(prices)]) AS last_price
       FROM series JOIN products p ON p.business_id = $1 AND p.id = product_id
       WHERE ${CATEGORY_CONDITION} AND prices[1] > 0 AND quantity > 0
     )
     SELECT changes.*, round((last_price / first_price - 1) * 100, 4) AS change_pct,
       (SELECT name FROM suppliers WHERE business_id = $1 AND id = supplier_id) AS supplier_name,
       (SELECT round((sum(quantity * last_price) / sum(quantity * first_price) - 1) * 100, 4) FROM changes)
         AS overall_change_pct,
       (SELECT count(DISTINCT product_id)::integer FROM changes) AS product_count
     FROM changes ORDER BY change_pct DESC, product_name, supplier_id LIMIT ${TOP_SERIES_COUNT}`,
    [...getFilterValues(businessId, filter), startUntil, endFrom],
  );
}

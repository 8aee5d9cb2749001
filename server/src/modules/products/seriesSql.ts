import {DAYS_PER_MONTH, QUANTITY_WINDOW_DAYS} from '../../domain/priceWindows.ts';

// SQL fragments about a price series: one product from one supplier, in one currency and on one tax basis.
// Arguments are table aliases and parameter placeholders, never input. $1 is the business's id.

const RECENT_PRICE_COUNT = 8;

export const NEWEST_FIRST = 'date DESC, confirmed_at DESC, invoice_id DESC';

/** A FROM and WHERE clause for the price points in the series of the row `point`. */
export function buildSeriesSource(point: string): string {
  return `FROM price_points
    WHERE business_id = $1 AND supplier_id = ${point}.supplier_id AND product_id = ${point}.product_id
      AND currency = ${point}.currency AND includes_tax = ${point}.includes_tax`;
}

/** A uuid[] of the products that have a price from the supplier, with one index lookup for each. */
export function buildSupplierProductIds(supplierId: string): string {
  const source = `FROM price_points WHERE business_id = $1 AND supplier_id = ${supplierId}`;
  return `ARRAY(
    WITH RECURSIVE priced (id) AS (
      (SELECT product_id ${source} ORDER BY product_id LIMIT 1)
      UNION ALL
      SELECT product_id FROM priced,
        LATERAL (SELECT product_id ${source} AND product_id > priced.id ORDER BY product_id LIMIT 1) successor)
    SELECT id FROM priced)`;
}

function buildHistoryClause(point: string, operator: '<' | '<='): string {
  return `${buildSeriesSource(point)}
    AND (date, confirmed_at, invoice_id) ${operator} (${point}.date, ${point}.confirmed_at, ${point}.invoice_id)
    ORDER BY ${NEWEST_FIRST}`;
}

/** A subquery for the point before `point` in its series. */
export function buildPreviousPoint(point: string): string {
  return `(SELECT invoice_id, date, normalized_price ${buildHistoryClause(point, '<')} LIMIT 1)`;
}

/** A text[] of the latest prices of the series up to `point`, oldest first. */
export function buildRecentPrices(point: string): string {
  return `(SELECT array_agg(trim_scale(normalized_price)::text ORDER BY date, confirmed_at, invoice_id)
    FROM (SELECT normalized_price, date, confirmed_at, invoice_id
          ${buildHistoryClause(point, '<=')} LIMIT ${RECENT_PRICE_COUNT}) recent)`;
}

/** The average monthly base quantity of the points in `source`; NULL when none is in the window. */
export function buildMonthlyQuantity(source: string, today: string): string {
  const historyDays = `${today}::date - (SELECT min(date) ${source}) + 1`;
  return `((SELECT sum(base_quantity) ${source} AND date > ${today}::date - ${QUANTITY_WINDOW_DAYS})
    * ${DAYS_PER_MONTH} / least(${QUANTITY_WINDOW_DAYS}, greatest(${DAYS_PER_MONTH}, ${historyDays})))`;
}

import {queryOptionalRow, queryRow, queryRows, type Database} from '../../db/query.ts';
import {getLocalDate} from '../../domain/calendar.ts';
import {AMOUNT_SCALE} from '../../domain/decimal.ts';
import {CHEAPEST_WINDOW_DAYS, QUANTITY_WINDOW_DAYS} from '../../domain/priceWindows.ts';
import type {Business} from '../businesses/schemas.ts';
import {
  buildMonthlyQuantity,
  buildPreviousPoint,
  buildRecentPrices,
  buildSeriesSource,
  NEWEST_FIRST,
} from '../products/seriesSql.ts';
import type {PriceAlert, UnreadSummary} from './schemas.ts';

// In the queries that return a PriceAlert, $1 is the business's id and $2 is its local date.

interface PageOptions<SortKey> {
  isUnreadOnly: boolean;
  createdAfter?: string;
  limit: number;
  after: SortKey | null;
}
/** date and id. */
export type DateSortKey = [string, string];
/** currency, monthly cost and id. */
export type CostSortKey = [string, string, string];

const BUSINESS_ALERTS = 'SELECT * FROM price_alerts WHERE business_id = $1';

/** The monthly quantity of the series of the row `a`. */
const MONTHLY_QUANTITY = buildMonthlyQuantity(buildSeriesSource('a'), '$2');

function buildMonthlyCost(monthlyQuantity: string): string {
  return `round((a.new_price - a.previous_price) * ${monthlyQuantity}, ${AMOUNT_SCALE})`;
}

/** The last recent price of each series of the products in `alerts`, read once for each product. */
const CURRENT_PRICES = `
  SELECT latest.*, s.name AS supplier_name
  FROM (SELECT DISTINCT product_id FROM alerts) alerted, LATERAL (
    SELECT DISTINCT ON (supplier_id, currency, includes_tax)
      product_id, supplier_id, currency, includes_tax, normalized_price, date
    FROM price_points
    WHERE business_id = $1 AND product_id = alerted.product_id AND date > $2::date - ${CHEAPEST_WINDOW_DAYS}
    ORDER BY supplier_id, currency, includes_tax, ${NEWEST_FIRST}) latest
  JOIN suppliers s ON s.business_id = $1 AND s.id = latest.supplier_id AND NOT s.archived`;

const CHEAPER_SUPPLIER = `(
  SELECT json_build_object('supplierId', supplier_id, 'supplierName', supplier_name,
    'normalizedPrice', trim_scale(normalized_price)::text, 'date', date)
  FROM current_prices
  WHERE product_id = a.product_id AND supplier_id <> a.supplier_id AND currency = a.currency
    AND includes_tax = a.includes_tax AND normalized_price < a.new_price
  ORDER BY normalized_price, date DESC LIMIT 1)`;

/** Selects a PriceAlert for each row of the query `alerts`, which has the columns of price_alerts. */
function buildAlertQuery(alerts: string, order: string): string {
  return `
    WITH alerts AS (${alerts}), current_prices AS MATERIALIZED (${CURRENT_PRICES})
    SELECT a.id, a.business_id, a.product_id, p.name AS product_name, p.base_unit, a.supplier_id,
      s.name AS supplier_name, a.currency, a.includes_tax, a.invoice_id, a.date,
      (SELECT number FROM invoices WHERE business_id = $1 AND id = a.invoice_id) AS invoice_number,
      previous.invoice_id AS previous_invoice_id, previous.date AS previous_date,
      (SELECT number FROM invoices WHERE business_id = $1 AND id = previous.invoice_id) AS previous_invoice_number,
      trim_scale(a.previous_price) AS previous_price, trim_scale(a.new_price) AS new_price, a.change_pct,
      a.read, a.created_at, ${buildRecentPrices('a')} AS recent_prices,
      ${buildMonthlyCost(MONTHLY_QUANTITY)} AS monthly_cost, ${CHEAPER_SUPPLIER} AS cheaper_supplier
    FROM alerts a
    JOIN products p ON p.business_id = $1 AND p.id = a.product_id
    JOIN suppliers s ON s.business_id = $1 AND s.id = a.supplier_id
    JOIN LATERAL ${buildPreviousPoint('a')} previous ON true
    ORDER BY ${order}`;
}

function getBusinessValues(business: Business): [string, string] {
  return [business.id, getLocalDate(new Date(), business.timeZone)];
}

export function selectAlertById(db: Database, business: Business, id: string): Promise<PriceAlert | null> {
  return queryOptionalRow(db, buildAlertQuery(`${BUSINESS_ALERTS} AND id = $3`, 'a.id'), [
    ...getBusinessValues(business),
    id,
  ]);
}

/** Largest change first. */
export function selectAlertsByInvoice(
  db: Database,
  business: Business,
  invoiceId: string,
): Promise<PriceAlert[]> {
  return queryRows(db, buildAlertQuery(`${BUSINESS_ALERTS} AND invoice_id = $3`, 'a.change_pct DESC, a.id'), [
    ...getBusinessValues(business),
    invoiceId,
  ]);
}

export function selectLatestAlert(
  db: Database,
  business: Business,
  productId: string,
): Promise<PriceAlert | null> {
  return queryOptionalRow(
    db,
    buildAlertQuery(
      `${BUSINESS_ALERTS} AND product_id = $3 ORDER BY date DESC, created_at DESC LIMIT 1`,
      'a.id',
    ),
    [...getBusinessValues(business), productId],
  );
}

/** Returns up to limit + 1 rows, newest first. */
export function selectAlertsByDate(
  db: Database,
  business: Business,
  {isUnreadOnly, createdAfter, limit, after}: PageOptions<DateSortKey>,
): Promise<PriceAlert[]> {
  return queryRows(
    db,
    buildAlertQuery(
      `${BUSINESS_ALERTS} AND (NOT $3 OR NOT read) AND ($4::date IS NULL OR (date, id) < ($4, $5))
         AND ($7::timestamptz IS NULL OR created_at > $7)
       ORDER BY date DESC, id DESC LIMIT $6`,
      'a.date DESC, a.id DESC',
    ),
    [...getBusinessValues(business), isUnreadOnly, after?.[0], after?.[1], limit + 1, createdAfter],
  );
}

/** Returns up to limit + 1 rows: the business's currency, then each other currency, costliest first in each. */
export function selectAlertsByCost(
  db: Database,
  business: Business,
  {isUnreadOnly, createdAfter, limit, after}: PageOptions<CostSortKey>,
): Promise<PriceAlert[]> {
  return queryRows(
    db,
    buildAlertQuery(
      `WITH series AS MATERIALIZED (
         SELECT array_agg(a) AS series_alerts, ${MONTHLY_QUANTITY} AS monthly_quantity FROM price_alerts a
         WHERE business_id = $1 AND date > $2::date - ${QUANTITY_WINDOW_DAYS} AND (NOT $3 OR NOT read)
           AND ($9::timestamptz IS NULL OR created_at > $9)
         GROUP BY supplier_id, product_id, currency, includes_tax)
       SELECT * FROM (
         SELECT a.*, ${buildMonthlyCost('monthly_quantity')} AS cost FROM series, unnest(series_alerts) a) recent
       WHERE $4::text IS NULL OR (currency = $8, currency, cost, id) < ($4 = $8, $4, $5, $6)
       ORDER BY currency = $8 DESC, currency DESC, cost DESC, id DESC LIMIT $7`,
      'a.currency = $8 DESC, a.currency DESC, a.cost DESC, a.id DESC',
    ),
    [
      ...getBusinessValues(business),
      isUnreadOnly,
      after?.[0],
      after?.[1],
      after?.[2],
      limit + 1,
      business.currency,
      createdAfter,
    ],
  );
}

export function selectUnreadSummary(db: Database, businessId: string): Promise<UnreadSummary> {
  return queryRow(
    db,
    `SELECT count(*)::integer AS unread_alert_count, max(created_at) AS latest_unread_created_at
     FROM price_alerts WHERE business_id = $1 AND NOT read`,
    [businessId],
  );
}

export async function updateAlertRead(
  db: Database,
  businessId: string,
  id: string,
  read: boolean,
): Promise<void> {
  await db.query('UPDATE price_alerts SET read = $3 WHERE business_id = $1 AND id = $2', [
    businessId,
    id,
    read,
  ]);
}

export async function updateAlertsReadUntil(
  db: Database,
  businessId: string,
  createdUntil: string,
): Promise<void> {
  await db.query(
    'UPDATE price_alerts SET read = true WHERE business_id = $1 AND NOT read AND created_at <= $2',
    [businessId, createdUntil],
  );
}

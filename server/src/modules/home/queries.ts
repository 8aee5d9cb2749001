import {queryRow, queryRows, type Database} from '../../db/query.ts';
import {AMOUNT_SCALE} from '../../domain/decimal.ts';
import {RECENT_INCREASE_WINDOW_DAYS} from '../../domain/priceWindows.ts';
import type {Business} from '../businesses/schemas.ts';
import {buildMonthlyQuantity, buildSeriesSource, NEWEST_FIRST} from '../products/seriesSql.ts';
import type {Home, MonthSpend, PriceIncreaseCost, UnconfirmedInvoice} from './schemas.ts';

export async function selectOpenOrderCount(db: Database, businessId: string): Promise<number> {
  const {orderCount} = await queryRow<{orderCount: number}>(
    db,
    `SELECT count(*)::integer AS order_count FROM purchase_orders WHERE business_id = $1 AND status = 'sent'`,
    [businessId],
  );
  return orderCount;
}

export function selectUnconfirmedInvoices(db: Database, businessId: string): Promise<UnconfirmedInvoice[]> {
  return queryRows(
    db,
    `SELECT id, status FROM invoices
     WHERE business_id = $1 AND status IN ('processing', 'review', 'failed') ORDER BY created_at, id`,
    [businessId],
  );
}

/** One row for each currency with a confirmed invoice in either period. */
export function selectMonthSpend(
  db: Database,
  businessId: string,
  {today, comparisonDate}: Pick<Home, 'today' | 'comparisonDate'>,
): Promise<MonthSpend[]> {
  return queryRows(
    db,
    `SELECT *, CASE WHEN previous_total > 0 THEN round((total / previous_total - 1) * 100, 4) END AS change_pct
     FROM (SELECT currency, coalesce(sum(total) FILTER (WHERE date > $3), 0.00) AS total,
             coalesce(sum(total) FILTER (WHERE date <= $3), 0.00) AS previous_total
           FROM invoices
           WHERE business_id = $1 AND status = 'confirmed'
             AND date BETWEEN date_trunc('month', $3::date::timestamp)::date AND $2
             AND (date <= $3 OR date >= date_trunc('month', $2::date::timestamp)::date)
           GROUP BY currency) spend
     ORDER BY currency`,
    [businessId, today, comparisonDate],
  );
}

/**
 * Each series with a recent alert counts once: from the lowest price before those alerts to its current price,
 * and no higher than the highest price that they reported.
 */
export function selectPriceIncreaseCosts(
  db: Database,
  business: Business,
  today: string,
): Promise<PriceIncreaseCost[]> {
  const source = buildSeriesSource('series');
  return queryRows(
    db,
    `WITH series AS (
       SELECT supplier_id, product_id, currency, includes_tax,
         min(previous_price) AS lowest_price, max(new_price) AS highest_price
       FROM price_alerts WHERE business_id = $1 AND date > $2::date - ${RECENT_INCREASE_WINDOW_DAYS}
       GROUP BY supplier_id, product_id, currency, includes_tax)
     SELECT series.currency, series.includes_tax, count(DISTINCT series.product_id)::integer AS product_count,
       sum(round((least(latest.normalized_price, highest_price) - lowest_price)
         * ${buildMonthlyQuantity(source, '$2')}, ${AMOUNT_SCALE})) AS monthly_cost
     FROM series, LATERAL (SELECT normalized_price ${source} ORDER BY ${NEWEST_FIRST} LIMIT 1) latest
     WHERE latest.normalized_price > lowest_price
     GROUP BY series.currency, series.includes_tax
     ORDER BY series.currency <> $3, series.currency, series.includes_tax`,
    [business.id, today, business.currency],
  );
}

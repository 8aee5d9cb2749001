import {queryRow, queryRows, type Database} from '../../db/query.ts';
import type {SeriesPrice} from '../../domain/cheapestPrice.ts';
import {QUANTITY_SCALE} from '../../domain/decimal.ts';
import type {LastPrice, PriceEntry} from './schemas.ts';
import {
  buildMonthlyQuantity,
  buildPreviousPoint,
  buildRecentPrices,
  buildSeriesSource,
  NEWEST_FIRST,
} from './seriesSql.ts';

/** date, confirmed_at and invoice_id of a price point. */
export type PriceSortKey = [string, string, string];

const PRODUCT_POINTS = 'FROM price_points WHERE business_id = $1 AND product_id = $2';

/** Selects a PriceEntry for each price point that the query `points` returns, newest first. */
function buildEntryQuery(points: string, extraColumns: string): string {
  return `
    SELECT concat_ws(':', point.supplier_id, point.currency, point.includes_tax) AS series_key,
      point.supplier_id, s.name AS supplier_name, point.currency, point.includes_tax, point.invoice_id, point.date,
      (SELECT number FROM invoices WHERE business_id = $1 AND id = point.invoice_id) AS invoice_number,
      trim_scale(point.normalized_price) AS normalized_price, trim_scale(point.unit_price) AS unit_price, point.unit,
      round((point.normalized_price / nullif(previous.normalized_price, 0) - 1) * 100, 4) AS change_pct,
      ${extraColumns}
    FROM (${points}) point
    JOIN suppliers s ON s.business_id = $1 AND s.id = point.supplier_id
    LEFT JOIN LATERAL ${buildPreviousPoint('point')} previous ON true
    ORDER BY point.date DESC, point.confirmed_at DESC, point.invoice_id DESC`;
}

/** Maps each product that has a price to its latest, from any supplier unless supplierId is given. */
export async function selectLastPrices(
  db: Database,
  businessId: string,
  productIds: string[],
  supplierId?: string,
): Promise<Map<string, LastPrice>> {
  const rows = await queryRows<LastPrice & {productId: string}>(
    db,
    buildEntryQuery(
      `SELECT latest.* FROM unnest($2::uuid[]) requested (id), LATERAL (
         SELECT * FROM price_points
         WHERE business_id = $1 AND product_id = requested.id AND ($3::uuid IS NULL OR supplier_id = $3)
         ORDER BY ${NEWEST_FIRST} LIMIT 1) latest`,
      `point.product_id, ${buildRecentPrices('point')} AS recent_prices`,
    ),
    [businessId, productIds, supplierId],
  );
  return new Map(rows.map(({productId, ...lastPrice}) => [productId, lastPrice]));
}

/** Returns up to limit + 1 rows. */
export function selectPriceHistory(
  db: Database,
  businessId: string,
  productId: string,
  {limit, before}: {limit: number; before: PriceSortKey | null},
): Promise<(PriceEntry & {confirmedAt: string})[]> {
  return queryRows(
    db,
    buildEntryQuery(
      `SELECT * ${PRODUCT_POINTS} AND ($3::date IS NULL OR (date, confirmed_at, invoice_id) < ($3, $4, $5))
       ORDER BY ${NEWEST_FIRST} LIMIT $6`,
      'point.confirmed_at',
    ),
    [businessId, productId, before?.[0], before?.[1], before?.[2], limit + 1],
  );
}

/** The last price of each series of the product, newest first. */
export function selectSeriesPrices(
  db: Database,
  businessId: string,
  productId: string,
  today: string,
): Promise<(PriceEntry & SeriesPrice)[]> {
  return queryRows(
    db,
    buildEntryQuery(
      `SELECT latest.*
       FROM (SELECT product_id, supplier_id, currency, includes_tax ${PRODUCT_POINTS}
             GROUP BY product_id, supplier_id, currency, includes_tax) series,
         LATERAL (SELECT * ${buildSeriesSource('series')} ORDER BY ${NEWEST_FIRST} LIMIT 1) latest`,
      `s.archived AS is_supplier_archived,
       ${buildMonthlyQuantity(buildSeriesSource('point'), '$3')} AS monthly_quantity`,
    ),
    [businessId, productId, today],
  );
}

/** Over all suppliers. */
export async function selectMonthlyQuantity(
  db: Database,
  businessId: string,
  productId: string,
  today: string,
): Promise<string | null> {
  const {quantity} = await queryRow<{quantity: string | null}>(
    db,
    `SELECT trim_scale(round(${buildMonthlyQuantity(PRODUCT_POINTS, '$3')}, ${QUANTITY_SCALE})) AS quantity`,
    [businessId, productId, today],
  );
  return quantity;
}

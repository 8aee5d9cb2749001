import {queryRows, type Database} from '../../db/query.ts';
import {SAME_SERIES, type PointKey, type ProductMerge} from './queries.ts';

export interface PriceComparison extends PointKey {
  supplierId: string;
  currency: string;
  includesTax: boolean;
  date: string;
  confirmedAt: string;
  previousPrice: string;
  newPrice: string;
  alertThresholdPct: string;
}

export type PriceIncrease = PriceComparison & {changePct: string};

function getKeyColumns(keys: PointKey[]): [string[], string[]] {
  return [keys.map(key => key.invoiceId), keys.map(key => key.productId)];
}

/**
 * Pairs each of these price points with the one before it. The first point of a series is left out. The condition
 * on date is implied by the key; it bounds the scan when the planner uses an index that starts with the product.
 */
export function selectPriceComparisons(
  db: Database,
  businessId: string,
  keys: PointKey[],
): Promise<PriceComparison[]> {
  return queryRows(
    db,
    `SELECT point.invoice_id, point.product_id, point.supplier_id, point.currency, point.includes_tax, point.date,
       point.confirmed_at, previous.normalized_price AS previous_price, point.normalized_price AS new_price,
       i.alert_threshold_pct
     FROM (SELECT DISTINCT * FROM unnest($2::uuid[], $3::uuid[])) AS requested(invoice_id, product_id)
     JOIN invoices i ON i.business_id = $1 AND i.id = requested.invoice_id
     CROSS JOIN LATERAL (
       SELECT * FROM price_points
       WHERE business_id = $1 AND invoice_id = i.id AND product_id = requested.product_id AND date = i.date
       LIMIT 1) point
     CROSS JOIN LATERAL (
       SELECT other.normalized_price FROM price_points other
       WHERE ${SAME_SERIES}
         AND (other.date, other.confirmed_at, other.invoice_id) < (point.date, point.confirmed_at, point.invoice_id)
       ORDER BY other.date DESC, other.confirmed_at DESC, other.invoice_id DESC LIMIT 1) previous`,
    [businessId, ...getKeyColumns(keys)],
  );
}

export async function deleteAlerts(db: Database, businessId: string, keys: PointKey[]): Promise<void> {
  await db.query(
    `DELETE FROM price_alerts a USING unnest($2::uuid[], $3::uuid[]) AS requested(invoice_id, product_id)
     WHERE a.business_id = $1 AND a.invoice_id = requested.invoice_id AND a.product_id = requested.product_id`,
    [businessId, ...getKeyColumns(keys)],
  );
}

/**
 * An existing alert keeps `read` and `created_at` while its prices are unchanged. With `isUnitChangeAllowed`, an
 * equal changePct counts as unchanged: the same prices in another base unit.
 */
export async function upsertAlerts(
  db: Database,
  businessId: string,
  increases: PriceIncrease[],
  {isUnitChangeAllowed}: {isUnitChangeAllowed: boolean},
): Promise<void> {
  const isUnchanged = `((a.previous_price, a.new_price) = (excluded.previous_price, excluded.new_price)
    OR ($3 AND round(a.change_pct, 2) = round(excluded.change_pct, 2)))`;
  await db.query(
    `INSERT INTO price_alerts AS a (business_id, invoice_id, product_id, supplier_id, currency, includes_tax, date,
       confirmed_at, previous_price, new_price, change_pct)
     SELECT $1, * FROM jsonb_to_recordset($2) AS increase("invoiceId" uuid, "productId" uuid, "supplierId" uuid,
       currency text, "includesTax" boolean, date date, "confirmedAt" timestamptz, "previousPrice" numeric,
       "newPrice" numeric, "changePct" numeric)
     ON CONFLICT (business_id, invoice_id, product_id) DO UPDATE SET supplier_id = excluded.supplier_id,
       currency = excluded.currency, includes_tax = excluded.includes_tax, date = excluded.date,
       previous_price = excluded.previous_price,
       new_price = excluded.new_price, change_pct = excluded.change_pct, read = a.read AND ${isUnchanged},
       created_at = CASE WHEN ${isUnchanged} THEN a.created_at ELSE excluded.created_at END`,
    [businessId, JSON.stringify(increases), isUnitChangeAllowed],
  );
}

/** Moves the alerts of a merged product to its target, unless the target has one on the same invoice. */
export function moveMergedAlerts(
  db: Database,
  businessId: string,
  {sourceId, targetId}: ProductMerge,
): Promise<PointKey[]> {
  return queryRows(
    db,
    `UPDATE price_alerts a SET product_id = $3
     WHERE business_id = $1 AND product_id = $2
       AND NOT EXISTS (SELECT FROM price_alerts WHERE business_id = $1 AND invoice_id = a.invoice_id AND product_id = $3)
     RETURNING invoice_id, product_id`,
    [businessId, sourceId, targetId],
  );
}

import {queryRows, type Database} from '../../db/query.ts';
import type {LastPurchase} from '../../domain/orderEstimate.ts';
import type {Business} from '../businesses/schemas.ts';
import {buildSupplierProductIds} from '../products/seriesSql.ts';
import type {OrderGuideItem} from './schemas.ts';

/** The number of the supplier's latest invoices from which usual products and quantities are taken. */
const RECENT_INVOICE_COUNT = 12;

/** Joins each product `p` with its latest price point from supplier $2 in currency $3. */
const JOIN_LAST_PURCHASE = `
  CROSS JOIN LATERAL (
    SELECT unit, unit_price, normalized_price, date FROM price_points
    WHERE business_id = $1 AND product_id = p.id AND supplier_id = $2 AND currency = $3
    ORDER BY date DESC, confirmed_at DESC, invoice_id DESC LIMIT 1
  ) last_purchase`;

export async function selectLastPurchases(
  db: Database,
  business: Business,
  supplierId: string,
  productIds: string[],
): Promise<Map<string, LastPurchase>> {
  const rows = await queryRows<LastPurchase & {productId: string}>(
    db,
    `SELECT p.id AS product_id, p.base_unit, last_purchase.* FROM products p ${JOIN_LAST_PURCHASE}
     WHERE p.business_id = $1 AND p.id = ANY ($4)`,
    [business.id, supplierId, business.currency, productIds],
  );
  return new Map(rows.map(row => [row.productId, row]));
}

/** Every active product that has a price from the supplier, the most often bought first. */
export function selectOrderGuide(
  db: Database,
  business: Business,
  supplierId: string,
): Promise<OrderGuideItem[]> {
  return queryRows(
    db,
    `WITH recent_invoices AS (
       SELECT id FROM invoices WHERE business_id = $1 AND supplier_id = $2 AND status = 'confirmed'
       ORDER BY date DESC LIMIT $4
     ), purchases AS (
       SELECT l.invoice_id, l.product_id, l.unit, sum(l.quantity) AS quantity
       FROM recent_invoices i JOIN invoice_lines l ON l.business_id = $1 AND l.invoice_id = i.id
       WHERE l.kind = 'product' GROUP BY l.invoice_id, l.product_id, l.unit
     ), purchase_statistics AS (
       SELECT product_id, unit, percentile_disc(0.5) WITHIN GROUP (ORDER BY quantity) AS median_quantity
       FROM purchases GROUP BY product_id, unit
     ), purchase_counts AS (
       SELECT product_id, count(DISTINCT invoice_id) AS invoice_count FROM purchases GROUP BY product_id
     )
     SELECT p.id AS product_id, p.name AS product_name, p.base_unit, last_purchase.*,
       trim_scale(s.median_quantity) AS median_quantity,
       coalesce(2 * c.invoice_count >= (SELECT count(*) FROM recent_invoices), false) AS is_regular
     FROM products p ${JOIN_LAST_PURCHASE}
     LEFT JOIN purchase_statistics s ON s.product_id = p.id AND s.unit = last_purchase.unit
     LEFT JOIN purchase_counts c ON c.product_id = p.id
     WHERE p.business_id = $1 AND p.id = ANY (${buildSupplierProductIds('$2')}) AND NOT p.archived
     ORDER BY c.invoice_count DESC NULLS LAST, p.normalized_name, p.id`,
    [business.id, supplierId, business.currency, RECENT_INVOICE_COUNT],
  );
}

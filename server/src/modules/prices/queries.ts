import {queryRows, type Database} from '../../db/query.ts';
import type {PricedLine, ProductPrice} from '../../domain/prices.ts';
import type {Unit} from '../../domain/units.ts';
import type {InvoiceKey, StoredLine} from '../invoices/types.ts';
import type {PreviousPrice, PricePoint} from './schemas.ts';

/** Identifies a price point, and its alert. */
export interface PointKey {
  invoiceId: string;
  productId: string;
}

/** The price points of these products on these invoices. An absent list matches all. */
export interface PointFilter {
  invoiceIds?: string[];
  productIds?: string[];
}

export interface ProductMerge {
  sourceId: string;
  targetId: string;
}

/** A position in each price series of a supplier. `confirmedAt` is null for an invoice that is not confirmed yet. */
export interface SeriesPosition extends InvoiceKey {
  supplierId: string;
  currency: string;
  includesTax: boolean;
  date: string;
  confirmedAt: string | null;
}

export type PurchaseLine = PricedLine &
  PointKey &
  Pick<StoredLine, 'rawDescription' | 'extractedPack'> & {baseUnit: Unit};

/** Rows of `other` in the price series of `point`. */
export const SAME_SERIES = `other.business_id = point.business_id AND other.supplier_id = point.supplier_id
  AND other.product_id = point.product_id AND other.currency = point.currency
  AND other.includes_tax = point.includes_tax`;

const POINT_FILTER = `business_id = $1 AND ($2::uuid[] IS NULL OR invoice_id = ANY ($2))
  AND ($3::uuid[] IS NULL OR product_id = ANY ($3))`;

export function selectPurchaseLines(
  db: Database,
  businessId: string,
  filter: PointFilter,
): Promise<PurchaseLine[]> {
  return queryRows(
    db,
    `SELECT l.invoice_id, l.product_id, p.base_unit, l.kind, l.quantity, l.unit, l.unit_price, l.discount_pct,
       l.line_total, l.pack_quantity, l.pack_unit, l.raw_description, l.extracted_pack
     FROM (SELECT * FROM invoice_lines WHERE ${POINT_FILTER}) l
     JOIN invoices i ON i.business_id = $1 AND i.id = l.invoice_id AND i.status = 'confirmed'
     JOIN products p ON p.business_id = $1 AND p.id = l.product_id
     ORDER BY l.line_index`,
    [businessId, filter.invoiceIds, filter.productIds],
  );
}

/** Returns the keys of the deleted points. */
export function deletePricePoints(
  db: Database,
  businessId: string,
  filter: PointFilter,
): Promise<PointKey[]> {
  return queryRows(db, `DELETE FROM price_points WHERE ${POINT_FILTER} RETURNING invoice_id, product_id`, [
    businessId,
    filter.invoiceIds,
    filter.productIds,
  ]);
}

export async function insertPricePoints(
  db: Database,
  businessId: string,
  points: (PointKey & ProductPrice)[],
): Promise<void> {
  await db.query(
    `INSERT INTO price_points (business_id, supplier_id, date, confirmed_at, currency, includes_tax, invoice_id,
       product_id, unit_price, unit, normalized_price, base_quantity)
     SELECT $1, i.supplier_id, i.date, i.confirmed_at, i.currency, i.prices_include_tax, point.*
     FROM jsonb_to_recordset($2) AS point("invoiceId" uuid, "productId" uuid, "unitPrice" numeric, unit text,
       "normalizedPrice" numeric, "baseQuantity" numeric)
     JOIN invoices i ON i.business_id = $1 AND i.id = point."invoiceId"`,
    [businessId, JSON.stringify(points)],
  );
}

/** For each price point of the filter, the next point of its series. */
export function selectSuccessorKeys(
  db: Database,
  businessId: string,
  filter: PointFilter,
): Promise<PointKey[]> {
  return queryRows(
    db,
    `SELECT successor.invoice_id, point.product_id FROM (SELECT * FROM price_points WHERE ${POINT_FILTER}) point
     CROSS JOIN LATERAL (
       SELECT other.invoice_id FROM price_points other
       WHERE ${SAME_SERIES}
         AND (other.date, other.confirmed_at, other.invoice_id) > (point.date, point.confirmed_at, point.invoice_id)
       ORDER BY other.date, other.confirmed_at, other.invoice_id LIMIT 1) successor`,
    [businessId, filter.invoiceIds, filter.productIds],
  );
}

/** In the order of the invoice's lines. */
export function selectPricePoints(db: Database, {businessId, invoiceId}: InvoiceKey): Promise<PricePoint[]> {
  return queryRows(
    db,
    `SELECT id, business_id, product_id, supplier_id, invoice_id, date, currency, includes_tax, unit_price, unit,
       normalized_price
     FROM price_points WHERE business_id = $1 AND invoice_id = $2
     ORDER BY array_position((SELECT product_ids FROM invoices WHERE business_id = $1 AND id = $2), product_id)`,
    [businessId, invoiceId],
  );
}

/** Maps each product id to the last price before `position` on another invoice. */
export async function selectPreviousPrices(
  db: Database,
  position: SeriesPosition,
  productIds: string[],
): Promise<Map<string, PreviousPrice>> {
  const {businessId, invoiceId, supplierId, currency, includesTax, date, confirmedAt} = position;
  const rows = await queryRows<PreviousPrice & {productId: string}>(
    db,
    `SELECT product.id AS product_id, previous.* FROM unnest($8::uuid[]) AS product(id)
     CROSS JOIN LATERAL (
       SELECT normalized_price, date, invoice_id FROM price_points
       WHERE business_id = $1 AND supplier_id = $3 AND product_id = product.id AND currency = $4
         AND includes_tax = $5 AND invoice_id <> $2
         AND (date, confirmed_at, invoice_id) < ($6, coalesce($7::timestamptz, 'infinity'), $2)
       ORDER BY date DESC, confirmed_at DESC, invoice_id DESC LIMIT 1) previous`,
    [businessId, invoiceId, supplierId, currency, includesTax, date, confirmedAt, [...new Set(productIds)]],
  );
  return new Map(rows.map(({productId, ...price}) => [productId, price]));
}

/** Replaces sourceId in invoices.product_ids, which search reads, and returns the ids of those invoices. */
export async function updateMergedProductIds(
  db: Database,
  businessId: string,
  {sourceId, targetId}: ProductMerge,
): Promise<string[]> {
  const rows = await queryRows<{id: string}>(
    db,
    `UPDATE invoices SET product_ids = array_replace(product_ids, $2, $3)
     WHERE business_id = $1 AND product_ids @> ARRAY[$2::uuid] RETURNING id`,
    [businessId, sourceId, targetId],
  );
  return rows.map(row => row.id);
}

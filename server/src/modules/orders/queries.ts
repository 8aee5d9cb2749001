import {queryOptionalRow, queryRow, queryRows, type Database} from '../../db/query.ts';
import {normalizeText} from '../../domain/text.ts';
import {createWordPatterns} from '../products/nameSearch.ts';
import type {
  LinkedInvoice,
  OrderLine,
  OrderLineInput,
  OrderListQuery,
  OrderSortKey,
  OrderSummary,
} from './schemas.ts';

export type PricedOrderLine = OrderLineInput & {lastKnownPrice: string | null};
type OrderContent = Pick<
  OrderSummary,
  'id' | 'supplierId' | 'note' | 'deliveryDate' | 'currency' | 'estimatedTotal'
>;

/** Reads the names once. As a join, the planner would compare each order with each supplier. */
const NORMALIZED_SUPPLIER_NAME = `(
  (SELECT jsonb_object_agg(id, normalized_name) FROM suppliers WHERE business_id = $1) ->> o.supplier_id::text)`;

const SELECT_ORDER = `
  SELECT o.id, o.business_id, o.supplier_id, o.number, o.status, o.channel, o.note, o.delivery_date, o.currency,
    o.estimated_total, o.version, o.sent_at, o.created_by, o.created_at,
    (SELECT name FROM suppliers WHERE business_id = $1 AND id = o.supplier_id) AS supplier_name,
    (SELECT count(*)::int FROM order_lines WHERE business_id = $1 AND order_id = o.id) AS line_count,
    (SELECT count(*)::int FROM order_lines
     WHERE business_id = $1 AND order_id = o.id AND last_known_price IS NULL) AS unpriced_line_count
  FROM purchase_orders o WHERE o.business_id = $1`;

/** Returns up to limit + 1 rows, newest first. */
export function selectOrders(
  db: Database,
  businessId: string,
  {search, status, supplierId, limit}: OrderListQuery,
  after: OrderSortKey | null,
): Promise<OrderSummary[]> {
  const amountText = normalizeText(search ?? '')
    .replace(/\p{Sc}/gu, '')
    .replace(',', '.');
  return queryRows(
    db,
    `${SELECT_ORDER}
       AND ($2::text IS NULL OR o.status = $2)
       AND ($3::uuid IS NULL OR o.supplier_id = $3)
       AND ($4::timestamptz IS NULL OR (o.created_at, o.id) < ($4, $5))
       AND (lower(o.number) || ' ' || ${NORMALIZED_SUPPLIER_NAME} LIKE ALL ($6)
         OR ($7 <> '' AND starts_with(o.estimated_total::text, $7))
         OR o.id IN (SELECT l.order_id FROM products p JOIN order_lines l ON l.business_id = $1 AND l.product_id = p.id
                     WHERE p.business_id = $1 AND p.normalized_name LIKE ALL ($6)))
     ORDER BY o.created_at DESC, o.id DESC LIMIT $8`,
    [
      businessId,
      status,
      supplierId,
      after?.[0],
      after?.[1],
      createWordPatterns(search),
      amountText,
      limit + 1,
    ],
  );
}

export function selectOrderById(db: Database, businessId: string, id: string): Promise<OrderSummary | null> {
  return queryOptionalRow(db, `${SELECT_ORDER} AND o.id = $2`, [businessId, id]);
}

export function selectOrderLines(db: Database, businessId: string, orderId: string): Promise<OrderLine[]> {
  return queryRows(
    db,
    `SELECT l.id, l.order_id, l.product_id, p.name AS product_name, p.base_unit, trim_scale(l.quantity) AS quantity,
       l.unit, l.last_known_price
     FROM order_lines l JOIN products p ON p.business_id = $1 AND p.id = l.product_id
     WHERE l.business_id = $1 AND l.order_id = $2 ORDER BY l.line_index`,
    [businessId, orderId],
  );
}

export function selectLinkedInvoices(
  db: Database,
  businessId: string,
  orderId: string,
): Promise<LinkedInvoice[]> {
  return queryRows(
    db,
    'SELECT id, number, date FROM invoices WHERE business_id = $1 AND order_id = $2 ORDER BY date, id',
    [businessId, orderId],
  );
}

/** The counter's row stays locked until the transaction ends, so a rollback leaves no gap. */
export async function incrementOrderCounter(db: Database, businessId: string, year: string): Promise<number> {
  const {lastSequence} = await queryRow<{lastSequence: number}>(
    db,
    `INSERT INTO order_counters (business_id, year, last_sequence) VALUES ($1, $2, 1)
     ON CONFLICT (business_id, year) DO UPDATE SET last_sequence = order_counters.last_sequence + 1
     RETURNING last_sequence`,
    [businessId, year],
  );
  return lastSequence;
}

export async function insertOrder(
  db: Database,
  businessId: string,
  order: OrderContent & {number: string; createdBy: string},
): Promise<void> {
  const {id, supplierId, note, deliveryDate, currency, estimatedTotal, number, createdBy} = order;
  await db.query(
    `INSERT INTO purchase_orders
       (business_id, id, supplier_id, note, delivery_date, currency, estimated_total, number, created_by)
     VALUES ($1, $2, $3, nullif($4, ''), $5, $6, $7, $8, $9)`,
    [businessId, id, supplierId, note, deliveryDate, currency, estimatedTotal, number, createdBy],
  );
}

export async function updateOrderContent(
  db: Database,
  businessId: string,
  order: OrderContent,
): Promise<void> {
  const {id, supplierId, note, deliveryDate, currency, estimatedTotal} = order;
  await db.query(
    `UPDATE purchase_orders
     SET supplier_id = $3, note = nullif($4, ''), delivery_date = $5, currency = $6, estimated_total = $7
     WHERE business_id = $1 AND id = $2`,
    [businessId, id, supplierId, note, deliveryDate, currency, estimatedTotal],
  );
}

/** Every change of an order ends with this statement, which increments its version. */
export async function updateOrderStatus(
  db: Database,
  businessId: string,
  {id, status, channel, sentAt}: Pick<OrderSummary, 'id' | 'status' | 'channel' | 'sentAt'>,
): Promise<void> {
  await db.query(
    `UPDATE purchase_orders SET status = $3, channel = $4, sent_at = $5, version = version + 1
     WHERE business_id = $1 AND id = $2`,
    [businessId, id, status, channel, sentAt],
  );
}

export async function replaceOrderLines(
  db: Database,
  businessId: string,
  orderId: string,
  lines: PricedOrderLine[],
): Promise<void> {
  await db.query('DELETE FROM order_lines WHERE business_id = $1 AND order_id = $2', [businessId, orderId]);
  await db.query(
    `INSERT INTO order_lines (business_id, order_id, product_id, quantity, unit, last_known_price, line_index)
     SELECT $1, $2, * FROM unnest($3::uuid[], $4::numeric[], $5::text[], $6::numeric[]) WITH ORDINALITY`,
    [
      businessId,
      orderId,
      lines.map(({productId}) => productId),
      lines.map(({quantity}) => quantity),
      lines.map(({unit}) => unit),
      lines.map(({lastKnownPrice}) => lastKnownPrice),
    ],
  );
}

export async function deleteOrderRow(db: Database, businessId: string, id: string): Promise<void> {
  await db.query('UPDATE invoices SET order_id = NULL WHERE business_id = $1 AND order_id = $2', [
    businessId,
    id,
  ]);
  await db.query('DELETE FROM purchase_orders WHERE business_id = $1 AND id = $2', [businessId, id]);
}

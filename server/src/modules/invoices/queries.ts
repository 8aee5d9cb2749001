import {queryOptionalRow, queryRows, type Database} from '../../db/query.ts';
import {sumDecimals} from '../../domain/decimal.ts';
import type {DuplicateInvoice} from './schemas.ts';
import {createSearchText, normalizeInvoiceNumber} from './searchText.ts';
import type {InvoiceKey, StoredInvoice, StoredLine} from './types.ts';

export type DuplicateCandidate = DuplicateInvoice & Pick<StoredInvoice, 'supplierId' | 'newSupplier'>;

export async function selectStoredInvoice(
  db: Database,
  {businessId, invoiceId}: InvoiceKey,
): Promise<StoredInvoice | null> {
  const header = await queryOptionalRow<Omit<StoredInvoice, 'lines'>>(
    db,
    `SELECT id, business_id, status, failure_reason, version, supplier_id, new_supplier, order_id, number, date,
       currency, subtotal, tax, total, is_total_derived, prices_include_tax, field_confidence,
       extraction_raw - 'lines' AS extraction_raw, created_by, created_at, confirmed_at
     FROM invoices WHERE business_id = $1 AND id = $2`,
    [businessId, invoiceId],
  );
  if (!header) return null;
  const lines = await queryRows<StoredLine>(
    db,
    `SELECT id, raw_description, kind, trim_scale(quantity) AS quantity, unit, trim_scale(unit_price) AS unit_price,
       trim_scale(discount_pct) AS discount_pct, line_total, product_id, new_product, is_product_pending,
       trim_scale(pack_quantity) AS pack_quantity, pack_unit, is_pack_pending, extracted_pack, field_confidence,
       page_number, bounding_box
     FROM invoice_lines WHERE business_id = $1 AND invoice_id = $2 ORDER BY line_index`,
    [businessId, invoiceId],
  );
  return {...header, lines};
}

/** Inserts an invoice without content, in status review. */
export async function insertInvoice(db: Database, key: InvoiceKey, createdBy: string): Promise<void> {
  await db.query(`INSERT INTO invoices (business_id, id, status, created_by) VALUES ($1, $2, 'review', $3)`, [
    key.businessId,
    key.invoiceId,
    createdBy,
  ]);
}

async function replaceLines(db: Database, {businessId, id, lines}: StoredInvoice): Promise<void> {
  await db.query('DELETE FROM invoice_lines WHERE business_id = $1 AND invoice_id = $2', [businessId, id]);
  await db.query(
    `INSERT INTO invoice_lines (business_id, invoice_id, line_index, id, raw_description, kind, quantity, unit,
       unit_price, discount_pct, line_total, product_id, new_product, is_product_pending, pack_quantity, pack_unit,
       is_pack_pending, extracted_pack, field_confidence, page_number, bounding_box)
     SELECT $1, $2, * FROM jsonb_to_recordset($3) AS line("lineIndex" integer, id uuid, "rawDescription" text,
       kind text, quantity numeric, unit text, "unitPrice" numeric, "discountPct" numeric, "lineTotal" numeric,
       "productId" uuid, "newProduct" jsonb, "isProductPending" boolean, "packQuantity" numeric, "packUnit" text,
       "isPackPending" boolean, "extractedPack" jsonb, "fieldConfidence" jsonb, "pageNumber" integer,
       "boundingBox" jsonb)`,
    [businessId, id, JSON.stringify(lines.map((line, lineIndex) => ({...line, lineIndex})))],
  );
}

/** Writes the header and replaces the lines. The first confirmation also fixes its time and the threshold. */
export async function saveInvoice(db: Database, invoice: StoredInvoice): Promise<void> {
  await db.query(
    `UPDATE invoices i SET status = $3, failure_reason = NULL, version = $4, supplier_id = $5, new_supplier = $6,
       order_id = $7, number = $8, normalized_number = $9, date = $10, currency = $11, subtotal = $12, tax = $13,
       total = $14, is_total_derived = $15, prices_include_tax = $16, field_confidence = $17, line_total_sum = $18,
       search_text = $19, product_ids = $20,
       confirmed_at = coalesce(i.confirmed_at, CASE WHEN $3 = 'confirmed' THEN clock_timestamp() END),
       alert_threshold_pct = coalesce(i.alert_threshold_pct, CASE WHEN $3 = 'confirmed' THEN b.alert_threshold_pct END)
     FROM businesses b WHERE b.id = $1 AND i.business_id = $1 AND i.id = $2`,
    [
      invoice.businessId,
      invoice.id,
      invoice.status,
      invoice.version,
      invoice.supplierId,
      invoice.newSupplier,
      invoice.orderId,
      invoice.number,
      normalizeInvoiceNumber(invoice.number),
      invoice.date,
      invoice.currency,
      invoice.subtotal,
      invoice.tax,
      invoice.total,
      invoice.isTotalDerived,
      invoice.pricesIncludeTax,
      invoice.fieldConfidence,
      sumDecimals(invoice.lines.map(line => line.lineTotal)).toFixed(),
      createSearchText(invoice),
      [...new Set(invoice.lines.flatMap(line => line.productId ?? []))],
    ],
  );
  await replaceLines(db, invoice);
}

export async function deleteInvoiceRow(db: Database, {businessId, invoiceId}: InvoiceKey): Promise<void> {
  await db.query('DELETE FROM invoices WHERE business_id = $1 AND id = $2', [businessId, invoiceId]);
}

/**
 * Other invoices with the same number or, where either has none, the same date and total. They have the invoice's
 * supplierId or none yet.
 */
export function selectDuplicateCandidates(
  db: Database,
  invoice: StoredInvoice,
): Promise<DuplicateCandidate[]> {
  const {businessId, id, supplierId, number, date, total} = invoice;
  return queryRows(
    db,
    `SELECT id, number, date, total, status, supplier_id, new_supplier FROM invoices
     WHERE business_id = $1 AND id <> $2 AND (supplier_id = $3 OR supplier_id IS NULL)
       AND (normalized_number = $4
         OR (date = $5 AND total = $6 AND (normalized_number IS NULL OR $4::text IS NULL)))
     ORDER BY status <> 'confirmed', created_at`,
    [businessId, id, supplierId, normalizeInvoiceNumber(number), date, total],
  );
}

export function selectOrderSupplier(
  db: Database,
  businessId: string,
  orderId: string,
): Promise<{supplierId: string} | null> {
  return queryOptionalRow(db, 'SELECT supplier_id FROM purchase_orders WHERE business_id = $1 AND id = $2', [
    businessId,
    orderId,
  ]);
}

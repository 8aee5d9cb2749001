import {queryOptionalRow, queryRow, queryRows, type Database} from '../../db/query.ts';
import {getDefaultChannel} from '../../domain/supplierChannel.ts';
import {normalizeText} from '../../domain/text.ts';
import type {Business} from '../businesses/schemas.ts';
import {createWordPatterns, type NameSortKey} from '../products/nameSearch.ts';
import type {Supplier, SupplierCreation, SupplierListQuery} from './schemas.ts';

type SupplierFields = Omit<SupplierCreation, 'categoryIds'> & {id: string};

const SELECT_SUPPLIER = `
  SELECT s.id, s.business_id, s.name, s.normalized_name, s.contact_name, s.phone, s.email, s.tax_id,
    s.preferred_channel, s.archived,
    ARRAY(SELECT category_id FROM supplier_categories
          WHERE business_id = $1 AND supplier_id = s.id ORDER BY category_id) AS category_ids,
    (SELECT max(date) FROM invoices
     WHERE business_id = $1 AND supplier_id = s.id AND status = 'confirmed') AS last_invoice_date
  FROM suppliers s WHERE s.business_id = $1`;

/** Returns up to limit + 1 rows. */
export function selectSuppliers(
  db: Database,
  businessId: string,
  {search, archived = false, limit}: SupplierListQuery,
  after: NameSortKey | null,
): Promise<(Supplier & {normalizedName: string})[]> {
  return queryRows(
    db,
    `${SELECT_SUPPLIER} AND s.archived = $2 AND s.normalized_name LIKE ALL ($3)
       AND ($4::text IS NULL OR (s.normalized_name, s.id) > ($4, $5))
     ORDER BY s.normalized_name, s.id LIMIT $6`,
    [businessId, archived, createWordPatterns(search), after?.[0], after?.[1], limit + 1],
  );
}

export function selectSupplierById(db: Database, businessId: string, id: string): Promise<Supplier | null> {
  return queryOptionalRow(db, `${SELECT_SUPPLIER} AND s.id = $2`, [businessId, id]);
}

function getSupplierValues(businessId: string, supplier: SupplierFields): unknown[] {
  const {id, name, contactName, phone, email, taxId, archived = false} = supplier;
  const preferredChannel = supplier.preferredChannel ?? getDefaultChannel(supplier);
  const optionalTexts = [contactName, phone, email, taxId].map(text => text || null);
  return [businessId, id, name, normalizeText(name), ...optionalTexts, preferredChannel, archived];
}

export async function insertSupplier(
  db: Database,
  businessId: string,
  supplier: SupplierFields,
): Promise<void> {
  await db.query(
    `INSERT INTO suppliers
       (business_id, id, name, normalized_name, contact_name, phone, email, tax_id, preferred_channel, archived)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
    getSupplierValues(businessId, supplier),
  );
}

export async function updateSupplierRow(
  db: Database,
  businessId: string,
  supplier: SupplierFields,
): Promise<void> {
  await db.query(
    `UPDATE suppliers
     SET name = $3, normalized_name = $4, contact_name = $5, phone = $6, email = $7, tax_id = $8,
       preferred_channel = $9, archived = $10
     WHERE business_id = $1 AND id = $2`,
    getSupplierValues(businessId, supplier),
  );
}

export async function replaceSupplierCategories(
  db: Database,
  businessId: string,
  id: string,
  categoryIds: string[],
): Promise<void> {
  await db.query('DELETE FROM supplier_categories WHERE business_id = $1 AND supplier_id = $2', [
    businessId,
    id,
  ]);
  await db.query(
    `INSERT INTO supplier_categories (business_id, supplier_id, category_id)
     SELECT $1, $2, unnest($3::uuid[]) ON CONFLICT DO NOTHING`,
    [businessId, id, categoryIds],
  );
}

/** True when an invoice or an order, in any status, refers to the supplier. */
export async function isSupplierInUse(db: Database, businessId: string, id: string): Promise<boolean> {
  const {isInUse} = await queryRow<{isInUse: boolean}>(
    db,
    `SELECT EXISTS (SELECT FROM invoices WHERE business_id = $1 AND supplier_id = $2)
       OR EXISTS (SELECT FROM purchase_orders WHERE business_id = $1 AND supplier_id = $2) AS is_in_use`,
    [businessId, id],
  );
  return isInUse;
}

export async function deleteSupplierRow(db: Database, businessId: string, id: string): Promise<void> {
  await db.query('DELETE FROM suppliers WHERE business_id = $1 AND id = $2', [businessId, id]);
}

export interface MonthSpendRow {
  currency: string;
  month: string;
  total: string;
  invoiceCount: number;
}

/** Rows in the business's currency come first. */
export function selectSupplierSpendByMonth(
  db: Database,
  business: Business,
  id: string,
  from: string,
): Promise<MonthSpendRow[]> {
  return queryRows(
    db,
    `SELECT currency, to_char(date, 'YYYY-MM') AS month, sum(total) AS total, count(*)::integer AS invoice_count
     FROM invoices WHERE business_id = $1 AND supplier_id = $2 AND status = 'confirmed' AND date >= $3
     GROUP BY currency, month ORDER BY currency <> $4, currency, month`,
    [business.id, id, from, business.currency],
  );
}

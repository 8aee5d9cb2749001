import {queryOptionalRow, queryRow, queryRows, type Database} from '../../db/query.ts';
import {normalizeText} from '../../domain/text.ts';
import {UNCATEGORIZED_KEY} from '../categories/schemas.ts';
import {createWordPatterns, type NameSortKey} from './nameSearch.ts';
import type {Product, ProductCreation, ProductListQuery} from './schemas.ts';
import {buildSupplierProductIds} from './seriesSql.ts';

export type ProductRow = Omit<Product, 'lastPrice'> & {normalizedName: string};
export type ResolvedProduct = Pick<Product, 'id' | 'name' | 'baseUnit'>;
type ProductFields = ProductCreation & {id: string};

const SELECT_PRODUCT = `
  SELECT p.id, p.business_id, p.name, p.normalized_name, p.category_id, p.base_unit, p.archived,
    (SELECT name FROM categories WHERE business_id = $1 AND id = p.category_id) AS category_name,
    ARRAY(SELECT DISTINCT text FROM product_aliases
          WHERE business_id = $1 AND product_id = p.id ORDER BY text) AS aliases
  FROM products p WHERE p.business_id = $1 AND p.merged_into_id IS NULL`;

/** Returns up to limit + 1 rows. */
export function selectProducts(
  db: Database,
  businessId: string,
  {search, archived = false, categoryId, supplierId, limit}: ProductListQuery,
  after: NameSortKey | null,
): Promise<ProductRow[]> {
  return queryRows(
    db,
    `${SELECT_PRODUCT} AND p.archived = $2 AND p.normalized_name LIKE ALL ($3)
       AND ($4::text IS NULL OR coalesce(p.category_id::text, '${UNCATEGORIZED_KEY}') = $4)
       AND ($5::uuid IS NULL OR p.id = ANY (${buildSupplierProductIds('$5')}))
       AND ($6::text IS NULL OR (p.normalized_name, p.id) > ($6, $7))
     ORDER BY p.normalized_name, p.id LIMIT $8`,
    [
      businessId,
      archived,
      createWordPatterns(search),
      categoryId,
      supplierId,
      after?.[0],
      after?.[1],
      limit + 1,
    ],
  );
}

/** The id of a merged product returns the product that it was merged into. */
export function selectProductById(db: Database, businessId: string, id: string): Promise<ProductRow | null> {
  return queryOptionalRow(
    db,
    `${SELECT_PRODUCT}
       AND p.id = (SELECT coalesce(merged_into_id, id) FROM products WHERE business_id = $1 AND id = $2)`,
    [businessId, id],
  );
}

/** Maps each id to its product, following merges. An id that the business does not have is absent. */
export async function selectResolvedProducts(
  db: Database,
  businessId: string,
  ids: string[],
): Promise<Map<string, ResolvedProduct>> {
  const rows = await queryRows<ResolvedProduct & {requestedId: string}>(
    db,
    `SELECT requested.id AS requested_id, p.id, p.name, p.base_unit
     FROM products requested
     JOIN products p ON p.business_id = $1 AND p.id = coalesce(requested.merged_into_id, requested.id)
     WHERE requested.business_id = $1 AND requested.id = ANY ($2)`,
    [businessId, ids],
  );
  return new Map(rows.map(({requestedId, ...product}) => [requestedId, product]));
}

export async function insertProducts(
  db: Database,
  businessId: string,
  products: ProductFields[],
): Promise<void> {
  await db.query(
    `INSERT INTO products (business_id, id, name, normalized_name, base_unit, category_id, archived)
     SELECT $1, * FROM unnest($2::uuid[], $3::text[], $4::text[], $5::text[], $6::uuid[], $7::boolean[])`,
    [
      businessId,
      products.map(({id}) => id),
      products.map(({name}) => name),
      products.map(({name}) => normalizeText(name)),
      products.map(({baseUnit}) => baseUnit),
      products.map(({categoryId}) => categoryId),
      products.map(({archived = false}) => archived),
    ],
  );
}

export async function updateProductRow(
  db: Database,
  businessId: string,
  product: ProductFields,
): Promise<void> {
  const {id, name, baseUnit, categoryId, archived = false} = product;
  await db.query(
    `UPDATE products SET name = $3, normalized_name = $4, base_unit = $5, category_id = $6, archived = $7
     WHERE business_id = $1 AND id = $2`,
    [businessId, id, name, normalizeText(name), baseUnit, categoryId, archived],
  );
}

export async function updateProductCategories(
  db: Database,
  businessId: string,
  ids: string[],
  categoryId: string | null,
): Promise<void> {
  await db.query('UPDATE products SET category_id = $3 WHERE business_id = $1 AND id = ANY ($2)', [
    businessId,
    ids,
    categoryId,
  ]);
}

/** Points every reference to sourceId at targetId. The caller recomputes price points and alerts. */
export async function moveProductReferences(
  db: Database,
  businessId: string,
  sourceId: string,
  targetId: string,
): Promise<void> {
  await db.query(
    `WITH moved_invoice_lines AS (UPDATE invoice_lines SET product_id = $3 WHERE business_id = $1 AND product_id = $2),
       moved_order_lines AS (UPDATE order_lines SET product_id = $3 WHERE business_id = $1 AND product_id = $2),
       moved_aliases AS (UPDATE product_aliases SET product_id = $3 WHERE business_id = $1 AND product_id = $2)
     UPDATE products SET merged_into_id = $3 WHERE business_id = $1 AND (id = $2 OR merged_into_id = $2)`,
    [businessId, sourceId, targetId],
  );
}

/** True when a line of an invoice or an order, in any status, refers to the product. */
export async function isProductInUse(db: Database, businessId: string, id: string): Promise<boolean> {
  const {isInUse} = await queryRow<{isInUse: boolean}>(
    db,
    `SELECT EXISTS (SELECT FROM invoice_lines WHERE business_id = $1 AND product_id = $2)
       OR EXISTS (SELECT FROM order_lines WHERE business_id = $1 AND product_id = $2) AS is_in_use`,
    [businessId, id],
  );
  return isInUse;
}

export async function deleteProductRow(db: Database, businessId: string, id: string): Promise<void> {
  await db.query('DELETE FROM products WHERE business_id = $1 AND id = $2', [businessId, id]);
}

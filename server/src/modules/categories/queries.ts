import {queryOptionalRow, queryRows, type Database} from '../../db/query.ts';
import {normalizeText} from '../../domain/text.ts';
import type {Category} from './schemas.ts';

type CategoryFields = Pick<Category, 'id' | 'name'>;

const SELECT_CATEGORY = `
  SELECT c.id, c.business_id, c.name,
    (SELECT count(*)::integer FROM products p
     WHERE p.business_id = c.business_id AND p.category_id = c.id AND p.merged_into_id IS NULL) AS product_count
  FROM categories c WHERE c.business_id = $1`;

export function selectCategories(db: Database, businessId: string): Promise<Category[]> {
  return queryRows(db, `${SELECT_CATEGORY} ORDER BY c.normalized_name`, [businessId]);
}

export function selectCategoryById(db: Database, businessId: string, id: string): Promise<Category | null> {
  return queryOptionalRow(db, `${SELECT_CATEGORY} AND c.id = $2`, [businessId, id]);
}

export function selectCategoryByName(
  db: Database,
  businessId: string,
  name: string,
): Promise<Category | null> {
  return queryOptionalRow(db, `${SELECT_CATEGORY} AND c.normalized_name = $2`, [
    businessId,
    normalizeText(name),
  ]);
}

export async function selectCategoryIds(db: Database, businessId: string): Promise<Set<string>> {
  const rows = await queryRows<{id: string}>(db, 'SELECT id FROM categories WHERE business_id = $1', [
    businessId,
  ]);
  return new Set(rows.map(row => row.id));
}

/** Skips a category whose name is taken. */
export async function insertCategories(
  db: Database,
  businessId: string,
  categories: CategoryFields[],
): Promise<void> {
  await db.query(
    `INSERT INTO categories (business_id, id, name, normalized_name)
     SELECT $1, * FROM unnest($2::uuid[], $3::text[], $4::text[])
     ON CONFLICT (business_id, normalized_name) DO NOTHING`,
    [
      businessId,
      categories.map(({id}) => id),
      categories.map(({name}) => name),
      categories.map(({name}) => normalizeText(name)),
    ],
  );
}

export async function updateCategoryRow(
  db: Database,
  businessId: string,
  {id, name}: CategoryFields,
): Promise<void> {
  await db.query('UPDATE categories SET name = $3, normalized_name = $4 WHERE business_id = $1 AND id = $2', [
    businessId,
    id,
    name,
    normalizeText(name),
  ]);
}

export async function deleteCategoryRow(db: Database, businessId: string, id: string): Promise<void> {
  await db.query('UPDATE products SET category_id = NULL WHERE business_id = $1 AND category_id = $2', [
    businessId,
    id,
  ]);
  await db.query('DELETE FROM categories WHERE business_id = $1 AND id = $2', [businessId, id]);
}

import {queryOptionalRow, queryRows, type Database} from '../../db/query.ts';
import {getAliasKey} from '../../domain/text.ts';
import type {ProductAlias} from './schemas.ts';

export function selectAliases(db: Database, businessId: string, productId: string): Promise<ProductAlias[]> {
  return queryRows(
    db,
    `SELECT a.id, a.text, a.supplier_id, s.name AS supplier_name, trim_scale(a.pack_quantity) AS pack_quantity,
       a.pack_unit
     FROM product_aliases a LEFT JOIN suppliers s ON s.business_id = $1 AND s.id = a.supplier_id
     WHERE a.business_id = $1 AND a.product_id = $2 ORDER BY a.alias_key, s.normalized_name, a.id`,
    [businessId, productId],
  );
}

/** Inserts an alias without a supplier. Returns null when any product has such an alias with the same key. */
export function insertAlias(
  db: Database,
  businessId: string,
  productId: string,
  {id, text}: Pick<ProductAlias, 'id' | 'text'>,
): Promise<ProductAlias | null> {
  return queryOptionalRow(
    db,
    `INSERT INTO product_aliases (business_id, id, product_id, text, alias_key) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (business_id, alias_key) WHERE supplier_id IS NULL DO NOTHING
     RETURNING id, text, supplier_id, NULL AS supplier_name, pack_quantity, pack_unit`,
    [businessId, id, productId, text, getAliasKey(text)],
  );
}

/** Returns null when the product has no such alias. */
export function deleteAliasRow(
  db: Database,
  businessId: string,
  productId: string,
  id: string,
): Promise<{id: string} | null> {
  return queryOptionalRow(
    db,
    'DELETE FROM product_aliases WHERE business_id = $1 AND product_id = $2 AND id = $3 RETURNING id',
    [businessId, productId, id],
  );
}

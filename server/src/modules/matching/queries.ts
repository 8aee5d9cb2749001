import {queryRows, type Database} from '../../db/query.ts';
import type {PackFields, PackSize} from '../../domain/packSize.ts';
import {getAliasKey, normalizeText} from '../../domain/text.ts';
import type {Unit} from '../../domain/units.ts';
import type {LineProduct} from '../invoices/lineSchemas.ts';
import type {MatchedLine} from '../invoices/types.ts';

const MAX_SUGGESTION_COUNT = 3;

export interface KnownSupplier {
  id: string;
  name: string;
  taxId: string | null;
}

export interface Alias extends PackFields {
  aliasKey: string;
  isOwnSupplier: boolean;
  product: LineProduct;
  /** The unit whose content the pack size is, and the size that was printed when the user accepted it. */
  billedUnit: Unit | null;
  printedPack: PackSize | null;
}

/** Archived suppliers come last. */
export function selectKnownSuppliers(db: Database, businessId: string): Promise<KnownSupplier[]> {
  return queryRows(
    db,
    'SELECT id, name, tax_id FROM suppliers WHERE business_id = $1 ORDER BY archived, normalized_name, id',
    [businessId],
  );
}

/** The best alias for each description: the supplier's own, then a typed one, then the latest of another supplier. */
export async function selectAliasesByKey(
  db: Database,
  businessId: string,
  supplierId: string | null,
  descriptions: string[],
): Promise<Map<string, Alias>> {
  if (descriptions.length === 0) return new Map();
  const aliases = await queryRows<Alias>(
    db,
    `SELECT DISTINCT ON (a.alias_key) a.alias_key, coalesce(a.supplier_id = $2, false) AS is_own_supplier,
       json_build_object('id', p.id, 'name', p.name, 'baseUnit', p.base_unit) AS product,
       trim_scale(a.pack_quantity) AS pack_quantity, a.pack_unit, a.billed_unit,
       CASE WHEN a.printed_pack_unit IS NOT NULL
         THEN json_build_object('quantity', a.printed_pack_quantity::text, 'unit', a.printed_pack_unit)
       END AS printed_pack
     FROM product_aliases a JOIN products p ON p.business_id = $1 AND p.id = a.product_id
     WHERE a.business_id = $1 AND a.alias_key = ANY ($3)
     ORDER BY a.alias_key, is_own_supplier DESC, a.supplier_id IS NULL DESC, a.updated_at DESC`,
    [businessId, supplierId, descriptions.map(getAliasKey).filter(Boolean)],
  );
  return new Map(aliases.map(alias => [alias.aliasKey, alias]));
}

/** Archived products come last. The name of a merged product gives the product that it was merged into. */
export async function selectProductsByName(
  db: Database,
  businessId: string,
  names: string[],
): Promise<(LineProduct & {normalizedName: string})[]> {
  if (names.length === 0) return [];
  return queryRows(
    db,
    `SELECT named.normalized_name, p.id, p.name, p.base_unit
     FROM products named JOIN products p ON p.business_id = $1 AND p.id = coalesce(named.merged_into_id, named.id)
     WHERE named.business_id = $1 AND named.normalized_name = ANY ($2)
     ORDER BY p.archived, named.merged_into_id IS NOT NULL, p.id`,
    [businessId, names.map(normalizeText)],
  );
}

/** The products whose name has a trigram similarity of 0.3 or more, most similar first. */
export async function selectSimilarProducts(
  db: Database,
  businessId: string,
  names: string[],
): Promise<(LineProduct & {requestedName: string})[]> {
  if (names.length === 0) return [];
  const distinctNames = [...new Set(names)];
  return queryRows(
    db,
    `SELECT requested.name AS requested_name, p.id, p.name, p.base_unit
     FROM unnest($2::text[], $3::text[]) AS requested(name, normalized_name)
     CROSS JOIN LATERAL (
       SELECT id, name, base_unit, similarity(normalized_name, requested.normalized_name) AS score FROM products
       WHERE business_id = $1 AND normalized_name % requested.normalized_name
         AND NOT archived AND merged_into_id IS NULL
       ORDER BY score DESC, id LIMIT ${MAX_SUGGESTION_COUNT}) p
     ORDER BY p.score DESC, p.id`,
    [businessId, distinctNames, distinctNames.map(normalizeText)],
  );
}

/**
 * Points the supplier's alias of each description at the line's product. A line without an accepted pack size
 * leaves the stored one alone, unless it is the same purchase with the size removed.
 */
export async function upsertAliases(
  db: Database,
  businessId: string,
  supplierId: string,
  lines: MatchedLine[],
): Promise<void> {
  const rows = lines.map(line => ({
    ...line,
    aliasKey: getAliasKey(line.rawDescription),
    printedQuantity: line.proposedPack?.quantity,
    printedUnit: line.proposedPack?.unit,
  }));
  await db.query(
    `INSERT INTO product_aliases AS a (business_id, supplier_id, alias_key, text, product_id, pack_quantity,
       pack_unit, billed_unit, printed_pack_quantity, printed_pack_unit)
     SELECT DISTINCT ON ("aliasKey") $1::uuid, $2::uuid, *
     FROM jsonb_to_recordset($3) AS line("aliasKey" text, "rawDescription" text, "productId" uuid,
       "packQuantity" numeric, "packUnit" text, unit text, "printedQuantity" numeric, "printedUnit" text)
     WHERE "aliasKey" <> ''
     ORDER BY "aliasKey", "packQuantity" IS NULL, unit
     ON CONFLICT (business_id, alias_key, supplier_id) DO UPDATE SET product_id = excluded.product_id,
       pack_quantity = excluded.pack_quantity, pack_unit = excluded.pack_unit, billed_unit = excluded.billed_unit,
       printed_pack_quantity = excluded.printed_pack_quantity, printed_pack_unit = excluded.printed_pack_unit,
       updated_at = clock_timestamp()
     WHERE excluded.pack_quantity IS NOT NULL OR a.product_id <> excluded.product_id
       OR (a.billed_unit, a.printed_pack_quantity) IS NOT DISTINCT FROM
          (excluded.billed_unit, excluded.printed_pack_quantity)`,
    [businessId, supplierId, JSON.stringify(rows)],
  );
}

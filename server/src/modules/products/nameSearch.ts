import {z} from 'zod';
import {createSubstringPattern} from '../../db/query.ts';
import {normalizeText} from '../../domain/text.ts';
import {booleanQuerySchema, idSchema, searchSchema} from '../../http/fieldSchemas.ts';
import {pageQuerySchema} from '../../http/pagination.ts';

/** The query of a list of suppliers or products, which is ordered by name. */
export const nameListQuerySchema = pageQuerySchema.extend({
  search: searchSchema.optional(),
  archived: booleanQuerySchema
    .optional()
    .describe('true lists only archived records; the default lists the others.'),
});

/** normalized_name and id of the last row of a page. */
export const nameSortKeySchema = z.tuple([z.string().refine(name => !name.includes('\0')), idSchema]);
export type NameSortKey = z.infer<typeof nameSortKeySchema>;

export function getNameSortKey(row: {normalizedName: string; id: string}): NameSortKey {
  return [row.normalizedName, row.id];
}

/** Patterns for LIKE ALL: a name matches when it contains every word of `search`, in any order. */
export function createWordPatterns(search = ''): string[] {
  return normalizeText(search).split(' ').filter(Boolean).map(createSubstringPattern);
}

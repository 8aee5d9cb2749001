import {z} from 'zod';
import {ApiError} from './errors.ts';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 500;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageQuerySchema = z.object({
  cursor: z.base64url().max(4000).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).optional().default(DEFAULT_PAGE_SIZE),
});

export function createPageSchema<Item>(id: string, itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({items: z.array(itemSchema), nextCursor: z.string().nullable()}).meta({id});
}

/** Returns the sort key that createPage encoded, or null for the first page. */
export function decodeCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey | null {
  if (!cursor) return null;
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('malformed_request', `cursor ${cursor} is not a nextCursor of this list`);
  }
}

/** `rows` is the result of a query with LIMIT limit + 1; the extra row shows that another page exists. */
export function createPage<Row>(rows: Row[], limit: number, getSortKey: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  const nextCursor = lastItem
    ? Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url')
    : null;
  return {items, nextCursor};
}

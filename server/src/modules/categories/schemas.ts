import {z} from 'zod';
import {idSchema, nameSchema} from '../../http/fieldSchemas.ts';
import {createPageSchema} from '../../http/pagination.ts';

const MAX_BATCH_SIZE = 50;

/** Stands for "no category" in filters and in report rows. */
export const UNCATEGORIZED_KEY = 'uncategorized';

export const categoryFilterSchema = z
  .union([idSchema, z.literal(UNCATEGORIZED_KEY)])
  .describe(`A category's id, or "${UNCATEGORIZED_KEY}".`);

export const categorySchema = z
  .object({id: idSchema, businessId: idSchema, name: z.string(), productCount: z.int()})
  .meta({id: 'Category'});
export type Category = z.infer<typeof categorySchema>;

export const categoryPageSchema = createPageSchema('CategoryPage', categorySchema);

export const categoryCreationSchema = z
  .object({id: idSchema.optional(), name: nameSchema})
  .meta({id: 'CategoryCreation'});
export type CategoryCreation = z.infer<typeof categoryCreationSchema>;

export const categoryBatchSchema = z
  .object({categories: z.array(categoryCreationSchema).min(1).max(MAX_BATCH_SIZE)})
  .meta({id: 'CategoryBatch'});

export const categoryUpdateSchema = z.object({name: nameSchema}).meta({id: 'CategoryUpdate'});

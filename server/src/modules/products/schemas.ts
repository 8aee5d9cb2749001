import {z} from 'zod';
import {MAX_DESCRIPTION_LENGTH} from '../../domain/limits.ts';
import {UNITS} from '../../domain/units.ts';
import {
  createSingleLineSchema,
  decimalSchema,
  idSchema,
  nameSchema,
  unitSchema,
} from '../../http/fieldSchemas.ts';
import {createPageSchema} from '../../http/pagination.ts';
import {priceAlertSchema, priceSourceShape, recentPricesSchema} from '../alerts/schemas.ts';
import {categoryFilterSchema} from '../categories/schemas.ts';
import {nameListQuerySchema} from './nameSearch.ts';

const MAX_BATCH_SIZE = 5000;

const priceEntrySchema = z
  .object({
    seriesKey: z.string().describe('Equal for prices of one supplier, currency and tax basis.'),
    ...priceSourceShape,
    normalizedPrice: decimalSchema.describe("Per the product's baseUnit."),
    unitPrice: decimalSchema.describe('Per unit, as billed.'),
    unit: unitSchema,
    changePct: decimalSchema
      .nullable()
      .describe('Against the previous price of the series, if there is one.'),
  })
  .meta({id: 'PriceEntry'});
export type PriceEntry = z.infer<typeof priceEntrySchema>;

export const priceEntryPageSchema = createPageSchema('PriceEntryPage', priceEntrySchema);

const lastPriceSchema = z.object({...priceEntrySchema.shape, recentPrices: recentPricesSchema});
export type LastPrice = z.infer<typeof lastPriceSchema>;

export const productSchema = z
  .object({
    id: idSchema,
    businessId: idSchema,
    name: z.string(),
    categoryId: idSchema.nullable(),
    categoryName: z.string().nullable(),
    baseUnit: unitSchema,
    aliases: z.array(z.string()),
    archived: z.boolean(),
    lastPrice: lastPriceSchema.nullable(),
  })
  .meta({id: 'Product'});
export type Product = z.infer<typeof productSchema>;

export const productPageSchema = createPageSchema('ProductPage', productSchema);

export const productListQuerySchema = nameListQuerySchema.extend({
  categoryId: categoryFilterSchema.optional(),
  supplierId: idSchema
    .optional()
    .describe("Lists the products with a price from this supplier; lastPrice is this supplier's."),
});
export type ProductListQuery = z.infer<typeof productListQuerySchema>;

export const productAliasSchema = z
  .object({
    id: idSchema,
    text: z.string(),
    supplierId: idSchema.nullable().describe('Null for an alias that the user typed.'),
    supplierName: z.string().nullable(),
    packQuantity: decimalSchema.nullable(),
    packUnit: z.enum(UNITS).nullable(),
  })
  .meta({id: 'ProductAlias'});
export type ProductAlias = z.infer<typeof productAliasSchema>;

export const productAliasPageSchema = createPageSchema('ProductAliasPage', productAliasSchema);

const supplierPriceSchema = z
  .object({
    ...priceEntrySchema.shape,
    isCheapest: z.boolean(),
    monthlySaving: decimalSchema
      .nullable()
      .describe('On the cheapest price: the saving from buying everything at it.'),
  })
  .meta({id: 'SupplierPrice'});
export type SupplierPrice = z.infer<typeof supplierPriceSchema>;

export const productDetailSchema = z
  .object({
    ...productSchema.shape,
    isInUse: z.boolean().describe('A product in use can be archived, not deleted.'),
    monthlyQuantity: decimalSchema
      .nullable()
      .describe('In baseUnit; null without a purchase in the last 90 days.'),
    supplierPrices: z
      .array(supplierPriceSchema)
      .describe('The last price of each series: the cheapest, then newest first.'),
    priceHistory: priceEntryPageSchema.describe('Newest first; listProductPrices continues from nextCursor.'),
    latestAlert: z.object(priceAlertSchema.shape).nullable(),
  })
  .meta({id: 'ProductDetail'});
export type ProductDetail = z.infer<typeof productDetailSchema>;

const productFieldsSchema = z.object({
  name: nameSchema,
  baseUnit: unitSchema,
  categoryId: idSchema.nullish(),
  archived: z.boolean().optional(),
});

export const productCreationSchema = productFieldsSchema
  .extend({id: idSchema.optional()})
  .meta({id: 'ProductCreation'});
export type ProductCreation = z.infer<typeof productCreationSchema>;

export const productUpdateSchema = productFieldsSchema.partial().meta({id: 'ProductUpdate'});
export type ProductUpdate = z.infer<typeof productUpdateSchema>;

export const productMergeSchema = z
  .object({
    targetId: idSchema.describe('The product that remains. The base units must convert into each other.'),
  })
  .meta({id: 'ProductMerge'});

export const categoryAssignmentSchema = z
  .object({productIds: z.array(idSchema).min(1).max(MAX_BATCH_SIZE), categoryId: idSchema.nullable()})
  .meta({id: 'CategoryAssignment'});
export type CategoryAssignment = z.infer<typeof categoryAssignmentSchema>;

export const aliasCreationSchema = z
  .object({id: idSchema.optional(), text: createSingleLineSchema(MAX_DESCRIPTION_LENGTH).min(1)})
  .meta({id: 'ProductAliasCreation'});
export type AliasCreation = z.infer<typeof aliasCreationSchema>;

export const aliasParamsSchema = z.object({id: idSchema, aliasId: idSchema});

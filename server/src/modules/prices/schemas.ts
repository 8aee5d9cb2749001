import {z} from 'zod';
import {decimalSchema, idSchema, unitSchema} from '../../http/fieldSchemas.ts';

export const pricePointSchema = z
  .object({
    id: idSchema,
    businessId: idSchema,
    productId: idSchema,
    supplierId: idSchema,
    invoiceId: idSchema,
    date: z.iso.date(),
    currency: z.string(),
    includesTax: z.boolean(),
    unitPrice: decimalSchema.describe('The net price per `unit`.'),
    unit: unitSchema,
    normalizedPrice: decimalSchema.describe("The net price per the product's baseUnit."),
  })
  .meta({id: 'PricePoint'});
export type PricePoint = z.infer<typeof pricePointSchema>;

export const previousPriceSchema = z.object({
  normalizedPrice: decimalSchema.describe("The net price per the product's baseUnit."),
  date: z.iso.date(),
  invoiceId: idSchema,
});
export type PreviousPrice = z.infer<typeof previousPriceSchema>;

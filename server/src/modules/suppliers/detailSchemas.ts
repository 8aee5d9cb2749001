import {z} from 'zod';
import {decimalSchema} from '../../http/fieldSchemas.ts';
import {invoiceSummarySchema} from '../invoices/listSchemas.ts';
import {productPageSchema} from '../products/schemas.ts';
import {supplierSchema} from './schemas.ts';

const supplierSpendSchema = z
  .object({
    currency: z.string(),
    total: decimalSchema,
    invoiceCount: z.int(),
    months: z
      .array(z.object({month: z.string(), total: decimalSchema}))
      .describe('Every YYYY-MM, oldest first.'),
  })
  .meta({id: 'SupplierSpend', description: 'Confirmed invoice totals of this month and the 11 before it.'});
export type SupplierSpend = z.infer<typeof supplierSpendSchema>;

export const supplierDetailSchema = z
  .object({
    ...supplierSchema.shape,
    isInUse: z.boolean().describe('A supplier in use can be archived, not deleted.'),
    spend: z
      .array(supplierSpendSchema)
      .describe("One for each currency with invoices, the business's first."),
    products: productPageSchema.describe('listProducts with this supplierId continues from nextCursor.'),
    recentInvoices: z.array(invoiceSummarySchema),
  })
  .meta({id: 'SupplierDetail'});
export type SupplierDetail = z.infer<typeof supplierDetailSchema>;

import {z} from 'zod';
import {dateSchema, decimalSchema, idSchema, searchSchema, timestampSchema} from '../../http/fieldSchemas.ts';
import {createPageSchema, pageQuerySchema} from '../../http/pagination.ts';
import {failureReasonSchema, invoiceStatusSchema} from './schemas.ts';

export const invoiceSummarySchema = z
  .object({
    id: idSchema,
    status: invoiceStatusSchema,
    failureReason: failureReasonSchema.nullable(),
    supplierId: idSchema.nullable(),
    supplierName: z.string().nullable().describe('The name on the page while supplierId is null.'),
    number: z.string().nullable(),
    date: z.iso.date().nullable(),
    currency: z.string(),
    total: decimalSchema.nullable(),
    pageCount: z.int(),
    alertCount: z.int(),
    version: z.int(),
    createdAt: timestampSchema,
  })
  .meta({id: 'InvoiceSummary'});
export type InvoiceSummary = z.infer<typeof invoiceSummarySchema>;

const invoiceListItemSchema = z
  .object({
    ...invoiceSummarySchema.shape,
    monthTotals: z
      .array(z.object({currency: z.string(), total: decimalSchema}))
      .describe(
        "Per currency, the sum of all confirmed invoices that match the query in this invoice's month. Empty unless confirmed.",
      ),
  })
  .meta({id: 'InvoiceListItem'});
export type InvoiceListItem = z.infer<typeof invoiceListItemSchema>;

export const invoicePageSchema = createPageSchema('InvoicePage', invoiceListItemSchema);

export const invoiceListQuerySchema = pageQuerySchema.extend({
  search: searchSchema.optional(),
  supplierId: idSchema.optional(),
  orderId: idSchema.optional(),
  from: dateSchema.optional(),
  to: dateSchema.optional(),
  status: invoiceStatusSchema.optional(),
});
export type InvoiceListQuery = z.infer<typeof invoiceListQuerySchema>;

import {z} from 'zod';
import {
  booleanQuerySchema,
  dateSchema,
  decimalSchema,
  idSchema,
  timestampSchema,
  unitSchema,
} from '../../http/fieldSchemas.ts';
import {pageQuerySchema} from '../../http/pagination.ts';

const MAX_INSTANT_LENGTH = 30;

/** The series and the invoice that a price comes from. */
export const priceSourceShape = {
  supplierId: idSchema,
  supplierName: z.string(),
  currency: z.string(),
  includesTax: z.boolean(),
  invoiceId: idSchema,
  invoiceNumber: z.string().nullable(),
  date: dateSchema,
};

export const recentPricesSchema = z
  .array(decimalSchema)
  .describe('The latest prices of the series up to this one, oldest first.');

const cheaperSupplierSchema = z.object({
  supplierId: idSchema,
  supplierName: z.string(),
  normalizedPrice: decimalSchema,
  date: dateSchema,
});

export const priceAlertSchema = z
  .object({
    id: idSchema,
    businessId: idSchema,
    productId: idSchema,
    productName: z.string(),
    baseUnit: unitSchema,
    ...priceSourceShape,
    previousInvoiceId: idSchema,
    previousInvoiceNumber: z.string().nullable(),
    previousDate: dateSchema,
    previousPrice: decimalSchema.describe('Per baseUnit.'),
    newPrice: decimalSchema.describe('Per baseUnit.'),
    changePct: decimalSchema,
    recentPrices: recentPricesSchema,
    monthlyCost: decimalSchema
      .nullable()
      .describe('Null when the series has no purchase in the last 90 days.'),
    cheaperSupplier: cheaperSupplierSchema.nullable(),
    read: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({id: 'PriceAlert'});
export type PriceAlert = z.infer<typeof priceAlertSchema>;

export const latestUnreadCreatedAtSchema = timestampSchema
  .nullable()
  .describe('The greatest createdAt of all unread alerts: the createdUntil of markAllAlertsRead.');

export const priceAlertPageSchema = z
  .object({
    items: z.array(priceAlertSchema),
    nextCursor: z.string().nullable(),
    unreadAlertCount: z.int(),
    latestUnreadCreatedAt: latestUnreadCreatedAtSchema,
  })
  .meta({id: 'PriceAlertPage'});
export type PriceAlertPage = z.infer<typeof priceAlertPageSchema>;
export type UnreadSummary = Pick<PriceAlertPage, 'unreadAlertCount' | 'latestUnreadCreatedAt'>;

export const instantSchema = z.iso
  .datetime()
  .max(MAX_INSTANT_LENGTH)
  .refine(instant => instant >= '1900', 'expected an instant from 1900');

export const alertListQuerySchema = pageQuerySchema.extend({
  unread: booleanQuerySchema.optional().describe('true lists only unread alerts.'),
  createdAfter: instantSchema.optional().describe('Lists only alerts with a later createdAt.'),
  sort: z
    .enum(['date', 'cost'])
    .optional()
    .describe(
      'date (the default) is newest first. cost is by monthlyCost, over the alerts of the last 90 days.',
    ),
});
export type AlertListQuery = z.infer<typeof alertListQuerySchema>;

export const alertUpdateSchema = z.object({read: z.boolean()}).meta({id: 'PriceAlertUpdate'});

export const markAllReadSchema = z
  .object({createdUntil: instantSchema.describe('Alerts created after this instant stay unread.')})
  .meta({id: 'MarkAllAlertsRead'});

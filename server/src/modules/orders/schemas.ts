import {z} from 'zod';
import {MAX_LINE_COUNT, MAX_NOTE_LENGTH} from '../../domain/limits.ts';
import {ORDER_STATUSES} from '../../domain/orderStatus.ts';
import {
  createTextSchema,
  dateSchema,
  decimalSchema,
  idSchema,
  positiveQuantitySchema,
  searchSchema,
  timestampSchema,
  unitSchema,
  versionSchema,
} from '../../http/fieldSchemas.ts';
import {createPageSchema, pageQuerySchema} from '../../http/pagination.ts';
import {channelSchema} from '../suppliers/schemas.ts';

const orderStatusSchema = z.enum(ORDER_STATUSES).meta({id: 'OrderStatus'});

const orderLineSchema = z
  .object({
    id: idSchema,
    orderId: idSchema,
    productId: idSchema,
    productName: z.string(),
    baseUnit: unitSchema,
    quantity: decimalSchema,
    unit: unitSchema,
    lastKnownPrice: decimalSchema
      .nullable()
      .describe("The supplier's last price per `unit` when the line was saved."),
  })
  .meta({id: 'OrderLine'});
export type OrderLine = z.infer<typeof orderLineSchema>;

const orderSummarySchema = z
  .object({
    id: idSchema,
    businessId: idSchema,
    supplierId: idSchema,
    supplierName: z.string(),
    number: z.string(),
    status: orderStatusSchema,
    channel: z.union([channelSchema, z.null()]),
    note: z.string().nullable(),
    deliveryDate: dateSchema.nullable(),
    currency: z.string(),
    estimatedTotal: decimalSchema,
    lineCount: z.int(),
    unpricedLineCount: z.int(),
    version: versionSchema,
    sentAt: timestampSchema.nullable(),
    createdBy: idSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({id: 'OrderSummary'});
export type OrderSummary = z.infer<typeof orderSummarySchema>;

const linkedInvoiceSchema = z.object({
  id: idSchema,
  number: z.string().nullable(),
  date: dateSchema.nullable(),
});
export type LinkedInvoice = z.infer<typeof linkedInvoiceSchema>;

export const orderSchema = z
  .object({
    ...orderSummarySchema.shape,
    lines: z.array(orderLineSchema),
    invoices: z.array(linkedInvoiceSchema),
  })
  .meta({id: 'PurchaseOrder'});
export type PurchaseOrder = z.infer<typeof orderSchema>;

export const orderPageSchema = createPageSchema('OrderPage', orderSummarySchema);
export const orderSortKeySchema = z.tuple([z.iso.datetime().refine(text => text >= '1900'), idSchema]);
export type OrderSortKey = z.infer<typeof orderSortKeySchema>;

export const orderListQuerySchema = pageQuerySchema.extend({
  search: searchSchema.optional(),
  status: orderStatusSchema.optional(),
  supplierId: idSchema.optional(),
});
export type OrderListQuery = z.infer<typeof orderListQuerySchema>;

const orderLineInputSchema = z
  .object({productId: idSchema, quantity: positiveQuantitySchema, unit: unitSchema})
  .meta({id: 'OrderLineInput'});
export type OrderLineInput = z.infer<typeof orderLineInputSchema>;

const orderContentSchema = z.object({
  supplierId: idSchema,
  note: createTextSchema(MAX_NOTE_LENGTH).nullish(),
  deliveryDate: dateSchema.nullish(),
  lines: z.array(orderLineInputSchema).max(MAX_LINE_COUNT),
});

export const orderCreationSchema = orderContentSchema
  .extend({id: idSchema.optional()})
  .meta({id: 'OrderCreation'});
export type OrderCreation = z.infer<typeof orderCreationSchema>;

export const orderUpdateSchema = orderContentSchema
  .partial()
  .extend({
    version: versionSchema,
    status: orderStatusSchema.optional(),
    channel: z
      .enum(['whatsapp'])
      .nullish()
      .describe('With status `sent`: whatsapp (the default for a draft), or null for copied or shared text.'),
  })
  .meta({
    id: 'OrderUpdate',
    description: 'Fields other than `status` and `channel` can change only in a draft.',
  });
export type OrderUpdate = z.infer<typeof orderUpdateSchema>;

export const orderEmailRequestSchema = z
  .object({version: versionSchema.optional()})
  .meta({id: 'OrderEmailRequest'});

const orderGuideItemSchema = z
  .object({
    productId: idSchema,
    productName: z.string(),
    baseUnit: unitSchema,
    unit: unitSchema.describe('The unit of the last purchase.'),
    unitPrice: decimalSchema,
    normalizedPrice: decimalSchema,
    date: dateSchema,
    medianQuantity: decimalSchema
      .nullable()
      .describe('In `unit`, with a catch weight rounded. Null when no recent invoice has the product.'),
    isRegular: z
      .boolean()
      .describe("True when at least half of the supplier's recent invoices have the product."),
  })
  .meta({id: 'OrderGuideItem'});
export type OrderGuideItem = z.infer<typeof orderGuideItemSchema>;

export const orderGuideSchema = z.object({items: z.array(orderGuideItemSchema)}).meta({id: 'OrderGuide'});

import {z} from 'zod';
import {MAX_LINE_COUNT, MAX_NAME_LENGTH} from '../../domain/limits.ts';
import {EXTRACTION_FAILURE_REASONS} from '../../extraction/types.ts';
import {
  amountSchema,
  createSingleLineSchema,
  currencySchema,
  dateSchema,
  decimalSchema,
  idSchema,
  nameSchema,
  timestampSchema,
  versionSchema,
} from '../../http/fieldSchemas.ts';
import {priceAlertSchema} from '../alerts/schemas.ts';
import {pricePointSchema} from '../prices/schemas.ts';
import {taxIdSchema} from '../suppliers/schemas.ts';
import {boundingBoxSchema, confidenceSchema, invoiceLineSchema, lineInputSchema} from './lineSchemas.ts';

export const invoiceStatusSchema = z
  .enum(['processing', 'review', 'confirmed', 'failed'])
  .meta({id: 'InvoiceStatus'});
export const failureReasonSchema = z.enum(EXTRACTION_FAILURE_REASONS);
const invoiceNumberSchema = createSingleLineSchema(MAX_NAME_LENGTH);

const newSupplierSchema = z.object({name: nameSchema, taxId: taxIdSchema.nullish()});
export type NewSupplier = z.infer<typeof newSupplierSchema>;

export const fieldLocationSchema = z
  .object({pageNumber: z.int32().min(1), boundingBox: boundingBoxSchema})
  .meta({id: 'FieldLocation'});

const duplicateInvoiceSchema = z.object({
  id: idSchema,
  number: z.string().nullable(),
  date: z.iso.date().nullable(),
  total: decimalSchema.nullable(),
  status: invoiceStatusSchema,
});
export type DuplicateInvoice = z.infer<typeof duplicateInvoiceSchema>;

export const invoicePreviewSchema = z
  .object({
    supplierId: idSchema.nullable(),
    supplier: z.object({id: idSchema, name: z.string()}).nullable(),
    newSupplier: newSupplierSchema.nullable().describe('The supplier that Confirm creates.'),
    duplicate: duplicateInvoiceSchema.nullable(),
    lines: z.array(invoiceLineSchema),
  })
  .meta({id: 'InvoicePreview'});
export type InvoicePreview = z.infer<typeof invoicePreviewSchema>;

export const invoiceSchema = z
  .object({
    id: idSchema,
    businessId: idSchema,
    status: invoiceStatusSchema,
    failureReason: failureReasonSchema.nullable(),
    version: z.int(),
    orderId: idSchema.nullable(),
    number: z.string().nullable(),
    date: z.iso.date().nullable(),
    currency: z.string(),
    printedCurrency: z
      .string()
      .nullable()
      .describe('Set while the invoice is unconfirmed and the page shows a currency other than `currency`.'),
    subtotal: decimalSchema.nullable(),
    tax: decimalSchema.nullable(),
    total: decimalSchema.nullable(),
    pricesIncludeTax: z.boolean(),
    adjustments: z
      .array(z.object({description: z.string(), amount: decimalSchema}).meta({id: 'TotalsAdjustment'}))
      .describe('Fees (positive) and rebates (negative) of the totals block, which are not lines.'),
    fieldConfidence: z
      .object({
        supplier: confidenceSchema,
        number: confidenceSchema,
        date: confidenceSchema,
        currency: confidenceSchema,
        total: confidenceSchema,
      })
      .meta({id: 'HeaderConfidence'}),
    fieldLocations: z.object({
      supplier: fieldLocationSchema.optional(),
      number: fieldLocationSchema.optional(),
      date: fieldLocationSchema.optional(),
      currency: fieldLocationSchema.optional(),
      total: fieldLocationSchema.optional(),
    }),
    imageKeys: z.array(z.string()),
    files: z
      .array(
        z.object({fileNumber: z.int(), mimeType: z.string(), pageCount: z.int()}).meta({id: 'InvoiceFile'}),
      )
      .describe('The uploads, served at /invoices/{id}/image/{fileNumber}.'),
    pages: z
      .array(z.object({pageNumber: z.int(), width: z.int(), height: z.int()}).meta({id: 'InvoicePageImage'}))
      .describe('The upright JPEG pages, served at /invoices/{id}/pages/{pageNumber} after extraction.'),
    ...invoicePreviewSchema.shape,
    alerts: z.array(priceAlertSchema),
    createdBy: idSchema.nullable(),
    createdAt: timestampSchema,
    confirmedAt: timestampSchema.nullable(),
  })
  .meta({id: 'Invoice'});
export type Invoice = z.infer<typeof invoiceSchema>;

const invoiceChangesSchema = z.object({
  supplierId: idSchema.nullish(),
  newSupplier: newSupplierSchema.nullish(),
  orderId: idSchema.nullish(),
  number: invoiceNumberSchema.nullish(),
  date: dateSchema.nullish(),
  currency: currencySchema.optional(),
  subtotal: amountSchema.nullish(),
  tax: amountSchema.nullish(),
  total: amountSchema.nullish(),
  pricesIncludeTax: z.boolean().optional(),
  lines: z.array(lineInputSchema).max(MAX_LINE_COUNT).optional().describe('Replaces all lines.'),
});
export type InvoiceChanges = z.infer<typeof invoiceChangesSchema>;

export const invoiceCreationSchema = invoiceChangesSchema
  .extend({id: idSchema.optional()})
  .meta({id: 'InvoiceCreation'});
export type InvoiceCreation = z.infer<typeof invoiceCreationSchema>;

export const invoiceUpdateSchema = invoiceChangesSchema
  .extend({version: versionSchema})
  .meta({id: 'InvoiceUpdate'});
export type InvoiceUpdate = z.infer<typeof invoiceUpdateSchema>;

export const confirmationRequestSchema = invoiceChangesSchema
  .extend({version: versionSchema.optional()})
  .meta({id: 'ConfirmationRequest'});
export type ConfirmationRequest = z.infer<typeof confirmationRequestSchema>;

export const confirmationSchema = z
  .object({invoice: invoiceSchema, pricePoints: z.array(pricePointSchema), alerts: z.array(priceAlertSchema)})
  .meta({id: 'Confirmation'});
export type Confirmation = z.infer<typeof confirmationSchema>;

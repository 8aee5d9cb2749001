import {z} from 'zod';
import {LINE_FIELDS, LINE_KINDS, UNITS} from '../../domain';
import type {DraftType} from '../drafts/useDrafts';

export const HEADER_FIELDS = ['supplier', 'number', 'date', 'total'] as const;
export type HeaderField = (typeof HEADER_FIELDS)[number];

/** The key of the one manual entry that the server does not know yet. */
export const NEW_INVOICE_DRAFT_KEY = 'new';

const unitSchema = z.enum(UNITS);
const packSchema = z.object({quantity: z.string(), unit: unitSchema});
const productSchema = z.object({id: z.string(), name: z.string(), baseUnit: unitSchema});
const statusSchema = z.enum(['processing', 'review', 'confirmed', 'failed']);

/** Amounts are as DecimalField reports them: a decimal string, "" when empty, or text that is no number. */
const draftLineSchema = z.object({
  id: z.string(),
  rawDescription: z.string(),
  kind: z.enum(LINE_KINDS),
  quantity: z.string(),
  unit: unitSchema,
  unitPrice: z.string(),
  discountPct: z.string(),
  /** Without the minus sign of a credit. */
  lineTotal: z.string(),
  /** The amount that follows the other two, and its value before it did. */
  computedAmount: z
    .object({field: z.enum(['quantity', 'unitPrice', 'lineTotal']), originalValue: z.string()})
    .nullable(),
  product: productSchema.nullable(),
  newProduct: z.object({name: z.string(), baseUnit: unitSchema}).nullable(),
  /** `local` is a proposal that the server has not yet compared with the aliases. */
  matchSource: z.enum(['server', 'local', 'user']),
  suggestedProducts: z.array(productSchema),
  previousPrice: z.string().nullable(),
  pack: packSchema.nullable(),
  /** Null until the user types or accepts a size. */
  packText: z.string().nullable(),
  proposedPack: packSchema.nullable(),
  lowConfidenceFields: z.array(z.enum(LINE_FIELDS)),
  location: z
    .object({
      pageNumber: z.number(),
      boundingBox: z.object({x: z.number(), y: z.number(), width: z.number(), height: z.number()}),
    })
    .nullable(),
});
export type DraftLine = z.infer<typeof draftLineSchema>;

const draftHeaderSchema = z.object({
  supplier: z.object({id: z.string(), name: z.string()}).nullable(),
  newSupplier: z.object({name: z.string(), taxId: z.string().nullish()}).nullable(),
  orderId: z.string().nullable(),
  number: z.string(),
  date: z.string().nullable(),
  currency: z.string(),
  /** Set until the user chooses between it and `currency`. */
  printedCurrency: z.string().nullable(),
  subtotal: z.string().nullable(),
  tax: z.string(),
  total: z.string(),
  pricesIncludeTax: z.boolean(),
  lowConfidenceFields: z.array(z.enum(HEADER_FIELDS)),
});
export type DraftHeader = z.infer<typeof draftHeaderSchema>;

const invoiceDraftSchema = z.object({
  id: z.string(),
  /** The invoice's status when editing began. `new` means that it exists only as this draft. */
  baseStatus: z.enum([...statusSchema.options, 'new']),
  version: z.number(),
  header: draftHeaderSchema,
  lines: z.array(draftLineSchema),
  duplicate: z
    .object({
      id: z.string(),
      number: z.string().nullable(),
      date: z.string().nullable(),
      total: z.string().nullable(),
      status: statusSchema,
    })
    .nullable(),
});
export type InvoiceDraft = z.infer<typeof invoiceDraftSchema>;

export const INVOICE_DRAFT_TYPE: DraftType<InvoiceDraft> = {
  name: 'invoice',
  version: 1,
  schema: invoiceDraftSchema,
};

export function getDraftKey({id, baseStatus}: InvoiceDraft): string {
  return baseStatus === 'new' ? NEW_INVOICE_DRAFT_KEY : id;
}

export function getSupplierName({
  supplier,
  newSupplier,
}: Pick<DraftHeader, 'supplier' | 'newSupplier'>): string | undefined {
  return (supplier ?? newSupplier)?.name;
}

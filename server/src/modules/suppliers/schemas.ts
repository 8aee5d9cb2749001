import {parsePhoneNumberFromString} from 'libphonenumber-js';
import {z} from 'zod';
import {MAX_NAME_LENGTH, MAX_TAX_ID_LENGTH} from '../../domain/limits.ts';
import {
  createSingleLineSchema,
  dateSchema,
  emailSchema,
  idSchema,
  nameSchema,
} from '../../http/fieldSchemas.ts';
import {createPageSchema} from '../../http/pagination.ts';
import type {nameListQuerySchema} from '../products/nameSearch.ts';

const MAX_PHONE_LENGTH = 40;
const MAX_CATEGORY_COUNT = 100;

function convertToE164(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, {extract: false});
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

/** An international number with any spacing, stored as E.164. */
const phoneSchema = createSingleLineSchema(MAX_PHONE_LENGTH)
  .overwrite(text => convertToE164(text) ?? text)
  .refine(
    text => text === '' || convertToE164(text) !== null,
    'expected an E.164 number such as +442079460123',
  );

export const taxIdSchema = createSingleLineSchema(MAX_TAX_ID_LENGTH);
export const channelSchema = z.enum(['whatsapp', 'email']).meta({id: 'Channel'});

export const supplierSchema = z
  .object({
    id: idSchema,
    businessId: idSchema,
    name: z.string(),
    contactName: z.string().nullable(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    taxId: z.string().nullable(),
    preferredChannel: channelSchema,
    categoryIds: z.array(idSchema),
    archived: z.boolean(),
    lastInvoiceDate: dateSchema.nullable().describe('The date of the latest confirmed invoice.'),
  })
  .meta({id: 'Supplier'});
export type Supplier = z.infer<typeof supplierSchema>;

export const supplierPageSchema = createPageSchema('SupplierPage', supplierSchema);
export type SupplierListQuery = z.infer<typeof nameListQuerySchema>;

/** null or an empty string clears an optional text field. */
const supplierFieldsSchema = z.object({
  name: nameSchema,
  contactName: createSingleLineSchema(MAX_NAME_LENGTH).nullish(),
  phone: phoneSchema.nullish(),
  email: z
    .preprocess(value => (typeof value === 'string' && !value.trim() ? null : value), emailSchema.nullish())
    .optional(),
  taxId: taxIdSchema.nullish(),
  preferredChannel: channelSchema.optional(),
  categoryIds: z.array(idSchema).max(MAX_CATEGORY_COUNT).optional(),
  archived: z.boolean().optional(),
});

export const supplierCreationSchema = supplierFieldsSchema
  .extend({id: idSchema.optional()})
  .meta({id: 'SupplierCreation'});
export type SupplierCreation = z.infer<typeof supplierCreationSchema>;

export const supplierUpdateSchema = supplierFieldsSchema.partial().meta({id: 'SupplierUpdate'});
export type SupplierUpdate = z.infer<typeof supplierUpdateSchema>;

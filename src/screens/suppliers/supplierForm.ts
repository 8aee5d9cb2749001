import {z} from 'zod';
import {MAX_TAX_ID_LENGTH} from '../../domain';
import {emailFormSchema} from '../../features/auth/emailForm';
import {shortTextSchema} from '../../features/catalog/nameSchemas';
import type {Channel, SupplierUpdate} from '../../services/generatedApi';
import {convertToE164, formatPhoneNumber} from './phoneNumbers';

export interface SupplierFormValues {
  name: string;
  contactName: string;
  phone: string;
  email: string;
  taxId: string;
  /** Null until the user chooses one for a new supplier. */
  preferredChannel: Channel | null;
  categoryIds: string[];
}

export type SupplierFields = SupplierUpdate & {name: string};

const convertEmptyToNull = (text: string): string | null => text || null;

/** `regionCode` supplies the country of a phone number that is typed without one. */
export function createSupplierFormSchema(regionCode: string): z.ZodType<SupplierFields, SupplierFormValues> {
  return z.object({
    name: shortTextSchema.min(1, 'Enter the supplier’s name.'),
    contactName: shortTextSchema.transform(convertEmptyToNull),
    phone: z
      .string()
      .trim()
      .refine(
        text => text === '' || convertToE164(text, regionCode) !== null,
        'Enter the whole number. For another country, start with + and its code.',
      )
      .transform(text => convertToE164(text, regionCode)),
    email: z.string().trim().transform(convertEmptyToNull).pipe(emailFormSchema.shape.email.nullable()),
    taxId: z
      .string()
      .trim()
      .max(MAX_TAX_ID_LENGTH, `Use up to ${MAX_TAX_ID_LENGTH} characters.`)
      .transform(convertEmptyToNull),
    preferredChannel: z
      .enum(['whatsapp', 'email'])
      .nullable()
      .transform(channel => channel ?? undefined),
    categoryIds: z.array(z.string()),
  });
}

export function createSupplierFormValues(fields: SupplierUpdate): SupplierFormValues {
  return {
    name: fields.name ?? '',
    contactName: fields.contactName ?? '',
    phone: formatPhoneNumber(fields.phone ?? ''),
    email: fields.email ?? '',
    taxId: fields.taxId ?? '',
    preferredChannel: fields.preferredChannel ?? null,
    categoryIds: fields.categoryIds ?? [],
  };
}

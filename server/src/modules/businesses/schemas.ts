import {z} from 'zod';
import {Decimal} from '../../domain/decimal.ts';
import {MAX_ALERT_THRESHOLD_PCT, MAX_DESCRIPTION_LENGTH} from '../../domain/limits.ts';
import {
  createDecimalSchema,
  createTextSchema,
  currencySchema,
  decimalSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from '../../http/fieldSchemas.ts';
import {createPageSchema} from '../../http/pagination.ts';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', {timeZone});
    return true;
  } catch {
    return false;
  }
}

export const roleSchema = z.enum(['owner', 'staff']).meta({id: 'Role'});

export const businessSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    currency: z.string(),
    isCurrencyLocked: z.boolean().describe('True while the business has a confirmed invoice.'),
    alertThresholdPct: decimalSchema,
    timeZone: z.string(),
    deliveryAddress: z.string().nullable(),
    createdAt: timestampSchema,
    role: roleSchema,
  })
  .meta({id: 'Business'});
export type Business = z.infer<typeof businessSchema>;

export const businessPageSchema = createPageSchema('BusinessPage', businessSchema);
export const businessParamsSchema = z.object({businessId: idSchema});

const businessFieldsSchema = z.object({
  name: nameSchema,
  currency: currencySchema,
  alertThresholdPct: createDecimalSchema(2)
    .refine(
      text => new Decimal(text).gte(0) && new Decimal(text).lte(MAX_ALERT_THRESHOLD_PCT),
      `expected a value from 0 to ${MAX_ALERT_THRESHOLD_PCT}`,
    )
    .optional(),
  timeZone: z.string().max(100).refine(isTimeZone, 'expected an IANA time zone').optional(),
  deliveryAddress: createTextSchema(MAX_DESCRIPTION_LENGTH).nullish(),
});

export const businessCreationSchema = businessFieldsSchema
  .extend({id: idSchema.optional()})
  .meta({id: 'BusinessCreation'});
export type BusinessCreation = z.infer<typeof businessCreationSchema>;

export const businessUpdateSchema = businessFieldsSchema.partial().meta({id: 'BusinessUpdate'});
export type BusinessUpdate = z.infer<typeof businessUpdateSchema>;

import {z} from 'zod';
import {AMOUNT_SCALE, Decimal, QUANTITY_SCALE, UNIT_PRICE_SCALE} from '../domain/decimal.ts';
import {MAX_INTEGER_DIGITS, MAX_NAME_LENGTH} from '../domain/limits.ts';
import {UNITS} from '../domain/units.ts';

const MAX_EMAIL_LENGTH = 254;
const DECIMAL_PATTERN = new RegExp(`^-?\\d{1,${MAX_INTEGER_DIGITS}}(\\.\\d{1,20})?$`);

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({id: idSchema});
export const versionSchema = z.int().min(1);
export const unitSchema = z.enum(UNITS).meta({id: 'Unit'});
export const timestampSchema = z.string().meta({format: 'date-time'});
export const dateSchema = z.iso
  .date()
  .refine(date => date >= '1900-01-01', 'expected a date from 1900-01-01');
export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'expected an ISO 4217 code');
export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).check(z.email());
export const booleanQuerySchema = z.enum(['true', 'false']).transform(value => value === 'true');

/** Trimmed text. PostgreSQL can store neither NUL nor an unpaired surrogate. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(text => !/[\0\p{Surrogate}]/u.test(text), 'contains NUL or an unpaired surrogate');
}

/** Text on one line: control characters, line breaks included, become a space. */
export function createSingleLineSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).overwrite(text => text.replace(/\p{Cc}+/gu, ' ').trim());
}

export const nameSchema = createSingleLineSchema(MAX_NAME_LENGTH).min(1);
export const searchSchema = createSingleLineSchema(MAX_NAME_LENGTH);

/** A decimal in a request, rounded to `scale` decimal places. */
export function createDecimalSchema(scale: number): z.ZodString {
  return z
    .string()
    .regex(DECIMAL_PATTERN, {
      error: `expected a decimal with at most ${MAX_INTEGER_DIGITS} integer digits`,
      abort: true,
    })
    .overwrite(text =>
      DECIMAL_PATTERN.test(text) ? new Decimal(text).toDecimalPlaces(scale).toFixed() : text,
    );
}

export const amountSchema = createDecimalSchema(AMOUNT_SCALE);
export const unitPriceSchema = createDecimalSchema(UNIT_PRICE_SCALE);
export const quantitySchema = createDecimalSchema(QUANTITY_SCALE);
export const positiveQuantitySchema = quantitySchema.refine(
  text => new Decimal(text).gt(0),
  'expected a value > 0',
);

/** A decimal in a response. */
export const decimalSchema = z.string().meta({format: 'decimal'});

import {z} from 'zod';
import {MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH} from '../../domain/limits.ts';
import type {ExtractedInvoice, ExtractedLine} from '../../extraction/types.ts';
import {
  amountSchema,
  currencySchema,
  dateSchema,
  positiveQuantitySchema,
  quantitySchema,
  unitPriceSchema,
} from '../../http/fieldSchemas.ts';
import {confidenceSchema, discountSchema} from '../invoices/lineSchemas.ts';
import {fieldLocationSchema} from '../invoices/schemas.ts';
import {taxIdSchema} from '../suppliers/schemas.ts';

function parseOrNull<Value>(schema: z.ZodType<Value>, value: unknown): Value | null {
  return schema.safeParse(value).data ?? null;
}

/** A PDF's text layer can hold NUL and unpaired surrogates, which PostgreSQL rejects. */
function sanitizeText(text: string | null, maxLength: number): string {
  return (text ?? '')
    .slice(0, maxLength)
    .replace(/[\p{Cc}\p{Surrogate}]+/gu, ' ')
    .trim();
}

function getConfidence(confidence: number, value: string | null): number {
  return value === null ? 0 : (parseOrNull(confidenceSchema, confidence) ?? 0);
}

function sanitizeLine(line: ExtractedLine): ExtractedLine {
  const rawDescription = sanitizeText(line.rawDescription, MAX_DESCRIPTION_LENGTH);
  const quantity = parseOrNull(quantitySchema, line.quantity);
  const unitPrice = parseOrNull(unitPriceSchema, line.unitPrice);
  const lineTotal = parseOrNull(amountSchema, line.lineTotal);
  const packQuantity = parseOrNull(positiveQuantitySchema, line.packQuantity);
  return {
    ...line,
    ...fieldLocationSchema.parse(line),
    rawDescription,
    quantity: quantity ?? '0',
    unitPrice: unitPrice ?? '0',
    lineTotal: lineTotal ?? '0',
    discountPct: parseOrNull(discountSchema, line.discountPct),
    packQuantity,
    packUnit: packQuantity ? line.packUnit : null,
    fieldConfidence: {
      rawDescription: getConfidence(line.fieldConfidence.rawDescription, rawDescription),
      quantity: getConfidence(line.fieldConfidence.quantity, quantity),
      unit: getConfidence(line.fieldConfidence.unit, line.unit),
      unitPrice: getConfidence(line.fieldConfidence.unitPrice, unitPrice),
      lineTotal: getConfidence(line.fieldConfidence.lineTotal, lineTotal),
    },
  };
}

/**
 * Applies the limits of a request to what was read from a page. A value past them, such as a barcode read as a
 * price, becomes null or 0 with confidence 0. Throws for a malformed location, which no document can cause.
 */
export function sanitizeExtraction(invoice: ExtractedInvoice): ExtractedInvoice {
  const supplierName = sanitizeText(invoice.supplierName, MAX_NAME_LENGTH) || null;
  const number = sanitizeText(invoice.number, MAX_NAME_LENGTH) || null;
  const date = parseOrNull(dateSchema, invoice.date);
  const currency = parseOrNull(currencySchema, invoice.currency);
  const total = parseOrNull(amountSchema, invoice.total);
  return {
    supplierName,
    supplierTaxId: parseOrNull(taxIdSchema, invoice.supplierTaxId),
    number,
    date,
    currency,
    subtotal: parseOrNull(amountSchema, invoice.subtotal),
    tax: parseOrNull(amountSchema, invoice.tax),
    total,
    pricesIncludeTax: invoice.pricesIncludeTax,
    adjustments: invoice.adjustments
      .filter(({amount}) => amountSchema.safeParse(amount).success)
      .map(({description, amount}) => ({
        description: sanitizeText(description, MAX_DESCRIPTION_LENGTH),
        amount,
      })),
    fieldConfidence: {
      supplier: getConfidence(invoice.fieldConfidence.supplier, supplierName),
      number: getConfidence(invoice.fieldConfidence.number, number),
      date: getConfidence(invoice.fieldConfidence.date, date),
      currency: getConfidence(invoice.fieldConfidence.currency, currency),
      total: getConfidence(invoice.fieldConfidence.total, total),
    },
    fieldLocations: z.record(z.string(), fieldLocationSchema.optional()).parse(invoice.fieldLocations),
    lines: invoice.lines.map(sanitizeLine),
  };
}

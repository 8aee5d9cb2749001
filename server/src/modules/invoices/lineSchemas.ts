import {z} from 'zod';
import {MAX_DESCRIPTION_LENGTH} from '../../domain/limits.ts';
import {LINE_KINDS} from '../../domain/lineKinds.ts';
import {
  amountSchema,
  createDecimalSchema,
  createSingleLineSchema,
  decimalSchema,
  idSchema,
  nameSchema,
  positiveQuantitySchema,
  quantitySchema,
  unitPriceSchema,
  unitSchema,
} from '../../http/fieldSchemas.ts';
import {previousPriceSchema} from '../prices/schemas.ts';

const DISCOUNT_SCALE = 4;

export const confidenceSchema = z.number().min(0).max(1);
export const discountSchema = createDecimalSchema(DISCOUNT_SCALE);
const lineKindSchema = z.enum(LINE_KINDS);
// OpenAPI 3.0 cannot express a nullable reference, so nullable fields use schemas without an id.
const packUnitSchema = z.enum(unitSchema.options);

export const boundingBoxSchema = z
  .object({x: z.number(), y: z.number(), width: z.number(), height: z.number()})
  .meta({id: 'BoundingBox', description: "Fractions (0 to 1) of the upright page image's width and height."});

const lineConfidenceSchema = z
  .object({
    rawDescription: confidenceSchema,
    quantity: confidenceSchema,
    unit: confidenceSchema,
    unitPrice: confidenceSchema,
    lineTotal: confidenceSchema,
  })
  .meta({id: 'LineConfidence'});

const newProductSchema = z.object({name: nameSchema, baseUnit: unitSchema});
const lineProductSchema = z
  .object({id: idSchema, name: z.string(), baseUnit: unitSchema})
  .meta({id: 'LineProduct'});
export type LineProduct = z.infer<typeof lineProductSchema>;

export const invoiceLineSchema = z
  .object({
    id: idSchema,
    rawDescription: z.string(),
    kind: lineKindSchema,
    quantity: decimalSchema,
    unit: unitSchema,
    unitPrice: decimalSchema,
    discountPct: decimalSchema.nullable(),
    lineTotal: decimalSchema,
    productId: idSchema.nullable(),
    product: z.object(lineProductSchema.shape).nullable(),
    newProduct: newProductSchema.nullable().describe('The product that Confirm creates.'),
    suggestedProducts: z.array(lineProductSchema).describe('Products whose name is similar to newProduct.'),
    packQuantity: decimalSchema.nullable().describe('With packUnit, the accepted content of one `unit`.'),
    packUnit: packUnitSchema.nullable(),
    proposedPack: z
      .object({quantity: decimalSchema, unit: unitSchema})
      .nullable()
      .describe('The printed pack size, accepted or not.'),
    previousPrice: previousPriceSchema.nullable(),
    confidence: confidenceSchema,
    fieldConfidence: lineConfidenceSchema,
    pageNumber: z.int32().min(1).nullable(),
    boundingBox: z.object(boundingBoxSchema.shape).nullable(),
  })
  .meta({id: 'InvoiceLine'});
export type InvoiceLine = z.infer<typeof invoiceLineSchema>;

/** Accepts values that Confirm rejects, such as quantity 0, so that an unfinished review can be saved. */
export const lineInputSchema = z
  .object({
    id: idSchema.optional().describe("An existing line's id keeps its box, confidence and proposedPack."),
    rawDescription: createSingleLineSchema(MAX_DESCRIPTION_LENGTH),
    kind: lineKindSchema.optional().describe('Defaults to product.'),
    quantity: quantitySchema,
    unit: unitSchema,
    unitPrice: unitPriceSchema,
    discountPct: discountSchema.nullish(),
    lineTotal: amountSchema,
    productId: idSchema
      .nullish()
      .describe(
        'Null without newProduct makes the line untracked. With both omitted, a fetch matches the line.',
      ),
    newProduct: newProductSchema.nullish(),
    packQuantity: positiveQuantitySchema
      .nullish()
      .describe("Omitted, it is the size that the supplier's alias holds, or a new product's printed size."),
    packUnit: packUnitSchema.nullish(),
    isChecked: z.boolean().optional().describe('True sets every confidence of the line to 1.'),
  })
  .refine(line => Boolean(line.packQuantity) === Boolean(line.packUnit), {
    path: ['packQuantity'],
    error: 'expected both packQuantity and packUnit, or neither',
  })
  .meta({id: 'InvoiceLineInput'});
export type LineInput = z.infer<typeof lineInputSchema>;

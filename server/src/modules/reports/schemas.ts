import {z} from 'zod';
import {currencySchema, dateSchema, decimalSchema, idSchema, unitSchema} from '../../http/fieldSchemas.ts';
import {categoryFilterSchema, UNCATEGORIZED_KEY} from '../categories/schemas.ts';

/** The key of the row that holds invoice totals less line totals, in a report by category. */
export const TAX_AND_OTHER_KEY = 'tax_and_other';

const reportGroupSchema = z.enum(['supplier', 'category', 'month', 'year']).meta({id: 'ReportGroup'});
export type ReportGroup = z.infer<typeof reportGroupSchema>;

const filterShape = {
  from: dateSchema.optional().describe('Inclusive. Without it, the period has no start.'),
  to: dateSchema.optional().describe('Inclusive. Without it, the period has no end.'),
  supplierId: idSchema.optional(),
  categoryId: categoryFilterSchema.optional(),
  currency: currencySchema.optional(),
};
export type ReportFilter = z.infer<z.ZodObject<typeof filterShape>>;

function isLocale(locale: string): boolean {
  try {
    Intl.getCanonicalLocales(locale);
    return true;
  } catch {
    return false;
  }
}

const localeSchema = z
  .string()
  .max(50)
  .refine(isLocale, 'expected a BCP 47 language tag')
  .optional()
  .describe('A BCP 47 tag. A locale with a decimal comma gives semicolons and decimal commas.');

const filterSchema = z.object(filterShape).refine(({from, to}) => !from || !to || from <= to, {
  path: ['to'],
  error: 'expected a date on or after from',
});

export const reportQuerySchema = filterSchema.safeExtend({
  group: reportGroupSchema.optional().describe('The default is month.'),
});
export type ReportQuery = z.infer<typeof reportQuerySchema>;

export const reportExportQuerySchema = reportQuerySchema.safeExtend({locale: localeSchema});
export const lineExportQuerySchema = filterSchema.safeExtend({locale: localeSchema});

const sumsShape = {lineTotalSum: decimalSchema, invoiceTotalSum: decimalSchema};

const reportRowSchema = z
  .object({
    key: z
      .string()
      .describe(
        `A supplier's or category's id, "${UNCATEGORIZED_KEY}", "${TAX_AND_OTHER_KEY}", YYYY-MM or YYYY.`,
      ),
    label: z.string(),
    ...sumsShape,
  })
  .meta({id: 'ReportRow'});
export type ReportRow = z.infer<typeof reportRowSchema>;

const priceIncreaseSchema = z
  .object({
    productId: idSchema,
    productName: z.string(),
    baseUnit: unitSchema,
    supplierId: idSchema,
    supplierName: z.string(),
    includesTax: z.boolean(),
    firstPrice: decimalSchema.describe('Per baseUnit.'),
    lastPrice: decimalSchema.describe('Per baseUnit.'),
    changePct: decimalSchema,
  })
  .meta({id: 'PriceIncrease'});
export type PriceIncrease = z.infer<typeof priceIncreaseSchema>;

const priceChangeSchema = z
  .object({changePct: decimalSchema, productCount: z.int(), firstDate: dateSchema, lastDate: dateSchema})
  .describe('The spend-weighted change over the products bought at both ends of the period.');

export const reportSchema = z
  .object({
    group: reportGroupSchema,
    currency: z.string().describe('The currency of every amount in the report.'),
    currencies: z.array(z.string()).describe('The currencies of the confirmed invoices in the period.'),
    rows: z
      .array(reportRowSchema)
      .describe('Rows with data only: months and years ascending, others largest first.'),
    totals: z.object(sumsShape).meta({id: 'ReportTotals'}),
    priceChange: priceChangeSchema.nullable(),
    topPriceIncreases: z.array(priceIncreaseSchema),
  })
  .meta({id: 'Report'});
export type Report = z.infer<typeof reportSchema>;

import {z} from 'zod';
import {dateSchema, decimalSchema, idSchema} from '../../http/fieldSchemas.ts';
import {latestUnreadCreatedAtSchema, priceAlertSchema} from '../alerts/schemas.ts';
import {invoiceSummarySchema} from '../invoices/listSchemas.ts';

const monthSpendSchema = z
  .object({
    currency: z.string(),
    total: decimalSchema.describe('Confirmed invoice totals of this month.'),
    previousTotal: decimalSchema.describe('The same, from the first of last month to comparisonDate.'),
    changePct: decimalSchema.nullable().describe('Null unless previousTotal > 0.'),
  })
  .meta({id: 'MonthSpend'});
export type MonthSpend = z.infer<typeof monthSpendSchema>;

const priceIncreaseCostSchema = z
  .object({currency: z.string(), includesTax: z.boolean(), monthlyCost: decimalSchema, productCount: z.int()})
  .meta({
    id: 'PriceIncreaseCost',
    description: 'The price increases of the last 30 days that are still in force.',
  });
export type PriceIncreaseCost = z.infer<typeof priceIncreaseCostSchema>;

const unconfirmedInvoiceSchema = z
  .object({id: idSchema, status: z.enum(['processing', 'review', 'failed'])})
  .meta({id: 'UnconfirmedInvoice'});
export type UnconfirmedInvoice = z.infer<typeof unconfirmedInvoiceSchema>;

export const homeSchema = z
  .object({
    today: dateSchema.describe("In the business's time zone."),
    comparisonDate: dateSchema.describe('The same day of last month.'),
    monthSpend: monthSpendSchema.describe("In the business's currency."),
    otherCurrencySpend: z.array(monthSpendSchema),
    priceIncreaseCosts: z
      .array(priceIncreaseCostSchema)
      .describe(
        "One for each currency and tax basis: the business's currency first, then without tax first.",
      ),
    unreadAlertCount: z.int(),
    latestUnreadCreatedAt: latestUnreadCreatedAtSchema,
    unreadAlerts: z.array(priceAlertSchema).describe('The newest 3.'),
    openOrderCount: z.int(),
    unconfirmedInvoices: z
      .array(unconfirmedInvoiceSchema)
      .describe('All of them, so that a client can count them with its queued writes applied.'),
    recentInvoices: z.array(invoiceSummarySchema),
  })
  .meta({id: 'Home'});
export type Home = z.infer<typeof homeSchema>;

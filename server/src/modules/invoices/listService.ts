import {z} from 'zod';
import type {Database} from '../../db/query.ts';
import {normalizeText} from '../../domain/text.ts';
import type {BusinessScope} from '../../http/access.ts';
import {dateSchema, idSchema} from '../../http/fieldSchemas.ts';
import {createPage, decodeCursor, type Page} from '../../http/pagination.ts';
import {instantSchema} from '../alerts/schemas.ts';
import {failTimedOutInvoices} from '../extractionJobs/queries.ts';
import {
  selectInvoicesByNumber,
  selectInvoiceSummaries,
  selectMonthTotals,
  selectSearchTerms,
  type InvoiceFilter,
} from './listQueries.ts';
import type {InvoiceListItem, InvoiceListQuery, InvoiceSummary} from './listSchemas.ts';
import {isDecimalAmount, normalizeInvoiceNumber, parseSearchWords} from './searchText.ts';

const sortKeySchema = z.tuple([dateSchema, instantSchema, idSchema]);

/** A query that is exactly an invoice number matches only that invoice. The amount 12.50 is not number 1250. */
async function createSearchFilter(db: Database, businessId: string, search: string): Promise<InvoiceFilter> {
  const candidates = await selectInvoicesByNumber(db, businessId, normalizeInvoiceNumber(search));
  const literalMatches = candidates.filter(({number}) => normalizeText(number) === normalizeText(search));
  const matches = literalMatches.length > 0 || isDecimalAmount(search) ? literalMatches : candidates;
  if (matches.length > 0) return {ids: matches.map(({id}) => id)};
  return {searchTerms: await selectSearchTerms(db, businessId, parseSearchWords(search))};
}

async function addMonthTotals(
  db: Database,
  businessId: string,
  filter: InvoiceFilter,
  invoices: InvoiceSummary[],
): Promise<InvoiceListItem[]> {
  const getConfirmedDate = ({status, date}: InvoiceSummary): string | null =>
    status === 'confirmed' ? date : null;
  const dates = invoices.flatMap(invoice => getConfirmedDate(invoice) ?? []);
  const [lastDate, firstDate] = [dates.at(0), dates.at(-1)];
  const totals =
    firstDate && lastDate ? await selectMonthTotals(db, businessId, filter, {firstDate, lastDate}) : [];
  return invoices.map(invoice => ({
    ...invoice,
    monthTotals: totals.filter(({month}) => getConfirmedDate(invoice)?.startsWith(month)),
  }));
}

export async function listInvoices(
  {pool, business}: BusinessScope,
  {search, cursor, limit, ...fields}: InvoiceListQuery,
): Promise<Page<InvoiceListItem>> {
  const after = decodeCursor(cursor, sortKeySchema);
  await failTimedOutInvoices(pool, business.id);
  const filter = {...fields, ...(search ? await createSearchFilter(pool, business.id, search) : {})};
  // With one query for each part of the list, `to` bounds the index scan of the confirmed invoices.
  const parts = await Promise.all(
    [false, true].map(isConfirmed =>
      selectInvoiceSummaries(pool, business.id, {...filter, isConfirmed}, {after, limit: limit + 1}),
    ),
  );
  const {items, nextCursor} = createPage(parts.flat(), limit, row => [row.sortDate, row.createdAt, row.id]);
  return {items: await addMonthTotals(pool, business.id, filter, items), nextCursor};
}

/** The first `limit` invoices in the order of listInvoices. */
export async function listInvoiceSummaries(
  {pool, business}: BusinessScope,
  {limit, ...filter}: Pick<InvoiceFilter, 'isConfirmed' | 'supplierId' | 'status'> & {limit: number},
): Promise<InvoiceSummary[]> {
  await failTimedOutInvoices(pool, business.id);
  return selectInvoiceSummaries(pool, business.id, filter, {after: null, limit});
}

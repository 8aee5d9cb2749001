import {randomUUID} from 'node:crypto';
import type {Database} from '../../db/query.ts';
import {getLocalDate} from '../../domain/calendar.ts';
import {checkInvoiceTotal} from '../../domain/invoiceChecks.ts';
import type {BusinessScope} from '../../http/access.ts';
import {requireRecord} from '../../http/errors.ts';
import {selectAlertsByInvoice} from '../alerts/queries.ts';
import type {Business} from '../businesses/schemas.ts';
import {failTimedOutInvoices} from '../extractionJobs/queries.ts';
import {selectFileMetadata, selectPageMetadata} from '../invoiceFiles/queries.ts';
import {selectSimilarProducts} from '../matching/queries.ts';
import {matchInvoice} from '../matching/service.ts';
import {findSupplier} from '../matching/supplierMatching.ts';
import {selectPreviousPrices} from '../prices/queries.ts';
import type {PreviousPrice} from '../prices/schemas.ts';
import {applyChanges, createEmptyInvoice} from './applyChanges.ts';
import {selectDuplicateCandidates, selectStoredInvoice} from './queries.ts';
import {resolveReferences} from './references.ts';
import type {DuplicateInvoice, Invoice, InvoiceCreation, InvoicePreview} from './schemas.ts';
import type {MatchedInvoice, StoredInvoice} from './types.ts';

const FULL_HEADER_CONFIDENCE = {supplier: 1, number: 1, date: 1, currency: 1, total: 1};
const FULL_LINE_CONFIDENCE = {rawDescription: 1, quantity: 1, unit: 1, unitPrice: 1, lineTotal: 1};

export async function requireStoredInvoice(
  db: Database,
  businessId: string,
  id: string,
): Promise<StoredInvoice> {
  return requireRecord(await selectStoredInvoice(db, {businessId, invoiceId: id}), 'invoice', id);
}

async function findDuplicate(db: Database, invoice: MatchedInvoice): Promise<DuplicateInvoice | null> {
  const supplier = invoice.newSupplier ?? invoice.supplier;
  if (!supplier) return null;
  const total = invoice.total ?? checkInvoiceTotal(invoice).expectedTotal.toFixed();
  const candidates = await selectDuplicateCandidates(db, {...invoice, total});
  const isSameSupplier = (candidate: (typeof candidates)[number]): boolean =>
    candidate.supplierId !== null ||
    (candidate.newSupplier !== null && findSupplier([supplier], candidate.newSupplier) !== undefined);
  return candidates.find(isSameSupplier) ?? null;
}

async function getPreviousPrices(
  db: Database,
  business: Business,
  invoice: MatchedInvoice,
): Promise<Map<string, PreviousPrice>> {
  if (!invoice.supplierId) return new Map();
  const position = {
    businessId: business.id,
    invoiceId: invoice.id,
    supplierId: invoice.supplierId,
    currency: invoice.currency ?? business.currency,
    includesTax: invoice.pricesIncludeTax,
    date: invoice.date ?? getLocalDate(new Date(), business.timeZone),
    confirmedAt: invoice.confirmedAt,
  };
  const productIds = invoice.lines.flatMap(line => line.productId ?? []);
  return selectPreviousPrices(db, position, productIds);
}

async function buildPreview(
  db: Database,
  business: Business,
  invoice: MatchedInvoice,
): Promise<InvoicePreview> {
  const previousPrices = await getPreviousPrices(db, business, invoice);
  const newNames = invoice.lines.flatMap(line => line.newProduct?.name ?? []);
  const similarProducts = await selectSimilarProducts(db, business.id, newNames);
  const lines = invoice.lines.map(line => {
    const fieldConfidence = line.fieldConfidence ?? FULL_LINE_CONFIDENCE;
    return {
      ...line,
      fieldConfidence,
      confidence: Math.min(...Object.values(fieldConfidence)),
      previousPrice: line.kind === 'product' ? (previousPrices.get(line.productId ?? '') ?? null) : null,
      suggestedProducts: similarProducts.filter(product => product.requestedName === line.newProduct?.name),
    };
  });
  const {supplierId, supplier, newSupplier} = invoice;
  return {supplierId, supplier, newSupplier, lines, duplicate: await findDuplicate(db, invoice)};
}

/** Reads the API's representation of an invoice, also inside a write's transaction. */
export async function loadInvoice(db: Database, business: Business, id: string): Promise<Invoice> {
  const key = {businessId: business.id, invoiceId: id};
  const stored = await requireStoredInvoice(db, business.id, id);
  const files = await selectFileMetadata(db, key);
  const isConfirmed = stored.status === 'confirmed';
  const currency = stored.currency ?? business.currency;
  const extractedCurrency = stored.extractionRaw?.currency ?? null;
  const printedCurrency = isConfirmed || extractedCurrency === currency ? null : extractedCurrency;
  return {
    ...stored,
    ...(await buildPreview(db, business, await matchInvoice(db, stored))),
    currency,
    printedCurrency,
    fieldConfidence: {
      ...(stored.fieldConfidence ?? FULL_HEADER_CONFIDENCE),
      currency: printedCurrency ? 0 : 1,
    },
    fieldLocations: stored.extractionRaw?.fieldLocations ?? {},
    adjustments: stored.extractionRaw?.adjustments ?? [],
    imageKeys: files.map(file => file.imageKey),
    files,
    pages: await selectPageMetadata(db, key),
    alerts: isConfirmed ? await selectAlertsByInvoice(db, business, id) : [],
  };
}

export async function getInvoice({pool, business}: BusinessScope, id: string): Promise<Invoice> {
  await failTimedOutInvoices(pool, business.id);
  return loadInvoice(pool, business, id);
}

/** `draft.id` can name a saved invoice, to which the draft's fields are applied, or one that is still queued. */
export async function previewInvoice(
  {pool, business}: BusinessScope,
  draft: InvoiceCreation,
): Promise<InvoicePreview> {
  const key = {businessId: business.id, invoiceId: draft.id ?? randomUUID()};
  const stored = (await selectStoredInvoice(pool, key)) ?? createEmptyInvoice(key);
  const changed = await resolveReferences(pool, applyChanges(stored, draft));
  return buildPreview(pool, business, await matchInvoice(pool, changed, {isPreview: true}));
}

import type {PoolClient} from 'pg';
import {getLocalDate} from '../../domain/calendar.ts';
import {getConfirmationErrors} from '../../domain/confirmation.ts';
import {checkInvoiceTotal} from '../../domain/invoiceChecks.ts';
import {createValidationError} from '../../http/errors.ts';
import type {Business} from '../businesses/schemas.ts';
import {upsertAliases} from '../matching/queries.ts';
import {createProposedRecords, matchInvoice} from '../matching/service.ts';
import {recomputeInvoicePrices} from '../prices/service.ts';
import {saveInvoice} from './queries.ts';
import {resolveReferences} from './references.ts';
import type {MatchedInvoice, MatchedLine, StoredInvoice, StoredLine} from './types.ts';

function serializeMatch({rawDescription, productId, unit, packQuantity, packUnit}: StoredLine): string {
  return JSON.stringify([rawDescription, productId, unit, packQuantity, packUnit]);
}

/** Leaves out the matches that were already confirmed, so that editing an old invoice undoes no later correction. */
function getNewMatches(stored: StoredInvoice, invoice: MatchedInvoice): MatchedLine[] {
  const isReconfirmation = stored.status === 'confirmed' && stored.supplierId === invoice.supplierId;
  const confirmedMatches = new Set(isReconfirmation ? stored.lines.map(serializeMatch) : []);
  return invoice.lines.filter(
    line => line.kind === 'product' && line.productId && !confirmedMatches.has(serializeMatch(line)),
  );
}

function markConfirmed(invoice: MatchedInvoice, business: Business): StoredInvoice {
  return {
    ...invoice,
    status: 'confirmed',
    currency: invoice.currency ?? business.currency,
    total: invoice.total ?? checkInvoiceTotal(invoice).expectedTotal.toFixed(),
    isTotalDerived: invoice.total === null,
    fieldConfidence: null,
    lines: invoice.lines.map(line => ({
      ...line,
      isProductPending: false,
      isPackPending: false,
      fieldConfidence: null,
    })),
  };
}

/** Validates `changed`, the new content of `stored`, and saves it with its aliases, price points and alerts. */
export async function saveConfirmedInvoice(
  client: PoolClient,
  business: Business,
  {stored, changed}: {stored: StoredInvoice; changed: StoredInvoice},
): Promise<void> {
  const errors = getConfirmationErrors(changed, getLocalDate(new Date(), business.timeZone));
  if (errors.length > 0) throw createValidationError(errors);

  const matched = await matchInvoice(client, await resolveReferences(client, changed));
  const invoice = await createProposedRecords(client, matched);
  // A newSupplier has an id only now, against which to check the linked order.
  const {orderId} =
    changed.newSupplier && invoice.orderId ? await resolveReferences(client, invoice) : invoice;
  await saveInvoice(client, markConfirmed({...invoice, orderId}, business));
  if (invoice.supplierId)
    await upsertAliases(client, business.id, invoice.supplierId, getNewMatches(stored, invoice));
  await recomputeInvoicePrices(client, {businessId: business.id, invoiceId: invoice.id});
}

import {randomUUID} from 'node:crypto';
import type {BusinessScope} from '../../http/access.ts';
import {ApiError, assertVersionCurrent} from '../../http/errors.ts';
import {runBusinessWrite} from '../businesses/businessWrite.ts';
import {enqueueExtraction, failTimedOutInvoices} from '../extractionJobs/queries.ts';
import {insertFiles} from '../invoiceFiles/queries.ts';
import {inspectUpload} from '../invoiceFiles/upload.ts';
import {selectPricePoints} from '../prices/queries.ts';
import {removeInvoicePrices} from '../prices/service.ts';
import {applyChanges, createEmptyInvoice} from './applyChanges.ts';
import {saveConfirmedInvoice} from './confirmation.ts';
import {deleteInvoiceRow, insertInvoice, saveInvoice} from './queries.ts';
import {loadInvoice, requireStoredInvoice} from './readService.ts';
import {resolveReferences} from './references.ts';
import type {Confirmation, ConfirmationRequest, Invoice, InvoiceCreation, InvoiceUpdate} from './schemas.ts';
import type {StoredInvoice} from './types.ts';

function createNextVersion(stored: StoredInvoice, request: ConfirmationRequest): StoredInvoice {
  assertVersionCurrent(stored.version, request.version ?? stored.version);
  return {...applyChanges(stored, request), version: stored.version + 1};
}

export function createInvoice(scope: BusinessScope, creation: InvoiceCreation): Promise<Invoice> {
  return runBusinessWrite(scope, async (client, business) => {
    const key = {businessId: business.id, invoiceId: creation.id ?? randomUUID()};
    const invoice = await resolveReferences(client, applyChanges(createEmptyInvoice(key), creation));
    await insertInvoice(client, key, scope.user.id);
    await saveInvoice(client, invoice);
    return loadInvoice(client, business, key.invoiceId);
  });
}

/** The invoice, its files and its extraction job commit together. */
export async function uploadInvoice(
  scope: BusinessScope,
  {id = randomUUID(), contents}: {id?: string; contents: Buffer[]},
): Promise<Invoice> {
  const files = await inspectUpload(contents);
  return runBusinessWrite(scope, async (client, business) => {
    const key = {businessId: business.id, invoiceId: id};
    await insertInvoice(client, key, scope.user.id);
    await insertFiles(client, key, files);
    await enqueueExtraction(client, key);
    return loadInvoice(client, business, id);
  });
}

/** Saving ends status processing or failed, so that a late extraction result is discarded. */
export function updateInvoice(scope: BusinessScope, id: string, update: InvoiceUpdate): Promise<Invoice> {
  return runBusinessWrite(scope, async (client, business) => {
    const stored = await requireStoredInvoice(client, business.id, id);
    const changed = createNextVersion(stored, update);
    if (stored.status === 'confirmed') await saveConfirmedInvoice(client, business, {stored, changed});
    else await saveInvoice(client, await resolveReferences(client, {...changed, status: 'review'}));
    return loadInvoice(client, business, id);
  });
}

export function confirmInvoice(
  scope: BusinessScope,
  id: string,
  request: ConfirmationRequest,
): Promise<Confirmation> {
  return runBusinessWrite(scope, async (client, business) => {
    const stored = await requireStoredInvoice(client, business.id, id);
    await saveConfirmedInvoice(client, business, {stored, changed: createNextVersion(stored, request)});
    const invoice = await loadInvoice(client, business, id);
    const pricePoints = await selectPricePoints(client, {businessId: business.id, invoiceId: id});
    return {invoice, pricePoints, alerts: invoice.alerts};
  });
}

/** Retrying an invoice that is already processing changes nothing. */
export function retryExtraction(scope: BusinessScope, id: string): Promise<Invoice> {
  return runBusinessWrite(scope, async (client, business) => {
    await failTimedOutInvoices(client, business.id);
    const {status} = await requireStoredInvoice(client, business.id, id);
    if (status === 'review' || status === 'confirmed') {
      throw new ApiError(
        'invalid_status',
        `retry requires status failed, invoice ${id} has status ${status}`,
      );
    }
    if (status === 'failed') await enqueueExtraction(client, {businessId: business.id, invoiceId: id});
    return loadInvoice(client, business, id);
  });
}

export function deleteInvoice(scope: BusinessScope, id: string): Promise<void> {
  return runBusinessWrite(scope, async (client, business) => {
    const key = {businessId: business.id, invoiceId: id};
    await requireStoredInvoice(client, business.id, id);
    await removeInvoicePrices(client, key);
    await deleteInvoiceRow(client, key);
  });
}

import {once} from 'node:events';
import {beforeEach, describe, expect, it, vi} from 'vitest';
import {createBusiness, getBody} from '../../../test/support/clients.ts';
import {
  buildExtractionResult,
  scanInvoice,
  startTestWorker,
  uploadPhoto,
  waitForExtraction,
} from '../../../test/support/extraction.ts';
import {getInvoice, updateInvoice} from '../../../test/support/invoices.ts';
import {pool} from '../../../test/support/testContext.ts';

const TIMEOUT = {status: 'failed', failureReason: 'timeout'};

/** Moves every stored extraction time into the past. */
async function advanceTime(seconds) {
  const interval = `${seconds} seconds`;
  await pool.query(
    'UPDATE extraction_activity SET last_job_started_at = last_job_started_at - $1::interval',
    [interval],
  );
  await pool.query(
    `UPDATE invoices SET extraction_queued_at = extraction_queued_at - $1::interval,
       extraction_started_at = extraction_started_at - $1::interval`,
    [interval],
  );
}

/** Uploads a photo and resolves when its job has started. `finishJob` delivers the result and stops the worker. */
async function startBlockedJob(business) {
  const resolvers = [];
  const worker = await startTestWorker(() => new Promise(resolve => resolvers.push(resolve)));
  const invoice = await uploadPhoto(business);
  const resolveResult = await vi.waitUntil(() => resolvers[0], {timeout: 20_000});
  const finishJob = (result = buildExtractionResult()) => {
    const stopping = worker.stop();
    setTimeout(() => resolveResult(result), 100);
    return stopping;
  };
  return {invoice, finishJob};
}

let business;

beforeEach(async () => {
  await pool.query('DELETE FROM invoices');
  business = await createBusiness();
});

describe('with no worker', () => {
  it('an invoice is still processing after 50 s', async () => {
    const invoice = await uploadPhoto(business);

    await advanceTime(50);

    expect(await getInvoice(business, invoice)).toMatchObject({status: 'processing'});
  });

  it('an invoice fails after 60 s, with its version unchanged', async () => {
    const invoice = await uploadPhoto(business);

    await advanceTime(60);

    expect(await getInvoice(business, invoice)).toMatchObject({...TIMEOUT, version: 1});
  });

  it('the list shows the failure too', async () => {
    await uploadPhoto(business);

    await advanceTime(60);

    expect((await getBody(business.get('/invoices'))).items).toMatchObject([TIMEOUT]);
  });
});

describe('a waiting invoice', () => {
  it('does not time out while workers start other jobs', async () => {
    const invoice = await uploadPhoto(business);
    await advanceTime(300);

    await pool.query('UPDATE extraction_activity SET last_job_started_at = now()');

    expect(await getInvoice(business, invoice)).toMatchObject({status: 'processing'});
  });
});

describe('a running job', () => {
  it('fails 60 s after its start, and its late result is discarded', async () => {
    const {invoice, finishJob} = await startBlockedJob(business);
    await advanceTime(60);
    await getInvoice(business, invoice);

    await finishJob();

    expect(await getInvoice(business, invoice)).toMatchObject({...TIMEOUT, lines: []});
  });

  it('does not overwrite what the user saved meanwhile', async () => {
    const {invoice, finishJob} = await startBlockedJob(business);
    await updateInvoice(business, invoice, {number: 'TYPED'});

    await finishJob();

    expect(await getInvoice(business, invoice)).toMatchObject({status: 'review', number: 'TYPED', lines: []});
  });

  it('is stored before stop resolves', async () => {
    const {invoice, finishJob} = await startBlockedJob(business);

    await finishJob();

    expect(await getInvoice(business, invoice)).toMatchObject({status: 'review', number: 'GF-1'});
  });

  it('stores nothing for an invoice that was deleted', async () => {
    const {invoice, finishJob} = await startBlockedJob(business);
    await getBody(business.delete(`/invoices/${invoice.id}`));

    await finishJob();

    expect((await pool.query('SELECT FROM invoice_files UNION ALL SELECT FROM invoice_pages')).rowCount).toBe(
      0,
    );
  });

  it('aborts the extractor after timeoutMs', async () => {
    const waitForAbort = (_files, _hints, signal) =>
      once(signal, 'abort').then(() => ({...TIMEOUT, pageImages: []}));
    await startTestWorker(waitForAbort, {timeoutMs: 50});

    expect(await waitForExtraction(business, await uploadPhoto(business))).toMatchObject(TIMEOUT);
  });

  it('fails alone when the extractor throws', async () => {
    await startTestWorker(
      vi.fn(async () => buildExtractionResult()).mockRejectedValueOnce(new Error('crash')),
    );

    const first = await waitForExtraction(business, await uploadPhoto(business));
    const second = await waitForExtraction(business, await uploadPhoto(business));

    expect([first.failureReason, second.status]).toEqual(['internal_error', 'review']);
  });
});

describe('a retry', () => {
  it('reads a failed invoice again', async () => {
    const failure = {status: 'failed', failureReason: 'no_invoice_found', pageImages: []};
    await startTestWorker(vi.fn(async () => buildExtractionResult()).mockResolvedValueOnce(failure));
    const invoice = await waitForExtraction(business, await uploadPhoto(business));

    await getBody(business.post(`/invoices/${invoice.id}/retry`));

    expect(await waitForExtraction(business, invoice)).toMatchObject({status: 'review', failureReason: null});
  });

  it('is not failed by the job of the earlier attempt', async () => {
    const {invoice, finishJob} = await startBlockedJob(business);
    await advanceTime(60);
    await getBody(business.post(`/invoices/${invoice.id}/retry`));

    await finishJob({...TIMEOUT, pageImages: []});

    expect(await getInvoice(business, invoice)).toMatchObject({status: 'processing'});
  });

  it('is refused in review, where it would overwrite edits', async () => {
    const {id} = await scanInvoice(business);

    const response = await business.post(`/invoices/${id}/retry`);

    expect(response.body).toMatchObject({status: 409, code: 'invalid_status'});
  });
});

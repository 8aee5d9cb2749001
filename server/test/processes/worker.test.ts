import {describe, expect, it, vi} from 'vitest';
import {renderScans} from '../../dev/documents/renderImages.ts';
import {renderInvoicePdf} from '../../dev/documents/renderInvoice.ts';
import {createProduceInvoice} from '../../dev/documents/samples/sampleDocuments.ts';
import {createBusiness, getBody} from '../support/clients.ts';
import {waitForExtraction} from '../support/extraction.ts';
import {getInvoice, uploadPages} from '../support/invoices.ts';
import {spawnWorker, terminateConnections} from '../support/processes.ts';
import {pool} from '../support/testContext.ts';

function renderProduceInvoice(date, tomatoPrice) {
  return renderInvoicePdf(createProduceInvoice(`HF-${date}`, date, tomatoPrice));
}

async function confirmFile(business, file) {
  const {id} = await waitForExtraction(business, await getBody(uploadPages(business, [file])));
  return getBody(business.post(`/invoices/${id}/confirm`));
}

async function waitForJobStart({id}) {
  const sql = 'SELECT FROM invoices WHERE id = $1 AND extraction_started_at IS NOT NULL';
  await vi.waitUntil(async () => (await pool.query(sql, [id])).rowCount, {timeout: 30_000, interval: 20});
}

/** Resolves while a worker is reading a scanned page. */
async function startExtraction() {
  const business = await createBusiness();
  const worker = await spawnWorker();
  const scans = await renderScans(await renderProduceInvoice('2025-03-14', '2.00'));
  const invoice = await getBody(uploadPages(business, scans));
  await waitForJobStart(invoice);
  return {business, worker, invoice};
}

function advanceJobPastTimeout({id}) {
  return pool.query(
    `UPDATE invoices SET extraction_started_at = extraction_started_at - interval '60 s' WHERE id = $1`,
    [id],
  );
}

describe('the worker process', {timeout: 120_000}, () => {
  it('turns two uploaded invoices into a 5% alert', async () => {
    const business = await createBusiness();
    await spawnWorker();
    await confirmFile(business, await renderProduceInvoice('2025-03-14', '2.00'));

    const {alerts} = await confirmFile(business, await renderProduceInvoice('2025-03-21', '2.10'));

    expect(alerts).toMatchObject([{productName: 'Tomatoes', changePct: '5'}]);
  });

  it('finishes its job on SIGTERM and exits with code 0', async () => {
    const {business, worker, invoice} = await startExtraction();

    expect(await worker.sendSignal('SIGTERM')).toEqual([0, null]);
    expect(await getInvoice(business, invoice)).toMatchObject({status: 'review'});
  });

  it('leaves an invoice that times out, with no lines, when it is killed', async () => {
    const {business, worker, invoice} = await startExtraction();

    await worker.sendSignal('SIGKILL');
    await advanceJobPastTimeout(invoice);

    expect(await getInvoice(business, invoice)).toMatchObject({
      status: 'failed',
      failureReason: 'timeout',
      lines: [],
    });
  });

  it("reads a killed worker's invoice on Retry", async () => {
    const {business, worker, invoice} = await startExtraction();
    await worker.sendSignal('SIGKILL');
    await advanceJobPastTimeout(invoice);
    await spawnWorker();

    await getBody(business.post(`/invoices/${invoice.id}/retry`));

    expect((await waitForExtraction(business, invoice)).lines).toHaveLength(3);
  });

  it('stores its result after its database connections are cut during the job', async () => {
    const {business, invoice} = await startExtraction();

    await terminateConnections('worker.ts');

    expect((await waitForExtraction(business, invoice)).lines).toHaveLength(3);
  });

  it('takes new jobs after its database connections are cut', async () => {
    const business = await createBusiness();
    await spawnWorker();

    await terminateConnections('worker.ts');

    const {pricePoints} = await confirmFile(business, await renderProduceInvoice('2025-03-14', '2.00'));
    expect(pricePoints).toHaveLength(3);
  });

  it('shares a queue with a second worker, and each invoice gets its own lines once', async () => {
    const business = await createBusiness();
    await Promise.all([spawnWorker(), spawnWorker()]);
    const prices = ['2.1', '2.2', '2.3', '2.4', '2.5', '2.6'];
    const files = await Promise.all(prices.map(price => renderProduceInvoice('2025-03-14', price)));

    const results = await Promise.all(files.map(file => confirmFile(business, file)));

    const unitPrices = results.map(({invoice}) => invoice.lines.map(line => Number(line.unitPrice)));
    expect(unitPrices).toEqual(prices.map(price => [Number(price), 1.2, 0.85]));
  });
});

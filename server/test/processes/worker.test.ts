import {describe, expect, it} from 'vitest';
import {renderInvoicePdf} from '../../dev/documents/renderInvoice.ts';
import {createProduceInvoice} from '../../dev/documents/samples/sampleDocuments.ts';
import {createBusiness, getBody} from '../support/clients.ts';
import {waitForExtraction} from '../support/extraction.ts';
import {getInvoice, uploadPages} from '../support/invoices.ts';
import {
  blockTableWrites,
  PROCESS_TEST_OPTIONS,
  refuseConnections,
  spawnWorker,
  terminateConnections,
} from '../support/processes.ts';
import {pool} from '../support/testContext.ts';

function renderProduceInvoice(date, tomatoPrice) {
  return renderInvoicePdf(createProduceInvoice(`HF-${date}`, date, tomatoPrice));
}

async function confirmFile(business, file) {
  const {id} = await waitForExtraction(business, await getBody(uploadPages(business, [file])));
  return getBody(business.post(`/invoices/${id}/confirm`));
}

/** Resolves while a worker is storing its result, which it cannot finish before block.release(). */
async function startBlockedJob() {
  const business = await createBusiness();
  const worker = await spawnWorker();
  const block = await blockTableWrites('invoice_pages');
  const invoice = await getBody(uploadPages(business, [await renderProduceInvoice('2025-03-14', '2.00')]));
  await block.waitForBlockedWrite();
  return {business, worker, invoice, block};
}

async function killWorkerDuringJob() {
  const {business, worker, invoice, block} = await startBlockedJob();
  await worker.sendSignal('SIGKILL');
  await block.release();
  await pool.query(
    `UPDATE invoices SET extraction_started_at = extraction_started_at - interval '60 s' WHERE id = $1`,
    [invoice.id],
  );
  return {business, invoice};
}

describe('the worker process', PROCESS_TEST_OPTIONS, () => {
  it('turns two uploaded invoices into a 5% alert', async () => {
    const business = await createBusiness();
    await spawnWorker();
    await confirmFile(business, await renderProduceInvoice('2025-03-14', '2.00'));

    const {alerts} = await confirmFile(business, await renderProduceInvoice('2025-03-21', '2.10'));

    expect(alerts).toMatchObject([{productName: 'Tomatoes', changePct: '5'}]);
  });

  it('finishes its job on SIGTERM and exits with code 0', async () => {
    const {business, worker, invoice, block} = await startBlockedJob();

    worker.sendSignal('SIGTERM');
    await worker.waitForLog('draining the current job');
    await block.release();

    expect(await worker.exit).toEqual([0, null]);
    expect(await getInvoice(business, invoice)).toMatchObject({status: 'review'});
  });

  it('leaves an invoice that times out, with no lines, when it is killed', async () => {
    const {business, invoice} = await killWorkerDuringJob();

    expect(await getInvoice(business, invoice)).toMatchObject({
      status: 'failed',
      failureReason: 'timeout',
      lines: [],
    });
  });

  it("reads a killed worker's invoice on Retry", async () => {
    const {business, invoice} = await killWorkerDuringJob();
    await spawnWorker();

    await getBody(business.post(`/invoices/${invoice.id}/retry`));

    expect((await waitForExtraction(business, invoice)).lines).toHaveLength(3);
  });

  it('stores its result after the database was unreachable during the job', async () => {
    const {business, worker, invoice, block} = await startBlockedJob();
    const allowConnections = await refuseConnections();

    await terminateConnections('worker.ts');
    await worker.waitForLog('not currently accepting connections');
    await allowConnections();
    await block.release();

    expect((await waitForExtraction(business, invoice)).lines).toHaveLength(3);
  });

  it('takes new jobs after its connections are cut while it releases a job', async () => {
    const {business, block} = await startBlockedJob();
    const queueBlock = await blockTableWrites('graphile_worker._private_jobs');
    await block.release();
    await queueBlock.waitForBlockedWrite();

    await terminateConnections('worker.ts');
    await queueBlock.release();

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

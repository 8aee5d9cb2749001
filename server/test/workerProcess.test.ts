import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import {describe, expect, it, onTestFinished, vi} from 'vitest';
import {renderScans} from '../dev/documents/renderImages.ts';
import {renderInvoicePdf} from '../dev/documents/renderInvoice.ts';
import {createProduceInvoice} from '../dev/documents/samples/sampleDocuments.ts';
import {createBusiness, getBody} from './support/clients.ts';
import {waitForExtraction} from './support/extraction.ts';
import {getInvoice, uploadPages} from './support/invoices.ts';
import {databaseUrl, pool} from './support/testContext.ts';

const WORKER_PATH = fileURLToPath(new URL('../src/worker.ts', import.meta.url));

async function spawnWorker() {
  const child = spawn(process.execPath, ['--import', 'tsx', WORKER_PATH], {
    env: {...process.env, DATABASE_URL: databaseUrl, LOG_LEVEL: 'info'},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  // The first log line reports that the worker is waiting for jobs.
  await once(child.stdout, 'data');
  return child;
}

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

describe('the worker process', {timeout: 120_000}, () => {
  it('turns two uploaded invoices into a 5% alert', async () => {
    const business = await createBusiness();
    await spawnWorker();
    await confirmFile(business, await renderProduceInvoice('2025-03-14', '2.00'));

    const {alerts} = await confirmFile(business, await renderProduceInvoice('2025-03-21', '2.10'));

    expect(alerts).toMatchObject([{productName: 'Tomatoes', changePct: '5'}]);
  });

  it('finishes its job on SIGTERM and exits with code 0', async () => {
    const business = await createBusiness();
    const child = await spawnWorker();
    const scans = await renderScans(await renderProduceInvoice('2025-03-14', '2.00'));
    const invoice = await getBody(uploadPages(business, scans));
    await waitForJobStart(invoice);

    child.kill('SIGTERM');

    expect(await once(child, 'exit')).toEqual([0, null]);
    expect(await getInvoice(business, invoice)).toMatchObject({status: 'review'});
  });
});

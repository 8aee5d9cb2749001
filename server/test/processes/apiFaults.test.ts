import {Agent} from 'node:http';
import {describe, expect, it, onTestFinished} from 'vitest';
import {startSmtpInbox} from '../../dev/smtpInbox.ts';
import {createBusiness, createClient, getBody} from '../support/clients.ts';
import {PHOTO} from '../support/extraction.ts';
import {createDraft, uploadPages} from '../support/invoices.ts';
import {createOrderFixture} from '../support/orders.ts';
import {selectRowsContaining} from '../support/populatedBusiness.ts';
import {
  blockTableWrites,
  PROCESS_TEST_OPTIONS,
  spawnApi,
  terminateConnections,
} from '../support/processes.ts';

/** Each write, with a table that it reaches after it has already written to others. */
const WRITES = [
  {title: 'an upload', tableName: 'invoice_files', send: client => uploadPages(client, [PHOTO])},
  {
    title: 'a confirmation',
    tableName: 'price_points',
    send: (client, {id}) => client.post(`/invoices/${id}/confirm`),
  },
];

/** Sends the write to a new API process, and calls `interrupt` while its transaction is half done. */
async function interruptWrite({tableName, send}, interrupt) {
  const business = await createBusiness();
  const draft = await createDraft(business);
  const rowsBefore = await selectRowsContaining(business.id);
  const sendWrite = (api?) =>
    send(createClient({...business.headers, 'Idempotency-Key': 'key-1'}, api?.url), draft);
  const api = await spawnApi();
  const block = await blockTableWrites(tableName);
  const outcome = sendWrite(api).catch(error => error);
  await block.waitForBlockedWrite();
  await interrupt(api);
  await block.release();
  return {api, business, rowsBefore, sendWrite, response: await outcome};
}

describe.each(WRITES)('$title', PROCESS_TEST_OPTIONS, write => {
  it('saves nothing when the API is killed', async () => {
    const {business, rowsBefore} = await interruptWrite(write, api => api.sendSignal('SIGKILL'));

    expect(await selectRowsContaining(business.id)).toEqual(rowsBefore);
  });

  it('succeeds when it is replayed on another server after the API is killed', async () => {
    const {sendWrite} = await interruptWrite(write, api => api.sendSignal('SIGKILL'));

    expect((await sendWrite()).ok).toBe(true);
  });

  it('gets 500 and saves nothing when the database connections are cut', async () => {
    const {business, rowsBefore, response} = await interruptWrite(write, () =>
      terminateConnections('main.ts'),
    );

    expect(response.status).toBe(500);
    expect(await selectRowsContaining(business.id)).toEqual(rowsBefore);
  });

  it('succeeds on the same process after the database connections are cut', async () => {
    const {api, sendWrite} = await interruptWrite(write, () => terminateConnections('main.ts'));

    expect((await sendWrite(api)).ok).toBe(true);
  });

  it('completes before the API exits on SIGTERM', async () => {
    const {api, response} = await interruptWrite(write, ({sendSignal, waitForLog}) => {
      sendSignal('SIGTERM');
      return waitForLog('draining requests');
    });

    expect(response.ok).toBe(true);
    expect(await api.exit).toEqual([0, null]);
  });
});

describe('a draining API', PROCESS_TEST_OPTIONS, () => {
  it('closes a keep-alive connection that keeps sending requests', async () => {
    const agent = new Agent({keepAlive: true, maxSockets: 1});
    const api = await spawnApi();
    const client = createClient((await createBusiness()).headers, api.url);
    const block = await blockTableWrites('suppliers');
    const responses = Promise.all([
      client.post('/suppliers', {name: 'Dale Dairy'}).agent(agent),
      client.get('/health').agent(agent),
    ]);
    await block.waitForBlockedWrite();

    api.sendSignal('SIGTERM');
    await api.waitForLog('draining requests');
    await block.release();

    expect((await responses)[1].headers.connection).toBe('close');
  });
});

describe('an order email', PROCESS_TEST_OPTIONS, () => {
  it('is refused while SMTP is stopped, and delivered once after it restarts', async () => {
    const stoppedInbox = await startSmtpInbox();
    const {url} = await spawnApi({SMTP_URL: stoppedInbox.smtpUrl});
    const {business, createOrder} = await createOrderFixture();
    const {id} = await createOrder();
    const sendEmail = () =>
      createClient(business.headers, url).post(`/orders/${id}/send-email`).set('Idempotency-Key', 'key-1');
    await stoppedInbox.close();

    expect((await sendEmail()).body.code).toBe('email_refused');

    const restartedInbox = await startSmtpInbox(Number(new URL(stoppedInbox.smtpUrl).port));
    onTestFinished(restartedInbox.close);
    await getBody(sendEmail());
    expect(restartedInbox.getMessages()).toHaveLength(1);
  });
});

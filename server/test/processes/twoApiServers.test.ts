import {afterAll, describe, expect, it} from 'vitest';
import {createBusiness, createClient, createEmail, getBody} from '../support/clients.ts';
import {buildLine, createDraft} from '../support/invoices.ts';
import {createOrderFixture} from '../support/orders.ts';
import {PROCESS_TEST_OPTIONS, spawnApi} from '../support/processes.ts';
import {inbox} from '../support/testContext.ts';

const apis = await Promise.all([0, 1].map(() => spawnApi({TRUSTED_PROXY_COUNT: '1'}, afterAll)));

/** A client of one server for an even index, and of the other for an odd one. */
function getClient(index, headers = {}) {
  return createClient(headers, apis[index % 2].url);
}

async function countRefusals(count, sendRequest) {
  const responses = await Promise.all(Array.from({length: count}, (_value, index) => sendRequest(index)));
  return responses.filter(({status}) => status === 429).length;
}

describe('two API servers on one database', PROCESS_TEST_OPTIONS, () => {
  it("raise the right alerts for concurrent confirmations of one product's invoices", async () => {
    const business = await createBusiness();
    const prices = ['2.00', '2.20', '2.20', '2.10', '2.40', '2.30', '2.30', '2.50'];
    const drafts = await Promise.all(
      prices.map((unitPrice, index) =>
        createDraft(business, {date: `2025-03-0${index + 1}`, lines: [buildLine({unitPrice})]}),
      ),
    );

    await Promise.all(
      drafts
        .reverse()
        .map(({id}, index) => getBody(getClient(index, business.headers).post(`/invoices/${id}/confirm`))),
    );

    const {items} = await getBody(business.get('/alerts'));
    expect(items.map(({date}) => date)).toEqual(['2025-03-08', '2025-03-05', '2025-03-02']);
  });

  it('deliver one email for a send that reaches both', async () => {
    const {business, supplier, createOrder} = await createOrderFixture();
    const {id} = await createOrder();
    const headers = {...business.headers, 'Idempotency-Key': 'key-1'};

    await Promise.all(
      [0, 1].map(index => getBody(getClient(index, headers).post(`/orders/${id}/send-email`))),
    );

    expect(inbox.getMessages(supplier.email)).toHaveLength(1);
  });

  it('share the limit of 5 codes for an address', async () => {
    const email = createEmail();

    const refusalCount = await countRefusals(8, index =>
      getClient(index, {'X-Forwarded-For': `192.0.2.${index}`}).post('/auth/code', {email}),
    );

    expect(refusalCount).toBe(3);
  });

  it("share the limit of 60 codes for the IP address that the proxy adds, whatever the client's header says", async () => {
    const refusalCount = await countRefusals(62, index =>
      getClient(index, {'X-Forwarded-For': `192.0.2.${index}, 198.51.100.7`}).post('/auth/code', {
        email: createEmail(),
      }),
    );

    expect(refusalCount).toBe(2);
  });
});

describe('an API server with no proxy configured', PROCESS_TEST_OPTIONS, () => {
  it('ignores X-Forwarded-For', async () => {
    const {url} = await spawnApi();

    const refusalCount = await countRefusals(62, index =>
      createClient({'X-Forwarded-For': `203.0.113.${index}`}, url).post('/auth/code', {email: createEmail()}),
    );

    expect(refusalCount).toBe(2);
  });
});

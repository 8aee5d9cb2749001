import {describe, expect, it} from 'vitest';
import {getBody} from '../../../test/support/clients.ts';
import {createOrderFixture} from '../../../test/support/orders.ts';
import {inbox, pool} from '../../../test/support/testContext.ts';
import {MAX_DAILY_EMAIL_COUNT} from '../supplierEmails/delivery.ts';

async function createDraft({orderFields = {}, ...options} = {}) {
  const {business, supplier, createOrder} = await createOrderFixture(options);
  const order = await createOrder(orderFields);
  return {
    business,
    supplier,
    order,
    sendEmail: (body?) =>
      business.post(`/orders/${order.id}/send-email`, body).set('Idempotency-Key', 'key-1'),
    getMessages: () => inbox.getMessages(supplier.email),
  };
}

describe('emailing an order', () => {
  it('marks the order sent', async () => {
    const {sendEmail} = await createDraft();

    expect(await getBody(sendEmail())).toMatchObject({
      status: 'sent',
      channel: 'email',
      sentAt: expect.any(String),
    });
  });

  it('has the lines in the text and HTML parts', async () => {
    const {sendEmail, getMessages} = await createDraft();

    await getBody(sendEmail());

    const lineText = expect.stringContaining('10 kg Tomatoes');
    expect(getMessages()).toMatchObject([{text: lineText, html: lineText}]);
  });

  it('has the business as display name and the sender as Reply-To', async () => {
    const {business, sendEmail, getMessages} = await createDraft({businessFields: {name: 'Café "Sol", Ltd'}});

    await getBody(sendEmail());

    expect(getMessages()[0].parsedMail).toMatchObject({
      from: {value: [{name: 'Café "Sol", Ltd', address: 'mail@pricelark.example'}]},
      replyTo: {text: business.email},
    });
  });

  it("adds no header from the business's name", async () => {
    const {sendEmail, getMessages} = await createDraft({
      businessFields: {name: 'Sol\r\nBcc: other@test.example'},
    });

    await getBody(sendEmail());

    expect(getMessages()[0].parsedMail.headers.has('bcc')).toBe(false);
  });

  it('adds no markup from the note', async () => {
    const {sendEmail, getMessages} = await createDraft({orderFields: {note: '<img src=x>'}});

    await getBody(sendEmail());

    expect(getMessages()[0].html).toContain('&lt;img src=x&gt;');
  });

  it('delivers one email and returns one result for overlapping and later replays', async () => {
    const {sendEmail, getMessages} = await createDraft();

    const results = await Promise.all([1, 2, 3].map(() => getBody(sendEmail({version: 1}))));
    results.push(await getBody(sendEmail({version: 1})));

    expect(getMessages()).toHaveLength(1);
    expect(results).toEqual(Array(4).fill(results[0]));
  });

  it('reports an interrupted attempt as unknown, and sends nothing', async () => {
    const {business, order, sendEmail, getMessages} = await createDraft();
    await pool.query(
      `INSERT INTO email_attempts (business_id, user_id, idempotency_key, created_at)
       VALUES ($1, $2, 'key-1', now() - interval '1 minute')`,
      [business.id, order.createdBy],
    );

    expect((await sendEmail()).body).toMatchObject({status: 422, code: 'email_outcome_unknown'});
    expect(getMessages()).toEqual([]);
  });

  it('keeps the order a draft when SMTP refuses', async () => {
    const {business, order, sendEmail} = await createDraft({
      supplierFields: {email: 'orders@refused.example'},
    });

    expect((await sendEmail()).body).toMatchObject({status: 422, code: 'email_refused'});
    expect((await getBody(business.get(`/orders/${order.id}`))).status).toBe('draft');
  });

  it('sends nothing with the Idempotency-Key of another request', async () => {
    const {business, sendEmail, getMessages} = await createDraft();
    await getBody(business.post('/categories', {name: 'Dairy'}).set('Idempotency-Key', 'key-1'));

    expect((await sendEmail()).body.code).toBe('idempotency_key_reused');
    expect(getMessages()).toEqual([]);
  });

  it('refuses a supplier without an email', async () => {
    const {sendEmail} = await createDraft({supplierFields: {email: null}});

    expect((await sendEmail()).body.code).toBe('supplier_has_no_email');
  });

  it('refuses a stale version', async () => {
    const {business, order, sendEmail} = await createDraft();
    await getBody(business.patch(`/orders/${order.id}`, {version: 1, note: 'Changed'}));

    expect((await sendEmail({version: 1})).body.code).toBe('version_conflict');
  });

  it('refuses past the daily limit', async () => {
    const {business, sendEmail} = await createDraft();
    await pool.query('INSERT INTO email_attempts (business_id) SELECT $1 FROM generate_series(1, $2)', [
      business.id,
      MAX_DAILY_EMAIL_COUNT,
    ]);

    expect((await sendEmail()).body).toMatchObject({status: 422, code: 'email_limit_reached'});
  });
});

describe('emailing a price inquiry', () => {
  it("delivers the user's text once when replayed", async () => {
    const {business, supplier, getMessages} = await createDraft();
    const sendInquiry = () =>
      getBody(
        business
          .post(`/suppliers/${supplier.id}/price-inquiries`, {text: 'Why 2.10?'})
          .set('Idempotency-Key', 'key-1'),
      );

    await sendInquiry();
    await sendInquiry();

    expect(getMessages()).toMatchObject([{text: expect.stringContaining('Why 2.10?')}]);
  });
});

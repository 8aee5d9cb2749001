import {describe, expect, it} from 'vitest';
import {createBusiness, getBody} from '../../../test/support/clients.ts';
import {uploadPhoto} from '../../../test/support/extraction.ts';
import {getInvoice} from '../../../test/support/invoices.ts';
import {selectRowsContaining} from '../../../test/support/populatedBusiness.ts';
import {pool} from '../../../test/support/testContext.ts';
import {runMaintenance} from './maintenance.ts';

/** Creates an invoice with an Idempotency-Key, deletes it, and runs maintenance dayCount days later. */
async function deleteInvoiceDaysAgo(dayCount) {
  const business = await createBusiness();
  const number = `INV-${business.id}`;
  const sendCreation = () => business.post('/invoices', {number}).set('Idempotency-Key', 'key-1');
  const {id} = await getBody(sendCreation());
  await getBody(business.delete(`/invoices/${id}`));
  await pool.query(
    'UPDATE idempotency_keys SET created_at = now() - make_interval(days => $2) WHERE business_id = $1',
    [business.id, dayCount],
  );
  await runMaintenance(pool);
  return {number, sendCreation};
}

describe("a deleted invoice's stored result", () => {
  it('is returned to a replay after 29 days', async () => {
    const {number, sendCreation} = await deleteInvoiceDaysAgo(29);

    expect(await getBody(sendCreation())).toMatchObject({number});
  });

  it('is erased after 31 days', async () => {
    const {number} = await deleteInvoiceDaysAgo(31);

    expect(await selectRowsContaining(number)).toEqual([]);
  });

  it('still prevents a second creation after 31 days', async () => {
    const {sendCreation} = await deleteInvoiceDaysAgo(31);

    expect((await sendCreation()).body.code).toBe('id_conflict');
  });
});

describe('an invoice that waits while other jobs start', () => {
  it.each([
    ['failed', 'was taken by a worker that died', 1],
    ['processing', 'is still in the queue', 0],
  ])('is %s when its job %s', async (expectedStatus, _title, attemptCount) => {
    const business = await createBusiness();
    const invoice = await uploadPhoto(business);
    await pool.query(
      `UPDATE graphile_worker._private_jobs
       SET attempts = $2, locked_at = CASE WHEN $2 > 0::smallint THEN now() - interval '60 s' END
       WHERE payload ->> 'invoiceId' = $1`,
      [invoice.id, attemptCount],
    );
    await pool.query('UPDATE extraction_activity SET last_job_started_at = now()');

    await runMaintenance(pool);

    expect((await getInvoice(business, invoice)).status).toBe(expectedStatus);
  });
});

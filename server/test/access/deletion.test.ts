import {describe, expect, it} from 'vitest';
import {getBody} from '../support/clients.ts';
import {confirmPurchase} from '../support/invoices.ts';
import {createPopulatedBusiness, selectRowsContaining} from '../support/populatedBusiness.ts';

describe("deleting an owner's account", () => {
  it('leaves no row or image of the business', async () => {
    const {owner, ids} = await createPopulatedBusiness();
    await getBody(owner.post(`/orders/${ids.orders}/send-email`).set('Idempotency-Key', 'key-1'));

    await getBody(owner.delete('/me'));

    expect(await selectRowsContaining(owner.id)).toEqual([]);
  });

  it("leaves no row with the owner's email", async () => {
    const {owner} = await createPopulatedBusiness();

    await getBody(owner.delete('/me'));

    expect(await selectRowsContaining(owner.email)).toEqual([]);
  });

  it('leaves another business unchanged', async () => {
    const [deleted, other] = [await createPopulatedBusiness(), await createPopulatedBusiness()];
    const rowsBefore = await selectRowsContaining(other.owner.id);

    await getBody(deleted.owner.delete('/me'));

    expect(await selectRowsContaining(other.owner.id)).toEqual(rowsBefore);
  });
});

describe("deleting a staff member's account", () => {
  it('keeps the invoices that they entered', async () => {
    const {owner, staff} = await createPopulatedBusiness();
    const {invoice} = await confirmPurchase(staff);

    await getBody(staff.delete('/me'));

    expect(await getBody(owner.get(`/invoices/${invoice.id}`))).toMatchObject({
      status: 'confirmed',
      createdBy: null,
    });
  });
});

describe('deleting a business', () => {
  it('leaves no row or image of it', async () => {
    const {owner} = await createPopulatedBusiness();

    await getBody(owner.delete(`/businesses/${owner.id}`));

    expect(await selectRowsContaining(owner.id)).toEqual([]);
  });
});

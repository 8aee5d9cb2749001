import {describe, expect, it} from 'vitest';
import {getBody} from '../../../test/support/clients.ts';
import {createOrderFixture} from '../../../test/support/orders.ts';

async function confirmPurchase({business, supplier, product}, {date = '2026-03-01', ...lineFields} = {}) {
  const line = {
    rawDescription: 'Tomatoes',
    productId: product.id,
    quantity: '10',
    unit: 'kg',
    unitPrice: '2',
    ...lineFields,
  };
  const lines = [{...line, lineTotal: String(Number(line.quantity) * Number(line.unitPrice))}];
  const invoice = await getBody(business.post('/invoices', {supplierId: supplier.id, date, lines}));
  await getBody(business.post(`/invoices/${invoice.id}/confirm`));
}

const changeOrder = (business, {id, version}, changes) =>
  business.patch(`/orders/${id}`, {version, ...changes});

describe('order numbers', () => {
  it('gives 50 concurrent orders 50 consecutive numbers', async () => {
    const {createOrder} = await createOrderFixture();

    const orders = await Promise.all(Array.from({length: 50}, () => createOrder()));

    const year = new Date().getUTCFullYear();
    const expectedNumbers = orders.map((_order, index) => `PO-${year}-${String(index + 1).padStart(4, '0')}`);
    expect(orders.map(({number}) => number).sort()).toEqual(expectedNumbers);
  });

  it('counts each business separately', async () => {
    await (await createOrderFixture()).createOrder();

    const order = await (await createOrderFixture()).createOrder();

    expect(order.number).toMatch(/-0001$/);
  });
});

describe('the estimate', () => {
  it("uses the supplier's last price, in the ordered unit", async () => {
    const fixture = await createOrderFixture();
    await confirmPurchase(fixture, {date: '2026-03-08', unitPrice: '2.5'});
    await confirmPurchase(fixture, {date: '2026-03-01', unitPrice: '2'});

    const order = await fixture.createOrder({lines: [{...fixture.line, quantity: '500', unit: 'g'}]});

    expect(order).toMatchObject({estimatedTotal: '1.25', unpricedLineCount: 0});
  });

  it('counts the lines that have no price', async () => {
    const {createOrder} = await createOrderFixture();

    expect(await createOrder()).toMatchObject({estimatedTotal: '0.00', unpricedLineCount: 1});
  });

  it('keeps the prices of a sent order', async () => {
    const fixture = await createOrderFixture();
    await confirmPurchase(fixture, {unitPrice: '2'});
    const order = await getBody(changeOrder(fixture.business, await fixture.createOrder(), {status: 'sent'}));
    await confirmPurchase(fixture, {date: '2026-03-08', unitPrice: '3'});

    const receivedOrder = await getBody(changeOrder(fixture.business, order, {status: 'received'}));

    expect(receivedOrder.estimatedTotal).toBe('20.00');
  });
});

describe('changing an order', () => {
  it('records a WhatsApp hand-off', async () => {
    const {business, createOrder} = await createOrderFixture();

    const order = await getBody(changeOrder(business, await createOrder(), {status: 'sent'}));

    expect(order).toMatchObject({status: 'sent', channel: 'whatsapp', sentAt: expect.any(String)});
  });

  it('records no channel for a text that was copied or shared', async () => {
    const {business, createOrder} = await createOrderFixture();

    const order = await getBody(changeOrder(business, await createOrder(), {status: 'sent', channel: null}));

    expect(order).toMatchObject({status: 'sent', channel: null, sentAt: expect.any(String)});
  });

  it('records the channel of a second hand-off', async () => {
    const {business, createOrder} = await createOrderFixture();
    const order = await getBody(changeOrder(business, await createOrder(), {status: 'sent', channel: null}));

    const resentOrder = await getBody(changeOrder(business, order, {status: 'sent', channel: 'whatsapp'}));

    expect(resentOrder.channel).toBe('whatsapp');
  });

  it('keeps channel and sentAt when a received order is reopened', async () => {
    const {business, createOrder} = await createOrderFixture();
    const order = await getBody(changeOrder(business, await createOrder(), {status: 'sent', channel: null}));
    const receivedOrder = await getBody(changeOrder(business, order, {status: 'received'}));

    const reopenedOrder = await getBody(changeOrder(business, receivedOrder, {status: 'sent'}));

    expect(reopenedOrder).toMatchObject({channel: null, sentAt: order.sentAt});
  });

  it('clears the channel when a sent order returns to draft', async () => {
    const {business, createOrder} = await createOrderFixture();
    const sentOrder = await getBody(changeOrder(business, await createOrder(), {status: 'sent'}));

    expect(await getBody(changeOrder(business, sentOrder, {status: 'draft'}))).toMatchObject({
      channel: null,
      sentAt: null,
    });
  });

  it("refuses to change a sent order's lines", async () => {
    const {business, line, createOrder} = await createOrderFixture();
    const sentOrder = await getBody(changeOrder(business, await createOrder(), {status: 'sent'}));

    expect((await changeOrder(business, sentOrder, {lines: [line, line]})).body.code).toBe('invalid_status');
  });

  it('refuses to send an order without lines', async () => {
    const {business, createOrder} = await createOrderFixture();

    const response = await changeOrder(business, await createOrder({lines: []}), {status: 'sent'});

    expect(response.body.errors).toMatchObject([{path: 'lines', code: 'required'}]);
  });

  it('refuses a stale version', async () => {
    const {business, createOrder} = await createOrderFixture();
    const order = await createOrder();
    await getBody(changeOrder(business, order, {note: 'First'}));

    expect((await changeOrder(business, order, {note: 'Second'})).body.code).toBe('version_conflict');
  });
});

describe('listing orders', () => {
  it.each([
    ['0001', 1],
    ['GREENFÍELD', 1],
    ['tomat', 1],
    ['20,00', 1],
    ['lemons', 0],
    ['%', 0],
  ])('finds for the search "%s" %i order', async (search, expectedCount) => {
    const fixture = await createOrderFixture();
    await confirmPurchase(fixture);
    await fixture.createOrder();

    expect((await getBody(fixture.business.get('/orders', {search}))).items).toHaveLength(expectedCount);
  });

  it('filters by status', async () => {
    const {business, createOrder} = await createOrderFixture();
    await createOrder();
    const {id} = await getBody(changeOrder(business, await createOrder(), {status: 'sent'}));

    expect((await getBody(business.get('/orders', {status: 'sent'}))).items).toMatchObject([{id}]);
  });

  it('continues from the cursor', async () => {
    const {business, createOrder} = await createOrderFixture();
    const {id} = await createOrder();
    await createOrder();
    const {nextCursor} = await getBody(business.get('/orders', {limit: 1}));

    expect(await getBody(business.get('/orders', {limit: 1, cursor: nextCursor}))).toMatchObject({
      items: [{id}],
      nextCursor: null,
    });
  });
});

describe('the order guide', () => {
  it('gives the last price, last unit and median quantity', async () => {
    const fixture = await createOrderFixture();
    await confirmPurchase(fixture, {date: '2026-03-01', quantity: '12'});
    await confirmPurchase(fixture, {date: '2026-03-08', quantity: '10'});
    await confirmPurchase(fixture, {date: '2026-03-15', quantity: '40', unitPrice: '2.5'});

    const {items} = await getBody(fixture.business.get(`/suppliers/${fixture.supplier.id}/order-guide`));

    expect(items).toMatchObject([
      {unit: 'kg', unitPrice: expect.stringMatching(/^2\.50*$/), medianQuantity: '12'},
    ]);
  });

  it('rounds a catch weight', async () => {
    const fixture = await createOrderFixture();
    await confirmPurchase(fixture, {date: '2026-03-01', quantity: '4.372'});

    const {items} = await getBody(fixture.business.get(`/suppliers/${fixture.supplier.id}/order-guide`));

    expect(items).toMatchObject([{medianQuantity: '4.5'}]);
  });

  it('marks a product as regular when at least half of the recent invoices have it', async () => {
    const fixture = await createOrderFixture();
    const saffron = await getBody(fixture.business.post('/products', {name: 'Saffron', baseUnit: 'kg'}));
    await confirmPurchase(fixture, {date: '2026-03-01'});
    await confirmPurchase(fixture, {date: '2026-03-08'});
    await confirmPurchase(fixture, {date: '2026-03-15', rawDescription: 'Saffron', productId: saffron.id});

    const {items} = await getBody(fixture.business.get(`/suppliers/${fixture.supplier.id}/order-guide`));

    expect(items).toMatchObject([
      {productId: fixture.product.id, isRegular: true},
      {productId: saffron.id, isRegular: false},
    ]);
  });
});

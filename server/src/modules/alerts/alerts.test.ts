import {describe, expect, it} from 'vitest';
import {createCatalogFixture, getDateDaysAgo} from '../../../test/support/catalog.ts';
import {getBody} from '../../../test/support/clients.ts';

async function createAlertFixture() {
  const fixture = await createCatalogFixture();

  /** Creates a product whose price rises from 2.00 to 2.10, and returns its alert. */
  async function createAlert(productName, {daysAgo = 0, ...fields} = {}) {
    const {id: productId} = await fixture.createProduct(productName);
    await fixture.confirmPurchase('2.00', {productId, daysAgo: daysAgo + 1, ...fields});
    const {alerts} = await fixture.confirmPurchase('2.10', {productId, daysAgo, ...fields});
    return alerts[0];
  }

  /** Reads one alert a page, so that every order is also checked across cursors. */
  async function listProductNames(query = {}) {
    const {items, nextCursor} = await fixture.read('/alerts', {...query, limit: 1});
    const names = items.map(alert => alert.productName);
    return nextCursor ? [...names, ...(await listProductNames({...query, cursor: nextCursor}))] : names;
  }

  return {...fixture, createAlert, listProductNames};
}

describe('an alert', () => {
  it('names both invoices', async () => {
    const {read, confirmPurchase} = await createAlertFixture();
    await confirmPurchase('2.00', {number: 'A', daysAgo: 7});
    await confirmPurchase('2.10', {number: 'B'});

    expect((await read('/alerts')).items).toMatchObject([
      {
        previousInvoiceNumber: 'A',
        previousDate: getDateDaysAgo(7),
        invoiceNumber: 'B',
        date: getDateDaysAgo(0),
      },
    ]);
  });

  it('follows its invoice into another currency and tax basis', async () => {
    const {business, read, confirmPurchase} = await createCatalogFixture();
    const otherSeries = {currency: 'EUR', pricesIncludeTax: true};
    await confirmPurchase('1.90', {daysAgo: 2, ...otherSeries});
    await confirmPurchase('2.00', {daysAgo: 1});
    const {invoice} = await confirmPurchase('2.10');

    await getBody(business.patch(`/invoices/${invoice.id}`, {version: invoice.version, ...otherSeries}));

    expect((await read('/alerts')).items).toMatchObject([
      {currency: 'EUR', includesTax: true, previousPrice: '1.9'},
    ]);
  });

  it('ends recentPrices at its own price', async () => {
    const {read, confirmPurchase} = await createAlertFixture();
    await confirmPurchase('2.00', {daysAgo: 2});
    await confirmPurchase('2.10', {daysAgo: 1});
    await confirmPurchase('1.50');

    expect((await read('/alerts')).items[0].recentPrices).toEqual(['2', '2.1']);
  });

  it('costs the difference on the monthly quantity from that supplier alone', async () => {
    const {createSupplier, confirmPurchase} = await createAlertFixture();
    const otherSupplier = await createSupplier('Moor Farm');
    await confirmPurchase('7.00', {supplierId: otherSupplier.id, quantity: '500'});
    await confirmPurchase('7.20', {daysAgo: 7, quantity: '30'});

    const {alerts} = await confirmPurchase('8.10', {quantity: '30'});

    expect(alerts[0].monthlyCost).toBe('54.00');
  });

  it('has no monthly cost without a purchase in the last 90 days', async () => {
    const {createAlert} = await createAlertFixture();

    expect(await createAlert('Milk', {daysAgo: 90})).toMatchObject({monthlyCost: null});
  });

  it("offers another supplier's last price, not its lowest", async () => {
    const {createSupplier, confirmPurchase} = await createAlertFixture();
    const {id: supplierId} = await createSupplier('Moor Farm');
    await confirmPurchase('6.00', {supplierId, daysAgo: 20});
    await confirmPurchase('7.45', {supplierId, daysAgo: 10});
    await confirmPurchase('7.20', {daysAgo: 7});

    const {alerts} = await confirmPurchase('8.10');

    expect(alerts[0].cheaperSupplier).toEqual({
      supplierId,
      supplierName: 'Moor Farm',
      normalizedPrice: '7.45',
      date: getDateDaysAgo(10),
    });
  });
});

describe('listing alerts', () => {
  it('orders by invoice date, newest first', async () => {
    const {createAlert, listProductNames} = await createAlertFixture();
    await createAlert('Milk', {daysAgo: 1});
    await createAlert('Eggs', {daysAgo: 5});
    await createAlert('Cream');

    expect(await listProductNames()).toEqual(['Cream', 'Milk', 'Eggs']);
  });

  it.each(['date', 'cost'])('lists only alerts created after createdAfter, with sort=%s', async sort => {
    const {createAlert, listProductNames} = await createAlertFixture();
    const {createdAt} = await createAlert('Butter');
    await createAlert('Lemons', {daysAgo: 10});

    expect(await listProductNames({sort, createdAfter: createdAt})).toEqual(['Lemons']);
  });

  it('orders by monthly cost, with other currencies last', async () => {
    const {createAlert, listProductNames} = await createAlertFixture();
    await createAlert('Milk', {quantity: '9'});
    await createAlert('Brie', {quantity: '900', currency: 'USD'});
    await createAlert('Eggs', {quantity: '100', daysAgo: 5});

    expect(await listProductNames({sort: 'cost'})).toEqual(['Eggs', 'Milk', 'Brie']);
  });

  it.each(['date', 'cost'])('omits read alerts from the unread list by %s', async sort => {
    const {business, createAlert, listProductNames} = await createAlertFixture();
    const alert = await createAlert('Milk');
    await createAlert('Eggs');

    await getBody(business.patch(`/alerts/${alert.id}`, {read: true}));

    expect(await listProductNames({unread: true, sort})).toEqual(['Eggs']);
  });
});

describe('marking all alerts read', () => {
  it('covers alerts beyond the first page', async () => {
    const {business, read, createAlert, listProductNames} = await createAlertFixture();
    await createAlert('Milk');
    await createAlert('Eggs', {daysAgo: 5});
    const {latestUnreadCreatedAt} = await read('/alerts', {limit: 1});

    await getBody(business.post('/alerts/mark-all-read', {createdUntil: latestUnreadCreatedAt}));

    expect(await listProductNames({unread: true})).toEqual([]);
  });

  it('leaves a back-dated alert unread when it was created after the list was read', async () => {
    const {business, read, createAlert, listProductNames} = await createAlertFixture();
    await createAlert('Milk');
    const {latestUnreadCreatedAt} = await read('/alerts');
    await createAlert('Eggs', {daysAgo: 5});

    await getBody(business.post('/alerts/mark-all-read', {createdUntil: latestUnreadCreatedAt}));

    expect(await listProductNames({unread: true})).toEqual(['Eggs']);
  });

  it('leaves an alert unread when its prices changed after the list was read', async () => {
    const {business, read, confirmPurchase, createAlert, listProductNames} = await createAlertFixture();
    const {productId} = await createAlert('Milk');
    const {latestUnreadCreatedAt} = await read('/alerts');
    await confirmPurchase('1.00', {productId, daysAgo: 1});

    await getBody(business.post('/alerts/mark-all-read', {createdUntil: latestUnreadCreatedAt}));

    expect(await listProductNames({unread: true})).toEqual(['Milk']);
  });
});

import {describe, expect, it} from 'vitest';
import {createCatalogFixture, getFieldErrors} from '../../../test/support/catalog.ts';
import {getBody} from '../../../test/support/clients.ts';

/** `source` is merged into the fixture's product. */
async function createMergeFixture(sourceFields = {}) {
  const fixture = await createCatalogFixture();
  const source = await fixture.createProduct('Unsalted butter', sourceFields);
  const merge = (targetId = fixture.product.id, sourceId = source.id) =>
    fixture.business.post(`/products/${sourceId}/merge`, {targetId});
  return {...fixture, source, merge};
}

describe('merging products', () => {
  it('lists only the product that remains', async () => {
    const {read, merge} = await createMergeFixture();

    await getBody(merge());

    expect((await read('/products')).items).toMatchObject([{name: 'Butter'}]);
  });

  it('resolves the old id through two merges', async () => {
    const {product, source, read, createProduct, merge} = await createMergeFixture();
    const lastTarget = await createProduct('Best butter');

    await getBody(merge());
    await getBody(merge(lastTarget.id, product.id));

    expect(await read(`/products/${source.id}`)).toMatchObject({id: lastTarget.id});
  });

  it('raises the alert between two histories, in the remaining base unit', async () => {
    const {product, source, read, confirmPurchase, merge} = await createMergeFixture({baseUnit: 'g'});
    await confirmPurchase('2.00', {daysAgo: 1});
    await confirmPurchase('2.10', {productId: source.id});

    await getBody(merge());

    expect((await read('/alerts')).items).toMatchObject([
      {productId: product.id, previousPrice: '2', newPrice: '2.1'},
    ]);
  });

  it("raises the alert of the remaining product's next invoice", async () => {
    const {source, read, confirmPurchase, merge} = await createMergeFixture();
    await confirmPurchase('2.00', {productId: source.id, daysAgo: 1});
    const {invoice} = await confirmPurchase('2.10');

    await getBody(merge());

    expect((await read('/alerts')).items).toMatchObject([{invoiceId: invoice.id, previousPrice: '2'}]);
  });

  it('gives one weighted price to an invoice that had both products', async () => {
    const {product, source, read, confirmInvoice, merge} = await createMergeFixture();
    await confirmInvoice([
      {quantity: '3', unitPrice: '2.00'},
      {productId: source.id, quantity: '1', unitPrice: '4.00'},
    ]);

    await getBody(merge());

    expect((await read(`/products/${product.id}/prices`)).items).toMatchObject([{normalizedPrice: '2.5'}]);
  });

  it('keeps a read alert read', async () => {
    const {business, source, read, confirmPurchase, merge} = await createMergeFixture();
    await confirmPurchase('2.00', {productId: source.id, daysAgo: 1});
    const {alerts} = await confirmPurchase('2.10', {productId: source.id});
    await getBody(business.patch(`/alerts/${alerts[0].id}`, {read: true}));

    await getBody(merge());

    expect((await read('/alerts')).items).toMatchObject([{productName: 'Butter', read: true}]);
  });

  it('moves aliases', async () => {
    const {business, source, merge} = await createMergeFixture();
    await getBody(business.post(`/products/${source.id}/aliases`, {text: 'Beurre'}));

    expect(await getBody(merge())).toMatchObject({aliases: ['Beurre']});
  });

  it('moves order lines', async () => {
    const {business, supplier, product, source, read, merge} = await createMergeFixture();
    const lines = [{productId: source.id, quantity: '1', unit: 'kg'}];
    const order = await getBody(business.post('/orders', {supplierId: supplier.id, lines}));

    await getBody(merge());

    expect((await read(`/orders/${order.id}`)).lines).toMatchObject([{productId: product.id}]);
  });

  it('refuses base units that do not convert', async () => {
    const {merge} = await createMergeFixture({baseUnit: 'case'});

    expect(getFieldErrors(await merge())).toEqual([{path: 'targetId', code: 'invalid'}]);
  });

  it('refuses to merge a product back into one that it absorbed', async () => {
    const {product, source, merge} = await createMergeFixture();
    await getBody(merge());

    expect(getFieldErrors(await merge(source.id, product.id))).toEqual([
      {path: 'targetId', code: 'duplicate'},
    ]);
  });

  it("refuses another business's product", async () => {
    const {merge} = await createMergeFixture();
    const {product} = await createCatalogFixture();

    expect(getFieldErrors(await merge(product.id))).toEqual([{path: 'targetId', code: 'not_found'}]);
  });
});

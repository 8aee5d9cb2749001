import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {createCatalogFixture, getFieldErrors} from '../../../test/support/catalog.ts';
import {getBody} from '../../../test/support/clients.ts';

const getNames = page => page.items.map(item => item.name);

describe('saving a product', () => {
  it('keeps the given id even when the name exists', async () => {
    const {createProduct} = await createCatalogFixture();
    const id = randomUUID();

    expect(await createProduct('Butter', {id})).toMatchObject({id});
  });

  it("refuses another business's category", async () => {
    const {business} = await createCatalogFixture();
    const category = await (await createCatalogFixture()).createCategory('Dairy');

    const response = await business.post('/products', {name: 'Milk', baseUnit: 'l', categoryId: category.id});

    expect(getFieldErrors(response)).toEqual([{path: 'categoryId', code: 'not_found'}]);
  });

  it('recomputes prices and alerts in a new base unit', async () => {
    const {business, product, read, confirmPurchase} = await createCatalogFixture();
    await confirmPurchase('1.10', {daysAgo: 1});
    await confirmPurchase('1.14');

    await getBody(business.patch(`/products/${product.id}`, {baseUnit: 'g'}));

    expect((await read('/alerts')).items).toMatchObject([{previousPrice: '0.0011', newPrice: '0.00114'}]);
  });

  it('restores prices when a base unit that does not convert is changed back', async () => {
    const {business, product, confirmPurchase} = await createCatalogFixture();
    await confirmPurchase('2.00');

    const inCases = await getBody(business.patch(`/products/${product.id}`, {baseUnit: 'case'}));
    const inKilograms = await getBody(business.patch(`/products/${product.id}`, {baseUnit: 'kg'}));

    expect([inCases.lastPrice, inKilograms.lastPrice]).toMatchObject([null, {normalizedPrice: '2'}]);
  });
});

describe('deleting a product', () => {
  it('deletes an unused product', async () => {
    const {business, product, read} = await createCatalogFixture();

    await getBody(business.delete(`/products/${product.id}`));

    expect(getNames(await read('/products'))).toEqual([]);
  });

  it('refuses a product on an invoice', async () => {
    const {business, product, confirmPurchase} = await createCatalogFixture();
    await confirmPurchase('2.00');

    expect((await business.delete(`/products/${product.id}`)).body.code).toBe('record_in_use');
  });
});

describe('listing products', () => {
  it('finds a product by its new name after a rename', async () => {
    const {business, product, read, createProduct} = await createCatalogFixture();
    await createProduct('Milk');

    await getBody(business.patch(`/products/${product.id}`, {name: 'Crème fraîche'}));

    expect(getNames(await read('/products', {search: 'FRAICH'}))).toEqual(['Crème fraîche']);
  });

  it('filters by a category or by having none', async () => {
    const {read, createProduct, createCategory} = await createCatalogFixture();
    const category = await createCategory('Dairy');
    await createProduct('Milk', {categoryId: category.id});

    expect(getNames(await read('/products', {categoryId: category.id}))).toEqual(['Milk']);
    expect(getNames(await read('/products', {categoryId: 'uncategorized'}))).toEqual(['Butter']);
  });

  it('takes the change and trend from the series of the last price alone', async () => {
    const {read, createSupplier, confirmPurchase} = await createCatalogFixture();
    const otherSupplier = await createSupplier('Moor Farm');
    await confirmPurchase('2.00', {daysAgo: 3});
    await confirmPurchase('5.00', {daysAgo: 2, supplierId: otherSupplier.id});
    await confirmPurchase('6.00', {daysAgo: 1, pricesIncludeTax: true});
    await confirmPurchase('1.90');

    const {items} = await read('/products');

    expect(items[0].lastPrice).toMatchObject({
      normalizedPrice: '1.9',
      changePct: '-5.0000',
      recentPrices: ['2', '1.9'],
    });
  });
});

describe('assigning a category', () => {
  it('sets the category of every product', async () => {
    const {business, product, read, createProduct, createCategory} = await createCatalogFixture();
    const [milk, category] = [await createProduct('Milk'), await createCategory('Dairy')];

    await getBody(
      business.post('/products/assign-category', {
        productIds: [product.id, milk.id],
        categoryId: category.id,
      }),
    );

    expect(getNames(await read('/products', {categoryId: category.id}))).toEqual(['Butter', 'Milk']);
  });

  it('changes nothing when one product belongs to another business', async () => {
    const {business, product, read, createCategory} = await createCatalogFixture();
    const category = await createCategory('Dairy');
    const productIds = [product.id, (await createCatalogFixture()).product.id];

    const response = await business.post('/products/assign-category', {productIds, categoryId: category.id});

    expect(getFieldErrors(response)).toEqual([{path: 'productIds.1', code: 'not_found'}]);
    expect(await read(`/categories/${category.id}`)).toMatchObject({productCount: 0});
  });
});

describe('aliases', () => {
  it('lists a confirmed description with its supplier and pack size', async () => {
    const {product, read, confirmInvoice} = await createCatalogFixture();
    await confirmInvoice([
      {rawDescription: 'BUTTER 6x2.5kg', unit: 'case', packQuantity: '15', packUnit: 'kg'},
    ]);

    expect((await read(`/products/${product.id}/aliases`)).items).toMatchObject([
      {text: 'BUTTER 6x2.5kg', supplierName: 'Dale Dairy', packQuantity: '15', packUnit: 'kg'},
    ]);
  });

  it('refuses a typed alias that another product has', async () => {
    const {business, product, createProduct} = await createCatalogFixture();
    const milk = await createProduct('Milk');
    await getBody(business.post(`/products/${product.id}/aliases`, {text: 'Beurre doux'}));

    const response = await business.post(`/products/${milk.id}/aliases`, {text: 'BEURREDOUX'});

    expect(getFieldErrors(response)).toEqual([{path: 'text', code: 'duplicate'}]);
  });

  it('removes one alias', async () => {
    const {business, product, read} = await createCatalogFixture();
    await getBody(business.post(`/products/${product.id}/aliases`, {text: 'Beurre'}));
    const alias = await getBody(business.post(`/products/${product.id}/aliases`, {text: 'Burro'}));

    await getBody(business.delete(`/products/${product.id}/aliases/${alias.id}`));

    expect(await read(`/products/${product.id}`)).toMatchObject({aliases: ['Beurre']});
  });
});

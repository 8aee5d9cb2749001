import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {createCatalogFixture, getFieldErrors} from '../../../test/support/catalog.ts';
import {createBusiness, getBody} from '../../../test/support/clients.ts';

describe('categories', () => {
  it('keeps the id that the client gives', async () => {
    const business = await createBusiness();
    const id = randomUUID();

    expect(await getBody(business.post('/categories', {id, name: 'Dairy'}))).toMatchObject({
      id,
      name: 'Dairy',
    });
  });

  it('refuses a name that differs from another only in case and accents', async () => {
    const {business, createCategory} = await createCatalogFixture();
    await createCategory('Café');

    const response = await business.post('/categories', {name: ' CAFE '});

    expect(getFieldErrors(response)).toEqual([{path: 'name', code: 'duplicate'}]);
  });

  it("refuses a rename to another category's name", async () => {
    const {business, createCategory} = await createCatalogFixture();
    await createCategory('Dairy');
    const meat = await createCategory('Meat');

    const response = await business.patch(`/categories/${meat.id}`, {name: 'dairy'});

    expect(getFieldErrors(response)).toEqual([{path: 'name', code: 'duplicate'}]);
  });

  it('allows a rename that changes only the case', async () => {
    const {business, read, createCategory} = await createCatalogFixture();
    const {id} = await createCategory('dairy');

    await getBody(business.patch(`/categories/${id}`, {name: 'Dairy'}));

    expect(await read(`/categories/${id}`)).toMatchObject({name: 'Dairy'});
  });

  it('skips existing names in a batch', async () => {
    const {business, createCategory} = await createCatalogFixture();
    await createCategory('Dairy');

    const {items} = await getBody(
      business.post('/categories/batch', {categories: [{name: 'Meat'}, {name: 'DAIRY'}, {name: 'meat'}]}),
    );

    expect(items.map(category => category.name)).toEqual(['Dairy', 'Meat']);
  });

  it("leaves a deleted category's products uncategorised", async () => {
    const {business, read, createCategory, createProduct} = await createCatalogFixture();
    const category = await createCategory('Dairy');
    const milk = await createProduct('Milk', {categoryId: category.id});

    await getBody(business.delete(`/categories/${category.id}`));

    expect(await read(`/products/${milk.id}`)).toMatchObject({categoryId: null});
  });

  it('removes a deleted category from its suppliers', async () => {
    const {business, read, createCategory, createSupplier} = await createCatalogFixture();
    const category = await createCategory('Dairy');
    const supplier = await createSupplier('Moor Farm', {categoryIds: [category.id]});

    await getBody(business.delete(`/categories/${category.id}`));

    expect(await read(`/suppliers/${supplier.id}`)).toMatchObject({categoryIds: []});
  });
});

import {describe, expect, it} from 'vitest';
import {createCatalogFixture, getDateDaysAgo, getFieldErrors} from '../../../test/support/catalog.ts';
import {createBusiness, getBody} from '../../../test/support/clients.ts';
import {createOrderFixture} from '../../../test/support/orders.ts';

const getNames = page => page.items.map(item => item.name);

describe('saving a supplier', () => {
  it('stores a spaced international number as E.164', async () => {
    const {createSupplier} = await createCatalogFixture();

    expect(await createSupplier('Moor Farm', {phone: '+44 (0)7700 900-123'})).toMatchObject({
      phone: '+447700900123',
    });
  });

  it.each(['07700 900123', '+44', 'call Sam'])('refuses the phone %j', async phone => {
    const business = await createBusiness();

    const response = await business.post('/suppliers', {name: 'Moor Farm', phone});

    expect(getFieldErrors(response)).toEqual([{path: 'phone', code: 'invalid'}]);
  });

  it('prefers email when that is the only contact', async () => {
    const {createSupplier} = await createCatalogFixture();

    expect(await createSupplier('Moor Farm', {email: 'a@moor.example'})).toMatchObject({
      preferredChannel: 'email',
    });
  });

  it('clears a field that is sent blank', async () => {
    const {business, createSupplier} = await createCatalogFixture();
    const {id} = await createSupplier('Moor Farm', {email: 'a@moor.example', phone: '+447700900123'});

    const supplier = await getBody(business.patch(`/suppliers/${id}`, {email: ' ', phone: ''}));

    expect(supplier).toMatchObject({email: null, phone: null});
  });

  it('keeps the fields that an update omits', async () => {
    const {business, createSupplier, createCategory} = await createCatalogFixture();
    const category = await createCategory('Dairy');
    const supplier = await createSupplier('Moor', {
      email: 'a@moor.example',
      taxId: 'GB1',
      categoryIds: [category.id],
    });

    const updatedSupplier = await getBody(business.patch(`/suppliers/${supplier.id}`, {name: 'Moor Farm'}));

    expect(updatedSupplier).toEqual({...supplier, name: 'Moor Farm'});
  });

  it("changes nothing when categoryIds holds another business's category", async () => {
    const {business, supplier, read} = await createCatalogFixture();
    const category = await (await createCatalogFixture()).createCategory('Dairy');

    const response = await business.patch(`/suppliers/${supplier.id}`, {
      name: 'Other',
      categoryIds: [category.id],
    });

    expect(getFieldErrors(response)).toEqual([{path: 'categoryIds', code: 'not_found'}]);
    expect(await read(`/suppliers/${supplier.id}`)).toMatchObject(supplier);
  });
});

describe('listing suppliers', () => {
  it('matches parts of words in any order, ignoring case and accents', async () => {
    const {read, createSupplier} = await createCatalogFixture();
    await createSupplier('Crèmerie du Marché');

    expect(getNames(await read('/suppliers', {search: 'MARCHE crem'}))).toEqual(['Crèmerie du Marché']);
  });

  it('treats % as text', async () => {
    const {read} = await createCatalogFixture();

    expect(getNames(await read('/suppliers', {search: '%'}))).toEqual([]);
  });

  it('lists archived suppliers apart', async () => {
    const {read, createSupplier} = await createCatalogFixture();
    await createSupplier('Moor Farm', {archived: true});

    expect(getNames(await read('/suppliers'))).toEqual(['Dale Dairy']);
    expect(getNames(await read('/suppliers', {archived: true}))).toEqual(['Moor Farm']);
  });

  it('continues after the cursor', async () => {
    const {read, createSupplier} = await createCatalogFixture();
    await createSupplier('acorn');
    const {nextCursor} = await read('/suppliers', {limit: 1});

    expect(await read('/suppliers', {cursor: nextCursor})).toMatchObject({
      items: [{name: 'Dale Dairy'}],
      nextCursor: null,
    });
  });
});

describe('deleting a supplier', () => {
  it('deletes an unused supplier', async () => {
    const {business, supplier, read} = await createCatalogFixture();

    await getBody(business.delete(`/suppliers/${supplier.id}`));

    expect(getNames(await read('/suppliers'))).toEqual([]);
  });

  it('refuses a supplier with an unconfirmed invoice', async () => {
    const {business, supplier, createInvoice} = await createCatalogFixture();
    await createInvoice([{}]);

    expect((await business.delete(`/suppliers/${supplier.id}`)).body.code).toBe('record_in_use');
  });

  it('refuses a supplier with an order', async () => {
    const {business, supplier, createOrder} = await createOrderFixture();
    await createOrder();

    expect((await business.delete(`/suppliers/${supplier.id}`)).body.code).toBe('record_in_use');
  });
});

describe('supplier detail', () => {
  it("sums spend for each currency, the business's first", async () => {
    const {supplier, read, confirmPurchase} = await createCatalogFixture();
    await confirmPurchase('5.00', {currency: 'EUR'});
    await confirmPurchase('2.00');
    await confirmPurchase('3.00', {daysAgo: 70});

    const {spend} = await read(`/suppliers/${supplier.id}`);

    expect(spend).toMatchObject([
      {currency: 'GBP', total: '5.00', invoiceCount: 2},
      {currency: 'EUR', total: '5.00', invoiceCount: 1},
    ]);
  });

  it('has 12 months of spend that end with this month', async () => {
    const {supplier, read, confirmPurchase} = await createCatalogFixture();
    await confirmPurchase('2.00');

    const {spend} = await read(`/suppliers/${supplier.id}`);

    expect(spend[0].months).toMatchObject([
      ...Array(11).fill({total: '0.00'}),
      {month: getDateDaysAgo(0).slice(0, 7), total: '2.00'},
    ]);
  });

  it('lists its own products at its own last prices', async () => {
    const {supplier, read, createSupplier, createProduct, confirmPurchase} = await createCatalogFixture();
    const otherSupplier = await createSupplier('Moor Farm');
    await createProduct('Milk');
    await confirmPurchase('2.00', {daysAgo: 3});
    await confirmPurchase('9.00', {supplierId: otherSupplier.id});

    const {products} = await read(`/suppliers/${supplier.id}`);

    expect(products.items).toMatchObject([
      {name: 'Butter', lastPrice: {normalizedPrice: '2', date: getDateDaysAgo(3)}},
    ]);
  });

  it('lists only its own invoices', async () => {
    const {supplier, read, createSupplier, confirmPurchase} = await createCatalogFixture();
    const otherSupplier = await createSupplier('Moor Farm');
    await confirmPurchase('2.00', {number: 'D-1'});
    await confirmPurchase('9.00', {supplierId: otherSupplier.id});

    expect((await read(`/suppliers/${supplier.id}`)).recentInvoices).toMatchObject([{number: 'D-1'}]);
  });
});

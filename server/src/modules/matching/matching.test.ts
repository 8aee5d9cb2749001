import {describe, expect, it} from 'vitest';
import {createBusiness, getBody} from '../../../test/support/clients.ts';
import {
  buildLine,
  confirmInvoice,
  confirmPurchase,
  createDraft,
  createProduct,
  createSupplier,
  getInvoice,
  updateInvoice,
} from '../../../test/support/invoices.ts';

const OTHER_SUPPLIER = {newSupplier: {name: 'Dale Dairy'}};
const CASE_LINE = {rawDescription: 'TOMATO TINNED 6x2.5kg', quantity: '1', unit: 'case', unitPrice: '27.00'};

async function matchLine(business, lineFields, invoiceFields = {}) {
  const {lines} = await createDraft(business, {...invoiceFields, lines: [buildLine(lineFields)]});
  return lines[0];
}

describe('products', () => {
  it('match an alias regardless of case, accents and spacing', async () => {
    const business = await createBusiness();
    const {id: productId} = await createProduct(business, {name: 'Ham'});
    await confirmPurchase(business, {rawDescription: 'Jamón serrano', productId});

    const line = await matchLine(business, {rawDescription: 'JAMONSERRANO'});

    expect(line).toMatchObject({productId, product: {name: 'Ham', baseUnit: 'kg'}, newProduct: null});
  });

  it('match an alias that was confirmed after the invoice was created', async () => {
    const business = await createBusiness();
    const {id: productId} = await createProduct(business, {name: 'Vine tomatoes'});
    const draft = await createDraft(business);

    await confirmPurchase(business, {productId});

    expect((await getInvoice(business, draft)).lines).toMatchObject([{productId}]);
  });

  it('follow a correction for that supplier only', async () => {
    const business = await createBusiness();
    const {pricePoints} = await confirmPurchase(business);
    await confirmPurchase(business, OTHER_SUPPLIER);
    const {id: productId} = await createProduct(business, {name: 'Plum tomatoes'});

    await confirmPurchase(business, {...OTHER_SUPPLIER, productId});

    expect(await matchLine(business, {}, OTHER_SUPPLIER)).toMatchObject({productId});
    expect(await matchLine(business, {})).toMatchObject({productId: pricePoints[0].productId});
  });

  it('keep a correction when an earlier invoice is edited', async () => {
    const business = await createBusiness();
    const {invoice} = await confirmPurchase(business);
    const {id: productId} = await createProduct(business, {name: 'Plum tomatoes'});
    await confirmPurchase(business, {productId});

    await updateInvoice(business, invoice, {number: 'A-1'});

    expect(await matchLine(business, {})).toMatchObject({productId});
  });

  it('are only suggested when their name is similar', async () => {
    const business = await createBusiness();
    await createProduct(business, {name: 'Vine tomatoes'});

    const line = await matchLine(business, {rawDescription: 'TOMATO VINE'});

    expect(line).toMatchObject({
      productId: null,
      newProduct: {name: 'Tomato vine'},
      suggestedProducts: [{name: 'Vine tomatoes'}],
    });
  });

  it('are created for each proposal by a confirmation without a body', async () => {
    const lines = Array.from({length: 40}, (_, index) => buildLine({rawDescription: `Item ${index}`}));

    const {pricePoints} = await confirmInvoice(await createBusiness(), {lines});

    expect(new Set(pricePoints.map(point => point.productId)).size).toBe(40);
  });

  it.each([
    ['g', true],
    ['unit', false],
  ])('with the name of a newProduct in kg and base unit %s: isReused is %s', async (baseUnit, isReused) => {
    const business = await createBusiness();
    const product = await createProduct(business, {name: 'Lemons', baseUnit});

    const {pricePoints} = await confirmPurchase(business, {newProduct: {name: 'LEMONS', baseUnit: 'kg'}});

    expect(pricePoints[0].productId === product.id).toBe(isReused);
  });

  it.each([
    [
      'pack sizes',
      [
        {rawDescription: 'Cola 500ml', unit: 'unit'},
        {rawDescription: 'Cola 2l', unit: 'unit'},
      ],
      ['4', '1'],
    ],
    [
      'pack sizes, priced per case',
      [
        {packQuantity: '6', unitPrice: '3.00'},
        {packQuantity: '24', unitPrice: '10.00'},
      ].map(line => ({
        ...line,
        unit: 'case',
        packUnit: 'unit',
        newProduct: {name: 'Cola', baseUnit: 'case'},
      })),
      ['3', '10'],
    ],
    ['units', [{unit: 'kg'}, {unit: 'unit', unitPrice: '0.30'}], ['2', '0.3']],
  ])('are separate for lines with one name and different %s', async (_case, lines, expectedPrices) => {
    const {pricePoints} = await confirmInvoice(await createBusiness(), {lines: lines.map(buildLine)});

    expect(pricePoints.map(point => point.normalizedPrice)).toEqual(expectedPrices);
  });

  it('are not matched or proposed for a line with productId null', async () => {
    const business = await createBusiness();
    await confirmPurchase(business);

    const result = await confirmPurchase(business, {productId: null});

    expect(result).toMatchObject({invoice: {lines: [{productId: null, newProduct: null}]}, pricePoints: []});
  });

  it('are not created for a typed line that names none', async () => {
    const business = await createBusiness();
    const invoice = await updateInvoice(business, await createDraft(business), {lines: [buildLine()]});

    const {pricePoints} = await getBody(business.post(`/invoices/${invoice.id}/confirm`));

    expect(pricePoints).toEqual([]);
  });

  it('are created for a description whose alias key is too long to index', async () => {
    const rawDescription = String.fromCodePoint(
      ...Array.from({length: 300}, (_, index) => 0x3300 + ((index * index + index) % 87)),
    );

    const {pricePoints} = await confirmPurchase(await createBusiness(), {rawDescription});

    expect(pricePoints).toHaveLength(1);
  });

  it('are not proposed for a charge', async () => {
    const line = await matchLine(await createBusiness(), {rawDescription: 'Delivery', kind: 'charge'});

    expect(line.newProduct).toBeNull();
  });
});

describe('pack sizes', () => {
  it('are accepted with a new product', async () => {
    const result = await confirmPurchase(await createBusiness(), CASE_LINE);

    expect(result).toMatchObject({
      invoice: {
        lines: [{product: {name: 'Tomato tinned', baseUnit: 'kg'}, packQuantity: '15', packUnit: 'kg'}],
      },
      pricePoints: [{unitPrice: '27', unit: 'case', normalizedPrice: '1.8'}],
    });
  });

  it('are remembered as the user corrected them', async () => {
    const business = await createBusiness();
    await confirmPurchase(business, {...CASE_LINE, packQuantity: '9', packUnit: 'kg'});

    expect(await matchLine(business, CASE_LINE)).toMatchObject({packQuantity: '9', packUnit: 'kg'});
  });

  it.each([
    ['another printed size', {rawDescription: 'TOMATO TINNED 6x2kg'}, {}],
    ['another supplier', {}, OTHER_SUPPLIER],
    ['another billed unit', {unit: 'unit'}, {}],
  ])('are only proposed for %s', async (_case, lineFields, invoiceFields) => {
    const business = await createBusiness();
    await confirmPurchase(business, CASE_LINE);

    const line = await matchLine(business, {...CASE_LINE, ...lineFields}, invoiceFields);

    expect(line).toMatchObject({
      product: {name: 'Tomato tinned'},
      packQuantity: null,
      proposedPack: {unit: 'kg'},
    });
  });

  it('outlast a purchase in another unit', async () => {
    const business = await createBusiness();
    await confirmPurchase(business, CASE_LINE);

    await confirmPurchase(business, {...CASE_LINE, unit: 'unit'});

    expect(await matchLine(business, CASE_LINE)).toMatchObject({packQuantity: '15'});
  });

  it('do not apply to single units of a split case', async () => {
    const lines = [buildLine(CASE_LINE), buildLine({...CASE_LINE, unit: 'unit', unitPrice: '5.00'})];

    const {pricePoints} = await confirmInvoice(await createBusiness(), {lines});

    expect(pricePoints).toMatchObject([{normalizedPrice: '1.8'}]);
  });
});

describe('suppliers', () => {
  it('match on tax id before name', async () => {
    const business = await createBusiness();
    await createSupplier(business, {name: 'Greenfield Produce'});
    const supplier = await createSupplier(business, {name: 'GP Wholesale', taxId: 'GB 123 4567 89'});

    const draft = await createDraft(business, {
      newSupplier: {name: 'Greenfield Produce', taxId: '123456789'},
    });

    expect(draft).toMatchObject({supplierId: supplier.id, newSupplier: null});
  });

  it('match on name regardless of case and legal form', async () => {
    const business = await createBusiness();
    const supplier = await createSupplier(business, {name: 'Frutas García'});

    const draft = await createDraft(business, {newSupplier: {name: 'FRUTAS GARCIA, S.L.'}});

    expect(draft.supplierId).toBe(supplier.id);
  });

  it('are created once for two invoices that propose the same one', async () => {
    const business = await createBusiness();
    const drafts = [await createDraft(business), await createDraft(business)];

    await Promise.all(drafts.map(({id}) => getBody(business.post(`/invoices/${id}/confirm`))));

    expect((await getBody(business.get('/suppliers'))).items).toMatchObject([{name: 'Greenfield Produce'}]);
  });
});

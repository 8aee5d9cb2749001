import {addDays, getLocalDate} from '../../src/domain/calendar.ts';
import {Decimal} from '../../src/domain/decimal.ts';
import {createBusiness, getBody} from './clients.ts';

export function getDateDaysAgo(dayCount) {
  return addDays(getLocalDate(new Date(), 'UTC'), -dayCount);
}

/** The `path` and `code` of each field error of a response. */
export function getFieldErrors(response) {
  return response.body.errors?.map(({path, code}) => ({path, code}));
}

/** A business with one supplier and one product, and builders whose fields default to those two. */
export async function createCatalogFixture(businessFields = {}) {
  const business = await createBusiness(businessFields);
  const createSupplier = (name, fields = {}) => getBody(business.post('/suppliers', {name, ...fields}));
  const createProduct = (name, fields = {}) =>
    getBody(business.post('/products', {name, baseUnit: 'kg', ...fields}));
  const createCategory = name => getBody(business.post('/categories', {name}));
  const supplier = await createSupplier('Dale Dairy');
  const product = await createProduct('Butter');

  function buildLine({quantity = '1', unitPrice = '2.00', productId = product.id, ...fields}) {
    const lineTotal = new Decimal(quantity).times(unitPrice).toFixed(2);
    return {
      rawDescription: `Item ${productId}`,
      unit: 'kg',
      productId,
      quantity,
      unitPrice,
      lineTotal,
      ...fields,
    };
  }

  function createInvoice(lines, fields = {}) {
    const invoice = {
      supplierId: supplier.id,
      date: getDateDaysAgo(0),
      lines: lines.map(buildLine),
      ...fields,
    };
    return getBody(business.post('/invoices', invoice));
  }

  /** Resolves with {invoice, pricePoints, alerts}. */
  async function confirmInvoice(lines, fields = {}) {
    const invoice = await createInvoice(lines, fields);
    return getBody(business.post(`/invoices/${invoice.id}/confirm`));
  }

  /** Confirms an invoice of one line. */
  function confirmPurchase(
    unitPrice,
    {daysAgo = 0, quantity = '1', productId = product.id, unit = 'kg', ...fields} = {},
  ) {
    return confirmInvoice([{unitPrice, quantity, productId, unit}], {
      date: getDateDaysAgo(daysAgo),
      ...fields,
    });
  }

  const read = (path, query = {}) => getBody(business.get(path, query));

  return {
    business,
    supplier,
    product,
    read,
    createSupplier,
    createProduct,
    createCategory,
    createInvoice,
    confirmInvoice,
    confirmPurchase,
  };
}

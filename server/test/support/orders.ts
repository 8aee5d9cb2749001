import {createBusiness, createEmail, getBody} from './clients.ts';

/** A business with one supplier and one product, and builders for its orders and purchases. */
export async function createOrderFixture({businessFields = {}, supplierFields = {}} = {}) {
  const business = await createBusiness(businessFields);
  const supplier = await getBody(
    business.post('/suppliers', {name: 'Greenfield', email: createEmail(), ...supplierFields}),
  );
  const product = await getBody(business.post('/products', {name: 'Tomatoes', baseUnit: 'kg'}));
  const line = {productId: product.id, quantity: '10', unit: 'kg'};
  const createOrder = (fields = {}) =>
    getBody(business.post('/orders', {supplierId: supplier.id, lines: [line], ...fields}));
  return {business, supplier, product, line, createOrder};
}

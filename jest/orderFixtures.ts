import type {OrderGuideItem, OrderLine, PurchaseOrder, Supplier} from '../src/services/generatedApi';
import {createFixture, createPage} from './fixtures';
import {StubServer} from './StubServer';

export function createGuideItem(fields: Partial<OrderGuideItem> = {}) {
  return createFixture<OrderGuideItem>('OrderGuideItem', {
    productId: 'tomatoes',
    productName: 'Tomatoes',
    baseUnit: 'kg',
    unit: 'kg',
    unitPrice: '2.10',
    normalizedPrice: '2.10',
    medianQuantity: '12',
    isRegular: true,
    ...fields,
  });
}

export function createOrderLine(fields: Partial<OrderLine> = {}) {
  const defaults = {productId: 'tomatoes', productName: 'Tomatoes', quantity: '12', lastKnownPrice: '2.10'};
  return createFixture<OrderLine>('OrderLine', {...defaults, unit: 'kg', ...fields});
}

export function createOrder(fields: Partial<PurchaseOrder> = {}) {
  return createFixture<PurchaseOrder>('PurchaseOrder', {
    id: 'order',
    number: 'PO-2026-0001',
    supplierId: 'greenfield',
    supplierName: 'Greenfield Produce',
    lines: [createOrderLine()],
    lineCount: 1,
    ...fields,
  });
}

/** One supplier with tomatoes and lemons in its guide, and at most one order, which writes change. */
export function createOrderServer({
  supplierFields = {} as Partial<Supplier>,
  order = undefined as PurchaseOrder | undefined,
} = {}) {
  const supplier = createFixture<Supplier>('Supplier', {
    id: 'greenfield',
    name: 'Greenfield Produce',
    phone: '+447700900123',
    email: 'orders@greenfield.example',
    ...supplierFields,
  });
  const lemons = createGuideItem({productId: 'lemons', productName: 'Lemons', medianQuantity: '5'});
  let storedOrder = order;
  const storeOrder = (fields: Partial<PurchaseOrder>) =>
    (storedOrder = createOrder({...storedOrder, ...fields}));

  return new StubServer()
    .on('listSuppliers', ({archived}) => createPage(archived ? [] : [supplier]))
    .on('getOrderGuide', {items: [createGuideItem(), lemons]})
    .on('listOrders', () => createPage(storedOrder ? [storedOrder] : []))
    .on('getOrder', () => storeOrder({}))
    .on('createOrder', ({body}) => storeOrder({id: body.id}))
    .on('updateOrder', ({body: {status = 'draft', version}}) => storeOrder({status, version: version + 1}))
    .on('sendOrderEmail', () => storeOrder({status: 'sent'}));
}

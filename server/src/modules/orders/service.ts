import {randomUUID} from 'node:crypto';
import type {Database} from '../../db/query.ts';
import {roundCatchWeight} from '../../domain/catchWeight.ts';
import {estimateOrder, getPriceInUnit} from '../../domain/orderEstimate.ts';
import {applyStatusUpdate, isOrderTransitionAllowed, type OrderStatus} from '../../domain/orderStatus.ts';
import type {BusinessScope} from '../../http/access.ts';
import {ApiError, assertVersionCurrent, createValidationError, requireRecord} from '../../http/errors.ts';
import {createPage, decodeCursor, type Page} from '../../http/pagination.ts';
import {runBusinessWrite} from '../businesses/businessWrite.ts';
import type {Business} from '../businesses/schemas.ts';
import {selectResolvedProducts} from '../products/queries.ts';
import {isOrderEmailPending} from '../supplierEmails/queries.ts';
import {selectSupplierById} from '../suppliers/queries.ts';
import {getSupplier} from '../suppliers/service.ts';
import {selectLastPurchases, selectOrderGuide} from './orderGuideQueries.ts';
import {
  deleteOrderRow,
  incrementOrderCounter,
  insertOrder,
  replaceOrderLines,
  selectLinkedInvoices,
  selectOrderById,
  selectOrderLines,
  selectOrders,
  updateOrderContent,
  updateOrderStatus,
  type PricedOrderLine,
} from './queries.ts';
import {
  orderSortKeySchema,
  type OrderCreation,
  type OrderGuideItem,
  type OrderListQuery,
  type OrderSummary,
  type OrderUpdate,
  type PurchaseOrder,
} from './schemas.ts';

export async function listOrders(
  {pool, business}: BusinessScope,
  query: OrderListQuery,
): Promise<Page<OrderSummary>> {
  const rows = await selectOrders(pool, business.id, query, decodeCursor(query.cursor, orderSortKeySchema));
  return createPage(rows, query.limit, ({createdAt, id}) => [createdAt, id]);
}

export async function getOrder(db: Database, businessId: string, id: string): Promise<PurchaseOrder> {
  return {
    ...requireRecord(await selectOrderById(db, businessId, id), 'order', id),
    lines: await selectOrderLines(db, businessId, id),
    invoices: await selectLinkedInvoices(db, businessId, id),
  };
}

/** Refuses an order whose email is waiting for SMTP, so that a sent order holds what the supplier received. */
export async function getOrderForWrite(db: Database, businessId: string, id: string): Promise<PurchaseOrder> {
  if (await isOrderEmailPending(db, businessId, id)) {
    throw new ApiError('version_conflict', `order ${id} is being sent by email`);
  }
  return getOrder(db, businessId, id);
}

export async function getOrderGuide(
  {pool, business}: BusinessScope,
  supplierId: string,
): Promise<{items: OrderGuideItem[]}> {
  await getSupplier(pool, business.id, supplierId);
  const items = await selectOrderGuide(pool, business, supplierId);
  return {
    items: items.map(item => ({
      ...item,
      medianQuantity: item.medianQuantity && roundCatchWeight(item.medianQuantity, item.unit),
    })),
  };
}

/** Checks the supplier and product ids, follows product merges, and adds the supplier's last prices. */
async function priceOrderLines(
  db: Database,
  business: Business,
  {supplierId, lines}: OrderCreation,
): Promise<PricedOrderLine[]> {
  if (!(await selectSupplierById(db, business.id, supplierId))) {
    throw createValidationError([
      {path: 'supplierId', code: 'not_found', message: `supplier ${supplierId} does not exist`},
    ]);
  }
  const products = await selectResolvedProducts(
    db,
    business.id,
    lines.map(({productId}) => productId),
  );
  const lastPurchases = await selectLastPurchases(
    db,
    business,
    supplierId,
    [...products.values()].map(({id}) => id),
  );
  return lines.map(({productId, quantity, unit}, index) => {
    const product = products.get(productId);
    if (!product) {
      const message = `product ${productId} does not exist`;
      throw createValidationError([{path: `lines.${index}.productId`, code: 'not_found', message}]);
    }
    const lastPurchase = lastPurchases.get(product.id);
    return {
      productId: product.id,
      quantity,
      unit,
      lastKnownPrice: lastPurchase ? getPriceInUnit(lastPurchase, unit) : null,
    };
  });
}

export function createOrder(scope: BusinessScope, creation: OrderCreation): Promise<PurchaseOrder> {
  const {id = randomUUID(), supplierId, note = null, deliveryDate = null} = creation;
  return runBusinessWrite(scope, async (client, business) => {
    const lines = await priceOrderLines(client, business, creation);
    const year = scope.today.slice(0, 4);
    const sequence = await incrementOrderCounter(client, business.id, year);
    await insertOrder(client, business.id, {
      id,
      supplierId,
      note,
      deliveryDate,
      currency: business.currency,
      estimatedTotal: estimateOrder(lines).estimatedTotal,
      number: `PO-${year}-${String(sequence).padStart(4, '0')}`,
      createdBy: scope.user.id,
    });
    await replaceOrderLines(client, business.id, id, lines);
    return getOrder(client, business.id, id);
  });
}

function assertOrderIsDraft({id, status}: PurchaseOrder): void {
  if (status !== 'draft')
    throw new ApiError('invalid_status', `order ${id} has status ${status}, expected draft`);
}

async function saveDraftContent(
  db: Database,
  business: Business,
  order: PurchaseOrder,
  changes: Partial<OrderCreation>,
): Promise<void> {
  assertOrderIsDraft(order);
  const content = {...order, ...changes};
  const lines = await priceOrderLines(db, business, content);
  await updateOrderContent(db, business.id, {
    ...content,
    ...estimateOrder(lines),
    currency: business.currency,
  });
  await replaceOrderLines(db, business.id, order.id, lines);
}

export function assertTransitionAllowed(
  currentStatus: OrderStatus,
  nextStatus: OrderStatus,
  lineCount: number,
): void {
  if (!isOrderTransitionAllowed(currentStatus, nextStatus)) {
    throw new ApiError('invalid_status', `order cannot change from status ${currentStatus} to ${nextStatus}`);
  }
  if (nextStatus === 'sent' && lineCount === 0) {
    throw createValidationError([{path: 'lines', code: 'required', message: 'expected at least 1 line'}]);
  }
}

export function updateOrder(
  scope: BusinessScope,
  id: string,
  {version, status, channel, ...changes}: OrderUpdate,
): Promise<PurchaseOrder> {
  return runBusinessWrite(scope, async (client, business) => {
    const order = await getOrderForWrite(client, business.id, id);
    const nextStatus = status ?? order.status;
    assertVersionCurrent(order.version, version);
    assertTransitionAllowed(order.status, nextStatus, (changes.lines ?? order.lines).length);
    if (Object.keys(changes).length > 0) await saveDraftContent(client, business, order, changes);
    await updateOrderStatus(client, business.id, {
      id,
      ...applyStatusUpdate(order, {status, channel}, new Date().toISOString()),
    });
    return getOrder(client, business.id, id);
  });
}

export function deleteOrder(scope: BusinessScope, id: string): Promise<void> {
  return runBusinessWrite(scope, async (client, business) => {
    assertOrderIsDraft(await getOrderForWrite(client, business.id, id));
    await deleteOrderRow(client, business.id, id);
  });
}

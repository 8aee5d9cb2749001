import type {OrderStatus} from '../../src/domain/orderStatus.ts';
import type {BusinessScope} from '../../src/http/access.ts';
import {sendOrderEmail} from '../../src/modules/orders/emailService.ts';
import {createOrder, updateOrder} from '../../src/modules/orders/service.ts';
import {DEMO_SUPPLIERS, type DemoSupplier} from './demoSuppliers.ts';
import type {DemoCatalog} from './seedCatalog.ts';

/** The current order of each of the last suppliers. The two that are sent have an invoice to review. */
const CURRENT_STATUSES: OrderStatus[] = ['cancelled', 'draft', 'sent', 'sent'];

interface DemoOrder {
  supplier: DemoSupplier;
  status: OrderStatus;
  daysAgo: number;
}

async function seedOrder(
  scope: BusinessScope,
  catalog: DemoCatalog,
  {supplier, status, daysAgo}: DemoOrder,
): Promise<void> {
  const {id, version} = await createOrder(scope, {
    supplierId: catalog.getSupplierId(supplier),
    note: 'Before 10 am please, back door',
    lines: supplier.items.map(item => ({
      productId: catalog.getProductId(item),
      quantity: String(item.usualQuantity),
      unit: item.unit,
    })),
  });
  if (status !== 'draft') {
    const sentOrder = supplier.details.phone
      ? await updateOrder(scope, id, {version, status: 'sent'})
      : await sendOrderEmail(scope, id, version);
    await updateOrder(scope, id, {version: sentOrder.version, status});
  }
  // The services stamp the current time, which the API offers no way to change.
  await scope.pool.query(
    `UPDATE purchase_orders
     SET created_at = created_at - make_interval(days => $3), sent_at = sent_at - make_interval(days => $3)
     WHERE business_id = $1 AND id = $2`,
    [scope.business.id, id, daysAgo],
  );
}

export async function seedOrders(scope: BusinessScope, catalog: DemoCatalog): Promise<void> {
  const pastOrders = DEMO_SUPPLIERS.map((supplier): DemoOrder => ({
    supplier,
    status: 'received',
    daysAgo: supplier.lastDeliveryDaysAgo + 1,
  }));
  const currentOrders = DEMO_SUPPLIERS.slice(-CURRENT_STATUSES.length).map((supplier, index): DemoOrder => ({
    supplier,
    status: CURRENT_STATUSES[index] ?? 'draft',
    daysAgo: 1,
  }));
  for (const order of [...pastOrders, ...currentOrders].sort(
    (first, second) => second.daysAgo - first.daysAgo,
  )) {
    await seedOrder(scope, catalog, order);
  }
}

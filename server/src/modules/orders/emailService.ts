import {composeOrderText} from '../../domain/orderText.ts';
import type {BusinessScope} from '../../http/access.ts';
import {ApiError, assertVersionCurrent} from '../../http/errors.ts';
import {deliverSupplierEmail} from '../supplierEmails/delivery.ts';
import {getSupplier} from '../suppliers/service.ts';
import {selectLastPurchases} from './orderGuideQueries.ts';
import {updateOrderStatus} from './queries.ts';
import type {PurchaseOrder} from './schemas.ts';
import {assertTransitionAllowed, getOrder, getOrderForWrite} from './service.ts';

export function sendOrderEmail(
  scope: BusinessScope,
  id: string,
  version: number | undefined,
): Promise<PurchaseOrder> {
  const {business} = scope;
  return deliverSupplierEmail(scope, {
    orderId: id,
    async composeEmail(client) {
      const order = await getOrderForWrite(client, business.id, id);
      assertVersionCurrent(order.version, version ?? order.version);
      if (order.status === 'received')
        throw new ApiError('invalid_status', `order ${id} has status received, expected draft or sent`);
      assertTransitionAllowed(order.status, 'sent', order.lines.length);
      const {email, contactName} = await getSupplier(client, business.id, order.supplierId);
      const productIds = order.lines.map(line => line.productId);
      return {
        to: email,
        subject: `Order ${order.number} from ${business.name}`,
        text: composeOrderText({
          ...order,
          lastPurchases: await selectLastPurchases(client, business, order.supplierId, productIds),
          contactName,
          businessName: business.name,
          deliveryAddress: business.deliveryAddress,
        }),
      };
    },
    async recordDelivery(client) {
      await updateOrderStatus(client, business.id, {
        id,
        status: 'sent',
        channel: 'email',
        sentAt: new Date().toISOString(),
      });
      return getOrder(client, business.id, id);
    },
  });
}

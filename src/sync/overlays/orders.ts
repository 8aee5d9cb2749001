import {applyStatusUpdate, estimateOrder, getPriceInUnit} from '../../domain';
import type {OrderLine, OrderLineInput, OrderSummary, PurchaseOrder} from '../../services/generatedApi';
import {findName, getQueuedTimestamp, type Overlay, type OverlayContext} from './overlay';

function toLine(
  input: OrderLineInput,
  order: PurchaseOrder,
  {products, orderGuides}: OverlayContext,
): OrderLine {
  const previous = order.lines.find(line => line.productId === input.productId);
  const product = products.find(({id}) => id === input.productId);
  const baseUnit = product?.baseUnit ?? previous?.baseUnit ?? input.unit;
  const {lastPrice} = product ?? {};
  const isPriceUsable = lastPrice?.supplierId === order.supplierId && lastPrice.currency === order.currency;
  // A product's lastPrice can be another supplier's, so the guide that the builder shows comes first.
  const guideItem = orderGuides?.[order.supplierId]?.items.find(item => item.productId === input.productId);
  const price = guideItem ?? (isPriceUsable ? {...lastPrice, baseUnit} : undefined);
  const previousPrice = previous?.unit === input.unit ? previous.lastKnownPrice : null;
  return {
    ...input,
    id: previous?.id ?? `${order.id}/${input.productId}/${input.unit}`,
    orderId: order.id,
    productName: product?.name ?? previous?.productName ?? '',
    baseUnit,
    lastKnownPrice: price ? getPriceInUnit(price, input.unit) : previousPrice,
  };
}

function setLines<Value extends PurchaseOrder>(
  order: Value,
  inputs: OrderLineInput[],
  context: OverlayContext,
): Value {
  const lines = inputs.map(input => toLine(input, order, context));
  return {...order, lines, lineCount: lines.length, ...estimateOrder(lines)};
}

/** For `getOrder`. `number` is empty until the server assigns it, and a queued email leaves the status alone. */
export function createOrderOverlay(context: OverlayContext): Overlay<PurchaseOrder> {
  return {
    create(write) {
      if (write.operation !== 'createOrder' || write.args.body.id === undefined) return [];
      if (write.reply !== undefined) return [write.reply];
      const {id, supplierId, note = null, deliveryDate = null, lines} = write.args.body;
      const order: PurchaseOrder = {
        id,
        businessId: write.businessId,
        supplierId,
        supplierName: findName(context.suppliers, supplierId) ?? '',
        number: '',
        status: 'draft',
        channel: null,
        note,
        deliveryDate,
        currency: context.currency,
        estimatedTotal: '0',
        lineCount: 0,
        unpricedLineCount: 0,
        version: 1,
        sentAt: null,
        createdBy: null,
        createdAt: getQueuedTimestamp(write),
        lines: [],
        invoices: [],
      };
      return [setLines(order, lines, context)];
    },

    update(order, write) {
      if (!('id' in write.args) || write.args.id !== order.id) return order;
      if (write.operation === 'deleteOrder') return null;
      if (write.operation === 'sendOrderEmail') return {...order, ...write.reply};
      if (write.operation !== 'updateOrder') return order;
      if (write.reply !== undefined) return {...order, ...write.reply};

      const {lines, ...fields} = write.args.body;
      const updated = {
        ...order,
        ...fields,
        ...applyStatusUpdate(order, fields, getQueuedTimestamp(write)),
        // `version` stays the server's, because the queue chains versions itself.
        version: order.version,
        supplierName: findName(context.suppliers, fields.supplierId) ?? order.supplierName,
      };
      return lines === undefined ? updated : setLines(updated, lines, context);
    },
  };
}

/** For order lists. */
export function createOrderSummaryOverlay(context: OverlayContext): Overlay<OrderSummary> {
  const orderOverlay = createOrderOverlay(context);
  return {
    create: orderOverlay.create,
    update(summary, write) {
      if (!('id' in write.args) || write.args.id !== summary.id) return summary;
      return orderOverlay.update({lines: [], invoices: [], ...summary}, write);
    },
  };
}

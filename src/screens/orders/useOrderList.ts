import {useCallback, useMemo} from 'react';
import type {OrderStatus} from '../../domain';
import type {OrderSummary} from '../../services/generatedApi';
import {useApiList, type ListState} from '../../services/useApiList';
import {createOrderSummaryOverlay} from '../../sync/overlays/orders';
import type {Overlaid} from '../../sync/overlays/overlay';
import {useOverlaidItems} from '../../sync/overlays/useOverlay';
import {matchesSearch} from '../../utils/text';

interface OrderList {
  list: ListState<'listOrders'>;
  orders: Overlaid<OrderSummary>[];
}

export function useOrderList(search: string, status: OrderStatus | undefined): OrderList {
  // Cached orders are filtered by status only after the overlay, because a queued write can change it.
  const matchesFilters = useCallback(
    (order: OrderSummary) =>
      matchesSearch(`${order.number} ${order.supplierName} ${order.estimatedTotal}`, search),
    [search],
  );
  const list = useApiList('listOrders', {search, status}, {matchesFilters});
  const overlaidOrders = useOverlaidItems(createOrderSummaryOverlay, list.items, list.writes);

  const orders = useMemo(() => {
    // The server may have matched the search on a product, so its items are not searched again.
    const matchedIds = new Set(list.items.map(order => order.id));
    return overlaidOrders.filter(
      order =>
        (status === undefined || order.status === status) &&
        (matchedIds.has(order.id) || matchesFilters(order)),
    );
  }, [overlaidOrders, list.items, status, matchesFilters]);

  return {list, orders};
}

import {useCallback, useState, type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {OptionSheet} from '../../components/overlay/OptionSheet';
import type {BilledLine} from '../../domain';
import {useFormatters} from '../../hooks/useFormatters';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import type {OrderSummary} from '../../services/generatedApi';
import {useApiList} from '../../services/useApiList';
import {createOrderSummaryOverlay} from '../../sync/overlays/orders';
import {useOverlaidItems} from '../../sync/overlays/useOverlay';
import {preventLineBreaks} from '../../utils/text';
import {LinkedOrderCard} from './LinkedOrderCard';

interface InvoiceOrderCardProps {
  supplierId: string | null;
  /** The order that the invoice is linked to. */
  orderId: string | null;
  currency: string;
  lines: readonly BilledLine[];
  onOrderChange(orderId: string | null): void;
}

function useOpenOrders(supplierId: string): OrderSummary[] {
  const matchesFilters = useCallback((order: OrderSummary) => order.supplierId === supplierId, [supplierId]);
  // The status is filtered on the phone, because a queued write can change it.
  const list = useApiList('listOrders', {supplierId}, {matchesFilters});
  const orders = useOverlaidItems(createOrderSummaryOverlay, list.items, list.writes);
  return orders.filter(order => matchesFilters(order) && order.status === 'sent');
}

function OrderLinkOffer({
  supplierId,
  onLink,
}: {
  supplierId: string;
  onLink(orderId: string): void;
}): ReactElement | null {
  const {formatCount, formatShortDate, formatWeekdayDate} = useFormatters();
  const {isNarrow} = useLayoutSize();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const options = useOpenOrders(supplierId).map(({id, number, sentAt, createdAt, lineCount}) => ({
    value: id,
    label: number || 'Your order',
    sentDate: preventLineBreaks(formatShortDate(sentAt ?? createdAt)),
    description: `Sent ${formatWeekdayDate(sentAt ?? createdAt)} · ${formatCount(lineCount, 'product')}`,
  }));
  const [firstOption] = options;
  if (firstOption === undefined) return null;

  const isSingle = options.length === 1;
  return (
    <>
      <ListRow
        leading={!isNarrow && <IconTile icon="cart-outline" />}
        title="Check against your order"
        subtitle={
          isSingle ? `${firstOption.label} · ${firstOption.sentDate}` : `${options.length} orders are open`
        }
        trailing={
          <Button
            variant="secondary"
            size="small"
            label="Link"
            aria-label="Link order"
            onPress={() => (isSingle ? onLink(firstOption.value) : setIsPickerOpen(true))}
          />
        }
      />
      <OptionSheet
        visible={isPickerOpen}
        title="Which order is this for?"
        options={options}
        onSelect={onLink}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

/** Offers the supplier's open orders, or compares the invoice with its linked order. Empty with neither. */
export function InvoiceOrderCard({
  supplierId,
  orderId,
  onOrderChange,
  ...invoice
}: InvoiceOrderCardProps): ReactElement | null {
  if (orderId !== null)
    return <LinkedOrderCard orderId={orderId} {...invoice} onUnlink={() => onOrderChange(null)} />;
  return supplierId === null ? null : <OrderLinkOffer supplierId={supplierId} onLink={onOrderChange} />;
}

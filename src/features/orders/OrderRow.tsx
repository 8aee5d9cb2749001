import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Avatar} from '../../components/Avatar';
import {ListRow} from '../../components/ListRow';
import {SyncBadge} from '../../components/SyncBadge';
import {useFormatters} from '../../hooks/useFormatters';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import type {OrderSummary} from '../../services/generatedApi';
import type {Overlaid} from '../../sync/overlays/overlay';
import {joinDetails, preventLineBreaks} from '../../utils/text';
import {OrderStatusBadge} from './OrderStatusBadge';
import {useOrderWrites} from './useOrderWrites';

/** Opens a draft in the builder, and any other order, or a draft with a queued email, in Order detail. */
export function OrderRow({order}: {order: Overlaid<OrderSummary>}): ReactElement {
  const navigation = useNavigation();
  const {formatMoney, formatShortDate} = useFormatters(order.currency);
  const {emailWrite} = useOrderWrites(order.id);
  const {isNarrow} = useLayoutSize();
  const date = preventLineBreaks(formatShortDate(order.sentAt ?? order.createdAt));
  const routeName = order.status === 'draft' && emailWrite === undefined ? 'OrderBuilder' : 'OrderDetail';
  const hasEstimate = order.lineCount > order.unpricedLineCount;
  return (
    <ListRow
      leading={!isNarrow && <Avatar name={order.supplierName} />}
      title={order.supplierName}
      titleBadge={emailWrite === undefined && <SyncBadge syncState={order.syncState} />}
      subtitle={joinDetails([order.number || 'No number yet', date])}
      value={hasEstimate ? formatMoney(order.estimatedTotal) : null}
      trailing={<OrderStatusBadge order={order} />}
      onPress={() => navigation.navigate(routeName, {orderId: order.id})}
    />
  );
}

import type {ReactElement} from 'react';
import {RecordPlaceholderScreen} from '../../features/catalog/RecordPlaceholderScreen';
import type {ScreenProps} from '../../navigation/routes';
import {useOrder} from '../../sync/overlays/useOverlay';
import {OrderDetail} from './components/OrderDetail';

export function OrderDetailScreen({route}: ScreenProps<'OrderDetail'>): ReactElement {
  const query = useOrder(route.params.orderId);
  if (query.data) return <OrderDetail order={query.data} query={query} />;
  return <RecordPlaceholderScreen title="Order" query={query} />;
}

import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {DetailSkeleton} from '../../components/Skeleton';
import type {ScreenProps} from '../../navigation/routes';
import {ScreenHeader} from '../../navigation/ScreenHeader';
import {QueryErrorState} from '../../services/QueryErrorState';
import {useOrder} from '../../sync/overlays/useOverlay';
import {OrderDetail} from './components/OrderDetail';

export function OrderDetailScreen({route}: ScreenProps<'OrderDetail'>): ReactElement {
  const query = useOrder(route.params.orderId);
  if (query.data) return <OrderDetail order={query.data} query={query} />;
  return (
    <Screen header={<ScreenHeader title="Order" />}>
      <ScrollContent>{query.error ? <QueryErrorState query={query} /> : <DetailSkeleton />}</ScrollContent>
    </Screen>
  );
}

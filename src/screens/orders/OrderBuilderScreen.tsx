import {useState, type ReactElement} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {ListSkeleton} from '../../components/Skeleton';
import {SupplierPickerSheet} from '../../features/catalog/SupplierPickerSheet';
import type {ScreenProps} from '../../navigation/routes';
import {ScreenHeader} from '../../navigation/ScreenHeader';
import {QueryErrorState} from '../../services/QueryErrorState';
import {OrderBuilder} from './components/OrderBuilder';
import {useNewDraftSource, useOrderDraftSource} from './useDraftSource';

function SupplierStep({onSelect}: {onSelect(supplierId: string): void}): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(true);
  return (
    <Screen header={<ScreenHeader title="New order" />}>
      <ScrollContent>
        <EmptyState
          illustration="suppliers"
          title="Who is this order for?"
          message="What you usually buy from them will be listed, ready to tap."
          action={{
            label: 'Choose a supplier',
            icon: 'storefront-outline',
            onPress: () => setIsPickerOpen(true),
          }}
        />
      </ScrollContent>
      <SupplierPickerSheet
        visible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={({id}) => onSelect(id)}
      />
    </Screen>
  );
}

function NewOrderBuilder({supplierId, productId}: {supplierId: string; productId?: string}): ReactElement {
  return (
    <OrderBuilder
      title="New order"
      source={useNewDraftSource(supplierId, productId)}
      pinnedProductId={productId}
    />
  );
}

function StoredOrderBuilder({orderId, isDuplicate}: {orderId: string; isDuplicate: boolean}): ReactElement {
  const {source, query} = useOrderDraftSource(orderId, isDuplicate);
  const title = isDuplicate ? 'New order' : 'Edit order';
  if (source) return <OrderBuilder title={title} source={source} />;
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScrollContent>{query.isLoading ? <ListSkeleton /> : <QueryErrorState query={query} />}</ScrollContent>
    </Screen>
  );
}

export function OrderBuilderScreen({navigation, route}: ScreenProps<'OrderBuilder'>): ReactElement {
  const {orderId, sourceOrderId, supplierId, productId} = route.params ?? {};
  const storedId = orderId ?? sourceOrderId;
  if (storedId)
    return <StoredOrderBuilder key={storedId} orderId={storedId} isDuplicate={orderId === undefined} />;
  if (supplierId) return <NewOrderBuilder supplierId={supplierId} productId={productId} />;
  return <SupplierStep onSelect={id => navigation.setParams({supplierId: id})} />;
}

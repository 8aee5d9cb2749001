import {useState, type ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Chip, ChipRow} from '../../components/Chip';
import {DataList} from '../../components/DataList';
import {EmptyState} from '../../components/EmptyState';
import {FloatingActionButton} from '../../components/FloatingActionButton';
import {Screen} from '../../components/Screen';
import {SearchBar} from '../../components/SearchBar';
import {ORDER_STATUSES, type OrderStatus} from '../../domain';
import {ORDER_STATUS_LABELS} from '../../features/orders/orderLabels';
import {OrderRow} from '../../features/orders/OrderRow';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import type {ScreenProps} from '../../navigation/routes';
import {ScreenHeader} from '../../navigation/ScreenHeader';
import {getErrorProps} from '../../services/errorMessages';
import {useOrderList} from './useOrderList';

export function OrdersScreen({navigation}: ScreenProps<'Orders'>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<OrderStatus>();
  const search = useDebouncedValue(searchText.trim());
  const {list, orders, isCacheFallback} = useOrderList(search, status);
  const isFiltered = searchText !== '' || search !== '' || status !== undefined;
  const isEmpty = !isFiltered && orders.length === 0 && list.firstPage !== undefined;
  const openBuilder = (): void => navigation.navigate('OrderBuilder');

  function clearFilters(): void {
    setSearchText('');
    setStatus(undefined);
  }

  const filterBar = (
    <>
      <SearchBar
        value={searchText}
        onChangeText={setSearchText}
        label="Search orders"
        placeholder="Supplier, product or number"
      />
      <ChipRow>
        <Chip label="All" isSelected={status === undefined} onPress={() => setStatus(undefined)} />
        {ORDER_STATUSES.map(value => (
          <Chip
            key={value}
            label={ORDER_STATUS_LABELS[value]}
            isSelected={status === value}
            onPress={() => setStatus(value)}
          />
        ))}
      </ChipRow>
      {isCacheFallback && (
        <Banner
          tone="neutral"
          message="Only orders saved on this phone"
          detail="Older orders and searching by product need a connection."
        />
      )}
    </>
  );
  const emptyState = isFiltered ? (
    <EmptyState
      illustration="noResults"
      title="No orders match"
      message="Try another word or another status."
      secondaryAction={{label: 'Show all orders', onPress: clearFilters}}
    />
  ) : (
    <EmptyState
      illustration="orders"
      title="No orders yet"
      message="Pick a supplier, tap what you need, and send it by WhatsApp or email."
      action={{label: 'New order', icon: 'add', onPress: openBuilder}}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title="Orders" />}
      floatingAction={
        !isEmpty &&
        searchText === '' && <FloatingActionButton icon="add" label="New order" onPress={openBuilder} />
      }>
      <DataList
        data={orders}
        keyExtractor={order => order.id}
        renderItem={({item}) => <OrderRow order={item} />}
        header={!isEmpty && filterBar}
        emptyState={emptyState}
        isLoading={list.isLoading}
        {...getErrorProps(list.error)}
        onRefresh={list.refresh}
        onLoadMore={list.loadMore}
        isLoadingMore={list.isLoadingMore}
      />
    </Screen>
  );
}

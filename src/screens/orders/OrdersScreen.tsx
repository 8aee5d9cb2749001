import {useState, type ReactElement} from 'react';
import {Chip, ChipRow} from '../../components/Chip';
import {DataList} from '../../components/DataList';
import {EmptyState} from '../../components/EmptyState';
import {FloatingActionButton} from '../../components/FloatingActionButton';
import {Screen} from '../../components/Screen';
import {SearchBar} from '../../components/SearchBar';
import {ORDER_STATUSES, type OrderStatus} from '../../domain';
import {CacheFallbackBanner} from '../../features/lists/CacheFallbackBanner';
import {getListProps} from '../../features/lists/getListProps';
import {NoMatchesState} from '../../features/lists/NoMatchesState';
import {ORDER_STATUS_LABELS} from '../../features/orders/orderLabels';
import {OrderRow} from '../../features/orders/OrderRow';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import type {ScreenProps} from '../../navigation/routes';
import {ScreenHeader} from '../../navigation/ScreenHeader';
import {useOrderList} from './useOrderList';

export function OrdersScreen({navigation}: ScreenProps<'Orders'>): ReactElement {
  const {isLargeText} = useLayoutSize();
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<OrderStatus>();
  const search = useDebouncedValue(searchText.trim());
  const {list, orders} = useOrderList(search, status);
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
        placeholder={isLargeText ? 'Search orders' : 'Supplier, product or number'}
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
      <CacheFallbackBanner list={list} noun="orders" />
    </>
  );
  const emptyState = isFiltered ? (
    <NoMatchesState search={search} noun="orders" onClear={clearFilters} />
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
        {...getListProps(list)}
      />
    </Screen>
  );
}

import {useNavigation} from '@react-navigation/native';
import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, type ReactElement} from 'react';
import {HeaderAction} from '../../components/AppHeader';
import {DataList} from '../../components/DataList';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {GroupHeader} from '../../components/SectionHeader';
import {ScanButton} from '../../features/invoices/ScanButton';
import {UnfinishedScanBanner} from '../../features/invoices/UnfinishedScanBanner';
import {useScanAction} from '../../features/invoices/useScanAction';
import {CacheFallbackBanner} from '../../features/lists/CacheFallbackBanner';
import {getListProps} from '../../features/lists/getListProps';
import {NoMatchesState} from '../../features/lists/NoMatchesState';
import {ScreenHeader} from '../../navigation/ScreenHeader';
import {InvoiceFilterBar} from './components/InvoiceFilterBar';
import {MonthHeader} from './components/MonthHeader';
import {SwipeableInvoiceRow} from './components/SwipeableInvoiceRow';
import type {InvoiceListEntry} from './groupInvoices';
import {useInvoiceList} from './useInvoiceList';
import {useInvoiceSelection} from './useInvoiceSelection';

function renderEntry({item}: {item: InvoiceListEntry}): ReactElement {
  if (item.type === 'invoice') return <SwipeableInvoiceRow invoice={item.invoice} />;
  if (item.type === 'monthHeader') return <MonthHeader month={item.month} totals={item.totals} />;
  return <GroupHeader title="Needs attention" />;
}

export function InvoicesScreen(): ReactElement {
  const navigation = useNavigation();
  const scanAction = useScanAction();
  const {selection, filters, isFiltered, updateSelection, clearSelection} = useInvoiceSelection();
  const {list, entries} = useInvoiceList(filters);
  const isEmpty = !isFiltered && entries.length === 0 && list.firstPage !== undefined;
  const openManualEntry = (): void => navigation.navigate('ReviewInvoice');

  const listRef = useRef<FlashListRef<InvoiceListEntry>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [filters]);

  const emptyState = isFiltered ? (
    <NoMatchesState search={selection.search} noun="invoices" onClear={clearSelection} />
  ) : (
    <EmptyState
      illustration="invoices"
      title="No invoices yet"
      message="Every invoice you scan is kept here, ready to search."
      action={scanAction}
      secondaryAction={{label: 'Enter one by hand', icon: 'create-outline', onPress: openManualEntry}}
    />
  );

  return (
    <Screen
      hasTabBar
      header={
        <ScreenHeader title="Invoices">
          <HeaderAction icon="add" label="Enter an invoice by hand" onPress={openManualEntry} />
        </ScreenHeader>
      }
      floatingAction={!isEmpty && selection.search === '' && <ScanButton />}>
      <DataList
        ref={listRef}
        data={entries}
        keyExtractor={entry => entry.key}
        getItemType={entry => entry.type}
        renderItem={renderEntry}
        header={
          !isEmpty && (
            <>
              <InvoiceFilterBar selection={selection} onChange={updateSelection} />
              <CacheFallbackBanner list={list} noun="invoices" />
              <UnfinishedScanBanner />
            </>
          )
        }
        emptyState={emptyState}
        {...getListProps(list)}
      />
    </Screen>
  );
}

import {useState, type ReactElement} from 'react';
import {Chip, ChipRow} from '../../components/Chip';
import {DataList} from '../../components/DataList';
import {EmptyState} from '../../components/EmptyState';
import {FloatingActionButton} from '../../components/FloatingActionButton';
import {Screen} from '../../components/Screen';
import {SearchBar} from '../../components/SearchBar';
import {NoMatchesState} from '../../features/lists/NoMatchesState';
import {useAllSuppliers} from '../../features/catalog/useCatalog';
import {useScanAction} from '../../features/invoices/useScanAction';
import type {ScreenProps} from '../../navigation/routes';
import {ScreenHeader} from '../../navigation/ScreenHeader';
import {getErrorProps} from '../../services/errorMessages';
import type {Supplier} from '../../services/generatedApi';
import {matchesSearch} from '../../utils/text';
import {SupplierRow} from './components/SupplierRow';

function getSearchText({name, contactName, email, phone}: Supplier): string {
  return [name, contactName, email, phone].join(' ');
}

export function SuppliersScreen({navigation}: ScreenProps<'Suppliers'>): ReactElement {
  const scanAction = useScanAction();
  const list = useAllSuppliers();
  const [search, setSearch] = useState('');
  const [isArchiveSelected, setIsArchiveSelected] = useState(false);
  const archivedCount = list.items.filter(supplier => supplier.archived).length;
  const isArchiveShown = isArchiveSelected && archivedCount > 0;
  const suppliers = list.items.filter(
    supplier => supplier.archived === isArchiveShown && matchesSearch(getSearchText(supplier), search),
  );
  const hasSuppliers = list.items.length > 0;
  const addSupplier = (): void => navigation.navigate('SupplierForm');

  function clearFilters(): void {
    setSearch('');
    setIsArchiveSelected(false);
  }

  return (
    <Screen
      header={<ScreenHeader title="Suppliers" />}
      floatingAction={
        hasSuppliers &&
        search === '' && <FloatingActionButton icon="add" label="Add supplier" onPress={addSupplier} />
      }>
      <DataList
        data={suppliers}
        keyExtractor={supplier => supplier.id}
        renderItem={({item}) => <SupplierRow supplier={item} />}
        isLoading={list.isLoading}
        {...getErrorProps(list.error)}
        onRefresh={list.refresh}
        header={
          hasSuppliers && (
            <>
              <SearchBar value={search} onChangeText={setSearch} placeholder="Search suppliers" />
              {archivedCount > 0 && (
                <ChipRow>
                  <Chip
                    label={`Active ${list.items.length - archivedCount}`}
                    isSelected={!isArchiveShown}
                    onPress={() => setIsArchiveSelected(false)}
                  />
                  <Chip
                    label={`Archived ${archivedCount}`}
                    isSelected={isArchiveShown}
                    onPress={() => setIsArchiveSelected(true)}
                  />
                </ChipRow>
              )}
            </>
          )
        }
        emptyState={
          search.trim() ? (
            <NoMatchesState search={search} noun="suppliers" onClear={clearFilters} />
          ) : (
            <EmptyState
              illustration="suppliers"
              title={hasSuppliers ? 'No active suppliers' : 'No suppliers yet'}
              message="Scan an invoice and its supplier is added for you, or add one yourself."
              action={scanAction}
              secondaryAction={
                hasSuppliers ? undefined : {label: 'Add supplier', icon: 'add', onPress: addSupplier}
              }
            />
          )
        }
      />
    </Screen>
  );
}

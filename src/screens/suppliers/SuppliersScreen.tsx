import {useState, type ReactElement} from 'react';
import {Chip, ChipRow} from '../../components/Chip';
import {DataList} from '../../components/DataList';
import {FloatingActionButton} from '../../components/FloatingActionButton';
import {Screen} from '../../components/Screen';
import {SearchBar} from '../../components/SearchBar';
import {CatalogEmptyState} from '../../features/catalog/CatalogEmptyState';
import {getListProps} from '../../features/lists/getListProps';
import {useAllSuppliers} from '../../features/catalog/useCatalog';
import type {ScreenProps} from '../../navigation/routes';
import {ScreenHeader} from '../../navigation/ScreenHeader';
import type {Supplier} from '../../services/generatedApi';
import {matchesSearch} from '../../utils/text';
import {SupplierRow} from './components/SupplierRow';

function getSearchText({name, contactName, email, phone}: Supplier): string {
  return [name, contactName, email, phone].join(' ');
}

export function SuppliersScreen({navigation}: ScreenProps<'Suppliers'>): ReactElement {
  const list = useAllSuppliers();
  const [search, setSearch] = useState('');
  const [isArchiveSelected, setIsArchiveSelected] = useState(false);
  const archivedCount = list.items.filter(supplier => supplier.archived).length;
  const isArchiveShown = isArchiveSelected && archivedCount > 0;
  const suppliers = list.items.filter(
    supplier => supplier.archived === isArchiveShown && matchesSearch(getSearchText(supplier), search),
  );
  const hasSuppliers = list.items.length > 0;
  const addAction = {
    icon: 'add',
    label: 'Add supplier',
    onPress: () => navigation.navigate('SupplierForm'),
  } as const;

  function clearFilters(): void {
    setSearch('');
    setIsArchiveSelected(false);
  }

  return (
    <Screen
      header={<ScreenHeader title="Suppliers" />}
      floatingAction={hasSuppliers && search === '' && <FloatingActionButton {...addAction} />}>
      <DataList
        data={suppliers}
        keyExtractor={supplier => supplier.id}
        renderItem={({item}) => <SupplierRow supplier={item} />}
        {...getListProps(list)}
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
          <CatalogEmptyState
            noun="suppliers"
            search={search}
            hasRecords={hasSuppliers}
            addAction={addAction}
            onClear={clearFilters}
          />
        }
      />
    </Screen>
  );
}

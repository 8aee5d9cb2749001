import {useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Chip, ChipRow} from '../../components/Chip';
import {DataList} from '../../components/DataList';
import {FloatingActionButton} from '../../components/FloatingActionButton';
import {Screen} from '../../components/Screen';
import {SearchBar} from '../../components/SearchBar';
import {CatalogEmptyState} from '../../features/catalog/CatalogEmptyState';
import {getListProps} from '../../features/lists/getListProps';
import {useAllProducts, useCategories} from '../../features/catalog/useCatalog';
import {useFormatters} from '../../hooks/useFormatters';
import type {ScreenProps} from '../../navigation/routes';
import {ScreenHeader} from '../../navigation/ScreenHeader';
import {SwipeableProductRow} from './components/SwipeableProductRow';
import {
  ALL_FILTER_KEY,
  createProductFilters,
  searchProducts,
  UNCATEGORIZED_FILTER_KEY,
} from './productFilters';

export function ProductsScreen({navigation}: ScreenProps<'Products'>): ReactElement {
  const {formatCount} = useFormatters();
  const list = useAllProducts();
  const categories = useCategories().items;
  const [search, setSearch] = useState('');
  const deferredSearch = useDeferredValue(search);
  const [filterKey, setFilterKey] = useState(ALL_FILTER_KEY);

  const filters = useMemo(() => createProductFilters(list.items, categories), [list.items, categories]);
  const filter = filters.find(({key}) => key === filterKey) ?? filters[0];
  const products = useMemo(
    () => searchProducts(filter?.products ?? [], deferredSearch),
    [filter, deferredSearch],
  );
  const uncategorizedCount = filters.find(({key}) => key === UNCATEGORIZED_FILTER_KEY)?.products.length ?? 0;
  const hasProducts = list.items.length > 0;
  const addAction = {
    icon: 'add',
    label: 'Add product',
    onPress: () => navigation.navigate('ProductForm'),
  } as const;

  function clearFilters(): void {
    setSearch('');
    setFilterKey(ALL_FILTER_KEY);
  }

  const listHeader = (
    <>
      <SearchBar value={search} onChangeText={setSearch} placeholder="Search products" />
      <ChipRow>
        {filters.map(({key, label, products: filterProducts}) => (
          <Chip
            key={key}
            label={`${label} ${filterProducts.length}`}
            isSelected={key === filter?.key}
            onPress={() => setFilterKey(key)}
          />
        ))}
      </ChipRow>
      {uncategorizedCount > 0 && search === '' && (
        <Banner
          tone="primary"
          icon="pricetags-outline"
          message={`Categorise ${formatCount(uncategorizedCount, 'product')}`}
          detail="To see your spend by category"
          onPress={() => navigation.navigate('CategorizeProducts')}
        />
      )}
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title="Products" />}
      floatingAction={hasProducts && search === '' && <FloatingActionButton {...addAction} />}>
      <DataList
        data={products}
        keyExtractor={product => product.id}
        renderItem={({item}) => <SwipeableProductRow product={item} />}
        {...getListProps(list)}
        header={hasProducts && listHeader}
        emptyState={
          <CatalogEmptyState
            noun="products"
            search={deferredSearch}
            hasRecords={hasProducts}
            addAction={addAction}
            onClear={clearFilters}
          />
        }
      />
    </Screen>
  );
}

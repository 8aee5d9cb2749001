import {useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Chip, ChipRow} from '../../components/Chip';
import {DataList} from '../../components/DataList';
import {EmptyState} from '../../components/EmptyState';
import {FloatingActionButton} from '../../components/FloatingActionButton';
import {Screen} from '../../components/Screen';
import {SearchBar} from '../../components/SearchBar';
import {NoMatchesState} from '../../features/lists/NoMatchesState';
import {useAllProducts, useCategories} from '../../features/catalog/useCatalog';
import {useScanAction} from '../../features/invoices/useScanAction';
import {useFormatters} from '../../hooks/useFormatters';
import type {ScreenProps} from '../../navigation/routes';
import {ScreenHeader} from '../../navigation/ScreenHeader';
import {getErrorProps} from '../../services/errorMessages';
import {SwipeableProductRow} from './components/SwipeableProductRow';
import {
  ALL_FILTER_KEY,
  createProductFilters,
  searchProducts,
  UNCATEGORIZED_FILTER_KEY,
} from './productFilters';

export function ProductsScreen({navigation}: ScreenProps<'Products'>): ReactElement {
  const scanAction = useScanAction();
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
  const addProduct = (): void => navigation.navigate('ProductForm');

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
      floatingAction={
        hasProducts &&
        search === '' && <FloatingActionButton icon="add" label="Add product" onPress={addProduct} />
      }>
      <DataList
        data={products}
        keyExtractor={product => product.id}
        renderItem={({item}) => <SwipeableProductRow product={item} />}
        isLoading={list.isLoading}
        {...getErrorProps(list.error)}
        onRefresh={list.refresh}
        header={hasProducts && listHeader}
        emptyState={
          deferredSearch.trim() ? (
            <NoMatchesState search={deferredSearch} noun="products" onClear={clearFilters} />
          ) : (
            <EmptyState
              illustration="products"
              title={hasProducts ? 'No active products' : 'No products yet'}
              message="Scan an invoice and its products are added for you, with their prices."
              action={scanAction}
              secondaryAction={
                hasProducts ? undefined : {label: 'Add product', icon: 'add', onPress: addProduct}
              }
            />
          )
        }
      />
    </Screen>
  );
}

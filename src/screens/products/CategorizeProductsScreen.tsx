import {useMemo, useState, type ReactElement} from 'react';
import {Card} from '../../components/Card';
import {DataList} from '../../components/DataList';
import {EmptyState} from '../../components/EmptyState';
import {OptionRow} from '../../components/overlay/OptionRow';
import {useToast} from '../../components/overlay/ToastContext';
import {Screen} from '../../components/Screen';
import {SearchBar} from '../../components/SearchBar';
import {SectionHeader} from '../../components/SectionHeader';
import {getListProps} from '../../features/lists/getListProps';
import {NoMatchesState} from '../../features/lists/NoMatchesState';
import {useCategories, useProducts} from '../../features/catalog/useCatalog';
import {UsualCategoriesOffer} from '../../features/catalog/UsualCategoriesOffer';
import {useFormatters} from '../../hooks/useFormatters';
import type {ScreenProps} from '../../navigation/routes';
import {ScreenHeader} from '../../navigation/ScreenHeader';
import {getErrorMessage} from '../../services/errorMessages';
import {useWrite} from '../../sync/useWrite';
import {CategoryBar} from './components/CategoryBar';
import {groupBySupplier, type GroupedRow} from './groupBySupplier';
import {searchProducts} from './productFilters';

export function CategorizeProductsScreen({navigation}: ScreenProps<'CategorizeProducts'>): ReactElement {
  const {formatCount} = useFormatters();
  const submitWrite = useWrite();
  const showToast = useToast();
  const list = useProducts();
  const categories = useCategories();
  const [search, setSearch] = useState('');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());

  const products = useMemo(() => list.items.filter(product => product.categoryId === null), [list.items]);
  const rows = useMemo(() => groupBySupplier(searchProducts(products, search)), [products, search]);
  const selectedProductIds = products.map(({id}) => id).filter(id => selectedIds.has(id));
  const hasProducts = products.length > 0;
  const hasNoCategories = categories.items.length === 0 && !categories.isLoading && !categories.error;

  function setSelected(ids: string[], isSelected: boolean): void {
    const nextIds = new Set(selectedIds);
    ids.forEach(id => (isSelected ? nextIds.add(id) : nextIds.delete(id)));
    setSelectedIds(nextIds);
  }

  /** Resolves once the write is stored, so that the next selection need not wait for the server. */
  async function assignCategory(
    productIds: string[],
    categoryId: string | null,
    label: string,
  ): Promise<boolean> {
    const result = await submitWrite(
      'assignCategory',
      {body: {productIds, categoryId}},
      {label, timeoutMs: 0},
    );
    if (result.status === 'rejected') showToast({tone: 'danger', message: getErrorMessage(result.error)});
    return result.status !== 'rejected';
  }

  async function categorizeSelection({id, name}: {id: string; name: string}): Promise<void> {
    const countText = formatCount(selectedProductIds.length, 'product');
    if (!(await assignCategory(selectedProductIds, id, `${countText} · ${name}`))) return;
    setSelectedIds(new Set());
    setSearch('');
    showToast({
      message: `${countText} moved to ${name}`,
      action: {
        label: 'Undo',
        onPress: () => assignCategory(selectedProductIds, null, `${countText} · Uncategorised`),
      },
    });
  }

  function renderRow({item: row}: {item: GroupedRow}): ReactElement {
    if (row.type === 'group') {
      const isSelected = row.productIds.every(id => selectedIds.has(id));
      const label = isSelected ? 'Clear' : 'Select all';
      return (
        <SectionHeader
          title={row.title}
          action={{
            label,
            'aria-label': `${label}, ${row.title}`,
            onPress: () => setSelected(row.productIds, !isSelected),
          }}
        />
      );
    }
    const isSelected = selectedIds.has(row.key);
    return (
      <Card
        shape="row"
        isPadded={false}
        outline={isSelected ? 'primary' : 'default'}
        className="overflow-hidden">
        <OptionRow
          role="checkbox"
          label={row.product.name}
          isSelected={isSelected}
          onPress={() => setSelected([row.key], !isSelected)}
        />
      </Card>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader title="Categorise" caption={hasProducts ? `${products.length} to go` : undefined} />
      }
      footer={
        hasProducts && (
          <CategoryBar
            categories={categories.items}
            selectedCount={selectedProductIds.length}
            onSelect={categorizeSelection}
          />
        )
      }>
      <DataList
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={renderRow}
        extraData={selectedIds}
        {...getListProps(list)}
        header={
          hasProducts && (
            <>
              {hasNoCategories && <UsualCategoriesOffer />}
              <SearchBar
                value={search}
                onChangeText={setSearch}
                placeholder="Search uncategorised products"
              />
            </>
          )
        }
        emptyState={
          hasProducts ? (
            <NoMatchesState search={search} noun="products" onClear={() => setSearch('')} />
          ) : (
            <EmptyState
              illustration="products"
              title="Every product has a category"
              message="Reports can now show your spend by category."
              action={{label: 'Done', onPress: navigation.goBack}}
            />
          )
        }
      />
    </Screen>
  );
}

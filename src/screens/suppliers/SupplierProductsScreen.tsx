import {useState, type ReactElement} from 'react';
import {DataList} from '../../components/DataList';
import {Screen} from '../../components/Screen';
import {SearchBar} from '../../components/SearchBar';
import {NoMatchesState} from '../../features/lists/NoMatchesState';
import {ProductRow} from '../../features/catalog/ProductRow';
import type {ScreenProps} from '../../navigation/routes';
import {ScreenHeader} from '../../navigation/ScreenHeader';
import {getErrorProps} from '../../services/errorMessages';
import {useFullList} from '../../services/useApiList';
import {matchesSearch} from '../../utils/text';
import {useSupplier} from './useSupplier';

/** Every product bought from one supplier, at that supplier's last price. */
export function SupplierProductsScreen({route}: ScreenProps<'SupplierProducts'>): ReactElement {
  const {supplierId} = route.params;
  const {supplier, query} = useSupplier(supplierId);
  const firstPage = query.data?.products;
  const isFirstPageComplete = firstPage?.nextCursor === null;
  const list = useFullList('listProducts', {supplierId}, {skip: isFirstPageComplete});
  const products = list.items.length > 0 ? list.items : (firstPage?.items ?? []);
  const [search, setSearch] = useState('');
  return (
    <Screen header={<ScreenHeader title="Products" caption={supplier?.name} />}>
      <DataList
        data={products.filter(product => matchesSearch(product.name, search))}
        keyExtractor={product => product.id}
        renderItem={({item}) => <ProductRow product={item} isSupplierShown={false} />}
        isLoading={list.isLoading}
        {...getErrorProps(list.error)}
        onRefresh={isFirstPageComplete ? query.refresh : list.refresh}
        header={
          <SearchBar value={search} onChangeText={setSearch} placeholder="Search this supplier’s products" />
        }
        emptyState={<NoMatchesState search={search} noun="products" onClear={() => setSearch('')} />}
      />
    </Screen>
  );
}

import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Card, DividedCard} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {SectionHeader} from '../../../components/SectionHeader';
import {DetailSkeleton} from '../../../components/Skeleton';
import {ProductRow} from '../../../features/catalog/ProductRow';
import {InvoiceRow} from '../../../features/invoices/InvoiceRow';
import {useScanAction} from '../../../features/invoices/useScanAction';
import type {SupplierDetail} from '../../../services/generatedApi';
import {QueryErrorState} from '../../../services/QueryErrorState';
import type {QueryState} from '../../../services/useCachedQuery';
import {SpendCard} from './SpendCard';

const MAX_PRODUCT_COUNT = 5;

/** Spend, products and invoices. A supplier that exists only in the write queue has none. */
export function SupplierActivity({
  query,
}: {
  query: QueryState & {data: SupplierDetail | undefined};
}): ReactElement {
  const navigation = useNavigation();
  const scanAction = useScanAction();
  const detail = query.data;
  if (query.isLoading) return <DetailSkeleton />;
  if (!detail && query.error) return <QueryErrorState query={query} />;
  if (!detail || detail.recentInvoices.length === 0) {
    return (
      <Card>
        <EmptyState
          isCompact
          illustration="invoices"
          title="No invoices yet"
          message="Spend and prices appear here once you confirm an invoice from this supplier."
          action={{...scanAction, variant: 'secondary'}}
        />
      </Card>
    );
  }

  const {id: supplierId, spend, recentInvoices} = detail;
  const products = detail.products.items;
  const allProductsAction = {
    label: 'See all',
    'aria-label': 'See all products',
    onPress: () => navigation.navigate('SupplierProducts', {supplierId}),
  };
  return (
    <>
      {spend.map(currencySpend => (
        <SpendCard key={currencySpend.currency} spend={currencySpend} />
      ))}
      {products.length > 0 && (
        <>
          <SectionHeader
            title="Products"
            action={products.length > MAX_PRODUCT_COUNT ? allProductsAction : undefined}
          />
          <DividedCard>
            {products.slice(0, MAX_PRODUCT_COUNT).map(product => (
              <ProductRow key={product.id} product={product} variant="plain" isSupplierShown={false} />
            ))}
          </DividedCard>
        </>
      )}
      <SectionHeader
        title="Recent invoices"
        action={{
          label: 'See all',
          'aria-label': 'See all invoices',
          onPress: () => navigation.navigate('Tabs', {screen: 'Invoices', params: {supplierId}}, {pop: true}),
        }}
      />
      {recentInvoices.map(invoice => (
        <InvoiceRow key={invoice.id} invoice={invoice} isSupplierShown={false} />
      ))}
    </>
  );
}

import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {HeaderAction} from '../../components/AppHeader';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {DataList} from '../../components/DataList';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {Skeleton, SkeletonBlock, SkeletonRows} from '../../components/Skeleton';
import {RecordPlaceholderScreen} from '../../features/catalog/RecordPlaceholderScreen';
import {useRecordActions} from '../../features/catalog/useRecordActions';
import {useScanAction} from '../../features/invoices/useScanAction';
import type {ScreenProps} from '../../navigation/routes';
import {ScreenHeader} from '../../navigation/ScreenHeader';
import {getErrorProps} from '../../services/errorMessages';
import {RefreshErrorBanner} from '../../services/RefreshErrorBanner';
import {OrderButton} from './components/OrderButton';
import {PriceHistoryRow} from './components/PriceHistoryRow';
import {PriceInquiryButton} from './components/PriceInquiryButton';
import {PriceSummary} from './components/PriceSummary';
import {ProductHeading} from './components/ProductHeading';
import {ProductMenu} from './components/ProductMenu';
import {useInquiryAlert} from './useInquiryAlert';
import {usePriceHistory} from './usePriceHistory';
import {useProduct} from './useProduct';

export function ProductDetailScreen({navigation, route}: ScreenProps<'ProductDetail'>): ReactElement {
  const scanAction = useScanAction();
  const {product, pendingBaseUnit, query} = useProduct(route.params.productId);
  const detail = query.data;
  const history = usePriceHistory(route.params.productId, detail);
  const alert = useInquiryAlert(route.params.alertId, detail);
  const {getArchiveAction} = useRecordActions('product');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (!product) return <RecordPlaceholderScreen title="Product" query={query} />;

  const {baseUnit} = detail ?? product;
  // Without the detail this is an estimate, and the server refuses to delete a product in use.
  const isInUse = detail?.isInUse ?? product.lastPrice !== null;
  return (
    <Screen
      header={
        <ScreenHeader title="Product">
          <HeaderAction
            icon="create-outline"
            label="Edit product"
            onPress={() => navigation.push('ProductForm', {productId: product.id})}
          />
          <HeaderAction icon="ellipsis-vertical" label="More actions" onPress={() => setIsMenuOpen(true)} />
        </ScreenHeader>
      }
      footer={
        (alert || !product.archived) && (
          <View className="flex-row flex-wrap gap-3">
            {alert && <PriceInquiryButton key={alert.id} alert={alert} />}
            {!product.archived && <OrderButton product={product} />}
          </View>
        )
      }>
      <DataList
        data={history.prices}
        keyExtractor={price => price.invoiceId}
        renderItem={({item}) => <PriceHistoryRow price={item} baseUnit={baseUnit} />}
        isLoading={query.isLoading}
        skeleton={
          <Skeleton>
            <SkeletonBlock className="h-44" />
            <SkeletonRows />
          </Skeleton>
        }
        {...getErrorProps(detail ? history.error : query.error)}
        onRefresh={() => Promise.all([query.refresh(), history.refresh()])}
        onLoadMore={history.loadMore}
        isLoadingMore={history.isLoadingMore}
        header={
          <>
            {detail && <RefreshErrorBanner query={query} />}
            {product.archived && (
              <Banner
                icon="archive-outline"
                message="This product is archived"
                action={{label: 'Restore', onPress: getArchiveAction(product).onPress}}
              />
            )}
            <ProductHeading product={product} detail={detail} />
            {pendingBaseUnit && (
              <Banner
                tone="primary"
                message={`The base unit changes to ${pendingBaseUnit} once this syncs.`}
              />
            )}
            <PriceSummary product={product} detail={detail} history={history} />
          </>
        }
        emptyState={
          <Card>
            <EmptyState
              isCompact
              illustration="reports"
              title="No prices yet"
              message={`A price appears when you confirm an invoice with this product in a unit that converts to ${baseUnit}.`}
              action={{...scanAction, variant: 'secondary'}}
            />
          </Card>
        }
      />
      <ProductMenu
        visible={isMenuOpen}
        product={product}
        isDeletable={!isInUse}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
}

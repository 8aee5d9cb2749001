import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {SwipeActionsRow} from '../../../components/SwipeActionsRow';
import {ProductRow} from '../../../features/catalog/ProductRow';
import {useRecordActions} from '../../../features/catalog/useRecordActions';
import type {Product} from '../../../services/generatedApi';
import type {Overlaid} from '../../../sync/overlays/overlay';

/** Each swipe action is also on Product detail. */
export function SwipeableProductRow({product}: {product: Overlaid<Product>}): ReactElement {
  const navigation = useNavigation();
  const {getArchiveAction} = useRecordActions('product');
  return (
    <SwipeActionsRow
      itemId={product.id}
      actions={[
        {
          label: 'Edit',
          icon: 'create-outline',
          onPress: () => navigation.navigate('ProductForm', {productId: product.id}),
        },
        {...getArchiveAction(product), tone: 'warning'},
      ]}>
      <ProductRow product={product} />
    </SwipeActionsRow>
  );
}

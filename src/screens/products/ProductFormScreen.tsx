import type {ReactElement} from 'react';
import {RecordPlaceholderScreen} from '../../features/catalog/RecordPlaceholderScreen';
import type {ScreenProps} from '../../navigation/routes';
import {ProductForm} from './components/ProductForm';
import {useProduct} from './useProduct';

function ExistingProductForm({productId, writeId}: {productId: string; writeId?: string}): ReactElement {
  const {product, pendingBaseUnit, query} = useProduct(productId);
  if (!product) return <RecordPlaceholderScreen title="Edit product" query={query} />;
  return (
    <ProductForm
      key={productId}
      product={{...product, baseUnit: pendingBaseUnit ?? product.baseUnit}}
      writeId={writeId}
    />
  );
}

export function ProductFormScreen({route}: ScreenProps<'ProductForm'>): ReactElement {
  const {productId, writeId} = route.params ?? {};
  return productId ? <ExistingProductForm productId={productId} writeId={writeId} /> : <ProductForm />;
}

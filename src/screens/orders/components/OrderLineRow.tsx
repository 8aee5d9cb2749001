import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ListRow} from '../../../components/ListRow';
import {estimateOrder} from '../../../domain';
import {useFormatters} from '../../../hooks/useFormatters';
import type {OrderLine} from '../../../services/generatedApi';

export function OrderLineRow({line, currency}: {line: OrderLine; currency: string}): ReactElement {
  const {productId, productName, quantity, unit, lastKnownPrice} = line;
  const navigation = useNavigation();
  const {formatQuantity, formatPricePerUnit, formatMoney} = useFormatters(currency);
  const priceText = lastKnownPrice === null ? 'no price yet' : formatPricePerUnit(lastKnownPrice, unit);
  return (
    <ListRow
      variant="plain"
      title={productName}
      subtitle={`${formatQuantity(quantity, unit)} · ${priceText}`}
      value={lastKnownPrice && formatMoney(estimateOrder([line]).estimatedTotal)}
      onPress={() => navigation.navigate('ProductDetail', {productId})}
    />
  );
}

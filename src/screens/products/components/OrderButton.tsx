import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {OptionSheet} from '../../../components/overlay/OptionSheet';
import {TAX_INCLUDED_LABEL} from '../../../features/catalog/priceLabels';
import {useSuppliers} from '../../../features/catalog/useCatalog';
import {useCurrencyFormatters} from '../../../hooks/useFormatters';
import type {Product, ProductDetail} from '../../../services/generatedApi';
import {joinDetails} from '../../../utils/text';

/** Opens the order builder with this product, and first asks which supplier when several sell it. */
export function OrderButton({product}: {product: Product | ProductDetail}): ReactElement {
  const navigation = useNavigation();
  const getFormatters = useCurrencyFormatters();
  const activeSuppliers = useSuppliers().items;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const prices =
    'supplierPrices' in product
      ? product.supplierPrices
      : product.lastPrice
        ? [{...product.lastPrice, isCheapest: false}]
        : [];
  const options = prices
    .filter((price, index) => prices.findIndex(({supplierId}) => supplierId === price.supplierId) === index)
    .filter(price => activeSuppliers.some(({id}) => id === price.supplierId))
    .map(({supplierId, supplierName, currency, normalizedPrice, includesTax, date, isCheapest}) => {
      const {formatPricePerUnit, formatShortDate} = getFormatters(currency);
      return {
        value: supplierId,
        label: supplierName,
        leading: <Avatar name={supplierName} />,
        description: joinDetails([
          formatPricePerUnit(normalizedPrice, product.baseUnit),
          includesTax && TAX_INCLUDED_LABEL,
          formatShortDate(date),
          isCheapest && 'cheapest',
        ]),
      };
    });

  function openOrderBuilder(supplierId: string | undefined): void {
    navigation.navigate('OrderBuilder', {supplierId, productId: product.id});
  }

  return (
    <>
      <Button
        label="Order"
        icon="cart-outline"
        className="grow"
        onPress={() => (options.length > 1 ? setIsSheetOpen(true) : openOrderBuilder(options[0]?.value))}
      />
      <OptionSheet<string>
        visible={isSheetOpen}
        title="Order from"
        subtitle={product.name}
        options={options}
        onSelect={openOrderBuilder}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

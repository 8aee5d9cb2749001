import type {ReactElement} from 'react';
import {View} from 'react-native';
import {SyncBadge} from '../../../components/SyncBadge';
import {Text} from '../../../components/Text';
import {convertQuantity, getDisplayUnit} from '../../../domain';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Product, ProductDetail} from '../../../services/generatedApi';
import type {Overlaid} from '../../../sync/overlays/overlay';
import {joinDetails} from '../../../utils/text';

const ESTIMATE_SIGNIFICANT_DIGITS = 2;
/** A longer name is set smaller, so that it does not push the price off a small screen. */
const MAX_DISPLAY_NAME_LENGTH = 32;

interface ProductHeadingProps {
  product: Overlaid<Product>;
  detail: ProductDetail | undefined;
}

export function ProductHeading({product, detail}: ProductHeadingProps): ReactElement {
  const {formatQuantity} = useFormatters();
  const unit = getDisplayUnit(product.baseUnit);
  const monthlyQuantity = detail?.monthlyQuantity
    ? convertQuantity(detail.monthlyQuantity, detail.baseUnit, unit)?.toSignificantDigits(
        ESTIMATE_SIGNIFICANT_DIGITS,
      )
    : undefined;
  return (
    <View className="gap-0.5">
      <Text role="heading" variant={product.name.length > MAX_DISPLAY_NAME_LENGTH ? 'heading' : 'display'}>
        {product.name}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text variant="detail" tone="muted" className="shrink">
          {joinDetails([
            product.categoryName ?? 'Uncategorised',
            `priced per ${unit}`,
            monthlyQuantity && `about ${formatQuantity(monthlyQuantity, unit)} a month`,
          ])}
        </Text>
        <SyncBadge syncState={product.syncState} />
      </View>
    </View>
  );
}

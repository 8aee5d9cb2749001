import type {ReactElement} from 'react';
import {View} from 'react-native';
import {PriceChangeBadge} from '../../../components/PriceChangeBadge';
import {Text} from '../../../components/Text';
import {getDisplayPrice, type Unit} from '../../../domain';
import {TAX_INCLUDED_LABEL} from '../../../features/catalog/priceLabels';
import {useFormatters} from '../../../hooks/useFormatters';
import type {PriceEntry} from '../../../services/generatedApi';
import {joinDetails} from '../../../utils/text';

export function LastPaidFigure({price, baseUnit}: {price: PriceEntry; baseUnit: Unit}): ReactElement {
  const {formatUnitPrice} = useFormatters(price.currency);
  return (
    <View className="shrink grow-[100]">
      <Text variant="label" tone="muted">
        {joinDetails(['Last paid', price.includesTax && TAX_INCLUDED_LABEL])}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="figure">{formatUnitPrice(getDisplayPrice(price.normalizedPrice, baseUnit))}</Text>
        {price.changePct !== null && <PriceChangeBadge changePct={price.changePct} />}
      </View>
    </View>
  );
}

import type {ReactElement} from 'react';
import {View} from 'react-native';
import {PriceChangeBadge} from '../../../components/PriceChangeBadge';
import {Text} from '../../../components/Text';
import {
  AMOUNT_SCALE,
  computeProductPrice,
  getDisplayPrice,
  getDisplayUnit,
  UNIT_PRICE_SCALE,
} from '../../../domain';
import {toPricedLine} from '../../../features/invoiceDrafts/draftAmounts';
import type {DraftLine} from '../../../features/invoiceDrafts/invoiceDraft';
import {getBaseUnit} from '../../../features/invoiceDrafts/lineEdits';
import {useFormatters} from '../../../hooks/useFormatters';

/** The price that Confirm will record, beside the previous one. */
export function NetPriceNote({
  line,
  priceIncreasePct,
}: {
  line: DraftLine;
  priceIncreasePct: string | null;
}): ReactElement {
  const {formatUnitPrice} = useFormatters();
  const baseUnit = getBaseUnit(line);
  const price = baseUnit && computeProductPrice([toPricedLine(line)], baseUnit);
  if (!baseUnit || !price) return <View />;

  const formatPrice = (normalizedPrice: string): string => {
    const displayPrice = getDisplayPrice(normalizedPrice, baseUnit);
    return formatUnitPrice(
      displayPrice.toDecimalPlaces(displayPrice.lt(1) ? UNIT_PRICE_SCALE : AMOUNT_SCALE),
    );
  };
  const currentText = formatPrice(price.normalizedPrice);
  const previousText = line.previousPrice === null ? currentText : formatPrice(line.previousPrice);
  return (
    <View className="min-h-11 shrink flex-row items-center gap-2">
      <Text variant="detail" tone="muted" className="shrink">
        That is{' '}
        <Text tone="foreground" weight="700">
          {currentText} per {getDisplayUnit(baseUnit)}
        </Text>
        {previousText !== currentText && `, was ${previousText}`}
      </Text>
      {priceIncreasePct !== null && <PriceChangeBadge changePct={priceIncreasePct} />}
    </View>
  );
}

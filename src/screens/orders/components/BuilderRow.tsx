import type {ReactElement} from 'react';
import {Pressable, useWindowDimensions, View} from 'react-native';
import {CardSegment} from '../../../components/CardSegment';
import {QuantityStepper} from '../../../components/form/QuantityStepper';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {getQuantityStep} from '../../../features/orderDrafts/draftLines';
import type {OrderDraftLine} from '../../../features/orderDrafts/orderDraft';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import {joinDetails, preventLineBreaks} from '../../../utils/text';
import type {ProductEntry} from '../builderEntries';

/** At the default text size. A longer name gets the row's whole width, above the stepper. */
const MAX_INLINE_NAME_LENGTH = 24;

interface BuilderRowProps {
  entry: ProductEntry;
  onChange(line: OrderDraftLine): void;
  onUnitPress(line: OrderDraftLine): void;
}

export function BuilderRow({entry, onChange, onUnitPress}: BuilderRowProps): ReactElement {
  const {line, isOrdered, medianQuantity, isFirst, isLast} = entry;
  const {quantity, unit, lastKnownPrice} = line;
  const productName = line.productName || 'Deleted product';
  const {formatPricePerUnit, formatNumber} = useFormatters();
  const priceText =
    lastKnownPrice === null ? `No price per ${unit}` : formatPricePerUnit(lastKnownPrice, unit);
  const {isNarrow, isLargeText} = useLayoutSize();
  const {fontScale} = useWindowDimensions();
  const usualText = medianQuantity && `usually ${formatNumber(medianQuantity)}`;
  const detail =
    isNarrow && isOrdered && usualText
      ? `${priceText}\n${usualText}`
      : joinDetails([priceText, usualText && preventLineBreaks(usualText)]);
  const isNameInline = !isLargeText && productName.length * fontScale <= MAX_INLINE_NAME_LENGTH;
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {!isNameInline && (
        <Text variant="title" className="-mb-1.5 pt-3">
          {productName}
        </Text>
      )}
      <View className="flex-row items-center gap-2 py-2.5">
        <Pressable
          role="button"
          aria-label={`${productName}, ${detail}. Change unit`}
          onPress={() => onUnitPress(line)}
          className="min-h-11 flex-1 justify-center gap-0.5 active:opacity-60">
          {isNameInline && <Text variant="title">{productName}</Text>}
          <Text variant="detail" tone="muted">
            {isOrdered ? `${detail}\u00A0` : detail}
            {isOrdered && <Icon name="chevron-down" size={12} tone="muted" />}
          </Text>
        </Pressable>
        {/* The key resets the typed text when the list recycles this row. */}
        <QuantityStepper
          key={line.key}
          name={productName}
          value={isOrdered ? quantity : '0'}
          unit={unit}
          step={getQuantityStep(unit)}
          initialValue={quantity}
          onChange={value => onChange({...line, quantity: value})}
        />
      </View>
    </CardSegment>
  );
}

import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayoutSize} from '../../../hooks/useLayoutSize';

interface EstimateRowProps {
  lineCount: number;
  unpricedLineCount: number;
  estimatedTotal: string;
  currency?: string;
}

export function EstimateRow({
  lineCount,
  unpricedLineCount,
  estimatedTotal,
  currency,
}: EstimateRowProps): ReactElement {
  const {formatCount, formatMoney} = useFormatters(currency);
  const {isNarrow, isLargeText} = useLayoutSize();
  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-3">
      <View className={isLargeText ? 'w-full' : 'grow basis-24'}>
        <Text variant="detail" tone="muted">
          {lineCount === 0
            ? 'Add a product to send this order'
            : `${formatCount(lineCount, 'product')} · ${isNarrow ? 'estimate' : 'estimated total'}`}
        </Text>
        {unpricedLineCount > 0 && (
          <Text variant="caption" weight="600" tone="warning">
            {formatCount(unpricedLineCount, 'has no price yet', 'have no price yet')}
          </Text>
        )}
      </View>
      {lineCount > unpricedLineCount && (
        <Text variant="figureSmall" numberOfLines={1} adjustsFontSizeToFit className="max-w-full">
          {formatMoney(estimatedTotal)}
        </Text>
      )}
    </View>
  );
}

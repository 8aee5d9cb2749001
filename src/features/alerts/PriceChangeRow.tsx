import type {ReactElement} from 'react';
import {Pressable, useWindowDimensions, View} from 'react-native';
import {Sparkline} from '../../components/charts/Sparkline';
import {PriceChangeBadge} from '../../components/PriceChangeBadge';
import {Text} from '../../components/Text';
import {useFormatters} from '../../hooks/useFormatters';
import {MAX_COMPACT_FONT_SCALE} from '../../theme/typography';
import {formatPriceChange, type PriceChange} from './formatPriceChange';

interface PriceChangeRowProps {
  change: PriceChange & {
    productName: string;
    supplierName: string;
    currency: string;
    changePct: string;
    recentPrices?: string[];
  };
  onPress(): void;
}

/** A row for a DividedCard. */
export function PriceChangeRow({change, onPress}: PriceChangeRowProps): ReactElement {
  const formatters = useFormatters(change.currency);
  const isLargeText = useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
  return (
    <Pressable role="button" onPress={() => onPress()} className="gap-1 py-3 active:opacity-60">
      <View className="flex-row items-center gap-2">
        <Text variant="title" numberOfLines={3} className="flex-1">
          {change.productName}
        </Text>
        {change.recentPrices && !isLargeText && (
          <Sparkline values={change.recentPrices} width={48} height={22} />
        )}
        <PriceChangeBadge changePct={change.changePct} />
      </View>
      <View className="flex-row items-center gap-3">
        <Text variant="detail" tone="muted" numberOfLines={1} className="flex-1">
          {change.supplierName}
        </Text>
        <Text variant="detail" weight="600" tone="muted-strong" className="max-w-[75%] text-right">
          {formatPriceChange(change, formatters)}
        </Text>
      </View>
    </Pressable>
  );
}

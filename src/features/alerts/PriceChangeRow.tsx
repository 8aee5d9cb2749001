import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {Sparkline} from '../../components/charts/Sparkline';
import {PriceChangeBadge} from '../../components/PriceChangeBadge';
import {Text} from '../../components/Text';
import {useFormatters} from '../../hooks/useFormatters';
import {useLayoutSize} from '../../hooks/useLayoutSize';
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
  const {isNarrow, isLargeText} = useLayoutSize();
  return (
    <Pressable role="button" onPress={() => onPress()} className="gap-1 py-3 active:opacity-60">
      <View className="flex-row items-center gap-2">
        <Text variant="title" numberOfLines={3} className="flex-1">
          {change.productName}
        </Text>
        {change.recentPrices && !isNarrow && (
          <Sparkline values={change.recentPrices} width={48} height={22} />
        )}
        {/* The minimum width aligns the sparklines of neighbouring rows. */}
        <View className="min-w-[72px] items-end">
          <PriceChangeBadge changePct={change.changePct} />
        </View>
      </View>
      <View className={isLargeText ? 'gap-1' : 'flex-row items-center justify-between gap-3'}>
        <Text variant="detail" tone="muted" numberOfLines={1} className="shrink">
          {change.supplierName}
        </Text>
        <Text
          variant="detail"
          weight="600"
          tone="muted-strong"
          className={isLargeText ? '' : 'max-w-[75%] text-right'}>
          {formatPriceChange(change, formatters)}
        </Text>
      </View>
    </Pressable>
  );
}

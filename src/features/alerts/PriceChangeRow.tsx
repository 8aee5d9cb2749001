import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Sparkline} from '../../components/charts/Sparkline';
import {ListRow} from '../../components/ListRow';
import {PriceChangeBadge} from '../../components/PriceChangeBadge';
import {useFormatters} from '../../hooks/useFormatters';
import {formatPriceChange, type PriceChange} from './formatPriceChange';

/** At the default text size. A narrower window gives the sparkline's space to the text. */
const MIN_SPARKLINE_WINDOW_WIDTH = 360;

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
  const {width, fontScale} = useWindowDimensions();
  const hasSpace = width / fontScale >= MIN_SPARKLINE_WINDOW_WIDTH;
  return (
    <ListRow
      variant="plain"
      title={change.productName}
      subtitle={`${change.supplierName} · ${formatPriceChange(change, formatters)}`}
      trailing={
        <View className="flex-row items-center gap-2">
          {hasSpace && change.recentPrices && <Sparkline values={change.recentPrices} width={44} />}
          <PriceChangeBadge changePct={change.changePct} />
        </View>
      }
      onPress={onPress}
    />
  );
}

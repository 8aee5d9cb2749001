import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Sparkline} from '../../components/charts/Sparkline';
import {ListRow} from '../../components/ListRow';
import {PriceChangeBadge} from '../../components/PriceChangeBadge';
import {SyncBadge} from '../../components/SyncBadge';
import {Decimal} from '../../domain';
import {useFormatters} from '../../hooks/useFormatters';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import type {Product} from '../../services/generatedApi';
import type {Overlaid} from '../../sync/overlays/overlay';
import {joinDetails} from '../../utils/text';
import {TAX_INCLUDED_LABEL} from './priceLabels';

interface ProductRowProps {
  product: Overlaid<Product>;
  variant?: 'card' | 'plain';
  /** False in a list of one supplier's products. */
  isSupplierShown?: boolean;
}

function PriceTrend({recentPrices, changePct}: NonNullable<Product['lastPrice']>): ReactElement {
  const {isNarrow} = useLayoutSize();
  const hasChanged = changePct !== null && !new Decimal(changePct).isZero();
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2">
      {!(isNarrow && hasChanged) && <Sparkline values={recentPrices} width={40} height={20} />}
      {hasChanged && <PriceChangeBadge changePct={changePct} />}
    </View>
  );
}

/** A product with its last price and trend. Opens Product detail. */
export function ProductRow({product, variant, isSupplierShown = true}: ProductRowProps): ReactElement {
  const navigation = useNavigation();
  const {id, name, categoryName, baseUnit, lastPrice, archived, syncState} = product;
  const {formatPricePerUnit, formatShortDate} = useFormatters(lastPrice?.currency);
  const details = lastPrice
    ? [
        formatShortDate(lastPrice.date),
        lastPrice.includesTax && TAX_INCLUDED_LABEL,
        isSupplierShown ? lastPrice.supplierName : categoryName,
      ]
    : [categoryName, 'No price yet'];
  return (
    <ListRow
      variant={variant}
      title={name}
      titleBadge={
        <>
          {archived && <Badge label="Archived" />}
          <SyncBadge syncState={syncState} />
        </>
      }
      subtitle={joinDetails(details)}
      value={lastPrice && formatPricePerUnit(lastPrice.normalizedPrice, baseUnit)}
      trailing={lastPrice?.changePct ? <PriceTrend {...lastPrice} /> : undefined}
      onPress={() => navigation.navigate('ProductDetail', {productId: id})}
    />
  );
}

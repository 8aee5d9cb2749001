import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {DividedCard} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {getDisplayPrice} from '../../../domain';
import {TAX_INCLUDED_LABEL} from '../../../features/catalog/priceLabels';
import {useFormatters} from '../../../hooks/useFormatters';
import type {ProductDetail, SupplierPrice} from '../../../services/generatedApi';
import {joinDetails} from '../../../utils/text';
import {findSeriesColor} from '../priceSeries';

function SupplierPriceRow({detail, price}: {detail: ProductDetail; price: SupplierPrice}): ReactElement {
  const navigation = useNavigation();
  const {formatUnitPrice, formatShortDate, formatApproximateMoney} = useFormatters(price.currency);
  const {supplierId, monthlySaving, invoiceNumber} = price;
  const note = monthlySaving
    ? `saves about ${formatApproximateMoney(monthlySaving)} a month`
    : invoiceNumber && `invoice ${invoiceNumber}`;
  return (
    <ListRow
      variant="plain"
      leading={
        <View
          className="h-2.5 w-2.5 rounded-full"
          style={{backgroundColor: findSeriesColor(detail, price.seriesKey)}}
        />
      }
      title={price.supplierName}
      titleBadge={price.isCheapest && <Badge tone="success" label="Cheapest" />}
      subtitle={joinDetails([formatShortDate(price.date), note])}
      value={formatUnitPrice(getDisplayPrice(price.normalizedPrice, detail.baseUnit))}
      trailing={
        price.includesTax && (
          <Text variant="caption" tone="muted">
            {TAX_INCLUDED_LABEL}
          </Text>
        )
      }
      onPress={() => navigation.navigate('SupplierDetail', {supplierId})}
    />
  );
}

/** Also the chart's legend. */
export function SupplierPricesCard({detail}: {detail: ProductDetail}): ReactElement {
  return (
    <DividedCard>
      {detail.supplierPrices.map(price => (
        <SupplierPriceRow key={price.seriesKey} detail={detail} price={price} />
      ))}
    </DividedCard>
  );
}

import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Card} from '../../../components/Card';
import {PriceChangeBadge} from '../../../components/PriceChangeBadge';
import {Text} from '../../../components/Text';
import {Decimal, getDisplayPrice, type Unit} from '../../../domain';
import {getSeriesLabel} from '../../../features/catalog/priceLabels';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import type {PriceEntry} from '../../../services/generatedApi';
import {joinDetails} from '../../../utils/text';

/** Opens the invoice that the price comes from. */
export function PriceHistoryRow({price, baseUnit}: {price: PriceEntry; baseUnit: Unit}): ReactElement {
  const navigation = useNavigation();
  const {formatUnitPrice, formatShortDate} = useFormatters(price.currency);
  const {isLargeText} = useLayoutSize();
  const {invoiceId, changePct} = price;
  return (
    <Card
      shape="row"
      className="min-h-12 flex-row flex-wrap content-center items-center justify-end gap-x-3"
      onPress={() => navigation.navigate('InvoiceDetail', {invoiceId})}>
      <Text variant="detail" tone="muted" className={isLargeText ? 'w-full' : 'flex-1'}>
        {joinDetails([formatShortDate(price.date), getSeriesLabel(price)])}
      </Text>
      {changePct !== null && !new Decimal(changePct).isZero() && <PriceChangeBadge changePct={changePct} />}
      <Text variant="amount">{formatUnitPrice(getDisplayPrice(price.normalizedPrice, baseUnit))}</Text>
    </Card>
  );
}

import type {ReactElement} from 'react';
import {Card} from '../../../components/Card';
import {SectionHeader} from '../../../components/SectionHeader';
import {Text} from '../../../components/Text';
import {getSeriesLabel} from '../../../features/catalog/priceLabels';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Product, ProductDetail} from '../../../services/generatedApi';
import {joinDetails} from '../../../utils/text';
import type {PriceHistory} from '../usePriceHistory';
import {LastPaidFigure} from './LastPaidFigure';
import {PriceChartCard} from './PriceChartCard';
import {SupplierPricesCard} from './SupplierPricesCard';

interface PriceSummaryProps {
  product: Product;
  detail: ProductDetail | undefined;
  history: PriceHistory;
}

/** What precedes the history rows. Without `detail`, only the cached list's last price is known. */
export function PriceSummary({product, detail, history}: PriceSummaryProps): ReactElement | null {
  const {formatShortDate} = useFormatters();
  const {lastPrice} = detail ?? product;
  if (!lastPrice) return null;
  if (!detail) {
    return (
      <Card className="gap-1">
        <LastPaidFigure price={lastPrice} baseUnit={product.baseUnit} />
        <Text variant="detail" tone="muted">
          {joinDetails([formatShortDate(lastPrice.date), getSeriesLabel(lastPrice)])}
        </Text>
      </Card>
    );
  }
  return (
    <>
      <PriceChartCard detail={detail} lastPrice={lastPrice} history={history} />
      <SectionHeader title="Last price by supplier" />
      <SupplierPricesCard detail={detail} />
      <SectionHeader title="Price history" />
    </>
  );
}

import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {PriceLineChart} from '../../../components/charts/PriceLineChart';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Text} from '../../../components/Text';
import {CurrencyContext} from '../../../hooks/useFormatters';
import type {PriceEntry, ProductDetail} from '../../../services/generatedApi';
import {createChartSeries, PRICE_PERIODS} from '../priceSeries';
import type {PriceHistory} from '../usePriceHistory';
import {LastPaidFigure} from './LastPaidFigure';

interface PriceChartCardProps {
  detail: ProductDetail;
  lastPrice: PriceEntry;
  history: PriceHistory;
}

/** Charts one currency at a time. */
export function PriceChartCard({detail, lastPrice, history}: PriceChartCardProps): ReactElement {
  const {prices, period, startDate, setPeriod} = history;
  const [selectedCurrency, setSelectedCurrency] = useState<string>();
  const currencies = [...new Set([lastPrice, ...detail.supplierPrices].map(price => price.currency))];
  const currency = currencies.find(other => other === selectedCurrency) ?? lastPrice.currency;
  const series = createChartSeries(detail, prices, {currency, startDate});

  if (prices.length === 1) {
    return (
      <Card className="gap-1">
        <LastPaidFigure price={lastPrice} baseUnit={detail.baseUnit} />
        <Text variant="detail" tone="muted">
          This is the first price. The chart starts with the next invoice.
        </Text>
      </Card>
    );
  }
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <LastPaidFigure
          price={prices.find(price => price.currency === currency) ?? lastPrice}
          baseUnit={detail.baseUnit}
        />
        <SegmentedControl
          label="Period"
          options={PRICE_PERIODS}
          value={period}
          onChange={setPeriod}
          className="grow"
        />
      </View>
      {series.length > 0 ? (
        <CurrencyContext value={currency}>
          <PriceLineChart series={series} />
        </CurrencyContext>
      ) : (
        <Text tone="muted" className="py-16 text-center">
          No prices in this period.
        </Text>
      )}
      {currencies.length > 1 && (
        <SegmentedControl
          label="Currency"
          options={currencies.map(code => ({value: code, label: code}))}
          value={currency}
          onChange={setSelectedCurrency}
        />
      )}
    </Card>
  );
}

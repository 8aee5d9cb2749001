import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {SpendBarChart} from '../../../components/charts/SpendBarChart';
import {Text} from '../../../components/Text';
import {Decimal} from '../../../domain';
import {CurrencyContext, useFormatters} from '../../../hooks/useFormatters';
import type {SupplierSpend} from '../../../services/generatedApi';

const MIN_BAR_COUNT = 6;

/** Leaves out the months before the first invoice, down to MIN_BAR_COUNT. */
function getChartedMonths({months}: SupplierSpend): SupplierSpend['months'] {
  const firstIndex = months.findIndex(({total}) => !new Decimal(total).isZero());
  return months.slice(Math.max(0, Math.min(firstIndex, months.length - MIN_BAR_COUNT)));
}

export function SpendCard({spend}: {spend: SupplierSpend}): ReactElement {
  const {formatMoney, formatCount, formatMonth, formatShortMonth} = useFormatters(spend.currency);
  const [selectedMonth, setSelectedMonth] = useState<string | null>(null);
  const captionedMonth =
    spend.months.find(({month}) => month === selectedMonth) ?? spend.months[spend.months.length - 1];
  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <Text variant="label" tone="muted">
          Spend, last 12 months
        </Text>
        <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(spend.total)}
        </Text>
        {captionedMonth && (
          <Text variant="detail" tone="muted">
            {formatCount(spend.invoiceCount, 'invoice')} ·{' '}
            <Text tone="foreground" weight="700">
              {formatMoney(captionedMonth.total)}
            </Text>{' '}
            {selectedMonth ? `in ${formatMonth(selectedMonth)}` : 'this month'}
          </Text>
        )}
      </View>
      <CurrencyContext value={spend.currency}>
        <SpendBarChart
          bars={getChartedMonths(spend).map(({month, total}) => ({
            key: month,
            label: formatShortMonth(month),
            name: formatMonth(month),
            value: total,
          }))}
          selectedKey={captionedMonth?.month}
          onBarPress={({key}) => setSelectedMonth(key === selectedMonth ? null : key)}
        />
      </CurrencyContext>
    </Card>
  );
}

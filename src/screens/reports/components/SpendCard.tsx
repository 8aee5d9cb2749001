import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {SpendBarChart} from '../../../components/charts/SpendBarChart';
import {Text} from '../../../components/Text';
import {countDaysBetween, Decimal, getMonth} from '../../../domain';
import {CurrencyContext, useFormatters} from '../../../hooks/useFormatters';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import {useToday} from '../../../hooks/useToday';
import type {Report} from '../../../services/generatedApi';
import {
  createBars,
  describeTaxSplit,
  getChartRows,
  getRowName,
  getTaxAmount,
  isCalendarGroup,
} from '../reportRows';

/** Within this age a month's name alone is unambiguous. */
const MAX_DAY_COUNT_WITHOUT_YEAR = 330;

function PriceChangeSummary({priceChange}: {priceChange: NonNullable<Report['priceChange']>}): ReactElement {
  const {formatPercent, formatMonth, formatMonthName, formatShortDate} = useFormatters();
  const today = useToday();
  const {firstDate, lastDate} = priceChange;
  const changePct = new Decimal(priceChange.changePct).toDecimalPlaces(1);
  const isWithinMonth = getMonth(firstDate) === getMonth(lastDate);
  const formatStart =
    countDaysBetween(firstDate, today) > MAX_DAY_COUNT_WITHOUT_YEAR ? formatMonth : formatMonthName;
  return (
    <Text variant="detail" tone="muted">
      Your prices are{' '}
      {changePct.isZero() ? (
        <Text weight="700" tone="foreground">
          unchanged
        </Text>
      ) : (
        <Text weight="700" tone={changePct.isPositive() ? 'danger' : 'success'}>
          {changePct.isPositive() ? 'up' : 'down'} {formatPercent(changePct.abs())}
        </Text>
      )}{' '}
      since {isWithinMonth ? formatShortDate(firstDate) : formatStart(firstDate)}
    </Text>
  );
}

function LegendItem({label, className}: {label: string; className: string}): ReactElement {
  return (
    <View aria-hidden className="flex-row items-center gap-1.5">
      <View className={`h-2.5 w-2.5 rounded-[3px] ${className}`} />
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </View>
  );
}

/** The total and the chart. Pressing a bar shows that bar's figures instead of the total. */
export function SpendCard({report}: {report: Report}): ReactElement {
  const {group, currency, totals, rows} = report;
  const formatters = useFormatters(currency);
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const chartRows = getChartRows(report, useLayoutSize());
  const selectedRow = chartRows.find(row => row.key === selectedKey);
  const isTruncated = rows.some(row => !chartRows.includes(row));
  const hasTax = chartRows.some(row => !getTaxAmount(row).isZero());

  return (
    <Card>
      <View>
        <Text variant="label" tone="muted" numberOfLines={1}>
          {selectedRow ? getRowName(group, selectedRow, formatters) : 'Total spend'}
        </Text>
        <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
          {formatters.formatMoney((selectedRow ?? totals).invoiceTotalSum)}
        </Text>
        {/* The minimum height keeps the chart still under the finger. */}
        <View className="min-h-[22px]">
          {selectedRow || report.priceChange === null ? (
            <Text variant="detail" tone="muted">
              {describeTaxSplit(selectedRow ?? totals, formatters) ??
                (selectedRow && `of ${formatters.formatMoney(totals.invoiceTotalSum)} in this period`)}
            </Text>
          ) : (
            <PriceChangeSummary priceChange={report.priceChange} />
          )}
        </View>
      </View>
      <CurrencyContext value={currency}>
        <SpendBarChart
          bars={createBars(group, chartRows, formatters)}
          selectedKey={selectedKey}
          onBarPress={({key}) => setSelectedKey(key === selectedKey ? null : key)}
        />
      </CurrencyContext>
      {(hasTax || isTruncated) && (
        <View className="mt-3 flex-row flex-wrap items-center justify-center gap-x-4">
          {hasTax && <LegendItem label="Goods" className="bg-accent" />}
          {hasTax && <LegendItem label="Tax and other" className="bg-accent-soft" />}
          {isTruncated && (
            <Text variant="caption" tone="muted">
              {isCalendarGroup(group)
                ? `Last ${chartRows.length} ${group}s`
                : `Top ${chartRows.length} of ${rows.length}`}
            </Text>
          )}
        </View>
      )}
    </Card>
  );
}

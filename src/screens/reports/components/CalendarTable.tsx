import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {DividedCard} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Report, ReportTotals} from '../../../services/generatedApi';
import {describeTaxSplit, getRowName, getTaxAmount} from '../reportRows';

/** In points at the default text size. */
const CHARACTER_WIDTH = 8.2;
const MIN_LABEL_WIDTH = 64;
const COLUMN_GAP = 12;
/** The padding of the screen and of the card, on both sides. */
const HORIZONTAL_PADDING = 66;

const COLUMNS = [
  {title: 'Goods', tone: 'foreground', weight: '500', getAmount: (sums: ReportTotals) => sums.lineTotalSum},
  {title: 'Tax', tone: 'muted', weight: '500', getAmount: getTaxAmount},
  {
    title: 'Total',
    tone: 'foreground',
    weight: '700',
    getAmount: (sums: ReportTotals) => sums.invoiceTotalSum,
  },
] as const;
const CELL_STYLE = {fontVariant: ['tabular-nums' as const]};

/** Months or years, newest first. Becomes a list when there is no tax, or when the columns do not fit. */
export function CalendarTable({report}: {report: Report}): ReactElement {
  const {group, currency} = report;
  const formatters = useFormatters(currency);
  const {formatAmount, formatMoney, formatShortMonthAndYear} = formatters;
  const {width: windowWidth, fontScale} = useWindowDimensions();
  const rows = [...report.rows].reverse();

  const columns = COLUMNS.map(column => {
    const lengths = rows.map(row => formatAmount(column.getAmount(row)).length);
    return {
      ...column,
      width: Math.max(column.title.length + 1, ...lengths) * CHARACTER_WIDTH * fontScale + COLUMN_GAP,
    };
  });
  const tableWidth = columns.reduce((sum, column) => sum + column.width, MIN_LABEL_WIDTH * fontScale);
  const hasTax = rows.some(row => !getTaxAmount(row).isZero());

  if (!hasTax || tableWidth > windowWidth - HORIZONTAL_PADDING) {
    return (
      <DividedCard>
        {rows.map(row => (
          <ListRow
            key={row.key}
            variant="plain"
            title={getRowName(group, row, formatters)}
            subtitle={describeTaxSplit(row, formatters)}
            value={formatMoney(row.invoiceTotalSum)}
          />
        ))}
      </DividedCard>
    );
  }

  return (
    <DividedCard>
      <View aria-hidden className="flex-row py-3">
        <Text variant="label" tone="muted" className="flex-1">
          {group}
        </Text>
        {columns.map(({title, width}) => (
          <Text key={title} variant="label" tone="muted" className="text-right" style={{width}}>
            {title}
          </Text>
        ))}
      </View>
      {rows.map(row => (
        <View
          key={row.key}
          accessible
          aria-label={[
            getRowName(group, row, formatters),
            ...columns.map(({title, getAmount}) => `${title} ${formatMoney(getAmount(row))}`),
          ].join(', ')}
          className="flex-row items-center py-3">
          <Text variant="detail" weight="700" className="flex-1">
            {group === 'month' ? formatShortMonthAndYear(row.key) : row.label}
          </Text>
          {columns.map(({title, tone, weight, width, getAmount}) => (
            <Text
              key={title}
              variant="detail"
              tone={tone}
              weight={weight}
              className="text-right"
              style={{...CELL_STYLE, width}}>
              {formatAmount(getAmount(row))}
            </Text>
          ))}
        </View>
      ))}
    </DividedCard>
  );
}

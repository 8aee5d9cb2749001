import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {DividedCard} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Decimal} from '../../../domain';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Report, ReportRow} from '../../../services/generatedApi';
import {getTaxAmount, TAX_AND_OTHER_KEY} from '../reportRows';

const ROWS_PER_PAGE = 20;

interface RankedTableProps {
  report: Report;
  onRowPress(row: ReportRow): void;
}

/** Suppliers or categories, largest first. */
export function RankedTable({report, onRowPress}: RankedTableProps): ReactElement {
  const {rows, totals, currency} = report;
  const {formatMoney, formatPercent} = useFormatters(currency);
  const [visibleRowCount, setVisibleRowCount] = useState(ROWS_PER_PAGE);
  const total = new Decimal(totals.invoiceTotalSum);

  function describeRow(row: ReportRow): string {
    const amount = new Decimal(row.invoiceTotalSum);
    const tax = getTaxAmount(row);
    // Credit notes can make either amount negative, and then a share has no meaning.
    const share = total.gt(0) && amount.gt(0) && formatPercent(amount.dividedBy(total).times(100));
    const taxText = row.key !== TAX_AND_OTHER_KEY && !tax.isZero() && `${formatMoney(tax)} tax`;
    return [share, taxText].filter(Boolean).join(' · ');
  }

  function renderRow(row: ReportRow): ReactElement {
    const rowProps = {title: row.label, subtitle: describeRow(row), value: formatMoney(row.invoiceTotalSum)};
    if (row.key !== TAX_AND_OTHER_KEY) {
      return (
        <ListRow key={row.key} variant="plain" hasChevron onPress={() => onRowPress(row)} {...rowProps} />
      );
    }
    // The padding equals a chevron and its gap, so that the amounts align.
    return (
      <View key={row.key} className="pr-[30px]">
        <ListRow variant="plain" {...rowProps} />
      </View>
    );
  }

  return (
    <DividedCard>
      {rows.slice(0, visibleRowCount).map(renderRow)}
      {rows.length > visibleRowCount && (
        <Button
          variant="text"
          label="Show more"
          onPress={() => setVisibleRowCount(visibleRowCount + ROWS_PER_PAGE)}
        />
      )}
    </DividedCard>
  );
}

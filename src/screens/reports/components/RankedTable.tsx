import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {DividedCard} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Decimal} from '../../../domain';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Report, ReportRow} from '../../../services/generatedApi';
import {TAX_AND_OTHER_KEY} from '../reportRows';

const ROWS_PER_PAGE = 20;

interface RankedTableProps {
  report: Report;
  onRowPress(row: ReportRow): void;
}

/** Suppliers or categories, largest first. */
export function RankedTable({report, onRowPress}: RankedTableProps): ReactElement {
  const {group, rows, totals, currency} = report;
  const {formatMoney, formatPercent} = useFormatters(currency);
  const [visibleRowCount, setVisibleRowCount] = useState(ROWS_PER_PAGE);
  const total = new Decimal(totals.invoiceTotalSum);

  function describeShare(row: ReportRow): string | undefined {
    const amount = new Decimal(row.invoiceTotalSum);
    // Credit notes can make either amount negative, and then a share has no meaning.
    if (total.lte(0) || amount.lte(0)) return undefined;
    return `${formatPercent(amount.dividedBy(total).times(100))} of spend`;
  }

  function renderRow(row: ReportRow): ReactElement {
    const rowProps = {
      title: row.label,
      subtitle: describeShare(row),
      value: formatMoney(row.invoiceTotalSum),
      leading: group === 'supplier' && <Avatar name={row.label} size="small" />,
    };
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

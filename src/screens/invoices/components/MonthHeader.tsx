import type {ReactElement} from 'react';
import {GroupHeader} from '../../../components/SectionHeader';
import {useCurrencyFormatters, useFormatters} from '../../../hooks/useFormatters';
import type {MonthTotals} from '../groupInvoices';

export function MonthHeader({month, totals}: {month: string; totals: MonthTotals}): ReactElement {
  const {formatMonth} = useFormatters();
  const getFormatters = useCurrencyFormatters();
  const amounts = totals.map(({currency, total}) => getFormatters(currency).formatMoney(total));
  return <GroupHeader title={formatMonth(month)} value={amounts.join(' · ')} />;
}

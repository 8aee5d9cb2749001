import {useState, type ReactElement} from 'react';
import {ChipRow, FilterChip} from '../../../components/Chip';
import {OptionSheet, type Option} from '../../../components/overlay/OptionSheet';
import {SearchBar} from '../../../components/SearchBar';
import {SupplierFilterChip} from '../../../features/catalog/SupplierFilterChip';
import {STATUS_LABELS} from '../../../features/invoices/invoiceStatus';
import {formatPeriod} from '../../../features/periods/period';
import {PeriodSheet} from '../../../features/periods/PeriodSheet';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import type {InvoiceStatus} from '../../../services/generatedApi';
import type {InvoiceSelection} from '../useInvoiceSelection';

const STATUS_OPTIONS: Option<InvoiceStatus | null>[] = [
  {value: null, label: 'Any status'},
  {value: 'processing', label: STATUS_LABELS.processing, description: 'Being uploaded or read'},
  {value: 'review', label: STATUS_LABELS.review, description: 'Ready for you to check and confirm'},
  {value: 'confirmed', label: STATUS_LABELS.confirmed, description: 'Counted in prices and reports'},
  {value: 'failed', label: STATUS_LABELS.failed, description: 'Couldn’t be read'},
];

interface InvoiceFilterBarProps {
  selection: InvoiceSelection;
  onChange(changes: Partial<InvoiceSelection>): void;
}

export function InvoiceFilterBar({selection, onChange}: InvoiceFilterBarProps): ReactElement {
  const {search, supplierId, period, status} = selection;
  const formatters = useFormatters();
  const {isNarrow} = useLayoutSize();
  const [openSheet, setOpenSheet] = useState<'period' | 'status' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <SearchBar
        label="Search invoices"
        placeholder={isNarrow ? 'Search invoices' : 'Supplier, number, product or amount'}
        value={search}
        onChangeText={text => onChange({search: text})}
      />
      <ChipRow>
        <SupplierFilterChip
          placeholder="Supplier"
          value={supplierId}
          onChange={id => onChange({supplierId: id})}
        />
        <FilterChip
          label={period === 'allTime' ? 'Dates' : formatPeriod(period, formatters)}
          isSelected={period !== 'allTime'}
          onPress={() => setOpenSheet('period')}
        />
        <FilterChip
          label={status ? STATUS_LABELS[status] : 'Status'}
          isSelected={status !== undefined}
          onPress={() => setOpenSheet('status')}
        />
      </ChipRow>
      <PeriodSheet
        visible={openSheet === 'period'}
        title="Dates"
        value={period}
        onChange={value => onChange({period: value})}
        onClose={closeSheet}
      />
      <OptionSheet
        visible={openSheet === 'status'}
        title="Status"
        options={STATUS_OPTIONS}
        value={status ?? null}
        onSelect={value => onChange({status: value ?? undefined})}
        onClose={closeSheet}
      />
    </>
  );
}

import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {ChipRow, FilterChip} from '../../../components/Chip';
import {IconButton} from '../../../components/IconButton';
import {OptionSheet} from '../../../components/overlay/OptionSheet';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Text} from '../../../components/Text';
import {SupplierFilterChip} from '../../../features/catalog/SupplierFilterChip';
import {formatPeriod} from '../../../features/periods/period';
import {PeriodSheet} from '../../../features/periods/PeriodSheet';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Report} from '../../../services/generatedApi';
import type {ReportSelection} from '../useReportSelection';

const GROUP_OPTIONS = [
  {value: 'supplier', label: 'Supplier'},
  {value: 'category', label: 'Category'},
  {value: 'month', label: 'Month'},
  {value: 'year', label: 'Year'},
] as const;

interface ReportControlsProps {
  selection: ReportSelection;
  report: Report | undefined;
  onChange(changes: Partial<ReportSelection>): void;
}

export function ReportControls({selection, report, onChange}: ReportControlsProps): ReactElement {
  const {group, period, supplierId, drillDown} = selection;
  const formatters = useFormatters();
  const [openSheet, setOpenSheet] = useState<'period' | 'currency' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const currency = selection.currency ?? report?.currency;
  const currencies = [...new Set([...(report?.currencies ?? []), ...(currency ? [currency] : [])])];
  const isSupplierDrillDown = drillDown !== undefined && group === 'supplier';

  return (
    <View className="gap-3">
      {drillDown ? (
        <View className="-ml-2.5 flex-row items-center gap-1">
          <IconButton
            icon="arrow-back"
            label={isSupplierDrillDown ? 'Back to suppliers' : 'Back to categories'}
            onPress={() => onChange({drillDown: undefined})}
          />
          <Text role="heading" variant="heading" className="flex-1">
            {drillDown.label}
          </Text>
        </View>
      ) : (
        <SegmentedControl
          label="Group by"
          options={GROUP_OPTIONS}
          value={group}
          onChange={value => onChange({group: value})}
        />
      )}
      <ChipRow>
        <FilterChip
          icon="calendar-outline"
          label={formatPeriod(period, formatters)}
          onPress={() => setOpenSheet('period')}
        />
        {currency && (currencies.length > 1 || selection.currency) && (
          <FilterChip
            label={currency}
            aria-label={`Currency, ${currency}`}
            onPress={() => setOpenSheet('currency')}
          />
        )}
        {!isSupplierDrillDown && (
          <SupplierFilterChip
            placeholder="All suppliers"
            value={supplierId}
            onChange={id => onChange({supplierId: id})}
          />
        )}
      </ChipRow>
      <PeriodSheet
        visible={openSheet === 'period'}
        title="Period"
        value={period}
        onChange={value => onChange({period: value})}
        onClose={closeSheet}
      />
      <OptionSheet
        visible={openSheet === 'currency'}
        title="Currency"
        subtitle="Amounts are never converted."
        options={currencies.map(code => ({value: code, label: code}))}
        value={currency}
        onSelect={code => onChange({currency: code})}
        onClose={closeSheet}
      />
    </View>
  );
}

import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {HeaderAction} from '../../../components/AppHeader';
import {ActionMenuSheet} from '../../../components/overlay/ActionMenuSheet';
import {Spinner} from '../../../components/Spinner';
import {useCsvExport} from '../../../features/export/useCsvExport';
import {formatPeriod, type Period} from '../../../features/periods/period';
import {useFormatters} from '../../../hooks/useFormatters';
import type {ReportArgs} from '../useReportSelection';

interface ExportActionProps {
  args: ReportArgs;
  period: Period;
  isDisabled: boolean;
}

export function ExportAction({args, period, isDisabled}: ExportActionProps): ReactElement {
  const formatters = useFormatters();
  const {exportCsv, isExporting} = useCsvExport();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const {group, ...filters} = args;
  return (
    <>
      {isExporting ? (
        <View className="h-11 w-11 items-center justify-center">
          <Spinner tone="on-fill" />
        </View>
      ) : (
        <HeaderAction
          icon="share-outline"
          label="Export"
          disabled={isDisabled}
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      <ActionMenuSheet
        visible={isMenuOpen}
        title="Export as CSV"
        subtitle={formatPeriod(period, formatters)}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            label: 'This report',
            description: `One row for each ${group}`,
            icon: 'bar-chart-outline',
            onPress: () => exportCsv('exportReport', args),
          },
          {
            label: 'Invoice lines',
            description: 'Every line behind it, for your accountant',
            icon: 'list-outline',
            onPress: () => exportCsv('exportInvoiceLines', filters),
          },
        ]}
      />
    </>
  );
}

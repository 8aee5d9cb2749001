import type {ReactElement} from 'react';
import {EmptyState} from '../../../components/EmptyState';
import {useScanAction} from '../../../features/invoices/useScanAction';
import type {ReportSelection} from '../useReportSelection';

const NO_FILTERS = {
  period: 'allTime',
  supplierId: undefined,
  currency: undefined,
  drillDown: undefined,
} as const;

interface ReportEmptyStateProps {
  selection: ReportSelection;
  onChange(changes: Partial<ReportSelection>): void;
}

export function ReportEmptyState({selection, onChange}: ReportEmptyStateProps): ReactElement {
  const scanAction = useScanAction();
  const isFiltered =
    selection.period !== 'allTime' ||
    Boolean(selection.supplierId ?? selection.currency ?? selection.drillDown);
  return (
    <EmptyState
      illustration="reports"
      title="No confirmed invoices in this period"
      message="Each invoice you confirm shows where your money goes."
      action={scanAction}
      secondaryAction={
        isFiltered ? {label: 'Show all spend', onPress: () => onChange(NO_FILTERS)} : undefined
      }
    />
  );
}

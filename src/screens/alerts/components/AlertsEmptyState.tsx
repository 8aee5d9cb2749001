import type {ReactElement} from 'react';
import {EmptyState} from '../../../components/EmptyState';
import {Decimal, QUANTITY_WINDOW_DAYS} from '../../../domain';
import {useBusiness} from '../../../features/auth/useBusiness';
import {useScanAction} from '../../../features/invoices/useScanAction';
import {useFormatters} from '../../../hooks/useFormatters';
import type {AlertView} from '../useAlertList';

const FILTERED_TEXTS = {
  unread: {title: 'You’re all caught up', message: 'You have seen every price rise.'},
  cost: {
    title: 'No recent rises',
    message: `No price has gone up in the last ${QUANTITY_WINDOW_DAYS} days.`,
  },
};

interface AlertsEmptyStateProps {
  view: AlertView;
  onShowAll(): void;
}

export function AlertsEmptyState({view, onShowAll}: AlertsEmptyStateProps): ReactElement {
  const scanAction = useScanAction();
  const {alertThresholdPct} = useBusiness();
  const {formatNumber} = useFormatters();
  if (view !== 'all') {
    return (
      <EmptyState
        illustration="alerts"
        {...FILTERED_TEXTS[view]}
        secondaryAction={{label: 'Show all alerts', onPress: onShowAll}}
      />
    );
  }
  const threshold = new Decimal(alertThresholdPct).isZero()
    ? ''
    : ` by more than ${formatNumber(alertThresholdPct)}%`;
  return (
    <EmptyState
      illustration="alerts"
      title="No price rises yet"
      message={`When a supplier puts a price up${threshold}, you’ll see it here, with what it costs you a month.`}
      action={scanAction}
    />
  );
}

import type {ReactElement} from 'react';
import type {ButtonProps} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {useScanAction} from '../invoices/useScanAction';
import {NoMatchesState} from '../lists/NoMatchesState';

const MESSAGES = {
  products: 'Scan an invoice and its products are added for you, with their prices.',
  suppliers: 'Scan an invoice and its supplier is added for you, or add one yourself.',
};

interface CatalogEmptyStateProps {
  noun: keyof typeof MESSAGES;
  search: string;
  /** True when the business has records, although the list shows none. */
  hasRecords: boolean;
  addAction: ButtonProps;
  onClear(): void;
}

export function CatalogEmptyState({
  noun,
  search,
  hasRecords,
  addAction,
  onClear,
}: CatalogEmptyStateProps): ReactElement {
  const scanAction = useScanAction();
  if (search.trim()) return <NoMatchesState search={search} noun={noun} onClear={onClear} />;
  return (
    <EmptyState
      illustration={noun}
      title={hasRecords ? `No active ${noun}` : `No ${noun} yet`}
      message={MESSAGES[noun]}
      action={scanAction}
      secondaryAction={hasRecords ? undefined : addAction}
    />
  );
}

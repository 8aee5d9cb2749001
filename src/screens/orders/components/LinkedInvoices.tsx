import {useCallback, type ReactElement} from 'react';
import {SectionHeader} from '../../../components/SectionHeader';
import {InvoiceRow} from '../../../features/invoices/InvoiceRow';
import type {InvoiceSummary, PurchaseOrder} from '../../../services/generatedApi';
import {useApiList} from '../../../services/useApiList';

export function LinkedInvoices({
  order: {id: orderId, invoices},
}: {
  order: PurchaseOrder;
}): ReactElement | null {
  const matchesFilters = useCallback(
    ({id}: InvoiceSummary) => invoices.some(linked => linked.id === id),
    [invoices],
  );
  const {items} = useApiList('listInvoices', {orderId}, {matchesFilters, skip: invoices.length === 0});
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title={items.length === 1 ? 'Invoice' : 'Invoices'} />
      {items.map(invoice => (
        <InvoiceRow key={invoice.id} invoice={invoice} isSupplierShown={false} />
      ))}
    </>
  );
}

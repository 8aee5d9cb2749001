import type {ReactElement} from 'react';
import {useToast} from '../../../components/overlay/ToastContext';
import {getLineName} from '../../../features/invoiceDrafts/lineText';
import {InvoiceOrderCard} from '../../../features/orders/InvoiceOrderCard';
import {getErrorMessage} from '../../../services/errorMessages';
import type {Invoice} from '../../../services/generatedApi';
import {useWrite} from '../../../sync/useWrite';

export function OrderSection({invoice}: {invoice: Invoice}): ReactElement {
  const {id, version, supplier, supplierId, orderId, currency, lines} = invoice;
  const submitWrite = useWrite();
  const showToast = useToast();

  async function saveOrderId(nextOrderId: string | null): Promise<void> {
    const result = await submitWrite(
      'updateInvoice',
      {id, body: {version, orderId: nextOrderId}},
      {label: supplier?.name},
    );
    if (result.status === 'rejected') showToast({tone: 'danger', message: getErrorMessage(result.error)});
  }

  return (
    <InvoiceOrderCard
      supplierId={supplierId}
      orderId={orderId}
      currency={currency}
      lines={lines.map(line => ({...line, productName: getLineName(line)}))}
      onOrderChange={saveOrderId}
    />
  );
}

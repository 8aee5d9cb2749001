import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useToast} from '../../../components/overlay/ToastContext';
import {SwipeActionsRow} from '../../../components/SwipeActionsRow';
import {useDeleteInvoice} from '../../../features/invoiceDrafts/useDeleteInvoice';
import {getInvoiceName} from '../../../features/invoices/describeInvoice';
import {InvoiceRow} from '../../../features/invoices/InvoiceRow';
import type {ListedInvoice} from '../../../features/invoices/invoiceStatus';
import {getErrorMessage} from '../../../services/errorMessages';
import {useWrite} from '../../../sync/useWrite';

/** The screen that the row opens has a visible button for each swipe action. */
export const SwipeableInvoiceRow = memo(function SwipeableInvoiceRowView({
  invoice,
}: {
  invoice: ListedInvoice;
}): ReactElement {
  const {id, status} = invoice;
  const navigation = useNavigation();
  const submitWrite = useWrite();
  const showToast = useToast();
  const deleteInvoice = useDeleteInvoice(id);

  async function retryExtraction(): Promise<void> {
    const result = await submitWrite('retryExtraction', {id});
    if (result.status === 'rejected') showToast({tone: 'danger', message: getErrorMessage(result.error)});
  }

  const retryAction = {label: 'Retry', icon: 'refresh', onPress: retryExtraction} as const;
  const editAction = {
    label: 'Edit',
    icon: 'create-outline',
    onPress: () => navigation.navigate('ReviewInvoice', {invoiceId: id}),
  } as const;
  const deleteAction = {
    label: 'Delete',
    icon: 'trash-outline',
    tone: 'danger',
    onPress: () => deleteInvoice({name: getInvoiceName(invoice), isConfirmed: status === 'confirmed'}),
  } as const;
  const statusActions = {
    processing: [],
    review: [editAction],
    confirmed: [editAction],
    failed: [retryAction],
  };

  return (
    <SwipeActionsRow itemId={id} actions={[...statusActions[status], deleteAction]}>
      <InvoiceRow invoice={invoice} />
    </SwipeActionsRow>
  );
});

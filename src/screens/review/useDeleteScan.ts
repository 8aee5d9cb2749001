import {useNavigation} from '@react-navigation/native';
import {useDeleteInvoice} from '../../features/invoiceDrafts/useDeleteInvoice';

/** The returned function asks, deletes the scan, and then calls `onDeleted`, which defaults to going back. */
export function useDeleteScan(invoiceId: string, onDeleted?: () => void): () => Promise<void> {
  const navigation = useNavigation();
  const deleteInvoice = useDeleteInvoice(invoiceId);
  return async () => {
    if (await deleteInvoice({name: 'this scan', isConfirmed: false})) (onDeleted ?? navigation.goBack)();
  };
}

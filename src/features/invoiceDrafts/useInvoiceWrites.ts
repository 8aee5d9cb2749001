import {shallowEqual} from 'react-redux';
import {useAppSelector} from '../../store/hooks';
import {selectQueuedWrites} from '../../sync/selectors';
import {getRecordId, type Write} from '../../sync/writeTypes';

export type InvoiceUpload = Extract<Write, {operation: 'uploadInvoice'}>;
export type InvoiceSave = Extract<Write, {operation: 'updateInvoice' | 'confirmInvoice'}>;

interface InvoiceWrites {
  writes: Write[];
  upload: InvoiceUpload | undefined;
  rejectedSave: InvoiceSave | undefined;
}

function isRejectedSave(write: Write): write is InvoiceSave {
  return write.rejection !== undefined && ['updateInvoice', 'confirmInvoice'].includes(write.operation);
}

/** The pending and rejected writes of one invoice, in queue order. */
export function useInvoiceWrites(invoiceId: string): InvoiceWrites {
  const writes = useAppSelector(
    state => selectQueuedWrites(state).filter(write => getRecordId(write) === invoiceId),
    shallowEqual,
  );
  return {
    writes,
    upload: writes.find(write => write.operation === 'uploadInvoice'),
    rejectedSave: writes.find(isRejectedSave),
  };
}

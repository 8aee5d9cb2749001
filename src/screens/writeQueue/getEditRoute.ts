import type {StackParamList} from '../../navigation/routes';
import {getRecordId, type Write} from '../../sync/writeTypes';

type EditRoute = {
  [Name in keyof StackParamList]: {name: Name; params: StackParamList[Name]};
}[keyof StackParamList];

/** The screen that corrects a rejected write, when there is one. */
export function getEditRoute(write: Write): EditRoute | undefined {
  const writeId = write.id;
  const recordId = getRecordId(write);
  switch (write.operation) {
    case 'uploadInvoice':
      return {name: 'Scan', params: {writeId}};
    case 'createInvoice':
    case 'updateInvoice':
    case 'confirmInvoice':
      return {name: 'ReviewInvoice', params: {invoiceId: recordId, writeId}};
    case 'createSupplier':
    case 'updateSupplier':
      return {name: 'SupplierForm', params: {supplierId: recordId, writeId}};
    case 'createProduct':
    case 'updateProduct':
      return {name: 'ProductForm', params: {productId: recordId, writeId}};
    case 'createOrder':
    case 'updateOrder':
      return write.args.body.lines && {name: 'OrderBuilder', params: {orderId: recordId, writeId}};
    case 'updateBusiness':
      return 'alertThresholdPct' in write.args.body
        ? undefined
        : {name: 'BusinessSettings', params: {writeId}};
    default:
      return undefined;
  }
}

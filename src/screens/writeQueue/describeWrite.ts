import type {IconName} from '../../components/Icon';
import {getErrorMessage, getFieldErrorMessage} from '../../services/errorMessages';
import type {ApiError} from '../../services/apiError';
import type {Write, WriteOperation} from '../../sync/writeTypes';
import {formatCount} from '../../utils/formatCount';

const MAX_LISTED_FIELD_COUNT = 3;

const OPERATION_SUMMARIES: Partial<Record<WriteOperation, [title: string, icon: IconName]>> = {
  uploadInvoice: ['New scan', 'scan-outline'],
  createInvoice: ['New invoice', 'receipt-outline'],
  updateInvoice: ['Invoice edit', 'receipt-outline'],
  confirmInvoice: ['Invoice confirmation', 'receipt-outline'],
  retryExtraction: ['Read invoice again', 'scan-outline'],
  deleteInvoice: ['Invoice deletion', 'trash-outline'],
  createSupplier: ['New supplier', 'storefront-outline'],
  updateSupplier: ['Supplier edit', 'storefront-outline'],
  deleteSupplier: ['Supplier deletion', 'trash-outline'],
  createProduct: ['New product', 'cube-outline'],
  updateProduct: ['Product edit', 'cube-outline'],
  deleteProduct: ['Product deletion', 'trash-outline'],
  createProductAlias: ['New name for a product', 'cube-outline'],
  deleteProductAlias: ['Product name removal', 'cube-outline'],
  assignCategory: ['Product categories', 'pricetags-outline'],
  createCategory: ['New category', 'pricetag-outline'],
  createCategories: ['New categories', 'pricetags-outline'],
  updateCategory: ['Category edit', 'pricetag-outline'],
  deleteCategory: ['Category deletion', 'trash-outline'],
  updateAlert: ['Alert read mark', 'notifications-outline'],
  markAllAlertsRead: ['All alerts read', 'notifications-outline'],
  createOrder: ['New order', 'cart-outline'],
  updateOrder: ['Order update', 'cart-outline'],
  deleteOrder: ['Order deletion', 'trash-outline'],
  sendOrderEmail: ['Order email', 'mail-outline'],
  sendPriceInquiry: ['Price query email', 'mail-outline'],
  updateBusiness: ['Business details', 'business-outline'],
};

const FIELD_LABELS: Record<string, string> = {
  supplierId: 'supplier',
  newSupplier: 'supplier',
  productId: 'product',
  newProduct: 'product',
  categoryId: 'category',
  categoryIds: 'categories',
  orderId: 'order',
  rawDescription: 'description',
  discountPct: 'discount',
  alertThresholdPct: 'alert threshold',
};

function describeContent({args, label}: Write): string[] {
  const body = 'body' in args ? args.body : {};
  const name = label ?? ('name' in body && typeof body.name === 'string' ? body.name : undefined);
  return [
    ...(name ? [name] : []),
    ...('pages' in args ? [formatCount(args.pages.length, 'page')] : []),
    ...('lines' in body && Array.isArray(body.lines) ? [formatCount(body.lines.length, 'line')] : []),
  ];
}

export function describeWrite(write: Write): {title: string; icon: IconName; details: string[]} {
  const [title, icon] = OPERATION_SUMMARIES[write.operation] ?? ['Change', 'create-outline'];
  return {title, icon, details: describeContent(write)};
}

/** Turns "lines.2.unitPrice" into "Line 3, unit price". */
function describeFieldPath(path: string): string {
  const [, lineIndex, field = ''] = /^(?:lines\.(\d+)\.?)?([^.]*)/.exec(path) ?? [];
  const fieldLabel = FIELD_LABELS[field] ?? field.replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`);
  const text = [lineIndex && `line ${Number(lineIndex) + 1}`, fieldLabel].filter(Boolean).join(', ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function describeRejection(error: ApiError): {message: string; detail?: string} {
  const fieldMessages = (error.errors ?? [])
    .slice(0, MAX_LISTED_FIELD_COUNT)
    .map(({path, code}) => `${describeFieldPath(path)}: ${getFieldErrorMessage(code)}`);
  return {message: getErrorMessage(error), detail: fieldMessages.join('\n') || undefined};
}

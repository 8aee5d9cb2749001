import {getDisplayUnit, MAX_LINE_COUNT, type LineField, type LineWarning} from '../../domain';
import type {DraftLine} from '../../features/invoiceDrafts/invoiceDraft';
import {getBaseUnit} from '../../features/invoiceDrafts/lineEdits';
import type {ApiError} from '../../services/apiError';
import {getErrorMessage, getFieldErrorMessage} from '../../services/errorMessages';
import type {Invoice} from '../../services/generatedApi';
import type {Formatters} from '../../utils/formatters';

export const LOW_CONFIDENCE_MESSAGE = 'Hard to read. Check it against the page.';

const LINE_FIELD_NAMES: Record<LineField, string> = {
  rawDescription: 'name',
  quantity: 'quantity',
  unit: 'unit',
  unitPrice: 'price',
  lineTotal: 'total',
};
const HEADER_FIELD_NAMES: Record<string, string> = {
  supplierId: 'Supplier',
  newSupplier: 'Supplier',
  orderId: 'Order',
  number: 'Invoice number',
  date: 'Date',
  tax: 'Tax',
  total: 'Total',
};

const FAILURE_MESSAGES: Record<NonNullable<Invoice['failureReason']>, {message: string; detail: string}> = {
  no_invoice_found: {
    message: 'No invoice found',
    detail: 'Scan the whole page again, or enter it below.',
  },
  unreadable_file: {message: 'The file is damaged', detail: 'Scan the invoice again, or enter it below.'},
  encrypted_pdf: {
    message: 'The PDF is protected by a password',
    detail: 'Use a copy without one, or enter it below.',
  },
  too_many_pages: {
    message: getErrorMessage({status: 0, code: 'too_many_pages'}),
    detail: 'Scan it in parts, or enter it below.',
  },
  too_many_lines: {
    message: `An invoice can have up to ${MAX_LINE_COUNT} lines.`,
    detail: 'Scan it in parts.',
  },
  timeout: {message: 'Reading took too long', detail: 'Try again, or enter it below.'},
  internal_error: {message: 'We couldn’t read this invoice', detail: 'Try again, or enter it below.'},
};

export function describeFailure(reason: Invoice['failureReason']): {message: string; detail: string} {
  return FAILURE_MESSAGES[reason ?? 'internal_error'];
}

/** `label` is for the line's badge, and `reason` for its card and field. */
export function describeLineWarning(
  warning: LineWarning,
  line: DraftLine,
  {formatMoney}: Formatters,
): {label: string; reason: string} {
  const productUnit = getDisplayUnit(getBaseUnit(line) ?? line.unit);
  switch (warning.code) {
    case 'low_confidence':
      return {label: `Check ${LINE_FIELD_NAMES[warning.field]}`, reason: LOW_CONFIDENCE_MESSAGE};
    case 'total_mismatch':
      return {
        label: 'Check total',
        reason: `Quantity × price makes ${formatMoney(warning.expectedLineTotal)}.`,
      };
    case 'pack_size_required':
      return {
        label: 'Add pack size',
        reason: `Needs a pack size to compare per ${productUnit}.`,
      };
    case 'unit_not_convertible':
      return {
        label: 'Check unit',
        reason: `Its price is tracked per ${productUnit}, so a price per ${line.unit} can’t be compared.`,
      };
  }
}

/** Names the field of each validation error: "Line 3: This no longer exists. Choose another." */
export function describeRejectedFields({errors = []}: ApiError): string {
  return errors
    .map(({path, code}) => {
      const [field = '', index] = path.split('.');
      const name =
        field === 'lines' && index !== undefined ? `Line ${Number(index) + 1}` : HEADER_FIELD_NAMES[field];
      return `${name ?? 'Invoice'}: ${getFieldErrorMessage(code)}`;
    })
    .join('\n');
}

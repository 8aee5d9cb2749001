import {Decimal} from './decimal.ts';
import type {LineAmounts} from './lineAmounts.ts';

export interface ConfirmationError {
  /** Dot-separated, such as lines.0.quantity. */
  path: string;
  code: 'required' | 'too_small' | 'too_large' | 'future_date';
  message: string;
}

export interface ConfirmableInvoice {
  supplierId: string | null;
  newSupplier?: {name: string} | null;
  date: string | null;
  lines: readonly LineAmounts[];
}

/** Each error's path is the name of the line's field. */
export function getLineErrors(line: LineAmounts): ConfirmationError[] {
  const errors: ConfirmationError[] = [];
  const addError = (path: keyof LineAmounts, code: ConfirmationError['code'], condition: string): void => {
    errors.push({path, code, message: `expected ${path} ${condition}, received ${line[path]}`});
  };
  const discountPct = new Decimal(line.discountPct ?? 0);
  const lineTotal = new Decimal(line.lineTotal);
  if (new Decimal(line.quantity).lte(0)) addError('quantity', 'too_small', '> 0');
  if (new Decimal(line.unitPrice).lt(0)) addError('unitPrice', 'too_small', '>= 0');
  if (discountPct.lt(0)) addError('discountPct', 'too_small', '>= 0');
  if (discountPct.gt(100)) addError('discountPct', 'too_large', '<= 100');
  if (line.kind === 'credit' && lineTotal.gt(0)) addError('lineTotal', 'too_large', '<= 0 for kind credit');
  if (line.kind !== 'credit' && lineTotal.lt(0))
    addError('lineTotal', 'too_small', `>= 0 for kind ${line.kind}`);
  return errors;
}

/** Returns everything that blocks confirmation. `today` is the date in the business's time zone. */
export function getConfirmationErrors(invoice: ConfirmableInvoice, today: string): ConfirmationError[] {
  const errors: ConfirmationError[] = [];
  if (!invoice.supplierId && !invoice.newSupplier?.name.trim()) {
    errors.push({path: 'supplierId', code: 'required', message: 'expected supplierId or newSupplier'});
  }
  if (!invoice.date) {
    errors.push({path: 'date', code: 'required', message: 'expected a date'});
  } else if (invoice.date > today) {
    errors.push({path: 'date', code: 'future_date', message: `date ${invoice.date} is after ${today}`});
  }
  if (invoice.lines.length === 0) {
    errors.push({path: 'lines', code: 'required', message: 'expected at least 1 line'});
  }
  const lineErrors = invoice.lines.flatMap((line, index) =>
    getLineErrors(line).map(error => ({...error, path: `lines.${index}.${error.path}`})),
  );
  return [...errors, ...lineErrors];
}

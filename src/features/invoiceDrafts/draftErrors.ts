import {getConfirmationErrors, getLineErrors, parseTypedDecimal} from '../../domain';
import {toPricedLine} from './draftAmounts';
import type {DraftHeader, DraftLine, InvoiceDraft} from './invoiceDraft';

export type HeaderErrors = Partial<Record<'supplier' | 'date' | 'currency' | 'tax' | 'total', string>>;
export type LineErrors = Partial<Record<string, string>>;

const NUMBER_MESSAGE = 'Enter a number, such as 12.50.';
const RANGE_MESSAGES: Record<string, string> = {
  quantity: 'Quantity must be more than 0.',
  unitPrice: 'The price can’t be negative. Mark the line as a return instead.',
  discountPct: 'Enter a discount from 0 to 100.',
  lineTotal: 'The total can’t be negative. Mark the line as a return instead.',
};
const REQUIRED_MESSAGES = {
  quantity: 'Enter the quantity.',
  unitPrice: 'Enter the price.',
  lineTotal: 'Enter the line total.',
};

function isMalformedNumber(text: string): boolean {
  return text !== '' && parseTypedDecimal(text) === null;
}

/** The message for each field that blocks Confirm, in the order of the editor. */
export function getDraftLineErrors(line: DraftLine): LineErrors {
  const errors: LineErrors = {};
  const rangeErrorFields = getLineErrors(toPricedLine(line)).map(error => error.path);
  for (const field of ['quantity', 'unitPrice', 'lineTotal', 'discountPct'] as const) {
    if (line[field] === '' && field !== 'discountPct') errors[field] = REQUIRED_MESSAGES[field];
    else if (isMalformedNumber(line[field])) errors[field] = NUMBER_MESSAGE;
    else if (rangeErrorFields.includes(field)) errors[field] = RANGE_MESSAGES[field];
  }
  if (line.packText?.trim() && line.pack === null) errors.pack = 'Enter a size such as 500 g or 6 x 2.5 kg.';
  return errors;
}

export function hasLineErrors(line: DraftLine): boolean {
  return Object.keys(getDraftLineErrors(line)).length > 0;
}

/** The message for each field that blocks Confirm, in the order of the card. */
export function getHeaderErrors(header: DraftHeader, today: string): HeaderErrors {
  const errors: HeaderErrors = {};
  if (header.printedCurrency !== null)
    errors.currency = `The page shows ${header.printedCurrency}. Choose the currency.`;
  const invoice = {...header, supplierId: header.supplier?.id ?? null, lines: []};
  for (const {path, code} of getConfirmationErrors(invoice, today)) {
    if (path === 'supplierId') errors.supplier = 'Choose the supplier.';
    if (path === 'date')
      errors.date = code === 'future_date' ? 'The date can’t be in the future.' : 'Choose the date.';
  }
  if (isMalformedNumber(header.tax)) errors.tax = NUMBER_MESSAGE;
  if (isMalformedNumber(header.total)) errors.total = NUMBER_MESSAGE;
  return errors;
}

export type DraftProblem =
  {area: 'header'; field: string} | {area: 'noLines'} | {area: 'line'; lineId: string; index: number};

/** The topmost thing that blocks Confirm. */
export function findDraftProblem({header, lines}: InvoiceDraft, today: string): DraftProblem | undefined {
  const [field] = Object.keys(getHeaderErrors(header, today));
  if (field !== undefined) return {area: 'header', field};
  if (lines.length === 0) return {area: 'noLines'};
  const line = lines.find(hasLineErrors);
  return line && {area: 'line', lineId: line.id, index: lines.indexOf(line)};
}

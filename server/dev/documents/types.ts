import type {Unit} from '../../src/domain/units.ts';
import type {Labels, Language} from './labels.ts';

export interface Party {
  name: string;
  addressLines?: string[];
  taxId?: string;
  /** Telephone, email or web address, printed as one row. */
  contact?: string;
}

/** Decimals are strings. A negative quantity prints a credit. */
export interface DocumentLine {
  description: string;
  quantity: string;
  unit: Unit;
  unitPrice: string;
  discountPct?: string;
  /** Overrides InvoiceDocument.taxRatePct. */
  taxRatePct?: string;
  /** Overrides the computed amount, to print a line whose arithmetic fails. */
  lineTotal?: string;
  itemCode?: string;
  /** Printed in the pack column, or after the description when the layout has none: "6x2.5kg". */
  packSize?: string;
  /** The ordered quantity or, for catch weight, the number of pieces. */
  orderedQuantity?: string;
  /** A group heading that is printed above the line. */
  heading?: string;
  /** A batch or origin row that is printed below the line. */
  note?: string;
}

export interface InvoiceDocument {
  supplier: Party;
  customer: Party;
  number: string;
  /** YYYY-MM-DD. */
  date: string;
  /** ISO 4217. */
  currency: string;
  lines: DocumentLine[];
  /** Defaults to 0. */
  taxRatePct?: string;
  pricesIncludeTax?: boolean;
  documentType?: 'invoice' | 'creditNote' | 'deliveryNote';
  /** Further header fields, such as the due date or the customer number. A YYYY-MM-DD value is a date. */
  extraFields?: {label: keyof Labels; value: string}[];
  /** An untaxed delivery fee in the totals block. */
  deliveryFee?: string;
  /** Printed below the total, with the resulting account balance. */
  previousBalance?: string;
}

export type ColumnRole =
  | 'rowNumber'
  | 'itemCode'
  | 'description'
  | 'packSize'
  | 'orderedQuantity'
  | 'quantity'
  | 'unit'
  | 'unitPrice'
  | 'discount'
  | 'taxRate'
  | 'lineTotal';

export type DateFormat = 'iso' | 'numeric' | 'shortYear' | 'shortMonth' | 'longMonth' | 'weekday';

export interface InvoiceLayout {
  language: Language;
  /** BCP 47; selects the separators of numbers and the order of dates. */
  locale: string;
  labels: Labels;
  paper: 'a4' | 'letter' | 'landscape' | 'receipt';
  fontFamily: 'sans' | 'serif' | 'mono';
  /** In points. */
  fontSize: number;
  /** A multiple of fontSize. */
  rowSpacing: number;
  accentColor: string;
  isUpperCase: boolean;
  dateFormat: DateFormat;
  negativeStyle: 'leadingMinus' | 'trailingMinus' | 'parentheses';
  hasCurrencyInRows: boolean;
  hasTrailingZeros: boolean;
  supplierPosition: 'left' | 'right' | 'center' | 'besideLogo' | 'footer' | 'belowCustomer';
  hasCustomerLabel: boolean;
  fieldArrangement: 'beside' | 'above' | 'grid' | 'title';
  columns: ColumnRole[];
  ruling: 'none' | 'rows' | 'grid' | 'stripes';
  /** The row of a wrapped description that carries the line's numbers. */
  numberAlignment: 'top' | 'middle' | 'bottom';
  totalsArrangement: 'stacked' | 'grid';
  hasCarriedForwardRows: boolean;
}

import type {Unit} from '../../domain/units.ts';
import type {Column} from '../layout/columns.ts';
import type {NumberToken} from '../layout/findNumbers.ts';
import type {NumberReading} from '../layout/parseNumber.ts';
import type {PageLayout, Row, Word} from '../layout/types.ts';

export interface NumberFormat {
  isOcr: boolean;
  /** Undefined when the document prints no number with two decimals. */
  decimalSeparator: string | undefined;
}

/** The unsigned amounts that the header stage takes for the invoice's subtotal and total. */
export interface SumTargets {
  subtotals: number[];
  totals: number[];
}

/** One reading of a printed number. Costs rank hypotheses: lower is more plausible, and 0 is neutral. */
export interface Operand extends NumberReading {
  token: NumberToken;
  row: Row;
  column: Column | null;
  /** Printed as money: with cents, with a currency symbol, or as `35.960` in a currency without cents. */
  isAmount: boolean;
  /** Positive for a reading that assumes an OCR error or an unusual number format. */
  cost: number;
}

export type AdjustmentKind =
  'percentDiscount' | 'unitDiscount' | 'lineDiscount' | 'unitSurcharge' | 'lineSurcharge' | 'taxRate';

/** quantity × multiplier × price ÷ divisor, adjusted, equals total. */
export interface Equation {
  quantity: Operand;
  price: Operand;
  total: Operand;
  /** The count or weight per pack when the price is per piece or per kg; otherwise null. */
  multiplier: {value: number; operand: Operand | null} | null;
  /** 100 for a price per hundred. */
  divisor: number;
  adjustment: {kind: AdjustmentKind; operands: Operand[]} | null;
  /** False when the equation holds only if the printed price is a rounded one. */
  isExact: boolean;
}

export interface TableRow {
  row: Row;
  operands: Operand[];
  /** The row follows the label that seems to end the table, so only the invoice's sum can admit it. */
  isAfterEnd: boolean;
  /** From a second recognition of the row's empty unit cells. */
  rereadUnits: Unit[];
}

export interface Table {
  page: PageLayout;
  numberFormat: NumberFormat;
  rows: TableRow[];
  hasHeading: boolean;
  columns: Column[];
  totalColumn: Column;
  priceColumn: Column | null;
  quantityColumn: Column | null;
  unitColumns: Column[];
}

/** How a line's numbers were obtained, from the strongest evidence to the weakest. */
export type AmountCheck =
  | 'equation'
  | 'unusualEquation'
  | 'derivedQuantity'
  | 'derivedPrice'
  | 'totalOnly'
  | 'derivedTotal'
  | 'unreadQuantity'
  | 'repairedFactor'
  | 'mismatch';

export interface LineAmounts {
  check: AmountCheck;
  quantity: number;
  unitPrice: number;
  discountPct: number;
  /** Negative when printed as a credit. */
  lineTotal: number;
  /** Null for a value that is not printed or was not read. */
  operands: {quantity: Operand | null; price: Operand | null; total: Operand | null};
  equation: Equation | null;
  /** The pieces in one of `quantity`, when the row's arithmetic shows it. */
  packCount: number | null;
  /** A second interpretation, which applies if the invoice's sum confirms it. */
  alternative: LineAmounts | null;
}

export interface AmountRow {
  /** The row that holds the line's total. */
  tableRow: TableRow;
  amounts: LineAmounts;
  /** Every row that contributes to the line. */
  rows: Row[];
}

/** An invoice line as it lies on the page. */
export interface Item extends AmountRow {
  table: Table;
  descriptionWords: Word[];
  /** The description is not where the table's other lines have theirs, so OCR may have missed the real one. */
  isDescriptionDisplaced: boolean;
}

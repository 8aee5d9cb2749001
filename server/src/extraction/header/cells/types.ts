import type {Extent, PageLayout, Row, Word} from '../../layout/types.ts';
import type {PrintedDate} from '../date/findDates.ts';
import type {Meaning} from './concepts.ts';

interface BaseCell extends Extent {
  text: string;
  words: Word[];
  row: Row;
}

/** A run of words without digits: a label, a name or part of a sentence. */
export interface TextCell extends BaseCell, Meaning {
  kind: 'text';
}

export interface DateCell extends BaseCell {
  kind: 'date';
  date: PrintedDate;
}

export interface AmountCell extends BaseCell {
  kind: 'amount';
  /** Signed. */
  cents: number;
}

/** Any other word with a digit. */
export interface CodeCell extends BaseCell {
  kind: 'code' | 'percentage';
}

export type Cell = TextCell | DateCell | AmountCell | CodeCell;

export interface CellPage extends PageLayout {
  /** The cells of each of `rows`, left to right. */
  cellRows: Cell[][];
}

/** A cell with the labels that may describe it. */
export interface LabelledCell<Value extends Cell = Cell> {
  cell: Value;
  page: CellPage;
  /** The other cells of the row, nearest first. */
  cellsBefore: Cell[];
  cellsAfter: Cell[];
  leftLabel: Meaning | undefined;
  /** True when leftLabel is so close that no other label can apply. */
  isInline: boolean;
  upperLabel: Meaning | undefined;
  /** The number of values between upperLabel and the cell. */
  columnDepth: number;
}

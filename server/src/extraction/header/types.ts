import type {Decimal} from '../../domain/decimal.ts';
import type {Row} from '../layout/types.ts';

/** What the header stage needs to know about the line table. */
export interface TableSummary {
  /** Signed. */
  lineSum: Decimal;
  lineCount: number;
  /** The number of lines whose printed quantity × price gives the printed amount. */
  verifiedLineCount: number;
  /** The rows that the lines were read from. */
  rows: ReadonlySet<Row>;
}

import {Readable} from 'node:stream';
import {stringify} from 'csv-stringify/sync';

/**
 * A position where a spreadsheet could start a formula. That includes the position after a separator, since a
 * spreadsheet that expects the other delimiter starts a cell there.
 */
const FORMULA_START = /(^\s*|[,;\t\r\n]"*)(?=[=+\-@＝＋－＠])/g;

export interface CsvColumn<Row> {
  header: string;
  /** A decimal is written as a number of the locale; text is escaped. */
  type: 'text' | 'decimal';
  getValue(row: Row): string | null;
}

function escapeFormulas(text: string): string {
  return text.replace(FORMULA_START, "$1'");
}

function hasDecimalComma(locale: string): boolean {
  return new Intl.NumberFormat([locale, 'en']).format(0.5).includes(',');
}

/** Reads the next batch only when the consumer has taken the previous one. */
export function createCsvStream<Row>(
  columns: CsvColumn<Row>[],
  batches: AsyncIterable<Row[]> | Row[][],
  locale = 'en',
): Readable {
  const [delimiter, decimalSeparator] = hasDecimalComma(locale) ? [';', ','] : [',', '.'];
  const options = {delimiter, record_delimiter: '\r\n', quoted_match: /[\r\n]/};

  function formatCell({type, getValue}: CsvColumn<Row>, row: Row): string {
    const value = getValue(row) ?? '';
    return type === 'decimal' ? value.replace('.', decimalSeparator) : escapeFormulas(value);
  }

  async function* generateChunks(): AsyncGenerator<string> {
    yield stringify([columns.map(column => column.header)], {...options, bom: true});
    for await (const rows of batches) {
      yield stringify(
        rows.map(row => columns.map(column => formatCell(column, row))),
        options,
      );
    }
  }

  return Readable.from(generateChunks(), {objectMode: false});
}

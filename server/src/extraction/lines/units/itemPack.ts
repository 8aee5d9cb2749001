import {Decimal} from '../../../domain/decimal.ts';
import {joinWords} from '../../layout/buildRows.ts';
import {getFraction} from '../../layout/collections.ts';
import {findColumn, selectWordsInSpan, type Column} from '../../layout/columns.ts';
import {getWidth} from '../../layout/geometry.ts';
import {classifyHeading} from '../../layout/headings.ts';
import type {Row, Word} from '../../layout/types.ts';
import type {Item, Table} from '../types.ts';
import {readPack, type PrintedPack} from './packSize.ts';

const LITRES_PER_IMPERIAL_GALLON = '4.54609';

/** The `gal` unit is the US gallon. An invoice that charges VAT or prints £ means the imperial one. */
export function usesImperialGallon({page}: Table): boolean {
  return page.rows.some(row => /£|\bV\.?A\.?T\b/.test(row.text));
}

/** The x between adjacent `Pack` and `Size` headings. */
function findPackDivider({columns}: Table): number | undefined {
  const [pack, size] = columns
    .flatMap(column => column.headingWords)
    .filter(word => classifyHeading(word.text) === 'pack');
  const isSeparate = pack && size && size.left - pack.right > (getWidth(pack) / pack.text.length) * 1.3;
  return isSeparate ? (pack.right + size.left) / 2 : undefined;
}

/** A right-aligned count can touch a left-aligned size, so that four of 10 lb read `410LB`. */
function divideWord(word: Word, divider: number | undefined): string {
  if (divider === undefined) return word.text;
  const index = Math.round(((divider - word.left) / getWidth(word)) * word.text.length);
  const [count, size] = [word.text.slice(0, index).replace(/^\p{L}+/u, ''), word.text.slice(index)];
  return index > 0 && /^\d+$/.test(count) && /^[1-9]/.test(size) ? `${count} ${size}` : word.text;
}

/** The pack size in the item's pack column, or else in its description. */
export function readItemPack({table, tableRow: {row}, descriptionWords, amounts}: Item): PrintedPack | null {
  const factorWords = Object.values(amounts.operands).flatMap(operand => operand?.token.words ?? []);
  const isInPackColumn = (word: Word): boolean =>
    ['pack', 'unit'].includes(findColumn(table.columns, word)?.role ?? '');
  const divider = findPackDivider(table);
  const packText = row.phrases
    .flatMap(({words}) => (words.some(isInPackColumn) ? words.slice(words.findIndex(isInPackColumn)) : []))
    .filter(word => !descriptionWords.includes(word) && !factorWords.includes(word))
    .map(word => divideWord(word, divider))
    .join(' ')
    .replace(/^(?:\D+ )+/, '')
    // Separate pack and size columns print `12` and `142G`.
    .replace(/^(\d+) (?=\d)/, '$1x');
  // OCR reads `5 l` as 51, and packs of 51 do not occur.
  const repairedText = table.numberFormat.isOcr
    ? packText.replace(/^((?:\d+[x×])?\d+(?:[.,]\d+)?)1$/, '$1l')
    : packText;
  const pack = readPack(repairedText) ?? readPack(joinWords(descriptionWords));
  if (pack?.unit !== 'gal' || !usesImperialGallon(table)) return pack;
  return {
    ...pack,
    quantity: new Decimal(pack.quantity).times(LITRES_PER_IMPERIAL_GALLON).toFixed(),
    unit: 'l',
  };
}

/** Gives the pack role to a column of `6x1kg` and `4/10 LB` whose heading is missing or unknown. */
export function inferPackRole(column: Column, rows: Row[]): Column {
  const cells = rows.map(row => joinWords(selectWordsInSpan(row, column))).filter(text => text !== '');
  const isPackColumn =
    getFraction(cells, text => /^\d+ ?[x×] ?[\d.,]+ ?\p{L}{0,3}$|^\d+\/[\d.]+ ?\p{L}{1,3}$/iu.test(text)) >=
      0.3 && cells.every(text => !/^\d+ ?[x×] ?\d+[.,]\d\d$/.test(text));
  return column.role === null && isPackColumn ? {...column, role: 'pack'} : column;
}

import {getDisplayUnit, type Unit} from '../../../domain/units.ts';
import {joinWords} from '../../layout/buildRows.ts';
import {getFraction} from '../../layout/collections.ts';
import {DOZEN_NAMES} from '../../vocabulary/packNotations.ts';
import type {Equation, Item, Operand} from '../types.ts';
import {readItemPack, usesImperialGallon} from './itemPack.ts';
import {getPiece, getPricedContent, type PrintedPack} from './packSize.ts';
import {findUsualUnit, isUnitUnread, listCellUnits} from './unitCells.ts';
import {findAdjacentUnit, findHeadingUnit, findPriceUnit, isMassOrVolume, parseUnit} from './units.ts';

export interface ItemUnit {
  unit: Unit;
  /** False when the unit is inferred and could be wrong. */
  isCertain: boolean;
  pack: PrintedPack | null;
}

const MIN_GRAM_QUANTITY = 50;
const DOZEN_PATTERN = new RegExp(`^(${DOZEN_NAMES})\\.?$`, 'i');
const DOZEN_PACK: PrintedPack = {quantity: '12', unit: 'unit', pieceCount: 1};

/** For a weight without a unit: the one that the page mentions most. */
function inferWeightUnit({table, amounts}: Item): ItemUnit {
  const text = table.page.rows.map(row => row.text).join(' ');
  const [poundCount = 0, kilogramCount = 0] = [/(?<![a-z])lbs?\b|\d#/gi, /(?<![a-z])kgs?\b/gi].map(
    pattern => text.match(pattern)?.length ?? 0,
  );
  const isCertain = poundCount !== kilogramCount || amounts.operands.quantity?.scale === 3;
  return {unit: poundCount > kilogramCount ? 'lb' : 'kg', isCertain, pack: null};
}

const findOperandHeadingUnit = (operand: Operand | null | undefined): Unit | null =>
  findHeadingUnit(operand?.column?.heading ?? '');

/** The unit of a quantity that was multiplied by the content of its pack. */
function findMultipliedUnit(item: Item, {price, multiplier}: Equation, pack: PrintedPack | null): ItemUnit {
  const printedUnit = [
    findPriceUnit(price),
    findOperandHeadingUnit(price),
    multiplier?.operand && findAdjacentUnit(multiplier.operand),
    findOperandHeadingUnit(multiplier?.operand),
  ].find(unit => unit && isMassOrVolume(unit));
  if (printedUnit) return {unit: printedUnit, isCertain: true, pack: null};
  if (pack && pack.pieceCount !== multiplier?.value && getPricedContent(pack) === multiplier?.value) {
    return {unit: getDisplayUnit(pack.unit), isCertain: true, pack: null};
  }
  const isDivided =
    pack?.unit === 'unit'
      ? Number(pack.quantity) === multiplier?.value
      : (multiplier?.value ?? 1) % (pack?.pieceCount ?? 1) === 0;
  if (!Number.isInteger(item.amounts.quantity)) return inferWeightUnit(item);
  return {
    unit: 'unit',
    isCertain: true,
    pack: pack && isDivided ? getPiece(pack) : pack,
  };
}

/** The unit in a description such as `Sea scallops, per lb`. */
function findDescribedUnit({descriptionWords}: Item): Unit | null {
  const [, name = ''] = /\bper (lb|kg|kilo|pound)\W*$/i.exec(joinWords(descriptionWords)) ?? [];
  return parseUnit(name);
}

function findPrintedUnit(item: Item): Unit | null {
  const {table, amounts} = item;
  const {quantity, price} = amounts.operands;
  const quantityColumn = quantity?.column ?? table.quantityColumn;
  const units = [
    quantity && findAdjacentUnit(quantity),
    price && findPriceUnit(price),
    ...listCellUnits(item),
    quantityColumn?.role === 'pack' ? null : findHeadingUnit(quantityColumn?.heading ?? ''),
    findOperandHeadingUnit(price),
    findDescribedUnit(item),
  ].filter(unit => unit !== null);
  // The recogniser reads `CJ` (caja) as `g`. Nobody is billed for a few grams at several euros each.
  if (
    units[0] === 'g' &&
    table.numberFormat.isOcr &&
    amounts.quantity < MIN_GRAM_QUANTITY &&
    amounts.unitPrice > 1
  )
    return 'case';
  const isFractional = !Number.isInteger(amounts.quantity);
  // Beside a catch weight, the row also prints the unit in which the goods were ordered.
  const isCatchWeight =
    quantityColumn?.role === 'weight' && (isFractional || quantityColumn !== table.quantityColumn);
  if (isCatchWeight) return units.find(isMassOrVolume) ?? inferWeightUnit(item).unit;
  if (!isFractional) return units[0] ?? null;
  return units.find(isMassOrVolume) ?? (Number.isInteger(amounts.quantity * 4) ? (units[0] ?? null) : null);
}

/** True when the row prints a count of packs beside the count of their pieces, as in `2 cases, 12 bottles`. */
function isPieceQuantity({tableRow, amounts, descriptionWords}: Item, pack: PrintedPack): boolean {
  const pieceCount = pack.unit === 'unit' ? Number(pack.quantity) : pack.pieceCount;
  return (
    pieceCount > 1 &&
    tableRow.operands.some(
      ({value, column, token}) =>
        value * pieceCount === amounts.quantity &&
        [null, 'quantity', 'pack', 'unit'].includes(column?.role ?? null) &&
        !token.words.some(
          word => descriptionWords.includes(word) || (word === tableRow.row.words[0] && !column?.role),
        ),
    )
  );
}

/** True for a round quantity, printed with decimals, in a column that otherwise holds weights. */
function isInWeightColumn({table, amounts}: Item): boolean {
  const {quantity} = amounts.operands;
  const cells = table.rows.flatMap(({operands}) =>
    operands.filter(({column, cost}) => column === quantity?.column && cost === 0),
  );
  return (quantity?.scale ?? 0) > 0 && getFraction(cells, ({value}) => !Number.isInteger(value * 2)) >= 0.5;
}

function isBilledByDozen({
  amounts: {
    operands: {quantity},
  },
}: Item): boolean {
  const nextWord = quantity?.row.words.find(word => word.left > quantity.token.right);
  return DOZEN_PATTERN.test(quantity?.token.suffix || (nextWord?.text ?? ''));
}

export function findItemUnit(item: Item): ItemUnit {
  const {quantity, equation, packCount} = item.amounts;
  const pack = readItemPack(item);
  if (packCount !== null) {
    const piece = pack && pack.pieceCount > 1 ? getPiece(pack) : pack?.unit === 'unit' ? null : pack;
    const content = (packCount * Number(piece?.quantity ?? 1)).toFixed(4);
    return {
      unit: 'case',
      isCertain: true,
      pack: {quantity: content, unit: piece?.unit ?? 'unit', pieceCount: packCount},
    };
  }
  if (equation?.multiplier) return findMultipliedUnit(item, equation, pack);
  const unit = findPrintedUnit(item);
  if (unit && isMassOrVolume(unit))
    return {unit, isCertain: unit !== 'gal' || !usesImperialGallon(item.table), pack: null};
  if (!unit && (!Number.isInteger(quantity) || isInWeightColumn(item))) return inferWeightUnit(item);
  if (pack && unit !== 'case' && isPieceQuantity(item, pack))
    return {unit: 'unit', isCertain: true, pack: getPiece(pack)};
  if (unit) return {unit, isCertain: true, pack: isBilledByDozen(item) ? DOZEN_PACK : pack};
  const usualUnit = item.amounts.operands.price ? findUsualUnit(item.table) : null;
  const inferredUnit = usualUnit ?? (pack && pack.pieceCount > 1 ? 'case' : 'unit');
  return {
    unit: inferredUnit,
    isCertain: !isUnitUnread(item),
    pack: isMassOrVolume(inferredUnit) ? null : pack,
  };
}

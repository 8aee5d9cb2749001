import {AMOUNT_SCALE, Decimal, QUANTITY_SCALE, UNIT_PRICE_SCALE} from '../../domain/decimal.ts';
import {MAX_DESCRIPTION_LENGTH} from '../../domain/limits.ts';
import type {LineKind} from '../../domain/lineKinds.ts';
import {isCountUnit, type Unit} from '../../domain/units.ts';
import {joinWords} from '../layout/buildRows.ts';
import {locateWords} from '../layout/geometry.ts';
import type {ExtractedLine} from '../types.ts';
import {getFieldConfidence, type LineEvidence} from '../validation/confidence.ts';
import {isChargeText, isFreeOfChargeText} from '../vocabulary/rowLabels.ts';
import type {Item} from './types.ts';
import {findItemUnit} from './units/itemUnit.ts';

const MAX_CHARGE_WORD_COUNT = 4;

function formatDecimal(value: number, minScale: number, maxScale: number): string {
  const decimal = new Decimal(value.toFixed(10)).toDecimalPlaces(maxScale);
  return decimal.toFixed(Math.max(minScale, decimal.decimalPlaces()));
}

function getLineKind({descriptionWords}: Item, lineTotal: number, unit: Unit): LineKind {
  if (lineTotal < 0) return 'credit';
  // Later in a long description, the word qualifies a product: `Lager 24x33cl bottles plus deposit`.
  const label = joinWords(
    descriptionWords.length > MAX_CHARGE_WORD_COUNT ? descriptionWords.slice(0, 3) : descriptionWords,
  );
  return isCountUnit(unit) && isChargeText(label) && !isFreeOfChargeText(label) ? 'charge' : 'product';
}

/** `sign` is -1 on a credit note that prints its amounts without a minus sign. */
export function createLine(item: Item, sign: number, evidence: LineEvidence): ExtractedLine {
  const {quantity, unitPrice, discountPct} = item.amounts;
  const lineTotal = sign * item.amounts.lineTotal;
  const rawDescription = joinWords(item.descriptionWords).slice(0, MAX_DESCRIPTION_LENGTH);
  const {unit, isCertain, pack} = findItemUnit(item);
  const fieldConfidence = getFieldConfidence(item, isCertain, evidence);
  return {
    rawDescription,
    kind: getLineKind(item, lineTotal, unit),
    quantity: formatDecimal(Math.max(quantity, 10 ** -QUANTITY_SCALE), 0, QUANTITY_SCALE),
    unit,
    unitPrice: formatDecimal(unitPrice, AMOUNT_SCALE, UNIT_PRICE_SCALE),
    discountPct: discountPct > 0 ? formatDecimal(discountPct, 0, 4) : null,
    lineTotal: formatDecimal(lineTotal, AMOUNT_SCALE, 4),
    packQuantity: pack && formatDecimal(Number(pack.quantity), 0, QUANTITY_SCALE),
    packUnit: pack?.unit ?? null,
    confidence: Math.min(...Object.values(fieldConfidence)),
    fieldConfidence,
    ...locateWords(
      item.table.page,
      item.rows.flatMap(row => row.words),
    ),
  };
}

import {Decimal, sumDecimals} from './decimal.ts';
import {CONFIDENCE_THRESHOLD} from './limits.ts';
import {getExpectedLineTotal, isLineTotalConsistent, type LineAmounts} from './lineAmounts.ts';
import {getBaseUnitFactor, type PackSize} from './packSize.ts';
import type {PricedLine} from './prices.ts';
import {convertQuantity, isCountUnit, type Unit} from './units.ts';

const TOTAL_TOLERANCE_RATIO = '0.01';

export const LINE_FIELDS = ['rawDescription', 'quantity', 'unit', 'unitPrice', 'lineTotal'] as const;
export type LineField = (typeof LINE_FIELDS)[number];

export type LineWarning =
  | {code: 'total_mismatch'; field: 'lineTotal'; expectedLineTotal: string}
  | {code: 'low_confidence'; field: LineField}
  /** `proposedPack` is null when no printed size converts to the product's base unit. */
  | {code: 'pack_size_required'; field: 'packQuantity'; proposedPack: PackSize | null}
  | {code: 'unit_not_convertible'; field: 'unit'};

export interface CheckedLine extends PricedLine {
  fieldConfidence?: Record<LineField, number>;
}

function getUnitWarnings(line: CheckedLine, baseUnit: Unit | null): LineWarning[] {
  if (line.kind !== 'product' || baseUnit === null || getBaseUnitFactor(line, baseUnit)) return [];
  if (!isCountUnit(line.unit)) return [{code: 'unit_not_convertible', field: 'unit'}];
  const pack = line.proposedPack;
  const proposedPack = pack && convertQuantity(pack.quantity, pack.unit, baseUnit) ? pack : null;
  return [{code: 'pack_size_required', field: 'packQuantity', proposedPack}];
}

/** Warnings never block confirmation. `baseUnit` is that of the line's product, or null when it is untracked. */
export function getLineWarnings(line: CheckedLine, baseUnit: Unit | null): LineWarning[] {
  const warnings: LineWarning[] = [];
  if (!isLineTotalConsistent(line)) {
    const expectedLineTotal = getExpectedLineTotal(line).toFixed(2);
    warnings.push({code: 'total_mismatch', field: 'lineTotal', expectedLineTotal});
  }
  for (const field of LINE_FIELDS) {
    const confidence = line.fieldConfidence?.[field] ?? 1;
    if (confidence < CONFIDENCE_THRESHOLD) warnings.push({code: 'low_confidence', field});
  }
  return [...warnings, ...getUnitWarnings(line, baseUnit)];
}

export interface InvoiceTotals {
  lines: readonly Pick<LineAmounts, 'lineTotal'>[];
  tax: string | null;
  total: string | null;
  pricesIncludeTax: boolean;
}

export interface TotalCheck {
  lineTotalSum: Decimal;
  /** The lines, plus tax unless pricesIncludeTax. Confirm stores it when total is null. */
  expectedTotal: Decimal;
  /** total − expectedTotal; 0 when total is null. */
  difference: Decimal;
  /** True when the difference exceeds 1% of total. */
  isWarning: boolean;
}

export function checkInvoiceTotal({lines, tax, total, pricesIncludeTax}: InvoiceTotals): TotalCheck {
  const lineTotalSum = sumDecimals(lines.map(line => line.lineTotal));
  const expectedTotal = lineTotalSum.plus(pricesIncludeTax ? 0 : (tax ?? 0));
  const statedTotal = new Decimal(total ?? expectedTotal);
  const difference = statedTotal.minus(expectedTotal);
  const isWarning = difference.abs().gt(statedTotal.abs().times(TOTAL_TOLERANCE_RATIO));
  return {lineTotalSum, expectedTotal, difference, isWarning};
}

import {Decimal, type DecimalValue} from './decimal.ts';

export const UNITS = ['kg', 'g', 'lb', 'oz', 'l', 'ml', 'gal', 'unit', 'case'] as const;
export type Unit = (typeof UNITS)[number];

/** Each unit as an exact multiple of its reference unit. Units convert only within one reference unit. */
const UNIT_DEFINITIONS: Record<Unit, {referenceUnit: Unit; factor: string}> = {
  kg: {referenceUnit: 'kg', factor: '1'},
  g: {referenceUnit: 'kg', factor: '0.001'},
  lb: {referenceUnit: 'kg', factor: '0.45359237'},
  oz: {referenceUnit: 'kg', factor: '0.028349523125'},
  l: {referenceUnit: 'l', factor: '1'},
  ml: {referenceUnit: 'l', factor: '0.001'},
  gal: {referenceUnit: 'l', factor: '3.785411784'},
  unit: {referenceUnit: 'unit', factor: '1'},
  case: {referenceUnit: 'case', factor: '1'},
};

export function areUnitsConvertible(sourceUnit: Unit, targetUnit: Unit): boolean {
  return UNIT_DEFINITIONS[sourceUnit].referenceUnit === UNIT_DEFINITIONS[targetUnit].referenceUnit;
}

/** Returns null when sourceUnit does not convert to targetUnit. */
export function convertQuantity(quantity: DecimalValue, sourceUnit: Unit, targetUnit: Unit): Decimal | null {
  if (!areUnitsConvertible(sourceUnit, targetUnit)) return null;
  return new Decimal(quantity)
    .times(UNIT_DEFINITIONS[sourceUnit].factor)
    .dividedBy(UNIT_DEFINITIONS[targetUnit].factor);
}

/** True for the units that count containers, and therefore can have a pack size. */
export function isCountUnit(unit: Unit): boolean {
  return unit === 'unit' || unit === 'case';
}

/** The unit in which prices are displayed: kg for g, l for ml, otherwise the unit itself. */
export function getDisplayUnit(unit: Unit): Unit {
  return unit === 'g' || unit === 'ml' ? UNIT_DEFINITIONS[unit].referenceUnit : unit;
}

/** Converts a price per baseUnit to a price per getDisplayUnit(baseUnit). */
export function getDisplayPrice(normalizedPrice: DecimalValue, baseUnit: Unit): Decimal {
  return new Decimal(normalizedPrice)
    .times(UNIT_DEFINITIONS[getDisplayUnit(baseUnit)].factor)
    .dividedBy(UNIT_DEFINITIONS[baseUnit].factor);
}

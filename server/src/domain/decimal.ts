import {Decimal as BaseDecimal} from 'decimal.js';

/** Rounds half away from zero, as invoices do. */
export const Decimal = BaseDecimal.clone({precision: 40, rounding: BaseDecimal.ROUND_HALF_UP});
export type Decimal = BaseDecimal;
export type DecimalValue = BaseDecimal | string;

export const AMOUNT_SCALE = 2;
export const UNIT_PRICE_SCALE = 4;
export const QUANTITY_SCALE = 4;
export const NORMALIZED_PRICE_SCALE = 10;

export function sumDecimals(values: readonly DecimalValue[]): Decimal {
  return values.reduce<Decimal>((sum, value) => sum.plus(value), new Decimal(0));
}

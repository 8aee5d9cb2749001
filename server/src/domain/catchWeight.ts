import {Decimal} from './decimal.ts';
import type {Unit} from './units.ts';

const CATCH_WEIGHT_UNITS: readonly Unit[] = ['kg', 'lb'];
const FINE_STEP = '0.1';
const COARSE_STEP = '0.5';
const MIN_COARSE_QUANTITY = '2';

/** Rounds a reading from a scale, such as 4.372 kg, to a quantity to order. Other quantities are unchanged. */
export function roundCatchWeight(quantity: string, unit: Unit): string {
  const weight = new Decimal(quantity);
  const isRound = weight.mod(FINE_STEP).isZero() || weight.mod('0.25').isZero();
  if (!CATCH_WEIGHT_UNITS.includes(unit) || isRound || weight.lt(FINE_STEP)) return quantity;
  return weight.toNearest(weight.lt(MIN_COARSE_QUANTITY) ? FINE_STEP : COARSE_STEP).toFixed();
}

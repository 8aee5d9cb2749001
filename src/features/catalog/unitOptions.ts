import type {Option} from '../../components/overlay/OptionSheet';
import {UNITS, type Unit} from '../../domain';

const UNIT_DESCRIPTIONS: Record<Unit, string> = {
  kg: 'Kilograms',
  g: 'Grams',
  lb: 'Pounds',
  oz: 'Ounces',
  l: 'Litres',
  ml: 'Millilitres',
  gal: 'US gallons',
  unit: 'Each, bottle, bunch or bag',
  case: 'Case, box or tray',
};

export const UNIT_OPTIONS: Option<Unit>[] = UNITS.map(unit => ({
  value: unit,
  label: unit,
  description: UNIT_DESCRIPTIONS[unit],
}));

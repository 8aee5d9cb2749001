import {Decimal, QUANTITY_SCALE} from './decimal.ts';
import {isWithinDigitLimit} from './typedDecimal.ts';
import {convertQuantity, isCountUnit, type Unit} from './units.ts';

/** The content of one case or unit. */
export interface PackSize {
  quantity: string;
  unit: Unit;
}

export interface PackFields {
  packQuantity?: string | null;
  packUnit?: Unit | null;
}

export interface PackedLine extends PackFields {
  unit: Unit;
  /** The printed pack size, accepted or not. */
  proposedPack?: PackSize | null;
}

const MEASURES: {pattern: string; unit: Unit; factor?: string}[] = [
  {pattern: 'kgs?|kilos?', unit: 'kg'},
  {pattern: 'g|grs?|gms?', unit: 'g'},
  {pattern: 'lbs?', unit: 'lb'},
  {pattern: 'fl\\.? ?oz', unit: 'gal', factor: '0.0078125'},
  {pattern: 'oz', unit: 'oz'},
  {pattern: 'l|lts?|ltrs?|litres?|liters?|litros?', unit: 'l'},
  {pattern: 'cl', unit: 'ml', factor: '10'},
  {pattern: 'ml', unit: 'ml'},
  {pattern: 'gal', unit: 'gal'},
];

const COUNT = '\\d{1,4}';
const TIMES = '\\s*[x×*]\\s*';
const WORD_END = '(?![a-zà-ÿ\\d%])';
/** Groups: the preceding character, leading counts, size, measure, trailing count. */
const MEASURED_PACK_PATTERN = new RegExp(
  `(^|[^\\d.,/-])((?:${COUNT}${TIMES})*)(\\d{1,5}(?:[.,]\\d{1,3})?)\\s*` +
    `(${MEASURES.map(({pattern}) => pattern).join('|')})(?:${TIMES}(${COUNT}))?${WORD_END}`,
  'gi',
);
const COUNTED_PACK_PATTERN = new RegExp(
  `(?:^|[\\s(])(?:[x×]\\s*(${COUNT})|(${COUNT})\\s*(?:pk|pack|pcs?|ct|uds?))${WORD_END}`,
  'gi',
);

/** Returns null unless the text has exactly one match: two sizes are ambiguous. */
function findSingleMatch(text: string, pattern: RegExp): RegExpMatchArray | null {
  const [match, otherMatch] = Array.from(text.matchAll(pattern));
  return match && !otherMatch ? match : null;
}

function createPackSize(quantity: Decimal, unit: Unit): PackSize | null {
  const rounded = quantity.toDecimalPlaces(QUANTITY_SCALE);
  return rounded.gt(0) && isWithinDigitLimit(rounded) ? {quantity: rounded.toFixed(), unit} : null;
}

/** Reads the pack size in a description: "6x2.5kg" is 15 kg. Returns null when there is none or it is ambiguous. */
export function parsePackSize(description: string): PackSize | null {
  const measuredMatch = findSingleMatch(description, MEASURED_PACK_PATTERN);
  const remainingText = description.replace(MEASURED_PACK_PATTERN, '$1');
  const countedMatch = findSingleMatch(remainingText, COUNTED_PACK_PATTERN);
  const separateCount = countedMatch?.[1] ?? countedMatch?.[2];
  if (remainingText === description) {
    return separateCount ? createPackSize(new Decimal(separateCount), 'unit') : null;
  }
  // "6/2.5kg" and "5-6kg" have no match, and "12pk 330g" can be the weight of one item or of all twelve.
  if (!measuredMatch || separateCount) return null;

  const [, , leadingCounts = '', size = '', measureName = '', trailingCount = '1'] = measuredMatch;
  const measure = MEASURES.find(({pattern}) => new RegExp(`^(${pattern})$`, 'i').test(measureName));
  if (!measure) return null;
  // "1,000 g" and "1.000 ml" group thousands; "1,500 kg" has decimals.
  const hasGroupedDigits = /^(g|ml)$/.test(measure.unit) && /^[1-9]\d?[.,]\d{3}$/.test(size);
  const factors = [...(leadingCounts.match(/\d+/g) ?? []), trailingCount, measure.factor ?? '1'];
  const quantity = factors.reduce(
    (product, factor) => product.times(factor),
    new Decimal(size.replace(/[.,]/, hasGroupedDigits ? '' : '.')),
  );
  return createPackSize(quantity, measure.unit);
}

export function removePackSize(description: string): string {
  return description.replace(MEASURED_PACK_PATTERN, '$1').replace(COUNTED_PACK_PATTERN, '');
}

/**
 * The pack size to propose for a line, or null when its unit cannot have one. `extractedPack` takes precedence
 * over the description. "Eggs 12pk" billed by the unit has none: the count is part of the product's name.
 */
export function proposePackSize(
  line: {rawDescription: string; unit: Unit},
  extractedPack: PackSize | null = null,
): PackSize | null {
  if (!isCountUnit(line.unit)) return null;
  const pack = extractedPack ?? parsePackSize(line.rawDescription);
  if (pack?.unit !== line.unit) return pack;
  const isCountNamed = line.rawDescription.split(/\D+/).includes(pack.quantity);
  return isCountNamed || pack.quantity === '1' ? null : pack;
}

export function getPackSize({packQuantity, packUnit}: PackFields): PackSize | null {
  return packQuantity && packUnit ? {quantity: packQuantity, unit: packUnit} : null;
}

export function arePackSizesEqual(first: PackSize | null, second: PackSize | null): boolean {
  if (!first || !second) return first === second;
  return convertQuantity(first.quantity, first.unit, second.unit)?.eq(second.quantity) ?? false;
}

/** The number of base units in one `unit` of the line, or null when it does not convert. */
export function getBaseUnitFactor(line: PackedLine, baseUnit: Unit): Decimal | null {
  const pack = isCountUnit(line.unit) ? getPackSize(line) : null;
  const packFactor = pack && convertQuantity(pack.quantity, pack.unit, baseUnit);
  if (packFactor?.gt(0)) return packFactor;
  // Until a printed "500 unit" is accepted, the price of the pack would pass for that of one piece.
  return line.proposedPack?.unit === line.unit ? null : convertQuantity('1', line.unit, baseUnit);
}

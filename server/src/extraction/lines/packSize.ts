import type {Unit} from '../../domain/units.ts';
import {normalizeText} from '../layout/normalizeText.ts';
import {SCALED_UNIT_NAMES} from '../vocabulary/unitNames.ts';
import {isMassOrVolume, parseUnit} from './units.ts';

/** `6x2.5kg` is {count: 6, size: 2.5, unit: 'kg'}. */
export interface PackSize {
  count: number;
  size: number;
  unit: Unit;
}

const NUMBER = String.raw`\d+(?:[.,]\d+)?|[.,]\d+`;
const NAME = String.raw`[a-z]+|#`;
const START = String.raw`(?<![\d.,/-])`;
/** In order of precedence. Each pattern has a size, and optionally a count and the name of a unit. */
const PACK_PATTERNS = [
  String.raw`${START}(?<count>\d+) ?[x×*] ?(?:(?<innerCount>\d+) ?[x×*] ?)?(?<size>${NUMBER}) ?(?<name>${NAME})`,
  String.raw`${START}(?<count>\d{1,3}) ?/ ?(?<size>${NUMBER}) ?(?<name>${NAME})`,
  String.raw`${START}(?<size>${NUMBER}) ?(?<name>[a-z]+?) ?[x×*] ?(?<count>\d+)(?![\d.,]|[a-z]m)`,
  String.raw`${START}(?<size>${NUMBER}) ?(?<name>${NAME})`,
].map(pattern => new RegExp(pattern, 'g'));
const COUNT_PATTERNS = [
  /\((\d{1,5})\)/,
  /(\d{1,5}) ?(?:per|\/) ?(?:case|box|pack|ctn|carton)/,
  /(?:case|box|pack|tray|carton|caja|colis|boite|caixa|doos) (?:of|de|da|van|a) (\d{1,5})(?![\d.,]| ?[a-z]{1,2}\b)/,
  /(?<![\d.,] ?|[a-z])[x×] ?(\d{1,4})$/,
  /(?<![\d.,x])1 ?[x×] ?(\d{1,5})$/,
];

function parseSizeUnit(name: string): {unit: Unit; factor: number} | null {
  const scaledUnit = SCALED_UNIT_NAMES.find(({names}) => names.split(' ').includes(name));
  if (scaledUnit) return scaledUnit;
  const unit = parseUnit(name);
  return unit && isMassOrVolume(unit) ? {unit, factor: 1} : null;
}

function parseSize(text: string): number {
  return /^[1-9][.,]000$/.test(text) ? Number(text.replace(/\D/, '')) : Number(text.replace(',', '.'));
}

function listMeasuredSizes(text: string): PackSize[] {
  return PACK_PATTERNS.flatMap(pattern => [...text.matchAll(pattern)]).flatMap(({groups = {}}) => {
    const sizeUnit = parseSizeUnit(groups.name ?? '');
    if (!sizeUnit) return [];
    const count = Number(groups.count ?? 1) * Number(groups.innerCount ?? 1);
    const sizeText = groups.size ?? '';
    const size = ['kg', 'l'].includes(sizeUnit.unit)
      ? Number(sizeText.replace(',', '.'))
      : parseSize(sizeText);
    return count * size > 0 ? [{count, size: size * sizeUnit.factor, unit: sizeUnit.unit}] : [];
  });
}

/** The content of one pack as `text` states it: `6x2.5kg`, `4/10 LB`, `24x33cl`, `500g x 12`, `15 dz`, `(500)`. */
export function parsePackSize(text: string): PackSize | null {
  // OCR reads the litre sign of `12x1 l` as a digit.
  const normalizedText = normalizeText(text)
    .replace(/(?<=[x×]\d+(?:[.,]\d+)?) 1$/, 'l')
    .trim();
  const sizes = listMeasuredSizes(normalizedText);
  const multipack = sizes.find(size => size.count > 1);
  if (multipack) return multipack;
  // With a piece count, a lone measure describes the piece: `12oz cup (500)`.
  const count = COUNT_PATTERNS.map(pattern => Number(pattern.exec(normalizedText)?.[1])).find(
    value => value > 1,
  );
  if (count) return {count: 1, size: count, unit: 'unit'};
  return sizes.findLast(size => size.unit === 'unit') ?? sizes.at(-1) ?? null;
}

/** The factors by which a pack in `text` can multiply a price per piece, kg, lb or litre. */
export function listPackMultipliers(text: string): number[] {
  const normalizedText = normalizeText(text);
  const measuredFactors = listMeasuredSizes(normalizedText).flatMap(({count, size, unit}) => [
    count,
    count * size * (unit === 'g' || unit === 'ml' ? 0.001 : 1),
  ]);
  const bareFactors = [...normalizedText.matchAll(/(\d*) ?[x×] ?(\d+)(?![\d.,])/g)].map(
    ([, count, size]) => Number(count || 1) * Number(size),
  );
  return [...new Set([...measuredFactors, ...bareFactors])];
}

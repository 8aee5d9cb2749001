import {isCountUnit, UNITS, type Unit} from '../../../domain/units.ts';
import {getHeight} from '../../layout/geometry.ts';
import {normalizeText} from '../../layout/normalizeText.ts';
import {UNIT_NAMES} from '../../vocabulary/unitNames.ts';
import type {Operand} from '../types.ts';

const UNITS_BY_NAME = new Map(
  UNITS.flatMap(unit => UNIT_NAMES[unit].split(/\s+/).map(name => [name, unit] as const)),
);
/** In text heights. */
const MAX_UNIT_GAP = 2.5;

export const isMassOrVolume = (unit: Unit): boolean => !isCountUnit(unit);

export function parseUnit(text: string): Unit | null {
  return UNITS_BY_NAME.get(normalizeText(text).replace(/\(s\)|^[€£$]?\/|[.,:()]/g, '')) ?? null;
}

/** The unit whose name differs from `text` in one letter. */
export function findSimilarUnit(text: string): Unit | null {
  const letters = [...normalizeText(text)];
  const isSimilar = (name: string): boolean =>
    name.length === letters.length && letters.filter((letter, index) => letter !== name[index]).length === 1;
  return [...UNITS_BY_NAME].find(([name]) => isSimilar(name))?.[1] ?? null;
}

/** The unit that is attached to the number or follows it. A single letter must be close: it may be a tax code. */
export function findAdjacentUnit({token, row}: Operand): Unit | null {
  if (token.suffix) return parseUnit(token.suffix);
  const [word, nextWord] = row.words.filter(
    candidate => candidate.left > token.right - getHeight(token) / 4 && !token.words.includes(candidate),
  );
  if (!word) return null;
  const gap = (word.left - token.right) / getHeight(token);
  if (/^([€£$]|\/|per|[€£$]\/)$/i.test(word.text) && nextWord) return parseUnit(nextWord.text);
  return gap < (word.text.length > 1 ? MAX_UNIT_GAP : 0.8) ? parseUnit(word.text) : null;
}

/** The unit that a heading such as `Kilos` or `Price/lb` names; null when it names none or several. */
export function findHeadingUnit(heading: string): Unit | null {
  const names = heading.replace(/unit (price|cost)|p\.? ?u\b/i, '').split(/[^\p{L}]+/u);
  const units = new Set(
    names
      .filter(name => name.length > 1)
      .map(parseUnit)
      .filter(unit => unit !== null),
  );
  return units.size === 1 ? ([...units][0] ?? null) : null;
}

/** The unit after a price, as in `2.30/kg` or `9.415 LB`. A bare letter there is a tax code. */
export function findPriceUnit(price: Operand): Unit | null {
  const nextWord = price.row.words.find(word => word.left > price.token.right - getHeight(price.token) / 4);
  return (price.token.suffix || (nextWord?.text ?? '')).length > 1 || /^[€£$/]$/.test(nextWord?.text ?? '')
    ? findAdjacentUnit(price)
    : null;
}

import {distance} from 'fastest-levenshtein';
import {normalizeText} from '../../layout/normalizeText.ts';
import {LEGAL_FORM_PREFIX, LEGAL_FORM_SUFFIX, SUPPLIER_TRADE} from '../../vocabulary/parties.ts';

const MIN_PARTIAL_KEY_LENGTH = 5;
const LETTERS_PER_MISREADING = 12;

/** The letters and digits of a name without its legal form, for comparison. */
export function getNameKey(name: string): string {
  return normalizeText(name)
    .replace(LEGAL_FORM_SUFFIX, '')
    .replace(LEGAL_FORM_PREFIX, '')
    .replace(/^the /, '')
    .replace(/[^a-z0-9]/g, '');
}

/** The keys of the words of name that can identify a business, unlike "and" or "wholesale". */
export function listDistinctiveWords(name: string): string[] {
  const keys = normalizeText(name).replace(LEGAL_FORM_SUFFIX, '').split(/[\s-]/).map(getNameKey);
  return keys.filter(key => key.length >= MIN_PARTIAL_KEY_LENGTH && !SUPPLIER_TRADE.test(key));
}

/** True when key differs from expectedKey by no more letters than OCR may get wrong in a name of that length. */
export function isMisreadKey(key: string, expectedKey: string): boolean {
  const maxDistance = Math.floor(key.length / LETTERS_PER_MISREADING);
  return (
    Math.abs(key.length - expectedKey.length) <= maxDistance && distance(key, expectedKey) <= maxDistance
  );
}

/** True when the keys are nearly equal, or one is the start or the end of the other. */
export function areRelatedKeys(first: string, second: string): boolean {
  const [shorter, longer] = first.length <= second.length ? [first, second] : [second, first];
  if (shorter.length < MIN_PARTIAL_KEY_LENGTH) return shorter === longer;
  return longer.startsWith(shorter) || longer.endsWith(shorter) || isMisreadKey(shorter, longer);
}

/** A short businessName such as "Olive" does not match the supplier "Olive Grove Imports". */
export function isBusinessName(name: string, businessName = ''): boolean {
  const [key, businessKey] = [getNameKey(name), getNameKey(businessName)];
  const lengthRatio = Math.min(key.length, businessKey.length) / Math.max(key.length, businessKey.length);
  return areRelatedKeys(key, businessKey) && lengthRatio >= 0.5;
}

import {normalizeText} from '../../layout/normalizeText.ts';
import {
  BANK_NAME,
  CONTACT,
  COUNTRY,
  COURTESY,
  CUSTOMER_LABEL,
  LEGAL_FORM_PREFIX,
  LEGAL_FORM_SUFFIX,
  NAME_LABEL,
  SHORT_CUSTOMER_LABEL,
  STREET,
  SUPPLIER_LABEL,
  SUPPLIER_TRADE,
} from '../../vocabulary/parties.ts';
import {hasAny, readMeaning} from '../cells/concepts.ts';
import {findDates} from '../date/findDates.ts';

export interface PrintedName {
  name: string;
  hasLegalForm: boolean;
  /** The text after the name, as in an imprint: "Name · address · tax id". */
  remainder: string;
}

const MAX_WORD_COUNT = 8;
const MIN_KEY_LENGTH = 3;
const MIN_PARTIAL_KEY_LENGTH = 5;
/** Ends the name in an imprint. A dash or a comma does so only when an address with a number follows. */
const PART_SEPARATOR =
  /\s*[·•●▪|]\s*|\s[-–—]\s(?=.*[\d@])|(?<= .*)[-–—](?=\p{L}+\.?\s?\S*\s?\d)|,\s*(?=\d)|\s?\((?=[\d\s-]{4})/u;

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

/** True when the keys are equal, or one is the start or the end of the other. */
export function areRelatedKeys(first: string, second: string): boolean {
  const [shorter, longer] = first.length <= second.length ? [first, second] : [second, first];
  if (shorter.length < MIN_PARTIAL_KEY_LENGTH) return shorter === longer;
  return longer.startsWith(shorter) || longer.endsWith(shorter);
}

function removeLabel(text: string): string {
  const normalizedText = normalizeText(text);
  const colonIndex = text.indexOf(':');
  const hasLabel = [CUSTOMER_LABEL, SHORT_CUSTOMER_LABEL, SUPPLIER_LABEL, NAME_LABEL].some(pattern =>
    pattern.test(normalizedText),
  );
  if (!hasLabel) return text;
  if (colonIndex >= 0) return text.slice(colonIndex + 1).trimStart();
  const label = SUPPLIER_LABEL.exec(normalizedText) ?? CUSTOMER_LABEL.exec(normalizedText);
  // A bilingual form prints two labels.
  return label ? removeLabel(text.slice(label[0].length)) : '';
}

function findLegalFormEnd(text: string): number | null {
  const matches = [...normalizeText(text).matchAll(LEGAL_FORM_SUFFIX)];
  const lastMatch = matches.reduce<RegExpExecArray | undefined>(
    (previous, match) =>
      !previous || match.index <= previous.index + previous[0].length + 2 ? match : previous,
    undefined,
  );
  return lastMatch ? lastMatch.index + lastMatch[0].length : null;
}

function isLabelOrSentence(name: string, hasLegalForm: boolean): boolean {
  const words = name.split(' ');
  const lowerCaseCount = words.filter(word => /^\p{Ll}{3}/u.test(word)).length;
  if (words.length > MAX_WORD_COUNT || lowerCaseCount > 2 || /[:@%=]/.test(name)) return true;
  if (hasLegalForm) return false;
  const meaning = readMeaning(name, words.length === 1 && name.length > 7);
  const isMostlyTerms =
    meaning.unknownCount < [...meaning.concepts].filter(concept => concept !== 'on').length;
  const isField =
    meaning.unknownCount <= 2 && hasAny(meaning, 'invoice', 'creditNote', 'deliveryNote', 'date', 'taxId');
  return meaning.unknownCount === 0 || isMostlyTerms || isField || COURTESY.test(normalizeText(name));
}

function isAddressOrContact(name: string): boolean {
  const normalizedName = normalizeText(name);
  const hasNumber = /\d{3}|^\d+[a-z]?,? |[ ,]\d+[a-z]?$|\d[.,]\d/.test(normalizedName);
  const isStreet = STREET.test(normalizedName) && /\d/.test(name);
  const isCountry = normalizedName.replace(COUNTRY, '').length < MIN_KEY_LENGTH;
  return hasNumber || isStreet || isCountry || CONTACT.test(normalizedName) || findDates(name).length > 0;
}

/** Returns the business name with which text starts, or null when text cannot be one. */
export function parseName(printedText: string): PrintedName | null {
  const text = removeLabel(printedText.normalize('NFC')).replace(/^[^\p{L}0-9]+/u, '');
  const legalFormEnd = findLegalFormEnd(text);
  const [firstPart = ''] = text.split(PART_SEPARATOR);
  const hasSuffix = legalFormEnd !== null && !/\d{2}|[·•●|]/.test(text.slice(0, legalFormEnd));
  const nameText = hasSuffix ? text.slice(0, legalFormEnd) : firstPart.replace(/,.*\d.*$/, '');
  const name = nameText.replace(/[\s,;*–—-]+$/, '').replace(/,(?=\S)/g, ', ');
  const hasLegalForm = hasSuffix || LEGAL_FORM_PREFIX.test(normalizeText(name));
  const isRejected =
    getNameKey(name).replace(/\d/g, '').length < MIN_KEY_LENGTH ||
    isLabelOrSentence(name, hasLegalForm) ||
    BANK_NAME.test(normalizeText(name).replace(/\w+bank\b(?= \w+ \w)/, '')) ||
    (!hasSuffix && isAddressOrContact(name));
  return isRejected ? null : {name, hasLegalForm, remainder: text.slice(nameText.length)};
}

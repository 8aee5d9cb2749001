import {normalizeText} from '../../layout/normalizeText.ts';
import {
  BANK_NAME,
  CONTACT,
  COUNTRY,
  COURTESY,
  CUSTOMER_LABEL,
  DATELINE,
  LEGAL_FORM_PREFIX,
  LEGAL_FORM_SUFFIX,
  NAME_LABEL,
  POSTCODE,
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
const MAX_PLAIN_WORD_COUNT = 6;
const MIN_IMPRINT_NAME_LENGTH = 10;
const MIN_NAME_LENGTH = 3;
/** Ends the name in an imprint. A dash or a comma does so only when an address with a number follows. */
const PART_SEPARATOR = /\s*[·•●▪|]\s*|\s[-–—]\s(?=.*[\d@])|,\s*(?=\d)|\s?#\s?(?=\d+$)|\s?\((?=[\d\s-]{4})/u;

/** What follows a street or a town: ", 12" or ", FL 32607". */
const END_OF_ADDRESS = /^, ?(\p{L}+[.,]? ?)?[\d-]+$/u;
const LEGAL_FORM_GAP = /^(.{0,2}| ?\(\p{L}+\) ?)$/u;
const NAME_AFTER_SENTENCE = /(?<=\p{Ll}{2}[:.]? )(?:(?:\p{Lu}[\p{L}.,'’-]*|&) ){1,5}\p{Lu}[\p{L}.]*$/u;

export function isLegalForm(text: string): boolean {
  return normalizeText(`name ${text}`).replace(LEGAL_FORM_SUFFIX, '') === 'name ';
}

/** Removes "Bill to:" or "Name:" from the start of text. A bilingual form prints two such labels. */
function removeLabel(text: string): string {
  const normalizedText = normalizeText(text);
  const [label] = [CUSTOMER_LABEL, SUPPLIER_LABEL, SHORT_CUSTOMER_LABEL, NAME_LABEL].flatMap(
    pattern => pattern.exec(normalizedText)?.[0] ?? [],
  );
  if (label === undefined) return text;
  if (text.includes(':')) return removeLabel(text.slice(text.indexOf(':') + 1).trimStart());
  // A name may start with the word of a label: "Vendor Foods Ltd".
  const isPartOfName = SUPPLIER_LABEL.test(label) && /^\w+$/.test(label) && findLegalFormEnd(text) !== null;
  return isPartOfName ? text : removeLabel(text.slice(label.length));
}

/** Removes a document title that follows a name on the same row. */
function removeTitle(name: string): string {
  const words = name.split(' ');
  const titleIndex = words.findIndex((_, index) => {
    const meaning = index >= 2 ? readMeaning(words.slice(index).join(' ')) : undefined;
    return meaning?.unknownCount === 0 && hasAny(meaning, 'invoice');
  });
  return titleIndex < 0 ? name : words.slice(0, titleIndex).join(' ');
}

/** The offset after the first legal form and any that directly follow it, as in "Co. Ltd" or "Co. (UK) Ltd". */
function findLegalFormEnd(text: string): number | null {
  const matches = [...normalizeText(text).matchAll(LEGAL_FORM_SUFFIX)];
  const lastMatch = matches.reduce<RegExpExecArray | undefined>(
    (previous, match) =>
      !previous || LEGAL_FORM_GAP.test(text.slice(previous.index + previous[0].length, match.index))
        ? match
        : previous,
    undefined,
  );
  return lastMatch ? lastMatch.index + lastMatch[0].length : null;
}

/** The offset of a complete address (a street and a postcode) that follows a name without a separator. */
function findAddressStart(text: string): number | undefined {
  const normalizedText = normalizeText(text);
  const streetIndex = normalizedText.search(STREET);
  const numberIndex = normalizedText.search(/\d/);
  const numberCount = normalizedText.match(/\d+/g)?.length ?? 0;
  if (numberCount < 2 || !POSTCODE.test(normalizedText)) return undefined;
  const isStreetFirst = streetIndex >= 0 && streetIndex < numberIndex;
  const start = isStreetFirst ? normalizedText.slice(0, streetIndex).search(/[a-z-]*$/) : numberIndex;
  const isNumberFirst = /^\d+,? ?[a-z]/.test(normalizedText.slice(numberIndex));
  return start >= MIN_IMPRINT_NAME_LENGTH && (isStreetFirst || isNumberFirst) ? start : undefined;
}

function isLabelOrSentence(name: string, hasLegalForm: boolean): boolean {
  const words = name.split(' ');
  const lowerCaseCount = words.filter(word => /^\p{Ll}{3}/u.test(word)).length;
  if (lowerCaseCount > 2 || /[:@%=#]/.test(name)) return true;
  // "Total inc VAT" seems to have a legal form.
  if (hasLegalForm) return /^(total|amount|price) inc\.?$/i.test(name);
  if (words.filter(word => word.length > 1).length > MAX_PLAIN_WORD_COUNT) return true;
  const looseMeaning = readMeaning(name, true);
  const isMisreadTitle =
    looseMeaning.unknownCount === 0 && hasAny(looseMeaning, 'invoice', 'receipt', 'deliveryNote');
  if (isMisreadTitle) return true;
  const meaning = words.length === 1 && name.length > 7 ? looseMeaning : readMeaning(name);
  // "Chef Supply Store" consists mostly of terms too.
  const isTradeName =
    SUPPLIER_TRADE.test(normalizeText(name)) && !hasAny(meaning, 'price', 'quantity', 'total');
  const isMostlyTerms =
    !isTradeName && meaning.unknownCount < [...meaning.concepts].filter(concept => concept !== 'on').length;
  const isField =
    meaning.unknownCount <= 2 && hasAny(meaning, 'invoice', 'creditNote', 'deliveryNote', 'date', 'taxId');
  return meaning.unknownCount === 0 || isMostlyTerms || isField || COURTESY.test(normalizeText(name));
}

function isAddressOrContact(name: string): boolean {
  const normalizedName = normalizeText(name);
  const hasNumber = /\d.*\d.*\d|^\d+[a-z]?,? |[ ,]\d+[a-z]?$|\d[.,]\d/.test(normalizedName);
  const isStreet = STREET.test(normalizedName) && /\d/.test(name);
  const isCountry = normalizedName.replace(COUNTRY, '').length < MIN_NAME_LENGTH;
  return (
    hasNumber ||
    POSTCODE.test(normalizedName) ||
    isStreet ||
    isCountry ||
    CONTACT.test(normalizedName) ||
    findDates(name).length > 0
  );
}

/** The town in front of a letter's date: "Granada, a 3 de mayo de 2026". */
function isDateline(text: string): boolean {
  const [date] = findDates(text);
  return date !== undefined && DATELINE.test(text.slice(0, date.start).trimEnd());
}

function parseLeadingName(printedText: string): PrintedName | null {
  const text = removeLabel(printedText.normalize('NFC')).replace(/^[^\p{L}0-9]+/u, '');
  const legalFormEnd = findLegalFormEnd(text);
  const [firstPart = ''] = text.slice(0, findAddressStart(text)).split(PART_SEPARATOR);
  // A name may start with a number ("24 Seven Foods Ltd"); any other number belongs to an address.
  const nameStart = STREET.test(normalizeText(text)) ? 0 : text.search(/\D/);
  const hasSuffix = legalFormEnd !== null && !/\d{2}|[·•●|]/.test(text.slice(nameStart, legalFormEnd));
  const nameText = hasSuffix ? text.slice(0, legalFormEnd) : firstPart.replace(/,.*\d.*$/, '');
  if (nameText.split(' ').length > MAX_WORD_COUNT) return null;
  const name = removeTitle(nameText)
    .replace(/[\s,;*–—-]+$/, '')
    .replace(/,(?=\S)/g, ', ');
  const remainder = text.slice(nameText.length);
  const hasLegalForm = hasSuffix || LEGAL_FORM_PREFIX.test(normalizeText(name));
  const isRejected =
    name.replace(/\P{L}/gu, '').length < MIN_NAME_LENGTH ||
    isLegalForm(name) ||
    (!hasSuffix && (isAddressOrContact(name) || END_OF_ADDRESS.test(remainder))) ||
    (!hasLegalForm && isDateline(text)) ||
    (BANK_NAME.test(normalizeText(name)) && !SUPPLIER_TRADE.test(normalizeText(name))) ||
    isLabelOrSentence(name, hasLegalForm);
  return isRejected ? null : {name, hasLegalForm, remainder};
}

/** Finds a name with a legal form inside a sentence: "... are held by Quintana Hermanos, S.L. for ...". */
function parseNameInSentence(text: string): PrintedName | null {
  const legalFormEnd = findLegalFormEnd(text);
  const nameText =
    legalFormEnd === null ? undefined : NAME_AFTER_SENTENCE.exec(text.slice(0, legalFormEnd))?.[0];
  const printedName = nameText && !COURTESY.test(normalizeText(text)) ? parseLeadingName(nameText) : null;
  return printedName?.hasLegalForm ? printedName : null;
}

/** Returns the business name in text, or null when it has none. */
export function parseName(text: string): PrintedName | null {
  return parseLeadingName(text) ?? parseNameInSentence(text);
}

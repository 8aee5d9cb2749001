import {createSubstringPattern} from '../../db/query.ts';
import {AMOUNT_SCALE, Decimal} from '../../domain/decimal.ts';
import {normalizeText} from '../../domain/text.ts';
import type {StoredInvoice} from './types.ts';

const AMOUNT_PATTERN = /^-?\p{Sc}?-?(\d[\d.,']*)\p{Sc}?$/u;

export interface SearchWord {
  /** The LIKE pattern for supplier and product names. */
  namePattern: string;
  /** search_text must match one of these LIKE patterns. */
  textPatterns: string[];
}

/** Letters and digits only, so that "INV-104" equals "inv 104". Null when there are none. */
export function normalizeInvoiceNumber(number: string | null): string | null {
  return normalizeText(number ?? '').replace(/[^\p{L}\p{N}]/gu, '') || null;
}

function normalizeSearchText(text: string): string {
  return normalizeText(text).replace(/(?<=\d),(?=\d)/g, '.');
}

function formatAmount(amount: string | null): string | null {
  if (amount === null) return null;
  const value = new Decimal(amount).abs();
  return value.toFixed(Math.max(AMOUNT_SCALE, value.decimalPlaces()));
}

/** The distinct words of an invoice, each after a space. Names of saved suppliers and products are left out. */
export function createSearchText(invoice: StoredInvoice): string {
  const {number, newSupplier, total, subtotal, tax, lines} = invoice;
  const amounts = [total, subtotal, tax, ...lines.flatMap(line => [line.unitPrice, line.lineTotal])];
  const texts = [
    number,
    normalizeInvoiceNumber(number),
    newSupplier?.name,
    ...amounts.map(formatAmount),
    ...lines.flatMap(line => [line.rawDescription, line.newProduct?.name]),
  ];
  const words = new Set(normalizeSearchText(texts.join(' ')).split(' '));
  return ` ${[...words].join(' ')}`;
}

export function isDecimalAmount(text: string): boolean {
  return AMOUNT_PATTERN.test(text) && /[.,]\d{1,2}\D?$/.test(text);
}

function createTextPatterns(word: string): string[] {
  // The trigram index finds one or two letters only at the start of a word.
  if (/^[a-z]{1,2}$/.test(word)) return [createSubstringPattern(` ${word}`)];
  const digits = AMOUNT_PATTERN.exec(word)?.[1];
  if (digits === undefined || /^\d+$/.test(word)) return [createSubstringPattern(normalizeSearchText(word))];
  // An amount matches from its first digit, so that 2.50 does not find 12.50. "1,250" is 1.25 or 1250.
  const ungroupedDigits = digits.replace(/[.,'](?=\d{3}(\D|$))/g, '');
  const amounts = new Set([digits, ungroupedDigits].map(amount => amount.replaceAll(',', '.')));
  return [...amounts].map(amount => createSubstringPattern(` ${amount}`));
}

export function parseSearchWords(search: string): SearchWord[] {
  const words = new Set(normalizeText(search).split(' ').filter(Boolean));
  return [...words].map(word => ({
    namePattern: createSubstringPattern(word),
    textPatterns: createTextPatterns(word),
  }));
}

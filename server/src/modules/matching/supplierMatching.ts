import {normalizeText} from '../../domain/text.ts';
import type {NewSupplier} from '../invoices/schemas.ts';

const LEGAL_FORM_PATTERN =
  /( (ltd|limited|llp|plc|llc|inc|corp|co|sl|slu|sa|sas|sarl|srl|spa|lda|gmbh|kg|ag|bv|nv))+$/;
const MIN_TAX_ID_LENGTH = 6;

function getWords(text: string): string {
  return normalizeText(text)
    .replaceAll('.', '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

function getNameKey(name: string): string {
  return getWords(name).replaceAll(' ', '') || name;
}

function getTradingNameKey(name: string): string {
  return getNameKey(getWords(name).replace(LEGAL_FORM_PATTERN, '') || name);
}

/** Ignores case, accents, spacing, punctuation and a trailing legal form such as Ltd. */
export function areCompanyNamesEqual(first: string, second: string): boolean {
  return getTradingNameKey(first) === getTradingNameKey(second);
}

/** A VAT number is printed with or without its two-letter country prefix. */
function areTaxIdsEqual(first: string, second: string): boolean {
  const [shorter = '', longer = ''] = [first, second].map(getNameKey).sort((a, b) => a.length - b.length);
  return shorter.length >= MIN_TAX_ID_LENGTH && [longer, longer.replace(/^[a-z]{2}/, '')].includes(shorter);
}

/** Matches on tax id, then on the full name, then on the name without its legal form. */
export function findSupplier<Supplier extends NewSupplier>(
  suppliers: Supplier[],
  {name, taxId}: NewSupplier,
): Supplier | undefined {
  return (
    suppliers.find(supplier => taxId && supplier.taxId && areTaxIdsEqual(supplier.taxId, taxId)) ??
    suppliers.find(supplier => getNameKey(supplier.name) === getNameKey(name)) ??
    suppliers.find(supplier => areCompanyNamesEqual(supplier.name, name))
  );
}

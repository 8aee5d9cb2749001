import type {Segment} from './segments.ts';

const LABEL = String.raw`v\.?a\.?t|gst|hst|tax ?id|abn|ein|[cn]\.?i\.?f|nipc|contribuinte|t\.?v\.?a|siret|ust|uid|mwst|p\.? ?iva|partita iva|btw|cnpj|rfc`;
const LABEL_SUFFIX = String.raw`(?:[ .:#°º-]|reg(?:istration)?|n(?:o|r|umber|ummer|(?![a-z]))|[i1]d|intra ?com\w*)*`;
const LABELLED_ID = new RegExp(
  String.raw`(?<![a-z])(?:${LABEL})${LABEL_SUFFIX}((?:[a-z]{1,3}[ -]?)?\d(?:[ .-]?\d){5,13}(?:[a-z]{1,2}\d{0,4})?)(?![a-z\d])`,
  'i',
);
/** Formats that need no label: Swiss UID, Spanish CIF, and German, Austrian, French and Dutch VAT numbers. */
const UNLABELLED_ID =
  /\b(CHE-?\d{3}\.?\d{3}\.?\d{3}|[ABEFJ]-?\d{8}|DE ?\d{9}|ATU\d{8}|FR ?\d{11}|NL ?\d{9}B\d\d)\b/;

const normalizeTaxId = (taxId: string): string => taxId.toUpperCase().replace(/[^A-Z0-9]/g, '');

/** A VAT number is printed with or without its country prefix. */
export function areEqualTaxIds(first: string, second: string): boolean {
  const removePrefix = (taxId: string): string => normalizeTaxId(taxId).replace(/^[A-Z]{2}(?=.{8})/, '');
  return removePrefix(first) === removePrefix(second);
}

/** Returns the tax id in text, without spaces and punctuation, or null. */
export function parseTaxId(text: string): string | null {
  const taxId = (LABELLED_ID.exec(text) ?? UNLABELLED_ID.exec(text))?.[1];
  return taxId ? normalizeTaxId(taxId) : null;
}

/**
 * Returns the tax id in the supplier's own block. Failing that, returns the document's only tax id outside the
 * customer's block, if it is in the page's letterhead or footer. A wrong id would match a wrong supplier.
 */
export function findSupplierTaxId(supplierBlock: Segment[], marginSegments: Segment[]): string | null {
  const listTaxIds = (segments: Segment[]): string[] =>
    segments.map(({text}) => parseTaxId(text)).filter(taxId => taxId !== null);
  const marginTaxIds = new Set(listTaxIds(marginSegments));
  return listTaxIds(supplierBlock)[0] ?? (marginTaxIds.size === 1 ? ([...marginTaxIds][0] ?? null) : null);
}

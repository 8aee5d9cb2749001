/** Unicode decomposition can expand a text past the 2,704 bytes of an index entry. A code point has up to 4. */
const MAX_ALIAS_KEY_LENGTH = 500;

/** Folds case, accents and runs of white space, for matching, searching and sorting. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Like normalizeText, without any spaces: OCR often drops or adds one. */
export function getAliasKey(text: string): string {
  return Array.from(normalizeText(text).replace(/ /g, '')).slice(0, MAX_ALIAS_KEY_LENGTH).join('');
}

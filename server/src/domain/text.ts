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
  return normalizeText(text).replace(/ /g, '');
}

import {normalizeText} from '../layout/normalizeText.ts';

/** Replaces characters that the recogniser confuses by one representative, and punctuation by spaces. */
function foldText(text: string): string {
  return normalizeText(text)
    .replace(/(?<=[a-z])0|0(?=[a-z]{2})/g, 'o')
    .replace(/[^a-z%#]+/g, ' ')
    .replace(/[%#]/g, ' $& ')
    .replaceAll('q', 'o')
    .replaceAll('l', 'i')
    .replace(/ +/g, ' ')
    .trim();
}

function toPattern(term: string): string {
  const start = term.startsWith('^') ? '^' : term.startsWith('*') ? '' : '(?<![a-z])';
  const end = term.endsWith('*') ? '' : term.endsWith('$') ? '$' : '(?![a-z])';
  // Spaces are optional between all letters: `I.V.A.`, `T O T A L` and `UnitPrice` match their terms.
  return start + [...foldText(term).replaceAll(' ', '')].join(' ?') + end;
}

/**
 * Returns a test for whether a text contains one of the comma-separated `terms` as whole words, ignoring case,
 * accents, digits and punctuation. In a term, `*` at either end also accepts a longer word, `^` anchors it to the
 * start of the text and `$` to the end.
 */
export function createTermMatcher(terms: string): (text: string) => boolean {
  const pattern = new RegExp(
    terms
      .split(',')
      .map(term => toPattern(term.trim()))
      .join('|'),
  );
  return text => pattern.test(foldText(text));
}

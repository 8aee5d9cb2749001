export function splitTerms(terms: string): string[] {
  return terms.split(',').map(term => term.trim());
}

/**
 * Returns a pattern source that matches any of the comma-separated terms in normalised text.
 * A space or a full stop inside a term is optional, because OCR drops both.
 */
export function createTermSource(terms: string): string {
  const longestFirst = splitTerms(terms).sort((first, second) => second.length - first.length);
  return `(?:${longestFirst.map(term => term.replace(/[. ]+/g, '[. ]{0,2}')).join('|')})`;
}

/** Matches any of the terms as whole words. */
export function createTermPattern(terms: string): RegExp {
  return new RegExp(`(?<![a-z])${createTermSource(terms)}(?![a-z])`);
}

/** Matches a text that starts with any of the terms as whole words. */
export function createPrefixPattern(terms: string): RegExp {
  return new RegExp(`^[^a-z0-9]*${createTermSource(terms)}(?![a-z])`);
}

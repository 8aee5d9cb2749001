import {normalizeText} from '../../layout/normalizeText.ts';
import {LABEL_TERMS, type Concept} from '../../vocabulary/labelTerms.ts';

export interface Meaning {
  text: string;
  /** In reading order. */
  concepts: ReadonlySet<Concept>;
  /** The number of words that are not in the vocabulary. */
  unknownCount: number;
}

const MAX_TERM_LENGTH = 24;
const MIN_VARIANT_LENGTH = 4;
const MIN_CLIPPED_TERM_LENGTH = 7;
/** Shorter words are never read as compounds, which would turn "and" into a + n + d. */
const MIN_COMPOUND_LENGTH = 6;
const MIN_PREFIX_LENGTH = 4;
/** Three short terms in one word cost more than an unknown word, so that a name is not read as fra + tel + li. */
const MAX_SYLLABLE_LENGTH = 3;
const SYLLABLE_COST = 3.5;
const MISSPELLING_COST = 2.5;
const UNKNOWN_PREFIX_COST = 8;
const UNKNOWN_WORD_COST = 10;

/** Splits text into runs of letters, with the characters that OCR confuses (i, l, 1; o, 0) made equal. */
function splitTokens(text: string): string[] {
  const tokens = normalizeText(text).match(/[a-z]+(?:[01][a-z]+)*|#/g) ?? [];
  return tokens.map(token => token.replace(/[l1]/g, 'i').replaceAll('0', 'o'));
}

const conceptsByTerm = new Map<string, Concept[]>();
for (const [concept, terms] of Object.entries(LABEL_TERMS) as [Concept, string][]) {
  for (const term of terms.split(',').map(text => splitTokens(text).join(''))) {
    conceptsByTerm.set(term, [...(conceptsByTerm.get(term) ?? []), concept]);
  }
}

const replaceLetter = (text: string, index: number, letter: string): string =>
  text.slice(0, index) + letter + text.slice(index + 1);

function getMinMisspelledLength(concepts: Concept[]): number {
  // A false credit note would invert every amount, and "credito" is one letter away from "credit no".
  if (concepts.includes('creditNote')) return 10;
  // "Total" and "fecha" are too important to lose.
  return concepts.includes('total') || concepts.includes('date') ? 5 : 6;
}

/** term with one letter replaced by "?", with one letter missing, and cut off at the edge of a photo. */
function listVariants(term: string): string[] {
  const edits = [...term].flatMap((_, index) => ['?', ''].map(letter => replaceLetter(term, index, letter)));
  return term.length >= MIN_CLIPPED_TERM_LENGTH ? [...edits, term.slice(2)] : edits;
}

const conceptsByVariant = new Map(
  [...conceptsByTerm]
    .filter(([term, concepts]) => term.length >= getMinMisspelledLength(concepts))
    .flatMap(([term, concepts]) => listVariants(term).map(variant => [variant, concepts] as const)),
);

/** The concepts of the term from which text differs by one wrong or missing letter. */
function findMisspelledTerm(text: string): Concept[] | undefined {
  if (text.length < MIN_VARIANT_LENGTH || text.length > MAX_TERM_LENGTH) return undefined;
  const variants = [text, ...[...text].map((_, index) => replaceLetter(text, index, '?'))];
  return variants.map(variant => conceptsByVariant.get(variant)).find(Boolean);
}

/** The length of the first part of a compound that ends in a long term, as "Sammelrechnung" does; otherwise -1. */
function findUnknownPrefixLength(token: string): number {
  return [...token].findIndex(
    (_, index) =>
      index >= MIN_PREFIX_LENGTH &&
      token.length - index >= MIN_COMPOUND_LENGTH &&
      conceptsByTerm.has(token.slice(index)),
  );
}

interface Segmentation {
  cost: number;
  concepts: Concept[];
  unknownCount: number;
}

/**
 * Reads text as the cheapest sequence of vocabulary terms and unknown words. Terms may span spaces and
 * share a word, which covers letter-spaced text, spaces that OCR lost, and compounds.
 */
export function readMeaning(text: string, allowsMisspelling = false): Meaning {
  const tokens = splitTokens(text);
  const letters = tokens.join('');
  const best: (Segmentation | undefined)[] = [{cost: 0, concepts: [], unknownCount: 0}];
  const extend = (start: number, end: number, cost: number, concepts?: Concept[]): void => {
    const prefix = best[start];
    if (!prefix || prefix.cost + cost >= (best[end]?.cost ?? Infinity)) return;
    const unknownCount = prefix.unknownCount + (concepts ? 0 : 1);
    best[end] = {cost: prefix.cost + cost, concepts: [...prefix.concepts, ...(concepts ?? [])], unknownCount};
  };
  let tokenStart = 0;
  for (const token of tokens) {
    const tokenEnd = tokenStart + token.length;
    const lastStart = token.length >= MIN_COMPOUND_LENGTH ? tokenEnd - 1 : tokenStart;
    const prefixLength = findUnknownPrefixLength(token);
    if (prefixLength > 0) extend(tokenStart, tokenStart + prefixLength, UNKNOWN_PREFIX_COST);
    for (let start = tokenStart; start <= lastStart; start++) {
      const lastEnd = best[start] ? Math.min(letters.length, start + MAX_TERM_LENGTH) : start;
      for (let end = start + 1; end <= lastEnd; end++) {
        const concepts = conceptsByTerm.get(letters.slice(start, end));
        const isShortPart = end - start < 3 && end < tokenEnd && start === tokenStart && token.length < 8;
        const isInnerLetter = end - start === 1 && end < tokenEnd;
        const isSyllable = end - start <= MAX_SYLLABLE_LENGTH && (start > tokenStart || end < tokenEnd);
        if (concepts && !isShortPart && !isInnerLetter)
          extend(start, end, isSyllable ? SYLLABLE_COST : 1, concepts);
      }
      const similarConcepts =
        allowsMisspelling &&
        best[start] &&
        (start === tokenStart || tokenEnd - start >= MIN_COMPOUND_LENGTH) &&
        findMisspelledTerm(letters.slice(start, tokenEnd));
      if (similarConcepts) extend(start, tokenEnd, MISSPELLING_COST, similarConcepts);
    }
    extend(tokenStart, tokenEnd, UNKNOWN_WORD_COST);
    tokenStart = tokenEnd;
  }
  const {concepts = [], unknownCount = 0} = best[letters.length] ?? {};
  return {text, concepts: new Set(concepts.filter(concept => concept !== 'filler')), unknownCount};
}

export function hasAny(meaning: Meaning | undefined, ...concepts: Concept[]): boolean {
  return concepts.some(concept => meaning?.concepts.has(concept));
}

export function mergeMeanings(meanings: readonly Meaning[]): Meaning {
  return {
    text: meanings.map(({text}) => text).join(' '),
    concepts: new Set(meanings.flatMap(meaning => [...meaning.concepts])),
    unknownCount: meanings.reduce((sum, meaning) => sum + meaning.unknownCount, 0),
  };
}

import type {DecodedCharacter, RecognizedCharacter} from './decodeText.ts';

const MIN_HOMOGLYPH_SCORE = 0.01;

/** Each pattern matches one character whose neighbours show that it is `replacement`. */
const HOMOGLYPH_RULES = [
  // 5O0G and 12.5O, but not 12OZ.
  {pattern: /(?<=\d[.,]?O*)O(?!Z|[A-Z]{3})|(?<![A-Za-z])O(?=[.,]?\d)/g, replacement: '0'},
  {pattern: /(?<=[A-Z]{2})0(?![.,]?\d)|(?<![\d.,])0(?=[A-Z]{2})/g, replacement: 'O'},
  {pattern: /(?<=[a-z]{2})0(?![.,]?\d)/g, replacement: 'o'},
  // lceberg, lVA and OlL.
  {pattern: /\bl(?=[cdmnrst][a-z]{2}|[A-Z]{2})|(?<=[A-Z])l(?=[A-Z])/g, replacement: 'I'},
  // vinyI and 75cI.
  {pattern: /(?<=[a-z\d][a-z])I(?![A-Z])|(?<=[A-Za-z])I(?=[a-z]{2})/g, replacement: 'l'},
  // Gainesvi1le.
  {pattern: /(?<=[A-Za-z][a-z])1(?=[a-z]{2})(?!kg|lb|ml|cl|lt)/g, replacement: 'l'},
];

/** Many fonts draw 0 and O, or I and l, alike. Context decides between them when the recogniser has a doubt. */
export function resolveHomoglyphs(characters: DecodedCharacter[]): RecognizedCharacter[] {
  const text = characters.map(({character}) => character).join('');
  const replacements = new Map(
    HOMOGLYPH_RULES.flatMap(({pattern, replacement}) =>
      [...text.matchAll(pattern)].map(({index}) => [index, replacement]),
    ),
  );
  return characters.map(({character, position, score, homoglyphScores}, index) => {
    const replacement = replacements.get(index) ?? character;
    const replacementScore = homoglyphScores[replacement] ?? 0;
    return replacement !== character && replacementScore >= MIN_HOMOGLYPH_SCORE
      ? {character: replacement, position, score: Math.min(1, score + replacementScore)}
      : {character, position, score};
  });
}

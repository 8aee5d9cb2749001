/** The recogniser's output classes, reduced to Latin script. */
export interface Alphabet {
  classCount: number;
  /** Several classes can stand for one character, such as the ASCII and the full-width comma. */
  classIndices: Map<string, number[]>;
}

/** The CTC blank. */
export const BLANK = '';
export const SPACE = ' ';
const LATIN_CHARACTER_PATTERN = /^[\x20-\u017f]?$/;
const EQUIVALENT_CHARACTERS: Record<string, string> = {
  '、': ',',
  '。': '.',
  '—': '-',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '×': 'x',
};

/** `dictionary` has one character a line. The model adds the blank before them and the space after them. */
export function createAlphabet(dictionary: string): Alphabet {
  const characters = [BLANK, ...dictionary.replace(/\n$/, '').split('\n'), SPACE];
  const classIndices = new Map<string, number[]>();
  characters.forEach((rawCharacter, classIndex) => {
    const character = EQUIVALENT_CHARACTERS[rawCharacter] ?? rawCharacter.normalize('NFKC');
    if (LATIN_CHARACTER_PATTERN.test(character))
      classIndices.set(character, [...(classIndices.get(character) ?? []), classIndex]);
  });
  return {classCount: characters.length, classIndices};
}

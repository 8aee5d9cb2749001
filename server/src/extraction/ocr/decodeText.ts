/** The recogniser's output classes, reduced to Latin script. */
export interface Alphabet {
  classCount: number;
  /** Several classes can stand for one character, such as the ASCII and the full-width comma. */
  entries: {character: string; classIndices: number[]}[];
}

export interface RecognizedCharacter {
  character: string;
  /** The centre, as a fraction (0 to 1) of the crop's width. */
  position: number;
  score: number;
}

const BLANK = '';
const SPACE = ' ';
/** The model is trained mostly on Chinese, which has no spaces, so it underrates them. */
const SPACE_THRESHOLD = 0.15;
const LATIN_CHARACTER_PATTERN = /^[\x20-\u017f]?$/;
const EQUIVALENT_CHARACTERS: Record<string, string> = {
  '、': ',',
  '。': '.',
  '—': '-',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

/** `dictionary` has one character a line. The model adds the CTC blank before them and the space after them. */
export function createAlphabet(dictionary: string): Alphabet {
  const characters = [BLANK, ...dictionary.replace(/\n$/, '').split('\n'), SPACE];
  const classIndices = new Map<string, number[]>();
  characters.forEach((rawCharacter, classIndex) => {
    const character = EQUIVALENT_CHARACTERS[rawCharacter] ?? rawCharacter.normalize('NFKC');
    if (LATIN_CHARACTER_PATTERN.test(character))
      classIndices.set(character, [...(classIndices.get(character) ?? []), classIndex]);
  });
  return {
    classCount: characters.length,
    entries: [...classIndices].map(([character, indices]) => ({character, classIndices: indices})),
  };
}

function decodeStep(probabilities: Float32Array, alphabet: Alphabet): {character: string; score: number} {
  let best = {character: BLANK, score: 0};
  let spaceScore = 0;
  for (const {character, classIndices} of alphabet.entries) {
    const score = classIndices.reduce((sum, classIndex) => sum + (probabilities[classIndex] ?? 0), 0);
    if (score > best.score) best = {character, score};
    if (character === SPACE) spaceScore = score;
  }
  return best.character === BLANK && spaceScore > SPACE_THRESHOLD ? {character: SPACE, score: 1} : best;
}

/** Greedy CTC decoding. `probabilities` holds alphabet.classCount values for each step along the crop. */
export function decodeText(probabilities: Float32Array, alphabet: Alphabet): RecognizedCharacter[] {
  const stepCount = probabilities.length / alphabet.classCount;
  const characters: RecognizedCharacter[] = [];
  let previousCharacter = BLANK;
  for (let step = 0; step < stepCount; step++) {
    const {character, score} = decodeStep(probabilities.subarray(step * alphabet.classCount), alphabet);
    const last = characters.at(-1);
    const isRedundantSpace = character === SPACE && (last?.character ?? SPACE) === SPACE;
    if (character !== BLANK && !isRedundantSpace) {
      if (last && character === previousCharacter) last.score = Math.max(last.score, score);
      else
        characters.push({
          character,
          position: (step + 0.5) / stepCount,
          score: character === SPACE ? 1 : score,
        });
    }
    previousCharacter = character;
  }
  return characters.at(-1)?.character === SPACE ? characters.slice(0, -1) : characters;
}

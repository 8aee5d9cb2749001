import {BLANK, SPACE, type Alphabet} from './alphabet.ts';

export interface RecognizedCharacter {
  character: string;
  /** The centre, as a fraction (0 to 1) of the crop's width. */
  position: number;
  score: number;
}

export interface DecodedCharacter extends RecognizedCharacter {
  /** The highest probability of a space between the previous character and this one. */
  spaceProbability: number;
  /** The probability of each homoglyph at this character's step. */
  homoglyphScores: Record<string, number>;
}

/** A character with the step of the recogniser's output at which it appears. */
interface Emission {
  character: string;
  step: number;
  score: number;
}

type GetProbability = (character: string, step: number) => number;

/** A faint decimal separator between two digits rarely beats the blank, and losing it multiplies an amount by 100. */
const MIN_SEPARATOR_PROBABILITY = 0.1;
const HOMOGLYPHS = ['0', 'O', 'o', 'I', 'l'];

function findBestEmission(characters: string[], steps: number[], getProbability: GetProbability): Emission {
  let best = {character: BLANK, step: 0, score: 0};
  for (const step of steps) {
    for (const character of characters) {
      const score = getProbability(character, step);
      if (score > best.score) best = {character, step, score};
      // The probabilities of one step add up to 1, so no other character can score higher.
      if (score > 0.5) break;
    }
  }
  return best;
}

function listSteps(first: number, last: number): number[] {
  return Array.from({length: last - first + 1}, (_, index) => first + index);
}

function decodeGreedily(characters: string[], stepCount: number, getProbability: GetProbability): Emission[] {
  const emissions: Emission[] = [];
  let previousCharacter = BLANK;
  for (let step = 0; step < stepCount; step++) {
    const emission = findBestEmission(characters, [step], getProbability);
    const last = emissions.at(-1);
    if (emission.character !== BLANK && emission.character !== SPACE) {
      if (last && emission.character === previousCharacter) last.score = Math.max(last.score, emission.score);
      else emissions.push(emission);
    }
    previousCharacter = emission.character;
  }
  return emissions;
}

function restoreSeparators(emissions: Emission[], getProbability: GetProbability): Emission[] {
  return emissions.flatMap((emission, index) => {
    const previous = emissions[index - 1];
    if (!previous || !/^\d\d$/.test(previous.character + emission.character)) return emission;
    const separator = findBestEmission(
      ['.', ',', SPACE],
      listSteps(previous.step + 1, emission.step - 1),
      getProbability,
    );
    return separator.character !== SPACE && separator.score > MIN_SEPARATOR_PROBABILITY
      ? [separator, emission]
      : emission;
  });
}

/** Greedy CTC decoding, without spaces. `probabilities` holds classCount values for each step along the crop. */
export function decodeText(
  probabilities: Float32Array,
  {classCount, classIndices}: Alphabet,
): DecodedCharacter[] {
  const stepCount = probabilities.length / classCount;
  const getProbability: GetProbability = (character, step) =>
    (classIndices.get(character) ?? []).reduce(
      (sum, classIndex) => sum + (probabilities[step * classCount + classIndex] ?? 0),
      0,
    );

  const emissions = restoreSeparators(
    decodeGreedily([...classIndices.keys()], stepCount, getProbability),
    getProbability,
  );
  return emissions.map(({character, step, score}, index) => ({
    character,
    position: (step + 0.5) / stepCount,
    score,
    homoglyphScores: Object.fromEntries(
      HOMOGLYPHS.map(homoglyph => [homoglyph, getProbability(homoglyph, step)]),
    ),
    spaceProbability: findBestEmission(
      [SPACE],
      listSteps(emissions[index - 1]?.step ?? step, step),
      getProbability,
    ).score,
  }));
}

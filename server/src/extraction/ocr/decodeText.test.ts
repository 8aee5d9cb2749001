import {expect, it} from 'vitest';
import {createAlphabet} from './alphabet.ts';
import {decodeText} from './decodeText.ts';

const DICTIONARY = [...'0456.,，中'];
const CLASSES = ['', ...DICTIONARY, ' '];

/** Each step is a certain character, or the probabilities of several. */
function decodeSteps(...steps) {
  const probabilities = steps.flatMap(step =>
    CLASSES.map(name => (typeof step === 'string' ? Number(step === name) : (step[name] ?? 0))),
  );
  return decodeText(Float32Array.from(probabilities), createAlphabet(DICTIONARY.join('\n')))
    .map(({character}) => character)
    .join('');
}

it('merges repeated steps unless a blank separates them', () => {
  expect(decodeSteps('4', '4', '', '4')).toBe('44');
});

it('ignores classes outside Latin script', () => {
  expect(decodeSteps({中: 0.7, 4: 0.3})).toBe('4');
});

it('adds up the classes that stand for one character', () => {
  expect(decodeSteps({'.': 0.4, ',': 0.3, '，': 0.3})).toBe(',');
});

it('restores a faint decimal separator between digits', () => {
  expect(decodeSteps('6', {'': 0.8, ',': 0.2}, '4', '5')).toBe('6,45');
});

it('restores no separator where a space is more probable', () => {
  expect(decodeSteps('6', {'': 0.5, ' ': 0.3, ',': 0.2}, '4')).toBe('64');
});

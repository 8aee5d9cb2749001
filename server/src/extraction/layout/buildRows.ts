import type {PageText} from '../pages/types.ts';
import {getCenterY, getHeight, getMedian, mergeExtents} from './geometry.ts';
import {createRectifier} from './rectify.ts';
import {splitWords} from './splitWords.ts';
import type {PageLayout, Phrase, Row, Word} from './types.ts';

/** In text heights. */
const MAX_ROW_OFFSET = 0.45;
const MAX_PHRASE_GAP = 0.8;

const joinWords = (words: Word[]): string => words.map(word => word.text).join(' ');
const getMedianCenterY = (words: Word[]): number => getMedian(words.map(getCenterY));

function groupPhrases(words: Word[], textHeight: number): Phrase[] {
  const groups: Word[][] = [];
  for (const word of words) {
    const group = groups.at(-1);
    const previousWord = group?.at(-1);
    if (group && previousWord && word.left - previousWord.right < MAX_PHRASE_GAP * textHeight)
      group.push(word);
    else groups.push([word]);
  }
  return groups.map(group => ({...mergeExtents(group), text: joinWords(group), words: group}));
}

export function createRow(unorderedWords: Word[], pageIndex: number): Row {
  const words = unorderedWords.toSorted((first, second) => first.left - second.left);
  const textHeight = getMedian(words.map(getHeight));
  const phrases = groupPhrases(words, textHeight);
  return {...mergeExtents(words), pageIndex, text: joinWords(words), words, phrases, textHeight};
}

export function buildRows(page: PageText, pageIndex: number): PageLayout {
  const rectify = createRectifier(page);
  const runs = page.boxes
    .map(box => splitWords(box, rectify))
    .filter(words => words.length > 0)
    .sort((first, second) => getMedianCenterY(first) - getMedianCenterY(second));
  const groups: Word[][] = [];
  for (const run of runs) {
    const group = groups.at(-1);
    const tolerance = MAX_ROW_OFFSET * getMedian(run.map(getHeight));
    if (group && getMedianCenterY(run) - getMedianCenterY(group) < tolerance) group.push(...run);
    else groups.push([...run]);
  }
  const {source, width, height} = page;
  return {pageIndex, source, width, height, rows: groups.map(words => createRow(words, pageIndex))};
}

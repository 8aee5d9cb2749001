import type {PageText} from '../pages/types.ts';
import {findMinimum} from './collections.ts';
import {getCenterY, getHeight, getHorizontalOverlap, getMedian, getWidth, mergeExtents} from './geometry.ts';
import {createRectifier, selectAlignedBoxes} from './rectify.ts';
import {splitWords} from './splitWords.ts';
import type {Extent, PageLayout, Phrase, Rectifier, Row, Word} from './types.ts';

/** The words of one text box. */
interface Run extends Extent {
  words: Word[];
  centerY: number;
  height: number;
}

interface RunGroup {
  runs: Run[];
  centerY: number;
  height: number;
}

/** In text heights. */
const MAX_ROW_OFFSET = 0.5;
const MAX_PHRASE_GAP = 0.8;

export const joinWords = (words: readonly Word[]): string => words.map(word => word.text).join(' ');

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

function createRun(words: Word[]): Run {
  return {
    ...mergeExtents(words),
    words,
    centerY: getMedian(words.map(getCenterY)),
    height: getMedian(words.map(getHeight)),
  };
}

/** The distance of `run` from `group` in text heights; Infinity when one is printed above the other. */
function getRowOffset(run: Run, group: RunGroup): number {
  const offset = Math.abs(run.centerY - group.centerY) / Math.min(run.height, group.height);
  if (offset > MAX_ROW_OFFSET) return Infinity;
  const isStacked = group.runs.some(
    other =>
      getHorizontalOverlap(run, other) > 0.6 * Math.min(getWidth(run), getWidth(other)) &&
      Math.abs(run.centerY - other.centerY) > 0.25 * run.height,
  );
  return isStacked ? Infinity : offset;
}

/** Wide runs found the rows, because their position is the most accurate; each other run joins the nearest row. */
function groupRuns(runs: Run[]): RunGroup[] {
  const groups: RunGroup[] = [];
  for (const run of runs.toSorted((first, second) => getWidth(second) - getWidth(first))) {
    const group = findMinimum(groups, candidate => getRowOffset(run, candidate));
    if (group) {
      group.runs.push(run);
      group.centerY = getMedian(group.runs.map(member => member.centerY));
    } else {
      groups.push({runs: [run], centerY: run.centerY, height: run.height});
    }
  }
  return groups.sort((first, second) => first.centerY - second.centerY);
}

function createRows(runs: Word[][], pageIndex: number): Row[] {
  return groupRuns(runs.filter(words => words.length > 0).map(createRun)).map(group =>
    createRow(
      group.runs.flatMap(run => run.words),
      pageIndex,
    ),
  );
}

/** The page with everything right of `splitX` moved down by `offsetY`, and its rows grouped again. */
export function shiftRightSide(page: PageLayout, splitX: number, offsetY: number): PageLayout {
  const shiftWord = (word: Word): Word => ({...word, top: word.top + offsetY, bottom: word.bottom + offsetY});
  const runs = page.rows
    .flatMap(row => row.phrases)
    .map(({left, words}) => (left > splitX ? words.map(shiftWord) : words));
  const rectify: Rectifier = point => {
    const {x, y} = page.rectify(point);
    return {x, y: x > splitX ? y + offsetY : y};
  };
  return {...page, rows: createRows(runs, page.pageIndex), rectify};
}

export function buildRows(page: PageText, pageIndex: number): PageLayout {
  const rectify = createRectifier(page);
  const rows = createRows(
    selectAlignedBoxes(page).map(box => splitWords(box, rectify)),
    pageIndex,
  );
  const {source, width, height} = page;
  return {pageIndex, source, width, height, rows, rectify};
}

import {buildRows} from '../../src/extraction/layout/buildRows.ts';
import {findTotalsCandidates} from '../../src/extraction/header/totals.ts';
import {readInvoiceLines} from '../../src/extraction/lines/readInvoiceLines.ts';
import type {PageText, Point, TextBox} from '../../src/extraction/pages/types.ts';
import type {ExtractedLine} from '../../src/extraction/types.ts';
import type {RegionReader} from '../../src/extraction/validation/rereadCells.ts';

const CHARACTER_WIDTH = 10;
const TEXT_HEIGHT = 20;
const ROW_PITCH = 26;

interface PageOptions {
  source?: PageText['source'];
  /** Distorts the page, as a camera does. */
  transform?: (point: Point) => Point;
  score?: number;
}

export function createTextBox(text: string, corners: TextBox['corners'], score = 1): TextBox {
  const characters = text.split('');
  return {
    text,
    corners,
    characterPositions: characters.map((_, index) => (index + 0.5) / characters.length),
    characterScores: characters.map(() => score),
  };
}

/** Lays out monospaced `text`. Two spaces separate boxes, and a row that starts with `~` moves up by half a row. */
export function createTextPage(text: string, options: PageOptions = {}): PageText {
  const {source = 'textLayer', transform = point => point, score = 1} = options;
  let top = 0;
  const boxes = text.split('\n').flatMap(row => {
    top += row.trimStart().startsWith('~') ? ROW_PITCH / 2 : ROW_PITCH;
    return [...row.replace('~', ' ').matchAll(/\S+(?: \S+)*/g)].map(match => {
      const [left, right] = [
        match.index * CHARACTER_WIDTH,
        (match.index + match[0].length) * CHARACTER_WIDTH,
      ];
      const bottom = top + TEXT_HEIGHT;
      const getPoint = (x: number, y: number): Point => transform({x, y});
      return createTextBox(
        match[0],
        [getPoint(left, top), getPoint(right, top), getPoint(right, bottom), getPoint(left, bottom)],
        score,
      );
    });
  });
  return {source, width: 1200, height: 1600, boxes};
}

export async function readLines(
  pages: string | PageText | (string | PageText)[],
  readRegions?: RegionReader,
): Promise<ExtractedLine[]> {
  const layouts = [pages]
    .flat()
    .map((page, index) => buildRows(typeof page === 'string' ? createTextPage(page) : page, index));
  const {lines} = await readInvoiceLines(layouts, findTotalsCandidates(layouts), readRegions);
  return lines;
}

/** Each line as `description | quantity unit x unitPrice -discount% = lineTotal`. */
export async function readLineSummaries(...parameters: Parameters<typeof readLines>): Promise<string[]> {
  return (await readLines(...parameters)).map(line => {
    const discount = line.discountPct ? ` -${line.discountPct}%` : '';
    return `${line.rawDescription} | ${line.quantity} ${line.unit} x ${line.unitPrice}${discount} = ${line.lineTotal}`;
  });
}

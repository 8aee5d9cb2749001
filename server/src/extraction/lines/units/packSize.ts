import {Decimal} from '../../../domain/decimal.ts';
import {parsePackSize, type PackSize} from '../../../domain/packSize.ts';
import {convertQuantity, getDisplayUnit} from '../../../domain/units.ts';
import {normalizeText} from '../../layout/normalizeText.ts';
import {DOZEN_NAMES, PACK_NOTATIONS, PIECE_NAMES} from '../../vocabulary/packNotations.ts';

export interface PrintedPack extends PackSize {
  /** The 6 of `6x2.5kg`; 1 when the pack is not divided. */
  pieceCount: number;
}

const COUNTED_PACK_PATTERN = new RegExp(
  String.raw`(?<![\d.,/-])(?:(\d+) ?x ?)?(\d+) ?(?:(${DOZEN_NAMES})|${PIECE_NAMES})(?![a-z])`,
  'g',
);
const QUART_PATTERN = /(?<=\dx)([\d.]+) ?(qt|pt)\b/g;

/** Rewrites wholesalers' notations and OCR's misreadings of them to the notation that parsePackSize reads. */
function normalizePackNotation(text: string): string {
  return PACK_NOTATIONS.reduce(
    (result, {pattern, replacement}) => result.replace(pattern, replacement),
    normalizeText(text),
  )
    .replace(
      QUART_PATTERN,
      (_match, count: string, name: string) => `${Number(count) * (name === 'qt' ? 32 : 16)} fl oz`,
    )
    .replace(
      COUNTED_PACK_PATTERN,
      (_match, outerCount = '1', count: string, dozenName?: string) =>
        ` ${Number(outerCount) * Number(count) * (dozenName ? 12 : 1)} ct`,
    );
}

/** The content of one pack as `text` states it: `6x2.5kg`, `4/10 LB`, `24x33cl`, `15 dz`, `(500)`. */
export function readPack(text: string): PrintedPack | null {
  const notation = normalizePackNotation(text);
  // Beside a multipack or a count, another measure describes one piece: `35g 4x1kg`, `12oz cup (500)`.
  const pack =
    parsePackSize(notation) ?? parsePackSize(/\d+ ?x ?[\d.,]+ ?[a-z]+| \d+ ct\b/.exec(notation)?.[0] ?? '');
  if (!pack) return null;
  const [, leadingCount, trailingCount] =
    /(?<![\d.,])(\d+) ?x ?\d[\d.,x ]*[a-z]|\d ?[a-z]{1,3} ?x ?(\d+)/.exec(notation) ?? [];
  return {...pack, pieceCount: pack.unit === 'unit' ? 1 : Number(leadingCount ?? trailingCount ?? 1)};
}

/** One piece of a divided pack: 75 cl of `6x75cl`. Null when the pack states only a count. */
export function getPiece(pack: PrintedPack): PrintedPack | null {
  if (pack.unit === 'unit') return null;
  return {
    quantity: new Decimal(pack.quantity).dividedBy(pack.pieceCount).toFixed(),
    unit: pack.unit,
    pieceCount: 1,
  };
}

/** The content in the unit in which prices are quoted: kg for g, and l for ml. */
export function getPricedContent({quantity, unit}: PackSize): number {
  return Number(convertQuantity(quantity, unit, getDisplayUnit(unit)));
}

/** The factors by which a pack in `texts` can multiply a price per piece, kg, lb or litre. */
export function listPackMultipliers(texts: string[]): number[] {
  const packFactors = texts
    .filter(text => /\d/.test(text) && /\p{L}/u.test(text))
    .flatMap(text => readPack(text) ?? [])
    .flatMap(pack => [pack.pieceCount, getPricedContent(pack)]);
  const bareFactors = texts
    .flatMap(text => [...text.matchAll(/(\d*) ?[x×] ?(\d+)(?![\d.,])/gi)])
    .map(([, count, size]) => Number(count || 1) * Number(size));
  return [...new Set([...packFactors, ...bareFactors])];
}

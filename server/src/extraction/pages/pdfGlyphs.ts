import {normalizeUnicode, OPS, Util, type PDFPageProxy} from 'pdfjs-dist/legacy/build/pdf.mjs';
import type {Point} from './types.ts';

// getTextContent() cannot be used: it gives no glyph positions, adds spaces to letter-spaced text ("3 1 /0 7"), and
// leaves out form fields. So this module follows the text state (ISO 32000-1, section 9.3) through the operator list.

/** One visible glyph. Lengths and coordinates are in the page's user space, until transformGlyph maps them. */
export interface PdfGlyph {
  text: string;
  /** The start and the end of the glyph's advance on the baseline. */
  start: Point;
  end: Point;
  fontSize: number;
}

/** [a, b, c, d, e, f], as in the PDF specification. */
type Matrix = number[];
/** A number moves the next glyph back by thousandths of the font size. */
type ShownGlyph = number | {unicode: string; width: number; isSpace: boolean};

interface TextState {
  transform: Matrix;
  textMatrix: Matrix;
  lineMatrix: Matrix;
  fontSize: number;
  /** Converts glyph widths to text space. */
  glyphScale: number;
  characterSpacing: number;
  wordSpacing: number;
  horizontalScale: number;
  leading: number;
  renderingMode: number;
}

const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];
const DEFAULT_GLYPH_SCALE = 0.001;
/** The mode of the text that a scanner's OCR lays over its image. Our own OCR reads such a page. */
const INVISIBLE_RENDERING_MODE = 3;
const INITIAL_STATE: TextState = {
  transform: IDENTITY,
  textMatrix: IDENTITY,
  lineMatrix: IDENTITY,
  fontSize: 0,
  glyphScale: DEFAULT_GLYPH_SCALE,
  characterSpacing: 0,
  wordSpacing: 0,
  horizontalScale: 1,
  leading: 0,
  renderingMode: 0,
};

function applyMatrix([a = 1, b = 0, c = 0, d = 1, e = 0, f = 0]: Matrix, {x, y}: Point): Point {
  return {x: a * x + c * y + e, y: b * x + d * y + f};
}

function translateMatrix(matrix: Matrix, x: number, y: number): Matrix {
  return Util.transform(matrix, [1, 0, 0, 1, x, y]);
}

export function transformGlyph({text, start, end, fontSize}: PdfGlyph, matrix: Matrix): PdfGlyph {
  const [, , c = 0, d = 1] = matrix;
  return {
    text,
    start: applyMatrix(matrix, start),
    end: applyMatrix(matrix, end),
    fontSize: fontSize * Math.hypot(c, d),
  };
}

/** Advances state.textMatrix past the glyphs. */
function showText(state: TextState, shownGlyphs: ShownGlyph[]): PdfGlyph[] {
  const {fontSize, horizontalScale} = state;
  const matrix: Matrix = Util.transform(state.transform, state.textMatrix);
  const glyphs: PdfGlyph[] = [];
  let x = 0;
  for (const glyph of shownGlyphs) {
    if (typeof glyph === 'number') {
      x -= (glyph / 1000) * fontSize * horizontalScale;
      continue;
    }
    const end = {x: x + glyph.width * state.glyphScale * fontSize * horizontalScale, y: 0};
    glyphs.push(
      transformGlyph(
        {text: normalizeUnicode(glyph.unicode), start: {x, y: 0}, end, fontSize: Math.abs(fontSize)},
        matrix,
      ),
    );
    x = end.x + (state.characterSpacing + (glyph.isSpace ? state.wordSpacing : 0)) * horizontalScale;
  }
  state.textMatrix = translateMatrix(state.textMatrix, x, 0);
  return state.renderingMode === INVISIBLE_RENDERING_MODE ? [] : glyphs;
}

/** Returns the glyphs in drawing order, with those of form fields and other annotations. */
export async function readGlyphs(page: PDFPageProxy): Promise<PdfGlyph[]> {
  const {fnArray, argsArray} = await page.getOperatorList();
  const glyphRuns: PdfGlyph[][] = [];
  const savedStates: TextState[] = [];
  let state = {...INITIAL_STATE};

  function setLineMatrix(matrix: Matrix): void {
    state.textMatrix = state.lineMatrix = matrix;
  }

  for (const [index, operator] of fnArray.entries()) {
    const operands = argsArray[index];
    switch (operator) {
      case OPS.save:
        savedStates.push({...state});
        break;
      case OPS.restore:
      case OPS.paintFormXObjectEnd:
        state = savedStates.pop() ?? state;
        break;
      case OPS.transform:
        state.transform = Util.transform(state.transform, operands);
        break;
      case OPS.paintFormXObjectBegin:
        savedStates.push({...state});
        state.transform = Util.transform(state.transform, operands[0] ?? IDENTITY);
        break;
      case OPS.beginAnnotation:
        state = {...INITIAL_STATE, transform: Util.transform(operands[2], operands[3])};
        break;
      case OPS.beginText:
        setLineMatrix(IDENTITY);
        break;
      case OPS.setTextMatrix:
        setLineMatrix(operands[0]);
        break;
      case OPS.moveText:
      case OPS.setLeadingMoveText:
        if (operator === OPS.setLeadingMoveText) state.leading = -operands[1];
        setLineMatrix(translateMatrix(state.lineMatrix, operands[0], operands[1]));
        break;
      case OPS.nextLine:
        setLineMatrix(translateMatrix(state.lineMatrix, 0, -state.leading));
        break;
      case OPS.setFont: {
        const font = await new Promise<{fontMatrix?: Matrix}>(resolve =>
          page.commonObjs.get(operands[0], resolve),
        );
        state.glyphScale = font.fontMatrix?.[0] ?? DEFAULT_GLYPH_SCALE;
        state.fontSize = operands[1];
        break;
      }
      case OPS.setCharSpacing:
        state.characterSpacing = operands[0];
        break;
      case OPS.setWordSpacing:
        state.wordSpacing = operands[0];
        break;
      case OPS.setHScale:
        state.horizontalScale = operands[0] / 100;
        break;
      case OPS.setLeading:
        state.leading = operands[0];
        break;
      case OPS.setTextRenderingMode:
        state.renderingMode = operands[0];
        break;
      case OPS.showText:
        glyphRuns.push(showText(state, operands[0]));
    }
  }
  return glyphRuns.flat();
}

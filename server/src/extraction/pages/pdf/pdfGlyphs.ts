import {getOffsets, getPoint} from '../../ocr/rectangle.ts';
import type {Point} from '../types.ts';
import type {PdfPage} from './openPdf.ts';
import {readFloats, readPoint, type Pdfium} from './pdfium.ts';

/** One visible glyph. Lengths and coordinates are in the page's user space, until they are mapped to pixels. */
export interface PdfGlyph {
  text: string;
  /** The start and the end of the glyph's advance on the baseline. */
  start: Point;
  end: Point;
  fontSize: number;
}

/** The mode of the text that a scanner's OCR lays over its image. Our own OCR reads such a page. */
const FPDF_TEXTRENDERMODE_INVISIBLE = 3;
/** PostgreSQL stores neither NUL nor half of a surrogate pair, and PDFium reports both for some symbols. */
const UNSTORABLE_PATTERN = /\0|\p{Surrogate}/u;
/** An accent starts near the start of its letter; the next letter starts further along its advance. */
const MIN_ADVANCE_SHARE = 0.2;
/** In multiples of the font size. */
const MAX_BASELINE_OFFSET = 0.01;

export function getGlyphAngle({start, end}: PdfGlyph): number {
  return Math.atan2(end.y - start.y, end.x - start.x);
}

/** PDFium adds characters of its own between words and lines, also inside letter-spaced words. */
function isDrawn(pdfium: Pdfium, textPage: number, index: number): boolean {
  if (pdfium.FPDFText_IsGenerated(textPage, index)) return false;
  const textObject = pdfium.FPDFText_GetTextObject(textPage, index);
  return pdfium.FPDFTextObj_GetTextRenderMode(textObject) !== FPDF_TEXTRENDERMODE_INVISIBLE;
}

function readText(pdfium: Pdfium, textPage: number, index: number): string {
  // PDFium reports a hyphen at the end of a line as a control character.
  if (pdfium.FPDFText_IsHyphen(textPage, index)) return '-';
  const character = String.fromCodePoint(pdfium.FPDFText_GetUnicode(textPage, index));
  return character.replace(UNSTORABLE_PATTERN, '\uFFFD');
}

function readGlyph(pdfium: Pdfium, textPage: number, index: number): PdfGlyph {
  const start = readPoint(pdfium, (x, y) => pdfium.FPDFText_GetCharOrigin(textPage, index, x, y));
  const [a = 1, b = 0, c = 0, d = 1] = readFloats(pdfium, 6, matrix =>
    pdfium.FPDFText_GetMatrix(textPage, index, matrix),
  );
  // The loose box spans both the glyph's advance and its ink.
  const [left = 0, top = 0, right = 0, bottom = 0] = readFloats(pdfium, 4, box =>
    pdfium.FPDFText_GetLooseCharBox(textPage, index, box),
  );
  const fontSize = pdfium.FPDFText_GetFontSize(textPage, index);
  // A negative font size turns the text by 180 degrees.
  const angle = Math.atan2(b * fontSize, a * fontSize);
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const advance =
    ((cosine > 0 ? right : left) - start.x) * cosine + ((sine > 0 ? top : bottom) - start.y) * sine;
  return {
    text: readText(pdfium, textPage, index),
    start,
    end: {x: start.x + advance * cosine, y: start.y + advance * sine},
    fontSize: Math.abs(fontSize) * Math.hypot(c, d),
  };
}

/** Ink overhangs the advance in slanted text and in a substituted font. The next glyph's start gives the true end. */
function removeOverhang(glyph: PdfGlyph, next: PdfGlyph | undefined): PdfGlyph {
  if (!next) return glyph;
  const frame = {center: glyph.start, angle: getGlyphAngle(glyph)};
  const advance = getOffsets(frame, glyph.end).u;
  const {u, v} = getOffsets(frame, next.start);
  const isOverhanging =
    Math.abs(v) < MAX_BASELINE_OFFSET * glyph.fontSize && u > MIN_ADVANCE_SHARE * advance && u < advance;
  return isOverhanging ? {...glyph, end: getPoint(frame, u, 0)} : glyph;
}

export function readGlyphs({pdfium, handle}: PdfPage): PdfGlyph[] {
  const textPage = pdfium.FPDFText_LoadPage(handle);
  const characterCount = pdfium.FPDFText_CountChars(textPage);
  const glyphs: PdfGlyph[] = [];
  for (let index = 0; index < characterCount; index++) {
    if (!isDrawn(pdfium, textPage, index)) continue;
    const glyph = readGlyph(pdfium, textPage, index);
    const previous = glyphs.at(-1);
    // The characters of a ligature share one origin.
    if (previous?.start.x === glyph.start.x && previous.start.y === glyph.start.y) {
      previous.text += glyph.text;
      previous.end = glyph.end;
    } else {
      glyphs.push(glyph);
    }
  }
  pdfium.FPDFText_ClosePage(textPage);
  return glyphs.map((glyph, index) => removeOverhang(glyph, glyphs[index + 1]));
}

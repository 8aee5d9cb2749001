export interface Point {
  x: number;
  y: number;
}

/** One run of text on one baseline: an OCR detection, or adjacent items of a PDF's text layer. */
export interface TextBox {
  text: string;
  /** Top-left, top-right, bottom-right and bottom-left of the text, in pixels of the upright page. */
  corners: [Point, Point, Point, Point];
  /** The centre of each UTF-16 code unit of `text`, as a fraction (0 to 1) of the box's length. */
  characterPositions: number[];
  /** The recogniser's probability (0 to 1) for each UTF-16 code unit of `text`; 1 in a text layer. */
  characterScores: number[];
}

/** The input of the parser: the text of one upright page. */
export interface PageText {
  source: 'ocr' | 'textLayer';
  width: number;
  height: number;
  boxes: TextBox[];
}

/** A quadrilateral to read again at a higher resolution, in the coordinates of TextBox.corners. */
export interface PageRegion {
  pageIndex: number;
  corners: [Point, Point, Point, Point];
}

import type {PageText, Point, TextBox} from '../pages/types.ts';

/** Maps a point of the upright page image to rectified page pixels. */
export type Rectifier = (point: Point) => Point;

/** A rectangle in rectified page pixels, in which printed rows are horizontal. */
export interface Extent {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export type Span = Pick<Extent, 'left' | 'right'>;

/** A run of characters without a space. */
export interface Word extends Extent {
  text: string;
  /** The minimum of the recogniser's probabilities for the letters and digits; 1 in a text layer. */
  score: number;
  /** Their mean. */
  meanScore: number;
  /** The word's quadrilateral in pixels of the upright page image. */
  corners: TextBox['corners'];
}

/** Adjacent words of a row, separated by ordinary spaces: a label, a value or a description. */
export interface Phrase extends Extent {
  text: string;
  words: Word[];
}

/** One printed row across the full page width. Words and phrases are ordered left to right. */
export interface Row extends Extent {
  pageIndex: number;
  /** The words joined by single spaces. */
  text: string;
  words: Word[];
  phrases: Phrase[];
  /** The median height of the words. */
  textHeight: number;
}

/** The rows of one page, ordered top to bottom. */
export interface PageLayout extends Pick<PageText, 'source' | 'width' | 'height'> {
  pageIndex: number;
  rows: Row[];
  rectify: Rectifier;
}

import type {LineKind} from '../domain/lineKinds.ts';
import type {Unit} from '../domain/units.ts';

/** A rectangle on an upright page image, in fractions (0 to 1) of the image's width and height. */
export interface BoundingBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface FieldLocation {
  /** Starts at 1. */
  pageNumber: number;
  boundingBox: BoundingBox;
}

export type HeaderField = 'supplier' | 'number' | 'date' | 'currency' | 'total';
export type LineField = 'rawDescription' | 'quantity' | 'unit' | 'unitPrice' | 'lineTotal';

/** Decimals are strings. quantity > 0 and unitPrice >= 0; only a credit has a negative lineTotal. */
export interface ExtractedLine extends FieldLocation {
  rawDescription: string;
  kind: LineKind;
  quantity: string;
  unit: Unit;
  unitPrice: string;
  discountPct: string | null;
  lineTotal: string;
  /** The printed content of one `unit` or `case`: "6x2.5kg" is 15 kg. Null for a mass or volume unit. */
  packQuantity: string | null;
  packUnit: Unit | null;
  /** 0 to 1: the minimum of fieldConfidence. */
  confidence: number;
  fieldConfidence: Record<LineField, number>;
}

/** A fee (positive amount) or rebate (negative amount) that is printed in the totals block. */
export interface TotalsAdjustment {
  description: string;
  amount: string;
}

export interface ExtractedHeader {
  supplierName: string | null;
  supplierTaxId: string | null;
  number: string | null;
  /** YYYY-MM-DD. */
  date: string | null;
  /** ISO 4217, as printed or, with low confidence, as the supplier's registrations imply; otherwise null. */
  currency: string | null;
  subtotal: string | null;
  tax: string | null;
  total: string | null;
  pricesIncludeTax: boolean;
  adjustments: TotalsAdjustment[];
  fieldConfidence: Record<HeaderField, number>;
  fieldLocations: Partial<Record<HeaderField, FieldLocation>>;
}

export interface ExtractedInvoice extends ExtractedHeader {
  lines: ExtractedLine[];
}

export interface ExtractionHints {
  /** The current date (YYYY-MM-DD) in the business's time zone. */
  today: string;
  businessName?: string;
  businessCurrency?: string;
  knownSuppliers?: {name: string; taxId: string | null}[];
}

/** An upright JPEG of one page. Bounding boxes refer to it. */
export interface PageImage {
  content: Uint8Array;
  width: number;
  height: number;
}

export const EXTRACTION_FAILURE_REASONS = [
  'no_invoice_found',
  'unreadable_file',
  'encrypted_pdf',
  'too_many_pages',
  'too_many_lines',
  'timeout',
  'internal_error',
] as const;
export type ExtractionFailureReason = (typeof EXTRACTION_FAILURE_REASONS)[number];

export type ExtractionResult =
  | {status: 'review'; invoice: ExtractedInvoice; pageImages: PageImage[]}
  | {status: 'failed'; failureReason: ExtractionFailureReason; pageImages: PageImage[]};

export interface Extractor {
  /** Reads the files as the pages of one invoice. Aborting `signal` resolves with failureReason 'timeout'. */
  extractInvoice(
    files: Uint8Array[],
    hints: ExtractionHints,
    signal?: AbortSignal,
  ): Promise<ExtractionResult>;
  close(): Promise<void>;
}

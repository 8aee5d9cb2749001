export const MAX_PAGE_COUNT = 5;
export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 100_000_000;
export const MAX_LINE_COUNT = 500;
export const MAX_NAME_LENGTH = 120;
export const MAX_TAX_ID_LENGTH = 40;
export const MAX_DESCRIPTION_LENGTH = 300;
export const MAX_NOTE_LENGTH = 2000;
/** Digits before the decimal point in any quantity, price or amount. */
export const MAX_INTEGER_DIGITS = 9;
/** A field or line whose confidence is below this value is flagged in Review. */
export const CONFIDENCE_THRESHOLD = 0.7;
export const EXTRACTION_TIMEOUT_MS = 60_000;
export const MAX_ALERT_THRESHOLD_PCT = 100;

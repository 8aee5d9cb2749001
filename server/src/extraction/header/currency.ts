import {normalizeText} from '../layout/normalizeText.ts';
import type {PageLayout, Row} from '../layout/types.ts';
import type {ExtractionHints} from '../types.ts';
import {CURRENCY_AREA_MARKS, CURRENCY_MARKS, NON_ENGLISH_TERM, REGION_MARKS} from '../vocabulary/regions.ts';
import {findLabelledCells, findTextCells} from './cells/findLabels.ts';
import {CONFIDENCE, createReading, getDocumentText, type FieldReading} from './fields.ts';

const DOLLAR_PATTERN = /\$/g;
const SYMBOL_PATTERN = /[A-Z]{0,2}\$|[€£₹]|\bRM ?\d+\.\d\d/g;
const DOLLAR_CURRENCIES = ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'MXN', 'ARS', 'CLP', 'COP'];
const ENGLISH_ONLY_CURRENCIES = ['GBP', 'AUD', 'NZD'];
/** A currency has to be named this many times more often than any other. */
const MIN_DOMINANCE = 2;

/** A bare "$" is the business's own dollar; otherwise the page's addresses and taxes say which one it is. */
function identifyDollar(documentText: string, {businessCurrency}: ExtractionHints): string | null {
  if (businessCurrency && DOLLAR_CURRENCIES.includes(businessCurrency)) return businessCurrency;
  if (REGION_MARKS.australia.test(documentText)) return 'AUD';
  if (REGION_MARKS.canada.test(documentText)) return 'CAD';
  return REGION_MARKS.unitedStates.test(documentText) ? 'USD' : null;
}

/** The currencies that the page's registrations and addresses imply, or else its language. */
function listImpliedCurrencies(documentText: string, businessCurrency: string): string[] {
  const currencies = Object.entries(CURRENCY_AREA_MARKS)
    .filter(([, pattern]) => pattern.test(documentText))
    .map(([currency]) => currency);
  const isForeignLanguage =
    ENGLISH_ONLY_CURRENCIES.includes(businessCurrency) && NON_ENGLISH_TERM.test(normalizeText(documentText));
  return currencies.length === 0 && isForeignLanguage ? ['EUR'] : currencies;
}

/**
 * OCR cannot read € or £, so a foreign invoice would silently take businessCurrency. When the page implies one other
 * currency, that one is returned for the user to confirm; when it implies several, businessCurrency is.
 */
function inferForeignCurrency(
  documentText: string,
  {businessCurrency}: ExtractionHints,
): FieldReading | null {
  if (!businessCurrency) return null;
  const currencies = listImpliedCurrencies(documentText, businessCurrency);
  if (currencies.every(currency => currency === businessCurrency)) return null;
  const [currency = businessCurrency] = currencies.length === 1 ? currencies : [];
  return {value: currency, confidence: CONFIDENCE.uncertain, location: undefined};
}

/** Returns the currency that the pages name by a code or a symbol, a flagged foreign one, or null. */
export function findCurrency(
  pages: readonly PageLayout[],
  tableRows: ReadonlySet<Row>,
  hints: ExtractionHints,
): FieldReading | null {
  const documentText = getDocumentText(pages);
  // Descriptions and sentences contain abbreviations such as CHF (chef) and CAD.
  const labels = findTextCells(pages).filter(cell => cell.unknownCount <= 1 && !tableRows.has(cell.row));
  const amounts = findLabelledCells(pages).filter(({cell}) => cell.kind === 'amount');
  const codeTexts = [...labels, ...amounts.map(({cell}) => cell)].map(({text}) =>
    text.replace(SYMBOL_PATTERN, ''),
  );
  const markText = [...codeTexts, ...(documentText.match(SYMBOL_PATTERN) ?? [])].join('\n');
  const countMarks = ([currency, pattern]: [string, RegExp]) => ({
    currency,
    pattern,
    count: markText.match(pattern)?.length ?? 0,
  });
  const namedMarks = Object.entries(CURRENCY_MARKS)
    .map(countMarks)
    .filter(({count}) => count > 0);
  const namedDollar = namedMarks.find(({currency}) => DOLLAR_CURRENCIES.includes(currency));
  const dollar = namedDollar ? null : identifyDollar(documentText, hints);
  const marks = dollar ? [...namedMarks, countMarks([dollar, DOLLAR_PATTERN])] : namedMarks;
  const [best, second] = marks.sort((first, other) => other.count - first.count);
  if (!best || best.count < Math.max(1, MIN_DOMINANCE * (second?.count ?? 0)))
    return inferForeignCurrency(documentText, hints);

  const occurrences = pages.flatMap(page =>
    page.rows.flatMap(row =>
      row.phrases.filter(phrase => phrase.text.match(best.pattern)).map(phrase => ({page, phrase})),
    ),
  );
  const occurrence = occurrences.findLast(({phrase}) => /\d[.,]\d\d/.test(phrase.text)) ?? occurrences[0];
  return occurrence
    ? createReading(best.currency, CONFIDENCE.clear, occurrence.page, occurrence.phrase.words)
    : {value: best.currency, confidence: CONFIDENCE.clear, location: undefined};
}

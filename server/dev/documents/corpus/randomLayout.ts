import {getLabels} from '../labels.ts';
import type {PhotoDistortion} from '../renderImages.ts';
import type {ColumnRole, InvoiceLayout} from '../types.ts';
import type {Random} from './Random.ts';
import type {Region} from './regions.ts';

// prettier-ignore
const COLUMN_ORDERS: ColumnRole[][] = [
  ['rowNumber', 'itemCode', 'description', 'packSize', 'orderedQuantity', 'quantity', 'unit', 'unitPrice', 'discount', 'taxRate', 'lineTotal'],
  ['orderedQuantity', 'quantity', 'unit', 'packSize', 'description', 'itemCode', 'unitPrice', 'discount', 'lineTotal', 'taxRate'],
  ['itemCode', 'quantity', 'unit', 'description', 'packSize', 'taxRate', 'unitPrice', 'discount', 'lineTotal'],
  ['rowNumber', 'description', 'itemCode', 'packSize', 'unitPrice', 'unit', 'quantity', 'discount', 'lineTotal', 'taxRate'],
  ['itemCode', 'description', 'unit', 'orderedQuantity', 'quantity', 'unitPrice', 'discount', 'lineTotal', 'taxRate'],
];
const COLUMN_PROBABILITIES: Partial<Record<ColumnRole, number>> = {
  rowNumber: 0.3,
  itemCode: 0.6,
  packSize: 0.35,
  orderedQuantity: 0.3,
  unit: 0.7,
  discount: 0.3,
  taxRate: 0.5,
};
const MAX_PORTRAIT_COLUMN_COUNT = {sans: 8, serif: 8, mono: 6};

export function createRandomLayout(random: Random, region: Region): InvoiceLayout {
  const isReceipt = random.nextBoolean(0.14);
  const fontFamily = isReceipt ? 'mono' : random.pickOne(['sans', 'sans', 'serif', 'mono']);
  const columns = random
    .pickOne(COLUMN_ORDERS)
    .filter(role => random.nextBoolean(COLUMN_PROBABILITIES[role] ?? 1));
  const isWide = columns.length > MAX_PORTRAIT_COLUMN_COUNT[fontFamily];
  const portraitPaper = region.currency === 'USD' ? 'letter' : 'a4';
  return {
    language: region.language,
    locale: region.locale,
    labels: getLabels(region.language, synonyms => random.pickOne(synonyms)),
    paper: isReceipt ? 'receipt' : isWide ? 'landscape' : portraitPaper,
    fontFamily,
    fontSize: random.nextFloat(8, fontFamily === 'mono' ? 8.8 : 9.8),
    rowSpacing: random.nextFloat(1.35, 2.3),
    accentColor: random.pickOne(['#1a1a1a', '#1f3a68', '#7a2e1d', '#24543a']),
    isUpperCase: random.nextBoolean(fontFamily === 'mono' ? 0.7 : 0.1),
    dateFormat: random.pickOne(['numeric', 'numeric', 'shortYear', 'iso', 'shortMonth', 'longMonth']),
    negativeStyle: random.pickOne(['leadingMinus', 'leadingMinus', 'trailingMinus', 'parentheses']),
    hasCurrencyInRows: random.nextBoolean(0.25),
    hasTrailingZeros: random.nextBoolean(0.25),
    supplierPosition: random.pickOne(['left', 'right', 'center', 'besideLogo', 'footer', 'belowCustomer']),
    hasCustomerLabel: random.nextBoolean(0.65),
    fieldArrangement: random.pickOne(['beside', 'above', 'grid', 'title']),
    columns: isReceipt ? [] : columns,
    ruling: random.pickOne(['none', 'rows', 'grid', 'stripes']),
    numberAlignment: random.pickOne(['top', 'top', 'middle', 'bottom']),
    totalsArrangement: random.pickOne(['stacked', 'stacked', 'grid']),
    hasCarriedForwardRows: random.nextBoolean(),
  };
}

export function createRandomDistortion(random: Random): PhotoDistortion {
  return {
    rotationDegrees: random.pickOne([0, 0, 0, 0, 0, 90, 180, 270]) + random.nextFloat(-4, 4),
    perspective: random.nextFloat(0, 0.1),
    curvature: random.nextFloat(0, 0.015),
    shadowOpacity: random.nextFloat(0.1, 0.5),
    blurSigma: random.nextFloat(0.4, 1.1),
    backgroundColor: random.pickOne(['#6b5a48', '#9aa0a3', '#2b2b2e']),
  };
}

import {
  AMOUNT_SCALE,
  Decimal,
  getDisplayPrice,
  getDisplayUnit,
  QUANTITY_SCALE,
  UNIT_PRICE_SCALE,
  type DecimalValue,
  type Unit,
} from '../domain';

export interface NumberFormatters {
  currencySymbol: string;
  decimalSeparator: string;
  /** £4,318.60 */
  formatMoney(amount: DecimalValue): string;
  /** +£86.40 */
  formatSignedMoney(amount: DecimalValue): string;
  /** For estimates: £54, and £5.40 below 10. */
  formatApproximateMoney(amount: DecimalValue): string;
  /** For chart axes: £12k */
  formatCompactMoney(amount: DecimalValue | number): string;
  /** For table cells: 4,318.60 */
  formatAmount(amount: DecimalValue): string;
  /** £2.10, or £0.0425 */
  formatUnitPrice(price: DecimalValue): string;
  /** £2.10/kg. A price per g or ml is shown per kg or l. */
  formatPricePerUnit(price: DecimalValue, unit: Unit): string;
  /** 12.5% for '12.5'. */
  formatPercent(percent: DecimalValue): string;
  /** 1,250.5 */
  formatNumber(value: DecimalValue): string;
  /** 12 kg, or 2 cases */
  formatQuantity(quantity: DecimalValue, unit: Unit): string;
  /** 1 invoice, or 2 invoices */
  formatCount(count: number, singular: string, plural?: string): string;
}

// Hermes on iOS has no compact notation.
const COMPACT_SUFFIXES = [
  {divisor: 1e9, suffix: 'B'},
  {divisor: 1e6, suffix: 'M'},
  {divisor: 1e3, suffix: 'k'},
];

export function getUnitLabel(unit: Unit, quantity: DecimalValue): string {
  const isPlural = (unit === 'unit' || unit === 'case') && !new Decimal(quantity).abs().equals(1);
  return isPlural ? `${unit}s` : unit;
}

export function createNumberFormatters(languageTag: string, currency: string): NumberFormatters {
  const numberFormats = new Map<string, Intl.NumberFormat>();

  function formatDecimal(
    value: DecimalValue,
    style: 'currency' | 'decimal' | 'percent',
    minScale: number,
    maxScale = minScale,
  ): string {
    const key = `${style}:${minScale}:${maxScale}`;
    const numberFormat =
      numberFormats.get(key) ??
      new Intl.NumberFormat(languageTag, {
        style,
        currency,
        minimumFractionDigits: minScale,
        maximumFractionDigits: maxScale,
      });
    numberFormats.set(key, numberFormat);
    // Decimal rounds first. The result has at most 15 significant digits, which a number preserves.
    const rounded = new Decimal(value).toDecimalPlaces(maxScale);
    const scaled = style === 'percent' ? rounded.dividedBy(100) : rounded;
    // Intl prints a minus sign for negative zero.
    return numberFormat.format(scaled.isZero() ? 0 : scaled.toNumber());
  }

  const formatMoney = (amount: DecimalValue): string => formatDecimal(amount, 'currency', AMOUNT_SCALE);
  const formatUnitPrice = (price: DecimalValue): string =>
    formatDecimal(price, 'currency', AMOUNT_SCALE, UNIT_PRICE_SCALE);
  const formatNumber = (value: DecimalValue): string => formatDecimal(value, 'decimal', 0, QUANTITY_SCALE);

  function formatCompactMoney(amount: DecimalValue | number): string {
    const value = new Decimal(amount);
    const compact = COMPACT_SUFFIXES.find(({divisor}) => value.abs().gte(divisor));
    if (!compact) return formatDecimal(value, 'currency', value.isInteger() ? 0 : AMOUNT_SCALE);
    return formatDecimal(value.dividedBy(compact.divisor), 'currency', 0, 2).replace(
      /\d(?=\D*$)/,
      `$&${compact.suffix}`,
    );
  }

  return {
    currencySymbol: formatDecimal('0', 'currency', 0).replace(formatNumber('0'), '').trim(),
    decimalSeparator: formatNumber('0.5').includes(',') ? ',' : '.',
    formatMoney,
    formatSignedMoney: amount =>
      `${new Decimal(amount).toDecimalPlaces(AMOUNT_SCALE).gt(0) ? '+' : ''}${formatMoney(amount)}`,
    formatApproximateMoney: amount =>
      formatDecimal(amount, 'currency', new Decimal(amount).abs().lt(10) ? AMOUNT_SCALE : 0),
    formatCompactMoney,
    formatAmount: amount => formatDecimal(amount, 'decimal', AMOUNT_SCALE),
    formatUnitPrice,
    formatPricePerUnit: (price, unit) =>
      `${formatUnitPrice(getDisplayPrice(price, unit))}/${getDisplayUnit(unit)}`,
    // A change below 0.05% gets a second decimal, so that it does not read as 0.0%.
    formatPercent: percent =>
      formatDecimal(percent, 'percent', 1, new Decimal(percent).abs().lt('0.05') ? 2 : 1),
    formatNumber,
    formatQuantity: (quantity, unit) => `${formatNumber(quantity)} ${getUnitLabel(unit, quantity)}`,
    formatCount: (count, singular, plural = `${singular}s`) =>
      `${formatNumber(String(count))} ${count === 1 ? singular : plural}`,
  };
}

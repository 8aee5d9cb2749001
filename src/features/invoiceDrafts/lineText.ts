import {Decimal, getPackSize, isCountUnit, type LineKind, type PackSize, type PricedLine} from '../../domain';
import type {InvoiceLine} from '../../services/generatedApi';
import {formatDecimalInput} from '../../utils/decimalInput';
import type {Formatters} from '../../utils/formatters';
import {getUnitLabel} from '../../utils/numberFormatters';

export const LINE_KIND_LABELS: Record<LineKind, string> = {
  product: 'Product',
  charge: 'Fee',
  credit: 'Return',
};

/** The name of the line's product, or its description when it has none. */
export function getLineName({
  product,
  newProduct,
  rawDescription,
}: Pick<InvoiceLine, 'product' | 'newProduct' | 'rawDescription'>): string {
  return (product ?? newProduct)?.name ?? (rawDescription || 'Unnamed line');
}

/** "12 kg", "2 cases of 10 kg", or "6" for a plain count. */
export function formatLineQuantity(line: PricedLine, {formatNumber, formatQuantity}: Formatters): string {
  const pack = isCountUnit(line.unit) ? getPackSize(line) : null;
  if (pack)
    return `${formatQuantity(line.quantity, line.unit)} of ${formatQuantity(pack.quantity, pack.unit)}`;
  return line.unit === 'unit' ? formatNumber(line.quantity) : formatQuantity(line.quantity, line.unit);
}

/** " less 10%", or "" without a discount. */
export function formatLineDiscount({discountPct}: PricedLine, {formatNumber}: Formatters): string {
  return discountPct && !new Decimal(discountPct).isZero() ? ` less ${formatNumber(discountPct)}%` : '';
}

/** A pack size as it is typed: with no digit grouping. */
export function formatPackInput({quantity, unit}: PackSize, {decimalSeparator}: Formatters): string {
  return `${formatDecimalInput(quantity, decimalSeparator)} ${getUnitLabel(unit, quantity)}`;
}

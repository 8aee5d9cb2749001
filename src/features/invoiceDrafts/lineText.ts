import {
  convertQuantity,
  Decimal,
  getDisplayUnit,
  getPackSize,
  isCountUnit,
  type LineKind,
  type PackSize,
  type PricedLine,
} from '../../domain';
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

/** 7920 ml becomes 7.92 l, and 500 g stays. */
function toDisplayPack(pack: PackSize): PackSize {
  const unit = getDisplayUnit(pack.unit);
  const quantity = convertQuantity(pack.quantity, pack.unit, unit);
  return quantity?.gte(1) ? {quantity: quantity.toFixed(), unit} : pack;
}

/** "12 kg", "2 cases of 10 kg", or "6" for a plain count. */
export function formatLineQuantity(line: PricedLine, {formatNumber, formatQuantity}: Formatters): string {
  const pack = isCountUnit(line.unit) ? getPackSize(line) : null;
  if (pack) {
    const {quantity, unit} = toDisplayPack(pack);
    return `${formatQuantity(line.quantity, line.unit)} of ${formatQuantity(quantity, unit)}`;
  }
  return line.unit === 'unit' ? formatNumber(line.quantity) : formatQuantity(line.quantity, line.unit);
}

/** " less 10%", or "" without a discount. */
export function formatLineDiscount({discountPct}: PricedLine, {formatNumber}: Formatters): string {
  return discountPct && !new Decimal(discountPct).isZero() ? ` less ${formatNumber(discountPct)}%` : '';
}

/** A pack size as it is typed: with no digit grouping. */
export function formatPackInput(pack: PackSize, {decimalSeparator}: Formatters): string {
  const {quantity, unit} = toDisplayPack(pack);
  return `${formatDecimalInput(quantity, decimalSeparator)} ${getUnitLabel(unit, quantity)}`;
}

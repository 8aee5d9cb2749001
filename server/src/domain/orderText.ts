import {Decimal} from './decimal.ts';
import type {LastPurchase} from './orderEstimate.ts';
import {isCountUnit, type Unit} from './units.ts';

/** A pack size is the quotient of two rounded prices, so further digits are noise. */
const PACK_SIGNIFICANT_DIGITS = 3;

export interface OrderTextInput {
  businessName: string;
  contactName: string | null;
  /** Null for an order that has not reached the server yet. */
  number: string | null;
  lines: readonly {productId: string; productName: string; quantity: string; unit: Unit}[];
  /** The supplier's last purchase of each product, by product id. */
  lastPurchases?: ReadonlyMap<string, LastPurchase>;
  deliveryDate: string | null;
  deliveryAddress: string | null;
  note: string | null;
}

/** Product names hold no pack size, so a case or unit is identified by the size that was last billed. */
function formatPackSize(unit: Unit, lastPurchase: LastPurchase | undefined): string {
  if (!isCountUnit(unit) || lastPurchase?.unit !== unit) return '';
  const {unitPrice, normalizedPrice, baseUnit} = lastPurchase;
  const packQuantity = new Decimal(unitPrice)
    .dividedBy(normalizedPrice)
    .toSignificantDigits(PACK_SIGNIFICANT_DIGITS);
  if (!isCountUnit(baseUnit)) return ` (${packQuantity.toFixed()} ${baseUnit} each)`;
  return packQuantity.round().gt(1) ? ` (pack of ${packQuantity.toFixed(0)})` : '';
}

function formatOrderLine(
  {productId, productName, quantity, unit}: OrderTextInput['lines'][number],
  lastPurchases: OrderTextInput['lastPurchases'],
): string {
  const quantityText = new Decimal(quantity).toFixed();
  const pluralUnit = unit === 'case' && quantityText !== '1' ? 'cases' : unit;
  const unitText = unit === 'unit' ? '×' : pluralUnit;
  return `• ${quantityText} ${unitText} ${productName}${formatPackSize(unit, lastPurchases?.get(productId))}`;
}

/** The month is spelled out, so that the supplier cannot mistake it for the day. */
function formatDeliveryDate(date: string): string {
  const formatPart = (options: Intl.DateTimeFormatOptions): string =>
    new Intl.DateTimeFormat('en-GB', {timeZone: 'UTC', ...options}).format(new Date(date));
  return `${formatPart({weekday: 'long'})} ${formatPart({day: 'numeric', month: 'long', year: 'numeric'})}`;
}

function joinNonEmpty(parts: (string | null)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

/** The message that the supplier receives, by WhatsApp or by email. It holds no prices. */
export function composeOrderText(order: OrderTextInput): string {
  const delivery = [
    order.deliveryDate && `Delivery date: ${formatDeliveryDate(order.deliveryDate)}`,
    order.deliveryAddress && `Deliver to: ${order.deliveryAddress}`,
  ];
  return joinNonEmpty(
    [
      order.contactName ? `Hello ${order.contactName},` : 'Hello,',
      `Here is ${order.number ? `order ${order.number}` : 'an order'} from ${order.businessName}:`,
      order.lines.map(line => formatOrderLine(line, order.lastPurchases)).join('\n'),
      joinNonEmpty(delivery, '\n'),
      order.note && `Note: ${order.note}`,
      'Thank you.',
    ],
    '\n\n',
  );
}

/** `phone` is in E.164 format; wa.me takes its digits without the plus sign. */
export function createWhatsAppUrl(phone: string, text: string): string {
  return `https://wa.me/${phone.replace(/\D/g, '')}?text=${encodeURIComponent(text)}`;
}

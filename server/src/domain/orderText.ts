import {Decimal} from './decimal.ts';
import type {Unit} from './units.ts';

export interface OrderTextInput {
  businessName: string;
  contactName: string | null;
  /** Null for an order that has not reached the server yet. */
  number: string | null;
  lines: readonly {productName: string; quantity: string; unit: Unit}[];
  deliveryDate: string | null;
  deliveryAddress: string | null;
  note: string | null;
}

function formatOrderLine({productName, quantity, unit}: OrderTextInput['lines'][number]): string {
  const quantityText = new Decimal(quantity).toFixed();
  if (unit === 'unit') return `• ${quantityText} × ${productName}`;
  const unitText = unit === 'case' && quantityText !== '1' ? 'cases' : unit;
  return `• ${quantityText} ${unitText} ${productName}`;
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
      order.lines.map(formatOrderLine).join('\n'),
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

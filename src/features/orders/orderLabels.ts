import type {OrderStatus} from '../../domain';
import type {Channel} from '../../services/generatedApi';

export const ORDER_STATUS_LABELS: Record<OrderStatus, string> = {
  draft: 'Draft',
  sent: 'Sent',
  received: 'Received',
  cancelled: 'Cancelled',
};

export const CHANNEL_LABELS: Record<Channel, string> = {whatsapp: 'WhatsApp', email: 'email'};

interface NamedOrder {
  supplierName: string;
  /** Null or empty until the server has assigned it. */
  number: string | null;
}

/** Names an order on "Waiting to sync". */
export function formatOrderLabel({supplierName, number}: NamedOrder): string {
  return number ? `${supplierName} · ${number}` : supplierName;
}

/** Names an order inside a sentence. */
export function formatOrderName({supplierName, number}: NamedOrder): string {
  return number ? `${number} for ${supplierName}` : `the order for ${supplierName}`;
}

import {useEffect, useState} from 'react';
import {useToast} from '../../components/overlay/ToastContext';
import {useDevice} from '../../device/DeviceContext';
import {composeOrderText, type OrderTextInput} from '../../domain';
import {useBusiness} from '../../features/auth/useBusiness';
import {useOrderGuide} from '../../features/orderDrafts/useOrderGuide';
import {formatOrderLabel} from '../../features/orders/orderLabels';
import {isRejectedEmail, useOrderWrites} from '../../features/orders/useOrderWrites';
import {EMAIL_TIMEOUT_MS} from '../../features/supplierMessages/channels';
import {openWhatsApp} from '../../features/supplierMessages/openWhatsApp';
import {useSupplierContact} from '../../features/supplierMessages/useSupplierContact';
import type {ApiError} from '../../services/apiError';
import type {Channel, Supplier} from '../../services/generatedApi';
import {useWrite} from '../../sync/useWrite';

interface OrderContent extends Pick<OrderTextInput, 'number' | 'lines' | 'deliveryDate' | 'note'> {
  id: string;
  supplierId: string;
  supplierName: string;
}
type SavedOrder = OrderContent & {version: number};

interface SendOrderOptions {
  order: OrderContent;
  /** Saves pending edits. Resolves with null when the save is refused, which stops the send. */
  saveOrder(): Promise<SavedOrder | null>;
  /** Called once the order is sent, or its email is queued. */
  onSent?(): void;
}

export interface OrderSender {
  supplier: Supplier | undefined;
  /** The exact message, as of this render. */
  text: string;
  sendingChannel: Channel | null;
  error: ApiError | undefined;
  messageSheet: {isOpen: boolean; isWhatsAppMissing: boolean};
  sendOrder(channel: Channel): Promise<void>;
  /** Records that the user has sent the copied or shared text. */
  markSent(): Promise<void>;
  openPreview(): Promise<void>;
  closeMessageSheet(): void;
}

export function useSendOrder({order, saveOrder, onSent}: SendOrderOptions): OrderSender {
  const {links} = useDevice();
  const {name: businessName, deliveryAddress} = useBusiness();
  const supplier = useSupplierContact(order.supplierId);
  const {guide} = useOrderGuide(order.supplierId);
  const {discardWrites} = useOrderWrites(order.id);
  const submitWrite = useWrite();
  const showToast = useToast();
  const [sendingChannel, setSendingChannel] = useState<Channel | null>(null);
  const [error, setError] = useState<ApiError>();
  const [messageSheet, setMessageSheet] = useState({isOpen: false, isWhatsAppMissing: false});
  const closeMessageSheet = (): void => setMessageSheet(current => ({...current, isOpen: false}));

  // A refusal concerned the previous address.
  useEffect(() => setError(undefined), [supplier?.email]);

  /** A queued order gets its number on sync, which `order` shows before the saved draft does. */
  function composeText(content: OrderContent): string {
    return composeOrderText({
      ...content,
      number: content.number || order.number || null,
      note: content.note?.trim() ?? null,
      lastPurchases: guide,
      contactName: supplier?.contactName ?? null,
      businessName,
      deliveryAddress,
    });
  }

  async function recordHandOff(saved: SavedOrder, channel: 'whatsapp' | null): Promise<void> {
    const args = {id: saved.id, body: {version: saved.version, status: 'sent', channel}} as const;
    const result = await submitWrite('updateOrder', args, {label: formatOrderLabel(saved), timeoutMs: 0});
    if (result.status === 'rejected') return setError(result.error);
    onSent?.();
  }

  async function sendByWhatsApp(saved: SavedOrder): Promise<void> {
    const isOpened = supplier?.phone && (await openWhatsApp(links, supplier.phone, composeText(saved)));
    if (isOpened) await recordHandOff(saved, 'whatsapp');
    else setMessageSheet({isOpen: true, isWhatsAppMissing: true});
  }

  async function sendByEmail(saved: SavedOrder): Promise<void> {
    const args = {id: saved.id, body: {version: saved.version}};
    const result = await submitWrite('sendOrderEmail', args, {
      label: formatOrderLabel(saved),
      timeoutMs: EMAIL_TIMEOUT_MS,
    });
    if (result.status === 'rejected') return setError(result.error);
    if (result.status === 'synced') showToast({message: `Emailed to ${saved.supplierName}`});
    onSent?.();
  }

  async function saveAndSend(send: (saved: SavedOrder) => Promise<void>): Promise<void> {
    setError(undefined);
    await discardWrites(isRejectedEmail);
    const saved = await saveOrder();
    if (saved !== null) await send(saved);
  }

  return {
    supplier,
    text: composeText(order),
    sendingChannel,
    error,
    messageSheet,
    closeMessageSheet,
    async sendOrder(channel) {
      setSendingChannel(channel);
      await saveAndSend(channel === 'email' ? sendByEmail : sendByWhatsApp);
      setSendingChannel(null);
    },
    markSent() {
      closeMessageSheet();
      return saveAndSend(saved => recordHandOff(saved, null));
    },
    async openPreview() {
      setMessageSheet({isOpen: true, isWhatsAppMissing: false});
      // Saving assigns the number that the message quotes.
      if (!order.number && (await saveOrder()) === null) closeMessageSheet();
    },
  };
}

import {useState, type ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {TextField} from '../../components/form/TextField';
import {BottomSheet} from '../../components/overlay/BottomSheet';
import {useToast} from '../../components/overlay/ToastContext';
import {useDevice} from '../../device/DeviceContext';
import {MAX_NOTE_LENGTH} from '../../domain';
import {useFormatters} from '../../hooks/useFormatters';
import {getErrorMessage} from '../../services/errorMessages';
import type {Channel, PriceAlert} from '../../services/generatedApi';
import {useWrite} from '../../sync/useWrite';
import {useBusiness} from '../auth/useBusiness';
import {EMAIL_TIMEOUT_MS} from '../supplierMessages/channels';
import {CopyShareButtons} from '../supplierMessages/CopyShareButtons';
import {openWhatsApp} from '../supplierMessages/openWhatsApp';
import {SendButtons} from '../supplierMessages/SendButtons';
import {useSupplierContact} from '../supplierMessages/useSupplierContact';
import {composePriceInquiry} from './composePriceInquiry';

const MESSAGE_LINE_COUNT = 12;

interface PriceInquirySheetProps {
  alert: PriceAlert;
  visible: boolean;
  onClose(): void;
}

function PriceInquiryForm({alert, visible, onClose}: PriceInquirySheetProps): ReactElement {
  const {links} = useDevice();
  const businessName = useBusiness().name;
  const formatters = useFormatters(alert.currency);
  const supplier = useSupplierContact(alert.supplierId);
  const submitWrite = useWrite();
  const showToast = useToast();
  const [editedText, setEditedText] = useState<string>();
  const [sendingChannel, setSendingChannel] = useState<Channel | null>(null);
  const [failureMessage, setFailureMessage] = useState<string>();
  const text =
    editedText ??
    composePriceInquiry({alert, businessName, contactName: supplier?.contactName ?? null}, formatters);
  const isEmpty = text.trim() === '';

  async function sendByWhatsApp(): Promise<void> {
    if (supplier?.phone && (await openWhatsApp(links, supplier.phone, text.trim()))) return onClose();
    const alternatives = supplier?.email
      ? 'Send it by email, or copy or share it.'
      : 'Copy or share the message instead.';
    setFailureMessage(`WhatsApp isn’t on this phone. ${alternatives}`);
  }

  async function sendByEmail(): Promise<void> {
    const result = await submitWrite(
      'sendPriceInquiry',
      {id: alert.supplierId, body: {text}},
      {label: `${alert.supplierName} · ${alert.productName}`, timeoutMs: EMAIL_TIMEOUT_MS},
    );
    if (result.status === 'rejected') return setFailureMessage(getErrorMessage(result.error));
    onClose();
    showToast(
      result.status === 'synced'
        ? {message: `Emailed to ${alert.supplierName}`}
        : {tone: 'neutral', message: 'Not sent yet. It will go as soon as there is a connection.'},
    );
  }

  async function sendInquiry(channel: Channel): Promise<void> {
    setFailureMessage(undefined);
    setSendingChannel(channel);
    await (channel === 'email' ? sendByEmail() : sendByWhatsApp());
    setSendingChannel(null);
  }

  return (
    <BottomSheet
      visible={visible}
      title="Query this rise"
      subtitle={`To ${alert.supplierName}`}
      onClose={onClose}
      footer={
        <>
          {failureMessage !== undefined && <Banner tone="danger" message={failureMessage} />}
          <SendButtons
            supplier={supplier}
            sendingChannel={sendingChannel}
            disabled={isEmpty}
            onSend={sendInquiry}
            onNavigate={onClose}
          />
        </>
      }>
      <TextField
        label="Message"
        multiline
        numberOfLines={MESSAGE_LINE_COUNT}
        maxLength={MAX_NOTE_LENGTH}
        value={text}
        onChangeText={setEditedText}
        error={isEmpty ? 'Write a message to send.' : undefined}
      />
      <CopyShareButtons text={text.trim()} disabled={isEmpty} />
    </BottomSheet>
  );
}

/** Keeps the user's wording while the sheet is closed, until `alert` is another one. */
export function PriceInquirySheet(props: PriceInquirySheetProps): ReactElement {
  return <PriceInquiryForm key={props.alert.id} {...props} />;
}

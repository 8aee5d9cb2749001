import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {BottomSheet} from '../../../components/overlay/BottomSheet';
import {Text} from '../../../components/Text';
import {CopyShareButtons} from '../../../features/supplierMessages/CopyShareButtons';
import type {OrderSender} from '../useSendOrder';

interface OrderMessageSheetProps {
  sender: OrderSender;
  /** Offers "Mark as sent" once the text has been copied or shared. */
  canMarkSent: boolean;
}

/** The exact message: as a preview, and as the fallback on a phone without WhatsApp. */
export function OrderMessageSheet({sender, canMarkSent}: OrderMessageSheetProps): ReactElement {
  const {text, supplier, messageSheet, markSent, closeMessageSheet} = sender;
  const {isOpen, isWhatsAppMissing} = messageSheet;
  const [isExported, setIsExported] = useState(false);
  return (
    <BottomSheet
      visible={isOpen}
      title={isWhatsAppMissing ? 'WhatsApp isn’t on this phone' : 'Message'}
      subtitle={
        isWhatsAppMissing
          ? 'Copy or share the order to send it another way.'
          : supplier && `To ${supplier.name}`
      }
      onClose={closeMessageSheet}
      onClosed={() => setIsExported(false)}
      footer={
        <>
          <CopyShareButtons text={text} onExport={() => setIsExported(true)} />
          {canMarkSent && isExported && <Button icon="checkmark" label="Mark as sent" onPress={markSent} />}
        </>
      }>
      <View className="rounded-card rounded-br-md bg-primary-tint p-4">
        <Text selectable>{text}</Text>
      </View>
    </BottomSheet>
  );
}

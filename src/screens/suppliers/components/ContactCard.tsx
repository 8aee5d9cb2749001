import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {DividedCard} from '../../../components/Card';
import {IconButton, type IconButtonProps} from '../../../components/IconButton';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {useToast} from '../../../components/overlay/ToastContext';
import {Text} from '../../../components/Text';
import {useDevice} from '../../../device/DeviceContext';
import {createWhatsAppUrl} from '../../../domain';
import type {Supplier} from '../../../services/generatedApi';
import {logError} from '../../../utils/logError';
import {formatPhoneNumber} from '../phoneNumbers';

interface ContactRowProps {
  value: string;
  caption: string;
  actions: IconButtonProps[];
}

function ContactRow({value, caption, actions}: ContactRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2 py-2.5">
      <View className="flex-1 gap-0.5">
        <Text selectable variant="title">
          {value}
        </Text>
        <Text variant="detail" tone="muted">
          {caption}
        </Text>
      </View>
      {actions.map(action => (
        <IconButton key={action.label} size={20} className="rounded-control bg-primary-tint" {...action} />
      ))}
    </View>
  );
}

export function ContactCard({supplier}: {supplier: Supplier}): ReactElement {
  const navigation = useNavigation();
  const {links} = useDevice();
  const showToast = useToast();
  const {id: supplierId, phone, email, preferredChannel} = supplier;

  async function openUrl(url: string): Promise<void> {
    try {
      await links.openUrl(url);
    } catch (error) {
      logError('Opening a contact URL failed', error);
      showToast({tone: 'danger', message: 'No app on this phone can open that.'});
    }
  }

  function renderAddRow(focusField: 'phone' | 'email', title: string, subtitle: string): ReactElement {
    return (
      <ListRow
        variant="plain"
        title={title}
        titleTone="primary"
        subtitle={subtitle}
        leading={<IconTile icon="add" size="small" />}
        onPress={() => navigation.navigate('SupplierForm', {supplierId, focusField})}
      />
    );
  }

  return (
    <DividedCard>
      {phone ? (
        <ContactRow
          value={formatPhoneNumber(phone)}
          caption={preferredChannel === 'whatsapp' ? 'Prefers WhatsApp' : 'Phone'}
          actions={[
            {icon: 'call-outline', label: 'Call', onPress: () => openUrl(`tel:${phone}`)},
            {
              icon: 'logo-whatsapp',
              label: 'Message on WhatsApp',
              onPress: () => openUrl(createWhatsAppUrl(phone, '')),
            },
          ]}
        />
      ) : (
        renderAddRow('phone', 'Add a phone number', 'To order by WhatsApp')
      )}
      {email ? (
        <ContactRow
          value={email}
          caption={preferredChannel === 'email' ? 'Prefers email' : 'Email'}
          actions={[
            {icon: 'mail-outline', label: 'Write an email', onPress: () => openUrl(`mailto:${email}`)},
          ]}
        />
      ) : (
        renderAddRow('email', 'Add an email address', 'To order by email')
      )}
    </DividedCard>
  );
}

import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {DividedCard} from '../../../components/Card';
import {Icon, type IconName} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {CHANNEL_LABELS} from '../../../features/orders/orderLabels';
import {OrderStatusBadge} from '../../../features/orders/OrderStatusBadge';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import type {PurchaseOrder} from '../../../services/generatedApi';
import {preventLineBreaks} from '../../../utils/text';
import {EstimateRow} from './EstimateRow';

const CHANNEL_ICONS = {whatsapp: 'logo-whatsapp', email: 'mail-outline'} as const;

function DetailLine({icon, text}: {icon: IconName; text: string}): ReactElement {
  return (
    <View className="flex-row gap-2.5">
      <Icon name={icon} size={18} tone="primary" />
      <Text variant="detail" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function OrderSummaryCard({order}: {order: PurchaseOrder}): ReactElement {
  const {supplierId, supplierName, number, channel, sentAt, createdAt, deliveryDate, note} = order;
  const navigation = useNavigation();
  const {formatShortDate, formatWeekdayDate, formatTime} = useFormatters();
  const {isNarrow} = useLayoutSize();
  const channelText = channel ? ` by ${CHANNEL_LABELS[channel]}` : '';
  return (
    <DividedCard>
      <ListRow
        variant="plain"
        leading={!isNarrow && <Avatar name={supplierName} />}
        title={supplierName}
        subtitle={number || 'Gets its number when it syncs'}
        trailing={<OrderStatusBadge order={order} />}
        onPress={() => navigation.navigate('SupplierDetail', {supplierId})}
      />
      <View className="gap-2.5 py-3.5">
        {sentAt === null ? (
          <DetailLine icon="create-outline" text={`Started on ${formatShortDate(createdAt)}`} />
        ) : (
          <DetailLine
            icon={channel ? CHANNEL_ICONS[channel] : 'paper-plane-outline'}
            text={`Sent${channelText} on ${preventLineBreaks(formatShortDate(sentAt))}, ${formatTime(sentAt)}`}
          />
        )}
        {deliveryDate !== null && (
          <DetailLine icon="calendar-outline" text={`For delivery on ${formatWeekdayDate(deliveryDate)}`} />
        )}
        {note ? <DetailLine icon="chatbox-outline" text={note} /> : null}
      </View>
      <View className="py-3.5">
        <EstimateRow {...order} />
      </View>
    </DividedCard>
  );
}

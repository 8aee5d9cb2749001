import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {DividedCard} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {compareInvoiceWithOrder, type BilledLine, type OrderDifference} from '../../domain';
import {useFormatters} from '../../hooks/useFormatters';
import {getErrorMessage} from '../../services/errorMessages';
import type {PurchaseOrder} from '../../services/generatedApi';
import {useOrder} from '../../sync/overlays/useOverlay';
import {describeDifference} from './describeDifference';
import {OrderStatusBadge} from './OrderStatusBadge';
import {useOrderStatusUpdate} from './useOrderStatusUpdate';

const COLLAPSED_DIFFERENCE_COUNT = 4;

interface LinkedOrderCardProps {
  orderId: string;
  currency: string;
  lines: readonly BilledLine[];
  onUnlink(): void;
}

function listDifferences(
  order: PurchaseOrder,
  lines: readonly BilledLine[],
  currency: string,
): OrderDifference[] {
  const differences = compareInvoiceWithOrder(order.lines, lines);
  return order.currency === currency ? differences : differences.filter(({type}) => type !== 'priceIncrease');
}

function DifferenceRow({
  difference,
  currency,
}: {
  difference: OrderDifference;
  currency: string;
}): ReactElement {
  const {detail, badge} = describeDifference(difference, useFormatters(currency));
  return (
    <ListRow
      variant="plain"
      title={difference.productName || 'Unnamed line'}
      subtitle={detail}
      trailing={<Badge {...badge} />}
    />
  );
}

export function LinkedOrderCard({orderId, currency, lines, onUnlink}: LinkedOrderCardProps): ReactElement {
  const navigation = useNavigation();
  const {formatCount} = useFormatters();
  const {data: order, error, refresh} = useOrder(orderId);
  const {isUpdating, updateStatus} = useOrderStatusUpdate(refresh);
  const [isExpanded, setIsExpanded] = useState(false);
  const unlinkButton = (
    <Button variant="text" size="small" label="Unlink" aria-label="Unlink order" onPress={onUnlink} />
  );

  if (order === undefined) {
    return error ? (
      <ListRow
        leading={<IconTile icon="cart-outline" tone="neutral" />}
        title="Linked to an order"
        subtitle={getErrorMessage(error)}
        trailing={unlinkButton}
      />
    ) : (
      <Skeleton>
        <SkeletonBlock className="h-28" />
      </Skeleton>
    );
  }

  const differences = listDifferences(order, lines, currency);
  const isMatch = differences.length === 0;
  const matchTitle = order.currency === currency ? 'Matches your order' : 'Quantities match your order';
  const visibleDifferences = isExpanded ? differences : differences.slice(0, COLLAPSED_DIFFERENCE_COUNT);
  return (
    <DividedCard>
      <ListRow
        variant="plain"
        leading={
          <IconTile
            icon={isMatch ? 'checkmark-done' : 'git-compare-outline'}
            tone={isMatch ? 'success' : 'warning'}
          />
        }
        title={isMatch ? matchTitle : `${formatCount(differences.length, 'difference')} from your order`}
        subtitle={order.number || 'No number yet'}
        trailing={order.status !== 'sent' && <OrderStatusBadge order={order} />}
        hasChevron
        onPress={() => navigation.navigate('OrderDetail', {orderId})}
      />
      {visibleDifferences.map((difference, index) => (
        <DifferenceRow key={index} difference={difference} currency={currency} />
      ))}
      {visibleDifferences.length < differences.length && (
        <Button
          variant="text"
          size="small"
          label={`Show all ${differences.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <View className="flex-row items-center justify-between gap-4 py-2">
        {unlinkButton}
        {order.status === 'sent' && (
          <Button
            variant="secondary"
            size="small"
            icon="checkmark-done"
            label="Mark order received"
            className="shrink"
            isLoading={isUpdating}
            onPress={() => updateStatus(order, 'received')}
          />
        )}
      </View>
    </DividedCard>
  );
}

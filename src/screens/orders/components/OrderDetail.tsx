import {useState, type ReactElement} from 'react';
import {HeaderAction} from '../../../components/AppHeader';
import {Button} from '../../../components/Button';
import {CardSegment} from '../../../components/CardSegment';
import {DataList} from '../../../components/DataList';
import {EmptyState} from '../../../components/EmptyState';
import {ActionMenuSheet} from '../../../components/overlay/ActionMenuSheet';
import {BottomSheet} from '../../../components/overlay/BottomSheet';
import {Screen} from '../../../components/Screen';
import {SectionHeader} from '../../../components/SectionHeader';
import {Text} from '../../../components/Text';
import {useOrderWrites} from '../../../features/orders/useOrderWrites';
import {SendButtons} from '../../../features/supplierMessages/SendButtons';
import {ScreenHeader} from '../../../navigation/ScreenHeader';
import type {Channel, PurchaseOrder} from '../../../services/generatedApi';
import {RefreshErrorBanner} from '../../../services/RefreshErrorBanner';
import type {QueryState} from '../../../services/useCachedQuery';
import {useOrderActions} from '../useOrderActions';
import {useSendOrder} from '../useSendOrder';
import {LinkedInvoices} from './LinkedInvoices';
import {OrderLineRow} from './OrderLineRow';
import {OrderMessageSheet} from './OrderMessageSheet';
import {OrderSummaryCard} from './OrderSummaryCard';
import {QueuedEmailBanner} from './QueuedEmailBanner';
import {SendErrorBanner} from './SendErrorBanner';

export function OrderDetail({order, query}: {order: PurchaseOrder; query: QueryState}): ReactElement {
  const [openSheet, setOpenSheet] = useState<'menu' | 'sendAgain'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const sender = useSendOrder({order, saveOrder: async () => order});
  const {mainAction, menuActions, isUpdating} = useOrderActions(order, {
    refresh: query.refresh,
    onViewMessage: sender.openPreview,
    onSendAgain: () => setOpenSheet('sendAgain'),
  });
  const {emailWrite} = useOrderWrites(order.id);
  const sendError = sender.error ?? emailWrite?.rejection?.error;
  // A change that is queued behind the email could not stop it, so the email has to be cancelled first.
  const isEmailPending = emailWrite !== undefined && emailWrite.rejection === undefined;

  function sendAgain(channel: Channel): void {
    closeSheet();
    sender.sendOrder(channel);
  }

  return (
    <Screen
      header={
        <ScreenHeader title="Order">
          {!isEmailPending && (
            <HeaderAction
              icon="ellipsis-vertical"
              label="More actions"
              onPress={() => setOpenSheet('menu')}
            />
          )}
        </ScreenHeader>
      }
      footer={
        !isEmailPending && (
          <Button
            icon={mainAction.icon}
            label={mainAction.label}
            isLoading={isUpdating}
            onPress={mainAction.onPress}
          />
        )
      }>
      <DataList
        data={order.lines}
        hasSeparators={false}
        keyExtractor={line => line.id}
        renderItem={({item, index}) => (
          <CardSegment isFirst={index === 0} isLast={index === order.lines.length - 1}>
            <OrderLineRow line={item} currency={order.currency} />
          </CardSegment>
        )}
        onRefresh={query.refresh}
        header={
          <>
            <RefreshErrorBanner query={query} />
            {isEmailPending && <QueuedEmailBanner write={emailWrite} />}
            {sendError && <SendErrorBanner error={sendError} supplierId={order.supplierId} />}
            <OrderSummaryCard order={order} />
            <LinkedInvoices order={order} />
            <SectionHeader title="Products" />
          </>
        }
        emptyState={<EmptyState isCompact illustration="products" title="No products on this order" />}
      />
      <ActionMenuSheet
        visible={openSheet === 'menu'}
        title={order.number || 'Order'}
        subtitle={order.supplierName}
        actions={menuActions}
        onClose={closeSheet}
      />
      <BottomSheet
        visible={openSheet === 'sendAgain'}
        title="Send again"
        onClose={closeSheet}
        footer={
          <SendButtons
            supplier={sender.supplier}
            sendingChannel={sender.sendingChannel}
            onSend={sendAgain}
            onNavigate={closeSheet}
          />
        }>
        <Text tone="muted">{order.supplierName} gets the same order once more.</Text>
      </BottomSheet>
      <OrderMessageSheet sender={sender} canMarkSent={order.status === 'draft' && order.lineCount > 0} />
    </Screen>
  );
}

import {useEffect, useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import {HeaderAction} from '../../../components/AppHeader';
import {DateField} from '../../../components/form/DateField';
import {TextField} from '../../../components/form/TextField';
import {Screen} from '../../../components/Screen';
import {MAX_NOTE_LENGTH} from '../../../domain';
import {refreshPrices} from '../../../features/orderDrafts/draftLines';
import {changeSupplier, isNewAndEmpty} from '../../../features/orderDrafts/orderDraft';
import {useOrderDraft, type DraftSource} from '../../../features/orderDrafts/useOrderDraft';
import {useOrderGuide} from '../../../features/orderDrafts/useOrderGuide';
import {MissingContactNote} from '../../../features/supplierMessages/MissingContactNote';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import {useToday} from '../../../hooks/useToday';
import {ScreenHeader} from '../../../navigation/ScreenHeader';
import {useOrder} from '../../../sync/overlays/useOverlay';
import {useDeleteOrder} from '../useDeleteOrder';
import {useSendOrder} from '../useSendOrder';
import {useStackNavigation} from '../useStackNavigation';
import {BuilderFooter} from './BuilderFooter';
import {BuilderList} from './BuilderList';
import {BuilderSummary} from './BuilderSummary';
import {OrderMessageSheet} from './OrderMessageSheet';
import {SupplierCard} from './SupplierCard';

interface OrderBuilderProps {
  title: string;
  source: DraftSource;
  /** Listed first, because the user came to order it. */
  pinnedProductId?: string;
}

export function OrderBuilder({title, source, pinnedProductId}: OrderBuilderProps): ReactElement {
  const navigation = useStackNavigation();
  const today = useToday();
  const {isLargeText} = useLayoutSize();
  const editor = useOrderDraft(source);
  const {isDetached, editDraft} = editor;
  const order = useOrder(editor.draft.id, {skip: editor.draft.version === null}).data;
  const draft = {...editor.draft, number: order?.number || editor.draft.number};
  const {id: orderId, deliveryDate} = draft;
  const guideQuery = useOrderGuide(draft.supplierId);
  const lines = useMemo(() => refreshPrices(draft.lines, guideQuery.guide), [draft.lines, guideQuery.guide]);
  const deleteOrder = useDeleteOrder(draft);
  const sender = useSendOrder({
    order: draft,
    saveOrder: editor.saveDraft,
    // The user may have left while the email was being sent.
    onSent: () => navigation.isFocused() && navigation.replace('OrderDetail', {orderId}),
  });

  const isSentElsewhere = !isDetached && order !== undefined && order.status !== 'draft';
  useEffect(() => {
    if (isSentElsewhere) navigation.replace('OrderDetail', {orderId});
  }, [navigation, isSentElsewhere, orderId]);

  async function deleteDraft(): Promise<void> {
    if (!(await deleteOrder())) return;
    editor.discardEdits();
    navigation.goBack();
  }

  const isSaved = draft.version !== null || (isDetached && !isNewAndEmpty(draft));
  const isSending = sender.sendingChannel !== null;
  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          caption={isSaved && editor.error === undefined ? 'Draft saved' : undefined}>
          {isSaved && (
            <HeaderAction
              icon="trash-outline"
              label="Delete draft"
              disabled={isSending}
              onPress={deleteDraft}
            />
          )}
        </ScreenHeader>
      }
      footer={<BuilderFooter lines={lines} editor={editor} sender={sender} isCompact={isLargeText} />}>
      {/* An edit during a send would not be in the message. */}
      <View collapsable={false} pointerEvents={isSending ? 'none' : 'auto'} className="flex-1">
        <BuilderList
          lines={lines}
          guideQuery={guideQuery}
          pinnedProductId={pinnedProductId}
          editDraft={editDraft}
          header={
            <SupplierCard
              draft={draft}
              supplier={sender.supplier}
              onChange={supplier => editDraft(current => changeSupplier(current, supplier))}
            />
          }
          footer={
            <>
              <TextField
                label="Note"
                placeholder="Anything the supplier should know"
                multiline
                maxLength={MAX_NOTE_LENGTH}
                value={draft.note}
                onChangeText={note => editDraft(current => ({...current, note}))}
              />
              <DateField
                label="Delivery date"
                placeholder="Any day"
                minimumDate={today}
                value={deliveryDate}
                warning={deliveryDate !== null && deliveryDate < today ? 'This day has passed.' : undefined}
                onChange={date => editDraft(current => ({...current, deliveryDate: date}))}
                onClear={() => editDraft(current => ({...current, deliveryDate: null}))}
              />
              {isLargeText && (
                <View className="gap-3 pt-2">
                  <BuilderSummary lines={lines} sender={sender} />
                  {sender.supplier && <MissingContactNote supplier={sender.supplier} />}
                </View>
              )}
            </>
          }
        />
      </View>
      <OrderMessageSheet sender={sender} canMarkSent />
    </Screen>
  );
}

import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import type {OrderStatus} from '../../../domain';
import type {OrderDraftEditor} from '../../../features/orderDrafts/useOrderDraft';
import {isRejected, useOrderWrites} from '../../../features/orders/useOrderWrites';
import type {ApiError} from '../../../services/apiError';
import {useApiQuery} from '../../../services/useApiQuery';
import {useStackNavigation} from '../useStackNavigation';

const CONFLICT_CODES = ['version_conflict', 'id_conflict', 'invalid_status', 'not_found'];

const CONFLICT_MESSAGES: Record<OrderStatus | 'deleted', string> = {
  draft: 'Someone else has changed this order',
  sent: 'Someone else has already sent this order',
  received: 'Someone else has already received this order',
  cancelled: 'Someone else has cancelled this order',
  deleted: 'Someone else has deleted this order',
};

export function isConflict(error: ApiError): boolean {
  return CONFLICT_CODES.includes(error.code);
}

/** The user's edits overwrite a colleague's draft, become a new order when it is no draft any more, or are dropped. */
export function ConflictPrompt({editor}: {editor: OrderDraftEditor}): ReactElement {
  const {draft, editDraft, saveDraft, discardEdits} = editor;
  const navigation = useStackNavigation();
  const [orderId] = useState(draft.id);
  const {data: order, error, isFetching, refresh} = useApiQuery('getOrder', {id: orderId});
  const {discardWrites} = useOrderWrites(orderId);
  const [isSaving, setIsSaving] = useState(false);
  const status = error?.code === 'not_found' ? 'deleted' : (order?.status ?? 'draft');

  async function keepEdits(): Promise<void> {
    setIsSaving(true);
    if (status === 'draft') {
      editDraft(current => ({...current, version: order?.version ?? current.version}));
    } else {
      // Deletes the stored copy under the old id.
      discardEdits();
      editDraft(current => ({...current, id: createUuid(), version: null, number: null}));
      await discardWrites(isRejected);
    }
    if ((await saveDraft()) === null) await refresh();
    setIsSaving(false);
  }

  async function dropEdits(): Promise<void> {
    discardEdits();
    await discardWrites(isRejected);
    if (status === 'deleted') navigation.goBack();
    else navigation.replace('OrderDetail', {orderId});
  }

  return (
    <>
      <Banner message={CONFLICT_MESSAGES[status]} detail="Your version is still here." />
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          label={status === 'draft' ? 'Keep theirs' : 'Discard mine'}
          className="flex-1"
          disabled={isSaving}
          onPress={dropEdits}
        />
        <Button
          label={status === 'draft' ? 'Keep mine' : 'Save as new'}
          className="flex-1"
          isLoading={isSaving || isFetching}
          onPress={keepEdits}
        />
      </View>
    </>
  );
}

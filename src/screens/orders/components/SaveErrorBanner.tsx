import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {useToast} from '../../../components/overlay/ToastContext';
import {useBusiness} from '../../../features/auth/useBusiness';
import type {OrderDraft} from '../../../features/orderDrafts/orderDraft';
import type {OrderDraftEditor} from '../../../features/orderDrafts/useOrderDraft';
import {isRejected, useOrderWrites} from '../../../features/orders/useOrderWrites';
import type {ApiError} from '../../../services/apiError';
import {getErrorMessage} from '../../../services/errorMessages';
import {useApiRequest} from '../../../services/useApiRequest';
import {useStackNavigation} from '../useStackNavigation';

const CONFLICT_CODES = ['version_conflict', 'id_conflict', 'invalid_status', 'not_found'];

export function isConflict(error: ApiError): boolean {
  return CONFLICT_CODES.includes(error.code);
}

function describeSaveError(error: ApiError, {lines, supplierName}: OrderDraft): string {
  const path = error.errors?.find(({code}) => code === 'not_found')?.path;
  if (path === 'supplierId') return `${supplierName} has been deleted. Choose another supplier.`;
  const line = lines.find((_line, index) => path === `lines.${index}.productId`);
  return line
    ? `${line.productName || 'A product'} has been deleted. Take it off the order.`
    : getErrorMessage(error);
}

/** Explains a refused save. After a conflict the user keeps their edits until they choose. */
export function SaveErrorBanner({editor, error}: {editor: OrderDraftEditor; error: ApiError}): ReactElement {
  const {draft, editDraft, saveDraft, discardEdits} = editor;
  const navigation = useStackNavigation();
  const businessId = useBusiness().id;
  const sendRequest = useApiRequest();
  const showToast = useToast();
  const {discardWrites} = useOrderWrites(draft.id);
  const [isSaving, setIsSaving] = useState(false);

  /** Overwrites a colleague's draft. An order that was sent or deleted stays so, and the edits become a new one. */
  async function keepEdits(): Promise<void> {
    setIsSaving(true);
    const {data: order, error: requestError} = await sendRequest('getOrder', {businessId, id: draft.id});
    if (requestError && requestError.code !== 'not_found') {
      showToast({tone: 'danger', message: getErrorMessage(requestError)});
    } else {
      const identity =
        order?.status === 'draft'
          ? {version: order.version}
          : {id: createUuid(), version: null, number: null};
      discardEdits();
      editDraft(current => ({...current, ...identity}));
      await discardWrites(isRejected);
      if (await saveDraft())
        showToast({message: 'id' in identity ? 'Saved as a new order' : 'Your version is saved'});
    }
    setIsSaving(false);
  }

  async function dropEdits(): Promise<void> {
    discardEdits();
    await discardWrites(isRejected);
    if (error.code === 'not_found') navigation.goBack();
    else navigation.replace('OrderDetail', {orderId: draft.id});
  }

  if (!isConflict(error))
    return <Banner tone="danger" message="Not saved" detail={describeSaveError(error, draft)} />;
  return (
    <>
      <Banner
        message={`Someone else has ${error.code === 'not_found' ? 'deleted' : 'changed'} this order`}
        detail="Your edits are still here, and nothing has been sent from this phone."
      />
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          label="Discard mine"
          className="flex-1"
          disabled={isSaving}
          onPress={dropEdits}
        />
        <Button label="Keep mine" className="flex-1" isLoading={isSaving} onPress={keepEdits} />
      </View>
    </>
  );
}

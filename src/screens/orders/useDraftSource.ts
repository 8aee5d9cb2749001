import {useMemo, useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {useOverlayContext} from '../../features/catalog/useCatalog';
import {addLines, createProductLine} from '../../features/orderDrafts/draftLines';
import {createDraftFromOrder, createEmptyDraft, duplicateOrder} from '../../features/orderDrafts/orderDraft';
import type {DraftSource} from '../../features/orderDrafts/useOrderDraft';
import {useOrderGuide} from '../../features/orderDrafts/useOrderGuide';
import {useOrderWrites} from '../../features/orders/useOrderWrites';
import {useSupplierContact} from '../../features/supplierMessages/useSupplierContact';
import type {QueryState} from '../../services/useCachedQuery';
import {createOrderOverlay} from '../../sync/overlays/orders';
import {useOrder} from '../../sync/overlays/useOverlay';
import type {Write} from '../../sync/writeTypes';

type ContentWrite = Extract<Write, {operation: 'createOrder' | 'updateOrder'}>;

function isRejectedContentWrite(write: Write): write is ContentWrite {
  const isOrderWrite = write.operation === 'createOrder' || write.operation === 'updateOrder';
  return isOrderWrite && write.rejection !== undefined && write.args.body.lines !== undefined;
}

/** A new draft for a supplier, with one line when `productId` is given. It is saved only after an edit. */
export function useNewDraftSource(supplierId: string, productId: string | undefined): DraftSource {
  const [id] = useState(() => createUuid());
  const name = useSupplierContact(supplierId)?.name ?? '';
  const product = useOverlayContext().products.find(other => other.id === productId);
  const {guide} = useOrderGuide(supplierId);
  return useMemo(() => {
    const lines = product ? [createProductLine(product, guide)] : [];
    return {baseDraft: addLines(createEmptyDraft(id, {id: supplierId, name}), lines), isUnsaved: false};
  }, [id, supplierId, name, product, guide]);
}

/** An order's draft, its duplicate, or the content of its rejected write. `source` is undefined until it loads. */
export function useOrderDraftSource(
  orderId: string,
  isDuplicate: boolean,
): {source: DraftSource | undefined; query: QueryState} {
  const [duplicateId] = useState(() => createUuid());
  const context = useOverlayContext();
  const query = useOrder(orderId);
  const order = query.data;
  const write = useOrderWrites(orderId).writes.find(isRejectedContentWrite);

  const source = useMemo((): DraftSource | undefined => {
    if (order && isDuplicate) return {baseDraft: duplicateOrder(order, duplicateId), isUnsaved: true};
    if (write?.rejection === undefined)
      return order && {baseDraft: createDraftFromOrder(order), isUnsaved: false};

    // Replayed as a create, the write gives its content even when the order has been deleted.
    const body = {supplierId: order?.supplierId ?? '', lines: [], ...write.args.body, id: orderId};
    const [rejectedOrder] = createOrderOverlay(context).create({
      ...write,
      operation: 'createOrder',
      args: {body},
    });
    const version = write.operation === 'updateOrder' ? write.args.body.version : null;
    return (
      rejectedOrder && {
        baseDraft: {...createDraftFromOrder(rejectedOrder), version, number: order?.number || null},
        isUnsaved: true,
        rejectedWrite: {id: write.id, error: write.rejection.error},
      }
    );
  }, [order, orderId, isDuplicate, duplicateId, write, context]);

  // The builder keeps its draft when the order is deleted while it is open.
  const [lastSource, setLastSource] = useState(source);
  if (source !== undefined && lastSource === undefined) setLastSource(source);
  return {source: source ?? lastSource, query};
}

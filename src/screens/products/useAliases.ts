import type {ProductAlias} from '../../services/generatedApi';
import {useApiQuery} from '../../services/useApiQuery';
import type {QueryState} from '../../services/useCachedQuery';
import {overlayRecords, type Overlaid, type Overlay} from '../../sync/overlays/overlay';
import {useIsRecordQueued} from '../../sync/overlays/useOverlay';

function createAliasOverlay(productId: string): Overlay<ProductAlias> {
  return {
    create(write) {
      if (write.operation !== 'createProductAlias' || write.args.id !== productId) return [];
      const {id, text} = write.args.body;
      return id === undefined
        ? []
        : [{id, text, supplierId: null, supplierName: null, packQuantity: null, packUnit: null}];
    },
    update: (alias, write) =>
      write.operation === 'deleteProductAlias' && write.args.aliasId === alias.id ? null : alias,
  };
}

/** A product's aliases, with queued changes. */
export function useAliases(productId: string): QueryState & {items: Overlaid<ProductAlias>[]} {
  const query = useApiQuery('listProductAliases', {id: productId}, {skip: useIsRecordQueued(productId)});
  return {
    ...query,
    items: overlayRecords(createAliasOverlay(productId), query.data?.items ?? [], query.writes),
  };
}

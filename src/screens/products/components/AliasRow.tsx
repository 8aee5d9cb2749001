import type {ReactElement} from 'react';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {useConfirm} from '../../../components/overlay/ConfirmContext';
import {useToast} from '../../../components/overlay/ToastContext';
import {SyncBadge} from '../../../components/SyncBadge';
import {useFormatters} from '../../../hooks/useFormatters';
import {getErrorMessage} from '../../../services/errorMessages';
import type {Product, ProductAlias} from '../../../services/generatedApi';
import type {Overlaid} from '../../../sync/overlays/overlay';
import {useWrite} from '../../../sync/useWrite';
import {joinDetails} from '../../../utils/text';

export function AliasRow({product, alias}: {product: Product; alias: Overlaid<ProductAlias>}): ReactElement {
  const {formatQuantity} = useFormatters();
  const submitWrite = useWrite();
  const showToast = useToast();
  const requestConfirmation = useConfirm();
  const {id: aliasId, text, supplierName, packQuantity, packUnit} = alias;

  async function removeAlias(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove “${text}”?`,
      message: `Scans stop matching this name to ${product.name}. Past invoices stay as they are.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await submitWrite(
      'deleteProductAlias',
      {id: product.id, aliasId},
      {label: `${product.name} · ${text}`},
    );
    if (result.status === 'rejected') showToast({tone: 'danger', message: getErrorMessage(result.error)});
  }

  return (
    <ListRow
      variant="plain"
      title={text}
      titleBadge={<SyncBadge syncState={alias.syncState} />}
      subtitle={joinDetails([
        supplierName ?? 'Any supplier',
        packQuantity && packUnit && `pack of ${formatQuantity(packQuantity, packUnit)}`,
      ])}
      trailing={
        <IconButton
          icon="trash-outline"
          size={20}
          tone="muted"
          label={`Remove ${text}`}
          className="-mr-2.5"
          onPress={removeAlias}
        />
      }
    />
  );
}

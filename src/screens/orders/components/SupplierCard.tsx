import {useState, type ReactElement} from 'react';
import {Avatar} from '../../../components/Avatar';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {SupplierPickerSheet, type PickedSupplier} from '../../../features/catalog/SupplierPickerSheet';
import type {OrderDraft} from '../../../features/orderDrafts/orderDraft';
import {CHANNEL_LABELS} from '../../../features/orders/orderLabels';
import {listUsableChannels} from '../../../features/supplierMessages/channels';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import type {Supplier} from '../../../services/generatedApi';
import {joinDetails} from '../../../utils/text';

interface SupplierCardProps {
  draft: OrderDraft;
  supplier: Supplier | undefined;
  onChange(supplier: PickedSupplier): void;
}

export function SupplierCard({draft, supplier, onChange}: SupplierCardProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {isNarrow} = useLayoutSize();
  const name = supplier?.name ?? draft.supplierName;
  const [channel] = supplier ? listUsableChannels(supplier) : [];
  const details = [draft.number, channel && `Orders by ${CHANNEL_LABELS[channel]}`];
  return (
    <>
      <ListRow
        aria-label={`Supplier, ${name}`}
        leading={!isNarrow && <Avatar name={name} />}
        title={name}
        subtitle={joinDetails(details)}
        trailing={<Icon name="chevron-down" size={18} tone="muted" />}
        onPress={() => setIsPickerOpen(true)}
      />
      <SupplierPickerSheet
        visible={isPickerOpen}
        value={draft.supplierId}
        onClose={() => setIsPickerOpen(false)}
        onSelect={onChange}
      />
    </>
  );
}

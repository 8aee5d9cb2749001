import type {ReactElement} from 'react';
import {v4 as createUuid} from 'uuid';
import {Avatar} from '../../components/Avatar';
import {OptionSheet} from '../../components/overlay/OptionSheet';
import {useToast} from '../../components/overlay/ToastContext';
import {MAX_NAME_LENGTH} from '../../domain';
import {useFormatters} from '../../hooks/useFormatters';
import {getErrorMessage} from '../../services/errorMessages';
import type {Supplier} from '../../services/generatedApi';
import {useWrite} from '../../sync/useWrite';
import {useSuppliers} from './useCatalog';

export type PickedSupplier = Pick<Supplier, 'id' | 'name'>;

interface SupplierPickerSheetProps {
  visible: boolean;
  onClose(): void;
  /** The id of the selected supplier. */
  value?: string | null;
  onSelect(supplier: PickedSupplier): void;
  /** Replaces the default, which queues a new supplier and passes it to onSelect. */
  onCreate?(name: string): void;
}

/** Searches the cached suppliers, so it works offline. */
export function SupplierPickerSheet({
  value,
  onSelect,
  onCreate,
  ...sheetProps
}: SupplierPickerSheetProps): ReactElement {
  const {items: suppliers} = useSuppliers({isCacheOnly: !sheetProps.visible});
  const {formatDate} = useFormatters();
  const submitWrite = useWrite();
  const showToast = useToast();

  async function createSupplier(name: string): Promise<void> {
    const supplier = {id: createUuid(), name};
    const result = await submitWrite('createSupplier', {body: supplier}, {label: name, timeoutMs: 0});
    if (result.status === 'rejected') showToast({tone: 'danger', message: getErrorMessage(result.error)});
    else onSelect(supplier);
  }

  function selectSupplier(id: string): void {
    const supplier = suppliers.find(other => other.id === id);
    if (supplier) onSelect({id, name: supplier.name});
  }

  return (
    <OptionSheet
      {...sheetProps}
      title="Choose a supplier"
      searchPlaceholder="Search or add a supplier"
      emptyState={{illustration: 'suppliers', title: 'No suppliers yet'}}
      value={value}
      options={suppliers.map(({id, name, lastInvoiceDate}) => ({
        value: id,
        label: name,
        description: lastInvoiceDate ? `Last invoice ${formatDate(lastInvoiceDate)}` : undefined,
        leading: <Avatar name={name} />,
      }))}
      onSelect={selectSupplier}
      onCreate={name => (onCreate ?? createSupplier)(name.slice(0, MAX_NAME_LENGTH))}
    />
  );
}

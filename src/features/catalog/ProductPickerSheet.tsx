import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {v4 as createUuid} from 'uuid';
import {OptionSheet} from '../../components/overlay/OptionSheet';
import {useToast} from '../../components/overlay/ToastContext';
import {getDisplayUnit, MAX_NAME_LENGTH, type Unit} from '../../domain';
import {getErrorMessage} from '../../services/errorMessages';
import type {LineProduct, Product} from '../../services/generatedApi';
import {useWrite} from '../../sync/useWrite';
import {UNIT_OPTIONS} from './unitOptions';
import {useProducts} from './useCatalog';

interface ProductPickerSheetProps {
  visible: boolean;
  onClose(): void;
  /** The id of the selected product. */
  value?: string | null;
  onSelect(product: LineProduct): void;
  /** Replaces the default, which asks for a base unit, queues a new product and passes it to onSelect. */
  onCreate?(name: string): void;
  subtitle?: string;
  footer?: ReactNode;
}

function describeProduct({categoryName, baseUnit}: Product): string {
  const unit = getDisplayUnit(baseUnit);
  return categoryName ? `${categoryName} · per ${unit}` : `Per ${unit}`;
}

/** Searches the cached products, so it works offline. */
export function ProductPickerSheet({
  value,
  onSelect,
  onCreate,
  ...sheetProps
}: ProductPickerSheetProps): ReactElement {
  const {items: products} = useProducts({isCacheOnly: !sheetProps.visible});
  const submitWrite = useWrite();
  const showToast = useToast();
  const [newName, setNewName] = useState('');
  const [isUnitSheetOpen, setIsUnitSheetOpen] = useState(false);
  const options = useMemo(
    () =>
      products.map(product => ({
        value: product.id,
        label: product.name,
        description: describeProduct(product),
      })),
    [products],
  );

  function requestBaseUnit(name: string): void {
    setNewName(name);
    setIsUnitSheetOpen(true);
  }

  async function createProduct(baseUnit: Unit): Promise<void> {
    const product = {id: createUuid(), name: newName, baseUnit};
    const result = await submitWrite('createProduct', {body: product}, {label: newName, timeoutMs: 0});
    if (result.status === 'rejected') showToast({tone: 'danger', message: getErrorMessage(result.error)});
    else onSelect(product);
  }

  function selectProduct(id: string): void {
    const product = products.find(other => other.id === id);
    if (product) onSelect({id, name: product.name, baseUnit: product.baseUnit});
  }

  return (
    <>
      <OptionSheet
        {...sheetProps}
        title="Choose a product"
        searchPlaceholder="Search or add a product"
        emptyState={{illustration: 'products', title: 'No products yet'}}
        value={value}
        options={options}
        onSelect={selectProduct}
        onCreate={name => (onCreate ?? requestBaseUnit)(name.slice(0, MAX_NAME_LENGTH))}
      />
      <OptionSheet
        visible={isUnitSheetOpen}
        title="How do you buy it?"
        subtitle={newName}
        options={UNIT_OPTIONS}
        onSelect={createProduct}
        onClose={() => setIsUnitSheetOpen(false)}
      />
    </>
  );
}

import {useState, type ReactElement} from 'react';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Chip, ChipRow} from '../../../components/Chip';
import {PickerField} from '../../../components/form/PickerField';
import {Text} from '../../../components/Text';
import {ProductPickerSheet} from '../../../features/catalog/ProductPickerSheet';
import type {LineEdit} from '../../../features/invoiceDrafts/draftEdits';
import type {DraftLine} from '../../../features/invoiceDrafts/invoiceDraft';
import {setNewProduct, setProduct, setUntracked} from '../../../features/invoiceDrafts/lineEdits';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import {RenameProductSheet} from './RenameProductSheet';

export function LineProductField({
  line,
  onEdit,
}: {
  line: DraftLine;
  onEdit(edit: LineEdit): void;
}): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isRenameOpen, setIsRenameOpen] = useState(false);
  const {isLargeText} = useLayoutSize();
  const isUntracked = line.matchSource !== 'local' && line.rawDescription !== '';

  function stopTracking(): void {
    setIsPickerOpen(false);
    onEdit(setUntracked);
  }

  return (
    <>
      <PickerField
        label="Product"
        valueLabel={(line.product ?? line.newProduct)?.name}
        placeholder={isUntracked ? 'Not tracked' : 'Choose a product'}
        badge={line.newProduct && !isLargeText && <Badge tone="primary" label="New" />}
        action={
          line.newProduct
            ? {icon: 'create-outline', label: 'Rename product', onPress: () => setIsRenameOpen(true)}
            : undefined
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {line.suggestedProducts.length > 0 && (
        <ChipRow>
          <Text variant="detail" tone="muted">
            Did you mean
          </Text>
          {line.suggestedProducts.map(product => (
            <Chip
              key={product.id}
              label={product.name}
              onPress={() => onEdit(current => setProduct(current, product))}
            />
          ))}
        </ChipRow>
      )}
      <ProductPickerSheet
        visible={isPickerOpen}
        subtitle={line.rawDescription}
        value={line.product?.id}
        onSelect={product => onEdit(current => setProduct(current, product))}
        // Confirm creates no product for a return, so the picker's own creation is used for one.
        onCreate={
          line.kind === 'product' ? name => onEdit(current => setNewProduct(current, name)) : undefined
        }
        onClose={() => setIsPickerOpen(false)}
        footer={
          <Button
            variant="text"
            size="small"
            icon="eye-off-outline"
            label="Don’t track this line’s price"
            onPress={stopTracking}
          />
        }
      />
      <RenameProductSheet
        visible={isRenameOpen}
        name={line.newProduct?.name ?? ''}
        onRename={name => onEdit(current => setNewProduct(current, name))}
        onClose={() => setIsRenameOpen(false)}
      />
    </>
  );
}

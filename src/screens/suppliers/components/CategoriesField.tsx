import {useState, type ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {Chip, ChipRow} from '../../../components/Chip';
import {FieldFrame} from '../../../components/form/FieldFrame';
import {useFieldFocus} from '../../../components/form/useFieldFocus';
import {NewCategorySheet} from '../../../features/catalog/NewCategorySheet';
import {useCategories} from '../../../features/catalog/useCatalog';
import type {SupplierFields, SupplierFormValues} from '../supplierForm';

export function CategoriesField({
  control,
}: {
  control: Control<SupplierFormValues, unknown, SupplierFields>;
}): ReactElement {
  const {field, fieldState} = useController({control, name: 'categoryIds'});
  const {frameRef} = useFieldFocus(field.ref);
  const {items: categories, isLoading} = useCategories({maxAgeMs: 0});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedIds = field.value;
  // A category that was deleted meanwhile keeps a chip, so that it can be deselected.
  const deletedCategories = selectedIds
    .filter(id => !isLoading && !categories.some(category => category.id === id))
    .map(id => ({id, name: 'Deleted category'}));

  function setSelected(id: string, isSelected: boolean): void {
    const otherIds = selectedIds.filter(other => other !== id);
    field.onChange(isSelected ? [...otherIds, id] : otherIds);
  }

  return (
    <FieldFrame frameRef={frameRef} label="What they supply" error={fieldState.error?.message}>
      <ChipRow isWrapping>
        {[...categories, ...deletedCategories].map(({id, name}) => {
          const isSelected = selectedIds.includes(id);
          return (
            <Chip
              key={id}
              label={name}
              icon={isSelected ? 'checkmark' : undefined}
              isSelected={isSelected}
              onPress={() => setSelected(id, !isSelected)}
            />
          );
        })}
        <Chip icon="add" label="New category" onPress={() => setIsSheetOpen(true)} />
      </ChipRow>
      <NewCategorySheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onCreate={({id}) => setSelected(id, true)}
      />
    </FieldFrame>
  );
}

import {useState, type ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {Chip, ChipRow} from '../../../components/Chip';
import {Text} from '../../../components/Text';
import {NewCategorySheet} from '../../../features/catalog/NewCategorySheet';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import type {Category} from '../../../services/generatedApi';

/** Three and a half rows of chips, so that a longer list visibly scrolls. */
const CHIP_AREA_STYLE = {maxHeight: 154};

interface CategoryBarProps {
  categories: Category[];
  selectedCount: number;
  onSelect(category: Pick<Category, 'id' | 'name'>): void;
}

/** One tap puts the selected products in a category. Above the keyboard, the chips take a single row. */
export function CategoryBar({categories, selectedCount, onSelect}: CategoryBarProps): ReactElement {
  const {formatCount} = useFormatters();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chips = (
    <>
      {categories.map(category => (
        <Chip key={category.id} label={category.name} onPress={() => onSelect(category)} />
      ))}
      <Chip icon="add" label="New category" onPress={() => setIsSheetOpen(true)} />
    </>
  );
  return (
    <>
      {selectedCount === 0 ? (
        <Text variant="detail" tone="muted" className="py-2 text-center">
          Tick the products that belong together, then choose their category.
        </Text>
      ) : (
        <>
          <Text variant="section" aria-live="polite">
            Move {formatCount(selectedCount, 'product')} to
          </Text>
          {isKeyboardVisible ? (
            <ChipRow>{chips}</ChipRow>
          ) : (
            <ScrollView style={CHIP_AREA_STYLE}>
              <ChipRow isWrapping>{chips}</ChipRow>
            </ScrollView>
          )}
        </>
      )}
      <NewCategorySheet visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} onCreate={onSelect} />
    </>
  );
}

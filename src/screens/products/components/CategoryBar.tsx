import {useState, type ReactElement} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {Button} from '../../../components/Button';
import {SectionHeader} from '../../../components/SectionHeader';
import {Text} from '../../../components/Text';
import {NewCategorySheet} from '../../../features/catalog/NewCategorySheet';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import type {Category} from '../../../services/generatedApi';

/** Of the window's height. The categories scroll beyond it. */
const MAX_HEIGHT_RATIO = 0.31;

interface CategoryBarProps {
  categories: Category[];
  selectedCount: number;
  onSelect(category: Pick<Category, 'id' | 'name'>): void;
}

/** One tap puts the selected products in a category. Above the keyboard, the categories take a single row. */
export function CategoryBar({categories, selectedCount, onSelect}: CategoryBarProps): ReactElement {
  const {formatCount} = useFormatters();
  const isKeyboardVisible = useIsKeyboardVisible();
  const scrollStyle = {maxHeight: useWindowDimensions().height * MAX_HEIGHT_RATIO};
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {selectedCount === 0 ? (
        <Text variant="detail" tone="muted" className="py-1 text-center">
          Tick products, then choose their category.
        </Text>
      ) : (
        <>
          <SectionHeader
            title={`Move ${formatCount(selectedCount, 'product')} to`}
            action={{
              label: 'New',
              'aria-label': 'New category',
              icon: 'add',
              onPress: () => setIsSheetOpen(true),
            }}
          />
          <ScrollView horizontal={isKeyboardVisible} keyboardShouldPersistTaps="handled" style={scrollStyle}>
            <View className={`flex-row gap-2 pt-1 ${isKeyboardVisible ? 'flex-nowrap' : 'flex-wrap'}`}>
              {categories.map(category => (
                <Button
                  key={category.id}
                  variant="secondary"
                  size="small"
                  label={category.name}
                  className="max-w-full grow"
                  onPress={() => onSelect(category)}
                />
              ))}
            </View>
          </ScrollView>
        </>
      )}
      <NewCategorySheet visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} onCreate={onSelect} />
    </>
  );
}

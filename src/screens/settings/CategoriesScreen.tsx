import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {DataList} from '../../components/DataList';
import {FloatingActionButton} from '../../components/FloatingActionButton';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {useToast} from '../../components/overlay/ToastContext';
import {Screen} from '../../components/Screen';
import {SyncBadge} from '../../components/SyncBadge';
import {Text} from '../../components/Text';
import {NewCategorySheet} from '../../features/catalog/NewCategorySheet';
import {useCategories} from '../../features/catalog/useCatalog';
import {UsualCategoriesOffer} from '../../features/catalog/UsualCategoriesOffer';
import {getListProps} from '../../features/lists/getListProps';
import {useFormatters} from '../../hooks/useFormatters';
import {ScreenHeader} from '../../navigation/ScreenHeader';
import type {Category} from '../../services/generatedApi';
import {EditCategorySheet} from './components/EditCategorySheet';

export function CategoriesScreen(): ReactElement {
  const list = useCategories();
  const showToast = useToast();
  const {formatCount} = useFormatters();
  const [openSheet, setOpenSheet] = useState<'new' | 'edit' | null>(null);
  const [selectedCategory, setSelectedCategory] = useState<Category>();
  const closeSheet = (): void => setOpenSheet(null);
  const addCategory = (): void => setOpenSheet('new');

  function editCategory(category: Category): void {
    setSelectedCategory(category);
    setOpenSheet('edit');
  }

  function reportCreation({id, name}: Pick<Category, 'id' | 'name'>): void {
    const existing = list.items.find(category => category.id === id);
    showToast(
      existing ? {tone: 'neutral', message: `You already have ${existing.name}`} : {message: `${name} added`},
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="Categories" />}
      floatingAction={
        list.items.length > 0 && (
          <FloatingActionButton icon="add" label="New category" onPress={addCategory} />
        )
      }>
      <DataList
        data={list.items}
        keyExtractor={category => category.id}
        {...getListProps(list)}
        header={
          <Text variant="detail" tone="muted">
            Categories group your products, so that Reports can show where the money goes.
          </Text>
        }
        renderItem={({item}) => (
          <ListRow
            title={item.name}
            titleBadge={<SyncBadge syncState={item.syncState} />}
            subtitle={item.productCount === 0 ? 'No products' : formatCount(item.productCount, 'product')}
            leading={<IconTile icon="pricetag-outline" />}
            hasChevron
            onPress={() => editCategory(item)}
          />
        )}
        emptyState={
          <View className="gap-3">
            <UsualCategoriesOffer />
            <Button variant="secondary" label="Add my own" onPress={addCategory} />
          </View>
        }
      />
      <NewCategorySheet visible={openSheet === 'new'} onClose={closeSheet} onCreate={reportCreation} />
      {selectedCategory && (
        <EditCategorySheet
          category={selectedCategory}
          otherNames={list.items.filter(({id}) => id !== selectedCategory.id).map(({name}) => name)}
          visible={openSheet === 'edit'}
          onClose={closeSheet}
          onClosed={() => setSelectedCategory(undefined)}
        />
      )}
    </Screen>
  );
}

import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {useToast} from '../../components/overlay/ToastContext';
import {Text} from '../../components/Text';
import {getErrorMessage} from '../../services/errorMessages';
import {useWrite} from '../../sync/useWrite';

const USUAL_CATEGORY_NAMES = [
  'Fruit and vegetables',
  'Meat',
  'Fish',
  'Dairy and eggs',
  'Bakery',
  'Dry goods',
  'Frozen',
  'Drinks',
  'Cleaning',
  'Packaging',
];

/** For a business that has no categories. */
export function UsualCategoriesOffer(): ReactElement {
  const submitWrite = useWrite();
  const showToast = useToast();
  const [isAdding, setIsAdding] = useState(false);

  async function addCategories(): Promise<void> {
    setIsAdding(true);
    const categories = USUAL_CATEGORY_NAMES.map(name => ({id: createUuid(), name}));
    const result = await submitWrite('createCategories', {body: {categories}}, {label: 'The usual set'});
    setIsAdding(false);
    if (result.status === 'rejected') showToast({tone: 'danger', message: getErrorMessage(result.error)});
  }

  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <Text role="heading" variant="section">
          Start with the usual categories
        </Text>
        <Text variant="detail" tone="muted">
          You can rename or delete them later.
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {USUAL_CATEGORY_NAMES.map(name => (
          <Badge key={name} tone="primary" label={name} />
        ))}
      </View>
      <Button icon="add" label="Add the usual set" isLoading={isAdding} onPress={addCategories} />
    </Card>
  );
}

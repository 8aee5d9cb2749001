import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import type {Supplier} from '../../services/generatedApi';

export function MissingContactNote({
  supplier,
  onNavigate,
}: {
  supplier: Supplier;
  onNavigate?(): void;
}): ReactElement | null {
  const navigation = useNavigation();
  const missingText = [!supplier.phone && 'phone', !supplier.email && 'email'].filter(Boolean).join(' or ');
  if (missingText === '') return null;

  function openSupplierForm(): void {
    onNavigate?.();
    navigation.navigate('SupplierForm', {
      supplierId: supplier.id,
      focusField: supplier.phone ? 'email' : 'phone',
    });
  }

  return (
    <View className="-mb-3 -mt-2 flex-row items-center gap-1.5">
      <Text variant="detail" tone="muted" className="shrink py-2">
        This supplier has no {missingText}.
      </Text>
      <Button variant="text" size="small" label="Add one" onPress={openSupplierForm} />
    </View>
  );
}

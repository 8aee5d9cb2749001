import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {SyncBadge} from '../../../components/SyncBadge';
import {Text} from '../../../components/Text';
import {useCategories} from '../../../features/catalog/useCatalog';
import type {Supplier} from '../../../services/generatedApi';
import type {Overlaid} from '../../../sync/overlays/overlay';
import {joinDetails} from '../../../utils/text';

export function SupplierHeading({supplier}: {supplier: Overlaid<Supplier>}): ReactElement {
  const categoryNames = useCategories()
    .items.filter(({id}) => supplier.categoryIds.includes(id))
    .map(({name}) => name);
  const details = joinDetails([
    supplier.contactName,
    categoryNames.join(', '),
    supplier.taxId && `Tax ID ${supplier.taxId}`,
  ]);
  return (
    <View className="flex-row items-center gap-3.5">
      <Avatar name={supplier.name} size="large" />
      <View className="flex-1 items-start gap-0.5">
        <Text role="heading" variant="heading" className="self-stretch">
          {supplier.name}
        </Text>
        {details ? (
          <Text variant="detail" tone="muted" className="self-stretch">
            {details}
          </Text>
        ) : null}
        <SyncBadge syncState={supplier.syncState} />
      </View>
    </View>
  );
}

import {useState, type ReactElement} from 'react';
import {HeaderAction} from '../../components/AppHeader';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ActionMenuSheet} from '../../components/overlay/ActionMenuSheet';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {RecordPlaceholderScreen} from '../../features/catalog/RecordPlaceholderScreen';
import {useRecordActions} from '../../features/catalog/useRecordActions';
import type {ScreenProps} from '../../navigation/routes';
import {ScreenHeader} from '../../navigation/ScreenHeader';
import {RefreshErrorBanner} from '../../services/RefreshErrorBanner';
import {ContactCard} from './components/ContactCard';
import {SupplierActivity} from './components/SupplierActivity';
import {SupplierHeading} from './components/SupplierHeading';
import {useSupplier} from './useSupplier';

export function SupplierDetailScreen({navigation, route}: ScreenProps<'SupplierDetail'>): ReactElement {
  const {supplierId} = route.params;
  const {supplier, query} = useSupplier(supplierId);
  const {getArchiveAction, getDeleteAction} = useRecordActions('supplier');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (!supplier) return <RecordPlaceholderScreen title="Supplier" query={query} />;

  const archiveAction = getArchiveAction(supplier);
  // Without the detail this is an estimate, and the server refuses to delete a supplier in use.
  const isInUse = query.data?.isInUse ?? supplier.lastInvoiceDate !== null;
  const deleteActions = isInUse ? [] : [getDeleteAction(supplier, navigation.goBack)];
  return (
    <Screen
      header={
        <ScreenHeader title="Supplier">
          <HeaderAction
            icon="create-outline"
            label="Edit supplier"
            onPress={() => navigation.push('SupplierForm', {supplierId})}
          />
          <HeaderAction icon="ellipsis-vertical" label="More actions" onPress={() => setIsMenuOpen(true)} />
        </ScreenHeader>
      }
      footer={
        !supplier.archived && (
          <Button
            label="New order"
            icon="cart-outline"
            onPress={() => navigation.push('OrderBuilder', {supplierId})}
          />
        )
      }>
      <ScrollContent onRefresh={query.refresh}>
        {query.data && <RefreshErrorBanner query={query} />}
        {supplier.archived && (
          <Banner
            icon="archive-outline"
            message="This supplier is archived"
            action={{label: 'Restore', onPress: archiveAction.onPress}}
          />
        )}
        <SupplierHeading supplier={supplier} />
        <ContactCard supplier={supplier} />
        <SupplierActivity query={query} />
      </ScrollContent>
      <ActionMenuSheet
        visible={isMenuOpen}
        title={supplier.name}
        onClose={() => setIsMenuOpen(false)}
        actions={[archiveAction, ...deleteActions]}
      />
    </Screen>
  );
}

import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Avatar} from '../../../components/Avatar';
import {ListRow} from '../../../components/ListRow';
import {SwipeActionsRow} from '../../../components/SwipeActionsRow';
import {SyncBadge} from '../../../components/SyncBadge';
import {useRecordActions} from '../../../features/catalog/useRecordActions';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Supplier} from '../../../services/generatedApi';
import type {Overlaid} from '../../../sync/overlays/overlay';
import {joinDetails, preventLineBreaks} from '../../../utils/text';

/** Each swipe action is also on Supplier detail. */
export function SupplierRow({supplier}: {supplier: Overlaid<Supplier>}): ReactElement {
  const navigation = useNavigation();
  const {formatShortDate} = useFormatters();
  const {getArchiveAction} = useRecordActions('supplier');
  const {id: supplierId, name, contactName, lastInvoiceDate, archived, syncState} = supplier;
  const orderAction = {
    label: 'Order',
    icon: 'cart-outline',
    tone: 'success',
    onPress: () => navigation.navigate('OrderBuilder', {supplierId}),
  } as const;
  return (
    <SwipeActionsRow
      itemId={supplierId}
      actions={[
        ...(archived ? [] : [orderAction]),
        {
          label: 'Edit',
          icon: 'create-outline',
          onPress: () => navigation.navigate('SupplierForm', {supplierId}),
        },
        {...getArchiveAction(supplier), tone: 'warning'},
      ]}>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        titleBadge={<SyncBadge syncState={syncState} />}
        subtitle={joinDetails([
          contactName,
          lastInvoiceDate
            ? `Last invoice ${preventLineBreaks(formatShortDate(lastInvoiceDate))}`
            : 'No invoices yet',
        ])}
        hasChevron
        onPress={() => navigation.navigate('SupplierDetail', {supplierId})}
      />
    </SwipeActionsRow>
  );
}

import type {ReactElement} from 'react';
import {RecordPlaceholderScreen} from '../../features/catalog/RecordPlaceholderScreen';
import type {ScreenProps} from '../../navigation/routes';
import {SupplierForm, type SupplierFormProps} from './components/SupplierForm';
import {useSupplier} from './useSupplier';

function ExistingSupplierForm({
  supplierId,
  ...formProps
}: SupplierFormProps & {supplierId: string}): ReactElement {
  const {supplier, query} = useSupplier(supplierId);
  if (!supplier) return <RecordPlaceholderScreen title="Edit supplier" query={query} />;
  return <SupplierForm key={supplierId} supplier={supplier} {...formProps} />;
}

export function SupplierFormScreen({route}: ScreenProps<'SupplierForm'>): ReactElement {
  const {supplierId, ...formProps} = route.params ?? {};
  return supplierId ? <ExistingSupplierForm supplierId={supplierId} {...formProps} /> : <SupplierForm />;
}

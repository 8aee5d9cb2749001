import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Banner} from '../../../components/Banner';
import type {ApiError} from '../../../services/apiError';
import {getErrorMessage} from '../../../services/errorMessages';

export function SendErrorBanner({error, supplierId}: {error: ApiError; supplierId: string}): ReactElement {
  const navigation = useNavigation();
  if (error.code === 'email_outcome_unknown') {
    return <Banner message="Sending was interrupted" detail={getErrorMessage(error)} />;
  }
  const isAddressAtFault = error.code === 'email_refused' || error.code === 'supplier_has_no_email';
  const editAction = {
    label: 'Edit address',
    onPress: () => navigation.navigate('SupplierForm', {supplierId, focusField: 'email'}),
  };
  return (
    <Banner
      tone="danger"
      message="Not sent"
      detail={getErrorMessage(error)}
      action={isAddressAtFault ? editAction : undefined}
    />
  );
}

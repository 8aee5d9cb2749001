import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {EmptyState} from '../../../components/EmptyState';
import {Screen} from '../../../components/Screen';
import {ScrollContent} from '../../../components/ScrollContent';
import {useDeleteInvoice} from '../../../features/invoiceDrafts/useDeleteInvoice';
import type {InvoiceUpload} from '../../../features/invoiceDrafts/useInvoiceWrites';
import {ScreenHeader} from '../../../navigation/ScreenHeader';
import type {ApiError} from '../../../services/apiError';
import {getErrorMessage} from '../../../services/errorMessages';

export function RejectedUploadView({upload, error}: {upload: InvoiceUpload; error: ApiError}): ReactElement {
  const navigation = useNavigation();
  const deleteInvoice = useDeleteInvoice(upload.args.body.id);

  async function deleteScan(): Promise<void> {
    if (await deleteInvoice({name: 'this scan', isConfirmed: false})) navigation.goBack();
  }

  return (
    <Screen header={<ScreenHeader title="Review invoice" hasSyncBanner={false} />}>
      <ScrollContent>
        <EmptyState
          illustration="error"
          title="This scan wasn’t accepted"
          message={getErrorMessage(error)}
          action={{
            label: 'Change the pages',
            icon: 'camera-outline',
            onPress: () => navigation.dispatch(StackActions.replace('Scan', {writeId: upload.id})),
          }}
          secondaryAction={{label: 'Delete scan', icon: 'trash-outline', onPress: deleteScan}}
        />
      </ScrollContent>
    </Screen>
  );
}

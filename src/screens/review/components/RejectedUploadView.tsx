import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {EmptyState} from '../../../components/EmptyState';
import {Screen} from '../../../components/Screen';
import {ScrollContent} from '../../../components/ScrollContent';
import type {InvoiceUpload} from '../../../features/invoiceDrafts/useInvoiceWrites';
import {ScreenHeader} from '../../../navigation/ScreenHeader';
import type {ApiError} from '../../../services/apiError';
import {getErrorMessage} from '../../../services/errorMessages';
import {useDeleteScan} from '../useDeleteScan';

export function RejectedUploadView({upload, error}: {upload: InvoiceUpload; error: ApiError}): ReactElement {
  const navigation = useNavigation();
  const deleteScan = useDeleteScan(upload.args.body.id);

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
          secondaryAction={{
            variant: 'dangerText',
            label: 'Delete scan',
            icon: 'trash-outline',
            onPress: deleteScan,
          }}
        />
      </ScrollContent>
    </Screen>
  );
}

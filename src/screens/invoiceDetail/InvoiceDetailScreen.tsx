import type {ReactElement} from 'react';
import {View} from 'react-native';
import {HeaderAction} from '../../components/AppHeader';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {DetailSkeleton} from '../../components/Skeleton';
import {getSupplierName} from '../../features/invoiceDrafts/invoiceDraft';
import {useDeleteInvoice} from '../../features/invoiceDrafts/useDeleteInvoice';
import {getInvoiceName} from '../../features/invoices/describeInvoice';
import {CurrencyContext} from '../../hooks/useFormatters';
import type {ScreenProps} from '../../navigation/routes';
import {ScreenHeader} from '../../navigation/ScreenHeader';
import {QueryErrorState} from '../../services/QueryErrorState';
import {useInvoice} from '../../sync/overlays/useOverlay';
import {InvoiceContent} from './components/InvoiceContent';

export function InvoiceDetailScreen({navigation, route}: ScreenProps<'InvoiceDetail'>): ReactElement {
  const {invoiceId, isJustConfirmed = false} = route.params;
  const query = useInvoice(invoiceId);
  const deleteInvoice = useDeleteInvoice(invoiceId);
  const invoice = query.data;

  if (invoice?.status !== 'confirmed') {
    const isUnconfirmed = invoice !== undefined && !query.isFetching;
    return (
      <Screen header={<ScreenHeader title="Invoice" />}>
        <ScrollContent>
          {isUnconfirmed && (
            <EmptyState
              illustration="invoices"
              title="This invoice isn’t confirmed yet"
              message="Its prices count once it has been reviewed."
              action={{label: 'Review it', onPress: () => navigation.replace('ReviewInvoice', {invoiceId})}}
            />
          )}
          {!isUnconfirmed && (query.error ? <QueryErrorState query={query} /> : <DetailSkeleton />)}
        </ScrollContent>
      </Screen>
    );
  }

  const confirmDeletion = async (): Promise<void> => {
    const supplierName = getSupplierName(invoice) ?? null;
    const name = getInvoiceName({number: invoice.number, supplierName, pageCount: invoice.files.length});
    if (await deleteInvoice({name, isConfirmed: true})) navigation.goBack();
  };
  return (
    <Screen
      header={
        <ScreenHeader title="Invoice">
          <HeaderAction
            icon="create-outline"
            label="Edit invoice"
            onPress={() => navigation.push('ReviewInvoice', {invoiceId})}
          />
          <HeaderAction icon="trash-outline" label="Delete invoice" onPress={confirmDeletion} />
        </ScreenHeader>
      }
      footer={
        isJustConfirmed && (
          <View className="flex-row gap-2.5">
            <Button
              variant="secondary"
              icon="scan"
              label="Scan next"
              className="flex-1"
              onPress={() => navigation.replace('Scan')}
            />
            <Button label="Done" className="flex-1" onPress={navigation.goBack} />
          </View>
        )
      }>
      <CurrencyContext value={invoice.currency}>
        <InvoiceContent invoice={invoice} isJustConfirmed={isJustConfirmed} onRefresh={query.refresh} />
      </CurrencyContext>
    </Screen>
  );
}

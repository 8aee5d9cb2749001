import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Banner} from '../../../components/Banner';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Home} from '../../../services/generatedApi';
import {getRecordId, type Write} from '../../../sync/writeTypes';

const RESOLVING_OPERATIONS = ['confirmInvoice', 'deleteInvoice'];

/** Leads to the invoices that wait for the user: straight to Review when there is only one. */
export function ReviewBanner({home, writes}: {home: Home; writes: Write[]}): ReactElement | null {
  const navigation = useNavigation();
  const {formatCount} = useFormatters();
  const resolvedIds = writes.filter(write => RESOLVING_OPERATIONS.includes(write.operation)).map(getRecordId);
  const waitingInvoices = home.recentInvoices.filter(
    ({status}) => status === 'review' || status === 'failed',
  );
  const countResolved = (status: string): number =>
    waitingInvoices.filter(invoice => invoice.status === status && resolvedIds.includes(invoice.id)).length;
  const reviewCount = home.reviewInvoiceCount - countResolved('review');
  const failedCount = home.failedInvoiceCount - countResolved('failed');
  const [message, detail] = [
    reviewCount > 0 && `${formatCount(reviewCount, 'invoice')} ready to review`,
    failedCount > 0 && `${formatCount(failedCount, 'scan')} couldn’t be read`,
  ].filter(text => text !== false);
  if (message === undefined) return null;

  function openInvoices(): void {
    const invoiceId = waitingInvoices.find(({id}) => !resolvedIds.includes(id))?.id;
    if (invoiceId && reviewCount + failedCount === 1) navigation.navigate('ReviewInvoice', {invoiceId});
    else navigation.navigate('Tabs', {screen: 'Invoices', params: {}});
  }

  return <Banner icon="document-text-outline" message={message} detail={detail} onPress={openInvoices} />;
}

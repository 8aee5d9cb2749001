import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Banner} from '../../../components/Banner';
import {useFormatters} from '../../../hooks/useFormatters';
import type {UnconfirmedInvoice} from '../../../services/generatedApi';

/** Leads to the invoices that wait for the user: straight to Review when there is only one. */
export function ReviewBanner({invoices}: {invoices: UnconfirmedInvoice[]}): ReactElement | null {
  const navigation = useNavigation();
  const {formatCount} = useFormatters();
  const waitingInvoices = invoices.filter(({status}) => status !== 'processing');
  const reviewCount = waitingInvoices.filter(({status}) => status === 'review').length;
  const failedCount = waitingInvoices.length - reviewCount;
  const [message, detail] = [
    reviewCount > 0 && `${formatCount(reviewCount, 'invoice')} ready to review`,
    failedCount > 0 && `${formatCount(failedCount, 'scan')} couldn’t be read`,
  ].filter(text => text !== false);
  if (message === undefined) return null;

  function openInvoices(): void {
    const [first, second] = waitingInvoices;
    if (first && !second) navigation.navigate('ReviewInvoice', {invoiceId: first.id});
    else navigation.navigate('Tabs', {screen: 'Invoices', params: {}});
  }

  return <Banner icon="document-text-outline" message={message} detail={detail} onPress={openInvoices} />;
}

import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Banner} from '../../../components/Banner';
import {useInvoiceWrites} from '../../../features/invoiceDrafts/useInvoiceWrites';
import {getErrorMessage} from '../../../services/errorMessages';
import type {Invoice} from '../../../services/generatedApi';
import type {Overlaid} from '../../../sync/overlays/overlay';
import {isLineUncompared} from '../isLineUncompared';

function describePrices({lines, alerts}: Invoice): string | undefined {
  if (alerts.length > 0 || lines.some(isLineUncompared)) return undefined;
  if (lines.some(line => line.previousPrice !== null)) return 'No price rises to flag.';
  return lines.some(line => line.productId !== null)
    ? 'First prices recorded. You’ll get an alert when one goes up.'
    : undefined;
}

/** Says what became of the last save: refused, still queued, or confirmed. */
export function OutcomeBanner({
  invoice,
  isJustConfirmed,
}: {
  invoice: Overlaid<Invoice>;
  isJustConfirmed: boolean;
}): ReactElement | null {
  const navigation = useNavigation();
  const {rejectedSave} = useInvoiceWrites(invoice.id);
  if (rejectedSave?.rejection) {
    return (
      <Banner
        tone="danger"
        message="Your changes weren’t saved"
        detail={getErrorMessage(rejectedSave.rejection.error)}
        onPress={() => navigation.dispatch(StackActions.push('ReviewInvoice', {invoiceId: invoice.id}))}
      />
    );
  }
  if (invoice.syncState !== undefined) {
    return (
      <Banner
        tone="primary"
        icon="cloud-upload-outline"
        message="Saved on this phone"
        detail="Prices are compared as soon as it syncs."
      />
    );
  }
  return isJustConfirmed ? (
    <Banner tone="success" message="Invoice confirmed" detail={describePrices(invoice)} />
  ) : null;
}

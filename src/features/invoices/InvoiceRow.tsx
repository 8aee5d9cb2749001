import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Avatar} from '../../components/Avatar';
import {Badge} from '../../components/Badge';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {SyncBadge} from '../../components/SyncBadge';
import {useFormatters} from '../../hooks/useFormatters';
import type {Formatters} from '../../utils/formatters';
import {getInvoiceSubtitle, getInvoiceTitle} from './describeInvoice';
import {STATUS_LABELS, type ListedInvoice} from './invoiceStatus';

const STATUS_TONES = {processing: 'neutral', review: 'warning', failed: 'danger'} as const;

function renderTile({status, syncState, supplierName}: ListedInvoice): ReactElement {
  if (status === 'failed') return <IconTile icon="alert-circle-outline" tone="danger" />;
  if (status === 'processing') return <IconTile icon={syncState ? 'cloud-upload-outline' : 'scan-outline'} />;
  return supplierName ? <Avatar name={supplierName} /> : <IconTile icon="document-text-outline" />;
}

function renderStatusBadge(
  {status, alertCount}: ListedInvoice,
  {formatCount}: Formatters,
): ReactElement | null {
  if (status !== 'confirmed') return <Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
  return alertCount > 0 ? (
    <Badge tone="danger" icon="arrow-up" label={formatCount(alertCount, 'rise')} />
  ) : null;
}

/** Opens Invoice detail when the invoice is confirmed, and Review otherwise. */
export function InvoiceRow({invoice}: {invoice: ListedInvoice}): ReactElement {
  const navigation = useNavigation();
  const formatters = useFormatters(invoice.currency);
  const routeName = invoice.status === 'confirmed' ? 'InvoiceDetail' : 'ReviewInvoice';
  return (
    <ListRow
      leading={renderTile(invoice)}
      title={getInvoiceTitle(invoice)}
      titleBadge={<SyncBadge syncState={invoice.syncState} />}
      subtitle={getInvoiceSubtitle(invoice, formatters)}
      value={invoice.total && formatters.formatMoney(invoice.total)}
      trailing={renderStatusBadge(invoice, formatters)}
      onPress={() => navigation.navigate(routeName, {invoiceId: invoice.id})}
    />
  );
}

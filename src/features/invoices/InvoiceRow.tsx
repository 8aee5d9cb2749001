import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Avatar} from '../../components/Avatar';
import {Badge} from '../../components/Badge';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {SyncBadge} from '../../components/SyncBadge';
import {useFormatters} from '../../hooks/useFormatters';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import type {Formatters} from '../../utils/formatters';
import {getInvoiceSubtitle, getInvoiceTitle} from './describeInvoice';
import {STATUS_LABELS, type ListedInvoice} from './invoiceStatus';

const STATUS_TONES = {processing: 'neutral', review: 'warning', failed: 'danger'} as const;

function renderTile(
  {status, syncState, supplierName}: ListedInvoice,
  isSupplierShown: boolean,
): ReactElement {
  if (status === 'failed') return <IconTile icon="alert-circle-outline" tone="danger" />;
  if (status === 'processing') return <IconTile icon={syncState ? 'cloud-upload-outline' : 'scan-outline'} />;
  return supplierName && isSupplierShown ? (
    <Avatar name={supplierName} />
  ) : (
    <IconTile icon="document-text-outline" />
  );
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

interface InvoiceRowProps {
  invoice: ListedInvoice;
  /** False on a screen that already names the supplier. The number is then the title. */
  isSupplierShown?: boolean;
}

/** Opens Invoice detail when the invoice is confirmed, and Review otherwise. */
export function InvoiceRow({invoice, isSupplierShown = true}: InvoiceRowProps): ReactElement {
  const navigation = useNavigation();
  const formatters = useFormatters(invoice.currency);
  const {isNarrow} = useLayoutSize();
  const numberTitle = isSupplierShown || invoice.status === 'failed' ? null : invoice.number;
  const routeName = invoice.status === 'confirmed' ? 'InvoiceDetail' : 'ReviewInvoice';
  return (
    <ListRow
      leading={!isNarrow && renderTile(invoice, isSupplierShown)}
      title={numberTitle ?? getInvoiceTitle(invoice)}
      titleBadge={<SyncBadge syncState={invoice.syncState} />}
      subtitle={getInvoiceSubtitle(numberTitle ? {...invoice, number: null} : invoice, formatters)}
      value={invoice.total && formatters.formatMoney(invoice.total)}
      trailing={renderStatusBadge(invoice, formatters)}
      onPress={() => navigation.navigate(routeName, {invoiceId: invoice.id})}
    />
  );
}

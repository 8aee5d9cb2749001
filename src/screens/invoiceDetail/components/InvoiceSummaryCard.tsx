import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Card, Divider} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {checkInvoiceTotal} from '../../../domain';
import {getSupplierName} from '../../../features/invoiceDrafts/invoiceDraft';
import {useInvoiceWrites} from '../../../features/invoiceDrafts/useInvoiceWrites';
import {PagePicture} from '../../../features/invoicePages/PagePicture';
import {getPageSources} from '../../../features/invoicePages/pageSources';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import type {Invoice} from '../../../services/generatedApi';
import {joinDetails} from '../../../utils/text';

/** Showing every thumbnail also downloads every page, for viewing offline. */
function PageButtons({invoice}: {invoice: Invoice}): ReactElement {
  const navigation = useNavigation();
  const {upload} = useInvoiceWrites(invoice.id);
  return (
    <View className="shrink flex-row flex-wrap gap-2">
      {getPageSources(invoice, upload?.args.pages).map((source, index) => (
        <Pressable
          key={source.key}
          role="button"
          aria-label={`Open page ${index + 1}`}
          onPress={() => navigation.navigate('PageViewer', {invoiceId: invoice.id, pageNumber: index + 1})}
          className="h-16 w-12 overflow-hidden rounded-lg border border-border-strong bg-viewer active:opacity-70">
          <PagePicture source={source} />
        </Pressable>
      ))}
    </View>
  );
}

export function InvoiceSummaryCard({invoice}: {invoice: Invoice}): ReactElement {
  const navigation = useNavigation();
  const {formatMoney, formatDate} = useFormatters();
  const {isNarrow} = useLayoutSize();
  const {supplierId, number, date, total} = invoice;
  const supplierName = getSupplierName(invoice) ?? 'No supplier';
  return (
    <Card isPadded={false} className="px-4 pt-0.5">
      <ListRow
        variant="plain"
        title={supplierName}
        subtitle={joinDetails([number, date && formatDate(date)])}
        leading={!isNarrow && <Avatar name={supplierName} />}
        hasChevron={supplierId !== null}
        onPress={supplierId === null ? undefined : () => navigation.navigate('SupplierDetail', {supplierId})}
      />
      <Divider />
      <View className="flex-row flex-wrap items-center justify-between gap-3 py-3">
        <View className="shrink gap-0.5">
          <Text variant="label" tone="muted">
            Total
          </Text>
          <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(total ?? checkInvoiceTotal(invoice).expectedTotal)}
          </Text>
        </View>
        <PageButtons invoice={invoice} />
      </View>
    </Card>
  );
}

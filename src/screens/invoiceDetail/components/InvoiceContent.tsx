import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Badge} from '../../../components/Badge';
import {CardSegment} from '../../../components/CardSegment';
import {DataList} from '../../../components/DataList';
import {ListRow} from '../../../components/ListRow';
import {PriceChangeBadge} from '../../../components/PriceChangeBadge';
import {SectionHeader} from '../../../components/SectionHeader';
import {
  formatLineDiscount,
  formatLineQuantity,
  getLineName,
  LINE_KIND_LABELS,
} from '../../../features/invoiceDrafts/lineText';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Invoice, InvoiceLine} from '../../../services/generatedApi';
import type {Overlaid} from '../../../sync/overlays/overlay';
import {InvoiceSummaryCard} from './InvoiceSummaryCard';
import {OrderSection} from './OrderSection';
import {OutcomeBanner} from './OutcomeBanner';
import {PriceIncreasesCard} from './PriceIncreasesCard';
import {TotalsCard} from './TotalsCard';
import {UncomparedLinesBanner} from './UncomparedLinesBanner';

interface InvoiceContentProps {
  invoice: Overlaid<Invoice>;
  isJustConfirmed: boolean;
  onRefresh(): Promise<void>;
}

function LineRow({line, changePct}: {line: InvoiceLine; changePct: string | undefined}): ReactElement {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const {productId, kind} = line;
  return (
    <ListRow
      variant="plain"
      title={getLineName(line)}
      titleBadge={kind !== 'product' && <Badge label={LINE_KIND_LABELS[kind]} />}
      subtitle={`${formatLineQuantity(line, formatters)} × ${formatters.formatUnitPrice(line.unitPrice)}${formatLineDiscount(line, formatters)}`}
      value={formatters.formatMoney(line.lineTotal)}
      trailing={changePct !== undefined && kind === 'product' && <PriceChangeBadge changePct={changePct} />}
      onPress={productId === null ? undefined : () => navigation.navigate('ProductDetail', {productId})}
    />
  );
}

export function InvoiceContent({invoice, isJustConfirmed, onRefresh}: InvoiceContentProps): ReactElement {
  const {formatCount} = useFormatters();
  // A queued edit can change the prices, so the alerts wait for the server.
  const alerts = invoice.syncState === undefined ? invoice.alerts : [];
  return (
    <DataList
      data={invoice.lines}
      keyExtractor={line => line.id}
      hasSeparators={false}
      renderItem={({item, index}) => (
        <CardSegment isFirst={index === 0} isLast={index === invoice.lines.length - 1}>
          <LineRow
            line={item}
            changePct={alerts.find(alert => alert.productId === item.productId)?.changePct}
          />
        </CardSegment>
      )}
      onRefresh={onRefresh}
      emptyState={<></>}
      header={
        <>
          <OutcomeBanner invoice={invoice} isJustConfirmed={isJustConfirmed} />
          <UncomparedLinesBanner invoice={invoice} />
          {alerts.length > 0 && <PriceIncreasesCard alerts={alerts} />}
          <InvoiceSummaryCard invoice={invoice} />
          <OrderSection invoice={invoice} />
          <SectionHeader title={formatCount(invoice.lines.length, 'line')} />
        </>
      }
      footer={<TotalsCard invoice={invoice} />}
    />
  );
}

import {Fragment, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card, Divider} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {PriceChangeBadge} from '../../../components/PriceChangeBadge';
import {Text} from '../../../components/Text';
import {Decimal, sumDecimals} from '../../../domain';
import {formatPriceChange} from '../../../features/alerts/formatPriceChange';
import {useOpenAlert} from '../../../features/alerts/useOpenAlert';
import {useFormatters} from '../../../hooks/useFormatters';
import type {PriceAlert} from '../../../services/generatedApi';

const COLLAPSED_ALERT_COUNT = 3;

function sortByCost(alerts: PriceAlert[]): PriceAlert[] {
  return [...alerts].sort((a, b) => new Decimal(b.monthlyCost ?? 0).comparedTo(a.monthlyCost ?? 0));
}

export function PriceIncreasesCard({alerts}: {alerts: PriceAlert[]}): ReactElement {
  const openAlert = useOpenAlert();
  const formatters = useFormatters();
  const {formatCount, formatApproximateMoney} = formatters;
  const [isExpanded, setIsExpanded] = useState(false);
  const monthlyCost = sumDecimals(alerts.flatMap(alert => alert.monthlyCost ?? []));
  const visibleAlerts = sortByCost(alerts).slice(0, isExpanded ? undefined : COLLAPSED_ALERT_COUNT);

  return (
    <Card isPadded={false} className="px-4 pb-0.5">
      <View className="flex-row items-center gap-3 py-3.5">
        <IconTile icon="trending-up" tone="danger" />
        <View className="flex-1">
          <Text role="heading" variant="section">
            {formatCount(alerts.length, 'price rise')}
          </Text>
          {monthlyCost.gt(0) && (
            <Text variant="detail" tone="muted">
              <Text tone="danger" weight="800">
                About {formatApproximateMoney(monthlyCost)} a month
              </Text>{' '}
              at your volume
            </Text>
          )}
        </View>
      </View>
      {visibleAlerts.map(alert => (
        <Fragment key={alert.id}>
          <Divider />
          <ListRow
            variant="plain"
            title={alert.productName}
            subtitle={formatPriceChange(alert, formatters)}
            trailing={<PriceChangeBadge changePct={alert.changePct} />}
            hasChevron
            onPress={() => openAlert(alert)}
          />
        </Fragment>
      ))}
      {visibleAlerts.length < alerts.length && (
        <>
          <Divider />
          <Button
            variant="text"
            size="small"
            label={`Show all ${alerts.length}`}
            onPress={() => setIsExpanded(true)}
          />
        </>
      )}
    </Card>
  );
}

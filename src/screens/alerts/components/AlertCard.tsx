import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {Card, Divider} from '../../../components/Card';
import {Sparkline} from '../../../components/charts/Sparkline';
import {Icon} from '../../../components/Icon';
import {PriceChangeBadge} from '../../../components/PriceChangeBadge';
import {Text} from '../../../components/Text';
import {getDisplayPrice} from '../../../domain';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import type {PriceAlert} from '../../../services/generatedApi';

interface AlertCardProps {
  alert: PriceAlert;
  onPress(alert: PriceAlert): void;
}

function AlertImpact({alert}: {alert: PriceAlert}): ReactElement | null {
  const {monthlyCost, cheaperSupplier, baseUnit, currency} = alert;
  const {formatApproximateMoney, formatUnitPrice, formatShortDate} = useFormatters(currency);
  if (monthlyCost === null && cheaperSupplier === null) return null;
  return (
    <View className="gap-1">
      <Divider className="mb-1.5 mt-2" />
      {monthlyCost !== null && (
        <Text variant="detail" tone="muted">
          About{' '}
          <Text weight="700" tone="foreground">
            {formatApproximateMoney(monthlyCost)} more a month
          </Text>
        </Text>
      )}
      {cheaperSupplier && (
        <Text variant="detail" tone="muted">
          {cheaperSupplier.supplierName}:{' '}
          <Text weight="700" tone="success">
            {formatUnitPrice(getDisplayPrice(cheaperSupplier.normalizedPrice, baseUnit))}
          </Text>{' '}
          on {formatShortDate(cheaperSupplier.date)}
        </Text>
      )}
    </View>
  );
}

export const AlertCard = memo(function AlertCardView({alert, onPress}: AlertCardProps): ReactElement {
  const {formatUnitPrice, formatPricePerUnit, formatWeekdayDate} = useFormatters(alert.currency);
  const {isLargeText} = useLayoutSize();
  const tone = alert.read ? 'muted-strong' : 'foreground';
  const changeBadge = <PriceChangeBadge changePct={alert.changePct} />;
  return (
    <Card isPadded={false} onPress={() => onPress(alert)} className="gap-0.5 px-4 py-3.5">
      <View className="flex-row items-start gap-2">
        {!alert.read && (
          <View
            role="img"
            aria-label="Unread"
            className={`h-2 w-2 rounded-full bg-accent ${isLargeText ? 'self-center' : 'mt-[7px]'}`}
          />
        )}
        <Text variant="section" weight={alert.read ? '600' : '800'} tone={tone} className="flex-1">
          {alert.productName}
        </Text>
        {!isLargeText && changeBadge}
      </View>
      <Text variant="detail" tone="muted">
        {alert.supplierName} · {formatWeekdayDate(alert.date)}
        {alert.includesTax && ' · incl. tax'}
      </Text>
      <View className="mt-1 flex-row items-center gap-3">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text variant="amount" weight="600" tone="muted">
            {formatUnitPrice(getDisplayPrice(alert.previousPrice, alert.baseUnit))}
          </Text>
          <Icon name="arrow-forward" size={14} tone="muted" />
          <Text variant="figureSmall" tone={tone} className="shrink">
            {formatPricePerUnit(alert.newPrice, alert.baseUnit)}
          </Text>
          {isLargeText && changeBadge}
        </View>
        {!isLargeText && <Sparkline values={alert.recentPrices} width={80} height={30} />}
      </View>
      <AlertImpact alert={alert} />
    </Card>
  );
});

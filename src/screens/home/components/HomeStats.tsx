import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {StatCard} from '../../../components/StatCard';
import {Text} from '../../../components/Text';
import {Decimal} from '../../../domain';
import {useCurrencyFormatters, useFormatters} from '../../../hooks/useFormatters';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import type {Home} from '../../../services/generatedApi';
import type {Formatters} from '../../../utils/formatters';
import {preventLineBreaks} from '../../../utils/text';

function describeSpendChange({monthSpend, comparisonDate}: Home, formatters: Formatters): string {
  if (monthSpend.changePct === null || new Decimal(monthSpend.total).isZero()) return 'so far this month';
  const date = preventLineBreaks(formatters.formatDayAndMonth(comparisonDate));
  const changePct = new Decimal(monthSpend.changePct).round();
  if (changePct.isZero()) return `same as by ${date}`;
  return `${formatters.formatNumber(changePct.abs())}% ${changePct.isPositive() ? 'more' : 'less'} than by ${date}`;
}

/** The amounts in other currencies or on another tax basis, which are never added to the cards' figures. */
function listOtherAmounts(home: Home, getFormatters: (currency: string) => Formatters): string[] {
  const spendTexts = home.otherCurrencySpend
    .filter(({total}) => !new Decimal(total).isZero())
    .map(({currency, total}) => `${getFormatters(currency).formatMoney(total)} spent`);
  const costTexts = home.priceIncreaseCosts.slice(1).map(({currency, monthlyCost, includesTax}) => {
    const amount = getFormatters(currency).formatSignedMoney(monthlyCost);
    return `${amount} a month in rises${includesTax ? ' incl. tax' : ''}`;
  });
  return [...spendTexts, ...costTexts];
}

export function HomeStats({home}: {home: Home}): ReactElement {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const getFormatters = useCurrencyFormatters();
  const [mainCost] = home.priceIncreaseCosts;
  const otherAmounts = listOtherAmounts(home, getFormatters);
  const spendText = formatters.formatMoney(home.monthSpend.total);
  const costText = mainCost
    ? getFormatters(mainCost.currency).formatSignedMoney(mainCost.monthlyCost)
    : formatters.formatMoney('0');
  const maxValueLength = Math.max(spendText.length, costText.length);
  const formatMonth = useLayoutSize().isNarrow ? formatters.formatShortMonth : formatters.formatMonthName;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-3">
        <StatCard
          icon="wallet-outline"
          label={`${formatMonth(home.today)} spend`}
          value={spendText}
          maxValueLength={maxValueLength}
          caption={describeSpendChange(home, formatters)}
          onPress={() => navigation.navigate('Tabs', {screen: 'Reports'})}
        />
        <StatCard
          icon={mainCost ? 'trending-up' : 'checkmark'}
          tone={mainCost ? 'danger' : 'success'}
          label="Price rises"
          value={costText}
          maxValueLength={maxValueLength}
          caption="a month, at your volume"
          onPress={() => navigation.navigate('Tabs', {screen: 'Alerts'})}
        />
      </View>
      {otherAmounts.length > 0 && (
        <Text variant="caption" tone="muted" className="px-1">
          Also {otherAmounts.join(' · ')}
        </Text>
      )}
    </View>
  );
}

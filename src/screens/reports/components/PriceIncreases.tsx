import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {DividedCard} from '../../../components/Card';
import {SectionHeader} from '../../../components/SectionHeader';
import {Text} from '../../../components/Text';
import {PriceChangeRow} from '../../../features/alerts/PriceChangeRow';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Report} from '../../../services/generatedApi';

export function PriceIncreases({report}: {report: Report}): ReactElement | null {
  const {priceChange, topPriceIncreases, currency} = report;
  const navigation = useNavigation();
  const {formatCount, formatDate} = useFormatters();
  if (priceChange === null) return null;
  return (
    <>
      {topPriceIncreases.length > 0 && (
        <>
          <SectionHeader title="Biggest risers" />
          <DividedCard>
            {topPriceIncreases.map(increase => (
              <PriceChangeRow
                key={`${increase.productId}/${increase.supplierId}/${increase.includesTax}`}
                change={{
                  ...increase,
                  currency,
                  previousPrice: increase.firstPrice,
                  newPrice: increase.lastPrice,
                }}
                onPress={() => navigation.navigate('ProductDetail', {productId: increase.productId})}
              />
            ))}
          </DividedCard>
        </>
      )}
      <Text variant="caption" tone="muted" className="px-1">
        Price changes compare {formatCount(priceChange.productCount, 'product')} bought near both{' '}
        {formatDate(priceChange.firstDate)} and {formatDate(priceChange.lastDate)}, weighted by spend. Buying
        more doesn’t count as a rise.
      </Text>
    </>
  );
}

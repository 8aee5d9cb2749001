import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card, Divider} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {checkInvoiceTotal, type DecimalValue} from '../../../domain';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Invoice} from '../../../services/generatedApi';

function AmountRow({
  label,
  amount,
  isTotal = false,
}: {
  label: string;
  amount: DecimalValue;
  isTotal?: boolean;
}): ReactElement {
  const {formatMoney} = useFormatters();
  return (
    <View accessible className="flex-row items-center justify-between gap-3">
      <Text variant={isTotal ? 'title' : 'body'} tone={isTotal ? 'foreground' : 'muted'} className="shrink">
        {label}
      </Text>
      <Text variant="amount" weight={isTotal ? '800' : '600'}>
        {formatMoney(amount)}
      </Text>
    </View>
  );
}

/** How the lines make up the total. Renders nothing when they are the whole of it. */
export function TotalsCard({invoice}: {invoice: Invoice}): ReactElement | null {
  const {lineTotalSum, expectedTotal, difference} = checkInvoiceTotal(invoice);
  if (invoice.tax === null && difference.isZero()) return null;
  return (
    <Card className="gap-2.5">
      <AmountRow label="Lines" amount={lineTotalSum} />
      {invoice.tax !== null && (
        <AmountRow label={invoice.pricesIncludeTax ? 'Tax included' : 'Tax'} amount={invoice.tax} />
      )}
      {!difference.isZero() && <AmountRow label="Not on a line" amount={difference} />}
      <Divider />
      <AmountRow isTotal label="Total" amount={expectedTotal.plus(difference)} />
    </Card>
  );
}

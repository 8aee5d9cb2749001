import type {IconName} from '../../components/Icon';
import {Decimal, type OrderDifference} from '../../domain';
import type {Tone} from '../../theme/tones';
import type {Formatters} from '../../utils/formatters';

interface DifferenceDescription {
  detail: string;
  badge: {label: string; tone: Tone; icon?: IconName};
}

export function describeDifference(
  difference: OrderDifference,
  {formatQuantity, formatPricePerUnit, formatSignedMoney}: Formatters,
): DifferenceDescription {
  const {unit} = difference;
  if (difference.type === 'priceIncrease') {
    const {expectedPrice, billedPrice, extraCost} = difference;
    return {
      detail: `Expected ${formatPricePerUnit(expectedPrice, unit)}, billed ${formatPricePerUnit(billedPrice, unit)}`,
      badge: {label: formatSignedMoney(extraCost), tone: 'danger', icon: 'arrow-up'},
    };
  }
  const orderedText = `Ordered ${formatQuantity(difference.orderedQuantity, unit)}`;
  if (difference.type === 'unitMismatch') {
    return {detail: `${orderedText}, billed in another unit`, badge: {label: 'Check', tone: 'warning'}};
  }

  const {type, orderedQuantity, billedQuantity} = difference;
  const billedText = formatQuantity(billedQuantity, unit);
  if (new Decimal(billedQuantity).isZero()) {
    return {detail: `${orderedText}, not on this invoice`, badge: {label: 'Missing', tone: 'warning'}};
  }
  if (new Decimal(orderedQuantity).isZero()) {
    return {detail: `Billed ${billedText}, not ordered`, badge: {label: 'Extra', tone: 'warning'}};
  }
  return {
    detail: `${orderedText}, billed ${billedText}`,
    badge: {label: type === 'shortage' ? 'Short' : 'Extra', tone: 'warning'},
  };
}

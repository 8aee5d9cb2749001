import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Banner} from '../../../components/Banner';
import {getLineWarnings} from '../../../domain';
import type {Invoice, InvoiceLine} from '../../../services/generatedApi';
import {formatCount} from '../../../utils/formatCount';

/** True for a tracked line whose unit does not convert to its product's, so that it has no price point. */
function isLineUncompared(line: InvoiceLine): boolean {
  return getLineWarnings(line, line.product?.baseUnit ?? null).some(
    ({code}) => code === 'pack_size_required' || code === 'unit_not_convertible',
  );
}

export function UncomparedLinesBanner({invoice}: {invoice: Invoice}): ReactElement | null {
  const navigation = useNavigation();
  const lineCount = invoice.lines.filter(isLineUncompared).length;
  if (lineCount === 0) return null;
  return (
    <Banner
      icon="cube-outline"
      message={`${formatCount(lineCount, 'price')} couldn’t be compared`}
      detail="A pack size or unit is missing, so a rise would go unnoticed."
      onPress={() => navigation.dispatch(StackActions.push('ReviewInvoice', {invoiceId: invoice.id}))}
    />
  );
}

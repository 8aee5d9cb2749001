import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Banner} from '../../../components/Banner';
import type {Invoice} from '../../../services/generatedApi';
import {formatCount} from '../../../utils/formatCount';
import {isLineUncompared} from '../isLineUncompared';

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

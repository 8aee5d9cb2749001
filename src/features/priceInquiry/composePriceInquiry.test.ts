import {createFixture} from '../../../jest/fixtures';
import type {PriceAlert} from '../../services/generatedApi';
import {getFormatters} from '../../utils/formatters';
import {composePriceInquiry} from './composePriceInquiry';

function composeText(fields: Partial<PriceAlert>) {
  const alert = createFixture<PriceAlert>('PriceAlert', {baseUnit: 'kg', ...fields});
  return composePriceInquiry(
    {alert, contactName: 'Sam', businessName: 'The Copper Pot'},
    getFormatters('en-GB', 'GBP'),
  );
}

it('quotes each price with its invoice number and date', () => {
  const text = composeText({
    previousPrice: '7.2',
    previousInvoiceNumber: '77201',
    previousDate: '2024-02-03',
    newPrice: '8.1',
    invoiceNumber: '77310',
    date: '2024-03-02',
  });

  expect(text).toContain(
    '• £7.20/kg on invoice 77201 of 3 Feb 2024\n• £8.10/kg on invoice 77310 of 2 Mar 2024',
  );
});

it('names an invoice without a number by its date', () => {
  expect(composeText({invoiceNumber: null, date: '2024-03-02'})).toContain('on the invoice of 2 Mar 2024');
});

it('quotes a price per gram per kilogram', () => {
  expect(composeText({baseUnit: 'g', newPrice: '0.0081'})).toContain('£8.10/kg');
});

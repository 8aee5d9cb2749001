import {getFormatters} from '../../utils/formatters';
import {describeDifference} from './describeDifference';

const FORMATTERS = getFormatters('en-GB', 'GBP');
const PRODUCT = {productName: 'Tomatoes', unit: 'kg'} as const;

it.each([
  ['shortage', '12', '10', 'Short', 'Ordered 12 kg, billed 10 kg'],
  ['shortage', '12', '0', 'Missing', 'Ordered 12 kg, not on this invoice'],
  ['excess', '12', '15', 'Extra', 'Ordered 12 kg, billed 15 kg'],
  ['excess', '0', '3', 'Extra', 'Billed 3 kg, not ordered'],
] as const)(
  'labels %s of %s ordered and %s billed as %s',
  (type, orderedQuantity, billedQuantity, label, detail) => {
    const description = describeDifference({...PRODUCT, type, orderedQuantity, billedQuantity}, FORMATTERS);

    expect(description).toMatchObject({detail, badge: {label}});
  },
);

it('gives both prices and the extra cost of a price increase', () => {
  const prices = {expectedPrice: '2.1', billedPrice: '2.4', extraCost: '3.00'};

  expect(describeDifference({...PRODUCT, ...prices, type: 'priceIncrease'}, FORMATTERS)).toMatchObject({
    detail: 'Expected £2.10/kg, billed £2.40/kg',
    badge: {label: '+£3.00'},
  });
});

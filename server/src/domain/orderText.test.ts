import {describe, expect, it} from 'vitest';
import {composeOrderText, createWhatsAppUrl} from './orderText.ts';

const order = {
  businessName: 'Bar Sol',
  contactName: null,
  number: null,
  lines: [{productName: 'Tomatoes', quantity: '2.5000', unit: 'kg'}],
  deliveryDate: null,
  deliveryAddress: null,
  note: null,
};

describe('composeOrderText', () => {
  it('omits the number and every optional part that is null', () => {
    expect(composeOrderText(order)).toBe(
      'Hello,\n\nHere is an order from Bar Sol:\n\n• 2.5 kg Tomatoes\n\nThank you.',
    );
  });

  it.each([
    [{contactName: 'Ana'}, 'Hello Ana,'],
    [{number: 'PO-2027-0007'}, 'order PO-2027-0007 from'],
    [{deliveryDate: '2027-03-04'}, 'Delivery date: Thursday 4 March 2027'],
    [{deliveryAddress: '1 Quay St'}, 'Deliver to: 1 Quay St'],
    [{note: 'Back door'}, 'Note: Back door'],
  ])('includes %j', (fields, expectedText) => {
    expect(composeOrderText({...order, ...fields})).toContain(expectedText);
  });

  it.each([
    ['1', 'case', '• 1 case Eggs'],
    ['2', 'case', '• 2 cases Eggs'],
    ['6', 'unit', '• 6 × Eggs'],
  ])('writes %s %s as "%s"', (quantity, unit, expectedText) => {
    expect(composeOrderText({...order, lines: [{productName: 'Eggs', quantity, unit}]})).toContain(
      expectedText,
    );
  });

  it.each([
    [
      {unit: 'case', unitPrice: '27', baseUnit: 'kg', normalizedPrice: '1.8'},
      '• 2 cases Rice (15 kg each)\n',
    ],
    [
      {unit: 'case', unitPrice: '24', baseUnit: 'unit', normalizedPrice: '0.08'},
      '• 2 cases Rice (pack of 300)\n',
    ],
    [{unit: 'case', unitPrice: '24', baseUnit: 'case', normalizedPrice: '24'}, '• 2 cases Rice\n'],
    [{unit: 'kg', unitPrice: '1.8', baseUnit: 'kg', normalizedPrice: '1.8'}, '• 2 cases Rice\n'],
  ])('takes the pack size from the last purchase %j', (lastPurchase, expectedText) => {
    const lines = [{productId: 'rice', productName: 'Rice', quantity: '2', unit: 'case'}];

    const text = composeOrderText({...order, lines, lastPurchases: new Map([['rice', lastPurchase]])});

    expect(text).toContain(expectedText);
  });
});

describe('createWhatsAppUrl', () => {
  it('addresses the digits of the phone number', () => {
    expect(createWhatsAppUrl('+34612345678', 'Hola')).toBe('https://wa.me/34612345678?text=Hola');
  });

  it('keeps accents, &, #, +, emoji and line breaks', () => {
    const text = 'Jamón & crème #2 + 🍅\nLine 2';

    expect(new URL(createWhatsAppUrl('+34612345678', text)).searchParams.get('text')).toBe(text);
  });
});

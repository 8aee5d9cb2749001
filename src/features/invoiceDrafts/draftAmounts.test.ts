import type {AmountField} from '../../domain';
import {createBlankLine} from './createDraft';
import {setLineAmount, toPricedLine} from './draftAmounts';
import type {DraftLine} from './invoiceDraft';

const BLANK_LINE = createBlankLine('line-1');
const PRINTED_LINE = {...BLANK_LINE, quantity: '10', unitPrice: '2', lineTotal: '20'};

/** Types each value one character at a time. */
function typeAmounts(line: DraftLine, ...entries: [AmountField, string][]) {
  return entries.reduce(
    (edited, [field, text]) =>
      [...text].reduce(
        (current, _, index) => setLineAmount(current, field, text.slice(0, index + 1)),
        edited,
      ),
    line,
  );
}

it('fills the total from quantity and price', () => {
  expect(typeAmounts(BLANK_LINE, ['quantity', '12'], ['unitPrice', '2.10']).lineTotal).toBe('25.2');
});

it('fills the price from quantity and total', () => {
  expect(typeAmounts(BLANK_LINE, ['quantity', '500'], ['lineTotal', '1.05']).unitPrice).toBe('0.0021');
});

it('fills the quantity from price and total', () => {
  expect(typeAmounts(BLANK_LINE, ['lineTotal', '25.20'], ['unitPrice', '2.10']).quantity).toBe('12');
});

it('keeps a typed total when the quantity is corrected', () => {
  const line = typeAmounts(BLANK_LINE, ['quantity', '50'], ['lineTotal', '1.05'], ['quantity', '500']);

  expect(line).toMatchObject({unitPrice: '0.0021', lineTotal: '1.05'});
});

it('recomputes the total when a printed price is corrected', () => {
  expect(typeAmounts(PRINTED_LINE, ['unitPrice', '2.10'])).toMatchObject({quantity: '10', lineTotal: '21'});
});

it('keeps the printed price when a misread total is corrected to match it', () => {
  const line = {...BLANK_LINE, quantity: '4.36', unitPrice: '18.90', lineTotal: '32.40'};

  expect(typeAmounts(line, ['lineTotal', '82.40']).unitPrice).toBe('18.90');
});

it('leaves the price alone when the quantity is 0', () => {
  expect(typeAmounts({...PRINTED_LINE, quantity: '0'}, ['lineTotal', '5']).unitPrice).toBe('2');
});

it('leaves the other amounts alone when the text is no number', () => {
  expect(typeAmounts(PRINTED_LINE, ['quantity', 'ten'])).toMatchObject({unitPrice: '2', lineTotal: '20'});
});

it('applies the discount to the computed total', () => {
  expect(typeAmounts({...PRINTED_LINE, discountPct: '10'}, ['quantity', '5']).lineTotal).toBe('9');
});

it('gives a credit a negative total', () => {
  const line = typeAmounts({...BLANK_LINE, kind: 'credit'}, ['quantity', '2'], ['unitPrice', '3']);

  expect(toPricedLine(line).lineTotal).toBe('-6');
});

it('clears the low confidence of the edited field only', () => {
  const line = typeAmounts({...PRINTED_LINE, lowConfidenceFields: ['quantity', 'unit']}, ['quantity', '1']);

  expect(line.lowConfidenceFields).toEqual(['unit']);
});

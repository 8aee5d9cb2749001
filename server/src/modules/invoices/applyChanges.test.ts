import {describe, expect, it} from 'vitest';
import {applyChanges, createEmptyInvoice} from './applyChanges.ts';

const PACK = {quantity: '15', unit: 'kg'} as const;
const LINE = {
  id: 'line-1',
  rawDescription: 'Tomatos 2.5kg',
  quantity: '1',
  unit: 'case',
  unitPrice: '27',
  lineTotal: '27',
} as const;

/** The stored line has a pack size of 15 kg, both extracted and accepted. */
function changeDescription(rawDescription: string) {
  const stored = applyChanges(createEmptyInvoice({businessId: 'business-1', invoiceId: 'invoice-1'}), {
    lines: [{...LINE, packQuantity: PACK.quantity, packUnit: PACK.unit}],
  });
  const lines = stored.lines.map(line => ({...line, extractedPack: PACK}));
  return applyChanges({...stored, lines}, {lines: [{...LINE, rawDescription}]}).lines[0];
}

describe('a stored pack size', () => {
  it('outlasts a spelling correction', () => {
    expect(changeDescription('Tomatoes 2.5kg')).toMatchObject({extractedPack: PACK, packQuantity: '15'});
  });

  it('is dropped when the description states another size', () => {
    expect(changeDescription('Tomatos 2kg')).toMatchObject({extractedPack: null, packQuantity: null});
  });
});

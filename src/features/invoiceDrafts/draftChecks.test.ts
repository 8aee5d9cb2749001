import {Decimal} from '../../domain';
import {createBlankDraft, createBlankLine} from './createDraft';
import {explainDifference, getPriceIncreasePct} from './draftChecks';
import type {DraftLine} from './invoiceDraft';

const DRAFT = createBlankDraft('invoice-1', 'GBP');
const DELIVERY = {description: 'Delivery', amount: '7.50'};
const REBATE = {description: 'Rebate', amount: '-2.00'};

function createTomatoLine(unitPrice: string): DraftLine {
  const product = {id: 'product-1', name: 'Tomatoes', baseUnit: 'kg'} as const;
  return {
    ...createBlankLine('line-1'),
    product,
    previousPrice: '2',
    unit: 'kg',
    quantity: '1',
    unitPrice,
    lineTotal: unitPrice,
  };
}

describe('getPriceIncreasePct', () => {
  it('is null when the change equals the threshold', () => {
    const line = createTomatoLine('2.10');

    expect(getPriceIncreasePct(line, [line], '5')).toBeNull();
  });

  it('weights the lines of one product, as Confirm does', () => {
    const lines = [createTomatoLine('2.00'), createTomatoLine('2.40')];

    expect(getPriceIncreasePct(lines[0], lines, '0')).toBe('10');
  });
});

describe('explainDifference', () => {
  it('finds the one adjustment that equals the difference', () => {
    expect(explainDifference(DRAFT, new Decimal('7.5'), [REBATE, DELIVERY])).toMatchObject({
      adjustments: [DELIVERY],
    });
  });

  it('finds adjustments that add up to the difference', () => {
    expect(explainDifference(DRAFT, new Decimal('5.5'), [REBATE, DELIVERY])).toMatchObject({
      adjustments: [REBATE, DELIVERY],
    });
  });

  it('suspects tax-inclusive prices when the lines are over by the tax', () => {
    const draft = {...DRAFT, header: {...DRAFT.header, tax: '4.00'}};

    expect(explainDifference(draft, new Decimal('-4'), [])).toEqual({cause: 'taxIncluded'});
  });

  it('offers nothing for another difference', () => {
    expect(explainDifference(DRAFT, new Decimal('3'), [DELIVERY])).toBeUndefined();
  });
});

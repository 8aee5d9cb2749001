import {describe, expect, it} from 'vitest';
import {findDates} from './findDates.ts';

describe('findDates', () => {
  it.each([
    '2026-03-25',
    '25/03/2026',
    '25.03.26',
    '25/ 3/26',
    '25 03 2026',
    '03/25/2026',
    '25 March 2026',
    '25th March, 2026',
    'Mar 25, 2026',
    '25-MAR-26',
    '25 de marzo de 2026',
    '25 mars 2026',
    '25. März 2026',
    '25 marzo 2026',
    '25 de março de 2026',
    '25 mrt 2026',
    '25demarzode2026',
    '25/03/202614:05',
    '03/25726',
  ])('reads "%s"', text => {
    expect(findDates(text).map(date => date.dayFirst ?? date.monthFirst)).toEqual(['2026-03-25']);
  });

  it('reads a month whose l OCR took for 1', () => {
    expect(findDates('Ju1 02, 2026')).toMatchObject([{dayFirst: '2026-07-02'}]);
  });

  it('returns both readings of an ambiguous date', () => {
    expect(findDates('03/04/2026')).toMatchObject([{dayFirst: '2026-04-03', monthFirst: '2026-03-04'}]);
  });

  it.each(['31/02/2026', '01.02.03.04.05', '40-37-30', '1.234.56', '12 boxes 2026'])(
    'finds no date in "%s"',
    text => {
      expect(findDates(text)).toEqual([]);
    },
  );
});

import {describe, expect, it} from 'vitest';
import {readHeader} from '../../../../test/support/headers.ts';

describe('invoice date', () => {
  it('is not the due, order or delivery date', () => {
    const header = readHeader(`
      Order date:      14/03/2026
      Delivery date:   15/03/2026
      Due date:        30/03/2026
      Date:            16/03/2026`);

    expect(header.date).toBe('2026-03-16');
    expect(header.fieldConfidence.date).toBeGreaterThanOrEqual(0.7);
  });

  it('is read below its heading in a grid', () => {
    const header = readHeader(`
      Leverdatum     Factuurdatum     Vervaldatum
      14-03-2026     16-03-2026       30-03-2026`);

    expect(header.date).toBe('2026-03-16');
  });

  it('belongs to the invoice number before it, not to the delivery note', () => {
    const header = readHeader(`
      Lieferschein 771 vom 14.03.2026
      Rechnung 1204 vom 16.03.2026`);

    expect(header.date).toBe('2026-03-16');
  });

  it("is read from a letter's dateline", () => {
    expect(readHeader('Entrega: 18/03/2026\nSevilla, a 16 de marzo de 2026').date).toBe('2026-03-16');
  });

  it('is null when only a due date is printed', () => {
    expect(readHeader('Due date: 30/03/2026')).toMatchObject({date: null, fieldConfidence: {date: 0}});
  });

  it('is flagged when it is in the future', () => {
    const header = readHeader('Date: 25/12/2026', {today: '2026-10-20'});

    expect(header.date).toBe('2026-12-25');
    expect(header.fieldConfidence.date).toBeLessThan(0.7);
  });
});

describe('ambiguous date 03/04/2026', () => {
  it.each([
    {evidence: 'a Spanish page', text: 'Factura 12', expected: '2026-04-03'},
    {evidence: 'a British postcode', text: 'Leeds LS1 4AB', expected: '2026-04-03'},
    {evidence: 'an American address', text: 'Dayton, OH 45402', expected: '2026-03-04'},
    {evidence: 'another date of the page', text: 'Due date: 03/18/2026', expected: '2026-03-04'},
  ])('is resolved by $evidence', ({text, expected}) => {
    const header = readHeader(`${text}\nDate: 03/04/2026`);

    expect(header.date).toBe(expected);
    expect(header.fieldConfidence.date).toBeGreaterThanOrEqual(0.7);
  });

  it('is resolved by not being in the future', () => {
    expect(readHeader('Date: 03/04/2026', {today: '2026-03-10'}).date).toBe('2026-03-04');
  });

  it('does not take a customer ID for an address in Idaho', () => {
    expect(readHeader('Customer ID 30418\nDate: 03/04/2026').fieldConfidence.date).toBeLessThan(0.7);
  });

  it('is flagged without evidence', () => {
    expect(readHeader('Date: 03/04/2026').fieldConfidence.date).toBeLessThan(0.7);
  });
});

import {describe, expect, it} from 'vitest';
import {readHeader} from '../../../test/support/headers.ts';

describe('invoice number', () => {
  it.each([
    ['Invoice no:    INV-2041', 'INV-2041'],
    ['Invoice#2041', '2041'],
    ['Facture N°2041 du 16/03/2026', '2041'],
    ['FACTURE N2041', '2041'],
    ['Rechnung20417', '20417'],
    ['Fatura FT 2026A/311', 'FT 2026A/311'],
    ['Rechnung Nr. 2026 - 0815', '2026 - 0815'],
    ['Invoice no. 26-03-14', '26-03-14'],
    ['Albarán 7712', '7712'],
    ['INVNO.: 481206', '481206'],
    ['Factura: 26/01150', '26/01150'],
    ['Check #: 1085405     Pax: 2', '1085405'],
    ['BORDEREAU  DE LIVRAISON  N° 7712', '7712'],
    ['FACTURE N°    6104 28817', '6104 28817'],
    ['RechnungsnummerA/363', 'A/363'],
    ['Customer                  INV-2041', 'INV-2041'],
  ])('is read from "%s"', (text, expected) => {
    expect(readHeader(text).number).toBe(expected);
  });

  it('is read after a number sign whose O OCR took for 0', () => {
    expect(readHeader('INVOICE N0 : 18222', {source: 'ocr'}).number).toBe('18222');
  });

  it('is not the invoice that a credit note refers to', () => {
    expect(readHeader('AVOIR\n\nNuméro: AV412\n\nAvoir sur facture FC18221').number).toBe('AV412');
  });

  it('is not a customer, order, tax or telephone number', () => {
    const header = readHeader(`
      Tel no: 5550142
      VAT no: 417209355
      Customer no: 30418
      Order no: 77120
      No: 2041`);

    expect(header.number).toBe('2041');
  });

  it('is read below a heading of two rows', () => {
    const header = readHeader(`
      ACCOUNT     INVOICE     ORDER
      NUMBER      NUMBER      NUMBER
      30418       20417       77120`);

    expect(header.number).toBe('20417');
  });

  it('is read below headings that only a space separates', () => {
    const header = readHeader(`
      Customer no Invoice no Order no
      30418       20417      77120`);

    expect(header.number).toBe('20417');
  });

  it("is a credit note's own number, not that of the credited invoice", () => {
    expect(readHeader('Invoice no: 1987\nCredit note no: 2041').number).toBe('2041');
  });

  it('is flagged when the recogniser doubts a character', () => {
    expect(readHeader('Invoice no: 2041', {source: 'ocr', score: 0.5}).fieldConfidence.number).toBeLessThan(
      0.7,
    );
  });

  it('is located on the page', () => {
    const location = readHeader('Invoice no:    2041').fieldLocations.number;

    expect(location?.pageNumber).toBe(1);
    expect(location?.boundingBox.x).toBeCloseTo(150 / 1200);
  });
});

import {describe, expect, it} from 'vitest';
import {readMeaning} from './concepts.ts';

const listConcepts = (text: string, allowsMisspelling = false) =>
  [...readMeaning(text, allowsMisspelling).concepts].sort();

describe('readMeaning', () => {
  it.each([
    'Invoice date',
    'Date de facture',
    'Rechnungsdatum',
    'Factuurdatum',
    'Fecha factura',
    'Data fattura',
  ])('reads "%s" as invoice + date', text => {
    expect(listConcepts(text)).toEqual(['date', 'invoice']);
  });

  it.each(['INVOICENUMBER', 'I N V O I C E N U M B E R', 'lnv0ice number'])(
    'ignores the spacing and glyphs of "%s"',
    text => {
      expect(listConcepts(text)).toEqual(['invoice', 'number']);
    },
  );

  it('accepts one wrong letter only when allowsMisspelling is set', () => {
    expect(listConcepts('Rechnumg', true)).toEqual(['invoice']);
    expect(listConcepts('Rechnumg', false)).toEqual([]);
  });

  it('reads a term whose start is outside the photo', () => {
    expect(listConcepts('CTURA', true)).toEqual(['invoice']);
  });

  it('reads the known end of a compound', () => {
    expect(readMeaning('Sammelrechnung')).toMatchObject({concepts: new Set(['invoice']), unknownCount: 1});
  });

  it('does not divide an ordinary word into short terms', () => {
    expect(readMeaning('Lane onions')).toMatchObject({concepts: new Set(), unknownCount: 2});
  });
});

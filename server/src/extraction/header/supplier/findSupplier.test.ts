import {describe, expect, it} from 'vitest';
import {readHeader} from '../../../../test/support/headers.ts';

const PAGE_BODY = '\n'.repeat(40);

describe('supplier', () => {
  it('is not the labelled customer above it', () => {
    const header = readHeader(`
      Bill to:
      Mill House Ltd
      8 Mill Street

      
      Farrow Provisions
      12 Quarry Road
      Tel 01632 960111`);

    expect(header.supplierName).toBe('Farrow Provisions');
  });

  it.each([
    'MR. FIXIT (M) SDN BHD',
    '88 QUICK MART S/B',
    'MEGAON CO. (M) BHD',
    'Rossi Fratelli',
    'CHEF SUPPLY STORE',
  ])('is the whole of "%s"', name => {
    expect(readHeader(`${name}\n12 Jalan Besar`).supplierName).toBe(name);
  });

  it('is not the town of a dateline', () => {
    const header = readHeader(`
      Juan Pérez Molina           Granada, a 30 de noviembre de 2026
      NIF 24111222X`);

    expect(header.supplierName).toBe('Juan Pérez Molina');
  });

  it('is the company with a share capital, not the branch beside it', () => {
    const header = readHeader(`
      HALLES France                     HALLES LYON SUD
      5 rue des Prés                    55 rue du Port
      SAS au capital de 45 000 EUR      Tel 04 55 50 10 10`);

    expect(header.supplierName).toBe('HALLES France');
  });

  it('is read from the imprint in the footer', () => {
    const header = readHeader(`
      Casa Olmedo
      C/ Olivar, 3${PAGE_BODY}
      Almacenes Quintana, S.L. - CIF B12345678 - Avda. del Puerto 9, 46011 Valencia`);

    expect(header).toMatchObject({supplierName: 'Almacenes Quintana, S.L.', supplierTaxId: 'B12345678'});
  });

  it('is cut from an imprint whose separators OCR lost', () => {
    const header = readHeader(`Invoice${PAGE_BODY}Loxley Valley Farms357 Harbor Ave Tacoma WA 98411`);

    expect(header.supplierName).toBe('Loxley Valley Farms');
  });

  it('is the name that the mail domain repeats', () => {
    const header = readHeader(`
      Little Penrose                      Kestrel Larder
      8 Mill Street                       12 Quarry Road${PAGE_BODY}
      orders@kestrel-larder.example`);

    expect(header.supplierName).toBe('Kestrel Larder');
  });

  it('joins a name that is set on two rows', () => {
    expect(readHeader('Grupo Alimentario\nOlmedo S.L.\nC/ Olivar, 3').supplierName).toBe(
      'Grupo Alimentario Olmedo S.L.',
    );
  });

  it('is flagged when two parties are equally likely', () => {
    const header = readHeader(`
      Penrose Ltd                         Kestrel Ltd
      8 Mill Street                       12 Quarry Road`);

    expect(header.fieldConfidence.supplier).toBeLessThan(0.7);
  });

  it('is flagged when it is only a name and an address', () => {
    expect(readHeader('Penrose Ltd\n8 Mill Street').fieldConfidence.supplier).toBeLessThan(0.7);
  });

  it('is neither a misread title nor the customer below a misread label', () => {
    const text =
      'Fattuna\n\n\nDestinatrio\nLocanda Tosatto S.r.l.\n\n\n\n\nDispensa Lanzetti\nVia dei Mulini, 4';

    expect(readHeader(text, {source: 'ocr'}).supplierName).toBe('Dispensa Lanzetti');
  });

  it('is read from a legal notice', () => {
    const header = readHeader(
      `Factura${PAGE_BODY}Sus datos son tratados por Almacenes Quintana, S.L. para la facturación`,
    );

    expect(header.supplierName).toBe('Almacenes Quintana, S.L.');
  });

  it('is the shop at the top of a receipt, not the account below it', () => {
    const header = readHeader(
      'FARROW DEPOT #412\n12 Harbor Ave\nTacoma, WA 98411\nBLUE PENROSE INC\nTOTAL   12.00',
    );

    expect(header.supplierName).toBe('FARROW DEPOT');
  });

  it("does not take the customer's tax id", () => {
    const header = readHeader(`
      Almacenes Quintana S.L.             Cliente:
      Avda. del Puerto 9                  Casa Olmedo
                                          CIF B87654321`);

    expect(header.supplierTaxId).toBeNull();
  });
});

describe('supplier hints', () => {
  const TWO_PARTIES = `
    Penrose Ltd                         Kestrel Provisions Ltd
    8 Mill Street                       12 Quarry Road
    VAT no. GB 111 2222 33              VAT no. GB 417 2093 55`;

  it("exclude the business's own name and tax id", () => {
    expect(readHeader(TWO_PARTIES, {businessName: 'Penrose'})).toMatchObject({
      supplierName: 'Kestrel Provisions Ltd',
      supplierTaxId: 'GB417209355',
    });
  });

  it('give the stored name of the supplier with the printed tax id', () => {
    const knownSuppliers = [{name: 'Veg man', taxId: '417209355'}];

    expect(readHeader(TWO_PARTIES, {businessName: 'Penrose', knownSuppliers}).supplierName).toBe('Veg man');
  });

  it('correct a misread letter of a known name', () => {
    const knownSuppliers = [{name: 'Kestrel Provisions', taxId: null}];

    expect(readHeader('Kestrel Provisiona Ltd', {source: 'ocr', knownSuppliers}).supplierName).toBe(
      'Kestrel Provisions',
    );
  });

  it('do not replace a different name in a text layer', () => {
    const knownSuppliers = [{name: 'Hartley Provisions', taxId: null}];

    expect(readHeader('Harley Provisions', {knownSuppliers}).supplierName).toBe('Harley Provisions');
  });
});

import {describe, expect, it} from 'vitest';
import {readHeader} from '../../../test/support/headers.ts';

describe('isInvoice', () => {
  it('accepts a receipt without a title', () => {
    expect(readHeader('Corner Shop\nTOTAL   12.40\nCASH    20.00', {lineSum: '12.40'}).isInvoice).toBe(true);
  });

  it('accepts a delivery note with prices and no total', () => {
    expect(readHeader('Delivery note 771', {lineSum: '80', verifiedLineCount: 3}).isInvoice).toBe(true);
  });

  it('accepts a receipt whose total is torn off', () => {
    expect(readHeader('Corner Shop\n26/01/26 14:39', {lineSum: '12.40', lineCount: 3}).isInvoice).toBe(true);
  });

  it('rejects a quotation that states payment terms', () => {
    const text = 'QUOTATION\nSubtotal  100.00\nVAT        20.00\nTotal     120.00\nPayment terms: 30 days';

    expect(readHeader(text, {lineSum: '100', verifiedLineCount: 2}).isInvoice).toBe(false);
  });

  it('accepts a last page without lines', () => {
    const text = 'Invoice 2041   Page 2 of 2\nSubtotal  100.00\nVAT        20.00\nTotal     120.00';

    expect(readHeader(text).isInvoice).toBe(true);
  });

  it('accepts a receipt that sells a menu', () => {
    const text = 'Corner Cafe\nLunch menu   12.00\nTOTAL   12.00\nVAT incl.   2.00\nCARD    12.00';

    expect(readHeader(text, {lineSum: '12'}).isInvoice).toBe(true);
  });

  it('accepts the first part of a long receipt', () => {
    expect(readHeader('Farrow Depot\n26/01/2026 14:39\nSUBTOTAL   46.51', {lineSum: '46.51'}).isInvoice).toBe(
      true,
    );
  });

  it('accepts a first page with a field for the purchase order', () => {
    const text = 'PURCHASE ORDER     ROUTE\n\nINVOICE NUMBER\n20417';

    expect(readHeader(text, {lineSum: '80', verifiedLineCount: 3}).isInvoice).toBe(true);
  });

  it('rejects a menu', () => {
    expect(readHeader('The Mill\nSoup     6.50\nPie     16.00', {lineSum: '22.50'}).isInvoice).toBe(false);
  });

  it('rejects a price list whose case prices are products', () => {
    const text = 'Price list no. 12\nDate: 16/03/2026\nQty    Item    Price    Total';

    expect(readHeader(text, {lineSum: '80', verifiedLineCount: 5}).isInvoice).toBe(false);
  });

  it.each(['Statement of account', 'Farrow Provisions'])('rejects a list of invoices under "%s"', title => {
    const text = `${title}
      Date          Details          Amount    Balance
      14/03/2026    Invoice 2041     100.00     100.00
      18/03/2026    Invoice 2077      50.00     150.00
      25/03/2026    Invoice 2102      25.00     175.00
                    Total            175.00`;

    expect(readHeader(text, {lineSum: '175'}).isInvoice).toBe(false);
  });

  it('rejects a business card', () => {
    expect(readHeader('Farrow Provisions Ltd\n12 Quarry Road\nTel 01632 960111').isInvoice).toBe(false);
  });

  it('rejects a page without text', () => {
    expect(readHeader('').isInvoice).toBe(false);
  });
});

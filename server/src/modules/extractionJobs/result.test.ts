import {describe, expect, it, vi} from 'vitest';
import {createBusiness, getBody} from '../../../test/support/clients.ts';
import {
  buildExtractedLine,
  buildExtractionResult,
  PHOTO,
  scanInvoice,
  startTestWorker,
  uploadPhoto,
  waitForExtraction,
} from '../../../test/support/extraction.ts';
import {buildLine, createSupplier, updateInvoice} from '../../../test/support/invoices.ts';

describe('an extraction result', () => {
  it('reaches review with confidences, boxes and proposals, at version 1', async () => {
    const invoice = await scanInvoice(await createBusiness());

    expect(invoice).toMatchObject({
      status: 'review',
      version: 1,
      newSupplier: {name: 'Greenfield Produce'},
      fieldConfidence: {number: 0.9},
      pages: [{pageNumber: 1, width: 40, height: 60}],
      lines: [{confidence: 0.5, pageNumber: 1, boundingBox: {y: 0.4}, newProduct: {name: 'Tomatoes'}}],
    });
  });

  it('serves its page images', async () => {
    const business = await createBusiness();
    const {id} = await scanInvoice(business);

    const response = await business.get(`/invoices/${id}/pages/1`).expect('Content-Type', 'image/jpeg');

    expect(response.body).toEqual(PHOTO);
  });

  it('is read with the business and its suppliers as hints', async () => {
    const business = await createBusiness({name: 'Bar Sol', currency: 'EUR'});
    await createSupplier(business, {name: 'Dale Dairy'});
    const extractInvoice = vi.fn(async () => buildExtractionResult());
    await startTestWorker(extractInvoice);

    await waitForExtraction(business, await uploadPhoto(business));

    const [files, hints] = extractInvoice.mock.calls[0];
    expect(files).toEqual([PHOTO]);
    expect(hints).toMatchObject({
      businessName: 'Bar Sol',
      businessCurrency: 'EUR',
      knownSuppliers: [{name: 'Dale Dairy'}],
    });
  });

  it('never proposes the business as the supplier', async () => {
    const invoice = await scanInvoice(await createBusiness({name: 'Bar Sol'}), {
      supplierName: 'BAR SOL S.L.',
    });

    expect(invoice).toMatchObject({supplierId: null, newSupplier: null, fieldConfidence: {supplier: 0}});
  });

  it("keeps the business's currency and flags another printed one", async () => {
    const invoice = await scanInvoice(await createBusiness({currency: 'GBP'}), {currency: 'EUR'});

    expect(invoice).toMatchObject({currency: 'GBP', printedCurrency: 'EUR', fieldConfidence: {currency: 0}});
  });

  it('has values past the limits replaced and flagged', async () => {
    const lines = [buildExtractedLine({rawDescription: 'TOMA\0TOES', unitPrice: '5012345678900'})];

    const invoice = await scanInvoice(await createBusiness(), {date: '2025-02-30', total: 'NaN', lines});

    expect(invoice).toMatchObject({
      date: null,
      total: null,
      fieldConfidence: {date: 0, total: 0},
      lines: [{rawDescription: 'TOMA TOES', unitPrice: '0', fieldConfidence: {unitPrice: 0}}],
    });
  });

  it('fails with more than 500 lines', async () => {
    const invoice = await scanInvoice(await createBusiness(), {lines: Array(501).fill(buildExtractedLine())});

    expect(invoice).toMatchObject({status: 'failed', failureReason: 'too_many_lines', lines: []});
  });

  it('flags a pack size column that differs from the accepted one', async () => {
    const business = await createBusiness();
    const scanCase = packQuantity =>
      scanInvoice(business, {lines: [buildExtractedLine({unit: 'case', packQuantity, packUnit: 'kg'})]});
    await getBody(business.post(`/invoices/${(await scanCase('15')).id}/confirm`));

    const {lines} = await scanCase('12');

    expect(lines).toMatchObject([
      {product: {name: 'Tomatoes'}, packQuantity: null, proposedPack: {quantity: '12'}},
    ]);
  });

  it('prices per piece when only a column counts the pieces, and writes no price for an unaccepted count', async () => {
    const business = await createBusiness();
    const confirmPack = async packQuantity => {
      const lines = [
        buildExtractedLine({rawDescription: 'Cups', unit: 'unit', packQuantity, packUnit: 'unit'}),
      ];
      const {id} = await scanInvoice(business, {lines});
      return (await getBody(business.post(`/invoices/${id}/confirm`))).pricePoints;
    };

    expect([await confirmPack('50'), await confirmPack('100')]).toMatchObject([
      [{normalizedPrice: '0.04'}],
      [],
    ]);
  });
});

describe('saving an extracted line', () => {
  it('keeps its box and the confidence of unchanged fields', async () => {
    const business = await createBusiness();
    const invoice = await scanInvoice(business);

    const {lines} = await updateInvoice(business, invoice, {
      lines: [buildLine({id: invoice.lines[0].id, unitPrice: '2.10'})],
    });

    expect(lines).toMatchObject([{boundingBox: {y: 0.4}, fieldConfidence: {quantity: 0.6, unitPrice: 1}}]);
  });

  it('with isChecked sets its confidence to 1', async () => {
    const business = await createBusiness();
    const invoice = await scanInvoice(business);

    const {lines} = await updateInvoice(business, invoice, {lines: [{...invoice.lines[0], isChecked: true}]});

    expect(lines).toMatchObject([{confidence: 1}]);
  });
});

import {createInvoice, createLine} from '../../../jest/invoiceFixtures';
import {createBlankDraft, createBlankLine, createDraft} from './createDraft';
import {editHeader} from './draftEdits';
import {toInvoiceUpdate, toPreviewRequest} from './draftRequests';
import type {DraftLine} from './invoiceDraft';
import {setDescription, setUntracked} from './lineEdits';

const TYPED_LINE = setDescription(createBlankLine('line-1'), 'TOMATO VINE');

function createDraftWithLine(line: DraftLine) {
  return {...createBlankDraft('invoice-1', 'GBP'), lines: [line]};
}

it('saves the product proposed for a line typed offline', () => {
  const {lines} = toInvoiceUpdate(createDraftWithLine(TYPED_LINE), []);

  expect(lines).toMatchObject([{newProduct: {name: 'Tomato vine'}}]);
});

it('leaves a line typed offline to the server when its description is a known alias', () => {
  const {lines} = toInvoiceUpdate(createDraftWithLine(TYPED_LINE), [{aliases: ['tomato vine']}]);

  expect(lines?.[0]).not.toHaveProperty('newProduct');
});

it('asks a preview to match a line that the user has not chosen a product for', () => {
  expect(toPreviewRequest(createDraftWithLine(TYPED_LINE)).lines?.[0]).not.toHaveProperty('productId');
});

it('keeps an untracked line untracked in a preview', () => {
  const {lines} = toPreviewRequest(createDraftWithLine(setUntracked(TYPED_LINE)));

  expect(lines).toMatchObject([{productId: null, newProduct: null}]);
});

it('keeps a line that was saved untracked out of the matching of a preview', () => {
  const invoice = createInvoice({lines: [createLine({productId: null, product: null})]});

  const {lines} = toPreviewRequest(createDraft(invoice));

  expect(lines).toMatchObject([{productId: null, newProduct: null}]);
});

describe('a save before the preview for another supplier arrives', () => {
  const SUPPLIER_CHANGE = {supplier: {id: 'supplier-2', name: 'Dale Dairy'}};
  const MATCHED_LINE: DraftLine = {
    ...TYPED_LINE,
    unit: 'case',
    product: {id: 'product-1', name: 'Tomatoes', baseUnit: 'kg'},
    newProduct: null,
    matchSource: 'server',
    pack: {quantity: '5', unit: 'kg'},
  };

  it('leaves the product and the remembered pack size to the server', () => {
    const draft = editHeader(createDraftWithLine(MATCHED_LINE), SUPPLIER_CHANGE);

    const [line] = toInvoiceUpdate(draft, [{aliases: ['tomato vine']}]).lines ?? [];

    expect([line.productId, line.packQuantity]).toEqual([undefined, undefined]);
  });

  it('keeps a pack size that the user typed', () => {
    const draft = editHeader(createDraftWithLine({...MATCHED_LINE, packText: '5 kg'}), SUPPLIER_CHANGE);

    expect(toInvoiceUpdate(draft, []).lines).toMatchObject([{packQuantity: '5'}]);
  });
});

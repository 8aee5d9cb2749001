import {createBlankLine} from './createDraft';
import {getDraftLineErrors} from './draftErrors';
import type {DraftLine} from './invoiceDraft';
import {
  acceptPack,
  setDescription,
  setKind,
  setNewProduct,
  setPackText,
  setProduct,
  setUnit,
} from './lineEdits';

const TOMATOES = {id: 'product-1', name: 'Tomatoes', baseUnit: 'kg'} as const;
const LOCATION = {pageNumber: 1, boundingBox: {x: 0, y: 0, width: 1, height: 0.1}};
const BLANK_LINE = createBlankLine('line-1');
const CASE_LINE: DraftLine = {...BLANK_LINE, quantity: '1', unit: 'case'};

it('proposes a new product with the pack size in a typed description', () => {
  expect(setDescription(CASE_LINE, 'CHOPPED TOMATOES 6x2.5kg')).toMatchObject({
    newProduct: {name: 'Chopped tomatoes', baseUnit: 'kg'},
    pack: {quantity: '15', unit: 'kg'},
  });
});

it('keeps the product of an extracted line whose spelling is corrected', () => {
  const line: DraftLine = {...BLANK_LINE, product: TOMATOES, matchSource: 'server', location: LOCATION};

  expect(setDescription(line, 'Tomatoes vine').product).toEqual(TOMATOES);
});

it('drops the automatic match of a typed line when typing continues', () => {
  const line: DraftLine = {...BLANK_LINE, product: TOMATOES, matchSource: 'server'};

  expect(setDescription(line, 'Tomatoes, cherry').product).toBeNull();
});

it('keeps the name of a chosen new product when the description changes', () => {
  expect(setDescription(setNewProduct(BLANK_LINE, 'Basil'), 'BSL BNCH').newProduct?.name).toBe('Basil');
});

it('moves the base unit of a new product with the unit', () => {
  expect(setUnit(setNewProduct(BLANK_LINE, 'Saffron'), 'g').newProduct?.baseUnit).toBe('kg');
});

it('fills a blank line from the chosen product', () => {
  expect(setProduct(BLANK_LINE, TOMATOES)).toMatchObject({rawDescription: 'Tomatoes', unit: 'kg'});
});

it('does not accept the printed pack size for a known product unasked', () => {
  const line = setProduct(setDescription(CASE_LINE, 'Tomatoes 6x2.5kg'), TOMATOES);

  expect(line).toMatchObject({pack: null, proposedPack: {quantity: '15', unit: 'kg'}});
});

describe('a changed description', () => {
  const PACK = {quantity: '15', unit: 'kg'} as const;
  const PRINTED_LINE = setDescription({...CASE_LINE, location: LOCATION}, 'Tomatos 6x2.5kg');
  const ACCEPTED_LINE = acceptPack(setProduct(PRINTED_LINE, TOMATOES), PACK, '15 kg');

  it('withdraws the accepted pack size when it states another', () => {
    expect(setDescription(ACCEPTED_LINE, 'Tomatos 6x2kg')).toMatchObject({
      pack: null,
      proposedPack: {quantity: '12', unit: 'kg'},
    });
  });

  it('keeps the accepted pack size when only the spelling changes', () => {
    expect(setDescription(ACCEPTED_LINE, 'Tomatoes 6x2.5kg').pack).toEqual(PACK);
  });

  it('keeps a pack size that was typed instead of the printed one', () => {
    const line = setPackText(ACCEPTED_LINE, '10 kg');

    expect(setDescription(line, 'Tomatos 6x2kg').pack).toEqual({quantity: '10', unit: 'kg'});
  });

  it('gives a named new product the corrected size', () => {
    const line = setNewProduct(PRINTED_LINE, 'Tinned tomatoes');

    expect(setDescription(line, 'Tomatos 6x2kg').pack).toEqual({quantity: '12', unit: 'kg'});
  });

  it('keeps a size from a column of its own when only the spelling changes', () => {
    const line = {...PRINTED_LINE, rawDescription: 'Tomatos 2.5kg'};

    expect(setDescription(line, 'Tomatoes 2.5kg').pack).toEqual(PACK);
  });
});

it('withdraws the accepted pack size when the unit changes', () => {
  const line = setPackText({...CASE_LINE, product: TOMATOES}, '15 kg');

  expect(setUnit(line, 'unit').pack).toBeNull();
});

it.each([
  ['6 x 2,5 kg', {quantity: '15', unit: 'kg'}],
  ['500g', {quantity: '500', unit: 'g'}],
  ['12 units', {quantity: '12', unit: 'unit'}],
  ['15', {quantity: '15', unit: 'kg'}],
])('reads the pack size "%s" of a product priced per kg', (text, expected) => {
  expect(setPackText({...CASE_LINE, product: TOMATOES}, text).pack).toEqual(expected);
});

it('reports a pack size that cannot be read', () => {
  expect(getDraftLineErrors(setPackText(CASE_LINE, 'a big box')).pack).toMatch(/Enter a size/);
});

it('stops tracking a line that becomes a fee', () => {
  expect(setKind({...BLANK_LINE, product: TOMATOES}, 'charge').product).toBeNull();
});

it('forgets an unreadable pack size when the line becomes a fee, whose editor has no such field', () => {
  expect(getDraftLineErrors(setKind(setPackText(CASE_LINE, 'box'), 'charge')).pack).toBeUndefined();
});

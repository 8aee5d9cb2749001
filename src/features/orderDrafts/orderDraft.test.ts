import {createGuideItem, createOrder, createOrderLine} from '../../../jest/orderFixtures';
import {addLines, createGuideLine, refreshPrices, setLine} from './draftLines';
import {changeSupplier, createDraftFromOrder, duplicateOrder} from './orderDraft';

const DRAFT = createDraftFromOrder(createOrder());

it('removes a line whose quantity is 0', () => {
  expect(setLine(DRAFT, {...DRAFT.lines[0], quantity: '0'}).lines).toEqual([]);
});

it('keeps the quantity of a line that is added again', () => {
  const {lines} = addLines(DRAFT, [createGuideLine(createGuideItem({medianQuantity: '3'}))]);

  expect(lines).toMatchObject([{quantity: '12'}]);
});

it('edits one of two lines of the same product', () => {
  const draft = createDraftFromOrder(
    createOrder({lines: [createOrderLine(), createOrderLine({unit: 'case'})]}),
  );

  expect(setLine(draft, {...draft.lines[1], quantity: '2'}).lines).toMatchObject([
    {quantity: '12'},
    {quantity: '2'},
  ]);
});

it('prices a line from the guide, in the ordered unit', () => {
  const guide = new Map([['tomatoes', createGuideItem({normalizedPrice: '3'})]]);

  expect(refreshPrices([{...DRAFT.lines[0], unit: 'g'}], guide)).toMatchObject([{lastKnownPrice: '0.003'}]);
});

it('keeps the stored price while the guide is unavailable', () => {
  expect(refreshPrices(DRAFT.lines, undefined)).toMatchObject([{lastKnownPrice: '2.10'}]);
});

it('drops the previous supplier’s prices', () => {
  expect(changeSupplier(DRAFT, {id: 'moor', name: 'Moor Farm'}).lines).toMatchObject([
    {lastKnownPrice: null},
  ]);
});

it('gives a duplicate no version, number or delivery date', () => {
  const duplicate = duplicateOrder(createOrder({deliveryDate: '2026-03-02'}), 'copy');

  expect(duplicate).toMatchObject({id: 'copy', version: null, number: null, deliveryDate: null});
});

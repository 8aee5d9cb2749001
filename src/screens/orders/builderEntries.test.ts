import {createGuideItem} from '../../../jest/orderFixtures';
import {createGuideLine} from '../../features/orderDrafts/draftLines';
import type {OrderDraftLine} from '../../features/orderDrafts/orderDraft';
import {listBuilderEntries} from './builderEntries';

const TOMATOES = createGuideItem({productId: 'tomatoes'});
const LEMONS = createGuideItem({productId: 'lemons'});
const SAFFRON = createGuideItem({productId: 'saffron', isRegular: false});
const RARE_ITEMS = [1, 2, 3, 4, 5, 6, 7].map(index =>
  createGuideItem({productId: `rare${index}`, isRegular: false}),
);

function listKeys(
  lines: OrderDraftLine[],
  {items = [TOMATOES, LEMONS, SAFFRON], pinnedKeys = [] as string[], isExpanded = false} = {},
) {
  const guide = new Map(items.map(item => [item.productId, item]));
  return listBuilderEntries(lines, guide, {pinnedKeys, isExpanded}).map(entry => entry.key);
}

it('keeps an ordered product at its position in the guide', () => {
  expect(listKeys([createGuideLine(LEMONS)])).toEqual([
    'regular',
    'tomatoes',
    'lemons',
    'occasional',
    'saffron',
  ]);
});

it('lists a line outside the guide first', () => {
  expect(listKeys([createGuideLine(LEMONS)], {items: [TOMATOES]})).toEqual([
    'added',
    'lemons',
    'regular',
    'tomatoes',
  ]);
});

it('lists a pinned line first, and only once', () => {
  const keys = listKeys([createGuideLine(SAFFRON)], {pinnedKeys: ['saffron']});

  expect(keys).toEqual(['added', 'saffron', 'regular', 'tomatoes', 'lemons']);
});

it('collapses occasional products to 5, plus those that are ordered', () => {
  const keys = listKeys([createGuideLine(RARE_ITEMS[6])], {items: RARE_ITEMS});

  expect(keys).toEqual(['occasional', 'rare1', 'rare2', 'rare3', 'rare4', 'rare5', 'rare7']);
});

it('lists every occasional product when isExpanded', () => {
  expect(listKeys([], {items: RARE_ITEMS, isExpanded: true})).toContain('rare7');
});

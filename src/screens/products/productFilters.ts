import type {Category, Product} from '../../services/generatedApi';
import {matchesSearch} from '../../utils/text';

export const ALL_FILTER_KEY = 'all';
export const UNCATEGORIZED_FILTER_KEY = 'uncategorized';
const ARCHIVED_FILTER_KEY = 'archived';

export interface ProductFilter<Item> {
  /** A category's id, or one of the keys above. */
  key: string;
  label: string;
  products: Item[];
}

/** The filters that have products: all, each category, uncategorised, and archived. "All" is always first. */
export function createProductFilters<Item extends Product>(
  products: Item[],
  categories: Category[],
): ProductFilter<Item>[] {
  const activeProducts = products.filter(product => !product.archived);
  const selectByCategory = (categoryId: string | null): Item[] =>
    activeProducts.filter(product => product.categoryId === categoryId);
  const optionalFilters = [
    ...categories.map(({id, name}) => ({key: id, label: name, products: selectByCategory(id)})),
    {key: UNCATEGORIZED_FILTER_KEY, label: 'Uncategorised', products: selectByCategory(null)},
    {key: ARCHIVED_FILTER_KEY, label: 'Archived', products: products.filter(product => product.archived)},
  ];
  return [
    {key: ALL_FILTER_KEY, label: 'All', products: activeProducts},
    ...optionalFilters.filter(filter => filter.products.length > 0),
  ];
}

/** Matches the name, the aliases and the supplier of the last price. */
export function searchProducts<Item extends Product>(products: Item[], search: string): Item[] {
  if (search.trim() === '') return products;
  return products.filter(({name, aliases, lastPrice}) =>
    matchesSearch([name, ...aliases, lastPrice?.supplierName].join(' '), search),
  );
}

/** The first item with the lowest finite cost. */
export function findMinimum<Item>(items: Iterable<Item>, getCost: (item: Item) => number): Item | undefined {
  let best: Item | undefined;
  let bestCost = Infinity;
  for (const item of items) {
    const cost = getCost(item);
    if (cost < bestCost) [best, bestCost] = [item, cost];
  }
  return best;
}

export function findMaximum<Item>(items: Iterable<Item>, getScore: (item: Item) => number): Item | undefined {
  return findMinimum(items, item => -getScore(item));
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** The fraction of `items` that satisfy `predicate`; 0 for an empty list. */
export function getFraction<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  return items.filter(predicate).length / Math.max(1, items.length);
}

/** The most frequent value. */
export function findMode<Value>(values: readonly Value[]): Value | undefined {
  return findMaximum(new Set(values), value => values.filter(other => other === value).length);
}

import type {Product} from '../../services/generatedApi';

export type GroupedRow =
  | {type: 'group'; key: string; title: string; productIds: string[]}
  | {type: 'product'; key: string; product: Product};

/** Groups by the supplier of the last price, the largest group first: a supplier's products often share a category. */
export function groupBySupplier(products: Product[]): GroupedRow[] {
  const groups = new Map<string, {title: string; members: Product[]}>();
  for (const product of products) {
    const key = product.lastPrice?.supplierId ?? 'none';
    const group = groups.get(key) ?? {
      title: product.lastPrice?.supplierName ?? 'No supplier yet',
      members: [],
    };
    group.members.push(product);
    groups.set(key, group);
  }
  return [...groups]
    .sort(([, a], [, b]) => b.members.length - a.members.length)
    .flatMap(([key, {title, members}]): GroupedRow[] => [
      {type: 'group', key, title, productIds: members.map(({id}) => id)},
      ...members.map(product => ({type: 'product' as const, key: product.id, product})),
    ]);
}

import type {BusinessScope} from '../../src/http/access.ts';
import {createCategory} from '../../src/modules/categories/service.ts';
import {createProduct} from '../../src/modules/products/service.ts';
import {createSupplier} from '../../src/modules/suppliers/service.ts';
import {DEMO_SUPPLIERS, type DemoItem, type DemoSupplier} from './demoSuppliers.ts';

export interface DemoCatalog {
  getSupplierId(supplier: DemoSupplier): string;
  getProductId(item: DemoItem): string;
}

export async function seedCatalog(scope: BusinessScope): Promise<DemoCatalog> {
  const idsByName = new Map<string, string>();
  const getId = (name: string): string => {
    const id = idsByName.get(name);
    if (!id) throw new Error(`no demo record has the name "${name}"`);
    return id;
  };

  for (const {details, categoryName, items} of DEMO_SUPPLIERS) {
    if (!idsByName.has(categoryName))
      idsByName.set(categoryName, (await createCategory(scope, {name: categoryName})).id);
    const categoryId = getId(categoryName);
    idsByName.set(details.name, (await createSupplier(scope, {...details, categoryIds: [categoryId]})).id);
    for (const {productName: name, pack, unit} of items.filter(item => !idsByName.has(item.productName))) {
      idsByName.set(name, (await createProduct(scope, {name, baseUnit: pack?.unit ?? unit, categoryId})).id);
    }
  }
  return {
    getSupplierId: supplier => getId(supplier.details.name),
    getProductId: item => getId(item.productName),
  };
}

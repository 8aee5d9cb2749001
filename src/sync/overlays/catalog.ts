import {getDefaultChannel} from '../../domain';
import type {Category, Product, Supplier} from '../../services/generatedApi';
import {findName, type Overlay} from './overlay';

export const categoryOverlay: Overlay<Category> = {
  create(write) {
    if (write.operation !== 'createCategory' && write.operation !== 'createCategories') return [];
    if (write.reply !== undefined) return 'items' in write.reply ? write.reply.items : [write.reply];
    const bodies = write.operation === 'createCategory' ? [write.args.body] : write.args.body.categories;
    return bodies.flatMap(({id, name}) =>
      id === undefined ? [] : [{id, name, businessId: write.businessId, productCount: 0}],
    );
  },

  update(category, write) {
    if (write.operation === 'deleteCategory' && write.args.id === category.id) return null;
    if (write.operation === 'updateCategory' && write.args.id === category.id)
      return {...category, ...write.args.body};
    return category;
  },
};

export const supplierOverlay: Overlay<Supplier> = {
  create(write) {
    if (write.operation !== 'createSupplier' || write.args.body.id === undefined) return [];
    const {body} = write.args;
    return [
      write.reply ?? {
        businessId: write.businessId,
        contactName: null,
        phone: null,
        taxId: null,
        preferredChannel: getDefaultChannel(body),
        categoryIds: [],
        archived: false,
        lastInvoiceDate: null,
        ...body,
        id: write.args.body.id,
        email: body.email || null,
      },
    ];
  },

  update(supplier, write) {
    if (write.operation === 'deleteSupplier' && write.args.id === supplier.id) return null;
    if (write.operation !== 'updateSupplier' || write.args.id !== supplier.id) return supplier;
    const updated = {...supplier, ...(write.reply ?? write.args.body)};
    return {...updated, email: updated.email || null};
  },
};

export function createProductOverlay(categories: Category[]): Overlay<Product> {
  function setCategory<Value extends Product>(product: Value, categoryId: string | null): Value {
    return {...product, categoryId, categoryName: findName(categories, categoryId) ?? null};
  }

  return {
    create(write) {
      if (write.operation !== 'createProduct' || write.args.body.id === undefined) return [];
      const {id, name, baseUnit, categoryId = null, archived = false} = write.args.body;
      const product = {
        id,
        name,
        baseUnit,
        archived,
        businessId: write.businessId,
        aliases: [],
        lastPrice: null,
      };
      return [
        write.reply ?? {...product, categoryId, categoryName: findName(categories, categoryId) ?? null},
      ];
    },

    update(product, write) {
      switch (write.operation) {
        case 'deleteProduct':
          return write.args.id === product.id ? null : product;
        case 'updateProduct': {
          if (write.args.id !== product.id) return product;
          if (write.reply !== undefined) return {...product, ...write.reply};
          // Cached prices are per the old base unit, so a new one waits for the server.
          const {baseUnit, categoryId, ...fields} = write.args.body;
          const updated = {
            ...product,
            ...fields,
            baseUnit: product.lastPrice ? product.baseUnit : (baseUnit ?? product.baseUnit),
          };
          return categoryId === undefined ? updated : setCategory(updated, categoryId);
        }
        case 'assignCategory':
          return write.args.body.productIds.includes(product.id)
            ? setCategory(product, write.args.body.categoryId)
            : product;
        case 'updateCategory':
          return write.args.id === product.categoryId
            ? {...product, categoryName: write.args.body.name}
            : product;
        case 'deleteCategory':
          return write.args.id === product.categoryId ? setCategory(product, null) : product;
        default:
          return product;
      }
    },
  };
}

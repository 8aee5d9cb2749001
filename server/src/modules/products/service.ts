import {randomUUID} from 'node:crypto';
import {areUnitsConvertible} from '../../domain/units.ts';
import type {BusinessScope} from '../../http/access.ts';
import {ApiError, createValidationError} from '../../http/errors.ts';
import {runBusinessWrite} from '../businesses/businessWrite.ts';
import {assertCategoriesExist} from '../categories/service.ts';
import {recomputeMergedPrices, recomputeProductPrices} from '../prices/service.ts';
import {
  deleteProductRow,
  insertProducts,
  isProductInUse,
  moveProductReferences,
  selectProductById,
  selectResolvedProducts,
  updateProductCategories,
  updateProductRow,
  type ProductRow,
} from './queries.ts';
import {getProduct, getProductRow} from './readService.ts';
import type {CategoryAssignment, Product, ProductCreation, ProductUpdate} from './schemas.ts';

export function createProduct(scope: BusinessScope, creation: ProductCreation): Promise<Product> {
  const {id = randomUUID(), categoryId} = creation;
  return runBusinessWrite(scope, async (client, business) => {
    if (categoryId) await assertCategoriesExist(client, business.id, [categoryId], 'categoryId');
    await insertProducts(client, business.id, [{...creation, id}]);
    return getProduct(client, business.id, id);
  });
}

export function updateProduct(scope: BusinessScope, id: string, update: ProductUpdate): Promise<Product> {
  return runBusinessWrite(scope, async (client, business) => {
    const product = await getProductRow(client, business.id, id);
    if (update.categoryId)
      await assertCategoriesExist(client, business.id, [update.categoryId], 'categoryId');
    await updateProductRow(client, business.id, {...product, ...update});
    if (update.baseUnit && update.baseUnit !== product.baseUnit) {
      await recomputeProductPrices(client, business.id, product.id);
    }
    return getProduct(client, business.id, product.id);
  });
}

export function deleteProduct(scope: BusinessScope, id: string): Promise<void> {
  return runBusinessWrite(scope, async (client, business) => {
    const product = await getProductRow(client, business.id, id);
    if (await isProductInUse(client, business.id, product.id)) {
      throw new ApiError(
        'record_in_use',
        `product ${product.id} has invoice or order lines; set archived instead`,
      );
    }
    await deleteProductRow(client, business.id, product.id);
  });
}

export function assignCategory(
  scope: BusinessScope,
  {productIds, categoryId}: CategoryAssignment,
): Promise<void> {
  return runBusinessWrite(scope, async (client, business) => {
    if (categoryId) await assertCategoriesExist(client, business.id, [categoryId], 'categoryId');
    const products = await selectResolvedProducts(client, business.id, productIds);
    const missingIndex = productIds.findIndex(id => !products.has(id));
    if (missingIndex >= 0) {
      const message = `product ${productIds[missingIndex]} does not exist`;
      throw createValidationError([{path: `productIds.${missingIndex}`, code: 'not_found', message}]);
    }
    const resolvedIds = [...products.values()].map(product => product.id);
    await updateProductCategories(client, business.id, resolvedIds, categoryId);
  });
}

function assertMergeable(
  source: ProductRow,
  target: ProductRow | null,
  targetId: string,
): asserts target is ProductRow {
  if (!target) {
    throw createValidationError([
      {path: 'targetId', code: 'not_found', message: `product ${targetId} does not exist`},
    ]);
  }
  if (target.id === source.id) {
    throw createValidationError([
      {path: 'targetId', code: 'duplicate', message: `product ${targetId} is the source product`},
    ]);
  }
  if (!areUnitsConvertible(source.baseUnit, target.baseUnit)) {
    const message = `baseUnit ${source.baseUnit} does not convert to ${target.baseUnit}`;
    throw createValidationError([{path: 'targetId', code: 'invalid', message}]);
  }
}

export function mergeProduct(scope: BusinessScope, sourceId: string, targetId: string): Promise<Product> {
  return runBusinessWrite(scope, async (client, business) => {
    const source = await getProductRow(client, business.id, sourceId);
    const target = await selectProductById(client, business.id, targetId);
    assertMergeable(source, target, targetId);
    await moveProductReferences(client, business.id, source.id, target.id);
    await updateProductRow(client, business.id, {
      ...target,
      categoryId: target.categoryId ?? source.categoryId,
      archived: target.archived && source.archived,
    });
    await recomputeMergedPrices(client, business.id, {sourceId: source.id, targetId: target.id});
    return getProduct(client, business.id, target.id);
  });
}

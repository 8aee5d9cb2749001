import {randomUUID} from 'node:crypto';
import type {Database} from '../../db/query.ts';
import type {BusinessScope} from '../../http/access.ts';
import {createValidationError, requireRecord} from '../../http/errors.ts';
import type {Page} from '../../http/pagination.ts';
import {runBusinessWrite} from '../businesses/businessWrite.ts';
import {
  deleteCategoryRow,
  insertCategories,
  selectCategories,
  selectCategoryById,
  selectCategoryByName,
  selectCategoryIds,
  updateCategoryRow,
} from './queries.ts';
import type {Category, CategoryCreation} from './schemas.ts';

/** Throws a not_found field error at `path` unless the business has every category. */
export async function assertCategoriesExist(
  db: Database,
  businessId: string,
  categoryIds: string[],
  path: string,
): Promise<void> {
  const existingIds = await selectCategoryIds(db, businessId);
  const missingId = categoryIds.find(id => !existingIds.has(id));
  if (missingId) {
    throw createValidationError([{path, code: 'not_found', message: `category ${missingId} does not exist`}]);
  }
}

async function assertNameAvailable(
  db: Database,
  businessId: string,
  id: string,
  name: string,
): Promise<void> {
  const category = await selectCategoryByName(db, businessId, name);
  if (category && category.id !== id) {
    throw createValidationError([
      {path: 'name', code: 'duplicate', message: `category ${category.id} already has name "${name}"`},
    ]);
  }
}

export async function getCategory(db: Database, businessId: string, id: string): Promise<Category> {
  return requireRecord(await selectCategoryById(db, businessId, id), 'category', id);
}

export async function listCategories(db: Database, businessId: string): Promise<Page<Category>> {
  return {items: await selectCategories(db, businessId), nextCursor: null};
}

export function createCategory(
  scope: BusinessScope,
  {id = randomUUID(), name}: CategoryCreation,
): Promise<Category> {
  return runBusinessWrite(scope, async (client, business) => {
    await assertNameAvailable(client, business.id, id, name);
    await insertCategories(client, business.id, [{id, name}]);
    return getCategory(client, business.id, id);
  });
}

export function createCategories(
  scope: BusinessScope,
  creations: CategoryCreation[],
): Promise<Page<Category>> {
  return runBusinessWrite(scope, async (client, business) => {
    const categories = creations.map(({id = randomUUID(), name}) => ({id, name}));
    await insertCategories(client, business.id, categories);
    return listCategories(client, business.id);
  });
}

export function renameCategory(scope: BusinessScope, id: string, name: string): Promise<Category> {
  return runBusinessWrite(scope, async (client, business) => {
    const category = await getCategory(client, business.id, id);
    await assertNameAvailable(client, business.id, id, name);
    await updateCategoryRow(client, business.id, {id, name});
    return {...category, name};
  });
}

export function deleteCategory(scope: BusinessScope, id: string): Promise<void> {
  return runBusinessWrite(scope, async (client, business) => {
    await getCategory(client, business.id, id);
    await deleteCategoryRow(client, business.id, id);
  });
}

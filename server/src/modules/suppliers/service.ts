import {randomUUID} from 'node:crypto';
import type {Database} from '../../db/query.ts';
import type {BusinessScope} from '../../http/access.ts';
import {ApiError, requireRecord} from '../../http/errors.ts';
import {createPage, decodeCursor, type Page} from '../../http/pagination.ts';
import {runBusinessWrite} from '../businesses/businessWrite.ts';
import {assertCategoriesExist} from '../categories/service.ts';
import {getNameSortKey, nameSortKeySchema} from '../products/nameSearch.ts';
import {
  deleteSupplierRow,
  insertSupplier,
  isSupplierInUse,
  replaceSupplierCategories,
  selectSupplierById,
  selectSuppliers,
  updateSupplierRow,
} from './queries.ts';
import type {Supplier, SupplierCreation, SupplierListQuery, SupplierUpdate} from './schemas.ts';

export async function getSupplier(db: Database, businessId: string, id: string): Promise<Supplier> {
  return requireRecord(await selectSupplierById(db, businessId, id), 'supplier', id);
}

export async function listSuppliers(
  {pool, business}: BusinessScope,
  query: SupplierListQuery,
): Promise<Page<Supplier>> {
  const rows = await selectSuppliers(pool, business.id, query, decodeCursor(query.cursor, nameSortKeySchema));
  return createPage(rows, query.limit, getNameSortKey);
}

async function setSupplierCategories(
  db: Database,
  businessId: string,
  id: string,
  categoryIds: string[],
): Promise<void> {
  await assertCategoriesExist(db, businessId, categoryIds, 'categoryIds');
  await replaceSupplierCategories(db, businessId, id, categoryIds);
}

export function createSupplier(scope: BusinessScope, creation: SupplierCreation): Promise<Supplier> {
  const {id = randomUUID(), categoryIds} = creation;
  return runBusinessWrite(scope, async (client, business) => {
    await insertSupplier(client, business.id, {...creation, id});
    if (categoryIds) await setSupplierCategories(client, business.id, id, categoryIds);
    return getSupplier(client, business.id, id);
  });
}

export function updateSupplier(scope: BusinessScope, id: string, update: SupplierUpdate): Promise<Supplier> {
  return runBusinessWrite(scope, async (client, business) => {
    const supplier = await getSupplier(client, business.id, id);
    await updateSupplierRow(client, business.id, {...supplier, ...update});
    if (update.categoryIds) await setSupplierCategories(client, business.id, id, update.categoryIds);
    return getSupplier(client, business.id, id);
  });
}

export function deleteSupplier(scope: BusinessScope, id: string): Promise<void> {
  return runBusinessWrite(scope, async (client, business) => {
    await getSupplier(client, business.id, id);
    if (await isSupplierInUse(client, business.id, id)) {
      throw new ApiError('record_in_use', `supplier ${id} has invoices or orders; set archived instead`);
    }
    await deleteSupplierRow(client, business.id, id);
  });
}

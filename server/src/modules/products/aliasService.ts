import {randomUUID} from 'node:crypto';
import type {BusinessScope} from '../../http/access.ts';
import {createValidationError, requireRecord} from '../../http/errors.ts';
import type {Page} from '../../http/pagination.ts';
import {runBusinessWrite} from '../businesses/businessWrite.ts';
import {deleteAliasRow, insertAlias, selectAliases} from './aliasQueries.ts';
import {getProductRow} from './readService.ts';
import type {AliasCreation, ProductAlias} from './schemas.ts';

export async function listAliases(
  {pool, business}: BusinessScope,
  productId: string,
): Promise<Page<ProductAlias>> {
  const product = await getProductRow(pool, business.id, productId);
  return {items: await selectAliases(pool, business.id, product.id), nextCursor: null};
}

export function createAlias(
  scope: BusinessScope,
  productId: string,
  {id = randomUUID(), text}: AliasCreation,
): Promise<ProductAlias> {
  return runBusinessWrite(scope, async (client, business) => {
    const product = await getProductRow(client, business.id, productId);
    const alias = await insertAlias(client, business.id, product.id, {id, text});
    if (!alias)
      throw createValidationError([
        {path: 'text', code: 'duplicate', message: `a product already has alias "${text}"`},
      ]);
    return alias;
  });
}

export function deleteAlias(scope: BusinessScope, productId: string, id: string): Promise<void> {
  return runBusinessWrite(scope, async (client, business) => {
    const product = await getProductRow(client, business.id, productId);
    requireRecord(await deleteAliasRow(client, business.id, product.id, id), 'alias', id);
  });
}

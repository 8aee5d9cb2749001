import {z} from 'zod';
import type {Database} from '../../db/query.ts';
import type {BusinessScope} from '../../http/access.ts';
import {requireRecord} from '../../http/errors.ts';
import {currencySchema, dateSchema, idSchema} from '../../http/fieldSchemas.ts';
import {createPage, decodeCursor, type Page} from '../../http/pagination.ts';
import {runBusinessWrite} from '../businesses/businessWrite.ts';
import type {Business} from '../businesses/schemas.ts';
import {
  selectAlertById,
  selectAlertsByCost,
  selectAlertsByDate,
  selectUnreadSummary,
  updateAlertRead,
  updateAlertsReadUntil,
} from './queries.ts';
import type {AlertListQuery, PriceAlert, PriceAlertPage} from './schemas.ts';

const dateSortKeySchema = z.tuple([dateSchema, idSchema]);
const costSortKeySchema = z.tuple([currencySchema, z.string().regex(/^\d+\.\d+$/), idSchema]);

async function getAlertPage(
  {pool, business}: BusinessScope,
  query: AlertListQuery,
): Promise<Page<PriceAlert>> {
  const {sort, cursor, limit, createdAfter, unread: isUnreadOnly = false} = query;
  if (sort === 'cost') {
    const after = decodeCursor(cursor, costSortKeySchema);
    const rows = await selectAlertsByCost(pool, business, {isUnreadOnly, createdAfter, limit, after});
    return createPage(rows, limit, alert => [alert.currency, alert.monthlyCost, alert.id]);
  }
  const after = decodeCursor(cursor, dateSortKeySchema);
  const rows = await selectAlertsByDate(pool, business, {isUnreadOnly, createdAfter, limit, after});
  return createPage(rows, limit, alert => [alert.date, alert.id]);
}

export async function listAlerts(scope: BusinessScope, query: AlertListQuery): Promise<PriceAlertPage> {
  // Read before the page, so that latestUnreadCreatedAt never covers an alert that is newer than the page.
  const unreadSummary = await selectUnreadSummary(scope.pool, scope.business.id);
  return {...unreadSummary, ...(await getAlertPage(scope, query))};
}

export async function getAlert(db: Database, business: Business, id: string): Promise<PriceAlert> {
  return requireRecord(await selectAlertById(db, business, id), 'alert', id);
}

export function setAlertRead(scope: BusinessScope, id: string, read: boolean): Promise<PriceAlert> {
  return runBusinessWrite(scope, async (client, business) => {
    await updateAlertRead(client, business.id, id, read);
    return getAlert(client, business, id);
  });
}

export function markAllAlertsRead(scope: BusinessScope, createdUntil: string): Promise<void> {
  return runBusinessWrite(scope, (client, business) =>
    updateAlertsReadUntil(client, business.id, createdUntil),
  );
}

import type {Pool} from 'pg';
import {deleteExpiredAuthRows} from '../auth/queries.ts';
import {eraseExpiredResults} from '../businesses/idempotencyQueries.ts';
import {failTimedOutInvoices, markTakenJobsStarted} from './queries.ts';

/** One worker runs this each minute. */
export async function runMaintenance(pool: Pool): Promise<void> {
  await markTakenJobsStarted(pool);
  await failTimedOutInvoices(pool, null);
  await deleteExpiredAuthRows(pool);
  await eraseExpiredResults(pool);
}

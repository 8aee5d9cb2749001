import {queryOptionalRow, type Database} from '../../db/query.ts';
import {EXTRACTION_TIMEOUT_MS} from '../../domain/limits.ts';
import type {ExtractedInvoice, ExtractionFailureReason} from '../../extraction/types.ts';
import type {Business} from '../businesses/schemas.ts';
import type {InvoiceKey} from '../invoices/types.ts';

export const EXTRACTION_TASK = 'extractInvoice';

export interface ExtractionJob extends InvoiceKey {
  attempt: number;
}

const JOB_IS_CURRENT = "business_id = $1 AND id = $2 AND extraction_attempt = $3 AND status = 'processing'";
const JOB_KEY = "concat_ws('/', i.business_id, i.id, i.extraction_attempt)";

/** Sets status processing and adds the job, which workers see at COMMIT. */
export async function enqueueExtraction(db: Database, {businessId, invoiceId}: InvoiceKey): Promise<void> {
  await db.query(
    `WITH queued AS (
       UPDATE invoices SET status = 'processing', failure_reason = NULL, extraction_attempt = extraction_attempt + 1,
         extraction_queued_at = clock_timestamp(), extraction_started_at = NULL
       WHERE business_id = $1 AND id = $2 RETURNING business_id, id, extraction_attempt)
     SELECT graphile_worker.add_job($3, max_attempts => 1, job_key => ${JOB_KEY},
       payload => json_build_object('businessId', business_id, 'invoiceId', id, 'attempt', extraction_attempt))
     FROM queued i`,
    [businessId, invoiceId, EXTRACTION_TASK],
  );
}

/**
 * Fails each invoice whose job started EXTRACTION_TIMEOUT_MS ago, or that has waited that long while no worker
 * started any job. Reads call it too, so that it holds with no worker running. Null covers every business.
 */
export async function failTimedOutInvoices(db: Database, businessId: string | null): Promise<void> {
  await db.query(
    `UPDATE invoices SET status = 'failed', failure_reason = 'timeout'
     WHERE (business_id, id) IN (
       SELECT business_id, id FROM invoices
       WHERE status = 'processing' AND ($1::uuid IS NULL OR business_id = $1)
         AND coalesce(extraction_started_at,
               greatest(extraction_queued_at, (SELECT last_job_started_at FROM extraction_activity))
             ) <= now() - $2 * interval '1 millisecond'
       FOR NO KEY UPDATE SKIP LOCKED)`,
    [businessId, EXTRACTION_TIMEOUT_MS],
  );
}

/**
 * Records the start of each job that a worker took from the queue but did not mark as started, because it lost its
 * connection or was killed. Its invoice would otherwise wait for as long as other jobs start.
 */
export async function markTakenJobsStarted(db: Database): Promise<void> {
  await db.query(
    `UPDATE invoices i SET extraction_started_at = coalesce(job.locked_at, now()) FROM graphile_worker.jobs job
     WHERE i.status = 'processing' AND i.extraction_started_at IS NULL AND job.key = ${JOB_KEY} AND job.attempts > 0`,
  );
}

/** Records the start of a job. Returns null when its invoice no longer waits for it. */
export async function markJobStarted(
  db: Database,
  {businessId, invoiceId, attempt}: ExtractionJob,
): Promise<Pick<Business, 'name' | 'currency' | 'timeZone'> | null> {
  await db.query('UPDATE extraction_activity SET last_job_started_at = now()');
  return queryOptionalRow(
    db,
    `WITH started AS (
       UPDATE invoices SET extraction_started_at = coalesce(extraction_started_at, now())
       WHERE ${JOB_IS_CURRENT} RETURNING id)
     SELECT b.name, b.currency, b.time_zone FROM businesses b, started WHERE b.id = $1`,
    [businessId, invoiceId, attempt],
  );
}

export async function markJobFailed(
  db: Database,
  job: ExtractionJob,
  reason: ExtractionFailureReason,
): Promise<void> {
  await db.query(`UPDATE invoices SET status = 'failed', failure_reason = $4 WHERE ${JOB_IS_CURRENT}`, [
    job.businessId,
    job.invoiceId,
    job.attempt,
    reason,
  ]);
}

/** Returns false, and writes nothing, when the invoice no longer waits for the job. */
export async function markJobSucceeded(
  db: Database,
  job: ExtractionJob,
  result: ExtractedInvoice,
): Promise<boolean> {
  const {rowCount} = await db.query(
    `UPDATE invoices SET status = 'review', extraction_raw = $4 WHERE ${JOB_IS_CURRENT}`,
    [job.businessId, job.invoiceId, job.attempt, result],
  );
  return rowCount === 1;
}

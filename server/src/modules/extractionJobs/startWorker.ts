import {Logger as JobLogger, parseCronItems, run} from 'graphile-worker';
import type {Logger} from 'pino';
import {z} from 'zod';
import {idSchema} from '../../http/fieldSchemas.ts';
import {runMaintenance} from './maintenance.ts';
import {EXTRACTION_TASK} from './queries.ts';
import {runExtractionJob, type WorkerDependencies} from './service.ts';

export interface Worker {
  /** Takes no new job, and resolves when the current one is stored. The caller closes the extractor and the pool. */
  stop(): Promise<void>;
  /** Resolves after stop(), and rejects when the worker cannot continue. */
  completion: Promise<void>;
}

const MAINTENANCE_TASK = 'runMaintenance';
const LOG_LEVELS = {error: 'error', warning: 'warn', info: 'debug', debug: 'debug'} as const;

const extractionJobSchema = z.object({businessId: idSchema, invoiceId: idSchema, attempt: z.int()});

function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(() => (level, message) => logger[LOG_LEVELS[level]](message));
}

/** Runs one job at a time, since an extractor reads one document at a time. Start more workers for more. */
export async function startWorker(dependencies: WorkerDependencies): Promise<Worker> {
  const {pool, logger} = dependencies;
  const runner = await run({
    pgPool: pool,
    logger: createJobLogger(logger),
    concurrency: 1,
    noHandleSignals: true,
    parsedCronItems: parseCronItems([
      {task: MAINTENANCE_TASK, match: '* * * * *', options: {maxAttempts: 1, backfillPeriod: 0}},
    ]),
    taskList: {
      [EXTRACTION_TASK]: payload => runExtractionJob(dependencies, extractionJobSchema.parse(payload)),
      [MAINTENANCE_TASK]: () => runMaintenance(pool),
    },
  });
  return {stop: () => runner.stop(), completion: runner.promise};
}

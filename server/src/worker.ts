import {once} from 'node:events';
import {databaseConfigSchema, loadConfig} from './config.ts';
import {createPool} from './db/pool.ts';
import {createExtractor} from './extraction/createExtractor.ts';
import {createLogger} from './logger.ts';
import {startWorker} from './modules/extractionJobs/startWorker.ts';

const config = loadConfig(databaseConfigSchema);
const logger = createLogger(config.LOG_LEVEL);
const pool = createPool(config.DATABASE_URL, logger, config.DATABASE_POOL_SIZE);
const extractor = createExtractor(error => logger.error({err: error}, 'extraction process failed'));
const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);

// graphile-worker does not await the query that releases a finished job, so a dropped connection would end the
// process. The job's invoice is stored or times out without that query.
process.on('unhandledRejection', error => logger.error({err: error}, 'unhandled rejection'));

await extractor.waitUntilReady();
const worker = await startWorker({pool, extractor, logger});
logger.info('worker is waiting for jobs');

await Promise.race([shutdownSignal, worker.completion]);
logger.info('draining the current job');
await worker.stop();
await extractor.close();
await pool.end();
